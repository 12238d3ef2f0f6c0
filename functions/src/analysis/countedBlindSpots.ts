import { compact, maxBy, partition, uniq, without } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';

import type { BlindSpot, Comparison } from '@/lib/domain/report';
import { extractTerms, NEGATION_TERM } from '@/lib/domain/triggerMatching/extractTerms';
import { listSubjectTerms } from '@/lib/domain/triggerMatching/wordingKeys';

import type { AnalysedHijack } from './analysisRequest';
import { listEmotions } from './emotions';
import { listIds, type Journal } from './journal';
import { quoteText } from './wording';

const MIN_HIJACK_COUNT = 3;
const MIN_DUMP_COUNT = 3;
const MIN_INTENSE_RATING = 4;
const MIN_FINE_MOOD = 4;
const MIN_MISMATCH_SHARE = 1 / 3;
const MIN_UNNAMED_COUNT = 5;
const MIN_UNNAMED_SHARE = 0.8;
const ASCII_TERM_PATTERN = /^\w+$/;

function compareCounts(counts: Record<string, number>): Comparison {
  const values = Object.entries(counts).map(([label, value]) => ({ label, value }));
  return { unit: 'count', values };
}

/** Returns the mood of the date's dump, or else the mean of its ritual moods. */
function getDayMood({ dumps, ritualLogs }: Journal, localDate: string): number | null {
  const dumpMood = dumps.find((dump) => dump.localDate === localDate)?.mood;
  const ritualMoods = ritualLogs
    .filter((log) => log.localDate === localDate)
    .flatMap((log) => [log.moodBefore, log.moodAfter]);
  return dumpMood ?? (ritualMoods.length > 0 ? mean(ritualMoods) : null);
}

function findMoodMismatch(journal: Journal): BlindSpot | null {
  const rated = journal.hijacks.flatMap(({ id, intensity, localDate }) => {
    const mood = getDayMood(journal, localDate);
    return intensity >= MIN_INTENSE_RATING && mood !== null ? [{ id, mood }] : [];
  });
  const [cited, others] = partition(rated, ({ mood }) => mood >= MIN_FINE_MOOD);
  if (cited.length < Math.max(MIN_HIJACK_COUNT, rated.length * MIN_MISMATCH_SHARE)) return null;
  return {
    kind: 'moodMismatch',
    title: 'Hard hits on days you called fine',
    description: `${cited.length} of your most intense hijacks came on days when you rated your mood ${MIN_FINE_MOOD} or higher.`,
    comparison: compareCounts({ 'On fine days': cited.length, 'On lower days': others.length }),
    entryIds: listIds(cited),
  };
}

function listHijackEmotions({ trigger, behaviour, aftermath, tags }: AnalysedHijack): string[] {
  return compact([trigger, behaviour, aftermath, ...(tags ?? [])]).flatMap(listEmotions);
}

/** Finds the emotion that hijacks name most often and dumps never do. */
function findUnwrittenEmotion({ hijacks, dumps }: Journal): BlindSpot | null {
  if (dumps.length < MIN_DUMP_COUNT) return null;
  const writtenEmotions = dumps.flatMap((dump) => listEmotions(dump.plainText));
  const named = hijacks.map((hijack) => ({ id: hijack.id, emotions: listHijackEmotions(hijack) }));
  const candidates = uniq(named.flatMap(({ emotions }) => emotions))
    .filter((emotion) => !writtenEmotions.includes(emotion))
    .map((emotion) => ({
      emotion,
      cited: named.filter(({ emotions }) => emotions.includes(emotion)),
    }));
  const mostFrequent = maxBy(candidates, ({ cited }) => cited.length);
  if (!mostFrequent || mostFrequent.cited.length < MIN_HIJACK_COUNT) return null;
  const { emotion, cited } = mostFrequent;
  return {
    kind: 'unnamedEmotion',
    title: `The ${emotion} you leave out`,
    description: `Words for ${emotion} appear in ${cited.length} hijacks and in none of your ${dumps.length} brain dumps.`,
    comparison: compareCounts({ 'In hijacks': cited.length, 'In dumps': 0 }),
    entryIds: listIds(cited),
  };
}

/** Finds hijacks for which neither the entry nor that day's dump names any emotion. */
function findAbsentEmotion({ hijacks, dumps }: Journal): BlindSpot | null {
  if (dumps.length < MIN_DUMP_COUNT) return null;
  const namedDates = dumps
    .filter((dump) => listEmotions(dump.plainText).length > 0)
    .map((dump) => dump.localDate);
  const [named, cited] = partition(
    hijacks,
    (hijack) => namedDates.includes(hijack.localDate) || listHijackEmotions(hijack).length > 0,
  );
  if (cited.length < Math.max(MIN_UNNAMED_COUNT, hijacks.length * MIN_UNNAMED_SHARE)) return null;
  return {
    kind: 'unnamedEmotion',
    title: 'What happened, but not how it felt',
    description: `For ${cited.length} of your ${hijacks.length} hijacks, we found no word for a feeling in the entry or in a brain dump that day.`,
    comparison: compareCounts({ Unnamed: cited.length, Named: named.length }),
    entryIds: listIds(cited),
  };
}

/** One shared term counts as a mention. So does a trigger without terms, which cannot be sought. */
function isMentioned(triggerTerms: string[], dumpTerms: readonly string[]): boolean {
  const subjectTerms = listSubjectTerms(triggerTerms);
  const terms = subjectTerms.length > 0 ? subjectTerms : without(triggerTerms, NEGATION_TERM);
  // Other scripts may have no spaces between words, so their terms match as substrings.
  const isWritten = (term: string): boolean =>
    ASCII_TERM_PATTERN.test(term)
      ? dumpTerms.includes(term)
      : dumpTerms.some((dumpTerm) => dumpTerm.includes(term));
  return terms.length === 0 || terms.some(isWritten);
}

function findUnwrittenTrigger({ hijacks, dumps, triggerGroups }: Journal): BlindSpot | null {
  if (dumps.length < MIN_DUMP_COUNT) return null;
  const dumpText = dumps.map((dump) => dump.plainText).join('\n');
  const termLists = extractTerms([dumpText, ...hijacks.map((hijack) => hijack.trigger)]);
  const getTerms = (text: string): string[] => termLists.get(text) ?? [];
  const group = triggerGroups.find(
    ({ entries }) =>
      entries.length >= MIN_HIJACK_COUNT &&
      !entries.some((hijack) => isMentioned(getTerms(hijack.trigger), getTerms(dumpText))),
  );
  if (!group) return null;
  return {
    kind: 'unwrittenTrigger',
    title: 'The trigger you never write about',
    description: `The trigger ${quoteText(group.label)} set off ${group.entries.length} hijacks, and none of your ${dumps.length} brain dumps mentions it.`,
    comparison: compareCounts({ 'In hijacks': group.entries.length, 'In dumps': 0 }),
    entryIds: listIds(group.entries),
  };
}

/** Returns the blind spots that state counts and need no test. */
export function findCountedBlindSpots(journal: Journal): BlindSpot[] {
  return compact([
    findMoodMismatch(journal),
    findUnwrittenEmotion(journal) ?? findAbsentEmotion(journal),
    findUnwrittenTrigger(journal),
  ]);
}
