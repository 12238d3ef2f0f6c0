import { foldText } from './foldText';

test.each([
  ['Late EMAIL', 'late email'],
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['couldn’t', "couldn't"],
  ['МОЙ', 'мой'],
  ['かぎ', 'かぎ'],
  ['한국', '한국'],
])('folds "%s" to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
