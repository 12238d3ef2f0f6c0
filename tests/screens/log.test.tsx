import { screen } from '@testing-library/react-native';

import { listLocalDates } from '@/lib/domain/localDate';
import { buildDump, buildHijack, buildRitualLog } from '@/tests/support/records';

import {
  fillField,
  fillHijack,
  getButton,
  launchApp,
  logHijack,
  pressButton,
  pressControl,
  restartApp,
} from './support';

function buildJournal() {
  return {
    url: '/log',
    hijacks: [buildHijack({ localDate: '2027-02-09', trigger: 'Café queue', tags: ['work'] })],
    ritualLogs: [buildRitualLog({ localDate: '2027-02-10', note: 'before work' })],
    dumps: [buildDump({ localDate: '2027-02-07', plainText: 'a restless Sunday' })],
  };
}

function listEntryTitles() {
  return screen
    .queryAllByText(/^(Café queue|One hard thing|Brain dump)$/)
    .map((text) => text.props.children);
}

test('an empty Log leads to a first entry and then shows it', async () => {
  await launchApp({ url: '/log' });
  expect(screen.getByText('Nothing logged yet — your first entry starts the map.')).toBeVisible();

  await pressButton('Log a hijack');
  await fillHijack('late email');
  await pressButton('Save');

  expect(getButton('late email')).toBeVisible();
});

test('entries are grouped by day, newest first', async () => {
  await launchApp(buildJournal());
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['log', 'Today', 'Yesterday', 'Sunday 7 February']);
});

test('the filter shows one type', async () => {
  await launchApp(buildJournal());
  await pressControl('radio', 'Dumps');
  expect(listEntryTitles()).toEqual(['Brain dump']);
});

test('search ignores case and accents', async () => {
  await launchApp(buildJournal());
  await fillField('Search your entries', 'CAFE');
  expect(listEntryTitles()).toEqual(['Café queue']);
});

test('search works together with the filter', async () => {
  await launchApp(buildJournal());
  await fillField('Search your entries', 'work');
  await pressControl('radio', 'Rituals');
  expect(listEntryTitles()).toEqual(['One hard thing']);
});

test('a search without a match offers to show everything', async () => {
  await launchApp(buildJournal());
  await fillField('Search your entries', 'zebra');
  await pressButton('Show everything');
  expect(listEntryTitles()).toHaveLength(3);
});

test('case 4: a hijack stays under its own date after travel', async () => {
  setTimeZone('America/Los_Angeles');
  const services = await launchApp({ now: '2027-02-10T22:00' });
  await logHijack();
  setTimeZone('America/New_York');
  jest.setSystemTime(new Date('2027-02-13T09:00'));

  await restartApp(services, '/log');

  expect(screen.getByRole('heading', { name: 'Wednesday 10 February' })).toBeVisible();
  expect(screen.getByText('22:00')).toBeVisible();
});

test.each(['Café queue', 'One hard thing', 'Brain dump'])(
  '"%s" is deleted after confirmation',
  async (title) => {
    await launchApp(buildJournal());
    await pressButton(title);
    await pressButton('Delete entry');

    await pressButton('Delete');

    expect(listEntryTitles()).toHaveLength(2);
    expect(listEntryTitles()).not.toContain(title);
  },
);

test('cancelling the confirmation keeps the entry', async () => {
  await launchApp(buildJournal());
  await pressButton('Café queue');
  await pressButton('Delete entry');
  await pressButton('Cancel');
  await pressButton('Close');
  expect(listEntryTitles()).toContain('Café queue');
});

test('only the rows near the viewport are rendered', async () => {
  const hijacks = listLocalDates('2026-02-11', '2027-02-10').map((localDate) =>
    buildHijack({ localDate }),
  );
  await launchApp({ url: '/log', hijacks });
  expect(screen.getAllByText('late email').length).toBeLessThan(30);
});
