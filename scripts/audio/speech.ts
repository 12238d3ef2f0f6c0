import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { decodeAudio } from './ffmpeg';
import { normalizeRms, toSampleCount } from './samples';

const SPEECH_LEVEL_DB = -20;
const SENTENCE_PAUSE_SEC = 0.5;
const VOICE_ARGS = ['-voice', 'rms', '--setf', 'duration_stretch=1.08'];

const TRIM_START_FILTER = 'silenceremove=start_periods=1:start_threshold=-50dB:start_silence=0.04';
/** Removes rumble, trims silence from both ends, and evens out the syllables. */
const SPEECH_FILTERS = [
  'highpass=f=70',
  TRIM_START_FILTER,
  'areverse',
  TRIM_START_FILTER,
  'areverse',
  'acompressor=threshold=-24dB:ratio=2.5:attack=2:release=80',
];

function synthesizeSentence(sentence: string): Float32Array {
  const tempDirectory = mkdtempSync(path.join(tmpdir(), 'halflight-speech-'));
  try {
    const wavPath = path.join(tempDirectory, 'sentence.wav');
    execFileSync('flite', [...VOICE_ARGS, '-t', sentence, '-o', wavPath]);
    return normalizeRms(decodeAudio(wavPath, SPEECH_FILTERS), SPEECH_LEVEL_DB);
  } finally {
    rmSync(tempDirectory, { recursive: true });
  }
}

/** Returns `text` as speech, with a pause of `SENTENCE_PAUSE_SEC` between sentences. */
export function synthesizeSpeech(text: string): Float32Array {
  const pause = new Float32Array(toSampleCount(SENTENCE_PAUSE_SEC));
  const sentences = text.split(/(?<=[.?]) /);
  const samples = sentences.flatMap((sentence) => [...pause, ...synthesizeSentence(sentence)]);
  return Float32Array.from(samples.slice(pause.length));
}
