export const legal = {
  privacy: {
    link: 'Privacy',
    title: 'privacy notice',
    summary: 'Your journal is yours. We don’t read it, sell it or use it for advertising.',
    sections: [
      {
        title: 'What we store',
        body: 'Your Apple sign-in identifier, the email address Apple shares, your name, time zone and reminder settings, your subscription status, and what you log: rituals, hijacks, urges, brain dumps, plans and reports.',
      },
      {
        title: 'Where it lives',
        body: 'On your phone, and in our database on Google Firebase so that it survives a lost phone. It is encrypted in transit and at rest, but not end to end. No other member can open it.',
      },
      {
        title: 'Pattern analysis',
        body: 'The analysis runs on our own server code, only when you ask for it. Your entries are not sent to an AI service or any other third party.',
      },
      {
        title: 'The safety check',
        body: 'Halflight looks for self-harm phrases on your phone only, to offer you a helpline. The result is never stored or sent, and nobody is alerted.',
      },
      {
        title: 'Crash reports',
        body: 'If the app fails, Sentry receives the type of error, where in the code it happened and details of your device. It never receives what you wrote.',
      },
      {
        title: 'Your control',
        body: 'From your profile you can export everything, or delete your account and all its records. After a deletion we keep a marker for 30 days, so that your other devices clear themselves, and the status of any subscription. Neither holds your name, email or entries.',
      },
    ],
  },
  terms: {
    link: 'Terms',
    title: 'terms of use',
    summary: 'Halflight is a journal. It is not therapy, medical advice or an emergency service.',
    sections: [
      {
        title: 'Using Halflight',
        body: 'Rituals and reports are for reflection, and diagnose nothing. Read a ritual’s caution before you try it, and stop if you feel unwell. In a crisis, call a helpline or your local emergency number.',
      },
      {
        title: 'Your entries',
        body: 'What you write belongs to you. You allow us to store and process it only to provide the app to you.',
      },
      {
        title: 'Subscriptions',
        body: 'Apple bills the price shown when any free trial ends, and again each period until you cancel. Cancel in your Apple Account settings at least 24 hours before a period ends. Deleting your account does not cancel a subscription.',
      },
      {
        title: 'When a subscription ends',
        body: 'You keep everything you logged. Logging, search, export and crisis support stay free.',
      },
      {
        title: 'Licence',
        body: 'Apple’s standard Licensed Application End User Licence Agreement also applies.',
      },
    ],
  },
};
