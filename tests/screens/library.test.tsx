import { screen, within } from '@testing-library/react-native';

import { buildAssignments } from '@/tests/support/records';

import { getButton, getUploadedProfile, launchApp, pressButton } from './support';

test('the library lists three groups and marks the assigned rituals', async () => {
  await launchApp({ url: '/library' });
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['library', 'Morning', 'Evening', 'Any time']);
  expect(within(getButton('Close the day')).getByText('Yours')).toBeVisible();
});

test('a ritual shows its steps, tips and caution', async () => {
  await launchApp({ url: '/rituals/the-long-exhale' });
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['the long exhale', 'Steps', 'Doing it well', 'Take care']);
});

test('changing a ritual adds a dated assignment', async () => {
  const services = await launchApp({
    url: '/rituals/unclench',
    profile: { assignments: buildAssignments('2027-02-01', ['evening']) },
  });

  await pressButton('Set as evening');

  expect(await getUploadedProfile(services)).toMatchObject({
    eveningRitualId: 'unclench',
    assignments: [
      { ritualId: 'close-the-day', fromDate: '2027-02-01' },
      { ritualId: 'unclench', fromDate: '2027-02-10' },
    ],
  });
});

test('unsetting a ritual leaves a card that offers to choose one', async () => {
  await launchApp();
  await pressButton('Close the day');
  await pressButton('Unset evening');
  await pressButton('Back');
  expect(getButton('Choose an evening ritual')).toBeVisible();
});
