import { EventEmitter } from 'node:events';

import { useEffect, useImperativeHandle } from 'react';

/** Emits the system's audio events, such as `interruption` and lock-screen commands. */
export const systemEvents = new EventEmitter();

/** `props` belongs to the mounted `Audio` and is null otherwise. A test calls its event handlers. */
export const audio = { props: null, isPlaying: false, isEngineRunning: false };

function addListener(name, listener) {
  systemEvents.on(name, listener);
  return { remove: () => systemEvents.off(name, listener) };
}

const handle = {
  play() {
    audio.isPlaying = true;
    audio.props.onPlay();
  },
  pause() {
    audio.isPlaying = false;
    audio.props.onPause();
  },
  seekToTime: (positionSec) => audio.props.onPositionChange(positionSec),
  setMuted: (isMuted) => audio.props.onVolumeChange(isMuted ? 0 : 1),
};

export function Audio({ ref, ...props }) {
  useImperativeHandle(ref, () => handle);
  useEffect(() => void Object.assign(audio, { props }));
  useEffect(() => () => void Object.assign(audio, { props: null, isPlaying: false }), []);
  return null;
}

export class AudioContext {
  resume = async () => void Object.assign(audio, { isEngineRunning: true });
  suspend = async () => void Object.assign(audio, { isEngineRunning: false });
  close = this.suspend;
}

export const AudioManager = {
  setAudioSessionOptions: jest.fn(),
  setAudioSessionActivity: jest.fn(),
  observeAudioInterruptions: jest.fn(),
  addSystemEventListener: addListener,
};

export const PlaybackNotificationManager = {
  show: jest.fn(async () => undefined),
  hide: jest.fn(async () => undefined),
  enableControl: jest.fn(async () => undefined),
  addEventListener: addListener,
};
