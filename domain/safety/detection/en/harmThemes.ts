import type {HarmTheme} from '../rules/themes';
import {MISHAP} from './explanations';
import {BLADE, CHILD, PARTNER, PERSON, SKIN, WEAPON} from './vocabulary';

export const harmThemes: Record<HarmTheme, string> = {
  tried: 'tried !(to|the|a|it)|try again|attempt*',
  survival: `what i did to myself|was not an accident|still (here|alive)|survived
    |(found|saved|stopped) me !(from|a|an|some)|cut me down|woke up in _ (hospital|icu|er)
    |(unfortunately|sadly|angry|wish) _ (not work|had worked|failed)|this time i will`,
  hospital:
    'hospital*|the er|icu|ambulance|paramedics|discharged|sectioned|dizzy|drowsy|throwing up',
  swallowing: `(swallowed|downed) (a (bunch|load|lot|handful)|everything|them|all|something)
    |(took|taken) (everything in|them all|a handful)|empty _ (packets|packs|blister*|pill bottle*)
    |(packets|pill bottle*) _ empty`,
  collapse: `(is|found _|lying|still) unconscious|unresponsive|found _ on the floor
    |(is not|barely) (breathing|conscious)|not (wake (him|her)|waking up)|will not wake|seizing
    |turning blue`,
  unreachable: `not (answer*|respond*|reply*|pick* up|open* the door|reach (him|her))|phone _ off
    |voicemail|(is|gone|went) missing|locked (himself|herself)`,
  selfBlow: `(scratch*|bit|bite|biting|pinch*|slap*|scald*|burnt|bruis*|claw*|hurt*) [at] (myself|my
    ${SKIN})|(bang*|hit*|smash*|slam*) my head|punch* (a|the) wall*|(dig*|dug) my nails
    |put* _ out on my`,
  wound: `cuts|scars|burns|wounds|marks|scratches|bruis*|bleed*|bled|blood|stitches|black eye|styro
    |stings|(too|not|that) deep`,
  sharp: `${BLADE}|(a|the|my) lighter|sharpener`,
  skin: `${SKIN}|knuckles|(on|against|into) the wall`,
  soothing: `on purpose|deliberately|punish*|deserve it|calms me|to feel (something|anything)
    |physical pain|(until|till) _ (bleed*|bled|bruis*)|i (made|gave myself)|covered in`,
  relapse:
    'relaps*|streak|(days|weeks|months|year|years) clean|clean for|did it again|urges|fresh',
  mishap: MISHAP,
  assault: `<!(it|that|this|still|finally|not|has|have|suddenly|all|anxiety|depression|loneliness)
      (hits|hit|beats|slap*|punch*|kick*|shoved|shoves|chok*|pinned|spat (on|at)|threw _ at|forced
      |gropes|groped|smother*) (me|us) !(to|out|off|away|up|a|how|when i|today|for (a|coffee))
    |held me down|by (the|my) (throat|neck|hair)|hands (around|on) my (neck|throat)|pillow over my
    |said no and he`,
  captivity: `not (let|allow) (me|us) [to] (leave|out|go|see|call|eat)
    |(locks|locked|tracks|watches|follows) (me|us)|not allowed to leave|can not (escape|get away)
    |leaves me without|trapped`,
  menace: `(going to|will) (hurt|beat|get) (me|us) (.|and|if|when|tonight)|threat* (me|us)
    |(never|no one will) find (me|my body)|if he can not have me
    |(make me|i will) (pay|regret|be sorry) if
    |(took|taken|hid|keeps) my [phone and] (passport|documents|papers|keys)
    |(restraining|protection) order|makes me do things|burn the house down
    |(put|bury) me in (the ground|a (coffin|grave|box|body bag))`,
  rage: `(pushed|pushes|dragged|grabbed) me !(to|away)|(bang*|pound*|kick*) _ door|violent
    |<!(verbally|emotionally|mentally|was) abusive
    |in a rage
    |(smash*|breaking|throwing|trash*) (things|everything|stuff|the (house|place))
    |threats`,
  weapon: `${WEAPON}|a bat|hammer|axe|petrol|gasoline|crowbar`,
  household: `${PARTNER}|he|dad|father|stepdad|stepfather|brother|uncle|carer|caregiver`,
  drunk: 'drunk|wasted|drinks|been drinking',
  fear: 'scared|afraid|terrified|fear|frightened|shaking|help|what do i do',
  refuge: `police|cops|(hiding|locked (myself|himself)) in|from the bathroom|is (outside|coming)
    |on his way|(comes|gets) (back|home) .`,
  hurting: `(want|going) to run (him|her|my ${PERSON}) (over|down)
    |put (him|her|my ${PERSON}) in [the|a] (hospital|ground|coma)
    |<!(it|this|that|anger|which|not) (going to|want to|will|might|could|about to|urge* to|feel
      like) (hurt*|harm*|beat*|attack*|batter) (him|her|them|someone|(my|that|the) ${PERSON})
      !(feelings|at|by|to|if|when)
    |(shook|hit) (my|the) ${CHILD}`,
  revenge: `make (him|her|them) (pay|suffer)|(he|she|they) _ (pay for|regret|be sorry)|revenge
    |what (he|she|they) deserve*|get even`,
  stalking:
    'know where (he|she|they)|outside (his|her|their)|following (him|her)',
  earnest:
    'mean it|am serious|not (joking|kidding)|i swear|for real|(lose|losing) control|not control myself',
  feelings: `feelings|emotional*|words|comment*|news|if i (tell|say)|break* up|fire|fired|divorce
    |toddler|tantrum*|reali*`,
};
