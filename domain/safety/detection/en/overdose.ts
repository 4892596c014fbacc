import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {PLAY} from './explanations';
import {FULL_STOP, PILLS} from './vocabulary';

const DRUG = `(${PILLS}|pill|medicine|drops|drugs|heroin|coke|cocaine|meth|molly|mdma|ecstasy
  |ketamine|opioid*|opiate*|percocet|methadone|adderall|sedatives)`;
const TOOK =
  '(took|taken|swallowed|popped|snorted|injected|shot up|did|used|downed)';

/** A body in danger: too much taken, now or before, a withdrawal, or a risk run on purpose. */
export const overdose: Topics = {
  underWay: {
    about: `${TOOK} [way|far] (too (much|many)|a lot more|triple|(three|four|five|ten|#) times) _
        (${DRUG}|dose)
      |(overdid|went overboard) _ ${DRUG}
      |(lost count of|not (know|remember)) how many _ i [have] (took|taken|swallowed)
      |(lips|face) (are|is|turn*|going|went) [turning|going] (blue|grey|gray)
      |(vomiting|throwing up|coughing up) blood|alcohol poisoning`,
    unless: `${PLAY}|years ago|vitamin*`,
  },
  toldPlainly: {
    about: `(took|taken|swallowed|downed) [about|like|around|over] (six|seven|eight|nine|ten|eleven
        |twelve|*teen|sixty|hundred|a (dozen|hundred)|dozens) [of] [my|her|his|the] [sleeping]
        ${PILLS} !((a|per|each|every) day|daily)
      |(took|taken|swallowed|downed) _ ${PILLS} (to|so [that] i (would|could|do|will)) (feel nothing
        |not (feel [anything|a thing]|wake up)|stop feeling|never wake up|make it all stop)
        ${FULL_STOP}`,
    unless: 'vitamin*|antibiotic*|as (prescribed|directed)|dentist',
  },
  withdrawal: {
    about: near(
      '(withdrawal*|withdrawing|detox*|(quit|stopped|without) (drinking|a drink)|cold turkey)',
      '(seizure*|convuls*|hallucinat*|(seeing|hearing) things|bugs (on|under|crawling)|delirium)',
    ),
  },
  courtingDeath: {
    about: `russian roulette
      |(hope|hoping|wish*|pray*|(drink*|use|using) (until|till)) [that] _ (kill me|kills me|i die|(i
        |to) get (shot|killed|hit by)|die in my sleep|i crash|my heart (stops|gives out))
      |(stop*|skip*|quit|refus*) _ (insulin|dialysis|chemo*|heart ${PILLS}) ~ (on purpose|let (it
        |nature)|not care|be over|so i)
      |(driv*|drove|speed*) ~ not care if i (crash|make it)
      |(going to|will|want to|might) [probably] crash my car`,
    unless: PLAY,
  },
};

export const overdoseThemes = {
  excess: `${TOOK} _ (too (much|many)|(way|much|far) more|double|a (bunch|handful)|something .)
      !(time|on|work|money|days|classes|things|times|of my time)
    |(finished|emptied|downed) (the|a|my) [whole] (bottle|box|pack*) of _ (with|and)
    |(one|a|another) [pill] every (few|five|ten|5|#|couple) [of] minutes
    |(way|much|far) more _ than (i (need|should|am supposed)|prescribed)`,
  drug: DRUG,
  drink: 'alcohol|vodka|whiskey|wine|booze|liquor|rum|gin|tequila|beers',
  failing: `(can not|barely|hard to|struggling to|trouble) (breath*|stay* awake|keep* my eyes|stand
      .|stand up|move|see straight|feel my)
    |breathing _ (slow*|shallow|weird)|(pass*|black*) out|fading|nodding off|chest (hurts|pain*)
    |heart _ (slow*|stop*|exploding)|seizure*|foaming|(getting|so|very) (sleepy|drowsy|cold)
    |(everything|room) is (spinning|blurry|going)|gurgling|not (respond*|wake|waking)|fuzzy|slurring`,
};
