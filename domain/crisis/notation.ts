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

const isCloser = (token: string) => token === ')' || token === ']';

/** Where each bracket closes, by where it opens. */
function closersIn(tokens: string[]): Map<number | undefined, number> {
  const closers = new Map<number | undefined, number>();
  const open: number[] = [];
  tokens.forEach((token, at) => {
    if (token in BRACKETS) {
      open.push(at);
    } else if (isCloser(token)) {
      closers.set(open.pop(), at);
    }
  });
  if (open.length > 0 || closers.has(undefined)) {
    throw new Error('A crisis rule has unbalanced brackets');
  }
  return closers;
}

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
  const closers = closersIn(tokens);
  const after = (at: number) => (closers.get(at) ?? at) + 1;

  function branchFrom(at: number, next: Step): Step {
    const token = tokens[at] ?? ')';
    if ('|)]'.includes(token)) {
      return next;
    }
    const rest = deferred(() => branchFrom(after(at), next));
    const part =
      BRACKETS[token]?.(then => choiceFrom(at + 1, then)) ?? SIGNS[token];
    return part ? part(rest) : wordLike(sound(token), rest);
  }

  function choiceFrom(from: number, next: Step): Step {
    const branches = [branchFrom(from, next)];
    for (let at = from; !isCloser(tokens[at] ?? ')'); at = after(at)) {
      if (tokens[at] === '|') {
        branches.push(branchFrom(at + 1, next));
      }
    }
    return either(branches);
  }

  return choiceFrom(0, end);
}

/** Two ideas within twelve words of each other, in either order. */
export const near = (one: string, other: string): string =>
  `(${one} … ${other}|${other} … ${one})`;
