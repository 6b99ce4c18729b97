export const contacts = {
  title: 'Contacts',
  subtitle: 'They get your alerts',
  emptyTitle: 'Add someone you trust',
  emptyMessage: 'She gets your alerts, and sees where you are only when you choose.',
  addByPhone: 'Add by phone number',
  status: { accepted: 'Accepted', pending: 'Pending', blocked: 'Blocked' },
  wantsToConnect: '{{phone}} wants to connect',
  endsInDays_one: 'Request ends in {{count}} day',
  endsInDays_other: 'Request ends in {{count}} days',
  endsInHours_one: 'Request ends in {{count}} hour',
  endsInHours_other: 'Request ends in {{count}} hours',
  invite: {
    label: 'Text her about Gulrah',
    hint: 'She needs the app to see your request',
    text: "I've added you as a trusted contact in the Gulrah app. Please sign in with this number and accept, so that you get my alerts.",
  },
  requestWaiting: 'Not sent yet',
  changesWaiting_one: "{{count}} change is waiting. It takes effect when you're connected.",
  changesWaiting_other: "{{count}} changes are waiting. They take effect when you're connected.",
  accept: 'Accept',
  decline: 'Decline',
  options: 'Options for {{name}}',
  call: 'Call her',
  actions: {
    remove: {
      label: 'Remove',
      title: 'Remove {{name}}?',
      message:
        "You stop getting each other's alerts and seeing each other's location. You can add her again later.",
    },
    block: {
      label: 'Block',
      title: 'Block {{name}}?',
      message:
        "You stop getting each other's alerts and seeing each other's location, and her requests won't reach you. She isn't told.",
    },
    unblock: {
      label: 'Unblock',
      title: 'Unblock {{name}}?',
      message: 'She can send you a request again. Nothing is shared until you accept it.',
    },
    withdraw: {
      label: 'Withdraw request',
      title: 'Withdraw your request?',
      message: "She won't be able to accept it. You can send a new one later.",
      unsentMessage:
        "We'll stop trying to send it. If it already got through, it will show here again when you're online, and you can remove it then.",
    },
  },
  add: {
    title: 'Add a contact',
    phoneLabel: 'Her mobile number',
    acceptTitle: 'She accepts in Gulrah',
    acceptMessage: 'Ask her to sign in with this number within 7 days.',
    alertsTitle: "You get each other's alerts",
    alertsMessage: 'She sees where you are only when you share or raise an alert.',
    submit: 'Send request',
    sent: 'Request sent',
    queued: "Request saved. It goes out when you're connected.",
  },
} as const;
