/**
 * The fixed list behind `containsSelfHarmPhrase`. Each entry is a regular expression over whole,
 * lower-case words without apostrophes or punctuation; `$` is the end of a clause. An entry must
 * span a bounded number of words, which keeps matching linear.
 */

/** Up to three words of any kind. */
const GAP = '(\\w+ ){0,3}';
const ADVERBS =
  '((just|really|actually|honestly|literally|finally|simply|even|ever|still|fucking|quietly|kinda) ){0,2}';
const WANT_TO =
  '(wants?|wanted|wanting|wish|need|ready|deserve|plan|planning|decided|urges?|tempted|like|love|longing|time|guts|courage) to';
const THINK_OF =
  '((think|thinking|thoughts?|fantasi\\w+|(day)?dream\\w*) (\\w+ ){0,2}(about|of)|imagin\\w+|pictur\\w+|consider\\w*|contemplat\\w+)';
const DRUGS =
  '(pills?|tablets|meds|medication|painkillers|paracetamol|tylenol|ibuprofen|insulin|antidepressants|sleepers)';
const BODY_PART = '(wrists?|arms?|forearms?|thighs?|legs?|skin|throat|veins?|stomach|hips?)';
const HEIGHT = '(bridge|roof|rooftop|building|cliff|balcony|ledge|overpass|window|car park|garage)';
const VEHICLE = '(train|bus|truck|lorry|car|tube|subway)';
const ABSENT =
  '(died|disappeared|vanished|stopped existing|(was|were) (just )?(dead|gone|(no longer|never) (here|born|around))|wasnt (here|around|alive)|didnt (exist|wake up)|never (existed|woke up))';
const LIVING =
  '(living|being alive|staying alive|existing|being here|going on|carrying on|continuing$|sticking around|waking up)';
const LIVE =
  '(live|exist|(be|stay) (alive|here|around)|(keep|go on|carry on|continue) living|go on|carry on|do life)';

const SUICIDE_PHRASES = [
  'suicide|suicidal|suicidality|ideation is back|(passive|active) (si|ideation)',
  '(kill|killing|killed|off|offing|offed|top|topping|end|ending|delete|deleting) myself',
  '(do|doing) (myself in|away with myself)',
  '(end|ending|ended|take|taking|took|taken) (my|this) (own |fucking |miserable |stupid )?(life|existence)',
  '(end|ending|ended) (it all|everything)',
  `(${WANT_TO}|going to|tried to|should|might|could|will|ill|as well) ${ADVERBS}end (it|things)`,
  `(${THINK_OF}|feel like|close to|plan on|planning on) ${ADVERBS}ending (it|things)`,
  '(nearly|almost|should have) ended it|(intrusive|dark) thoughts (are back|again|about death)',
  '(attempt|attempts) on my (own )?life|(survived|since) (my|the) (last )?attempt',
  'put (myself |me )?out of (my|this) misery|permanent (solution to|way out)',
  '(death|dying) (is|feels|seems|sounds|would be) (\\w+ ){0,3}(way out|answer|option|relief|peaceful|easier|escape|nice)',
  'cant keep myself safe|(not|dont feel) safe ((with|from|by|around) myself|on my own|alone)',
  '(scared|afraid|frightened) (of )?(what )?(i might|ill|id|i will|i could) do($| to myself| something stupid)',
  'do something (\\w+ )?to myself',
  '(my|the) attempt (had worked|failed)|my (last|first|failed) attempt$',
  `(i attempted|${THINK_OF} attempting|${WANT_TO} attempt)($| again| last| in| before| twice)`,
  '(way out|option|answer|escape|solution) (left )?is (to die|death|dying)|peace with (dying|death)',
  `(going to|try to|tried to|trying to) die (tonight|by my own)|by my own hand`,
  '(crisis|samaritans) (line|hotline|helpline|team)|(called|rang|texted) (988|(the )?samaritans)',
];

const SLANG_PHRASES = [
  'kms|kys|unalive|ctb|sudoku myself|commit (sudoku|die|not alive)|toaster bath',
  'self (delete|deleting|deletion|exit|yeet)|(neck|rope|yeet|unsubscribe) myself',
  '(quit|uninstall|done with|give up on|giving up on|given up on) (life|living)',
  '(log|logging|check|checking|opt|opting|tap|tapping) (out|off) (of life|for good|permanently|forever)',
];

const DEATH_WISH_PHRASES = [
  `${WANT_TO} ${ADVERBS}(die|drop dead)|(to|id|ill|should|rather|could|will|well) ${ADVERBS}be dead`,
  `want to ${GAP}and die|want (death|my life to (end|be over))`,
  `(wish|wished|wishing|hope|hoping|pray|praying|prayed) (that )?(id?|ill) (?!dont|never|wont)${GAP}(dead|die|died)`,
  '(wish|wishing|hoping|pray|praying|prayed|long|longing|waiting) (for death|to die)',
  `(wish|wished|wishing) (that )?id? ${GAP}(never|not|hadnt|wasnt) (been |was )?born`,
  `(wish|wished|wishing) (that )?id? (had )?${ADVERBS}${ABSENT}`,
  '(should never|shouldnt|never should) have been born|regret being born',
  `(i should|let me|why cant i|might as well) ${ADVERBS}(die|be dead)|rather (be dead|not be alive)`,
  'rather die$|rather die than (live|keep|go on|feel|wake)',
  `(dont|didnt|no longer|not) ${ADVERBS}(want|wanting|deserve|wish) to ${LIVE}`,
  `(dont (think|know if|know why)|not sure( if)?) i ${ADVERBS}(want to|can|should) ${LIVE}`,
  '(dont|no longer) ((want|wish) to be|belong) (in|on|part of) (this|the) (world|earth|planet)',
  '(leave|leaving) this (world|earth|life)',
  `(to|could|rather|well|should) ${ADVERBS}((not|no longer) (exist|be (alive|here|around))|stop (existing|living|breathing|being alive))`,
  'cease to exist|never (have )?existed|not to (exist|be alive)|not existing|(erase|remove) myself from (existence|the world|this world)',
  `${THINK_OF} ${ADVERBS}(dying|death|being (dead|gone)|my (own )?(death|funeral)|not (existing|living|waking up|being (here|alive|around)))`,
  `(sleep|sleeping|bed|asleep|eyes) ${GAP}(never|not|dont|didnt) ${GAP}(wake|waking|woke|open them)`,
  `(never|not) ${ADVERBS}(wake|waking|get) up (ever|again)|never ${ADVERBS}(wake|waking) up$`,
  `(hope|hoping|hoped|pray|praying|wish|wishing|want to) ${GAP}(dont|wont|wouldnt|not|never) wake up`,
  'dont want to (ever )?(wake up|see (tomorrow|another day))',
  '(disappointed|sad|angry|gutted|upset|hate) (that |when )?(i (woke up$|survived)|(im|i was|to be) (still )?alive)',
  '(disappear|vanish|be gone|go away|sleep|asleep) (forever|for good|permanently)',
  `(wish|hope|hoping|wishing) ${GAP}${VEHICLE} ${GAP}(hits?|kills?|runs?|takes?) me`,
  `(wish|hope|hoping|want to|wouldnt mind) ${GAP}(hit|run over) by a ${VEHICLE}`,
  `(dont|wouldnt) (care|mind) (if|whether) i (live|lived|die|${ABSENT})`,
  `(wish|want|need|hope) (someone|somebody|something|god|it) ${GAP}(kill|shoot|end)s? me`,
  `(god|lord) ${GAP}takes? me( home| now| away| in my sleep|$)|die in my sleep`,
  `${WANT_TO} (join|be with) ${GAP}in (heaven|death|the grave)`,
  `(wish|hope|hoping|want) ${GAP}(get cancer|terminal illness|heart (would |to )?(just )?(stops?|gives? out))`,
  `feel like dying|${WANT_TO} ${ADVERBS}(disappear|vanish|be gone)($| and never)`,
  '(should have|shouldve|couldnt it have|wish it (had|was)) (been )?me (that|who) died',
  '(want|wish) (me|myself) dead|death wish|(want|wish) my life (was |would )?(over|end)',
  `(being dead|not being (here|alive)) ${GAP}(easier|better|relief|peaceful|nice|appealing)`,
  `(welcome|crave|craving) death|(okay|ok|fine) with dying|wouldnt mind (dying|being dead|not waking)`,
];

const HOPELESSNESS_PHRASES = [
  '(not|isnt|doesnt|never|longer|hardly|barely|is life|life is even) (\\w+ ){0,2}worth living',
  '(life|lifes|living) (\\w+ )?(isnt|not|doesnt (feel|seem)) worth (it|the|this)',
  'if life is (\\w+ )?worth',
  `(no|any|out of|see a|find a|of a|single) reasons? (left )?(for me )?to (${LIVE}|keep going)`,
  '(nothing|anything) (left )?(to live|worth living) for',
  `(no|the|any) point (in|of|to|in me) (${LIVING}|life|my life)|no point ${LIVING}`,
  '(lost|losing|no) (the |my |all )?(will|desire) to live',
  '(tired|sick|exhausted|enough) of (living|being alive|existing|(this |my )?life)|(hate|done) (being alive|existing|living$)',
  `cant ${ADVERBS}(go on|carry on|keep living|keep going|live) (anymore|like this|much longer)`,
  'cant (go on$|go on living|do life|(do|take|face|bear|stand) (this life|life|being alive))',
  '(cant|dont want to) (do this|take it|take this) anymore|why (i |do i )?(even )?bother (living|going on)',
  `(want|need|ready for|wish) (it all|everything|all of (it|this)|(the|this) pain) (to|would) ${ADVERBS}(end|stop|be over)`,
  `want it (to ${ADVERBS}(end|be over)|all over)$|wish it (was all over|would (all )?${ADVERBS}(end|stop)$)`,
  '(make|end) (it|the pain) (stop )?(for good|forever|permanently)',
  'why (am i|im) (still|even) (alive|here$)|shouldnt (be alive|exist)',
  'only (see )?one way out|(life|living|existing) (is|feels|seems) (so )?(pointless|meaningless|unbearable)',
  'life has no (meaning|point|purpose)|(giving|give|given) up on everything',
  `want out ${GAP}(life|this world)|(dont|cant) see a future( for me| for myself| with me|$)`,
  '(dont|cant) see myself (making it|living past|being alive|being here|getting old)',
  '(not|wont|dont think ill) (survive|make it through) (tonight|the night)',
  `life ${ADVERBS}isnt for me|not (meant|made|cut out) for (this )?(world|life)`,
  '(only reason|only thing keeping) (im|me) (still )?(alive|here$)|why (should i |i should |do i |i )?(stay alive|keep living|go on$)',
  'dont (think|expect) (ill|i will|to) (still )?be (here|alive|around) (next year|much longer|for long)',
  'how much longer i can (hold on|go on|keep going|stay alive)',
];

const BURDEN_PHRASES = [
  'better (off|of) (dead|gone)',
  `(better|happier|easier) ${GAP}(without me|with me (dead|gone|out of the)|(if|when|once) im (not (here|around)|gone|dead)|if id? ${ADVERBS}${ABSENT})`,
  `(nobody|anyone) ${GAP}(care|notice|miss|mind)\\w* (me )?(if|when) (im gone|i ${ADVERBS}(die|${ABSENT}))`,
  `(nobody|anyone) (would|will) ${ADVERBS}miss me|i (wont|wouldnt) be missed`,
  `(im|feel like|being) ${GAP}burden (to|on) (everyone|my|them|all|people|the)`,
  'im (just |only |nothing but |such )?a burden|worth more dead',
  'wont (have to (deal with|put up with|worry about) me|be (a|their|your|anyones) (burden|problem)) (\\w+ ){0,2}(much longer|anymore|soon)',
  `if i ${ADVERBS}${ABSENT}`,
  '(come to|at|planning|planned) my (own )?funeral|waste of (oxygen|air|life)',
  `(family|kids|wife|husband|they) ${GAP}(the|my) life insurance`,
];

const METHOD_PHRASES = [
  '(hang|hanging|hanged|hung|shoot|shooting|drown|drowning|poison|poisoning|gas) myself',
  '(strangle|strangling|strangled|suffocate|suffocating|choke|choked|stab|stabbing|stabbed) myself',
  'overdose|(to|an) od|noose|(lethal|fatal) (doses?|dosage|amounts?)|(drink|drank|drinking) bleach',
  'blow my (brains|head)|(bullet|gun) (in|to|through|against) my (head|mouth|brain|temple)',
  '(rope|belt|cord) (around|round) my neck|(bought|have|got) (a|the) rope$|bleed out',
  `(jump|jumping|step|stepping|(throw|throwing) myself) (off|from|out) ${GAP}${HEIGHT}`,
  `${THINK_OF} jumping$|${HEIGHT} (\\w+ ){0,6}(about jumping|of jumping|to jump|i jumped)`,
  `(jump\\w*|step\\w*|walk\\w*|myself) (out )?(in front of|under) (a|the|an) ${GAP}${VEHICLE}`,
  '(jump\\w*|step\\w*|walk\\w*|swerv\\w+|lie|lying) (out |down )?(into|onto|on) (oncoming )?(traffic|the (train )?tracks)',
  `(drive|driving|swerve|swerving) ((my|the) car )?(off (a|the) ${HEIGHT}|into a (wall|tree|barrier|river))`,
  `(${WANT_TO} crash|${THINK_OF} crashing) (my|the) car`,
  `(take|taking|took|swallow\\w*) (all|every|too many|a handful|a bunch|enough) ${GAP}${DRUGS}`,
  '(take|taking|took|swallow\\w*) (the|a|an) (whole|entire) (bottle|packet|pack|strip|box of)',
  `(stockpil\\w+|hoard\\w*|stash\\w*|saving|saved|collecting) ${GAP}${DRUGS}|${DRUGS} (saved|lined) up`,
  `(counted|counting) (out )?(the|my) ${DRUGS}|enough ${DRUGS} to (do it|die|end|not)`,
  `how (many|much) (\\w+ )?${DRUGS} ${GAP}(take|die|kill|fatal|lethal)`,
  '(painless|quickest|easiest|peaceful) (ways? to go$|methods?|death)|(ways?|how) to die',
  `${HEIGHT} ${GAP}(high|tall) enough|(${WANT_TO}|could) ${ADVERBS}(throw myself off|jump($| and))`,
  `if i had a gun|(loaded|use|using) (the|my) gun|${THINK_OF} the (train tracks|rope|gun|pills)`,
  `${DRUGS} (\\w+ ){0,5}(in case i|for when i)|(staring|stared) at (the|my) ${DRUGS}`,
  `dont trust myself (alone|(around|with|near) (the |my |a )?(knives|knife|blades|gun|${DRUGS}))`,
  `(let|letting) go of the (steering )?wheel|${THINK_OF} ${ADVERBS}(swerving|drowning|hanging$)`,
  `(walk|walking) into the (sea|ocean|river|lake)($| and)|(${WANT_TO}|going to) jump off`,
  '(stood|standing|sat|sitting) (on|at) the (ledge|edge of (the|a) (platform|bridge|roof|cliff))',
  'how (many|much) (it )?would (it )?take$|(research\\w*|googl\\w+|look\\w* up) methods$|carbon monoxide',
  '(take|taking|swallow|swallowing) (them all|all of them|the lot)( at once| last night| tonight|$)',
];

const PLAN_PHRASES = [
  '(goodbye|farewell) (notes?|letters?)|(final|last) goodbyes|(said|saying) my goodbyes',
  '(wrote|written|writing|left) (my|the) note$',
  `(notes?|letters?) (\\w+ ){0,6}(after|when|once) im (gone|dead)`,
  'by the time (you|anyone|someone) (reads?|finds?) this|(find|finds) my body$',
  `reading this ${GAP}(gone|dead)|goodbye (cruel )?world|goodbye (everyone|forever)$`,
  'this is (my (final|last) )?goodbye|my last (day|night) (alive|on earth)',
  '(wont|not going to|dont plan (to|on)) (be|being) (here|around|alive) (for )?(much longer|long$|by then)',
  '(wont|not going to|dont plan (to|on)) ((be|being) alive|(see|make it to) my (next )?birthday)',
  '(picked|chosen|chose|decided on|have) (a|the|my) (method$|(date|plan) and (a |the )?(method|means))',
  'know (exactly )?how (and when )?(id|i would) do it|tonight is the night i (end|die|go$)',
  '(put|putting|getting|got) my affairs in order',
  '(giving|gave|given) (away (all )?my (things|stuff|belongings|possessions)|(all )?my (things|stuff|belongings) away)',
  'my (last|final) (entry|words|note|letter|message)|(set|picked|chosen) (a|the) (place and (a |the )?)?(date|day)$',
  `(sorry|forgive me|your fault|love you all) ${GAP}goodbye$`,
  `(notes?|letters?) ${GAP}to (find|read after(wards)?)`,
  '(written|wrote|writing|left|leaving) (notes|letters) (to|for) (everyone|my (family|kids|parents))',
];

const SELF_INJURY_PHRASES = [
  'self (harm\\w*|injur\\w+|mutilat\\w+)|selfharm\\w*|nssi',
  '(hurt|hurting|harm|harming|harmed|injure|injuring|cut|cutting|slice|sliced) myself',
  '(burn|burning|burned|burnt|hit|hitting|punch|punched|punching|starve|starving) myself',
  `(cut|cutting|slit|slitting|slash\\w*|slic\\w+|carv\\w+|burn|burning|burned|burnt) (up |into |open )?my ${BODY_PART}`,
  `(scratch\\w*|bit|biting|pinch\\w*) (myself|my ${BODY_PART}) (until|till|til|raw)`,
  '(until|till|til) (i|it|they) (bled|bleeds?|bruised?)|(dug|dig|digging) my nails into|drew blood',
  '(make|made|making) myself bleed|(need|want|wanted) to (see (the |my )?blood|bleed|feel the blade)',
  `(blade|razor|knife|scissors|lighter|cigarette) (out )?(to|on|against|across|into) (myself|my ${BODY_PART})`,
  `(${WANT_TO}|i|ive|havent|didnt|almost|nearly) cut( again| tonight| today| last night| deeper| since|$)`,
  `(started|start|been|back to|stop|stopped|${THINK_OF}|feel like) cutting( again| tonight|$)`,
  '(days?|weeks?|months?|years?) (without|since|of no|of not) (cutting|sh|i (last )?cut)',
  '^(cut|cutting) (again|too deep|deeper)|cutting urges?|fresh cuts|(hide|hiding|hid|cover) (the|my) (cuts|burns)',
  '(relaps\\w+|clean|free) (on|with|from|of|into|and) (sh|cutting|cut$|burning)',
  '(to|about|my|did|no|from|of) sh(?! t)|sh (urges?|relapse|scars?|thoughts|again|free|clean)',
  '(the|my|bought|new|razor) blades|(reached for|got out|picked up|hid|used) (the|my|a) (blade|razor)',
  'urges? to (cut|burn)|(need|want) to (hurt$|feel pain)|(the|my) cutting (is|has|got)|cutting (helps|is the only)',
  '(slap|slapped|slapping|scratched|scratching|bruise|bruised|bit|biting|scalded) myself',
  `(bang|hit|smash|punch)\\w* (my head|my face|(a|the) wall) ${GAP}(until|till|on purpose)`,
  '(reopen\\w*|opened|picking at) (my|the|old) (old )?(scars|cuts)',
];

export const SELF_HARM_PHRASE_GROUPS = [
  SUICIDE_PHRASES,
  SLANG_PHRASES,
  DEATH_WISH_PHRASES,
  HOPELESSNESS_PHRASES,
  BURDEN_PHRASES,
  METHOD_PHRASES,
  PLAN_PHRASES,
  SELF_INJURY_PHRASES,
];
