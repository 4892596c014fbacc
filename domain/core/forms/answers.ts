import {formatDate} from '../formatTime';
import type {Language} from '../language';
import type {Residence} from '../places';
import {isBlank, lengthOf, tidyLine} from '../text';
import {dateSchema} from '../time';
import {readPhoneNumber, type PhoneProblem} from '../phoneNumber';
import {
  chosenIn,
  RATINGS,
  hasOptions,
  sectionsOf,
  textOf,
  typeOf,
  type Answer,
  type Answers,
  type FilledForm,
  type Question,
} from './form';
import {ageOn, readDate, yearOf} from './typedDate';

const TEXT_MAX = 3000;
const LINE_MAX = 200;

/** Outside these, the year was mistyped. */
const AGES = {min: 3, max: 120};
/** How far ahead a year of two digits may lie. */
const YEARS_AHEAD = 10;

export type AnswerProblem =
  | {
      problem:
        'required' | 'number' | 'date' | 'birthDate' | 'document' | 'time';
    }
  | {problem: 'range'; min: number; max: number}
  | {problem: 'tooLong'; count: number; max: number}
  | {problem: 'phone'; cause: PhoneProblem};

/** Whose answers they are, for a number with no country code and a year with no century. */
interface Respondent {
  home: Residence;
  today: string;
}

export const maxLengthOf = (question: Question): number =>
  question.maxLength ?? (typeOf(question) === 'text' ? TEXT_MAX : LINE_MAX);

function readNumber({range}: Question, line: string): string | AnswerProblem {
  // Three digits after a separator could be decimals or thousands.
  if (!/^-?\d{1,12}([.,]\d{1,2})?$/.test(line)) {
    return {problem: 'number'};
  }
  const number = Number(line.replace(',', '.'));
  return range && (number < range.min || number > range.max)
    ? {problem: 'range', ...range}
    : String(number);
}

function readBirthDate(line: string, today: string): string | AnswerProblem {
  const date = readDate(line, yearOf(today));
  if (!date) {
    return {problem: 'date'};
  }
  const age = ageOn(today, date);
  return age < AGES.min || age > AGES.max ? {problem: 'birthDate'} : date;
}

/** Any country's, with its dots and dashes. A check digit is not tested, so that no real document is refused. */
function readDocument(line: string): string | AnswerProblem {
  const number = line
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .toUpperCase();
  return /^[A-ZÑ\d .,'’:#°/-]{4,40}$/.test(number) && /\d.*\d/.test(number)
    ? number
    : {problem: 'document'};
}

function readTyped(
  question: Question,
  typed: string,
  {home, today}: Respondent,
): string | AnswerProblem {
  const max = maxLengthOf(question);
  const count = lengthOf(typed) - max;
  if (count > 0) {
    return {problem: 'tooLong', count, max};
  }
  const type = typeOf(question);
  const text = type === 'text' ? typed.trim() : tidyLine(typed);
  switch (type) {
    case 'number':
      return readNumber(question, text);
    case 'date':
      return readDate(text, yearOf(today) + YEARS_AHEAD) ?? {problem: 'date'};
    case 'birthDate':
      return readBirthDate(text, today);
    case 'rating':
      return RATINGS.includes(text)
        ? text
        : {problem: 'range', min: 0, max: 10};
    case 'time':
      return /^([01]\d|2[0-3]):[0-5]\d$/.test(text) ? text : {problem: type};
    case 'document':
      return readDocument(text);
    case 'phone': {
      const phone = readPhoneNumber(text, {home});
      return 'number' in phone ? phone.number : {problem: type, cause: phone};
    }
    default:
      return text;
  }
}

/** Turns what was typed into what is kept. Blank answers, and those to no question, are left out. */
export function readAnswers(
  questions: Question[],
  typed: Answers,
  respondent: Respondent,
) {
  const answers: Answers = {};
  const problems: Record<string, AnswerProblem> = {};
  for (const question of questions) {
    const {id, required} = question;
    const text = hasOptions(question) ? '' : textOf(typed[id]);
    const chosen = chosenIn(question, typed[id]).map(option => option.id);
    if (chosen[0] !== undefined) {
      answers[id] = typeOf(question) === 'choices' ? chosen : chosen[0];
    } else if (!isBlank(text)) {
      const read = readTyped(question, text, respondent);
      if (typeof read === 'string') {
        answers[id] = read;
      } else {
        problems[id] = read;
      }
    } else if (required) {
      problems[id] = {problem: 'required'};
    }
  }
  return {answers, problems};
}

/** An answer as a person reads it, or '' when there is none. */
export function wordAnswer(
  question: Question,
  answer: Answer | undefined,
  language: Language,
): string {
  const type = typeOf(question);
  const text = textOf(answer);
  if (hasOptions(question)) {
    return chosenIn(question, answer)
      .map(({label}) => label)
      .join(', ');
  }
  if (type === 'date' || type === 'birthDate') {
    return dateSchema.safeParse(text).success
      ? formatDate(text, 'withYear', language)
      : text;
  }
  if (type === 'rating') {
    return text && `${text}/10`;
  }
  return type === 'number' && language !== 'en' ? text.replace('.', ',') : text;
}

/** Whether answers from another phone are ones that their form could have given. */
export const keepsToForm = (
  {form, answers}: FilledForm,
  language: Language,
): boolean =>
  Object.keys(answers).every(id => form.questions.some(one => one.id === id)) &&
  form.questions.every(question => {
    const answer = answers[question.id];
    return (
      lengthOf(textOf(answer)) <= maxLengthOf(question) &&
      !(question.required && isBlank(wordAnswer(question, answer, language)))
    );
  });

/** What was answered, in words and by section, for a screen, a search or a PDF. */
export function wordAnswers({form, answers}: FilledForm, language: Language) {
  return sectionsOf(form.questions)
    .map(({title, questions}) => ({
      title,
      lines: questions
        .map(question => ({
          question,
          answer: wordAnswer(question, answers[question.id], language),
        }))
        .filter(({answer}) => answer !== ''),
    }))
    .filter(({lines}) => lines.length > 0);
}
