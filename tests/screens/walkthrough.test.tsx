import { screen } from '@testing-library/react-native';

import { findRitual } from '@/content/rituals';
import { findWalkthrough } from '@/content/walkthroughs';
import { AUDIO_ASSETS } from '@/content/walkthroughs/audioAssets';
import { buildRitualLog } from '@/tests/support/records';

import {
  advanceTime,
  emitEvent,
  getButton,
  launchApp,
  listUploadedRecords,
  pressButton,
  saveMoods,
  setAppState,
  SUBSCRIBED,
} from './support';
import { audio, PlaybackNotificationManager, systemEvents } from './support/mockAudioApi';

async function startGuide(ritualId = 'close-the-day', options = {}) {
  const services = await launchApp({
    url: `/walkthrough/${ritualId}`,
    profile: SUBSCRIBED,
    ...options,
  });
  await emitEvent(audio.props.onLoad);
  return services;
}

function reportPosition(positionSec) {
  return emitEvent(() => audio.props.onPositionChange(positionSec));
}

/** Like the library, reloads the source after the end. */
function reportEnd() {
  return emitEvent(() => {
    audio.isPlaying = false;
    audio.props.onEnded();
    audio.props.onLoad();
  });
}

function getSlider() {
  return screen.getByRole('slider', { name: 'Position' });
}

test('a link shows a free member the paywall and loads no audio', async () => {
  await launchApp({ url: '/walkthrough/close-the-day' });
  expect(getButton('Start trial')).toBeVisible();
  expect(audio.props).toBeNull();
});

test('the caption follows the audio position', async () => {
  const cue = findWalkthrough('close-the-day').cues[3];
  await startGuide();
  await reportPosition(cue.startSec);
  expect(screen.getByText(cue.text)).toBeVisible();
});

test('the position does not advance without the audio', async () => {
  await startGuide();
  await advanceTime(10_000);
  expect(getSlider()).toHaveAccessibilityValue({ now: 0 });
});

test.each([
  [40, 25],
  [10, 0],
])('rewinding at %i s goes to %i s', async (positionSec, expectedSec) => {
  await startGuide();
  await reportPosition(positionSec);
  await pressButton('Rewind 15 seconds');
  expect(getSlider()).toHaveAccessibilityValue({ now: expectedSec });
});

test('Mute becomes Unmute', async () => {
  await startGuide();
  await pressButton('Mute');
  expect(getButton('Unmute')).toBeVisible();
});

test('case 17: the guide keeps playing while the screen is locked', async () => {
  await startGuide();
  await reportPosition(60);

  await setAppState('background');
  await advanceTime(120_000);
  await reportPosition(180);
  await setAppState('active');

  expect(audio.isPlaying).toBe(true);
  expect(getSlider()).toHaveAccessibilityValue({ text: '3:00 of 5:00' });
});

test('the lock screen shows the guide and its position', async () => {
  await startGuide();
  await reportPosition(42.5);
  expect(PlaybackNotificationManager.show).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Close the day', elapsedTime: 42, state: 'playing' }),
  );
});

test.each([
  ['interruption', { type: 'began' }],
  ['routeChange', { reason: 'OldDeviceUnavailable' }],
  ['playbackNotificationPause', {}],
])('the system event %s pauses the guide', async (name, event) => {
  await startGuide();
  await emitEvent(() => systemEvents.emit(name, event));
  expect(audio.isPlaying).toBe(false);
  expect(getButton('Play')).toBeVisible();
});

test('Play after an interruption restarts the audio engine', async () => {
  await startGuide();
  await emitEvent(() => systemEvents.emit('interruption', { type: 'began' }));
  expect(audio.isEngineRunning).toBe(false);

  await pressButton('Play');

  expect(audio.isEngineRunning).toBe(true);
});

describe('a ritual with an audioUrl', () => {
  const audioUrl = 'https://audio.example/unclench.m4a';

  beforeEach(async () => {
    jest.replaceProperty(findRitual('unclench'), 'audioUrl', audioUrl);
    await launchApp({ url: '/walkthrough/unclench', profile: SUBSCRIBED });
  });

  test('plays that URL', () => {
    expect(audio.props.source).toBe(audioUrl);
  });

  test('plays the bundled guide if that URL fails', async () => {
    await emitEvent(() => audio.props.onError(new Error('The download failed')));
    expect(audio.props.source).toBe(AUDIO_ASSETS.unclench);
  });
});

test('leaving releases the audio and the lock screen', async () => {
  await startGuide();
  await pressButton('Close');
  expect(audio.props).toBeNull();
  expect(PlaybackNotificationManager.hide).toHaveBeenCalled();
});

test('Retry loads the guide again after an error', async () => {
  await launchApp({ url: '/walkthrough/close-the-day', profile: SUBSCRIBED });
  await emitEvent(() => audio.props.onError(new Error('The decoder failed')));
  await pressButton('Retry');
  expect(screen.getByRole('progressbar', { name: 'Loading the guide…' })).toBeVisible();
});

test('a finished guide does not start again', async () => {
  await startGuide();
  await reportEnd();
  expect(audio.isPlaying).toBe(false);
});

test('Mark ritual done uses the slot that the ritual is assigned to', async () => {
  const services = await startGuide('close-the-day');
  await reportEnd();
  await pressButton('Mark ritual done');
  await saveMoods(2, 4);
  expect(await listUploadedRecords(services, 'ritualLogs')).toMatchObject([
    { id: '2027-02-10_evening', ritualId: 'close-the-day' },
  ]);
});

test('an unassigned ritual asks for a slot, and says which one has a log', async () => {
  await startGuide('the-long-exhale', { ritualLogs: [buildRitualLog({ slot: 'morning' })] });
  await reportEnd();
  await pressButton('Mark ritual done');
  expect(getButton('Morning ritual')).toHaveTextContent(/Already logged\. This edits that entry\./);
  expect(getButton('Evening ritual')).toHaveTextContent(/Not logged yet/);
});
