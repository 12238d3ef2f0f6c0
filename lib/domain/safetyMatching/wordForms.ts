/** The word lists that spelling normalisation reads. */

function splitList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

/** Returns a map from each comma-separated entry in a value of `table` to that value's key. */
function invertTable(table: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(table).flatMap(([key, list]) =>
      splitList(list).map((entry): [string, string] => [entry, key]),
    ),
  );
}

/** Dropped before matching, so no term may contain one. */
export const FILLER_WORDS = new Set(
  splitList(`just, really, rly, actually, honestly, literally, genuinely, seriously, truly, simply,
    totally, completely, finally, quietly, secretly, badly, desperately, probably, maybe, kinda,
    sorta, lowkey, highkey, even, ever, very, own, fucking, fkn, fuckin, freaking, damn, goddamn,
    tbh, ngl, fr, rn, lol, lmao`),
);

/** Words that stand in for the end of a clause in text typed without punctuation. */
export const CLAUSE_BOUNDARY_WORDS = new Set(
  splitList(`and, but, because, bc, cos, cause, so, or, if, when, since, until, though, tho, i, im,
    ive, its, anymore, again, already, now, today, tonight, yesterday, lately, sometimes, soon,
    anyway, right, most, constantly, earlier`),
);

/** Recognised with any one letter added, dropped or replaced. */
export const LONG_KEYWORDS = splitList(`suicide, suicidal, myself, overdose, overdosing, unalive,
  selfharm, sewerslide, anymore, disappear, everyone, without, existence, burden, pointless,
  paracetamol, permanently, goodbye, reason`);

/** Recognised with two letters swapped, a letter doubled or undoubled, or `*` for letters. */
export const KEYWORDS = [
  ...LONG_KEYWORDS,
  ...splitList(`kill, killing, killed, die, dying, dead, death, cut, cutting, hurt, hurting, harm,
    harming, harmed, self, life, live, living, alive, exist, want, wish, better, wrist,
    wrists, pills, hang, rope, blade, thoughts, thinking`),
];

/** Real words that are one edit from a keyword and must not be corrected. */
export const KEYWORD_NEIGHBORS = splitList(`exits, dei, lief, overdoes, overdone, overdoing, season,
  treason`);

/** Contractions, abbreviations, filter-evading forms and misspellings that no edit rule covers. */
export const SPELLING_BY_VARIANT = invertTable({
  suicide: `sewerslide, sewer slide, sewerside, sewer side, sewercide, sue side, suey cide,
    sui cide, sui, sooicide, suiside, sueside`,
  suicidal: 'sewerslidal, sewer slidal, sewercidal, sewer cidal, suey cidal, sui cidal, suicidle',
  unalive: 'un alive',
  die: 'pass away, perish, croak',
  dying: 'dieing, dyin, passing away',
  dead: 'ded, deceased',
  kill: 'kll, k/ll',
  exist: 'exsist, exsit, excist, exisit',
  myself: 'my self, meself, mself',
  'kill myself': 'killmyself',
  'self harm': 'selfharm, s/h',
  'self harming': 'selfharming',
  'self harmed': 'selfharmed',
  cut: 'cvt',
  cutting: 'cvtting',
  overdose: 'over dose, od, oded, oding',
  'i overdose': 'i odd',
  'i want': 'iwant',
  'want to': 'wanna, wana, wantto, want 2, want too, wan to, wnt to',
  'dont want': 'idw',
  'dont care': 'idc',
  'dont know': 'idk, dunno',
  'going to': 'gonna, gona, finna, imma',
  'should have': 'shouldve, should of',
  dont: 'do not, donot, dnt',
  doesnt: 'does not',
  didnt: 'did not',
  cant: 'cannot, can not',
  wont: 'will not',
  wouldnt: 'would not',
  shouldnt: 'should not',
  isnt: 'is not, aint',
  wasnt: 'was not, were not, werent',
  hadnt: 'had not',
  im: 'i am',
  nobody: 'no one, noone, no1, no body',
  anyone: 'anybody',
  someone: 'somebody',
  everyone: 'everybody, every1',
  anymore: 'any more, any longer',
  forever: 'for ever, 4ever',
  without: 'w/o, with out',
  about: 'abt, bout',
  be: 'b',
  tonight: 'tonite, 2nite, 2night',
  tomorrow: 'tmrw, tmr',
});

/** Inflections that removing a suffix does not resolve. */
export const STEM_BY_IRREGULAR_FORM = invertTable({
  be: 'am, is, are, was, were, been, being',
  bite: 'bit, bitten',
  bleed: 'bled',
  break: 'broke, broken',
  burn: 'burnt',
  buy: 'bought',
  choose: 'chose, chosen',
  die: 'dying',
  // Kept apart from "die", because their subject is usually someone or something else.
  died: 'died, dies',
  dig: 'dug',
  do: 'does, did, doing',
  draw: 'drew',
  drink: 'drank',
  drive: 'drove',
  feel: 'felt',
  find: 'found',
  get: 'got',
  give: 'gave, given',
  go: 'goes, going, went',
  hang: 'hung',
  have: 'has, had',
  hide: 'hid, hidden',
  hold: 'held',
  keep: 'kept',
  knife: 'knives',
  leave: 'left',
  lie: 'lay, lying',
  lose: 'lost',
  make: 'made',
  run: 'ran',
  say: 'said',
  shoot: 'shot',
  sit: 'sat',
  stand: 'stood',
  take: 'took, taken',
  tell: 'told',
  think: 'thought, thoughts',
  throw: 'threw, thrown',
  tie: 'tying',
  try: 'tried, tries',
  wake: 'woke, woken',
  write: 'wrote, written',
});
