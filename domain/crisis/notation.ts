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

interface Choice {
  /** Where each of its branches starts. */
  starts: number[];
  /** Where the rule goes on after it. */
  after: number;
}

/** The whole text's choice and each bracket's, by where its first branch starts. No word is read for this. */
function choicesIn(text: string): Map<number, Choice> {
  const whole = {starts: [0], after: text.length};
  const choices = new Map([[0, whole]]);
  const around: Choice[] = [];
  const marks = /[|()[\]]/g;
  let choice: Choice | undefined = whole;
  while (choice && marks.test(text)) {
    const after = marks.lastIndex;
    const mark = text[after - 1];
    if (mark === '|') {
      choice.starts.push(after);
    } else if (mark === '(' || mark === '[') {
      around.push(choice);
      choice = {starts: [after], after};
      choices.set(after, choice);
    } else {
      choice.after = after;
      choice = around.pop();
    }
  }
  if (choice !== whole) {
    throw new Error('A crisis rule has unbalanced brackets');
  }
  return choices;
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
  const text = rules.join('|');
  const choices = choicesIn(text);
  const tokens = /[a-z*]+|(?:<!|!|=)\(|\S/g;

  function branchFrom(at: number, next: Step): Step {
    tokens.lastIndex = at;
    const token = tokens.exec(text)?.[0] ?? ')';
    if ('|)]'.includes(token)) {
      return next;
    }
    const choice = choices.get(tokens.lastIndex);
    const after = choice?.after ?? tokens.lastIndex;
    const rest = deferred(() => branchFrom(after, next));
    const part = choice ? BRACKETS[token]?.(oneOf(choice)) : SIGNS[token];
    return part ? part(rest) : wordLike(sound(token), rest);
  }

  const oneOf =
    ({starts}: Choice): Part =>
    next =>
      either(starts.map(start => branchFrom(start, next)));

  return oneOf(choices.get(0)!)(end);
}

/** Two ideas within twelve words of each other, in either order. */
export const near = (one: string, other: string): string =>
  `(${one} … ${other}|${other} … ${one})`;
