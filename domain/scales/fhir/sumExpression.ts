import {WEIGHT_NAMES} from './options';
import type {Extension} from './resources';

// Recognises the ways in which published files write a plain sum of weights in FHIRPath. It evaluates nothing.

/** Variables that refer to one another can expand without end. */
const MOST_STEPS = 2000;

const TEXT = "'[^']*'";
const WEIGHT_URL = `(?:'[^']*/(?:${WEIGHT_NAMES.join('|')})'|%\\w+)`;

const TO_ITEMS =
  /^(%resource|%questionnaire|%context|item|descendants\(\)|children\(\)|repeat\([\w.| ]+\)|where\(type='choice'\))$/;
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

/** Keeps a space only inside a text, or between two words. */
const compact = (expression: string) =>
  expression
    .trim()
    .replace(/('[^']*')|\s+/g, (_, text?: string) => text ?? ' ')
    .replace(/('[^']*')| ?([(),+!=|.]) ?/g, '$1$2');

/** Splits at a separator that is outside every bracket and text. */
function split(expression: string, separator: string): string[] {
  const parts = [''];
  let depth = 0;
  for (const token of expression.match(/'[^']*'|[^]/g) ?? []) {
    depth += Number(token === '(') - Number(token === ')');
    if (depth === 0 && token === separator) {
      parts.push('');
    } else {
      parts[parts.length - 1] += token;
    }
  }
  return parts;
}

const textsIn = (expression: string) =>
  (expression.match(/'[^']*'/g) ?? []).map(text => text.slice(1, -1));

/** The test of a step that picks items by their linkId. */
function filterOf(
  step: string,
  linkIds: string[],
): ((linkId: string) => boolean) | undefined {
  const texts = textsIn(step);
  const [first = ''] = texts;
  const shape = step.replace(/'[^']*'/g, '_');
  if (/^where\(linkId(=_( or linkId=_)*| in\(_(\|_)*\))\)$/.test(shape)) {
    return linkId => texts.includes(linkId);
  }
  if (shape === 'where(linkId!=_)' && linkIds.includes(first)) {
    return linkId => linkId !== first;
  }
  if (shape === 'where(linkId.startsWith(_))') {
    return linkId => linkId.startsWith(first);
  }
  if (shape === 'where(linkId.matches(_))') {
    try {
      const pattern = new RegExp(first.replace(/\\\\/g, '\\'));
      return linkId => pattern.test(linkId);
    } catch {
      return undefined;
    }
  }
}

function itemsOfPath(steps: string[], linkIds: string[]) {
  const filters = steps.flatMap(step => filterOf(step, linkIds) ?? []);
  const isKnown = (step: string) =>
    filterOf(step, linkIds) ||
    [TO_ITEMS, TO_WEIGHT, ADDS, CHANGES_NOTHING, CHOSEN_OPTION].some(shape =>
      shape.test(step),
    );
  // Earlier filters pick groups, which change nothing when the last names one question.
  const items = linkIds.filter(filters[filters.length - 1] ?? (() => true));
  const adds =
    steps.some(step => ADDS.test(step)) && !steps.includes('first()');
  return steps.every(isKnown) &&
    steps.some(step => TO_WEIGHT.test(step)) &&
    (items.length === 1 || (adds && items.length > 1 && filters.length < 2))
    ? items
    : undefined;
}

/** The linkIds whose weights an expression adds up, once for each time. Undefined if it does anything else. */
export function itemsSummedBy(
  expression: string,
  variables: Extension[],
  linkIds: string[],
): string[] | undefined {
  const definitions = new Map(
    variables.map(({valueExpression: one}) => [
      `%${one?.name}`,
      compact(one?.expression ?? ''),
    ]),
  );
  let taken = 0;

  function itemsOfChoice([test, value = '', otherwise = '{}']: string[]) {
    const isGuard =
      ['{}', 'null'].includes(otherwise) ||
      (otherwise === '0' && test === `${value}.exists()`);
    return isGuard ? itemsOf(value) : undefined;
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

  return itemsOf(compact(expression));
}
