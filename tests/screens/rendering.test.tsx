import { StreakCard } from '@/components/dashboard/StreakCard';
import { EntryList } from '@/components/log/EntryList';
import { buildHijack } from '@/tests/support/records';

import { advanceTime, fillField, launchApp, openTab, pressButton } from './support';

// Each of these renders whenever its screen does.
jest.mock('@/components/dashboard/StreakCard', () => ({ StreakCard: jest.fn() }));
jest.mock('@/components/log/EntryList', () => ({ EntryList: jest.fn() }));

test.each([
  ['I got hijacked', 'Trigger'],
  ['Brain dump', 'Editor'],
])('typing after "%s" re-renders neither the Log nor the Dashboard', async (buttonName, label) => {
  await launchApp({ url: '/log', hijacks: [buildHijack()] });
  await openTab('dashboard');
  await openTab('today');
  await pressButton(buttonName);
  expect(EntryList).toHaveBeenCalled();
  expect(StreakCard).toHaveBeenCalled();
  jest.clearAllMocks();

  await fillField(label, 'typed text');
  await advanceTime(20_000);

  expect(EntryList).not.toHaveBeenCalled();
  expect(StreakCard).not.toHaveBeenCalled();
});
