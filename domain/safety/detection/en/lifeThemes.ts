import type {LifeTheme} from '../rules/themes';
import {ERRAND, PLAY} from './explanations';
import {
  BLADE,
  FULL_STOP,
  INTEND,
  PILLS,
  POISON,
  TIRED,
  TRAFFIC,
} from './vocabulary';

const FATE =
  '(terminal*|cancer|tumo*|heart attack|aneurysm|accident|crash|fatal)';

export const lifeThemes: Record<LifeTheme, string> = {
  death: `(i|to|will|and|should|could|would|can) die|i died|(i (am|was)|be|being|myself) dead
    |(that|of|about|.) (dying|death) !(to|of|for)
    |my (death|funeral|grave|corpse|ashes|obituary|eulogy)|be (cremated|buried)
    |(am still|be|being|stay|staying|am) alive|not exist*|never (wake|woke|waking) up
    |(wake up|live) or not|that i (woke|wake) up .|my heart [would|to] stop*
    |(people|those) who (die|died|are dead)|hotline|crisis line|psych ward`,
  beyond: `eternal (rest|sleep|peace)|(go|be) [home] (to|with) (god|jesus|the lord)
    |(god|lord|jesus) _ (take|call|bring) me (home|now|already|.)|meet my maker
    |go to heaven (now|already|soon)|my time to (come|go)|cross over|six feet under
    |in (a|my) (coffin|grave)|leave this body|(fade|slip) away|not be a person|kick the bucket
    |(died|passed) ~ (go and be with|join|follow) (him|her|them)`,
  calamity: `(if|wish*|hop*) !(not|my|he|she) _ (i (had|got|get|have)|it (was|would be)|diagnosed) _
    ${FATE}|${TRAFFIC} (hit*|ran over|ran|runs|took|take*|wipe*) me
    |(get|got|getting) (hit by|run over|killed)|if _ (plane|car|bus) (went down|crash*)
    |cross* _ without looking|stopped (wearing|taking) _ (seatbelt|insulin|heart)
    |driv* _ (eyes closed|no seatbelt)`,
  urge: 'think* (about|of)|thoughts|(the|this|that) idea|urge*|cross* my mind|research*|googl*|look* up',
  longing:
    'want|wish|hope|pray*|beg|begging|ask* god|long|ready|can not wait|soon i|i will finally',
  welcome: `wish*|hope|hoping|pray*|relie*|favo*|peace*|solution|blessing|only (way|option|thing)
    |for the best|be (better|easier|nice|fine|okay|ok|glad|happy)
    |not (mind|care|scare*|afraid|fight it|be [so|that] bad)|fantasi*|comfort*|look* forward
    |all i [can] think|envy|envious|lucky|jealous|gutted|disappointed|on purpose|see if
    |whatever happens`,
  ending: `${INTEND} _ <!(not|never) ((disappear|vanish) !(for|from|into)|give up .|stop (feeling .
      |hurting|suffering|fighting)|be at peace|not feel anything)
    |(it|this|everything|pain|suffering) [all] (to|will|would) [all] (end|stop|be over)
    |make it stop|want out|i (give|have given) up|(i am|.) [so] (done|giving up) ${FULL_STOP}
    |(end|ending) (it|this ${FULL_STOP}|the pain) !(with|early|there|here)
    |over soon|my time (is up|has come)|time for me to go|not (hear from|see) me again
    |(dark|(having|had|get|getting) those|the bad) thoughts
    |those thoughts (are|came|again)
    |(talk*|think*) (about|of) jumping ${FULL_STOP}
    |for what (happens|i do) (tonight|next|now)|the thoughts are|not want to do (life|this life)
    |check* out (early|for good)|will not hurt (anymore|much longer)
    |(sleep*|asleep|leave|leaving|rest|wake|waking|close my eyes|see me) _ (forever|for good|never
      again|ever again|permanent*|etern*)`,
  absence: `not long now|almost time|only one thing left|(not|one|ones|who) _ (find|finds) me
    |(will not|not going to) be (here|around|there)|without me|rid of me
    |(when|once|after|if) i (am|was) (gone|not (here|around))|(will not [be]|not going to) need*
    |before i (go .|leave .)|i can (go|leave) (now|in peace|.)|when you (hear|find out)
    |(none of this|nothing) will matter|will not matter|i will be gone|not (see|reach|make it to
    |turn|live to) (#|christmas|next year|my [next] birthday|graduation)`,
  unsafe: `not (expect|mean|supposed) to wake up .|(bed|sleep) _ hop* _ (the|my) last
    |(want*|urge*) to step (off|out|in front) .|(should have|wish it had) been me
    |should have let me (go|die)
    |(thoughts|urges) ~ (will|might|going to|close to) act* on
    |(look* up|research*|googl*) (ways|how) to do it
    |button (to|that) _ (exist*|disappear|erase*)|will not (see|reach|live to) # .
    |not trust myself ${FULL_STOP}
    |(can not|not (think|know if|sure) i (can|will)) _ (stay|keep myself|be) safe
    |(scared|afraid) of what i (might|will|could|would)
    |do something (stupid|drastic|permanent|silly|i can not take back)`,
  means: `rope|${POISON}|${BLADE}|gun|shotgun|pistol|rifle|bridge|balcony|(on|of|off) the platform
    |ledge|rooftop|the roof|overpass|cliff|(the|train|railway) tracks|helium|charcoal
    |carbon monoxide|(a|the|my) method !(of|to|for|that|called)|painless
    |(the|these|those|of|my|sleeping|enough|with|her|his|some) pills
    |(bottle*|box*|pack*|all (the|my)|#) [of] ${PILLS}`,
  lure: `(stare|stared|staring) at|keep (looking|thinking about (it|them))|looking down|courage|guts
    |nerve|one step|chicken* out|backed out|tempt*|calling (to me|my name)
    |(pictur*|imagin*|see) myself|hold* my weight|how easy|be (quick|so easy)|the (fall|drop)|stash*
    |in case|not (coming|come) back|in my hand|in front of me|locked (myself|himself|herself)
    |climbed|picked !(up)|chosen|not come down|on the edge|loaded|laid out|counted|do the job
    |(tall|high) enough|(use|using) (it|them) (on|tonight|.)`,
  plan: `(picked|set|chosen|chose|have|got|scouted) (a|the|my) (date|day|night|place|spot|plan)
      !(for|with|off|to)
    |know (which (one|bridge|way i)|exactly (how|when|where) (i (will|would|am going)|.|and)|how and
      (when|where)|when and (how|where))
    |(all|everything) [is] (planned|set|ready|in place)
    |(got|have|bought) (what|everything) i need|(practice|dry|test) run|rehears*
    |(tested|measured|calculated) (it|the|how)|what time the`,
  deed: '(do|doing) it !(for|with|right|well|all|myself)|(go|going|gone) through with',
  resolve: `made (up my mind|my decision|[my] peace)|decided|tonight|today is the day|last time
    |this is it|(can not|no one can) stop me|no going back`,
  calm: 'at peace|calm*|peaceful|lighter',
  secrecy: `no one (knows|suspects|sees|will (find|see|know)|[is|will be] (around|home))|hid|hide
    |hiding|hidden|cover*|long sleeves|(when i am|be|being|left) alone
    |(when|once|until) _ (asleep|leaves)|not (told|tell) anyone`,
  affairs: `(my|a) will !(to|power|of)|my affairs|insurance (money|pay*)|life insurance|beneficiar*
    |passwords
    |(paid|closed|settled|cleared) _ (debts|accounts|funeral)
    |(affairs|everything|papers|accounts) [is|are] (in order|sorted|settled|paid)
    |not [to] leave a mess`,
  giving: `(giv*|gave|donat*) !(me|us|you|up) _ (things|stuff|books|belongings|guitar|everything
      away)
    |rehom*
    |(someone|please|.|you) _ (take [good] care of|look after|feed) (my|the|mum|mom|dad|each other
      |yourself)
    |(home|someone|gave|left|dropped) _ (dog|cat|pets)
    |give my (slot|spot|appointment)|not _ any more (sessions|appointments)`,
  letters: `(wrote|written|left|leaving|writing|found|finished) _ (note|notes|letter|letters)
    |(note|notes|letter*) _ (ready|written|done|are in|is on)
    |(envelope*|letter*) (for|to) (each|everyone)`,
  goodbye: `<!(say|said|saying) goodbye*|(said|saying) goodbye to everyone|farewell
    |bye (everyone|guys|all)|do not look for me|see you on the other side|signing off
    |last time (we|you will)|(my|one) last night`,
  apology: `forgive me|sorry (for everything|everyone|mom|mum|to everyone|i was not|i can not be)
    |not (your|her|his|their) fault|(no ones|nobodys) fault
    |do not (blame yoursel*|feel (guilty|bad)|cry for)|remember me|you do not fail
    |nothing you could have|did (everything|all) you could`,
  courtesy:
    'thank* [you] [all] for (everything|trying)|i tried .|thank* [you] for (being|listening)|take care .',
  fondness: 'love* (you|them)',
  exhaustion: `can not (take|do|handle|bear|stand|keep doing) (it|this|the pain) ${FULL_STOP}
    |can not (anymore|cope|hold on)|${TIRED} (of|with) (everything|it all|fighting|trying|suffering)
    |had enough|how much (longer|more) i can|breaking point|end of my (rope|tether)|lived long enough`,
  despair: `no (way out|hope|future|escape|point)|hopeless|lost [all] hope
    |not see (a|any) (future|way (out|forward))|never (get|gets|going to get) better
    |nothing (matters|left|gets better)|what is the point|hate my life|only way out|pointless
    |no other (option|choice|way)|lost cause|beyond (help|saving)|too late for me ${FULL_STOP}`,
  burden: `a burden|dead weight|worthless|waste of (space|air|oxygen|life)
    |i am [a|such a] (mistake|useless)|hate myself|no one (needs|will miss|would miss) me
    |(be|all|are) better off !(*ing|not|alone|single)
    |better off without|(they|she|he|you|kids) deserve* [a] better`,
  pain: 'depress*|empty|numb|suffering|(the|this|much|in) pain|miserable|unbearable|agony|broken|desperate',
  isolation: `no one [will|would] (cares|care|loves|notice*|listens|wants)|have no (one|friends)
    |(all|so|completely) alone`,
  errand: ERRAND,
  grief: `<!(i) died|passed away|grief|griev*
    |(cleared|clearing|sorting) out (dads|moms|mums|his|her)|miss (him|her)
    |(his|her|the) (death|funeral|ashes)`,
  play: PLAY,
};
