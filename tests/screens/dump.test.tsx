import { screen } from '@testing-library/react-native';

import { MAX_DUMP_TEXT_LENGTH } from '@/lib/domain/dump';
import { buildDump, buildRitualLogs } from '@/tests/support/records';

import {
  advanceTime,
  failStorageWrites,
  fillField,
  launchApp,
  listUploadedRecords,
  pressButton,
  pressControl,
  restartApp,
  setAppState,
  setConnected,
} from './support';

function typeText(text) {
  return fillField('Editor', `<div>${text}</div>`);
}

test('a blank page shows a writing prompt', async () => {
  await launchApp({ url: '/dump' });
  expect(screen.getByPlaceholderText(/^What .*\?/)).toBeVisible();
});

test('the editor autosaves after 3 seconds', async () => {
  await launchApp({ url: '/dump' });
  await typeText('two words');
  expect(screen.getByText('2 words · Saving…')).toBeVisible();

  await advanceTime(3_000);

  expect(screen.getByText('2 words · Saved')).toBeVisible();
});

test('leaving saves at once', async () => {
  await launchApp();
  await pressButton('Brain dump');
  await typeText('two words');
  await pressButton('Close');
  expect(screen.getByText('2 words so far today')).toBeVisible();
});

test('the mood is saved with the text', async () => {
  const services = await launchApp({ url: '/dump' });
  await typeText('heavy day');
  await pressButton('Mood');
  await pressControl('radio', 'Mood: 2 of 5');
  expect(await listUploadedRecords(services, 'dumps')).toMatchObject([
    { plainText: 'heavy day', mood: 2 },
  ]);
});

test('case 12: text typed across midnight stays in the dump that was opened', async () => {
  const services = await launchApp({ url: '/dump', now: '2027-02-10T23:59:50' });
  await typeText('one');
  await advanceTime(20_000);

  await typeText('one two');

  expect(await listUploadedRecords(services, 'dumps')).toMatchObject([
    { localDate: '2027-02-10', plainText: 'one two' },
  ]);
});

test('case 13: a draft survives backgrounding and termination after 1 second', async () => {
  const services = await launchApp({ url: '/dump' });
  await typeText('draft');
  await advanceTime(1_000);
  await setAppState('background');
  // A terminated process runs no cleanup, so nothing may be stored from here on.
  failStorageWrites(services);

  await restartApp(services, '/dump');
  await setAppState('active');

  expect(screen.getByLabelText('Editor')).toHaveDisplayValue('<div>draft</div>');
});

test('case 14: a blank new dump is not stored', async () => {
  const services = await launchApp({
    url: '/dump',
    ritualLogs: buildRitualLogs('2027-02-08', '2027-02-09'),
  });
  await fillField('Editor', '<div><br></div>');
  await pressButton('Close');
  expect(await listUploadedRecords(services, 'dumps')).toEqual([]);
});

test('an earlier dump is editable from the Log', async () => {
  const services = await launchApp({
    url: '/log',
    dumps: [buildDump({ localDate: '2026-12-01', revision: 1 })],
  });
  await pressButton('Brain dump');
  await typeText('second thoughts');
  expect(await listUploadedRecords(services, 'dumps')).toMatchObject([
    { localDate: '2026-12-01', plainText: 'second thoughts' },
  ]);
});

test('stored HTML is sanitised before the editor shows it', async () => {
  const body = '<div onclick="run()">safe<img src="x" onerror="run()"></div>';
  await launchApp({ url: '/dump', dumps: [buildDump({ body, revision: 1 })] });
  expect(screen.getByLabelText('Editor')).toHaveDisplayValue('<div>safe</div>');
});

test('a pull that arrives while the editor is open keeps both texts', async () => {
  const { server } = await launchApp({ url: '/dump' });
  await setConnected(false);
  await typeText('from this phone');
  server.putDocument('dumps', buildDump({ plainText: 'from the tablet', revision: 1 }));

  await setConnected(true);

  expect(screen.getByLabelText('Editor')).toHaveDisplayValue(
    '<div>from the tablet</div><div>from this phone</div>',
  );
});

test('text past the limit shows a notice and keeps what was typed before', async () => {
  const services = await launchApp({ url: '/dump' });
  const fullText = 'a'.repeat(MAX_DUMP_TEXT_LENGTH);
  await typeText(fullText);

  await typeText(`more ${fullText}`);

  expect(screen.getByRole('alert', { name: /full at 50,000 characters/ })).toBeVisible();
  expect(await listUploadedRecords(services, 'dumps')).toMatchObject([{ plainText: fullText }]);
});

test('leaving after a failed save asks before discarding', async () => {
  const services = await launchApp();
  await pressButton('Brain dump');
  failStorageWrites(services);
  await typeText('unsaved');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
  expect(screen.getByText('1 word · Not saved')).toBeVisible();
});
