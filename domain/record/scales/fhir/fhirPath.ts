// The little of FHIRPath's syntax that a scale's total is written in.

/** A step that goes down to items. */
export const TO_ITEMS =
  /^(%resource|%questionnaire|%context|item|descendants\(\)|children\(\)|repeat\([\w.| ]+\)|where\(type='choice'\))$/;

/** Keeps a space only inside a text, or between two words. */
export const compact = (expression: string) =>
  expression
    .trim()
    .replace(/('[^']*')|\s+/g, (_, text?: string) => text ?? ' ')
    .replace(/('[^']*')| ?([(),+!=|.]) ?/g, '$1$2');

/** Splits at a sign or a word that is outside every bracket and text. */
export function split(expression: string, separator: string): string[] {
  const parts = [''];
  let depth = 0;
  for (const token of expression.match(/'[^']*'|%?\w+|[^]/g) ?? []) {
    depth += Number(token === '(') - Number(token === ')');
    if (depth === 0 && token === separator) {
      parts.push('');
    } else {
      parts[parts.length - 1] += token;
    }
  }
  return parts.map(part => part.trim());
}

const textsIn = (expression: string) =>
  (expression.match(/'[^']*'/g) ?? []).map(text => text.slice(1, -1));

/** The test of a step that picks items by their linkId. */
export function filterOf(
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

/** The items that a path is about. Undefined where its filters leave that in doubt. */
export function itemsPickedBy(steps: string[], linkIds: string[]) {
  const filters = steps.flatMap(step => filterOf(step, linkIds) ?? []);
  // Earlier filters pick groups, which change nothing when the last names one question.
  const items = linkIds.filter(filters[filters.length - 1] ?? (() => true));
  return items.length === 1 || (items.length > 1 && filters.length < 2)
    ? items
    : undefined;
}
