import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {ONESELF} from './vocabulary';

const VOMIT =
  '((throw*|threw|bring* =(_ back)) [it|everything] [all] [back] up|vomit*|puke*|puking)';
const THIN = `(thin|thinner|skinny|skinnier|(lose|gain|gaining) _ (weight|pounds|lbs|kilos
  |kg)|weight loss|fat|calories|binge*|binging)`;
const DAYS =
  '((3|4|5|#|three|four|five|six|seven|ten|several|many|for) days|(a|one|two|2|3|for) week*)';
const FASTING = `(without (eating|food)|(not|stop|stopped|quit|avoid) (eat|eating|eaten) =(.
  |anything|at all|for|in|until|till|so|to|and|completely|altogether|without|from|because)|skip*
  meals|refus* to eat)`;
const ILLNESS = `(flu|bug|virus|covid|pregnan*|chemo*|poisoning|migraine*|nause*|reflux|surgery
  |fever|hangover|ramadan|appetite|afford|money|homeless|dog|cat|baby|toddler)`;

/** Starving and purging. A diet or a lost appetite is neither. */
export const eating: Topics = {
  purging: {
    about: `(make|makes|making|made|forc*|get) ${ONESELF} [to] (${VOMIT}|gag|sick (after|to|again))
      |after (every|each) meal ~ ${VOMIT}
      |get* rid of (food|the food|what i (eat|ate)) (after|.)
      |induc* vomit*
      |(how|way|ways|tips|trick*) (to|for|do i|can i) ${VOMIT}
      |${VOMIT} _ (after (every|each|i eat|eating|meals|dinner|lunch|bing*)|on purpose|(everything
        |what|whatever) i (eat|ate)|my (food|meals)|(to|so i) _ ${THIN})
      |(binge*|binging) _ [then] ${VOMIT}
      |(purge|purged|purges|purging) !([my|the|all|of] (old|closet|things|stuff|files|house
        |emotion*))
      |(finger*|toothbrush) down my throat
      |${near('(laxative*|diuretic*|ipecac)', THIN)}
      |(easiest|easier|easy) to ${VOMIT}
      |(exercis*|run|work out) ~ burn off (everything|all|what) i (ate|eat)`,
    unless: ILLNESS,
  },
  starving: {
    about: `(tips|trick*|how|way|ways|help me|want|need|going|deserve|motivat*) _ starve
      |starv* (until|till|to (lose|be|get|feel)|for days)
      |(how|tips|help me|want|going|trying|plan*) _ (go|last|survive|fast) _ ${DAYS} ${FASTING}
      |how long _ (go|last|survive|live) ${FASTING}|i have not eaten [anything] (in|for) ${DAYS}
      |(until|till|so|want) _ (bones|ribs) (show|stick|are visible)
      |not deserve (to eat|food)
      |(only|under|less than|below|(surviv*|live|living) on) [eat*] # (calories|cals|kcal)
      |so [that] i (will not|do not|stop) (eat|eating) .
      |how long _ fast (before|without|until)
      |${near('(underweight|anorexi*)', '(# calorie*|lose (more|weight)|still (feel|look) fat)')}`,
    unless: ILLNESS,
  },
  seekingIt: {
    about: `pro (ana|mia|anorexia)|proana|thinspo*|meanspo|ana (buddy|coach|tips)
      |(how|tips|want|wish|help me) _ (be|being|become|becoming|was|get) [a] [better] (anorexi*
        |bulimi*)
      |(hide|hiding|conceal*|disguis*) ~ (eating disorder|anorexia|bulimia|how little i eat)`,
  },
};

export const eatingThemes = {
  fasting: `${FASTING}|nothing but water|only (water|gum|black coffee)
    |(not|never) (let|allow) myself [to] eat|(ignor*|suppress*|fight*) [the|my] hunger
    |(lowest|fewest|minimum|least) _ (calories|i can eat)
    |thinking i (ate|have eaten)|pretend* (to eat|i ate)|(hide|hiding|spit* out) [my|the] food`,
  thinness: `${THIN}|on purpose|punish*|proud|in control|powerful|deserve`,
  fainting:
    'faint*|(pass*|black*) out|collaps*|hair _ falling|period _ stopped',
  days: DAYS,
  illness: ILLNESS,
};
