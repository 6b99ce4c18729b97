export const home = {
  mapLabel: 'Map of the stops around you',
  yourPosition: 'You are here',
  walk: '{{count}}\u00A0min\u00A0walk',
  findStop: 'Find your stop',
  searchByName: 'Search by name',
} as const;
