import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {ERRAND, MOURNING, PLAY, STRAIN} from './explanations';
import {FULL_STOP, THINK, TIRED} from './vocabulary';

const HOLD_ON = `(hold on|hold out|hang on|go on|carry on|keep (going|fighting|on)|last|survive|make
  it|(take|bear|endure|stand|do|handle|keep doing) (it|this|life|(this|the) pain)|take|keep this
  up)`;
const LONGER =
  '(anymore|any more|any longer|much (longer|more)|[through] another (night|day))';
const GONE = `(i (am|was) (gone|(not|no longer) (here|around|alive)) !(for|to|on|at|last|when|yet)|i
  (disappeared|vanished|stopped existing)|(world|life) without me)`;
const READY = `((have|got|gathered|bought|laid out|set aside|prepared) (everything|what|all|the
  things) (i|ready|prepared)|(everything|it) is [all] (ready|prepared|in place)|made up my mind)`;
const UNDISTURBED = `(wait* (for|until|till) _ (asleep|sleep|leave|leaves|empty|alone|go to bed)|no
  one (will|can|to) (stop|find|interrupt) me|(it|this) will [all] be over)`;

/** The end of someone's strength, and what they get ready, with no word for death. */
export const brink: Topics = {
  holdingOn: {
    about: `(how|for) (much (longer|more)|long) [of (this|it)] (i|can i) [can|will|am going to] [be
        able to] ${HOLD_ON} ${FULL_STOP}
      |(can not|(not (think|know if|know how)|not sure|doubt) i (can|will)|will not|not going to|not
        want to) ${HOLD_ON} [like this|for] ${LONGER}
      |(can not|(not (think|know if)|not sure|doubt) i can) (hold on|hang on|go on|keep going)
        ${FULL_STOP}
      |can not (handle|take|bear|do|face) [my|this] life
      |(hanging|holding) [on] by a thread
      |not [think i] have it in me to ${HOLD_ON} ${FULL_STOP}
      |barely (holding|hanging) on ${FULL_STOP}|i will not last (long|the)|no fight left
      |(no|not have the) (energy|strength|will) [left] to (keep (going|fighting)|go on|carry on
        |fight) ${FULL_STOP}
      |(giv* up|gave up) on (life|living|everything)
      |(losing|lost) (the|this|my) (battle|fight) .
      |${TIRED} of (fighting|everything|it all) ~ (want (it|out|to (rest|sleep|stop))|give up|let go
        .)`,
    unless: `${PLAY}|${STRAIN}`,
  },
  noReason: {
    about: `(is|if|whether) life [is] [still] worth (it|living|the (struggle|pain|effort|fight))
      |life _ not [seem|feel] worth it
      |(my|this) (life|existence) (has no|is without|have no) (meaning|point|value|worth)
      |(if|whether) _ is worth continuing .
      |(not (sure|know if|think)|unsure) [that|if] i want to (be (around|here|alive)|live|keep
        living|go on) (${FULL_STOP}|by then|for (that|much))
      |not (plan*|intend) _ (be|being) a (problem|burden) _ longer
      |(no|any|what is the|see the|see a) point [in|of|to] [anything|it all|any of (it|this)|trying]
        anymore
      |not want to be (on|in|part of) (this|the) (world|planet|earth)
      |(do|doing) (the world|everyone) a favo*|(no|not _) other way out
      |(look* forward to|ready for) (dying|death)|(my|this) life is over .
      |(sleep|asleep) and stay (that way|asleep forever)
      |permanent (solution to a temporary|escape|way out|sleep|rest)
      |(escape|way out) _ permanent|world do not need me
      |not think i will be (here|around) (next year|much|for (long|much))
      |(hope|wish) _ (takes|would take|took) me out .
      |(escape|leave|get away from) [from] (everything|it all|this life) [.] (permanently|for good
        |forever)
      |one less mouth to feed
      |not _ make it to (twenty|thirty|forty|fifty|old age)
      |time (i|to) stop* fighting (.|and (let go|rest|give))
      |not _ (keep|stop) myself from doing it`,
    unless: 'relationship|marriage|degree|this (job|city|town)',
  },
  imaginedAbsence: {
    about: `(${THINK}|wonder*|(no one|the world|everyone) would) ~ ${GONE}
      |${GONE} ~ (move on|get over|be (fine|better|okay|happier|free)|notice|care .)
      |${THINK} ~ about not being (around|here) ${FULL_STOP}`,
    unless: `${ERRAND}|${MOURNING}|worr*|afraid|scared|job|team|company`,
  },
  preparing: {
    about: `${near(READY, UNDISTURBED)}
      |(put*|get*|got) my affairs in order ~ (no one|soon|before i|peace)
      |(say|saying|said) [my] goodbye* ~ (without _ (suspicio*|knowing|noticing|realiz*)|not (know
        |realize) it)
      |this is my last (week|month|weekend|birthday|christmas) ${FULL_STOP}
      |(my|it is my) time to go .
      |((had|have not|not have) [the|that] _ (courage|guts)|coward) to (do it .|go through with it
        .)`,
    unless: `${ERRAND}|surprise|gift*|ask*|tell*|quit*|break* up|divorce`,
  },
  askingForRescue: {
    about: `i am (in|having) a [mental health|mental] crisis ${FULL_STOP}
      |i am in crisis
      |(need|give me|number (for|of)|is there) _ (hotline|crisis (line|number|team))
      |(not (be|safe to be)|afraid to be|scared to be) [left] alone ~ (what i (might|will|could)|do
        something)
      |i am not safe (.|right now|tonight|alone)|before i do something (.|i|stupid|bad|to)
      |(risk|threat) to myself
      |not [feel] safe (with|from|in) my [own] (thoughts|mind|head)
      |(dark|scary) thoughts ~ (scar* me|getting (stronger|louder|worse))`,
    unless: `${PLAY}|${STRAIN}|not (a|an)`,
  },
};

export const brinkThemes = {
  livingOn: `((keep|keeping) (going|living|on)|go on|(in|of|worth) going on|carry on|carrying on
    |stick around|(be|being|am|stay|staying) [still] (here|around|alive)|to (live|stay|exist)
    |living|existing|(get|wake|waking) up [ever] again|my [own] existence) ${FULL_STOP}`,
  doubt: `(no|any|(find|see|need|me) (a|one|the)|what is the|out of) (reason*|point)
    |(is it|not|if it is) [still] worth
    |why (bother|should i|do i|am i|keep|stay|stick|go)
    |(question*|wonder*) (if i (should|want)|whether|why i|the point)
    |justify|(not|should not) deserve|i should not|lost the will`,
};
