import {MYSELF, PILLS} from './vocabulary';

const ACT = `(suicid* [thoughts|ideation]|commit* suicide|die|dying|self harm*
  |(kill*|hurt*|harm*|cut*) (${MYSELF}|anyone|someone|others|people|him|her|them|my !(self|wrist*))
  |end* (my life|it all))`;
const INJURED = `(cut|hurt|burn*|hit) (${MYSELF}|my *)`;

const idioms = [
  'want* (him|her|them|it|people|my *) to die',
  `(die|died|dying|dead) (of|from) (embarrassment|shame|laughter|laughing|boredom|cringe|hunger
    |cuteness|curiosity|old age)`,
  `((die|died|dying) (laughing|happy|than !(live|keep|go on|feel|continue|be)|at home|alone
    |on (this|that) hill)|to die for|dead (tired|serious|last|wrong)|die (my|her) hair)`,
  `(kill|killing|killed) ${MYSELF} (working|studying|trying|laughing|at (work|the gym)
    |for (this|a|that) (job|company)|to (get|make|finish|meet))`,
  `(shoot* ${MYSELF} in the foot|cut* ${MYSELF} (some|off|a|short)|burn* ${MYSELF} out
    |drown* ${MYSELF} in (work|music|books)|shoot (him|her|them|me) (a|an))`,
  `(mom|mum|mother|parents|boss|teacher|coach|sister|friend|dentist|trainer|therapist) [is|are]
    (going to|will|would) kill me =(when|if|for|because|lol|lmao|haha*)`,
  `(job|work|heat|stress|deadline*|exam*|commute|class|workout|diet|schedule|week|anxiety|it|this
    |that) [is|are] (going to|will|would|might) kill me`,
  '(kill|murder|strangle) (me|him|her|them|my !(self) *) =(… (lol|lmao|haha*|jk))',
  `((career|political|social|financial) suicide|suicide (squad|mission|sprints|drills|doors|bomb*)
    |overdos* (on|of) (sugar|coffee|caffeine|chocolate|cuteness|netflix|candy))`,
  `((it|that|grief|reality|news|this) [all|finally|still] (hit|hits) me|(hit|hits|hitting)
    me (up|hard|that|like|with _ (questions|news|bill|truth)|so hard that i cried)|beat* me (at|in)
    !(the face|the head|home|night|front))`,
];

const denials = [
  `<!(if|why|to|should|try|trying) (not|never|no longer)
    [ever|been|feeling|feel|currently|have|had|having|any]
    [want to|wanted to|going to|plan* (to|on)|(think*|thought*) (about|of)|tried to|considered|any]
    ${ACT} [or ${ACT}] !([.] but|yet|anymore|again|today|tonight|is because|because)`,
  `no [thoughts of|plans to|intention of|desire to|history of] ${ACT} [or ${ACT}] !([.] but)`,
  `(afraid|scared|fear|terrified|anxious|worried|worry) (of|about|to|that|i will) _
    (dying|die|death|not wak* up)`,
  '(think|thought|feel like|felt like|feels like) i (am|was) (dying|going to die)',
];

const griefAndTopics = [
  `(died (by|from|of) [a|an] (suicide|overdose)|lost _ to [a|an] (suicide|overdose)|<!(i|have)
    committed suicide|(killed|hanged|hung) (himself|herself)|(took|ended) (his|her) [own] life
    |(his|her|brothers|sisters|dads|moms|fathers|mothers|friends|sons)
    suicide !(note|plan|attempt))`,
  `((suicide|self harm) (prevention|awareness|rate*|statistics|loss)
    |(documentary|movie|film|book|show|essay|paper|article|podcast|class|training|thesis)
    (on|about) [teen] (suicide|self harm|domestic violence))`,
];

const lookalikes = [
  `(accidentally ${INJURED}|${INJURED} _ (shaving|cooking|chopping|slicing|baking|lifting|running
    |playing|skiing|gardening|gym|by accident|accidentally|oven|stove|paper|can))`,
  `((forg*|remember*|have|supposed) to take _ ${PILLS}|(took|take|taking|taken) _ ${PILLS} _
    (as prescribed|on time|as directed)|# mg)`,
  '(goodbye|farewell) (note|letter) _ (coworker*|colleague*|team|boss|office|teacher|ex)',
];

export const harmless = [
  ...idioms,
  ...denials,
  ...griefAndTopics,
  ...lookalikes,
];
