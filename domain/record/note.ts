import type {Language} from '../core/language';
import {isBlank} from '../core/text';
import {HOUR} from '../core/time';
import {wordAnswer} from '../core/forms/answers';
import type {Answer, FilledForm, Form} from '../core/forms/form';
import type {Line, Note} from './entry';

/** What is typed this soon after a note began to save by itself is the same piece of writing, and no edit. */
const SITTING = 2 * HOUR;

/** In UTF-16 units of JSON, which at three bytes each still fit the collection's envelope. */
const MOST_STORED = 100_000;

type Written = Pick<Note, 'form' | 'answers' | 'bookingId' | 'sessionEnd'>;

export const isAnswered = (answer: Answer = ''): boolean =>
  !isBlank([answer].flat().join(''));

export const noteLinesOf = (
  {form, answers}: FilledForm,
  language: Language,
): Line[] =>
  form.questions
    .filter(({id}) => isAnswered(answers[id]))
    .map(question => ({
      id: question.id,
      label: question.text,
      text: wordAnswer(question, answers[question.id], language).trim(),
    }));

/** A template, after the answered questions that it lacks, so that choosing it loses no word. */
export const withTemplate = (
  {form, answers}: FilledForm,
  template: Form,
): Form => ({
  ...template,
  questions: [
    ...form.questions.filter(
      ({id}) =>
        isAnswered(answers[id]) &&
        !template.questions.some(question => question.id === id),
    ),
    ...template.questions,
  ],
});

const lineIn = (lines: Line[], {id}: Line) =>
  lines.find(line => line.id === id);

/** What each changed answer said before. One that is new said nothing. */
const replaced = (before: Line[], after: Line[]): Line[] => [
  ...before.filter(line => lineIn(after, line)?.text !== line.text),
  ...after
    .filter(line => !lineIn(before, line))
    .map(line => ({...line, text: ''})),
];

interface Saving {
  now: number;
  language: Language;
  /** The editor is saving by itself. */
  auto?: boolean;
}

/** The note to store in place of `saved`, which keeps when it was edited and what it said before. */
export function revise(
  saved: Note | undefined,
  {form, answers, bookingId, sessionEnd}: Written,
  {now, language, auto}: Saving,
): Note {
  const since = saved?.autosavedSince ?? -Infinity;
  const sitting = now - since < SITTING ? since : undefined;
  const edits = [...(saved?.edits ?? [])];
  const before = saved
    ? replaced(
        noteLinesOf(saved, language),
        noteLinesOf({form, answers}, language),
      )
    : [];
  const last = edits[edits.length - 1];
  const isChanged = before.length > 0 || saved?.bookingId !== bookingId;

  if (saved && isChanged) {
    if (sitting === undefined) {
      edits.push({at: now, before});
    } else if (last && last.at >= sitting) {
      const more = before.filter(line => !lineIn(last.before, line));
      edits.splice(-1, 1, {at: now, before: [...last.before, ...more]});
    }
  }
  return {
    kind: 'note',
    form,
    answers,
    bookingId,
    sessionEnd,
    edits,
    // A sitting begins with a new note or an edit, which then stands for all of it.
    ...(auto && {autosavedSince: sitting ?? (isChanged ? now : undefined)}),
  };
}

/** Its edits are never dropped to make room. */
export const isTooLarge = (note: Note): boolean =>
  JSON.stringify(note).length > MOST_STORED;
