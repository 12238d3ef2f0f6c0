import { createHash } from 'node:crypto';
import path from 'node:path';

import type { WalkthroughScript } from '@/lib/domain/walkthrough';

export const AUDIO_DIRECTORY = path.resolve(__dirname, '../../assets/audio');

export function getAudioPath(ritualId: string): string {
  return path.join(AUDIO_DIRECTORY, `${ritualId}.m4a`);
}

/** Returns the hash stored in a rendered file's metadata, by which tests detect stale audio. */
export function computeScriptHash(script: WalkthroughScript): string {
  return createHash('sha256').update(JSON.stringify(script)).digest('hex');
}
