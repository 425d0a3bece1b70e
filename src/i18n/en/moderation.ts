export const moderation = {
  menu: 'Report or block',
  report: {
    listing: { title: 'Report listing', hint: 'Tell us what is wrong with it.' },
    user: { title: 'Report user', hint: 'Our team will see their latest messages to you.' },
    reasonHint: "What's the problem? They won't know who reported it.",
    reasons: {
      unavailable: 'Already sold or rented',
      wrong_information: 'Wrong price, location or details',
      fraud: 'Scam or fraud',
      unlicensed: 'Missing or false licence',
      harassment: 'Harassment or threats',
      spam: 'Spam',
      offensive: 'Offensive content',
      other: 'Something else',
    },
    changeReason: 'Change',
    notes: 'Details',
    notesRequired: 'Tell us what happened.',
    submit: 'Send report',
    sent: {
      title: 'Report sent',
      thanks: 'Thank you for telling us',
      hint: 'Our team will review your report. Your name stays private.',
    },
  },
  block: {
    label: { listing: 'Block advertiser', user: 'Block user' },
    hint: 'Hide their listings and stop messages.',
    title: 'Block {{name}}?',
    message:
      "You won't see their listings, and neither of you can message the other. They won't be notified. You can unblock them in Profile.",
    confirm: 'Block',
    done: 'User blocked.',
  },
  unblock: { label: 'Unblock', namedLabel: 'Unblock {{name}}', done: 'User unblocked.' },
  blockedUsers: {
    hint: "You don't see these people's listings, and no messages pass between you.",
    since: 'Since {{date}}',
    empty: {
      title: "You haven't blocked anyone",
      hint: 'You can block someone from the menu on their listing, their page or your chat.',
    },
    guest: { title: 'Choose who can reach you', hint: 'Sign in to block and unblock people.' },
  },
};
