export const premium = {
  title: 'Premium',
  buy: 'Buy premium',
  restore: 'Restore',
  continue: 'Continue',
  addApp: 'Add an app',
  offer: {
    general: { lead: 'Beckon Premium', title: 'The right alert for every app and place' },
    appRule: {
      lead: 'The free version covers {{limit}} apps',
      title: 'Add as many apps as you need',
    },
    context: {
      lead: 'Contexts come with premium',
      title: 'Different alerts for work, home and night',
    },
    audiogram: {
      lead: 'Audiogram entry comes with premium',
      title: 'Match tones to your audiogram',
    },
    calendarTrigger: {
      lead: 'Calendar switching comes with premium',
      title: 'Let your calendar switch your alerts',
    },
  },
  price: {
    loading: 'Getting the price…',
    failed: 'Price not available',
    terms: 'Pay once. No subscription.',
  },
  owned: {
    lead: 'Thank you for supporting Beckon',
    title: 'Premium is yours',
    terms:
      'Nothing more to pay. On a new phone, use the same Google account and it comes with you.',
    unlocked: 'Unlocked',
  },
  benefitsTitle: 'What you get',
  benefits: {
    appRule: { title: 'Unlimited apps', subtitle: 'Each with its own alert' },
    context: { title: 'Contexts', subtitle: 'For work, home or a night shift' },
    calendarTrigger: { title: 'Calendar switching', subtitle: 'Follows your meetings or rota' },
    audiogram: { title: 'Audiogram entry', subtitle: 'Tones picked from your results' },
  },
  alwaysFree:
    'Always free for {{limit}} apps: flash, vibration, sound, critical alerts, quiet hours and the listening check.',
  notices: {
    paymentPending: {
      title: 'Waiting for your payment',
      message: 'Pay as Google Play told you, then open Beckon within 3 days to unlock premium.',
    },
    purchaseCancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    purchaseFailed: {
      title: 'The purchase didn’t finish',
      message: 'Check your connection and try again. If you did pay, you won’t be charged twice.',
    },
    restored: {
      title: 'Purchase restored',
      message: 'Google Play confirmed that premium is yours.',
    },
    nothingToRestore: {
      title: 'No purchase found',
      message: 'Check that the Play Store is signed in to the account that you paid with.',
    },
    restoreFailed: {
      title: 'Couldn’t reach Google Play',
      message: 'Nothing has changed. Check your connection and try again.',
    },
    priceFailed: {
      title: 'Couldn’t get the price',
      message: 'Check your connection, and that you’re signed in to the Play Store.',
    },
  },
} as const;
