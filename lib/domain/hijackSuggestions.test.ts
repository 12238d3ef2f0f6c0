import { buildHijack } from '@/tests/support/records';

import { listHijackSuggestions } from './hijackSuggestions';

test('triggers are listed once, most recent first', () => {
  const hijacks = [
    buildHijack({ localDate: '2027-02-01', trigger: 'Late emails' }),
    buildHijack({ localDate: '2027-02-03', trigger: 'bad sleep' }),
    buildHijack({ localDate: '2027-02-02', trigger: 'late email' }),
  ];
  expect(listHijackSuggestions(hijacks, []).triggers).toEqual(['bad sleep', 'late email']);
});

test('tags that differ only in case are listed once', () => {
  expect(listHijackSuggestions([buildHijack({ tags: ['work', 'Work'] })], []).tags).toEqual([
    'work',
  ]);
});
