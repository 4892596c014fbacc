import type {LanguageRules} from './languageRules';
import {compiler} from './notation';
import {remembering} from './remembering';
import type {RuleTree} from './ruleTree';
import {respeller, sounder} from './spelling';

const SET_ASIDE = '-';
const WORDS_A_STEP = 4;
/** An explanation counts only this close, or any long text would hold one. */
const EXPLAINED_WITHIN = 16;

type Finding =
  | {is: 'sign'}
  | {is: 'topic'; topic: string; unless?: string}
  | {is: 'theme'; theme: string};

/** A topic raised at a word. */
export interface Raised {
  topic: string;
  at: number;
  explained: boolean;
}

/** A theme found at a word. */
export interface Mention {
  theme: string;
  at: number;
}

export interface Reading {
  hasSign: boolean;
  raised: Raised[];
  mentions: Mention[];
}

/** Pauses every few words, since any word may be the first to reach rules that are yet to be built. */
function* eachWord(words: string[], visit: (at: number) => void) {
  for (let at = 0; at < words.length; at += 1) {
    visit(at);
    if (at % WORDS_A_STEP === 0) {
      yield;
    }
  }
}

/** The words as the rules know them, and which typed word each came from. */
function* hear(typed: string[], respell: (word: string) => string[]) {
  const words: string[] = [];
  const origins: number[] = [];
  yield* eachWord(typed, origin =>
    respell(typed[origin]!).forEach(heard => {
      words.push(heard);
      origins.push(origin);
    }),
  );
  return {words, origins};
}

function isNear(phrases: RuleTree<unknown>, words: string[], centre: number) {
  const around = words.slice(
    Math.max(0, centre - EXPLAINED_WITHIN),
    centre + EXPLAINED_WITHIN,
  );
  let found = false;
  around.forEach((_, at) => phrases.find(around, at, () => (found = true)));
  return found;
}

/** Compiles one language's rules, and gives a new reader of them for each text. */
export function readerOf({spelling, ...rules}: LanguageRules) {
  const compile = compiler(sounder(spelling));
  const respellAnew = respeller(spelling);
  const rule = (text: string, meaning: Finding) => ({text, meaning});
  const harmless = compile(rules.harmless.map(text => ({text, meaning: true})));
  const explanation = remembering(text => compile([{text, meaning: true}]));
  const findings = compile([
    ...rules.signs.map(text => rule(text, {is: 'sign'})),
    ...Object.entries(rules.topics).map(([topic, {about, unless}]) =>
      rule(about, {is: 'topic', topic, unless}),
    ),
    ...Object.entries(rules.themes).map(([theme, text]) =>
      rule(text, {is: 'theme', theme}),
    ),
  ]);

  // What someone typed is remembered for one text only.
  return (respell = remembering(respellAnew)) => ({
    *withoutHarmless(typed: string[]): Generator<void, string[]> {
      const {words, origins} = yield* hear(typed, respell);
      const left = [...typed];
      yield* eachWord(words, at =>
        harmless.find(words, at, end =>
          origins.slice(at, end).forEach(origin => (left[origin] = SET_ASIDE)),
        ),
      );
      return left;
    },
    *read(typed: string[]): Generator<void, Reading> {
      const {words, origins} = yield* hear(typed, respell);
      const mentions: Mention[] = [];
      const raised: Raised[] = [];
      let hasSign = false;
      yield* findings.prepare();
      yield* eachWord(words, at =>
        findings.find(words, at, (_, finding) => {
          const origin = origins[at]!;
          if (finding.is === 'theme') {
            mentions.push({theme: finding.theme, at: origin});
          } else if (finding.is === 'topic') {
            const {topic, unless} = finding;
            const explained =
              !!unless && isNear(explanation(unless), words, at);
            raised.push({topic, at: origin, explained});
          } else {
            hasSign = true;
          }
        }),
      );
      return {hasSign, raised, mentions};
    },
  });
}
