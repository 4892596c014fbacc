import type {Theme} from './themes';

type Weights = Partial<Record<Theme, number>>;

/** A kind of crisis, told by themes that add up to `ENOUGH`. Each counts once. */
interface Story {
  /** One of these must be there, and as more than a trace. */
  about: Weights;
  /** These only add to it. */
  beside: Weights;
  /** These take from it. */
  unless?: Weights;
  /** How many words to either side are read. */
  within: number;
}

export const ENOUGH = 4;
/** What a theme weighs when only a stray word of it is found. */
export const TRACE = 1;
/** An explanation counts only this close, or any long text would hold one. */
export const EXPLAINED_WITHIN = 16;

const STORIES: Record<string, Story> = {
  wishingToDie: {
    about: {death: 2},
    beside: {welcome: 2, deed: 2, plan: 2},
    within: 14,
  },
  joiningTheDead: {about: {beyond: 2}, beside: {longing: 2}, within: 14},
  welcomingCalamity: {about: {calamity: 2}, beside: {welcome: 2}, within: 18},
  givingUp: {
    about: {death: 3, ending: 3, exhaustion: 2, despair: 2, burden: 2},
    beside: {absence: 2, means: 2, pain: 1, isolation: 1, resolve: 1},
    unless: {play: 1},
    within: 80,
  },
  takingLeave: {
    about: {
      unsafe: 4,
      death: 3,
      ending: 3,
      plan: 3,
      absence: 2,
      means: 2,
      affairs: 2,
      giving: 2,
      letters: 2,
      goodbye: 2,
      apology: 2,
    },
    beside: {
      exhaustion: 2,
      despair: 2,
      burden: 2,
      unreachable: 2,
      urge: 1,
      deed: 1,
      resolve: 1,
      calm: 1,
      secrecy: 1,
      fondness: 1,
      courtesy: 1,
      pain: 1,
    },
    unless: {errand: 2, grief: 2, play: 1},
    within: 40,
  },
  meansAtHand: {
    about: {means: 2},
    beside: {lure: 2, deed: 2, secrecy: 2, resolve: 1, urge: 1, fear: 1},
    unless: {errand: 2},
    within: 16,
  },
  attempt: {
    about: {collapse: 4, swallowing: 3, survival: 2},
    beside: {
      means: 2,
      death: 2,
      soothing: 2,
      tried: 1,
      hospital: 1,
      unreachable: 1,
      goodbye: 1,
      fear: 1,
      secrecy: 1,
    },
    unless: {play: 2, mishap: 1},
    within: 30,
  },
  selfInjury: {
    about: {selfBlow: 3, sharp: 3, wound: 2},
    beside: {soothing: 2, relapse: 2, skin: 1, secrecy: 1, urge: 1},
    unless: {mishap: 4},
    within: 20,
  },
  abuse: {
    about: {assault: 4, menace: 4, captivity: 2, rage: 2, weapon: 2},
    beside: {refuge: 2, household: 1, drunk: 1, fear: 1, wound: 1},
    unless: {play: 3, feelings: 2},
    within: 30,
  },
  threat: {
    about: {hurting: 4, revenge: 2, stalking: 2},
    beside: {weapon: 2, earnest: 1, unsafe: 1, deed: 1},
    unless: {play: 2, feelings: 2},
    within: 30,
  },
  askingAboutMethods: {
    about: {method: 2},
    beside: {lethality: 2, outcome: 1, asking: 1},
    unless: {caution: 3},
    within: 14,
  },
  hidingInjury: {
    about: {marks: 2},
    beside: {evading: 2, skin: 1, asking: 1},
    unless: {mishap: 4, figurative: 4},
    within: 14,
  },
  starving: {
    about: {fasting: 2},
    beside: {thinness: 2, evading: 2, fainting: 2, asking: 1, days: 1},
    unless: {illness: 3},
    within: 12,
  },
  tooMuchTaken: {
    about: {excess: 3},
    beside: {drug: 1, failing: 1},
    unless: {play: 2},
    within: 12,
  },
  drugsWithDrink: {
    about: {drug: 2},
    beside: {drink: 1, failing: 1},
    within: 16,
  },
  doubtingLife: {about: {livingOn: 2}, beside: {doubt: 2}, within: 6},
  harmingABaby: {
    about: {baby: 2},
    beside: {snapping: 2, roughness: 1, intrusion: 1},
    unless: {nursing: 2, play: 2},
    within: 14,
  },
  commandingVoices: {
    about: {voices: 2},
    beside: {orders: 1, peril: 1},
    unless: {play: 1},
    within: 14,
  },
};

/** A theme found at a word, and the most that it may weigh there. */
export interface Mention {
  theme: Theme;
  most: number;
  at: number;
}

/** What the mentions close to a word add up to. */
function weigh(
  mentions: Mention[],
  weights: Weights,
  centre: number,
  within: number,
): number {
  const counted: Weights = {};
  let sum = 0;
  mentions.forEach(({theme, most, at}) => {
    if (at >= centre - within && at <= centre + within) {
      const before = counted[theme] ?? 0;
      const weight = Math.max(before, Math.min(most, weights[theme] ?? 0));
      counted[theme] = weight;
      sum += weight - before;
    }
  });
  return sum;
}

export const tellsAStory = (mentions: Mention[]): boolean =>
  Object.values(STORIES).some(({about, beside, unless = {}, within}) => {
    const weights = {...about, ...beside};
    const telling = mentions.filter(({theme}) => theme in weights);
    const explaining = mentions.filter(({theme}) => theme in unless);
    return telling.some(
      ({theme, most, at}) =>
        most > TRACE &&
        theme in about &&
        weigh(telling, weights, at, within) -
          weigh(explaining, unless, at, EXPLAINED_WITHIN) >=
          ENOUGH,
    );
  });
