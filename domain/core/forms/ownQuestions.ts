import {fold, tidyLine} from '../text';
import {hasOptions, type Question} from './form';

/** The types that a therapist can give a question of their own. */
export const OWN_TYPES = [
  'text',
  'line',
  'choice',
  'choices',
  'number',
  'rating',
  'date',
  'time',
] as const;

export const MOST_QUESTIONS = 15;

export const QUESTION_LIMITS = {text: 200, options: 12, label: 80};

export type QuestionProblem =
  | 'textMissing'
  | 'textTooLong'
  | 'fewOptions'
  | 'manyOptions'
  | 'labelTooLong'
  | 'sameOptions';

/** One option for each line, blank ones included, so that typing them loses nothing. */
export const optionsFrom = (lines: string) =>
  lines.split('\n').map((label, at) => ({id: String(at + 1), label}));

function tidy(typed: Question): Question {
  const {options = [], ...question} = typed;
  return {
    ...question,
    text: tidyLine(question.text),
    ...(hasOptions(typed) && {
      options: options
        // By its words, so that a draft's answer never comes to mean another option.
        .map(({label}) => ({id: fold(label), label: tidyLine(label)}))
        .filter(({label}) => label !== ''),
    }),
  };
}

function problemWith({text, options}: Question): QuestionProblem | undefined {
  const labels = options?.map(({label}) => label);
  if (text === '') {
    return 'textMissing';
  }
  if (text.length > QUESTION_LIMITS.text) {
    return 'textTooLong';
  }
  if (!labels) {
    return undefined;
  }
  if (labels.length < 2) {
    return 'fewOptions';
  }
  if (labels.length > QUESTION_LIMITS.options) {
    return 'manyOptions';
  }
  if (labels.some(label => label.length > QUESTION_LIMITS.label)) {
    return 'labelTooLong';
  }
  return new Set(labels.map(fold)).size < labels.length
    ? 'sameOptions'
    : undefined;
}

/** Turns questions as a therapist typed them into what is kept. */
export function readQuestions(typed: Question[]) {
  const questions = typed.map(tidy);
  const problems = questions.map(problemWith);
  return {questions, problems, isValid: !problems.some(Boolean)};
}
