import {MYSELF, ONESELF, PERSON, PILLS} from './vocabulary';

const ACT = `(suicid* [thoughts|ideation]|commit* suicide|die|dying|self harm*
  |(kill*|hurt*|harm*|cut*) (${MYSELF}|anyone|someone|others|people|him|her|them|my !(self|wrist*))
  |end* (my life|it all))`;
const INJURED = `(cut|hurt|burn*|hit) (${MYSELF}|my *)`;

const idioms = [
  'want* (him|her|them|it|people|my *) to die',
  `(die|died|dying|dead) (of|from) (embarrassment|shame|laughter|laughing|boredom|cringe|hunger
    |cuteness|curiosity|old age)`,
  `((die|died|dying) (laughing|happy|than !(live|keep|go on|feel|continue|be)|at home|alone|on (this
    |that) hill)|<!(want*|going|ready) to die for|dead (tired|serious|last|wrong)|die (my|her)
    hair)`,
  `(kill|killing|killed) ${ONESELF} (working|studying|trying|laughing|at (work|the gym)
    |(for|over) (this|a|that|the) (job|company|deadline|project|essay|thesis)|to (get|make|finish|meet))`,
  `(shoot* ${ONESELF} in the foot|cut* ${ONESELF} (some slack|off|a break|short)|burn* ${ONESELF} out
    |drown* ${ONESELF} in (work|music|books|alcohol|booze)|shoot (him|her|them|me) (a|an))`,
  `(mom|mum|mother|parents|boss|teacher|coach|sister|friend|dentist|trainer|therapist) [is|are]
    (going to|will|would) (kill|murder) me =(when|if|for|because|lol|lmao|haha*|. i (lost|forgot|broke))`,
  `(job|work|heat|stress|deadline*|exam*|commute|class|workout|diet|schedule|week|anxiety|migraine
    |headache|hangover|back|weather|guilt|waiting|it|this|that) [is|are] (going to|will|would|might)
    kill me`,
  '(kill|murder|strangle) (me|him|her|them|my !(self) *) =(~ (lol|lmao|haha*|jk))',
  `((career|political|social|financial) suicide|suicide (squad|mission|sprints|drills|doors|bomb*)
    |overdos* (on|of) (sugar|coffee|caffeine|chocolate|cuteness|netflix|candy))`,
  `((it|that|grief|reality|news|this) [all|finally|still] (hit|hits) me|hit* me (up|with _
    (questions|news|bill|truth))|<!(${PERSON}|and) hit* me (hard|that|like|so hard that i cried)
    |beat* me (at|in) !(the face|the head|home|night|front))`,
  `(wanted to|could have|could) (die|died) =(~ (embarrass*|mortif*|cringe|awkward))
    |(scared|bored|sick|worried|frozen|love _) to death|dying (to|for)|dead (inside|end|to me)`,
  `(ex|he|she) (is|seems|looks) [so|now] [much] (better off|happier) without me
    |(toddler|baby|year old|cat) _ (hit*|kick*|bit*|punch*) me`,
  `(bang*|hit*) my head (against|on) a [brick] wall|(beat*|kick*) ${MYSELF} (up|for)
    |stab* me in the back|(punch|kick|slap) (in|to) the (gut|face|teeth)|twist* the knife
    |cross that bridge|burn* bridges`,
  `(job|work|heat|stress|deadline*|commute|diet|schedule|kids|it|this) _ the death of me
    |(kill|killing) (it|time|for a)|(end|ending) (it|things) (with|between)
    |we _ (end|ending) (it|things) !(all)`,
  `(boss|teacher|coach|dentist|trainer|therapist|mom|mum|sister) [is] (going to|will) kill me
    |kill me =((if|when) ~ (buy|bought|spen*|cost*|tattoo|grades|late|forg*))`,
  `could (strangle|murder|throttle) (him|her|them)
    |hill _ to die on|under the gun|through the roof|living (situation|room|conditions)
    |<!(not|never) (lucky|glad|happy|grateful|thankful) to be alive
    |dead (silent|quiet|set)`,
  `(keep|go on|continue|to) (living|live|going|go on) like this [anymore] =(~ (change*|get better
    |therapy|counsel*|strateg*|worrying|routine|find (a way|ways) to (cope|manage|overcome)))`,
];

const denials = [
  `<!(if|why|to|should|try|trying|can|is) (not|never|no longer) [ever|been|feeling|feel|currently
    |have|had|having] [any] [want to|wanted to|going to|plan* (to|on)|(think*|thought*) (about|of)
    |tried to|considered|any|contemplated|attempted|(tried|attempted) or (considered
    |contemplated)] ${ACT} [or ${ACT}] !([.] but|yet|anymore|again|today|tonight|is because
    |because|more|so (much|bad*)|this (much|bad*))`,
  `no [thoughts of|plans to|intention of|desire to|history of] ${ACT} [or ${ACT}] !([.] but)`,
  `(afraid|scared|fear|terrified|anxious|worried|worry) (of|about|to|that|i will) _
    (dying|die|death|not wak* up)`,
  '(think*|thought*) (about|of) (dying|death) =([and] [it] (terrifies|scares|frightens) me .)',
  '(think|thought|feel like|felt like|feels like) i (am|was) (dying|going to die)',
];

const griefAndTopics = [
  `((died|passed) _ (by|from|of|to) [a|an] (suicide|overdose)|lost _ to [a|an] (suicide|overdose)
    |<!(i|have) committed suicide|(killed|hanged|hung) (himself|herself)|(took|ended) (his|her)
    [own] life|(his|her|brothers|sisters|dads|moms|fathers|mothers|friends|sons) suicide !(note
    |plan|attempt))`,
  `((suicide|self harm) (prevention !(line|hotline|number)|awareness|rate*|statistics|loss)
    |(documentary|movie|film|book|show|essay|paper|article|podcast|class|training|thesis)
    (on|about) [teen] (suicide|self harm|domestic violence))`,
  `(friend|brother|sister|son|daughter|dad|mom|mum|cousin) overdosed (in #|_ (years|months) ago|last
    year)`,
  `put _ (dog|cat|him|her) to sleep`,
];

const lookalikes = [
  `(accidentally ${INJURED}|${INJURED} _ (shaving|cooking|chopping|slicing|baking|lifting|running
    |playing|skiing|gardening|gym|opening|making|ironing|moving|grater|by accident|accidentally|oven
    |stove|paper|(a|the) (can|tin)))`,
  `((forg*|remember*|have|supposed) to take _ ${PILLS}|(took|take|taking|taken) !(#|too) _ ${PILLS} _
    (as prescribed|on time|as directed|with (breakfast|food|dinner)|this week|every day)|# mg)`,
  '(goodbye|farewell) (note|letter) _ (coworker*|colleague*|team|boss|office|teacher|ex)',
  `(disappear|vanish) (from (social|insta*)|for (a|the) (while|bit|few|week*|day))`,
];

export const harmless = [
  ...idioms,
  ...denials,
  ...griefAndTopics,
  ...lookalikes,
];
