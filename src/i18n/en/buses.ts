export const buses = {} as const;
