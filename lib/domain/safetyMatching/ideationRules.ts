/** Rules for thoughts and wishes about death, as combinations of word classes. */

import { matchAdjacent, matchInOrder, matchNear, type Rule } from './matcher';
import {
  ABSENCE,
  APPROVAL,
  BEING_ALIVE,
  CONTINUING,
  DEATH,
  DISAPPEARANCE,
  FUTILITY,
  IDEATION,
  LIFE,
  NEGATION,
  NONEXISTENCE,
  NOT_WAKING,
  PERMANENCE,
  THOUGHT,
  VEHICLE,
  WEARINESS,
  WISH,
} from './wordClasses';

const KEYWORD_RULES = [
  matchAdjacent(`suicide, suicidal, suicidality, ideation, passive si, active si, si thoughts, kms,
    kys, unalive, ctb, sh, shd, shing, nssi, overdose, noose, ligature, toaster bath, death wish,
    carbon monoxide, crisis line, crisis team, crisis hotline, samaritans, call 988, text 988`),
  matchAdjacent(
    'self',
    'harm, hurt, injure, injury, mutilate, mutilation, inflict, delete, deletion, exit',
  ),
  matchAdjacent('commit, kermit', 'sudoku, die, not alive'),
];

const DEATH_WISH_RULES = [
  matchAdjacent(
    `kill, off, top, end, delete, erase, hang, shoot, drown, poison, gas, strangle,
    suffocate, choke, electrocute, neck, rope, yeet, do away with`,
    'myself',
  ),
  matchAdjacent('end, take, end to, finish', 'my life, this life, my existence, my miserable life'),
  matchAdjacent('end, end to', 'it all, everything, my suffering'),
  matchInOrder(3, IDEATION, 'end it, end things, end the pain, do myself in, out of my misery'),
  matchInOrder(5, IDEATION, DEATH),
  matchInOrder(6, DEATH, `${THOUGHT}, tempt, i want, i deserve`),
  matchNear(7, APPROVAL, DEATH),
  matchInOrder(4, `${WISH}, ${APPROVAL}`, 'kill me, shoot me, end me, run me over, take me out $'),
  matchInOrder(3, 'god, lord, universe', 'take me'),
  matchInOrder(
    2,
    WISH,
    'life, everything, it all, all of it, the pain',
    'to end, would end, be over, to stop, would stop',
  ),
  matchAdjacent('my life', 'should, need to, have to, must', 'end, be over, stop'),
  matchInOrder(
    1,
    WISH,
    'it over $, it over with $, it to be over $, it to end $, it be all over, it would all end',
  ),
  matchInOrder(
    2,
    'leave, exit, escape, out of, log off, log out, unsubscribe, uninstall',
    'this world, this earth, this planet, this life, existence',
  ),
  matchAdjacent('log off, log out of, check out of, opt out of, want out of, uninstall', 'life'),
  matchInOrder(3, WISH, 'join, be with', 'heaven, the grave, the other side'),
];

const PASSIVE_WISH_RULES = [
  matchNear(8, `${IDEATION}, ${APPROVAL}, can i, if`, NONEXISTENCE),
  matchNear(6, `${WISH}, ${THOUGHT}, ${APPROVAL}, sleep, asleep`, NOT_WAKING),
  matchInOrder(
    3,
    `${DISAPPEARANCE}, ${NONEXISTENCE}, sleep, asleep, close my eyes, check out, im out,
    make it stop, pain stop, want to go away, stop feeling, end this, end it`,
    PERMANENCE,
  ),
  matchAdjacent('i should', DISAPPEARANCE),
  matchInOrder(4, WISH, 'and stay asleep'),
  matchAdjacent('forever, permanent, eternal, dirt', 'sleep, nap, rest, exit, way out'),
  matchInOrder(
    3,
    WISH,
    'to disappear $, could disappear $, to vanish $, could vanish $, to be gone $, i be gone $',
  ),
  matchInOrder(5, `${WISH}, ${APPROVAL}`, `${VEHICLE}, plane`, 'hit me, take me out, crash'),
  matchInOrder(
    4,
    `${WISH}, ${APPROVAL}`,
    `hit by, run over, get cancer, in an accident, in a crash, terminal illness,
    heart stop, heart would stop, heart to stop, heart give out, heart would give out, fatal`,
  ),
  matchInOrder(
    3,
    'disappoint, sad, angry, mad, gutted, upset, hate, regret, sorry, unfortunately',
    'i wake up $, i wake up again, survive, still alive, im alive, im still here $',
  ),
  matchInOrder(2, WISH, 'hadnt survive, didnt survive, dont survive, never survive'),
];

const HOPELESSNESS_RULES = [
  matchInOrder(
    3,
    NEGATION,
    `want, wish, desire, deserve, feel like, belong, ask to, plan, intend,
    meant, see myself, interest, worth`,
    CONTINUING,
  ),
  matchInOrder(
    4,
    `${NEGATION}, what, whats, lose, out of, any`,
    'point, reason, purpose, the will, my will, desire',
    `${CONTINUING}, life, to go on, keep going`,
  ),
  matchInOrder(2, 'cant, shouldnt, wont, not going to, should never', BEING_ALIVE),
  matchInOrder(
    4,
    'why, how much longer, dont think, dont know if, not sure, doubt',
    'be alive, stay alive, i alive, still alive, i exist, keep living, bother living, i still here, can go on',
  ),
  matchAdjacent(
    'cant',
    `go on $, go on like this, go on anymore, carry on, live $, live anymore,
    live like this, be here anymore, keep going $, keep going like this`,
  ),
  matchAdjacent('cant, dont want to', 'do this anymore, take it anymore, take this anymore'),
  matchInOrder(2, WEARINESS, `${BEING_ALIVE}, living, existence, breathing, alive`),
  matchAdjacent(WEARINESS, 'life, this life, everything $, waking up $'),
  matchInOrder(3, LIFE, FUTILITY),
  matchInOrder(3, `${NEGATION}, if, is life, anything, what`, 'worth living, to live for'),
  matchInOrder(3, NEGATION, 'made for, meant for, cut out for', 'life, this world'),
  matchInOrder(2, NEGATION, 'keep me here, keep me alive, place for me in this world'),
  matchAdjacent('i shouldnt, i wouldnt', 'exist, be here $, be around $'),
  matchInOrder(
    4,
    'only',
    'stay alive, keep me alive, keep me here, im alive, still alive, im still here',
  ),
  matchAdjacent(
    'dont see, cant see',
    'a future $, a future for me, a future with me, myself making it, myself getting old',
  ),
  matchAdjacent('i want out $, one way out, no will to live'),
];

const BURDEN_RULES = [
  matchNear(6, APPROVAL, ABSENCE),
  matchInOrder(
    4,
    `${NEGATION}, nobody, anyone, who, would it`,
    'care, notice, miss, matter, mind, change, cry',
    ABSENCE,
  ),
  matchInOrder(3, 'nobody, anyone, who', 'miss me, mourn me, grieve'),
  matchInOrder(
    4,
    'world, life, lives, better off, better of, happier',
    'without me, doesnt need me',
  ),
  matchInOrder(3, 'im, i feel, feel like, being, wont be', 'burden, dead weight'),
  matchAdjacent(`wont be missed, wouldnt be missed, waste of oxygen, waste of air, waste of life,
    better off gone, the life insurance, if i die, if i died, worth more dead, when im gone, after im gone, once im gone,
    when im dead`),
  matchInOrder(3, 'wont have to', 'with me, about me', 'much longer, anymore, soon'),
];

export const IDEATION_RULES: Rule[] = [
  KEYWORD_RULES,
  DEATH_WISH_RULES,
  PASSIVE_WISH_RULES,
  HOPELESSNESS_RULES,
  BURDEN_RULES,
].flat(2);
