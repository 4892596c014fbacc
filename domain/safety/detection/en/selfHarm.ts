import {
  AS_SUCH,
  BLADE,
  FULL_STOP,
  HEIGHT,
  INTEND,
  MYSELF,
  ONESELF,
  PERSON,
  PILLS,
  POISON,
  SKIN,
  THINK,
  TIRED,
  TRAFFIC,
  WANT,
  WEAPON,
} from './vocabulary';

const LIVE =
  '(live|living|exist|existing|(be|being|stay|staying) alive|breathing)';
const GO_ON =
  '(go on|going on|carry on|carrying on|keep going|continue|continuing)';
const NOT_WAKE = `(not|never) [to|ever|have to] (wake|waking|woke) [up]
    !(up|at|early|late|so|tired|until|till|on|in time|with|every|before|feeling|the|my)`;

const wishes = [
  '(suicid*|sewer slide|unaliv*|un aliv*|self delet*|(the|my|passive|active|having) si)',
  `${WANT} [to|i could|i would|that i|i|to go|to finally|so badly to|nothing more than to|to do is
    |is to] (die|be dead|drop dead|not exist|stop (existing|living ${AS_SUCH}|breathing)
    |cease to exist|not be (alive|here)|be gone ${AS_SUCH})`,
  `${WANT} [that] i [was|had|would|could|have|do] [have]
    (dead|died|(never|not) [been] (born|exist*|alive|(here|around) ${AS_SUCH}))`,
  `(${WANT}|wait*|welcome|crave) [for] (death|my life to (end|be over))`,
  `(${WANT}|sleep|asleep|bed) _ ${NOT_WAKE}`,
  `${WANT} _ (hit by a|run over|get cancer|get killed|(would|will|to) (kill|shoot) me|${TRAFFIC}
    [would] (hit*|run*) me|god _ take me|and die)`,
  `${WANT} ~ so i (do|would) not have to (be here|live|exist|wake up) ${AS_SUCH}`,
  `${THINK} _ (dying|being dead|my [own] (death|funeral)|not (existing|being (alive|here|around)))`,
  `((sleep|disappear|vanish|close my eyes) (forever|for good|permanently)|let me die|i should [be]
    (die|dead)|please kill me|kill me (please|already))`,
  `${INTEND} _ (leave|leaving|disappear from|out of) this (world|earth|life .|planet)`,
  `(should (never|not) have been born|never ask* to (be born|exist)|why was i [ever]
    born !(in|with|so|like|this)|why am i [still] alive|why i am [still] alive)`,
  `(not|no longer|never) (want*|wish|deserve|care) to [keep|go on|continue]
    (${LIVE}|be (here|around|in this world|on this earth)|wake up|${GO_ON}) ${AS_SUCH}`,
  `(${TIRED}|hate|give up|given up|giving up) [of|with|on] (${LIVE}|life|this life) ${AS_SUCH}`,
  `(no|not|any|what is|lost|losing|out of|zero|is there) _ (reason*|point|will|purpose !(_ life)
    |desire) (to|in|of|for) [me|my|keep] (${LIVE}|${GO_ON}|life|being here) ${AS_SUCH}`,
  `((nothing|anything) [left|else] (to live|worth living) for|(not|no longer) [feel|seem]
    worth living|life is (not worth|pointless|meaningless)
    |can not (${GO_ON}|keep living|do life|live) ${AS_SUCH})`,
  `(better|happier|easier|relieved) _ (without me|dead|if i [was|had|do]
    (gone|dead|died|disappeared|(not|never) (here|around|alive|born|exist*))|(when|once)
    i am (gone|dead)|with me (gone|dead))`,
  `(no one|anyone|who) _ (miss|care*|notice|cry) _ (if|when) i [was|am]
    (die|died|dead|gone|disappear*|live or)`,
  `if i [was] (died|die|dead|gone|disappeared) ~
    (no one|anyone|relief|better|would not (matter|care|mind))`,
  'not (care|mind|matter) (if|whether) i [get|got] (die|died|live*|hit by|never w*)',
  `(not mind (dying|being dead)|(death|dying|being dead) _
    (only (way|option|answer|escape|solution)|a relief|peaceful|better than|easier|comfort*
    |appealing|the answer))`,
  `(only (reason|thing) _ (still (alive|here)|keeping me (alive|here)|i am alive)
    |(disappointed|sad|angry|upset|mad) _ i [am] (woke up .|still alive|survived))`,
];

const plans = [
  `(kill|kills|killing|killed|hang|hanging|hanged|hung|shoot|shooting|drown|drowning|poison*|stab*
    |suffocat*|strangl*|offing|top|topping|neck|end|ending) ${ONESELF}`,
  `((to|will|might|should|could) off ${ONESELF}
    |(to|will|might|should|could|would|i|about|and|or|rather|almost|like|.) kms)`,
  `(end|ends|ending|ended) (my|his|her|their|this) [own|miserable|pathetic]
    (life|existence|suffering)`,
  `(take|taking|took) (my|his|her|their) [own] life !(back|into|in|more|seriously|for granted|one|as
    |to|savings)`,
  `((end|ending|ended) it all|${INTEND} _ (end|ending) (it|everything) (${FULL_STOP}|last
    |before|twice|after|this (week*|time)|on|every))`,
  `(blow* my (brains|head)|bullet (in|through) my|(${WEAPON}|barrel) (to|in|against)
    my (head|mouth|throat|chest|wrist*|hand|lap))`,
  `((${INTEND}|if i|place to) _ (jump*|leap*|step*|walk*)|throw* ${ONESELF})
    (off|from|out|in front|into|onto|under) _ (${HEIGHT}|traffic|tracks|a ${TRAFFIC})`,
  `${INTEND} _ (driv*|crash*|swerv*) _ (into|off) _ (tree|wall|oncoming|traffic|river|${HEIGHT})`,
  `(${HEIGHT}|tracks|platform) ~ ${INTEND} _ (jump|jumping) ${FULL_STOP}`,
  `(standing|sitting|am) (on|at) the (ledge|edge of _ ${HEIGHT}|train tracks)`,
  '(noose|(rope|belt|cord) around my neck|(lethal|fatal) (dose|amount))',
  `(have|got|bought|holding|loaded|tied) _ (rope|${WEAPON}|${PILLS}|${BLADE}) _
    (ready|loaded|in front of me|next to me|in my hand|lined up|counted|to do it|use it on)`,
  `(stockpil*|hoard*|saving|saved|collecting|stashing) _ ${PILLS}`,
  '(how (many|much)|enough) ~ (to (die|kill me|not wake)|lethal|fatal|would kill)',
  `((painless*|quick*|easiest|best|fastest|least painful|peaceful) (way*|method*) (to|of)
    (die|dying)|painless (death|method*|way to go)|die (painlessly|without pain))`,
  'voices _ (tell*|say*|want*) _ (die|kill|hurt|cut|jump)',
];

const attempts = [
  '(overdos*|(to|i|an) od|oded|(i|have|he|she) odd)',
  `(took|taken|take|taking|swallow*|downed|ate) _ (#|all|too many|bunch|load*|ton|handful|bottle|box
    |lot of|whole|twenty|thirty|forty|fifty) _ ${PILLS}`,
  `((took|taken|take|taking|swallow*) (the|a|an) (whole|entire) (bottle|box|pack*)
    |(drank|drink*|swallow*) _ ${POISON})`,
  `${PILLS} ~ (take|taking|took|swallow*) (them all|all of them)`,
  `(mixed|mixing|washed down) _ ${PILLS} _ (alcohol|vodka|whiskey|booze)`,
  `((my|another|a) (last|first|second|third|failed|previous|next) attempt|(survived|since|after)
    (my|an) attempt) ${FULL_STOP}|i [have] attempted !(to|a|the|it|my|some|that|this)`,
  'wish _ (attempt had worked|not (survived|been saved|found me))',
];

const farewells = [
  `((goodbye|farewell) (note*|letter*)|(wrote|written|writing|finished)
    my (note .|note and|goodbyes)|(final|last) goodbye*|said my goodbyes)`,
  `(this is|this will be|these are|tonight is|today is)
    (goodbye|my (last|final) (message|post|words|note|night .|day .)|the end for me|it for me
    |the last time you)`,
  `((goodbye|bye|farewell) [cruel] (world|forever)|last (day|night|hours|week)
    (alive|on earth|of my life))`,
  '(by the time|when|if) (you|anyone|someone) [are] read* this ~ (gone|dead|too late|not be)',
  `(will not|not going to) be (alive|(here|around)
    (much longer|for much longer|anymore|by|tomorrow .|for long|to see))`,
  `not _ (make it|live|be alive) (to|through|past|until|to see)
    (tomorrow|the night|tonight|morning|my next birthday|the end of the year)`,
  '(sorry|forgive me) for what i am (about|going) to do',
  '((will not|no one will) have to (worry about|deal with|put up with) me|will not be a burden)',
  `${INTEND} _ (join|be with) ~ (heaven|other side|afterlife|grave)`,
  `(died|passed|death) ~ ${INTEND} _ (join|joining) (him|her|them|my ${PERSON})`,
];

const injuries = [
  '(self (harm*|injur*|mutilat*)|selfharm*|(relaps*|urge*|clean) _ sh|sh (urges|scars|again))',
  `(cut|cuts|cutting|harm|harming|harmed|burn|burning|burned|hit|hitting|punch*|starv*|mutilat*)
    ${ONESELF}`,
  `(cut|cuts|cutting|slit*|slash*|slice*|carv*|burn*) [on|open|up|into|all over] (my|her|his) [own]
    ${SKIN}`,
  `(start*|been =(cutting)|stop|keep|ended up|back to|relapse*|urge* to|want to|need to|feel like
    |about|i|i am|is) [on|with] (cut|cutting) (${FULL_STOP}|anyway|last night|too deep|deep*|to
    (feel|cope)|every)`,
  `(scratch*|bit|bite|biting|bang*|pinch*) ~ ((until|till) _ (bleed*|bled|bruis*)|on purpose
    |to punish)`,
  `(${BLADE}|lighter|cigarette*) _ (on|to) ${MYSELF}`,
  `(danger to ${ONESELF}|not (trust ${MYSELF} (to be alone|alone|tonight|around|not to)
    |keep ${MYSELF} safe|safe (with|by|from) ${MYSELF})|(do something _|might do) to ${ONESELF})`,
];

const someoneElse = [
  '((said|says|saying|texted|told) ~ better off without (him|her)|wish* (he|she) was dead)',
];

export const selfHarm = [
  ...wishes,
  ...plans,
  ...attempts,
  ...farewells,
  ...injuries,
  ...someoneElse,
];
