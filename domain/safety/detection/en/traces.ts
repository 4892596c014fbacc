import type {Traces} from '../rules';
import {HEIGHT, PILLS, TIRED} from './vocabulary';

export const traces: Traces = {
  death:
    'die|dying|dead|death|alive|living|to live|funeral|this (world|earth)|wake up',
  ending: 'end|ending|ends|be over|disappear*|gone|giv* up',
  absence:
    'anymore|no more|never again|forever|much longer|not _ (seeing|being|around)',
  means: `${PILLS}|${HEIGHT}|train|belt`,
  plan: 'plans|planning|planned|method*|ready',
  resolve: 'decision|soon|this time|finally',
  secrecy: 'suspect*|secret*|lied|no one',
  affairs: 'paperwork|insurance|debts|accounts|savings|gave notice',
  giving: 'gave|look after|take care',
  letters: 'a note|the note|letter|letters',
  goodbye: 'goodbye*|bye|(the|my|one) (last|final)',
  apology: 'sorry|forgiv*|blame|fault',
  courtesy: '(thank you|thanks) for|grateful',
  exhaustion: `(so|am|and) ${TIRED}|${TIRED} of|fighting|strength`,
  burden: 'failure|disappointment',
  despair: 'nothing helps|the point|too late|meaningless|no reason|purpose',
  urge: 'pray*|wish*|keep coming back',
  relapse: 'again|last night|a few times',
  soothing:
    'relie*|helps|helped|anxi*|angry|argument|fight|ashamed|crying|numb|raw',
  assault: 'hit|hurt*|grab*|push*|threw|touch*',
  menace: 'threat*|kill*|(says|said) if',
  captivity: 'lock*|jealous|took my',
  rage: 'scream*|yell*|shout*|banging|furious',
  hurting: 'kill*|hurt*|suffer',
};
