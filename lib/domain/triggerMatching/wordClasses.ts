/** Classes of English words by the role that they play in a phrase. No list links two words. */

import { stemmer } from 'stemmer';

function splitList(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Function words and intensifiers, which never distinguish two triggers. */
const FILLER_WORDS = new Set(
  splitList(`
    a an the my our your his her their its this that these those some any all another more
    i im ive me myself we us you he she him they them it there here
    am is are was were be been being has have had having do does did get gets got getting
    feel feels felt feeling and or but so as then when while because cos bc
    of to in on at by for from with w about into through
    again still just really very too super totally completely quite pretty kinda bit yet already
    always usual ugh argh omg lol ffs af tbh`),
);

/** Includes the commonest negations of other languages in the Latin script. */
const NEGATION_WORDS = new Set(
  splitList(`
    no not non never none nothing nobody noone without zero lack barely hardly cannot cant couldnt
    didnt doesnt dont hadnt hasnt havent isnt wasnt werent arent wont wouldnt shouldnt aint
    kein keine nicht ohne pas sans sin sem nao senza geen niet`),
);

/** Common words that say how, when or through what something happened, but not what it was. */
const GENERIC_WORDS = splitList(`
  go goes went gone come came make made take took give gave put keep kept turn bring brought
  start stop open close try need want ask say said tell told talk speak spoke think thought know
  see saw seen look watch hear heard find found check notice read show pick meet met visit
  send sent reply ring rang mention arrive happen wait stuck sit sat walk doing use deal
  fight fought argue argument row disagree shout yell snap scream nag complain moan ignore
  cancel criticise criticize criticism comment hate annoy chase drama

  email mail message msg text call phone ping alert letter note post chat news form doc list
  photo pic picture video app story work job home house room office friend people person someone
  everyone everywhere everything something guy thing stuff issue problem situation plan prep pile load lot
  mate event appointment session invite reminder update number tone face opinion sound seem

  today tonight tomorrow tmrw yesterday morning afternoon evening night day week weekend month
  year hour hr hrs minute min time next last before after pre during until till ago now soon due
  monday tuesday wednesday thursday friday saturday sunday

  bad awful terrible horrible poor rough rubbish crap hard tough difficult rude nasty stupid
  big huge long little small new old same other extra double endless constant many much
  late behind back up down out off over away around
  worry stress nervous nerves dread fear anxious angry upset sore hurt pain`);

/** Common verbs and adjectives whose meaning depends on their noun: a missed call, a missed bus. */
const PREDICATE_WORDS = splitList(`
  miss lose lost left leave skip forget forgot break broke broken fail run ran
  move change drop fall fell cut hit catch caught pay paid buy bought sell sold play
  end finish pass delay crash freeze froze burn block push pull throw threw return hold stay
  help offer order book answer write wrote clean fix share set like love live wake woke bump
  sad early first second empty full quiet loud busy slow fast quick short
  dark heavy free wrong sick ill weird awkward unexpected sudden urgent unread
  messy dirty important online one two three few half group team`);

/** Predicates that change what a subject means: "good sleep" is not "bad sleep". */
const CONTRAST_WORDS = splitList(
  'good great nice happy win won praise low high hot cold die died dead',
);

const GENERIC_STEMS = new Set(GENERIC_WORDS.map(stemmer));
const PREDICATE_STEMS = new Set(PREDICATE_WORDS.map(stemmer));
const CONTRAST_STEMS = new Set(CONTRAST_WORDS.map(stemmer));
const CLOCK_TIME_PATTERN = /^\d+(am|pm)$/;
const NUMBER_PATTERN = /^\d+(st|nd|rd|th)?$/;

/** Frequent words that are one keystroke from another frequent word. */
const CONFUSABLE_WORDS = new Set(
  splitList(`
    tired tried quiet diary dairy trial trail angel angle scared sacred scarred marital martial
    dinner diner dessert desert supper latter later planet plant mourning father farther
    exiting exciting starting starving staring sweating swearing contact contract breath breadth
    causal casual united untied expect except fired fried field filed bored bared salve slave
    hoping hopping coping copying paying playing driving diving waking walking bread beard`),
);

export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word);
}

export function isNegationWord(word: string): boolean {
  return NEGATION_WORDS.has(word);
}

export function isGenericStem(stem: string): boolean {
  return GENERIC_STEMS.has(stem) || CLOCK_TIME_PATTERN.test(stem);
}

export function isContrastStem(stem: string): boolean {
  return CONTRAST_STEMS.has(stem) || NUMBER_PATTERN.test(stem);
}

export function isPredicateStem(stem: string): boolean {
  return PREDICATE_STEMS.has(stem) || isContrastStem(stem);
}

/** Returns whether `word` is known to be spelt correctly. Most correct words are not listed. */
export function isListedWord(word: string): boolean {
  const stem = stemmer(word);
  return (
    isFillerWord(word) ||
    isNegationWord(word) ||
    CONFUSABLE_WORDS.has(word) ||
    isGenericStem(stem) ||
    isPredicateStem(stem)
  );
}
