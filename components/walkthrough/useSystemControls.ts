import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import type { Ritual } from '@/lib/domain/ritual';
import { useServices } from '@/lib/services/services';

import type { Playback } from './usePlayback';

const LOCK_SCREEN_CONTROLS = [
  ['play', true],
  ['pause', true],
  ['skipBackward', true],
  ['seekTo', true],
  ['skipForward', false],
  ['nextTrack', false],
  ['previousTrack', false],
] as const;

/** Connects `playback` to audio interruptions and the lock screen. */
export function useSystemControls({ title, durationSec }: Ritual, playback: Playback): void {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const getPlayback = useEffectEvent(() => playback);
  const isPlaying = playback.status === 'playing';
  const elapsedSec = Math.floor(playback.positionSec);

  useEffect(() => {
    PlaybackNotificationManager.show({
      title,
      artist: t('walkthrough.artist'),
      duration: durationSec,
      elapsedTime: elapsedSec,
      speed: isPlaying ? 1 : 0,
      state: isPlaying ? 'playing' : 'paused',
    }).catch(reportError);
  }, [title, durationSec, elapsedSec, isPlaying, t, reportError]);

  useEffect(() => {
    AudioManager.observeAudioInterruptions(true);
    for (const [control, isEnabled] of LOCK_SCREEN_CONTROLS) {
      PlaybackNotificationManager.enableControl(control, isEnabled).catch(reportError);
    }

    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') getPlayback().pause();
      }),
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') getPlayback().pause();
      }),
      PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () =>
        getPlayback().play(),
      ),
      PlaybackNotificationManager.addEventListener('playbackNotificationPause', () =>
        getPlayback().pause(),
      ),
      PlaybackNotificationManager.addEventListener('playbackNotificationSkipBackward', () =>
        getPlayback().rewind(),
      ),
      PlaybackNotificationManager.addEventListener('playbackNotificationSeekTo', ({ value }) =>
        getPlayback().seekTo(value),
      ),
    ];

    return () => {
      for (const subscription of subscriptions) subscription?.remove();
      AudioManager.observeAudioInterruptions(false);
      PlaybackNotificationManager.hide().catch(reportError);
    };
  }, [reportError]);
}
