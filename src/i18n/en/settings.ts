export const settings = {
  title: 'Settings',
  countdown: 'Alert countdown',
  countdownOn: '5 seconds to cancel',
  countdownOff: 'Alerts go out at once',
  shareDuration: 'Share my location for',
  language: 'Language',
  version: 'Gulrah {{version}}',
  profile: {
    title: 'Edit profile',
    summary: '{{phone}} · {{cityName}}',
    phoneLabel: 'Mobile number',
    saved: 'Profile saved',
    queued: "Saved on this phone. It goes out when you're connected.",
    discardTitle: 'Discard your changes?',
    discardMessage: "You changed your profile but haven't saved it.",
    discard: 'Discard changes',
    keepEditing: 'Keep editing',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      "Sharing stops, and this phone no longer gets your contacts' alerts. Your account stays as it is.",
    unsentChanges_one: "{{count}} change hasn't been sent yet and will be lost.",
    unsentChanges_other: "{{count}} changes haven't been sent yet and will be lost.",
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your number, name, note, contacts and location are erased, and this can't be undone. Your ratings stay, with nothing that links them to you.",
    confirm: 'Delete my account',
    done: 'Your account has been deleted',
  },
  openAlert: {
    title: 'Your alert is still open',
    message: 'People may be looking for you. Tap "I\'m safe" on your alert first.',
    resolveWaiting:
      "\"I'm safe\" hasn't reached your contacts yet. Try again once you're connected.",
    view: 'Go to my alert',
  },
  privacy: {
    title: 'What we keep',
    account: {
      title: 'Your account',
      body: 'Your number, name, city, language, emergency note and contacts, until you delete your account.',
    },
    location: {
      title: 'Your location',
      body: 'Only your latest position, and only while you share it or have an open alert. We keep no history, and erase every position after 24 hours. We see which stops and areas you look at, and store none of it. Google supplies the map and sees which area it shows.',
    },
    alerts: {
      title: 'Your alerts',
      body: "Your contacts and the city's rescue desk get your name, number, note and location. We keep each alert's times and who received it for 30 days after you're safe. What they have already received can't be taken back.",
    },
    trips: {
      title: 'Watched trips',
      body: "The contacts you pick see your bus, your stop and your position. If you don't arrive, they also see your battery level. We erase the trip after 24 hours.",
    },
    ratings: {
      title: 'Your ratings',
      body: 'The score, the tags, the date and an area about 150 m across, never your exact position. We keep the time of day for 24 hours, apart from your name. Nobody sees who rated. They stay without your name if you delete your account.',
    },
    phone: {
      title: 'On this phone',
      body: "Stops, schedules, contacts and anything waiting to be sent, until you sign out. Your contacts' locations are never saved here. Crash reports hold no number or location.",
    },
  },
} as const;
