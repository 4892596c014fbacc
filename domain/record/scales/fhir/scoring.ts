import type {Option} from '../../../core/forms/form';
import {
  DIFFICULTY_ITEM,
  INSTRUMENTS,
  RISK_ITEM,
  isNamedIn,
  type Instrument,
} from '../instruments';
import {UnfitScale} from './file';
import {calculationOf, codesOf, type Placed} from './outline';
import type {Questionnaire} from './resources';
import {sumIn} from './sumExpression';

export interface Asked extends Placed {
  options: Option[];
}

interface Parts {
  questions: Asked[];
  totals: Placed[];
}

const FREE_TYPES = ['string', 'text', 'date'];
const LONGEST_QUOTE = 200;

export const isCodedAs = ({item}: Placed, ...codes: string[]): boolean =>
  codesOf(item).some(code => codes.includes(code));

export const isWeighted = ({options}: Asked): boolean =>
  options.some(({weight}) => weight !== undefined);

const linkIdsOf = (some: Placed[]) => some.map(({item}) => item.linkId);

const idsOf = (some: Placed[]) => linkIdsOf(some).join(', ');

const missingOf = ({itemCodes}: Instrument, questions: Asked[]) =>
  itemCodes.filter(code => !questions.some(one => isCodedAs(one, code)));

/** The instrument that has all its items here, whatever the file is called. */
function instrumentIn(questions: Asked[]) {
  const [instrument, another] = INSTRUMENTS.filter(
    one => missingOf(one, questions).length === 0,
  );
  if (instrument && another) {
    throw new UnfitScale(
      `It holds both ${instrument.name} and ${another.name}, which have a total each. Load each from a file of its own.`,
    );
  }
  return instrument;
}

/** One weighted question beside them is taken for the closing one, which many files leave without its code. */
function itemsOf({name, itemCodes}: Instrument, questions: Asked[]) {
  const items = itemCodes.map(code => {
    const [item, ...others] = questions.filter(one => isCodedAs(one, code));
    if (!item || others.length > 0) {
      throw new UnfitScale(`More than one item has the code ${code}.`);
    }
    return item;
  });
  if (new Set(items).size < items.length) {
    throw new UnfitScale(`An item has the codes of two of ${name}’s items.`);
  }
  const beside = questions.filter(
    one =>
      isWeighted(one) &&
      !items.includes(one) &&
      !isCodedAs(one, DIFFICULTY_ITEM),
  );
  if (beside.length > 1) {
    throw new UnfitScale(
      `Beside ${name} it has other weighted items, which its total would leave out: ${idsOf(beside)}.`,
    );
  }
  return items;
}

/**
 * What a total adds up, if that is every weighted question once, or all but a closing one. The app
 * gives a total whenever those are answered, so the file's conditions must then give it too.
 */
function summedBy({item, variables}: Placed, weighted: Asked[], parts: Parts) {
  const {valueExpression, valueString} = calculationOf(item) ?? {};
  const linkIds = linkIdsOf(weighted);
  const needed = linkIds.slice(0, linkIds.length > 2 ? -1 : undefined);
  const sums = [linkIds, needed].map(answered => {
    const {items = [], condition} = sumIn(
      valueExpression?.expression ?? valueString ?? '',
      {
        variables,
        linkIds: [...linkIds, item.linkId],
        answerable: linkIdsOf([...parts.questions, ...parts.totals]),
        answered,
      },
    );
    const isWhole =
      new Set(items).size === items.length &&
      answered.every(id => items.includes(id));
    return {items: isWhole ? items : [], condition};
  });
  const items = sums.flatMap(sum => sum.items);
  return {
    summed: weighted.filter(one => items.includes(one.item.linkId)),
    condition: sums.find(sum => sum.condition)?.condition,
  };
}

function summedByFile(calculated: Placed[], weighted: Asked[], parts: Parts) {
  const sums = calculated.map(total => summedBy(total, weighted, parts));
  const [longest = []] = sums
    .map(({summed}) => summed)
    .sort((a, b) => b.length - a.length);
  if (longest.length > 0) {
    return longest;
  }
  const language = calculated
    .map(({item}) => calculationOf(item)?.valueExpression?.language)
    .find(one => one && one !== 'text/fhirpath');
  const condition = sums.find(sum => sum.condition)?.condition;
  const flaw =
    (language &&
      `is computed in ${language}, so it cannot be shown to be a plain sum`) ||
    (condition &&
      `depends on a condition that is not known to hold once its questions are answered: ${condition.slice(0, LONGEST_QUOTE)}`) ||
    'is not written as one plain sum of all its weights';
  throw new UnfitScale(`Its score (${idsOf(calculated)}) ${flaw}.`);
}

/** The questions that make the total of a scale that is not a known instrument. */
function summedIn(parts: Parts): Asked[] {
  const {questions, totals} = parts;
  const open = questions.filter(one => !isCodedAs(one, DIFFICULTY_ITEM));
  const weighted = open.filter(isWeighted);
  if (weighted.length === 0) {
    throw new UnfitScale(
      'No option has a weight (ordinalValue or itemWeight), so there is nothing to add up.',
    );
  }
  const conditional = weighted.filter(one => one.isConditional);
  if (conditional.length > 0) {
    throw new UnfitScale(
      `It skips scored items on a condition (enableWhen): ${idsOf(conditional)}.`,
    );
  }
  const withheld = totals.filter(one => one.isConditional);
  if (withheld.length > 0) {
    throw new UnfitScale(
      `Its score (${idsOf(withheld)}) is given only on a condition (enableWhen).`,
    );
  }
  const calculated = totals.filter(({item}) => calculationOf(item));
  const summed =
    calculated.length > 0
      ? summedByFile(calculated, weighted, parts)
      : weighted;
  if (calculated.length === 0 && totals.length > 1) {
    throw new UnfitScale(
      `It has several scores (${idsOf(totals)}), and does not say how each is computed.`,
    );
  }
  const doubtful = open.filter(
    one =>
      !isWeighted(one) &&
      (one.options.length > 0 || !FREE_TYPES.includes(one.item.type)),
  );
  if (doubtful.length > 0) {
    throw new UnfitScale(
      `These items have no weights, so a sum might leave out part of the scale: ${idsOf(doubtful)}.`,
    );
  }
  return summed;
}

/**
 * A file may be coded as an instrument and leave its items without codes. It is summed as any other
 * scale, and its risk item is taken by its place, since a missed sign of risk is the worst mistake.
 */
function riskByPlace(
  root: Questionnaire,
  {questions, totals}: Parts,
  summed: Asked[],
): Asked[] {
  return INSTRUMENTS.flatMap(instrument => {
    const {name, panelCode, totalCode, itemCodes} = instrument;
    const missing = missingOf(instrument, questions);
    const isCoded =
      root.code.some(({code}) => code === panelCode) ||
      totals.some(total => isCodedAs(total, totalCode));
    const isPartial =
      missing.length < itemCodes.length || summed.length !== itemCodes.length;
    if (isPartial && (isCoded || isNamedIn(root.title ?? '', instrument))) {
      throw new UnfitScale(
        `It says that it is ${name}, which has ${itemCodes.length} items. It has ${summed.length} with weights, and none with the LOINC code ${missing.join(', ')}.`,
      );
    }
    return (isCoded && summed[itemCodes.indexOf(RISK_ITEM)]) || [];
  });
}

/**
 * Which questions make the total, and in which an answer above 0 is a sign of
 * risk. A known instrument is scored by its manual, whatever the file's formula.
 * An unscored question is always shown, whatever its condition.
 */
export function scoringOf(root: Questionnaire, parts: Parts) {
  const {questions} = parts;
  const instrument = instrumentIn(questions);
  const scored = instrument ? itemsOf(instrument, questions) : summedIn(parts);
  const risky = [
    ...questions.filter(one => isCodedAs(one, RISK_ITEM)),
    ...(instrument ? [] : riskByPlace(root, parts, scored)),
  ];
  return {instrument, scored, risky};
}
