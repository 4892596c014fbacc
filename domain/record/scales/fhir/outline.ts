import {INSTRUMENTS} from '../instruments';
import {UnfitScale} from './file';
import {
  extensionsOf,
  type Extension,
  type QuestionnaireItem,
  type Questionnaire,
} from './resources';
import type {QuestionnaireWording} from './wording';

const NUMERIC_TYPES = ['integer', 'decimal', 'quantity'];

const TOTAL_CODES = INSTRUMENTS.map(({totalCode}) => totalCode);
const TOTAL_WORDS = /total|score|punta[jg]e|puntuaci|pontua|escore/i;

/** An item, and what it takes from those around it. */
export interface Placed {
  item: QuestionnaireItem;
  section?: string;
  hint?: string;
  isHidden: boolean;
  isConditional: boolean;
  isRepeated: boolean;
  /** Those that its expressions can use, the nearest last. */
  variables: Extension[];
}

type Place = Omit<Placed, 'item' | 'hint'>;

/** A Questionnaire's tree, laid flat. */
export interface Outline {
  instructions: string[];
  questions: Placed[];
  /** The items that hold a computed number. */
  totals: Placed[];
}

/** Its LOINC codes and any others. LOINC's own files repeat the code as the last part of the linkId, and some have it only there. */
export const codesOf = ({code, linkId}: QuestionnaireItem): string[] =>
  code.some(one => one.code?.match(/^\d+-\d$/))
    ? code.flatMap(one => one.code ?? [])
    : [linkId.slice(linkId.lastIndexOf('/') + 1)];

export const calculationOf = (item: QuestionnaireItem): Extension | undefined =>
  extensionsOf(
    item,
    'sdc-questionnaire-calculatedExpression',
    'questionnaire-calculatedExpression',
    'cqf-expression',
    'cqf-calculatedValue',
  )[0];

const hasOptions = (item: QuestionnaireItem) =>
  item.answerOption.length > 0 || item.answerValueSet !== undefined;

/** Many files mark their total in no way but its unit or its name. A question about a total has a question mark. */
const isTotal = (item: QuestionnaireItem) =>
  NUMERIC_TYPES.includes(item.type) &&
  !hasOptions(item) &&
  (!!calculationOf(item) ||
    !!item.readOnly ||
    codesOf(item).some(code => TOTAL_CODES.includes(code)) ||
    extensionsOf(item, 'questionnaire-unit').some(
      ({valueCoding}) => valueCoding?.code === '{score}',
    ) ||
    (TOTAL_WORDS.test(`${item.linkId} ${item.text}`) &&
      !item.text?.includes('?')));

const placeOf = (item: QuestionnaireItem, around: Place): Place => ({
  section: around.section,
  isHidden:
    around.isHidden ||
    extensionsOf(item, 'questionnaire-hidden').some(one => one.valueBoolean),
  isConditional:
    around.isConditional ||
    item.enableWhen.length > 0 ||
    extensionsOf(item, 'sdc-questionnaire-enableWhenExpression').length > 0,
  isRepeated: around.isRepeated || !!item.repeats,
  variables: [...around.variables, ...extensionsOf(item, 'variable')],
});

const joined = (texts: (string | undefined)[], separator: string) =>
  texts.filter(Boolean).join(separator) || undefined;

/**
 * Text before the first question is the instructions, later text heads the questions after it, and
 * text under a question is its hint. What explains a total, or shows on a condition, is left out.
 */
export function outlineOf(
  root: Questionnaire,
  wording: QuestionnaireWording,
): Outline {
  const outline: Outline = {instructions: [], questions: [], totals: []};
  const textOf = ({text, _text}: QuestionnaireItem) => wording(text, _text);

  function shownTextOf(item: QuestionnaireItem, around: Place) {
    const {isHidden, isConditional} = placeOf(item, {
      ...around,
      isConditional: false,
    });
    return item.type !== 'display' || isHidden || isConditional
      ? ''
      : textOf(item);
  }

  function walk(items: QuestionnaireItem[] = [], around: Place) {
    let heading: string[] = [];
    let wasText = false;
    for (const item of items) {
      if (extensionsOf(item, 'sdc-questionnaire-subQuestionnaire')[0]) {
        throw new UnfitScale(
          `Item ${item.linkId} stands for another Questionnaire. Use the assembled file.`,
        );
      }
      const section = joined([around.section, ...heading], ' · ');
      const place = placeOf(item, {...around, section});
      const children = item.item ?? [];
      if (item.type === 'display') {
        const text = shownTextOf(item, around);
        if (text && outline.questions.length === 0) {
          outline.instructions.push(text);
        } else if (text) {
          heading = wasText ? [...heading, text] : [text];
        }
      } else if (item.type === 'group') {
        const title = place.isHidden ? '' : textOf(item);
        walk(children, {...place, section: joined([section, title], ' · ')});
      } else {
        if (isTotal(item)) {
          outline.totals.push({item, ...place});
        } else if (!calculationOf(item)) {
          const hints = children.map(child => shownTextOf(child, place));
          outline.questions.push({item, ...place, hint: joined(hints, '\n')});
        }
        walk(
          children.filter(({type}) => type !== 'display'),
          place,
        );
      }
      wasText = item.type === 'display';
    }
  }

  walk(root.item, {
    isHidden: false,
    isConditional: false,
    isRepeated: false,
    variables: extensionsOf(root, 'variable'),
  });
  return outline;
}
