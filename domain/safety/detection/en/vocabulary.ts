import type {Spelling} from '../rules/spelling';

export const spelling: Spelling = {
  sounds: [
    // Or these would shrink to "nose", "god", "fell", "od", and the starts of "depressed" and "work".
    [/(?<=^[ng])o{2,}(?=se|d)/, 'u'],
    [/(?<=^[fd])e{2,}(?=[lp])/, 'ie'],
    [/^od{2,}$/, 'odh'],
    [/^wor{2,}(?=[iy*])/, 'worh'],
    [/c{1,9}(?=[ei])/g, 's'],
  ],
  variants: {
    'i am': 'im',
    'i have': 'ive',
    'i will': 'ill',
    'i would': 'id',
    'he is': 'hes',
    'she is': 'shes',
    'it is': 'its',
    'there is': 'theres',
    'what is': 'whats',
    'they would': 'theyd',
    'you are': 'youre',
    'do not': 'dont dnt doesnt didnt',
    'can not': 'cant cannot couldnt',
    'will not': 'wont',
    'would not': 'wouldnt',
    'should not': 'shouldnt',
    'was not': 'wasnt werent',
    'is not': 'isnt aint',
    'have not': 'havent hadnt',
    was: 'were',
    'want to': 'wanna wnna',
    'going to': 'gonna gunna finna',
    'i am going to': 'imma',
    'trying to': 'tryna',
    'i do not know': 'idk',
    'no one': 'nobody noone',
    everyone: 'everybody',
    someone: 'somebody',
    anyone: 'anybody',
    about: 'abt bout',
    because: 'bc cuz coz',
    you: 'u',
    tonight: 'tonite',
    'right now': 'rn',
    myself: 'meself',
    dying: 'dieing',
    killing: 'killin',
    'a lot': 'alot',
    suicide: 'sewerslide',
  },
  fillers: `just really rly literally honestly actually genuinely seriously simply truly kinda
    lowkey even fucking fuckin fking freaking damn goddamn desperately`,
  oftenMistyped:
    'suicide suicidal myself overdose overdosed overdosing anymore disappear',
  oftenMasked:
    'kill killing die dead death cut cutting rape raped harm abuse hang',
};

export const WANT = `(want|wants|wanted|wanting|wish|wishes|wished|wishing|need|hope|hoping|pray
    |praying|rather|deserve|ready|long|longing|would (like|love|give anything)|feel* like|urge*
    |desire|can not wait|prefer)`;
export const THINK = `(think*|thought*|plan|plans|planning|planned|consider*|contemplat*|fantasi*
  |imagin*|pictur*|daydream*
    |dream of|tempt*|research*|decid*)`;
const TRY = '(try|tried|trying|tries|attempt*|about to|close to|almost|nearly)';
export const INTEND = `(${WANT}|${THINK}|${TRY}|going to|will|might|should|could|courage|guts
  |time to|way to|ways to|how to|finally)`;
export const TIRED = '(tired|sick|exhausted|done|fed up)';
export const MYSELF = '(myself|my self)';
export const ONESELF = `(${MYSELF}|himself|herself|themselves|themself|yourself|your self|urself
  |oneself)`;
/** What may follow a verb that has no object. */
export const FULL_STOP = `=(.|anymore|any more|any longer|much longer|at all|and|but|because|so|or
  |i|it is|everything|nothing|no one|please|help|if|when|now|right now|tonight|today|tomorrow|soon
  |already|sometimes|lately|again|for good|forever|like this|this life|in this world
  |on this (earth|planet)|another day|with this pain|tbh|lol|there is|what)`;
/** What may follow a verb such as "live" when it means life itself, not a place or a way. */
export const AS_SUCH = `(${FULL_STOP}|!(with|without|in|on|at|for|by|to|of|off|under|near|like|as|a
  |an|the|my|his|her|their|our|this|that|these|here|there|alone|together|abroad|up|out|through
  |around|back|paycheck|early|late|somewhere|where|far|close|him|them|people|*ing|*ed))`;

export const PILLS = `(pills|tablets|meds|medication*|painkillers|antidepressants|tylenol
  |paracetamol|ibuprofen|advil
    |aspirin|xanax|benzos|benadryl|ambien|oxy*|clonazepam|diazepam|lorazepam
    |temazepam|sertraline|zoloft|tramadol|morphine|codeine
    |lithium|fentanyl|insulin)`;
export const POISON = '(poison|bleach|antifreeze|cyanide|pesticide)';
export const BLADE = '(razor*|blade|blades|knife|box cutter|scissors)';
export const WEAPON =
  '(gun|guns|pistol|shotgun|rifle|handgun|revolver|firearm|knife|machete|weapon)';
export const HEIGHT =
  '(bridge|roof|rooftop|building|balcony|cliff|window|ledge|overpass|tower|parking garage)';
export const TRAFFIC = '(train|traffic|bus|truck|car|subway|tracks)';
export const SKIN =
  '(arm|arms|forearm*|wrist*|leg|legs|thigh*|skin|vein*|throat)';

export const PARTNER =
  '(husband|wife|partner|boyfriend|girlfriend|bf|gf|ex|fiance*|spouse)';
export const CHILD =
  '(son|daughter|baby|child|children|kid|kids|newborn|toddler)';
export const PERSON = `(${PARTNER}|${CHILD}|dad|father|mom|mum|mother|parents|step*|brother|sister
    |uncle|aunt|cousin|grand*|friend|roommate|neighbo*|boss|supervisor|manager|landlord|teacher
    |flatmate|student|coworker*|classmate*|family|man|guy|someone|he|she)`;
