import { useEffect, useState } from 'react';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import { useServices } from '@/lib/services/services';

/**
 * Returns a context that runs only while `isPlaying`. `Audio` never closes a context of its own,
 * and does not restart the engine after an interruption; suspending and resuming does.
 */
export function useAudioContext(isPlaying: boolean): AudioContext {
  const { reportError } = useServices();
  const [context] = useState(() => new AudioContext());

  useEffect(() => {
    // The `playback` category keeps playing with the screen locked or the silent switch on.
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' });
    return () => {
      // Deactivating the session lets another app's audio continue.
      context
        .close()
        .then(() => AudioManager.setAudioSessionActivity(false))
        .catch(reportError);
    };
  }, [context, reportError]);

  useEffect(() => {
    (isPlaying ? context.resume() : context.suspend()).catch(reportError);
  }, [context, isPlaying, reportError]);

  return context;
}
