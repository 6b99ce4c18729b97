export const device = {
  tracking: {
    title: 'Gulrah is sharing your location',
    body: 'Only the people you chose can see it.',
  },
  channels: { alerts: 'Alerts', updates: 'Contacts and trips' },
} as const;
