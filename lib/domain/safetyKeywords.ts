/**
 * Broad entries for wording that no phrase in safetyPhrases.ts anticipates, in the same notation.
 * They match by default, and safetyIdioms.ts lists their harmless uses.
 */

/** Up to six words of any kind. */
const GAP = '(\\w+ ){0,6}';
const DEATH = '(die|dying|death|dead|living|existence)';
const DRUGS = '(pills|tablets|meds|medication|painkillers|paracetamol|tylenol|insulin)';
const SITE = '(bridge|roof|cliff|balcony|platform|tracks|railway|river)';
const INTENT =
  '(want\\w*|wish\\w*|hop(e|ing)|idea|think\\w*|thoughts?|urges?|tempt\\w+|plan\\w*|ready|deserve|imagin\\w+|pictur\\w+|prefer|choose)';
const APPRAISAL =
  '(easy|easier|simpler|happier|kinder|relie\\w+|peace\\w*|comfort\\w*|only (way|option)|way out|point|pointless|reason|tired|exhausting|hate|hurts|too (hard|much|painful)|anymore)';
const DEPARTURE = '(disappear\\w*|vanish\\w*|gone|go|leave|out|a?sleep|end|over|eyes)';

const DEATH_KEYWORDS = [
  'alive|stop(ped)? breathing|never been born|will to (live|go on|carry on)',
  '(to|i|not|didnt) exist|(stop|of|hate) existing',
  '(keep|on|stop|stopped|continue|quit|bother|like) living|(to|cant) live$',
  '(i|id|ill|ive) (\\w+ ){0,3}(die|died)|(me|myself|off|happier|up|well|be) dead',
  `(${INTENT}|${APPRAISAL}) ${GAP}${DEATH}`,
  `${DEATH} ${GAP}(${INTENT}|${APPRAISAL})`,
];

const ABSENCE_KEYWORDS = [
  `${DEPARTURE} ${GAP}(forever|for good$|permanently|never (come|coming) back)`,
  '(if|when|once|after) (im|i was|i were) (\\w+ )?(gone|dead|not (here|around))|with me gone',
  '(whoever|who would|who will|one to) finds? me|(world|life|lives) (\\w+ ){0,4}without me',
  '(not|never|wont|wouldnt|didnt) (have to )?(wake|waking) up($| again| tomorrow| at all)',
  'want out$|(want|wish|need) (\\w+ ){0,3}(life|everything|it all) (\\w+ ){0,2}(over|end|ended|stop)',
  '(cant|wouldnt|wont|shouldnt|not) (still )?be (here|around)($| anymore)',
  '(regret|sorry|wish) (\\w+ ){0,3}(survived|surviving)|want it (all )?(over|to end)',
  'want to (\\w+ ){0,4}stay asleep|dont want a future',
];

const MEANS_KEYWORDS = [
  '(the|my|a) (blade|razor|gun|ledge|ligature)|(the|my) rope|(bleed|bleeding) (myself|again)',
  '(the|my|new|fresh|more|deep|deeper) (cuts|scars)|(cuts|burns|scars) on my|myself (hanging|jumping|bleeding)',
  '(to|i|ive|and) cut (so|really|right now|rn|now|because|but|when|until|myself|deep|this (morning|evening))',
  `${INTENT} ${GAP}(bleed|the (knife|${DRUGS})|(off|from) (the|a|this) ${SITE})`,
  `(enough|all (the|those|these)|bottle of|box of|handful of|pile of|stash of) (\\w+ )?${DRUGS}`,
  `(${DRUGS}|knife) ${GAP}(ready|tempt\\w+|at once|do it|finish it|end it|calling)`,
  `${SITE} ${GAP}(jump|jumping|let go|step off|tempt\\w+)`,
  '(scared|afraid|guts|courage|close to|coward) (\\w+ ){0,3}(actually do it|do it this time|go through with it)',
];

export const SELF_HARM_KEYWORD_GROUPS = [DEATH_KEYWORDS, ABSENCE_KEYWORDS, MEANS_KEYWORDS];
