import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

import { SAMPLE_RATE_HZ, toLinearGain } from './samples';

const TARGET_LOUDNESS_LUFS = -20;
/** Leaves headroom for the overshoot that AAC encoding adds. */
const LIMITER_CEILING_DB = -3;
/** Oversampled, because the voice peaks up to 3 dB higher between samples. */
const LIMITER_FILTERS = [
  `aresample=${4 * SAMPLE_RATE_HZ}`,
  `alimiter=limit=${toLinearGain(LIMITER_CEILING_DB)}:level=false:latency=true`,
  `aresample=${SAMPLE_RATE_HZ}`,
];
/**
 * The `fast` coder stays far below the bit rate between cues, which leaves the size budget to the
 * speech. Perceptual noise substitution is off because it adds peaks.
 */
const CODEC_ARGS = ['-c:a', 'aac', '-b:a', '48k', '-aac_coder', 'fast', '-aac_pns', '0'];
const RAW_FORMAT_ARGS = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ)];
const STDIN_ARGS = [...RAW_FORMAT_ARGS, '-i', 'pipe:0'];
const METER_ARGS = ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'];

export interface Loudness {
  integratedLufs: number;
  truePeakDb: number;
}

function runFfmpeg(args: string[], input?: Float32Array): SpawnSyncReturns<Buffer> {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], {
    input,
    maxBuffer: Infinity,
  });
  if (result.error) throw result.error;
  if (result.status !== 0) {
    throw new Error(`ffmpeg exited with status ${result.status}: ${result.stderr}`);
  }
  return result;
}

function parseLoudness(log: string): Loudness {
  const match = /I:\s+(\S+) LUFS[\s\S]*Peak:\s+(\S+) dBFS/.exec(log);
  if (!match) throw new Error(`No ebur128 summary in the ffmpeg log: ${log}`);
  return { integratedLufs: Number(match[1]), truePeakDb: Number(match[2]) };
}

export function measureLoudness(inputPath: string): Loudness {
  return parseLoudness(runFfmpeg(['-i', inputPath, ...METER_ARGS]).stderr.toString());
}

export function decodeAudio(inputPath: string, filters: string[]): Float32Array {
  const { stdout } = runFfmpeg(['-i', inputPath, '-af', filters.join(), ...RAW_FORMAT_ARGS, '-']);
  // The copy gives the samples the 4-byte alignment that a pooled Buffer may lack.
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Writes `samples` as AAC at `TARGET_LOUDNESS_LUFS`, with `comment` in the file's metadata. */
export function encodeAudio(samples: Float32Array, outputPath: string, comment: string): void {
  const meterLog = runFfmpeg([...STDIN_ARGS, ...METER_ARGS], samples).stderr.toString();
  const gainDb = TARGET_LOUDNESS_LUFS - parseLoudness(meterLog).integratedLufs;
  const filterArgs = ['-af', [`volume=${gainDb}dB`, ...LIMITER_FILTERS].join()];
  const containerArgs = ['-movflags', '+faststart', '-metadata', `comment=${comment}`];
  runFfmpeg([...STDIN_ARGS, ...filterArgs, ...CODEC_ARGS, ...containerArgs, outputPath], samples);
}
