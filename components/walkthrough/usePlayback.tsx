import { clamp } from 'es-toolkit/math';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Audio, AudioContext, type AudioTagHandle } from 'react-native-audio-api';

import { AUDIO_ASSETS } from '@/content/walkthroughs/audioAssets';
import type { Ritual } from '@/lib/domain/ritual';
import { useServices } from '@/lib/services/services';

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
  // `Audio` never closes a context that it creates itself.
  const [context] = useState(() => new AudioContext());
  const [status, setStatus] = useState<Playback['status']>('loading');
  const [positionSec, setPositionSec] = useState(0);
  const [isMuted, setIsMuted] = useState(false);

  useEffect(() => () => void context.close().catch(reportError), [context, reportError]);

  // `Audio` reloads its source after the end, so its `autoPlay` would repeat the guide forever.
  useEffect(() => {
    if (status === 'loaded' && isFocused) audioRef.current?.play();
    if (status === 'playing' && !isFocused) audioRef.current?.pause();
  }, [status, isFocused]);

  function seekTo(targetSec: number): void {
    audioRef.current?.seekToTime(clamp(targetSec, 0, ritual.durationSec));
  }

  const audioElement = (
    <Audio
      ref={audioRef}
      context={context}
      source={ritual.audioUrl ?? AUDIO_ASSETS[ritual.id]}
      onVolumeChange={(volume) => setIsMuted(volume === 0)}
      onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
      onPlay={() => setStatus('playing')}
      onPause={() => setStatus((current) => (current === 'playing' ? 'paused' : current))}
      onEnded={() => setStatus('ended')}
      onPositionChange={setPositionSec}
      onError={(error) => {
        reportError(error);
        setStatus('failed');
      }}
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
