export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  continue: 'Continue',
  identity: {
    title: 'you, and the Shadow',
    description:
      'The Shadow is the part of you that undoes your plans. Describe yours, and it gets easier to spot.',
  },
  rituals: {
    title: 'pick your two rituals',
    description:
      'One to open the day and one to close it. Small enough to keep on a bad day. You can change them whenever you like.',
  },
  reminders: {
    title: 'when should we knock?',
    description:
      'One reminder for each ritual, and none once it is done. They never show anything you wrote.',
  },
};
