import {
  NO_MATCH,
  deferred,
  either,
  end,
  gap,
  numberAbove,
  where,
  wordLike,
  type Step,
} from './steps';

/** A part of a rule, waiting for what follows it. */
type Part = (next: Step) => Step;

const SIGNS: Record<string, Part> = {
  _: next => gap(3, next, '.'),
  '…': next => gap(12, next),
  '.': next => either([wordLike('.', next), wordLike(',', next)]),
  '#': next => numberAbove(5, next),
};

const peek =
  (offset: number, wanted: boolean) =>
  (inner: Part): Part =>
  next => {
    const {match} = inner(end);
    return where(
      (words, at) => (match(words, at + offset) !== NO_MATCH) === wanted,
      next,
    );
  };

const BRACKETS: Record<string, (inner: Part) => Part> = {
  '(': inner => inner,
  '[': inner => next => either([inner(next), next]),
  '=(': peek(0, true),
  '!(': peek(0, false),
  '<!(': peek(-1, false),
};

/**
 * Rules are phrases in ordinary spelling, without accents or apostrophes:
 *
 *     (a|b c)   one of these          word*   any ending
 *     [a|b c]   one of these or none  *ing    any beginning
 *     !(a|b)    not followed by       _       up to three words of the same sentence
 *     <!(a|b)   not preceded by       …       up to twelve words of any sentence
 *     =(a|b)    followed by           .       a pause, or either end of a sentence
 *     #         a number above five
 *
 * Nothing repeats without a bound, so matching takes time in step with the text.
 */
export function compile(
  rules: string[],
  sound: (word: string) => string,
): Step {
  const tokens = rules.join('|').match(/[a-z*]+|(?:<!|!|=)\(|\S/g) ?? [];
  let at = 0;

  function readChoice(): Part {
    let parts: Part[] = [];
    const branches = [parts];
    for (
      let token = tokens[at++];
      token && !')]'.includes(token);
      token = tokens[at++]
    ) {
      if (token === '|') {
        parts = [];
        branches.push(parts);
      } else {
        parts.push(readPart(token));
      }
    }
    return next =>
      either(
        branches.map(branch =>
          branch.reduceRight((rest, part) => deferred(() => part(rest)), next),
        ),
      );
  }

  function readPart(token: string): Part {
    return (
      BRACKETS[token]?.(readChoice()) ??
      SIGNS[token] ??
      (next => wordLike(sound(token), next))
    );
  }

  const choice = readChoice();
  if (at !== tokens.length + 1) {
    throw new Error('A crisis rule has unbalanced brackets');
  }
  return choice(end);
}

/** Two ideas within twelve words of each other, in either order. */
export const near = (one: string, other: string): string =>
  `(${one} … ${other}|${other} … ${one})`;
