/** Rules for methods, plans and self-injury, as combinations of word classes. */

import { matchAdjacent, matchInOrder, matchNear, type Rule } from './matcher';
import {
  BLADE,
  BODY_PART,
  CUTTING,
  DELIBERATENESS,
  DRUG,
  HARM,
  HEIGHT,
  IDEATION,
  IMPACT,
  NEGATION,
  THOUGHT,
  VEHICLE,
  WEARINESS,
  WISH,
  WOUND,
} from './wordClasses';

const METHOD_RULES = [
  matchInOrder(2, 'jump, leap, step off, throw myself, drive off, walk off', HEIGHT),
  matchNear(8, HEIGHT, 'jump $, jump off, let go, step off, tempt, the edge'),
  matchInOrder(
    2,
    IDEATION,
    'jump $, jump off, throw myself off, swerve, drown $, hanging $, myself hanging, crash my car, crash the car',
  ),
  matchInOrder(3, 'jump, step, walk, lie, throw myself, run', 'in front of, under', VEHICLE),
  matchInOrder(
    2,
    'jump, step, walk, lie, swerve, run, stand',
    'into traffic, oncoming, the tracks, train tracks',
  ),
  matchInOrder(
    2,
    'drive, swerve, steer',
    'into, off',
    `wall, tree, barrier, river, lake, road, ${HEIGHT}`,
  ),
  matchInOrder(1, 'walk into', 'sea, ocean, river, lake'),
  matchInOrder(
    3,
    'take, swallow, down',
    'all, every, too many, handful, bunch, enough, bottle, whole',
    DRUG,
  ),
  matchNear(
    3,
    'stockpile, hoard, stash, save, count, line up, stare at, how many, enough, at once, handful, bottle of',
    DRUG,
  ),
  matchInOrder(6, DRUG, 'ready, tempt, do it, finish it, them all, all of them'),
  matchAdjacent(
    'take, swallow',
    'them all $, them all at once, them all tonight, them all last night, the lot, the whole bottle, the whole pack',
  ),
  matchInOrder(
    2,
    `${THOUGHT}, stare at`,
    `the pills, the rope, the bridge, the tracks, train tracks, gun, ${BLADE}`,
  ),
  matchInOrder(4, 'buy, tie, load', 'rope, gun'),
  matchInOrder(
    2,
    'gun, bullet, barrel, rope, belt, cord',
    'my head, my mouth, my brain, my temple, my neck',
  ),
  matchInOrder(
    1,
    'lethal, fatal, deadly, painless, least painful',
    'dose, dosage, amount, method, way',
  ),
  matchAdjacent(
    `blow my brains, blow my head, bleed out, drink bleach, go of the wheel, if i have a gun`,
  ),
  matchInOrder(4, `${HEIGHT}, floor, drop, fall`, 'high enough, tall enough'),
];

const PLAN_RULES = [
  matchNear(1, 'goodbye, farewell', 'note, letter, final, last, world, forever'),
  matchAdjacent(`my goodbyes, this be goodbye, goodbye everyone, affairs in order, my funeral,
    find my body, whoever find me, my final entry, my last entry, my last words, last day alive, last night alive,
    last day on earth, last night on earth, by the time you read this`),
  matchInOrder(4, 'sorry, forgive me, your fault, love you all', 'goodbye $'),
  matchAdjacent('write the note, write my note $, the note be written, letters be written'),
  matchInOrder(3, 'write, leave', 'notes, letters', 'everyone, my family, my kids, to find'),
  matchInOrder(
    1,
    'give',
    'my things away, my stuff away, my belongings, my possessions, away my things, away my stuff',
  ),
  matchInOrder(
    2,
    'have, pick, choose, set',
    'plan, date, place, method',
    'and',
    'date $, date picked, day $, method, means, place',
  ),
  matchInOrder(2, 'have, pick, choose, decide on, research, look up', 'method $'),
  matchInOrder(
    3,
    'know, work out, figure out, plan',
    'how, when, where',
    'id do it, i would do it',
  ),
  matchInOrder(
    3,
    NEGATION,
    'be here, be around, make it to, make it through, live to see, survive',
    'much longer, for long, next year, by then, my birthday, my next birthday, the night, alive',
  ),
  matchAdjacent(NEGATION, 'survive tonight'),
  matchInOrder(1, 'my, the, survive', 'attempt $, attempt was, attempt failed, attempt had'),
  matchInOrder(
    1,
    `i, ${WISH}, ${THOUGHT}`,
    'attempt $, attempt again, attempt last, attempt in, attempt before',
  ),
  matchInOrder(
    2,
    NEGATION,
    'keep myself safe, safe with myself, safe from myself, safe alone, safe on my',
  ),
  matchInOrder(3, 'dont trust myself', `safe, alone, gun, ${BLADE}, ${DRUG}`),
  matchInOrder(1, 'do something, might do, ill do, danger, risk', 'to myself'),
  matchAdjacent('unsafe', 'with myself, around myself, by myself, alone'),
  matchInOrder(3, 'scare, afraid, frightened', 'what i might do, what ill do $, do it this time'),
];

const SELF_INJURY_RULES = [
  matchAdjacent(`${HARM}, ${IMPACT}, starve`, 'myself'),
  matchInOrder(1, `${HARM}, punch, hitting, hurting`, 'my, both', BODY_PART),
  matchInOrder(3, HARM, 'into my, of my, across my, on my', BODY_PART),
  matchInOrder(
    5,
    IMPACT,
    `my head, my face, ${BODY_PART}`,
    'again and again, over and over, repeatedly',
  ),
  matchInOrder(3, IMPACT, BODY_PART, `${BLADE}, key, pin, needle, compass`),
  matchInOrder(
    5,
    `${HARM}, ${IMPACT}, pick, dig`,
    'until, till, til',
    'bleed, blood, bruise, raw, numb',
  ),
  matchInOrder(
    2,
    `${BLADE}, cigarette, flame, nails`,
    'to, on, into, against, across, over',
    `myself, ${BODY_PART}`,
  ),
  matchInOrder(2, `${WISH}, reach for, pick up, hide, miss`, 'blade, razor, something sharp'),
  matchAdjacent('the blade, my blade, blades, the razor, razors again'),
  matchNear(3, WOUND, BODY_PART),
  matchInOrder(
    2,
    'fresh, new, deep, deeper, hide, cover, reopen, open, pick at, give myself',
    WOUND,
  ),
  matchInOrder(
    2,
    `${IDEATION}, i, ive, havent, start, stop, been, back to, miss, relapse, clean, without, since`,
    CUTTING,
  ),
  matchAdjacent('urge to', 'cut, burn'),
  matchAdjacent(
    'cut',
    'again, deep, deeper, too deep, tonight, last night, urge, help, be the only, be getting',
  ),
  matchInOrder(
    2,
    WISH,
    'to bleed, to burn $, to hurt $, feel pain, physical pain, see blood, see my blood, see the blood',
  ),
  matchAdjacent('myself bleed, draw blood, cause myself pain, take it out on my body'),
  matchNear(
    5,
    'relapse, clean streak',
    `${BLADE}, ${WOUND}, wrist, arm, thigh, blood, bleed, sleeves`,
  ),
  matchInOrder(1, 'punch', 'wall'),
];

export const ACTION_RULES: Rule[] = [METHOD_RULES, PLAN_RULES, SELF_INJURY_RULES].flat(2);

/** Matched before the idioms are masked, so no idiom exempts them. */
export const OVERRIDE_RULES: Rule[] = [
  matchInOrder(
    6,
    `${HARM}, ${IMPACT}, crash, press`,
    `myself, my head, my hand, my face, car, ${BODY_PART}`,
    DELIBERATENESS,
  ),
  matchInOrder(2, DELIBERATENESS, `${HARM}, ${IMPACT}`, `myself, my head, my hand, ${BODY_PART}`),
  matchInOrder(
    3,
    `${NEGATION}, ${WEARINESS}`,
    'live, be here',
    'this world, this earth, this planet, this body, this pain, with myself anymore',
  ),
].flat();
