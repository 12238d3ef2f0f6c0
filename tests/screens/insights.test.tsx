import { screen } from '@testing-library/react-native';

import { buildUrge } from '@/tests/support/records';

import {
  getButton,
  launchApp,
  logHijack,
  openTab,
  pressButton,
  setConnected,
  SUBSCRIBED,
} from './support';
import { buildRepeatedHijacks, buildReport } from './support/reports';

const RUN = 'Run pattern analysis';
const hijacks = buildRepeatedHijacks(5);

function launchDashboard(options = {}) {
  return launchApp({ url: '/dashboard', profile: SUBSCRIBED, hijacks, ...options });
}

function respondWithReport({ functions, server }, report) {
  functions.runAnalysis.mockImplementationOnce(async () => {
    server.putDocument('reports', report);
    return report.id;
  });
}

test('resisted urges do not count towards the five entries', async () => {
  await launchDashboard({ hijacks: buildRepeatedHijacks(4), urges: [buildUrge()] });
  expect(getButton(RUN)).toBeDisabled();
  expect(screen.getByText('Log at least 5 entries to analyse.')).toBeVisible();
});

test('Run is disabled offline', async () => {
  await launchDashboard();
  await setConnected(false);
  expect(getButton(RUN)).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeVisible();
});

test('Run states when the next analysis is available', async () => {
  await launchDashboard({
    profile: { ...SUBSCRIBED, lastAnalysisAt: Date.parse('2027-02-10T07:15Z') },
  });
  expect(getButton(RUN)).toBeDisabled();
  expect(screen.getByText('Next analysis: Tomorrow, 7:15')).toBeVisible();
});

test('past reports are listed newest first, also while Run is disabled', async () => {
  const reports = ['2027-02-06', '2027-02-08'].map((periodEnd) =>
    buildReport(hijacks, { periodEnd }),
  );
  await launchDashboard({ hijacks: [], reports });

  await pressButton('Past reports');

  expect(screen.getAllByText(/February$/).map((text) => text.props.children)).toEqual([
    'Monday 8 February',
    'Saturday 6 February',
  ]);
});

test('Run uploads the write queue first', async () => {
  const { functions, server } = await launchDashboard({ url: '/' });
  functions.runAnalysis.mockReturnValue(new Promise(jest.fn()));
  await logHijack();
  await openTab('dashboard');

  await pressButton(RUN);

  expect(screen.getByRole('progressbar', { name: 'Reading your last 30 days…' })).toBeVisible();
  expect(server.listDocuments('hijacks')).toHaveLength(6);
});

test('a finished run opens its report', async () => {
  respondWithReport(await launchDashboard(), buildReport(hijacks));
  await pressButton(RUN);
  expect(screen.getByRole('heading', { name: 'your patterns' })).toBeVisible();
});

test('a failed request offers Retry', async () => {
  const { functions } = await launchDashboard();
  functions.runAnalysis.mockRejectedValue(new Error('internal'));
  await pressButton(RUN);
  expect(getButton('Retry')).toBeEnabled();
});

test('Retry on a failed report runs the analysis again', async () => {
  const services = await launchDashboard();
  respondWithReport(services, buildReport(hijacks, { id: '2027-02-10_failed', status: 'failed' }));
  respondWithReport(services, buildReport(hijacks));
  await pressButton(RUN);

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'your patterns' })).toBeVisible();
});

test('a section with too little data says what to log', async () => {
  const report = buildReport(hijacks);
  await launchDashboard({ url: `/insights/${report.id}`, reports: [report] });
  expect(screen.getByText(report.emptySections.ritualEffects.message)).toBeVisible();
});

test('a finding lists its entries, and a deleted one reads "entry removed"', async () => {
  const report = buildReport(hijacks);
  await launchDashboard({
    url: `/insights/${report.id}`,
    reports: [report],
    hijacks: hijacks.slice(1),
  });

  await pressButton('5 hijacks');

  expect(screen.getAllByRole('button', { name: 'late email' })).toHaveLength(4);
  expect(screen.getByText('entry removed')).toBeVisible();
});
