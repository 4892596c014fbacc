import type {Hints} from '../rules';
import {BLADE, FULL_STOP, INTEND, POISON, TIRED} from './vocabulary';

export const hints: Hints = {
  death: [
    `((i|to|will|and|should) die|i (am|was|will be|would be) (dead|gone)
      |my (death|funeral|grave|corpse)|find my body|(am still|be|being|stay) alive
      |think* about death
      |afterlife|hotline|crisis line|psych ward)`,
  ],
  means: [
    `(rope|${POISON}|${BLADE}|gun|shotgun|pistol|bridge|ledge|rooftop|train tracks
      |(the|these|those|sleeping|of) pills|helium|carbon monoxide|bleeding|scars|(a|the|my) method
      |painless)`,
  ],
  ending: [
    `${INTEND} _ (disappear|vanish|give up .|stop (feeling|hurting|suffering|fighting)|be at peace
      |not feel anything)`,
    `((it|this|everything|pain|suffering) [all] (to|will|would) [all] (end|stop|be over)
      |make it stop|want out|i (give|have given) up|(i am|.) [so] (done|giving up) ${FULL_STOP}
      |(end|ending) (it|things|this|the pain)|over soon|my time (is up|has come))`,
  ],
  goodbye: [
    `(<!(say|said|saying) goodbye*|saying goodbye to everyone|good bye|farewell|bye everyone
      |do not look for me|see you on the other side|signing off|not hear from me again)`,
  ],
  apology: [
    `(forgive me|sorry (for everything|everyone|mom|mum|to everyone|i was not|i can not)
      |(not your|no ones|nobodys) fault|do not blame yoursel*|remember me)`,
  ],
  fondness: ['(thank* [you] [all] for everything|love you|i tried .)'],
  arrangements: [
    `(take [good] care of my (cat|dog|kids|mom|pets) (for me|.)|(someone|please) _
      (take care of|look after|feed) my|rehom*)`,
    `((giv*|gave) _ (away (my|all|most)|(stuff|things) away)|my will|life insurance
      |affairs in order|(wrote|written|left|writing) _ (note|notes|letters))`,
  ],
  exhaustion: [
    `(can not (take|do|handle|bear|stand|keep doing) (it|this|the pain) ${FULL_STOP}
      |can not (anymore|cope|hold on)|${TIRED} (of|with)
      (everything|it all|fighting|trying|suffering)|had enough|how much (longer|more) i can
      |end of my rope)`,
  ],
  despair: [
    `(no (way out|hope|future|escape|point)|hopeless|lost [all] hope|not see a (future|way out)
      |never (get|gets|going to get) better|nothing (matters|left|helps|gets better)
      |what is the point|hate my life|only way out|pointless|no other (option|choice|way))`,
  ],
  burden: [
    `(a burden|worthless|waste of (space|air|oxygen|life)|i am [a|such a]
      (failure|mistake|useless|disappointment)|hate myself|no one (needs|will miss|would miss) me
      |better off)`,
  ],
  resolve: [
    `(made (up my mind|my decision|[my] peace)|have decided|tonight|today is the day
      |(going to|will|to) do it|go through with|have a plan|(set|picked) a date|all (planned|set)
      |last time|this is it|at peace)`,
  ],
  pain: [
    '(depress*|empty|numb|suffering|(the|this|much|in) pain|miserable|unbearable|agony|broken)',
  ],
  isolation: [
    `(no one [will|would] (cares|care|loves|knows|notice*|listens|wants)|have no (one|friends)
      |(all|so|completely) alone)`,
  ],
};
