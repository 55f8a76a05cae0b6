export const paywall = {
  title: 'A year of good light',
  subscribedTitle: 'The light is yours',
  settings: 'Settings',
  status: {
    unstarted: 'Not subscribed',
    trial: 'Free trial',
    active: 'Subscribed',
    expired: 'Expired',
  },
  benefits: {
    conditions: {
      title: '16 conditions, 72 hours ahead',
      text: 'With alerts for the spots you choose',
    },
    terrain: {
      title: 'Light on real terrain',
      text: 'Shadows, horizon, diorama and AR',
    },
    alignments: {
      title: 'Sun and moon on your subject',
      text: 'Alignments, and eclipses through 2030',
    },
  },
  plan: 'One plan',
  noAccount: 'No account, no ads',
  perYear: 'a year',
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  terms: 'Terms',
  privacy: 'Privacy',
  purchased: 'Thank you. Here’s to a year of good light.',
  restored: 'Your subscription is restored.',
  summary: {
    unstarted: 'Your free trial hasn’t started yet.',
    trial: 'Your free trial is running.',
    daysLeft_one: '{{count}} day of your trial is left.',
    daysLeft_other: '{{count}} days of your trial are left.',
    endsAt: 'Your trial ends at {{time}}.',
    active: 'Everything is unlocked.',
    paidUntil: 'Everything is unlocked until {{date}}.',
    trialEnded: 'Your {{days}}-day trial has ended.',
    subscriptionEnded: 'Your subscription has ended.',
    expired: 'Your trial or subscription has ended.',
  },
  savedData: {
    line: 'Still here for you: {{counts}}',
    spots_one: '{{count}} spot',
    spots_other: '{{count}} spots',
    plans_one: '{{count}} plan',
    plans_other: '{{count}} plans',
  },
  failure: {
    cancelled: {
      title: 'Purchase cancelled',
      text: 'Nothing was charged.',
    },
    failed: {
      title: 'That didn’t go through',
      text: 'Check your store account and payment method, then try again.',
    },
    unreachable: {
      title: 'The store can’t be reached',
      text: 'Try again later. You can always export your data in Settings.',
    },
    nothingToRestore: {
      title: 'No subscription found',
      text: 'Use the store account that you subscribed with.',
    },
  },
} as const;
