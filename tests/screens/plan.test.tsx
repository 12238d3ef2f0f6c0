import { screen } from '@testing-library/react-native';

import { buildHijack, buildPlan, buildUrge } from '@/tests/support/records';

import {
  fillField,
  launchApp,
  listUploadedRecords,
  pressButton,
  restartApp,
  SUBSCRIBED,
} from './support';
import { buildRepeatedHijacks, buildReport } from './support/reports';

test('a plan written by hand is too early to tell', async () => {
  await launchApp({ url: '/plans' });
  await pressButton('Write a plan');
  await fillField('If this comes up', 'late email');
  await fillField('Then I', 'close the laptop');

  await pressButton('Save');

  expect(screen.getByText('close the laptop')).toBeVisible();
  expect(screen.getByText(/too early to tell/)).toBeVisible();
});

test('a trigger and an action are required', async () => {
  await launchApp({ url: '/plan' });
  await pressButton('Save');
  expect(screen.getByText('Name the trigger.')).toBeVisible();
  expect(screen.getByText('Say what you will do.')).toBeVisible();
});

test('"Make it my plan" saves a report’s suggestion', async () => {
  const report = buildReport(buildRepeatedHijacks(5));
  const services = await launchApp({
    url: `/insights/${report.id}`,
    profile: SUBSCRIBED,
    reports: [report],
  });

  await pressButton('Make it my plan');
  await pressButton('Save');

  expect(await listUploadedRecords(services, 'plans')).toMatchObject([
    { trigger: 'late email', action: report.suggestedPlan.action },
  ]);
});

test('after two weeks a plan shows both rates and the urges resisted', async () => {
  await launchApp({
    url: '/plans',
    now: '2027-02-10T06:00',
    profile: { createdAt: Date.parse('2026-10-01') },
    plans: [buildPlan({ startDate: '2027-01-27' })],
    hijacks: ['2027-01-05', '2027-01-06', '2027-01-19', '2027-01-20', '2027-02-02'].map(
      (localDate) => buildHijack({ localDate }),
    ),
    urges: [buildUrge({ localDate: '2027-02-03' })],
  });

  expect(screen.getAllByText(/a week$/).map((text) => text.props.children)).toEqual([
    '1 a week',
    '0.5 a week',
  ]);
  expect(screen.getByText('1 urge resisted')).toBeVisible();
});

test('editing a plan keeps its start date', async () => {
  const services = await launchApp({
    url: '/plans',
    plans: [buildPlan({ startDate: '2027-01-27' })],
  });
  await pressButton('Edit');
  await fillField('Then I', 'go outside');
  await pressButton('Save');
  expect(await listUploadedRecords(services, 'plans')).toMatchObject([
    { action: 'go outside', startDate: '2027-01-27' },
  ]);
});

test('an archived plan is no longer offered in the pause', async () => {
  const services = await launchApp({
    url: '/plans',
    plans: [buildPlan({ trigger: 'late email' })],
  });
  await pressButton('Archive');
  expect(screen.getByRole('heading', { name: 'Archived' })).toBeVisible();

  await restartApp(services, '/urge');

  expect(screen.queryByRole('checkbox', { name: 'late email' })).toBeNull();
});
