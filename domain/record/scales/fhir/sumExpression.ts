import {truthOf, type Facts} from './condition';
import {TO_ITEMS, compact, filterOf, itemsPickedBy, split} from './fhirPath';
import {WEIGHT_NAMES} from './options';
import type {Extension} from './resources';

// Recognises the ways in which published files write a plain sum of weights in FHIRPath.

/** Variables that refer to one another can expand without end. */
const MOST_STEPS = 2000;

const NOTHING = ['{}', 'null'];
const TEXT = "'[^']*'";
const WEIGHT_URL = `(?:'[^']*/(?:${WEIGHT_NAMES.join('|')})'|%\\w+)`;

const TO_WEIGHT = new RegExp(
  `^(weight\\(\\)|ordinal\\(\\)|extension\\(${WEIGHT_URL}\\)|where\\(url=${WEIGHT_URL}\\))$`,
);
const ADDS = /^(sum\(\)|aggregate\((\$this\+\$total|\$total\+\$this),0\))$/;
const CHANGES_NOTHING =
  /^(answer|answers\(\)|answerOption|value|valueCoding|valueDecimal|valueInteger|extension|ofType\(\w+\)|first\(\)|toInteger\(\)|toDecimal\(\))$/;
/** How LHC-Forms finds the option that was chosen. */
const CHOSEN_OPTION = new RegExp(
  `^where\\(valueCoding\\.code=%resource(\\.item)+\\.where\\(linkId=${TEXT}\\)\\.answer\\.valueCoding\\.code\\)$`,
);

function itemsOfPath(steps: string[], linkIds: string[]) {
  const isKnown = (step: string) =>
    filterOf(step, linkIds) ||
    [TO_ITEMS, TO_WEIGHT, ADDS, CHANGES_NOTHING, CHOSEN_OPTION].some(shape =>
      shape.test(step),
    );
  const items = itemsPickedBy(steps, linkIds);
  const adds =
    steps.some(step => ADDS.test(step)) && !steps.includes('first()');
  return steps.every(isKnown) &&
    steps.some(step => TO_WEIGHT.test(step)) &&
    (adds || items?.length === 1)
    ? items
    : undefined;
}

interface Setting {
  variables: Extension[];
  /** The items that can hold a weight. */
  linkIds: string[];
  /** The items that can hold an answer. */
  answerable: string[];
  /** The questions that are taken to have an answer. Any other may or may not. */
  answered: string[];
}

interface Sum {
  /** The linkIds whose weights it adds up, once for each time. Undefined if it does anything else. */
  items?: string[];
  /** A condition on which it may give something else, or nothing. */
  condition?: string;
}

export function sumIn(
  expression: string,
  {variables, linkIds, answerable, answered}: Setting,
): Sum {
  const definitions = new Map(
    variables.map(({valueExpression: one}) => [
      `%${one?.name}`,
      compact(one?.expression ?? ''),
    ]),
  );
  let taken = 0;
  let condition: string | undefined;

  const facts: Facts = {
    answerable,
    answered,
    definitionOf: name =>
      ++taken > MOST_STEPS ? undefined : definitions.get(name),
    hasValue: part => itemsOf(part)?.every(id => answered.includes(id)),
  };

  function itemsOfChoice([test = '', value = '', otherwise = '{}']: string[]) {
    const holds = truthOf(test, facts);
    const chosen = holds ? value : otherwise;
    if (holds === undefined || NOTHING.includes(chosen)) {
      condition ??= test;
      return undefined;
    }
    return itemsOf(chosen);
  }

  function itemsOf(part: string): string[] | undefined {
    if (++taken > MOST_STEPS) {
      return undefined;
    }
    const terms = split(part, '+');
    if (terms.length > 1) {
      const items = terms.map(itemsOf);
      return items.every(some => some !== undefined) ? items.flat() : undefined;
    }
    const [head = '', ...steps] = split(part, '.');
    const [, call, within = ''] = /^(iif|)\((.*)\)$/.exec(head) ?? [];
    const definition = definitions.get(head);
    if (call === undefined && definition === undefined) {
      return itemsOfPath([head, ...steps], linkIds);
    }
    if (!steps.every(step => /^to(Integer|Decimal)\(\)$/.test(step))) {
      return undefined;
    }
    return call === 'iif'
      ? itemsOfChoice(split(within, ','))
      : itemsOf(definition ?? within);
  }

  const items = itemsOf(compact(expression));
  return items ? {items} : {condition};
}
