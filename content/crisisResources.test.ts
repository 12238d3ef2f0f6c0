import { getCrisisResources } from './crisisResources';

test('builds call and text URLs in the syntax of iOS', () => {
  expect(getCrisisResources('GB').services).toEqual([
    { name: 'Samaritans', call: { number: '116 123', url: 'tel:116123' }, text: null },
    {
      name: 'Shout',
      call: null,
      text: { number: '85258', keyword: 'SHOUT', url: 'sms:85258&body=SHOUT' },
    },
  ]);
});

test('omits the message body for a service without a keyword', () => {
  expect(getCrisisResources('AU').services[0].text.url).toBe('sms:0477131114');
});

test.each([
  ['US', 'tel:988'],
  ['CA', 'tel:988'],
  ['IE', 'tel:1800247247'],
  ['AU', 'tel:131114'],
  ['NZ', 'tel:1737'],
  ['IN', 'tel:14416'],
  ['ZA', 'tel:0800567567'],
  ['DE', 'tel:08001110111'],
  ['FR', 'tel:3114'],
  ['ES', 'tel:024'],
  ['nl', 'tel:113'],
])('region %s calls %s', (regionCode, expectedUrl) => {
  expect(getCrisisResources(regionCode).services[0].call.url).toBe(expectedUrl);
});

test.each(['BR', null])('offers only the worldwide directory for region %p', (regionCode) => {
  expect(getCrisisResources(regionCode)).toEqual({
    services: [],
    directory: { name: 'findahelpline.com', url: 'https://findahelpline.com' },
  });
});
