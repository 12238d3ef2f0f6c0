import { clamp } from 'es-toolkit/math/clamp';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Audio, type AudioTagHandle } from 'react-native-audio-api';

import { AUDIO_ASSETS } from '@/content/walkthroughs/audioAssets';
import type { Ritual } from '@/lib/domain/ritual';
import { useServices } from '@/lib/services/services';

import { useAudioContext } from './useAudioContext';

export const REWIND_SEC = 15;

export interface Playback {
  status: 'loading' | 'loaded' | 'playing' | 'paused' | 'ended' | 'failed';
  /** Reported by the audio itself. */
  positionSec: number;
  isMuted: boolean;
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  rewind: () => void;
  toggleMute: () => void;
}

/** Plays the guide of `ritual` for as long as the caller renders `audioElement`. */
export function usePlayback(ritual: Ritual): { playback: Playback; audioElement: ReactNode } {
  const { reportError } = useServices();
  const isFocused = useIsFocused();
  const audioRef = useRef<AudioTagHandle>(null);
  const [status, setStatus] = useState<Playback['status']>('loading');
  const [positionSec, setPositionSec] = useState(0);
  const [isMuted, setIsMuted] = useState(false);
  const context = useAudioContext(status === 'playing');
  const [audioUrl, setAudioUrl] = useState(ritual.audioUrl);

  // `Audio` reloads its source after the end, so its `autoPlay` would repeat the guide forever.
  useEffect(() => {
    if (status === 'loaded' && isFocused) audioRef.current?.play();
    if (status === 'playing' && !isFocused) audioRef.current?.pause();
  }, [status, isFocused]);

  function seekTo(targetSec: number): void {
    audioRef.current?.seekToTime(clamp(targetSec, 0, ritual.durationSec));
  }

  /** An `audioUrl` that fails, as it does offline, gives way to the bundled guide. */
  function handleError(error: Error): void {
    reportError(error);
    setStatus(audioUrl ? 'loading' : 'failed');
    setAudioUrl(null);
  }

  const audioElement = (
    <Audio
      ref={audioRef}
      context={context}
      source={audioUrl ?? AUDIO_ASSETS[ritual.id]}
      onVolumeChange={(volume) => setIsMuted(volume === 0)}
      onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
      onPlay={() => setStatus('playing')}
      onPause={() => setStatus((current) => (current === 'playing' ? 'paused' : current))}
      onEnded={() => setStatus('ended')}
      onPositionChange={setPositionSec}
      onError={handleError}
    />
  );

  const playback: Playback = {
    status,
    positionSec,
    isMuted,
    play: () => audioRef.current?.play(),
    pause: () => audioRef.current?.pause(),
    seekTo,
    rewind: () => seekTo(positionSec - REWIND_SEC),
    toggleMute: () => audioRef.current?.setMuted(!isMuted),
  };
  return { playback, audioElement };
}
