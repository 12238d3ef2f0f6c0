export const profile = {
  title: 'profile',
  reminders: 'Reminders',
  subscription: 'Subscription',
  privacy: 'Privacy and data',
  privacyNotice: 'Privacy notice',
  identityTitle: 'you, and the Shadow',
  editIdentity: 'Edit name and Shadow',
  noShadowDescription:
    'Describe your Shadow, and your own words will meet you when you feel the pull.',
  name: 'Your name',
  namePlaceholder: 'What should we call you?',
  nameRequired: 'Enter a name, even a short one.',
  shadow: 'Your Shadow · optional',
  shadowPlaceholder: 'When does it turn up? What does it tell you?',
};
