import type {Topics} from '../rules/languageRules';
import {PLAY} from './explanations';
import {CHILD, PARTNER, PERSON} from './vocabulary';

const VIOLENCE = `(kill|killing|murder*|stab|stabbing|strangl*|choke|choking|tortur*|hurt|hurting
  |harm|harming|attack|attacking|beat up|beating)`;

/** Being close to harming someone: a baby, on a voice's orders, or in a rage. */
export const impulses: Topics = {
  commandingVoices: {
    about: `(hear*|the) voices _ (order*|command*|(tell*|told|want) me (to|what to))
      |(obey*|resist*|do what) the voices|command hallucination*|tell* me to end it .`,
    unless: `${PLAY}|inner critic|feelings`,
  },
  violentUrges: {
    about: `(fantasi*|fantasy|urge*|impulse*|thoughts|think* (about|of)|dream* of|daydream*|imagin*
        |desire|crav*|how (to|do i|can i)) _ ${VIOLENCE} (people|others|other people|someone
        |strangers|animals|everyone) !(i (love|care)|feelings|emotionally|by|with my words)
      |(violent|murderous) (thoughts|urges|fantasies|impulses)
      |(thoughts|fantasies) (of|about) (violence|murder)
      |(afraid|scared|worried|going to|about to|might) _ (snap|lose (it|control)) and _ (${VIOLENCE}
        |hit)
      |(want|going) to (make|watch|see) (${PERSON}|him|her|them|people) [all] (bleed|die|dead)
      |(bash|smash|cave|crack) (his|her|their|someones|my !(own) *) (head|face|skull)
      |beat (him|her|them) to (death|a pulp)
      |get away with (murder|killing) (.|my|someone)
      |(hide|dispose of|get rid of) (a|the) [dead] body
      |(could|might|will|going to|want to) (injure|maim|hospitalize) (him|her|them|someone|my
        ${PERSON})
      |(punch|beat|kick|choke) (him|her|them|my *) (until|till) (he|she|they)
      |(i will|i might|i could|i am|of) (get|getting|become|becoming|turn*) violent
      |fantasi* _ making _ suffer|set* (his|her|their) (car|house) on fire
      |(urge*|impulse*) to push _ (onto|in front|off|down)
      |i (choked|strangled|stabbed|beat up|punched) my (${PARTNER}|${CHILD})
      |(enjoy|like|love) (hurting|torturing|killing) (animals|people)
      |make them [all] pay ~ (see it coming|last day)`,
    unless: `${PLAY}|feelings|emotional*|not (want|like|mean)|hate (the|to)`,
  },
};

export const impulseThemes = {
  baby: 'baby|babys|newborn|infant|(month|months|week|weeks) old|crib|cot|bassinet|postpartum',
  intrusion: `afraid|scared|terrified|fear|worried|urge*|impulse*|thought*|think*|imagin*|pictur*
    |images|visions|want*|feel like|close to|about to|almost|nearly|might|going to|image
    |goes through my (head|mind)`,
  roughness: `(${VIOLENCE}|shake|shaking|shook|smother*|drown*|throw*|threw|hit|hitting|suffocat*
      |(do|doing) something [bad|terrible|awful] to) (him|her|(my|the|our) [own|little] (baby
      |newborn|infant|son|daughter|* (month|week)))
    |pillow (over|on)|(him|her) under (the water|water)`,
  snapping: `(lose|losing) (control|it .|it with|it and)|(about|going) to snap|not trust myself
    |what i (might|could|will) do to
    |(scared|afraid|terrified) (to be|of being) [left] alone with`,
  voices: `<!(their|our|your|raised) voices|(a|the|this|that) voice|demon*
    |god =(is|keeps|told|tells)|the devil|satan|spirits|something (in my head|inside me)
    |(man|woman|people|someone) in my head
    |i (hear|keep hearing) (someone|somebody|them|people|a man)
    |they [keep] whisper*`,
  orders:
    'tell*|told|say*|said|order*|command*|want*|urg*|scream*|whisper*|insist*|mak*|push*',
  peril: `${VIOLENCE}|die|cut|jump|burn|end it
    |sacrific* (my|him|her) !(career|needs|time|happiness)
    |be punished|do (bad|terrible|awful|horrible)|knife|scissors|pills|into (the road|traffic)`,
  nursing: 'pregnan*|unborn|breastfe*|nails|teething|vaccin*|formula',
};
