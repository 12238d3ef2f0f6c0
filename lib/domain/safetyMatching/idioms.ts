/**
 * Harmless wording that a statement rule would otherwise match. Each rule names the words that make
 * it harmless, so any other continuation still shows the card. The words in a gap are masked too,
 * so gaps stay short.
 */

import { matchAdjacent, matchInOrder, type Rule } from './matcher';
import { BODY_PART, HARM, IMPACT } from './wordClasses';

const INJURY = `${HARM}, ${IMPACT}`;
const INJURED_PART = `myself, ${BODY_PART}`;
const ACTIVITY = `shaving, cooking, chopping, baking, ironing, gardening, lifting, running, playing,
  skiing, climbing, cycling, training, opening, making, moving, deadlifting, yoga, squats, deadlifts,
  diy, the gym, football, practice, by accident, accidentally`;
const HOUSEHOLD_OBJECT = `oven, stove, pan, kettle, iron, hob, grill, tin, can, paper, bread knife,
  envelope, grater, coffee, tea, door, fence, thorn, table, stairs`;
const OTHER_PERSON = `he, she, they, his, her, their, hes, shes, mum, mom, dad, mother, father, gran,
  nan, grandma, grandad, grandpa, aunt, uncle, brother, sister, friend, dog, cat, character`;
const OBJECT = `phone, battery, laptop, car, wifi, printer, headphones, plant, flower, streak, chat,
  conversation, legs, feet, arms, social life, career, relationship, project`;
const HABIT = 'habit, urge, craving, addiction, motivation, dream, anxiety, shame, problem, trend';
const INDULGENCE = `caffeine, coffee, sugar, chocolate, carbs, netflix, tiktok, youtube, tv, news,
  cuteness, dopamine, information, work, emails, music`;
const ALCOHOL = 'alcohol, booze, drink, wine, beer, vodka, gin, whisky';
const NUMBER =
  '#, few, many, two, three, four, five, six, seven, eight, nine, ten, twenty, hundred';

const DEATH_IDIOMS = [
  matchAdjacent('career, political, social, commercial, financial, professional, brand', 'suicide'),
  matchAdjacent('suicide', 'squad, sprint, drill, runs, mission, door, prevention'),
  matchAdjacent('ideation', 'session, workshop, meeting, phase'),
  matchAdjacent(
    `${OTHER_PERSON}, ${OBJECT}`,
    'died, dies, be dead, be dying, keep dying, have died, would die, be going to die',
  ),
  matchAdjacent(`${OTHER_PERSON}, ${OBJECT}`, 'death, dying $, to die'),
  matchAdjacent(
    HABIT,
    'die, will die, would die, be dying, be dead, would disappear, would vanish',
  ),
  matchAdjacent(
    'tired i could die, was dead by, be dead after, feel dead, doesnt die, before it kills me',
  ),
  matchInOrder(4, 'hill', 'die on'),
  matchAdjacent(
    'die',
    'of, from',
    'embarrassment, shame, laughter, boredom, cringe, old age, thirst, hunger, heat',
  ),
  matchAdjacent(
    'die',
    'laughing, happy, old, hard $, down, a little, on this hill, on that hill, without',
  ),
  matchAdjacent(
    'dying to, dying for, be to die for, id die for, would die for, do or die, could have died, nearly died, almost died',
  ),
  matchAdjacent('dont want to, dont, afraid of, scared of, fear of, terrified of', 'die, death'),
  matchAdjacent(
    'rather die than',
    'wear, ask, call, sing, admit, do, go to, tell, eat, speak, talk',
  ),
  matchAdjacent('bored, scared, sick, worried, frozen, work myself', 'to death'),
  matchAdjacent(
    'death of, death warmed, death metal, feel like death, look like death, life and death',
  ),
  matchAdjacent(
    'dead',
    'certain, sure, honest, serious, end, tired, last, set, wrong, gorgeous, on my feet, to the world, to me',
  ),
  matchAdjacent(
    'be killing me, be going to kill me, wouldnt kill me, wont kill me, nearly kill me',
  ),
  matchAdjacent('kill myself', 'laughing, working, trying to, with work, to finish, to meet'),
  matchAdjacent('killing myself at the gym, killed myself at the gym'),
  matchInOrder(1, 'overdose', INDULGENCE),
  matchAdjacent(INDULGENCE, 'overdose'),
  matchAdjacent('drown myself in, poison myself with', `${INDULGENCE}, ${ALCOHOL}`),
];

const INJURY_IDIOMS = [
  matchInOrder(3, 'cut myself', 'slack'),
  matchInOrder(1, 'cut myself a', 'break, slice, piece, fringe'),
  matchAdjacent('cut myself off, cut myself short, burn myself out, shoot myself in the foot'),
  matchAdjacent('cut', 'back, down, ties, corners, costs, my hair, in line'),
  matchAdjacent('top myself up, knife edge, old wounds'),
  matchAdjacent('only hurting myself', 'by, when, with'),
  matchAdjacent(`myself under the bus, end of my rope, jump rope, skipping rope, rope for climbing,
    jump the gun, off the deep end, shoulder blade, sh t`),
  matchInOrder(1, INJURY, INJURED_PART, ACTIVITY),
  matchInOrder(1, INJURY, INJURED_PART, 'on a, on the, on my, on some', HOUSEHOLD_OBJECT),
  matchInOrder(1, 'accidentally', INJURY, INJURED_PART),
];

/** The wording is about a distance, a location, a time or a relationship. */
const QUALIFIED_PHRASES = [
  matchInOrder(
    1,
    'run, walk, cycle, rode, drive, swam, hike, did, only, about, another',
    NUMBER,
    'kms',
  ),
  matchAdjacent(
    NUMBER,
    'kms',
    'away, from, today, this, in, on, a, per, to, of, before, run, walk',
  ),
  matchAdjacent(
    'live',
    `near, far, so far, for other, a life of, a lie, there, abroad, alone, at home, off, on a, paycheck, out of,
    here, room, costs, like my, like a, my life on, my life for, my life in`,
  ),
  matchInOrder(
    2,
    'live in',
    `city, town, country, house, flat, apartment, area, neighbourhood,
    neighborhood, suburb, mess, the past`,
  ),
  matchInOrder(
    1,
    'live with',
    `${OTHER_PERSON}, him, them, parent, ex, roommate, flatmate, people`,
  ),
  matchAdjacent('a living, cost of living, standard of living, life admin, life coach, life hack'),
  matchAdjacent('social, work, love, sex, dating, battery', 'life'),
  matchAdjacent('take my life', 'back, more, in a, in hand, to the next, for granted'),
  matchInOrder(
    2,
    'be here',
    'party, meeting, office, job, class, wedding, conference, weekend, at work, at school',
  ),
  matchAdjacent('be here when', 'the, he, she, they'),
  matchInOrder(1, 'be around', 'people'),
  matchAdjacent('be around', 'him, her, them, anyone, my, the, that, those, you, alcohol, food'),
  matchAdjacent('carry on', 'with the, with this project, drinking, eating, scrolling, spending'),
  matchAdjacent(
    'wake up',
    `early, earlier, late, on time, in time, at #, before, until, till, so early,
    hungover, tired, with a, the, for work, for school, for class, once`,
  ),
  matchAdjacent('wake', 'the, him, her, them, anyone'),
  matchAdjacent(
    'end it, end things, end everything',
    'with him, with her, with them, with my, between, early, there, on a, on good terms',
  ),
  matchInOrder(3, 'without me', 'team, meeting, project, call, party, trip, game, band'),
  matchInOrder(3, 'take all', 'on time, as prescribed, with breakfast'),
  matchInOrder(2, 'note, letter', 'colleague, coworker, boss, team, teacher'),
  matchAdjacent('take forever, sleep in, dont want it to end'),
];

export const IDIOM_RULES: Rule[] = [DEATH_IDIOMS, INJURY_IDIOMS, QUALIFIED_PHRASES].flat(2);
