import {TO_ITEMS, filterOf, itemsPickedBy, split} from './fhirPath';

// Published totals ask whether questions were answered, and how many. Any other condition is unknown here.

export interface Facts {
  /** The items that can hold an answer. */
  answerable: string[];
  /** The questions that have one. Any other may or may not. */
  answered: string[];
  definitionOf(variable: string): string | undefined;
  /** Whether this is the weight of an answered question, or a sum of such weights. */
  hasValue(expression: string): boolean | undefined;
}

const TO_ANSWERS =
  /^(answer(\.value(Coding(\.code)?)?)?|where\(answer\.exists\(\)\))$/;

const COMPARISONS: Record<string, (count: number, to: number) => boolean> = {
  '=': (count, to) => count === to,
  '!=': (count, to) => count !== to,
  '>': (count, to) => count > to,
  '>=': (count, to) => count >= to,
  '<': (count, to) => count < to,
  '<=': (count, to) => count <= to,
};

/** The items whose answers a path leads to. */
function itemsAnsweredIn(path: string, {answerable}: Facts) {
  const steps = split(path, '.');
  const end = steps.findIndex(
    step => !TO_ITEMS.test(step) && !filterOf(step, answerable),
  );
  return end > 0 && TO_ANSWERS.test(steps.slice(end).join('.'))
    ? itemsPickedBy(steps, answerable)
    : undefined;
}

function countOf(expression: string, facts: Facts): number | undefined {
  const definition = facts.definitionOf(expression);
  if (definition !== undefined) {
    return countOf(definition, facts);
  }
  const [, path = ''] = /^(.*)\.count\(\)$/.exec(expression) ?? [];
  const items = itemsAnsweredIn(path, facts);
  return items?.every(id => facts.answered.includes(id))
    ? items.length
    : undefined;
}

/** True, or else unknown: no answer is known to be missing. */
const exists = (subject: string, facts: Facts) =>
  itemsAnsweredIn(subject, facts)?.some(id => facts.answered.includes(id)) ||
  facts.hasValue(subject) ||
  undefined;

const not = (truth?: boolean) => (truth === undefined ? undefined : !truth);

/** Whether a compacted condition holds. Undefined if that depends on more than these facts. */
export function truthOf(test: string, facts: Facts): boolean | undefined {
  // These bind no tighter than `or`, so no part of the condition can decide it.
  if (['xor', 'implies'].some(word => split(test, word).length > 1)) {
    return undefined;
  }
  for (const word of ['or', 'and']) {
    const parts = split(test, word);
    if (parts.length > 1) {
      const truths = parts.map(part => truthOf(part, facts));
      const deciding = word === 'or';
      if (truths.includes(deciding)) {
        return deciding;
      }
      return truths.includes(undefined) ? undefined : !deciding;
    }
  }
  const [, counted = '', sign = '', to] =
    /^(.*?) ?([<>!]?=|[<>]) ?(\d+)$/.exec(test) ?? [];
  if (to !== undefined) {
    const count = countOf(counted, facts);
    return count === undefined
      ? undefined
      : COMPARISONS[sign]?.(count, Number(to));
  }
  const [, subject = '', call] =
    /^(.*)\.(exists|empty|not)\(\)$/.exec(test) ?? [];
  if (call) {
    const truth = (call === 'not' ? truthOf : exists)(subject, facts);
    return call === 'exists' ? truth : not(truth);
  }
  const within = /^\((.*)\)$/.exec(test)?.[1] ?? facts.definitionOf(test);
  return within === undefined ? undefined : truthOf(within, facts);
}
