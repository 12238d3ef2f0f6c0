import { screen, within } from '@testing-library/react-native';

import { buildCustomRitual, buildRitualLog } from '@/tests/support/records';

import {
  fillField,
  getButton,
  launchApp,
  listUploadedRecords,
  openTab,
  pressButton,
  pressControl,
  queryButton,
} from './support';

test('a member writes a ritual and assigns it like any other', async () => {
  await launchApp({ url: '/library' });
  await pressButton('Your own');
  await fillField('Title', 'Kettle first');
  await pressControl('radio', 'Evening');
  await fillField('Step 1', 'Make tea.');
  await pressButton('Save');
  await pressButton('Kettle first');
  await pressButton('Set as evening');
  await pressButton('Back');

  await openTab('today');

  expect(within(getButton('Kettle first')).getByText('Pending')).toBeVisible();
});

test('a title and one step are required', async () => {
  await launchApp({ url: '/custom-ritual' });
  await pressButton('Save');
  expect(screen.getByText('Give your ritual a title.')).toBeVisible();
  expect(screen.getByText('Write at least one step.')).toBeVisible();
});

test('clearing a step removes it', async () => {
  const ritual = buildCustomRitual({ steps: ['First.', 'Second.'] });
  const services = await launchApp({
    url: `/custom-ritual?id=${ritual.id}`,
    customRituals: [ritual],
  });
  await fillField('Step 1', ' ');

  await pressButton('Save');

  expect(await listUploadedRecords(services, 'customRituals')).toMatchObject([
    { steps: ['Second.'] },
  ]);
});

describe('after removing an assigned ritual', () => {
  beforeEach(async () => {
    const ritual = buildCustomRitual({ title: 'Cold water' });
    await launchApp({
      url: '/library',
      profile: { assignments: [{ slot: 'morning', ritualId: ritual.id, fromDate: '2027-02-09' }] },
      customRituals: [ritual],
      ritualLogs: [buildRitualLog({ localDate: '2027-02-09', ritualId: ritual.id })],
    });
    await pressButton('Cold water');
    await pressButton('Edit');
    await pressButton('Remove ritual');
    await pressButton('Remove');
  });

  test('the library no longer lists it', () => {
    expect(screen.getByRole('heading', { name: 'library' })).toBeVisible();
    expect(queryButton('Cold water')).toBeNull();
  });

  test('its slot is empty', async () => {
    await openTab('today');
    expect(getButton('Choose a morning ritual')).toBeVisible();
  });

  test('old logs keep its name', async () => {
    await openTab('log');
    expect(getButton('Cold water')).toBeVisible();
  });
});
