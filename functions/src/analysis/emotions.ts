import { uniq } from 'es-toolkit/array';

import { splitWords } from '@/lib/domain/triggerMatching/extractTerms';
import { isFillerWord, isNegationWord } from '@/lib/domain/triggerMatching/wordClasses';

/** Each key is shown to the member as the name of its group of words. */
const EMOTION_WORDS = {
  shame: 'shame ashamed shameful embarrassed embarrassment humiliated mortified worthless pathetic',
  guilt: 'guilt guilty regret regrets regretted remorse',
  anger: `anger angry furious fuming rage raging mad annoyed irritated irritable frustrated
    frustration resent resentful resentment`,
  fear: `fear afraid scared frightened terrified anxious anxiety nervous worry worried worrying
    worries panic panicked panicky dread dreading insecure`,
  sadness: `sad sadness unhappy miserable depressed hopeless grief grieving upset hurt cried crying
    tearful disappointed disappointment gutted`,
  loneliness: 'lonely loneliness isolated abandoned unwanted',
  envy: 'envy envious jealous jealousy',
  boredom: 'bored boredom restless',
  stress: 'stress stressed stressful overwhelm overwhelmed tense frazzled',
  numbness: 'numb numbness hollow',
  disgust: 'disgust disgusted gross',
  relief: 'relief relieved calm calmer',
  happiness: 'happy happiness glad excited proud grateful',
};

const EMOTION_BY_WORD = new Map(
  Object.entries(EMOTION_WORDS).flatMap(([emotion, words]) =>
    splitWords(words).map((word) => [word, emotion]),
  ),
);

/** Returns the emotions that `text` names in English. A negated word ("not angry") names none. */
export function listEmotions(text: string): string[] {
  const words = splitWords(text).filter((word) => !isFillerWord(word));
  const affirmedWords = words.filter(
    (_, index) => index === 0 || !isNegationWord(words[index - 1]),
  );
  return uniq(affirmedWords.flatMap((word) => EMOTION_BY_WORD.get(word) ?? []));
}
