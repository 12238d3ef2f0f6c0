export const safety = {
  link: 'Crisis support',
  linkHint: 'People you can call or text now',
  title: 'talk to someone',
  description:
    'If you are thinking about hurting yourself, or it all feels like too much, you don’t have to hold it alone. These people are there to listen.',
  emergency:
    'If you are in immediate danger, call your local emergency number. Nobody at Halflight reads your entries, so we can’t send help.',
  cardMessage: 'That sounds heavy. If you might hurt yourself, someone will listen right now.',
  condensedLink: 'Call or text someone now',
  dismiss: 'Hide crisis support',
  call: 'Call {{number}}',
  text: 'Text {{number}}',
  textKeyword: 'Text {{keyword}} to {{number}}',
  directory: 'Find a helpline near you',
  openFailed: 'This device couldn’t open that. Use the number or address from another phone.',
};
