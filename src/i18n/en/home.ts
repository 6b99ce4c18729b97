export const home = {
  mapLabel: 'Map of the stops around you',
  yourPosition: 'You are here',
  walk: '{{count}}\u00A0min\u00A0walk',
  contactRequests_one: '{{count}} person wants to connect',
  contactRequests_other: '{{count}} people want to connect',
  sharing_one: '{{name}} is sharing her location',
  sharing_other: '{{count}} contacts are sharing their locations',
  findStop: 'Find your stop',
  searchByName: 'Search by name',
} as const;
