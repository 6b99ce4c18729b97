export const ratings = {
  title: 'Safety ratings',
  subtitle: 'How riders felt in each area',
  rateHere: 'Rate where I am',
  waiting_one: 'Your rating is waiting to be sent.',
  waiting_other: 'Your {{count}} ratings are waiting to be sent.',
  scores: {
    veryUnsafe: 'Very unsafe',
    unsafe: 'Unsafe',
    okay: 'Okay',
    safe: 'Safe',
    verySafe: 'Very safe',
  },
  tags: {
    crowded: 'Crowded',
    poorly_lit: 'Poorly lit',
    harassment_seen: 'Harassment seen',
    security_present: 'Security present',
    well_lit: 'Well lit',
  },
  map: { label: 'Map of rated areas', recenter: 'Show where I am' },
  legend: {
    unsafe: 'Unsafe',
    safe: 'Safe',
    label: 'Areas are rated from 1, very unsafe, to 5, very safe',
  },
  hints: {
    empty: {
      title: 'No ratings here yet',
      message: 'Be the first to tell other riders how it feels.',
    },
    tapArea: {
      title: 'Tap an area',
      message: 'See how safe riders felt there, and what they noticed.',
    },
    zoomIn: {
      title: 'Tap a square to zoom in',
      message: 'From this far out, each one averages several areas.',
    },
  },
  area: {
    nearStop: 'Near {{name}} stop',
    unnamed: 'No bus stop nearby',
    notEnough: 'Not enough ratings',
    threshold: 'The average shows once 3 riders have rated.',
    count_one: '{{count}} rating',
    count_other: '{{count}} ratings',
    countAndDate: '{{countText}} · last on {{date}}',
    tagCount: '{{tag}} · {{total}}',
    averageLabel: '{{average}} out of 5, {{meaning}}',
  },
  list: {
    title: 'Nearby areas',
    here: 'You are here',
    directions: {
      north: '{{distance}} north',
      northEast: '{{distance}} north-east',
      east: '{{distance}} east',
      southEast: '{{distance}} south-east',
      south: '{{distance}} south',
      southWest: '{{distance}} south-west',
      west: '{{distance}} west',
      northWest: '{{distance}} north-west',
    },
  },
  badge: { average: 'Safety {{average}}', label: 'Safety around this stop: {{rating}}' },
  form: {
    mapLabel: 'Map of the area you are rating',
    scoreQuestion: 'How safe do you feel here?',
    scoreLabel: '{{score}}, {{meaning}}',
    scoreRequired: 'Pick a number from 1 to 5.',
    tagsQuestion: 'What do you notice?',
    tagsLimit: 'Up to {{limit}}',
    replaces: 'This replaces your earlier rating of this area.',
    sendsLater: "Your rating will be sent when you're connected again.",
    privacy: 'Nobody sees who rated.',
    send: 'Send rating',
    sent: 'Thank you. Your rating is in.',
    allowLocation: 'Allow location',
    openSettings: 'Open phone settings',
  },
  problems: {
    denied: {
      title: 'Location is needed to rate',
      message: 'You can only rate the place where you are. Allow Gulrah to use your location.',
    },
    blocked: {
      title: 'Location is needed to rate',
      message:
        "You can only rate the place where you are. Allow location for Gulrah in your phone's settings.",
    },
    servicesOff: {
      title: "Your phone's location is off",
      message: 'You can only rate the place where you are. Turn on location to continue.',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        "Gulrah can't tell which street you're on. Turn on precise location in your phone's settings.",
    },
    locating: {
      title: 'Finding where you are',
      message: 'You can send your rating as soon as your phone finds you.',
    },
    coarse: {
      title: "Your location isn't exact enough yet",
      message:
        'Rating needs your location to within {{meters}} m. It helps to be outside or by a window.',
    },
    stale: {
      title: 'Updating your location',
      message: 'Your last location is over a minute old. It helps to be outside or by a window.',
    },
  },
} as const;
