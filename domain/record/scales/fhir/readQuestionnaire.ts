import {fold} from '../../../core/text';
import type {
  Form,
  Option,
  Question,
  QuestionType,
} from '../../../core/forms/form';
import {
  ANSWER_WEIGHTS,
  INSTRUMENTS,
  ITEM_WEIGHTS,
  type Instrument,
} from '../instruments';
import {UnfitScale, readScaleFile} from './file';
import {optionsOf} from './options';
import {outlineOf} from './outline';
import type {Questionnaire} from './resources';
import {isCodedAs, isWeighted, scoringOf, type Asked} from './scoring';
import {
  primaryLanguageOf,
  wordingIn,
  type QuestionnaireWording,
} from './wording';

const TYPED: Record<string, QuestionType | undefined> = {
  string: 'line',
  text: 'text',
  integer: 'number',
  decimal: 'number',
  date: 'date',
};

const KNOWN_ITEMS = INSTRUMENTS.flatMap(({itemCodes}) => itemCodes);

interface Wishes {
  /** Takes the file's translation into it. */
  language?: string;
  /** The linkIds of further items in which any answer above 0 is a sign of risk. */
  riskItems?: string[];
}

/** For an item of a known instrument, LOINC's answer code or a bare number says what an option weighs. */
function withKnownWeights(asked: Asked): Asked {
  const {item} = asked;
  const weighed = (option: Option): Option => {
    const known = ANSWER_WEIGHTS.get(option.id);
    const number = item.answerOption.find(
      ({valueInteger}) => `${valueInteger}` === option.id,
    )?.valueInteger;
    const weight = option.weight ?? known ?? number;
    if (known !== undefined && weight !== known) {
      throw new UnfitScale(
        `The option ${option.id} of item ${item.linkId} weighs ${weight}, and LOINC gives it ${known}.`,
      );
    }
    return weight === undefined ? option : {...option, weight};
  };
  return isCodedAs(asked, ...KNOWN_ITEMS)
    ? {...asked, options: asked.options.map(weighed)}
    : asked;
}

function weightsOf({item, options}: Asked): number[] {
  if (options.length === 0) {
    throw new UnfitScale(`Item ${item.linkId} has no options to score.`);
  }
  return options.map(({id, weight}) => {
    if (weight === undefined) {
      throw new UnfitScale(
        `The option ${id} of item ${item.linkId} has no weight (ordinalValue or itemWeight).`,
      );
    }
    return weight;
  });
}

function checkScored(asked: Asked, instrument?: Instrument) {
  const {item, isRepeated, isHidden} = asked;
  const weights = weightsOf(asked).sort((a, b) => a - b);
  const flaw =
    (isRepeated && 'can be answered more than once (repeats)') ||
    (item.type === 'open-choice' && 'takes answers outside its options') ||
    ((isHidden || item.readOnly) && 'is hidden or read-only') ||
    (instrument &&
      weights.join() !== ITEM_WEIGHTS.join() &&
      `weighs its options ${weights.join(', ')}, and ${instrument.name} weighs them ${ITEM_WEIGHTS.join(', ')}`);
  if (flaw) {
    throw new UnfitScale(`The scored item ${item.linkId} ${flaw}.`);
  }
}

function questionOf(
  asked: Asked,
  {isScored, showsRisk}: {isScored: boolean; showsRisk: boolean},
  wording: QuestionnaireWording,
): Question {
  const {item, options, section, hint} = asked;
  const text = wording(item.text, item._text);
  const several = item.repeats ? 'choices' : 'choice';
  const type = options.length > 0 ? several : TYPED[item.type];
  if (!text) {
    throw new UnfitScale(`Item ${item.linkId} has no text.`);
  }
  if (typeof type !== 'string') {
    throw new UnfitScale(
      `Item ${item.linkId} is of type ${item.type} and has no options, so it cannot be asked.`,
    );
  }
  if (showsRisk && Math.min(...weightsOf(asked)) !== 0) {
    throw new UnfitScale(
      `Item ${item.linkId} asks about risk, and its lowest weight is not 0.`,
    );
  }
  return {
    id: item.linkId,
    text,
    type,
    ...(section && {section}),
    ...(hint && {hint}),
    ...(options.length > 0 && {
      options: options.map(({id, label, weight = 0}) => ({
        id,
        label,
        ...(isScored && {weight}),
        ...(showsRisk && weight > 0 && {risk: true}),
      })),
    }),
  };
}

function checkIds(questions: Asked[], riskItems: string[]) {
  const ids = questions.map(({item}) => item.linkId);
  const repeated = ids.find((id, at) => ids.indexOf(id) < at);
  const unknown = riskItems.find(id => !ids.includes(id));
  const flaw =
    (ids.length === 0 && 'It has no questions.') ||
    (ids.includes('') && 'An item has no linkId.') ||
    (repeated && `Two items have the linkId ${repeated}.`) ||
    (unknown !== undefined &&
      `It has no item ${unknown}. Its items are ${ids.join(', ')}.`);
  if (flaw) {
    throw new UnfitScale(flaw);
  }
}

/** A panel's code comes first, since translations share it. The prefix keeps any other scale from passing for an instrument. */
function idOf({code, url, name, id, title}: Questionnaire) {
  const known = code[0]?.code ?? url?.split('/').pop() ?? name ?? id ?? title;
  return `sum-${fold(known ?? '')
    .replace(/[^a-z\d]+/g, '-')
    .slice(0, 60)}`;
}

/** A file's scale, and the language that it is then in, if anything says so. */
export function readScale(
  text: string,
  {language, riskItems = []}: Wishes = {},
): {form: Form; language?: string} {
  const file = readScaleFile(text);
  const root = file.questionnaire;
  const wording = wordingIn(language, root.language);
  const outline = outlineOf(root, wording);
  const questions = outline.questions
    .map(placed =>
      withKnownWeights({
        ...placed,
        options: optionsOf(placed.item, file, wording),
      }),
    )
    .filter(one => isWeighted(one) || !(one.isHidden || one.item.readOnly));
  checkIds(questions, riskItems);

  const {instrument, scored, risky} = scoringOf(root, {...outline, questions});
  scored.forEach(one => checkScored(one, instrument));
  const id = instrument?.id ?? idOf(root);
  // A title is a name, so it may stay untranslated.
  const title = wordingIn(language)(root.title ?? root.name, root._title);

  return {
    language: language ?? primaryLanguageOf(root.language),
    form: {
      id,
      scaleId: id,
      title: title || (instrument?.name ?? root.code[0]?.display ?? ''),
      ...(outline.instructions.length > 0 && {
        text: outline.instructions.join('\n\n'),
      }),
      questions: questions.map(one =>
        questionOf(
          one,
          {
            isScored: scored.includes(one),
            showsRisk:
              risky.includes(one) || riskItems.includes(one.item.linkId),
          },
          wording,
        ),
      ),
    },
  };
}

/** The scale in a FHIR R4 Questionnaire's JSON. It throws the cause if the scale cannot be scored faithfully. */
export const readFhirQuestionnaire = (text: string): Form =>
  readScale(text).form;
