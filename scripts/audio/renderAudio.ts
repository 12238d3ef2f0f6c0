// Usage: npm run render:audio -- [ritualId ...]
// Renders the given walkthroughs, or all of them. Requires flite and ffmpeg on the PATH.
import { statSync } from 'node:fs';

import { findWalkthrough, WALKTHROUGHS } from '@/content/walkthroughs';
import type { WalkthroughScript } from '@/lib/domain/walkthrough';

import { computeScriptHash, getAudioPath } from './audioFiles';
import { encodeAudio, measureLoudness } from './ffmpeg';
import { mixWalkthrough } from './mix';
import { synthesizeSpeech } from './speech';

function requireWalkthrough(ritualId: string): WalkthroughScript {
  const script = findWalkthrough(ritualId);
  if (!script) throw new Error(`No walkthrough has ritualId "${ritualId}"`);
  return script;
}

function renderWalkthrough(script: WalkthroughScript): void {
  const outputPath = getAudioPath(script.ritualId);
  const spokenCues = script.cues.map((cue) => ({ ...cue, samples: synthesizeSpeech(cue.text) }));
  encodeAudio(mixWalkthrough(script, spokenCues), outputPath, computeScriptHash(script));

  const { integratedLufs, truePeakDb } = measureLoudness(outputPath);
  const sizeKb = Math.round(statSync(outputPath).size / 1_000);
  console.log(`${script.ritualId}: ${integratedLufs} LUFS, ${truePeakDb} dBTP, ${sizeKb} kB`);
}

const ritualIds = process.argv.slice(2);
const scripts = ritualIds.length > 0 ? ritualIds.map(requireWalkthrough) : WALKTHROUGHS;
scripts.forEach(renderWalkthrough);
