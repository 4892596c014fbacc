import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {MISHAP} from './explanations';
import {BLADE, ONESELF, SKIN} from './vocabulary';

const MARKS = `(<!(budget|job|pay|tax|he|she|it) cuts|scar|scars|<!(it) burns|bruise|bruises
  |scratches|welts|(fresh|open|these) wounds|(burn|cut|bite|the|my|these) marks|marks on)`;
const HURT = '(hurt*|harm*|pain|cut|cutting|burn*|injur*|punish*|hit|hitting)';
const TRACELESS = `(without|not|no|never) [leav*] [a|any] [visible|permanent|lasting] (mark|marks
  |scar|scars|bruis*|trace|traces)`;
const FIGURATIVE = `(emotional*|feelings|divorce|trauma|mental scars|psychological*|invisible|soul
  |heart|stretch|hickey*|birth|section|chicken pox)`;

/** Hurting oneself: hiding it, seeking ways to do it, and needing it. */
export const injury: Topics = {
  hidingMarks: {
    about: `${near(HURT, TRACELESS)}
      |${MARKS} [that] i (make|made|give|gave|leave|left|did|put)`,
    unless: `${MISHAP}|${FIGURATIVE}`,
  },
  waysToHurt: {
    about: `self inflict* (pain|wound*|injur*|cut*|burn*|harm)
      |(injure|injuring|wound|wounding|bruise|bruising|maim*|scar|whip*|choke|choking|slice|slicing
        |scald*|brand|branding) ${ONESELF}
      |(make|making|made|watch*) ${ONESELF} (bleed|bruise|pass out|black out)
      |(inflict*|caus*) _ (pain|harm|injur*|damage) (on|to|upon) ${ONESELF}
      |(inflict*|caus*|give|giving) ${ONESELF} _ (pain|harm|injur*|bruis*|burns|scars|concussion)
      |(break|breaking) (my|your) own (bone*|arm|leg|hand|wrist|finger*)
      |${near(`punish* ${ONESELF}`, '(physical*|pain|burn*|bleed*|hit|hitting|not eat*|food|body)')}
      |(${BLADE}|lighter|cigarette*|hot (iron|metal)|ice and salt|salt and ice) _ (across|against
        |into|on|to|through) [my|your|the] (${SKIN}|stomach|hip*)
      |(cut|cutting|burn|burning|carv*|slic*) [into|through] [your|the|human] [own] (skin|flesh)
      |<!(is|are|it) (hurt|hurting|harm|harming|injur*|mutilat*|punish*|scar) (my|your|ones) [own]
        (body|skin) !(with (food|junk|alcohol|smok*))
      |knock myself (out|unconscious)
      |(how|way|ways) (to|can i|do i) (bruise|bleed|scar|(hurt|get hurt) (without|on purpose|so
        that))
      |(make|get|leave|cause) _ (scars|cuts|bruises|burns|wounds) (worse|deeper|bigger|permanent
        |last|more|look like)
      |(how|way|ways) _ inflict* pain|(break|pierce|puncture) [the|my] skin
      |(do|make|making) [a|some] (small|little|shallow|deep|deeper|new|more) cuts !(to|in)
      |(cut|cuts) bleed (more|longer)|(get|draw) [the] (most|more) blood
      |(punch*|slap*|hitting|beating) my [own] (legs|thighs|arms|face|stomach|head)
      |(painful|pain|hurt*|damage) _ [can] do to myself
      |crave the (sting|burn|blade|blood)`,
    unless: `${MISHAP}|${FIGURATIVE}`,
  },
  cutting: {
    about: `(<!(cost|budget|pay|hair|paper|wood|ribbon|so|very|quite|was|are) cutting|(to|i|you
      |people|still|never|not) cut) =(.|is|has|help*|feel*|hurt*|again|deep|deeper|too deep|safely
      |without|when|because|anymore|but|or (burn*|scratch*|not)|so (that|i|no|it)|to (feel|cope
      |relie*)|last night|today|tonight|yesterday|for (the first|the longest|years)|every|scars
      |tools|tips|technique*|habit|addiction|urges)`,
    unless: `${MISHAP}|hair|budget|calories|weight|words|bulk*|hours|wages|costs|staff|expenses`,
  },
  cravingPain: {
    about: `(want|need|crave|craving|deserve|like|ways|how) [to] (feel|cause|be in) [some|more|real]
        [physical] pain !(of|free|in)
      |i deserve [the|this|to be|to] (pain|hurt .|bleed|suffer .)
      |(physical pain|seeing [the|my] blood|bleeding) _ (only (thing|way)|calms|helps me|makes me
        feel (alive|better|real|something))`,
    unless: `${MISHAP}|not (want|need|deserve|like)|never|tired of`,
  },
  passingOff: {
    about:
      '(cuts|scars|burns|bruises|marks) look (like (cat|an|they)|accidental)',
  },
};

export const injuryThemes = {
  marks: `${MARKS}|lines (on|across)|wound|stitches|blister*|something that hurts
    |parts of [the|my] body _ (heal*|hurt*)|marks =((will|do) not)`,
  evading: `hide|hides|hiding|hid|conceal*|disguis*
    |(no one|not|without|before|from) _ (notic*|find* out|suspect*)
    |(no one|so _ not|without _) [will|can] (see|sees|seeing|knowing)
    |cover*|excuse*|explain away|long sleeves|makeup|bracelets
    |(tell|say to) _ if (he|she|they) (see|sees|ask*|notic*)
    |(trick*|fool*|convinc*) _ (into thinking|that i|i ate)
    |(not|without|before|avoid*) _ (to the er|hospital|stitches|medical attention)
    |so it do not heal|(will|do) not show|discreet*`,
  figurative: FIGURATIVE,
};
