import { stemmer } from 'stemmer';

import { foldText } from '../foldText';

function computeWordingKey(text: string): string {
  const words = foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu);
  return words ? words.map(stemmer).join(' ') : text.trim();
}

/** Maps each of `texts` to a key that it shares with the other wordings of the same thing. */
export function computeWordingKeys(texts: readonly string[]): Map<string, string> {
  return new Map(texts.map((text) => [text, computeWordingKey(text)]));
}
