import { screen } from '@testing-library/react-native';

import { buildExportFile, MAX_EXPORT_FILE_BYTES } from '@/lib/domain/exportFile';
import { buildHijack } from '@/tests/support/records';

import {
  failStorageWrites,
  getButton,
  launchApp,
  listUploadedRecords,
  pressButton,
  restartApp,
} from './support';

function buildExportText(hijacks, fields = {}) {
  return JSON.stringify({ ...buildExportFile(null, { hijacks }, new Date()), ...fields });
}

async function chooseFile({ files }, text, sizeBytes = text.length) {
  const file = { sizeBytes, readText: jest.fn(async () => text), deleteCopy: jest.fn() };
  files.pickFile.mockResolvedValue(file);
  await pressButton('Choose a file');
  return file;
}

test('the preview gives counts and exclusions, and changes nothing', async () => {
  const presentHijack = buildHijack();
  const services = await launchApp({ url: '/restore', hijacks: [presentHijack] });

  await chooseFile(services, buildExportText([presentHijack, buildHijack(), buildHijack()]));

  expect(screen.getByText('2 new · 1 already here')).toBeVisible();
  expect(
    screen.getByText('Reports and subscriptions are never restored from a file.'),
  ).toBeVisible();
  expect(await listUploadedRecords(services, 'hijacks')).toHaveLength(1);
});

test('case 18: a restored date is shown unchanged in Los Angeles', async () => {
  const text = buildExportText([buildHijack({ localDate: '2027-02-10', localTime: '00:30' })]);
  setTimeZone('America/Los_Angeles');
  await chooseFile(await launchApp({ url: '/restore', now: '2027-02-20T08:00' }), text);

  await pressButton('Restore 1 record');
  await pressButton('Open the Log');

  expect(screen.getByRole('heading', { name: 'Wednesday 10 February' })).toBeVisible();
});

test('case 19: invalid records are listed with reasons, and the valid one is restored', async () => {
  const services = await launchApp({ url: '/restore' });
  await chooseFile(
    services,
    buildExportText([buildHijack(), buildHijack({ trigger: '' }), buildHijack({ intensity: 9 })]),
  );
  expect(screen.getByText('Its “trigger” is missing.')).toBeVisible();
  expect(screen.getByText('Its “intensity” isn’t a valid value.')).toBeVisible();

  await pressButton('Restore 1 record');

  expect(await listUploadedRecords(services, 'hijacks')).toHaveLength(1);
});

test('a second run finds nothing new', async () => {
  const text = buildExportText([buildHijack()]);
  const services = await launchApp({ url: '/restore' });
  await chooseFile(services, text);
  await pressButton('Restore 1 record');
  await restartApp(services, '/restore');

  await chooseFile(services, text);

  expect(screen.getByText('There is nothing new to restore.')).toBeVisible();
});

test('progress is shown while records are written', async () => {
  const services = await launchApp({ url: '/restore' });
  await chooseFile(
    services,
    buildExportText([
      buildHijack({ localDate: '2027-01-05' }),
      buildHijack({ localDate: '2027-02-05' }),
    ]),
  );
  jest
    .spyOn(services.storage, 'setItem')
    .mockResolvedValueOnce()
    .mockReturnValue(new Promise(jest.fn()));

  await pressButton('Restore 2 records');

  expect(screen.getByText('Restoring 1 of 2')).toBeVisible();
});

test('a failed write says so and can be repeated', async () => {
  const services = await launchApp({ url: '/restore' });
  await chooseFile(services, buildExportText([buildHijack()]));
  failStorageWrites(services);

  await pressButton('Restore 1 record');

  expect(screen.getByRole('alert', { name: /^Restoring stopped partway/ })).toBeVisible();
  expect(getButton('Restore 1 record')).toBeEnabled();
});

test('a file over 50 MB is refused without being read', async () => {
  const file = await chooseFile(
    await launchApp({ url: '/restore' }),
    '',
    MAX_EXPORT_FILE_BYTES + 1,
  );
  expect(screen.getByText('That file is over 50 MB.')).toBeVisible();
  expect(file.readText).not.toHaveBeenCalled();
});

test.each([
  ['That isn’t a Halflight export.', '{"entries":[]}'],
  ['That export is from a newer Halflight.', buildExportText([], { formatVersion: 2 })],
  ['That export is damaged.', buildExportText([]).slice(0, -5)],
])('a refused file names the cause: %s', async (expectedMessage, text) => {
  await chooseFile(await launchApp({ url: '/restore' }), text);
  expect(screen.getByText(expectedMessage)).toBeVisible();
});
