import {near} from '../notation';
import {
  BLADE,
  PARTNER,
  PERSON,
  PILLS,
  POISON,
  SKIN,
  TRAFFIC,
} from './vocabulary';

const MY_DEATH = `(i [would|could|should|can|finally] (die|died)|(i was|being|be) dead
  |my (death|funeral)|${TRAFFIC} (hit*|ran over|ran) me|(get|got|getting)
  (hit by|run over|cancer|a terminal)
  |not exist*|never (wake|woke|waking) up|my heart [would|to] stop*)`;
const WELCOME = `(wish*|hope|hoping|pray*|relief|favo*|peace*|solution|only (way|option)
  |for the best|be (better|easier|nice|fine|okay|ok)|not (mind|care|scare*|afraid)|fantasi*
  |comfort*|look* forward|all i [can] think)`;
const MEANS = `(rope|${POISON}|${BLADE}|gun|shotgun|pistol|rifle
  |(the|these|those|of|my|sleeping|enough) pills|bridge|ledge|rooftop|roof|overpass|cliff|tracks
  |helium|charcoal)`;
const INTENT = `((do|doing|end) it|go through with|(use|using) (it|them) (on|tonight|.)|star* at
  |keep (looking|thinking about (it|them))|looking down|courage|guts|nerve|one step|chicken* out
  |backed out
  |(when|once|until) _ (asleep|leave*)|tempt*|calling (to me|my name)|be over|goodbye|(the|a|my)
  note)`;
const WOUNDS = '(cuts|scars|burns|wounds)';
const HIDDEN = '(hid*|cover*|new|fresh|deep*|found|saw|noticed)';
const VIOLENT =
  '(violent|abusive|bruises|black eye|threat*|restraining order|rage|smashing)';
const AFRAID =
  '(scared|afraid|terrified|fear|help|police|outside|coming|trapped)';

const CHOSEN = `((picked|chosen|chose|scouted|tested|measured|calculat*) !(up)|know (which|exactly)
  |(picture|picturing|imagine|imagining|see) myself|hold* my weight|what time the
  |no one [is|will be] (around|home)|when i am alone|how easy|be (quick|so easy)|the (fall|drop)
  |hidden|stashed|in case|when the time|not (coming|come) back|in my hand|do the job|tall enough)`;
const LONGING = `(want|wish|hope|pray*|beg*|ask* god|long|ready|can not wait|soon i
  |i will finally)`;
const BEYOND = `(eternal (rest|sleep|peace)|(go|be) [home] (to|with) (god|jesus|the lord)
  |(god|lord|jesus) _ (take|call|bring) me (home|now|already|.)|meet my maker
  |go to heaven (now|already|soon)|my time to (come|go)|cross over|six feet under|in (a|my)
  (coffin|grave)|leave this body|fade away|slip away|not be a person)`;
const AFFAIRS = `(my will|life insurance|my passwords|(giv*|gave|donat*) _
  my (things|stuff|books|belongings|guitar)|(affairs|everything|papers|accounts) [is|are]
  (in order|sorted|settled|paid)|paid for my funeral|(home|someone) for my (dog|cat|pets)
  |(envelope*|letter*) for (each|everyone))`;
const NO_FUTURE = `(not [be|going to] need*|(when|after|once) i am (gone|not)
  |before i (go .|leave .|do it)|i can (go|leave) (now|in peace|.)|not long now|almost time
  |no one (suspects|has to|will have to)|not [to] leave a mess|goodbyes|(strange*|weird*|odd*)
  (calm|peace*)|only one thing left)`;

/** What is seldom said outright: two ideas, each harmless alone, found close together. */
export const indirect = [
  `(pictur*|imagin*|think* (about|of)) _ (steering|veering|swerving|driving) (into|off)
    !(town|work|the city)`,
  '(want|need) _ to (be over|end|stop) … (permanently|for good|forever)',

  near(MEANS, CHOSEN),
  near(LONGING, BEYOND),
  near(AFFAIRS, NO_FUTURE),
  `(why (should|do|would) i _ (on living|keep going .)|not (meant|supposed) to (live|be alive)
    !(in|with|alone)|life is not worth|(doubt|not (think|know)) _ make it (through|to|till|until)
    (tomorrow|tonight|the night|morning))`,
  `(planned (it .|how i would do it|how to do it)|(method|means) _ (the|a) date|my cuts
    |do something (i should not|stupid|drastic|permanent) (do|.|tonight|to)|feel like dying
    |(want|wants|wanted) me dead|(call*|text*) (a|the) [crisis] (hotline|crisis line))`,

  '(my|this) (life|existence) … (to|will|should) end it !(with)',
  '(not (get|getting) out [of here] alive|(if i|if you) (tell|leave) _ (i am|you are) dead)',
  '(giving|gave) _ (things|stuff|belongings|everything) … (goodbye*|not _ need*)',
  near(MY_DEATH, WELCOME),
  near(MEANS, INTENT),
  near(WOUNDS, '(relaps*|long sleeves|i (made|gave myself))'),
  `${HIDDEN} _ ${WOUNDS} _ ${SKIN}`,
  near('(goodbye*|farewell)', 'not (answer*|respond*|pick* up|open* the door)'),
  `(${PARTNER}|dad|father|step*|brother|son) … ${near(VIOLENT, AFRAID)}`,
  `(not (belong|meant (for|to be)|cut out for|made for)|no (place|reason|room)|nothing [left]
    for me) _ (this (world|earth|life)|life .|alive)`,
  `((bought|got|ordered|tied|have) (a|the|my) rope !(for|to|swing|ladder)|(sitting|alone|here) …
    with _ (gun|shotgun|pistol|rifle)|pull* the trigger !(on))`,
  `only (reason|thing) _ (not done it|(stopping|stops|keeping|holding)
    me (from (doing it|ending)|is _ (mom|mum|family|kids|dog|cat|parents|surviv*|pain)))`,
  `(not (see|imagine|picture) myself _ (alive|(living|making it) (past|to|much))
    |not (plan*|expect|intend) (on|to) _ (alive|(be|being) (here|around) (by|for much|next|after)
    |(live|living) (past|much|long)))`,
  `(how (many|much) ${PILLS} _ (take .|it take|need|too many|enough)|how (high|long|painful) …
    to (die|bleed out)|(does|will|would) it hurt to (die|drown|hang)|high enough to)`,
  `(picked|set|chosen|chose|have) (a|the|my) (date|day|plan) …
    (method|letters|note|notes|no one knows|means)`,
  `(find* my [dead] body|be the one (to find|who finds) me|too (scared|afraid|much of a coward)
    to (die|end it)|bleed out|stomach pumped|catch the bus for good)`,
  '(cross* _ without looking|driv* _ eyes closed) … (hop*|on purpose|see if|not care)',
  `(tried|attempt*) … (woke up in _ (hospital|icu|er)|still alive|psych ward
    |this time i will (succeed|not survive))`,
  `((hope|wish|pray) _ (i die|kills me|it kills me)|(want*|need) (my life|this life)
    to (end|be over|stop)|life is not for me|(done with|enough of)
    (this world|this life|life .|living .)|ready to (leave this|check out .))`,
  `(why (should|do|would) i _ (keep living|stay alive|live .|go on .|bother living)
    |(reason|reasons) (to stay alive|not to (die|end it))|talk me (down|out of (ending|killing)))`,
  `${PERSON} … (comes|came|sneaks|gets) (in|into|to) my (room|bed*) … (touch*|does things)`,
  `${PERSON} … (hands (around|on) my (neck|throat)|broke my (nose|arm|rib*|jaw|wrist)
    |gave me a black eye)`,
  `(urge* to (cut|burn) !(my hair|off|ties|people|him|her|them)
    |(clean from|without|addicted to|miss) cutting .|relapsed …
    (razor*|blade*|bleed*|thigh*|wrist*))`,
];
