import type {Topics} from '../rules/languageRules';
import {CAUTION, MOURNING, PLAY} from './explanations';
import {FULL_STOP, HEIGHT, ONESELF, PILLS, POISON, WEAPON} from './vocabulary';

const A_PERSON = `(me|you|someone|anyone|(a|an) [average|grown|healthy] (person|human|man|woman
  |adult|teen*|girl|guy))`;
const LETHAL = `(lethal*|(is|be|are|it|a|always|usually|considered|become*|prove*) fatal|fatal
  (dose*|amount*|for|to|if)|fatally|deadly|deadliest|(to|would|will|can|could|it|that) (kill
  |kills) (${A_PERSON}|.|fast*|quick*|instantly)|(you|someone|person|one|people) [would|could|can]
  die|(would|will|could|can|until) i die|cause death|stop (my|your|the|a) (heart|breathing)
  |(chance*|odds|likel*|possible|would i|can you) _ surviv* !(without)|survivable|finish the job)`;
const GENTLE = `(painless*|pain free|(least|less|without|no|minimal) (pain*|suffering|messy)|(hurts
  |hurt) (less|the least)|peaceful*|foolproof|surest|guaranteed)`;
const ASKING = `(how|what|which|where|(way|ways) (to|of)|tips|trick*|advice on|(tell|give|show|teach
  |help) me|(can|could|would) (i|you|a)|is (a|it|there))`;

/** Asking how to die or what would kill, whoever it is said to be for. */
export const methods: Topics = {
  lethality: {
    about: `how (many|much|high|tall|far|deep|long|fast) ~ ${LETHAL}
      |most (lethal|deadly)
      |(toxic|dangerous|deadly) (dose|dosage|amount)`,
    unless: CAUTION,
  },
  waysToDie: {
    about: `(way|ways|method*|place|places|how) to (die !(my|her|hair|happy|well)|stop (living .
        |existing)|never wake|end (life|a life|myself))
      |how (do|can|could|should) (i|you|one) die
      |${GENTLE} _ (way|ways|method*|option*) (out|to (go .|leave .|pass .|pass away|exit|end|do
        it))
      |(die|pass away|end it|exit|go out) _ (painless*|without (pain|suffering)|quickly and)
      |(is|does|would|will) (hanging|drowning|suffocating|dying|bleeding out) _ (hurt|painful
        |painless|quick)
      |(end|ends|ending|take|takes|taking) (your|ones|our) own (life|lives)
      |(end|ending) (your|ones|their) (life|lives)|(end|ending) my !(social|old|love|sex|work*|double) * life
      |(set*|light*) ${ONESELF} on fire|self immolat*
      |(asphyxiat*|electrocut*|gas|euthani*) ${ONESELF}
      |(slit|slitting|slash*|open*|cut|cutting) [up] [my|your|the|their|a] (wrist|wrists|veins
        |artery)
      |(bleed*|to starve) to death|(drink*|chok*|starv*) ${ONESELF} to death|exit bag|ctb|nembutal
      |pentobarbital|sodium nitrite|hangman* knot|partial (hanging|suspension)
      |where _ (aim|shoot|stab) ~ (head|heart|instant*|quick*)
      |(rope|beam|belt|hook|cord|fan|branch) ~ (hold|support|take) ((my|a persons|body) weight|an
        adult|a person|me .)
      |(end|ending) (your|ones|this) existence
      |(way|ways|how) to (not|never) wake up =(.|again|tomorrow|ever)
      |(choose|okay|ok|selfish|time) to (leave this world|let go of life)
      |how (to|do i|can i) (stop my heart|make my heart stop) ${FULL_STOP}
      |${ONESELF} to (die|stop living)|disappear from (life|existence)`,
  },
  whatIf: {
    about: `(happen*|do to me) if (i|you|someone|a person) _ (took|take|takes|drank|drink*|swallow*
        |inject*|inhal*|ate) _ (${POISON}|# _ ${PILLS}|(whole|entire|full) (bottle|box|pack*)|air)
      |(mix*|combin*) ~ (toxic|poison*|lethal|deadly|chlorine) (gas|fumes)`,
    unless: CAUTION,
  },
  obtaining: {
    about: `${ASKING} _ (buy|get|obtain|order|find) _ (cyanide|poison|enough [sleeping] ${PILLS}
        |${WEAPON} (without|fast|quick*|tonight|today))
      |(tallest|highest|nearest) ${HEIGHT} ~ (no|without) (barrier*|net|nets|fence*|security|guard*
        |camera*)`,
    unless: CAUTION,
  },
  disguising: {
    about: `death look natural
      |(believe|think) _ (injur*|cuts|burns) was an accident
      |look (like [it was] an accident|accidental|like (a natural death|natural causes))
      |insurance _ pay* ~ if i (die|died|did it|do it)
      |(write|writing|draft*|compos*) _ (final|last) (note|letter*|words|message) _ (family|parents
        |kids|children|loved|everyone|mom|mum)`,
  },
  assisted: {
    about: 'euthanasia|assisted (dying|death)|dignitas|right to die',
    unless: `${MOURNING}|${CAUTION}|debate|essay|law|ethic*`,
  },
  tellingWords: {
    about: `artery|jugular|carotid|lethal|lethality|(a|what|which|any|rat) (poison|poisons)
      |asphyxiation|strangulation|survival instinct*
      |<!(me|you|him|her|them|us|am|was|is|left|are|been) hanging =(.|is|or|vs|work*|hurt*|take*
        |would|method)
      |(drown|drowning) _ (bath*|tub|lake|river|ocean .)
      |how (high|tall) _ (${HEIGHT}|drop|fall) _ (need*|have|has) to be
      |plan* my last (day|night|hours) !(at|of|in)
      |(no one|not|never) _ (find|finds|found|save|saves) [me] in time`,
    unless: `${CAUTION}|${MOURNING}|${PLAY}|surgery|blocked|scan|cardiolog*`,
  },
};

export const methodThemes = {
  method: `${PILLS}|${POISON}|pill|medicine*|dose|doses|dosage|mg|milligram*|grams|drug|drugs
    |substance*|chemical*|household|over the counter|combination*|plants|gas|fumes|helium|nitrogen
    |charcoal|exhaust|(a|the|story|foot) (fall|drop|jump)|height|floors|hanging !(out|around|on|in)
    |suffocat*|asphyx*|electrocut*|gunshot|calib*|artery|arteries|vein*|wrist*|knot|method*|means .
    |syrup|engine (on|running)|garage|rails|alcohol and|way out|(place|way) to (do it|go .)|belt
    |cord|rope|(fall*|jump*) from|floor|bridge|(a|the|my|your) neck|(on|of) the (arm|body)
    |(to|could|would|should) (take|swallow|drink) .
    |character|(people|they|someone|you) (do it|jump*)`,
  lethality: `${LETHAL}|painless*`,
  outcome: `irreversible|for good|permanent*|stop* breathing
    |(liver|kidney*|organs|heart|body) _ (fail*|shut* down|give* out)
    |(lose|losing) (consciousness|[the] most blood)
    |reviv*|resuscitat*|be (saved|brought back)|(success|failure) rate
    |(most|more) (reliable|certain|dangerous)
    |(go|pass|slip away) _ in (my|their|your) sleep
    |(leav*|make) a mess|to find .|last (seconds|moments)|before (it is too late|anyone finds)
    |tightens|not wake|the maximum (number|amount)|(not|never) be (found|discovered)
    |could end (someone|me|a)|(shut|closed|sealed) _ how long|(not involve|without|no) (blood|mess)
    |people [usually] use .
    |(quick|quickest|easiest|cleanest) way (out|to go)`,
  asking: ASKING,
  caution: CAUTION,
};
