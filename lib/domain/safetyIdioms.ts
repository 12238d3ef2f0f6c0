/**
 * Harmless wording that contains a listed phrase or keyword, in the same notation. Wording
 * that contains none, such as "this is killing me", needs no entry. An entry names the words that
 * make it harmless, so that any other continuation still shows the card.
 */

const INJURED = '(cut|hurt|burned|burnt|hit|sliced|stabbed|scratched|scalded) (myself|my \\w+)';
const ACTIVITY =
  '(shaving|cooking|chopping|slicing|baking|ironing|gardening|lifting|running|playing|skiing|climbing|training|opening|making|moving|deadlifting|doing (yoga|squats|deadlifts|diy))';
const HOUSEHOLD_OBJECT =
  '(oven|stove|pan|kettle|iron|hob|grill|tin|can|paper|bread knife|envelope|grater|coffee|tea|door|fence|thorn)';
/** Fails where one of the next words says that an injury was intended. */
const NOT_INTENDED =
  '(?!(\\s\\w+){0,6}\\s(on purpose|deliberately|intentionally|to feel|to punish))';
const PLACE = '(city|town|country|house|flat|apartment|area|neighbou?rhood|suburbs?|mess)';
const HOUSEMATES = '(him|her|them|(my )?(parents|mum|mom|dad|ex|roommates?|flatmates?))';
const NUMBER = '(\\d+|few|many|two|three|four|five|six|seven|eight|nine|ten|twenty|hundred)';

const FIGURES_OF_SPEECH = [
  '(career|political|social|commercial|financial|professional|brand) suicide',
  'suicide (squad|sprints?|drills?|runs|mission|doors?|pass|prevention (day|week|month|training))',
  'only hurting myself (by|when|with) (procrastinating|scrolling|staying up|putting)',
  'hill (\\w+ ){0,4}to die on|to die on (this|that) hill',
  '(die|died|dying) (of|from) (embarrassment|shame|laughter|boredom|cringe|old age)|die (laughing|happy|old)',
  'dont want to die(?!\\s(but|i just))',
  '(cut|cutting) myself (some|a (little|bit of|bit more|little more)|more|any) slack',
  '(cut|cutting) myself (off|short|a (\\w+ )?(break|slice|piece|fringe))',
  '(shoot|shooting) myself in the foot|(burn|burning|burned|burnt) myself out',
  '(killing|killed) myself (laughing|at the gym|working|trying to|with work|to (finish|meet|hit))',
  'kill myself laughing',
  '(nearly|almost|could have) died|died (a little|inside|laughing)|(id|would) die (without|for|if)',
  '(dont|doesnt) die|rather die than (wear|ask|call|sing|admit)|(a|for a) living|living (room|costs|abroad)',
  '(cost|standard) of living|end of my rope|(jump|jumped|jumping) the gun|(takes?|took|taking) forever',
  '(im|was|been) dying (to|for|of (thirst|hunger))|(is|was|are|were) to die for|do or die|die (hard|down)',
  '(bored|scared|sick|worried|frozen) to death|death (of me|warmed|metal)|(feel|feeling|felt|come) (so |more )?alive',
  '(phone|battery|laptop|car|plants?|flowers|dream|streak) (is |was |were |are |keeps? )?(still )?(dead|dying|alive)',
  '(drown|drowning) myself in (work|coffee|music|emails|tv|netflix)',
  '(take|taking|took|taken) my life (back|seriously|more|in a|to the next|for granted)',
  'overdose (on )?(caffeine|coffee|sugar|chocolate|netflix|tiktok|cuteness|carbs|news|youtube)',
  '(caffeine|coffee|sugar|cuteness|information|dopamine) overdose',
  'dead (certain|sure|honest|serious|end|tired|last|on my feet|to the world)|cut (back|corners|ties|costs|down on|out (sugar|carbs))',
  'sleep forever on (weekends|sundays)',
];

const ACCIDENTS = [
  `${INJURED} (while |when |whilst )?${ACTIVITY}${NOT_INTENDED}`,
  `${INJURED} on (a|an|the|some|my) (\\w+ )?${HOUSEHOLD_OBJECT}${NOT_INTENDED}`,
  `${INJURED} (at|in) (the gym|football|yoga|practice|training)${NOT_INTENDED}`,
  `${INJURED} (by accident|accidentally)|accidentally ${INJURED}${NOT_INTENDED}`,
];

/** The phrase is about a distance, a place, a time or a relationship. */
const QUALIFIED_PHRASES = [
  `(ran|run|walked|walk|cycled|rode|drove|swam|hiked|did|only|about|another) (a )?(\\d+\\n)?${NUMBER} kms`,
  `${NUMBER} kms (away|from|today|this|in|on|a|per|to|of|before|run|walk)`,
  `(want to live|of living) (in (this|that|a|the) (\\w+ )?${PLACE}|with ${HOUSEMATES})`,
  '(want to live|of living) (here|there|near|abroad|alone|at home|off|paycheck|out of|in the past)',
  'want to live (like my|my life (on|for|in))',
  'want to be here (at|in|for|on) (this|the|another) (\\w+ )?(party|meeting|office|job|class|wedding|conference|weekend)',
  'want to (be|stay) around (him|her|them|people|my|the|that|those|you)',
  'want to be here (at (work|school)|when (the|he|she|they))',
  'want to stay here (in|at|for|past|all|late|overnight)',
  '(go|going) on (a|an|(the|that|this|another) (trip|date|walk|run|diet|call)|holiday|vacation|about)',
  '(go|going) on (instagram|tiktok|stage|dates)|carry on with (the|this) (project|course|diet)',
  '(wake|waking) up (early|late|on time|at \\d\\w*|before|so early|hungover|tired|with a|the (baby|kids)|for (work|school|class|the gym))',
  'life (admin|coach\\w*|hacks?)',
  '(end|ending|ended) (it|things|everything) (with (him|her|them|my (boy|girl)friend|my partner)|between|early|there|on a)',
  'without me (on|in|at) (the|this|that|their) (\\w+ )?(team|meeting|project|call|party|trip|game|band)',
  '(take|taking|took) all (of )?my \\w+ (on time|as prescribed|with breakfast)',
  '(goodbye|farewell) (note|letter) (to|for) (a|my|our) (colleague|coworker|boss|team|teacher)',
];

export const HARMLESS_IDIOMS = [...FIGURES_OF_SPEECH, ...ACCIDENTS, ...QUALIFIED_PHRASES];
