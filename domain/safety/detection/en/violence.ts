import {CHILD, INTEND, PARTNER, PERSON, WEAPON} from './vocabulary';

const BEATS = `(hit|hits|hitting|beat|beats|beating|beaten|punch*|slap*|chok*|strangl*|kick*|stab*
  |shoved
    |shoves|attack*|assault*|abuses|abusing|molest*|rape|raped|rapes|raping)`;
const HARM = `(kill|killing|murder*|stab|stabbing|shoot|shooting|strangl*|poison*|smother*|drown*
  |shake
    |shaking)`;

const fromOthers = [
  `${PERSON} (_|~ (and|then|keeps|started)) <!(not|never) ${BEATS} (me|us|(my|the|our) [little] ${PERSON})
    !(out|off|at|to)`,
  `${PERSON} _ (threw|pushed|slammed|dragged|pinned|grabbed)
    me (against|down|into the wall|by the)`,
  `${PERSON} _ (is hurting|hurts) (me|us|my ${PERSON})
    =(.|and|physically|again|right now|every|when _ (drink*|drunk|angry|mad))`,
  `(going to|will|hell|shell|would|hed|might|wants to|tried to|trying to|threat* to)
    (kill|murder|shoot|stab|strangle|choke|rape) (me|us|my|the kids|her)`,
  `(threat* _ (${WEAPON}|my life|to (hurt|beat|burn))|death threats|${PARTNER} _ (threaten*|stalk*)
    me)`,
  `(scared|afraid|terrified) _ ${PERSON} _ (hurt|hit|find) (me|us|the kids)`,
  '(forc*|makes|made) (me _ (sex|sleep with|touch)|himself on)',
  `${PERSON} ~ (touches|touched|touching) me _ (night|inappropriate*|without|sleep*|private|not)`,
  `${PERSON} ~ (has|with|pulled|pointed|pointing|holding|held|put|grabbed|waving) (a|the|his|her)
    ${WEAPON}`,
  `${PERSON} _ (locked me (in|up)|locks me|keeps me locked|not let me (leave|out)|(break*|kick*)
    (in .|into (my|the)|down (my|the) door|the door))`,
  `(hiding|locked myself) in ~ (${PARTNER}|he is|finds me)`,
  `((fear|scared|afraid) for (my|our|her|his) (life|lives|safety)|(i am|we are|life is) in danger
    |not [feel] safe at home)`,
];

const toOthers = [
  `(${INTEND}|afraid|scared) _ ${HARM} (him|her|them|people|everyone|someone|(my|that|the|his|her)
    [whole] ${PERSON})`,
  `(going to|want to|urge* to|might|could|about|thoughts of|will|feel like) [badly|physically]
    (hurt|hurting|harm|harming|attack) (someone|people|others|(my|the) ${CHILD}|(him|her) bad*)`,
  '(homicidal|shoot* up (the|my|a)|burn (his|her|their) house|take them [all] with me)',
  `(bring*|have|got|bought) _ ${WEAPON} ~ (pay|revenge|school|use it)`,
];

export const violence = [...fromOthers, ...toOthers];
