type KeyPart = string | number | boolean | null;

/** The first element of a key decides whether it is persisted: see services/cache/persistence. */
export const queryKeys = {
  user: ['user'],
  cities: ['cities'],
  contacts: ['contacts'],
  outgoingShares: ['outgoingShares'],
  incomingShares: ['incomingShares'],
  incomingAlerts: ['incomingAlerts'],
  openAlerts: ['incomingAlerts', 'open'],
  incomingAlert: (alertId: string) => ['incomingAlerts', 'detail', alertId] as const,
  openCheckIns: ['openCheckIns'],
  stops: (cityId: string) => ['stops', cityId] as const,
  schedule: (cityId: string, ...parts: KeyPart[]) => ['schedule', cityId, ...parts] as const,
  arrivals: (cityId: string, ...parts: KeyPart[]) => ['arrivals', cityId, ...parts] as const,
  trip: (cityId: string, ...parts: KeyPart[]) => ['trip', cityId, ...parts] as const,
  ratings: (...parts: KeyPart[]) => ['ratings', ...parts] as const,
} as const;
