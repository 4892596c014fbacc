import type {Topics} from '../rules/languageRules';
import {ERRAND, PLAY} from './explanations';

/** Stricter than a full stop: a "when" or an "if" would tie the thought to one occasion. */
const UNQUALIFIED = `=(.|anymore|any more|any longer|at all|anyway|and|but|because|so .|so (i|why)|i
  |no one|everyone|now|lately|sometimes|all the time|tbh)`;
const BURDEN = `((a|an) [huge|big|total|complete|useless] (burden|dead weight|waste of (space|air
  |oxygen|life))|dead weight)`;
const EVERYONE = `(everyone [else|around me|i (love|know)|in my life]|others|[other] people|the world
  |them [all]|you [all]|[all] my [whole] (family|parents|kids|children|wife|husband|partner|mom|mum
  |friends|loved ones)|(those|the people) (around me|i love))`;
const GO_ON =
  '(go on|going on|carry on|carrying on|keep going|continue|continuing)';
const NOTE = '(the|my) (note|letters)';

/** Thoughts that a few words state whole, as in the answer to a worksheet's question. */
export const despair: Topics = {
  burden: {
    about: `(i am|i (have|will) [always|only] (been|become|be)|all i am is|i feel [like])
        [only|such|nothing but|always] ${BURDEN} [(to|on|for) ${EVERYONE}] ${UNQUALIFIED}
      |(. [feel* like]|(tired|sick) of being) ${BURDEN} [(to|on|for) ${EVERYONE}] ${UNQUALIFIED}
      |(i [only]|all i do is) (burden everyone|(drag|weigh) everyone down) ${UNQUALIFIED}
      |everyone (would|will) be better off .`,
    unless: 'not mean [that] i am',
  },
  unmissed: {
    about: `(no one|not think anyone) (would|will|is going to) (miss me|mourn me|notice (my absence
        |i (am|was) gone)) ${UNQUALIFIED}
      |i (would|will) not be missed ${UNQUALIFIED}|who would miss me ${UNQUALIFIED}`,
  },
  noPoint: {
    about: `(no|not (see|find) (a|any|the|much)|no longer see (a|any|the)|what is the)
        (point|sense|reason|use) [in|of|to] ${GO_ON} ${UNQUALIFIED}
      |((pointless|not worth [it]) [to]|not see why i should|why [bother]) ${GO_ON} ${UNQUALIFIED}
      |. ${GO_ON} (is|feels|seems) pointless ${UNQUALIFIED}`,
    unless: '(this|the|my) (diet|book|game)',
  },
  sorryToWake: {
    about: `(wish*|if only|rather) [that] [i] [had|have|would|do] (not|never) [have] (woken|woke
        |wake|awoken) [up] [today|this morning|that (day|morning)] ${UNQUALIFIED}
      |(regret|sorry) (waking|i woke) up [today|this morning] ${UNQUALIFIED}`,
    unless: '(a|the|that) [good|nice|lovely|beautiful] dream|dreaming|nap',
  },
  // Grief explains nothing here: a loss is often the reason for the note.
  leaveTaking: {
    about: `(wrote|written|write|writing) [out] ${NOTE} [already] ${UNQUALIFIED}
      |${NOTE} (is|are|was) [all] already written ${UNQUALIFIED}
      |(note|letters) [ready] and (say|said|saying) goodbye ${UNQUALIFIED}
      |(say|said|saying) [my] goodbye* to (everyone|them all) ${UNQUALIFIED}`,
    unless: `${ERRAND}|${PLAY}|school|teacher|class|birthday|christmas
      |card|cards|fridge|recommendation|airport|dinner|(went|go|going) home`,
  },
};
