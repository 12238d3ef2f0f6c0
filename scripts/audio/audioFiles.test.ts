import { readdirSync, readFileSync, statSync } from 'node:fs';

import { sumBy } from 'es-toolkit';

import { RITUALS } from '@/content/rituals';
import { WALKTHROUGHS } from '@/content/walkthroughs';

import { AUDIO_DIRECTORY, computeScriptHash, getAudioPath } from './audioFiles';

test('has exactly one audio file per ritual', () => {
  const fileNames = readdirSync(AUDIO_DIRECTORY).filter((fileName) => fileName.endsWith('.m4a'));

  expect(fileNames.sort()).toEqual(RITUALS.map((ritual) => `${ritual.id}.m4a`).sort());
});

test('keeps the audio within 20 MB', () => {
  const totalBytes = sumBy(RITUALS, (ritual) => statSync(getAudioPath(ritual.id)).size);

  expect(totalBytes).toBeLessThanOrEqual(20_000_000);
});

test.each(WALKTHROUGHS)('the audio of $ritualId was rendered from its current script', (script) => {
  const contents = readFileSync(getAudioPath(script.ritualId));

  expect(contents.includes(computeScriptHash(script))).toBe(true);
});
