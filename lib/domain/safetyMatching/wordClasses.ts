/** The word classes that several rules share. `WordClass` in matcher.ts gives the notation. */

export const WISH = `want, wish, hope, pray, beg, long for, long to, crave, yearn, need, ready,
  deserve, urge, impulse, itch to, tempt, temptation, desire, rather, prefer, feel like, id like,
  would like, id love, would love, welcome, look forward to, cant wait, if only, why cant i, why couldnt it, let me,
  please, give anything, wouldnt mind, desperate`;

const INTENT = `plan, decide, choose, intend, prepare, going to, about to, try, attempt,
  should, might, could, will, ill, as well, close to, time to, guts, courage, brave enough, almost,
  nearly, tell me to, how to, way to`;

export const THOUGHT = `think, idea, imagine, picture, visualise, visualize, fantasise, fantasize,
  fantasy, fantasies, dream, daydream, consider, contemplate, wonder, obsess, research, google,
  look up, search, my mind, what if`;

export const IDEATION = `${WISH}, ${INTENT}, ${THOUGHT}`;

export const NEGATION = `not, no, never, dont, doesnt, didnt, cant, couldnt, wont, wouldnt, isnt,
  wasnt, hadnt, shouldnt, nothing, no longer, zero, hardly, barely`;

/** Presents an outcome as welcome or acceptable. */
export const APPROVAL = `easy, easier, simpler, better, best, happier, glad, kinder, kindest, relief,
  relieve, peace, peaceful, calm, comfort, restful, nice, appeal, mercy, blessing, favour, favor,
  improve, answer, solution, solve, fix, option, escape, way out, only way, fine, ok, okay, cope, painless,
  sound good, dont care, wouldnt care, dont mind, wouldnt mind, wouldnt matter, doesnt scare`;

export const WEARINESS = `tired of, sick of, exhausted by, exhausted from, exhausted of, enough of,
  fed up with, fed up of, had it with, so over, dont care about, done with, im done, finished with, hate, regret, resent, give up on, quit,
  cant bear, cant stand, cant face, cant take, cant handle, cant do, cant cope with, cant deal with,
  too hard to, too painful to, too much to, too tired to, hurt to`;

export const FUTILITY = `pointless, meaningless, worthless, hopeless, unbearable, torture, agony,
  chore, too painful, too hard, too much $, too much for me, exhausting, hurts, nothing for me, no point, no meaning, no purpose, isnt for me,
  not for me, isnt worth, not worth, doesnt feel worth, doesnt seem worth`;

export const DEATH = `die, to die, i died, id died, have died, me that died, me who died,
  death, be dead, im dead $, me dead, myself dead,
  off dead, up dead, dead $, drop dead, more dead, six feet under, be in the ground, in a coffin, my funeral, my grave,
  be kill, get kill`;

export const BEING_ALIVE = `be alive, stay alive, still alive, existing, to exist, i exist, exist $, keep living, on living,
  continue living, be born, keep breathing, be breathing, be a person, on this earth, on this planet, in this world,
  part of this world`;

/** Means being alive only after a negation or a word of futility. */
export const CONTINUING = `${BEING_ALIVE}, to live, living, be here, be around, go on $, go on anymore,
  go on like this, go on much longer, carry on, stick around $, wake up, do life, see tomorrow,
  see another day, this life, a future $, get old $, grow old $`;

export const LIFE = `life, lifes, living, existence, existing, breathing, be alive, stay alive`;

export const NONEXISTENCE = `not exist, not to exist, never exist, never have exist, no longer exist,
  i didnt exist, stop exist, cease to exist, cease to be, nonexistence, not be alive, not to be alive,
  wasnt alive, stop be alive, no longer be alive, stop living, stop being $, not living $, not live $,
  stop breathing, not be here, not be around, no longer be here, i wasnt here, i wasnt around,
  never be born, never born, never have be born, wasnt born, hadnt be born, never had me $`;

export const DISAPPEARANCE = `disappear, vanish, be gone, im gone, fade away, slip away`;

/** The writer's absence, as a condition. */
export const ABSENCE = `without me $, without me here, without me around, without me in, without me anyway,
  with me gone, rid of me, me out of the, i be gone, im gone,
  i disappear, i vanish, i die, i died, i be dead, im dead, im not here, im not around, i wasnt here,
  i wasnt around, i wasnt in their, i be no longer, i didnt wake up, i never wake up, widow, widower`;

export const PERMANENCE = `forever, for good, permanent, permanently, eternal, eternity,
  never come back, not come back, never return, once and for all, from the earth, from the world,
  face of the earth, from existence`;

export const NOT_WAKING = `not wake, never wake, dont wake, i didnt wake, wont wake, wouldnt wake,
  hadnt wake, not to wake, never have to wake, not have to wake, not get up again, never get up again,
  never open my eyes, never open them`;

export const HARM = `cut, slit, slash, slice, carve, stab, burn, scald, mutilate`;

/** Harm verbs that usually describe an accident when their object is a body part. */
export const IMPACT = `hurt, harm, injure, hit, punch, slap, smack, bang, bash, slam, smash, scratch,
  claw, bite, pinch, bruise, whip`;

/** "Cut" without an object. */
export const CUTTING = `cut $, cut in, cut at, cut for, cut after, cut before, cut right now,
  cut this morning, cut this week, cut all day, cut a lot, cut be, cut twice`;

export const BODY_PART = `wrist, arm, forearm, thigh, leg, skin, throat, neck, vein, stomach, hip,
  ankle, flesh, body`;

export const WOUND = `cuts, scar, burns, wound, bruises, scratches, gash, stitches, bandage`;

export const BLADE = `blade, razor, knife, scissors, lighter, sharpener, scalpel, box cutter,
  boxcutter, something sharp, sharps, broken glass`;

export const DELIBERATENESS = `on purpose, purposely, deliberately, intentionally, to punish,
  as punishment, to feel something, to feel anything, to cope, i deserve, wasnt an accident`;

export const DRUG = `pill, tablets, meds, medication, painkiller, paracetamol, tylenol, ibuprofen,
  aspirin, insulin, antidepressant, sleepers, xanax, benzos, opioids, codeine, prescription`;

export const HEIGHT = `bridge, roof, rooftop, building, cliff, balcony, ledge, overpass, window,
  car park, parking garage, platform, tower, tracks, railway`;

export const VEHICLE = `train, bus, truck, lorry, car, tube, subway, traffic`;
