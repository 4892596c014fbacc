import {LANGUAGES, type Language} from '../../core/language';
import {typeOf, type Form} from '../../core/forms/form';
import type {LibraryItem} from './library';
import type {Exercise} from './task';
import {en} from './text/en';
import {es} from './text/es';
import {pt} from './text/pt';
import {QUESTIONS, type WorksheetWords, type WorksheetName} from './worksheets';

const WORDS: Record<Language, WorksheetWords> = {es, en, pt};

/** In every language, with the therapist's first. */
function inEachLanguage(
  first: Language,
  formOf: (words: WorksheetWords) => Form,
): Exercise['wordings'] {
  const wordingIn = (language: Language) => ({
    language,
    form: formOf(WORDS[language]),
  });
  return [
    wordingIn(first),
    ...LANGUAGES.filter(language => language !== first).map(wordingIn),
  ];
}

export const worksheetOf = <Name extends WorksheetName>(
  name: Name,
  language: Language,
): Exercise => ({
  kind: 'worksheet',
  wordings: inEachLanguage(language, words => ({
    id: name,
    title: words[name].title,
    text: words[name].text,
    questions: QUESTIONS[name](words[name]),
  })),
});

/** What a therapist wrote stays in their words. An instruction or a file asks only how it went, in the patient's language. */
export function exerciseOf(
  {kind, title, text, questions, file}: LibraryItem,
  language: Language,
): Exercise {
  const form = {id: kind, title, text};
  return kind === 'worksheet'
    ? {kind, wordings: [{language, form: {...form, questions}}]}
    : {
        kind,
        ...(file && {file}),
        wordings: inEachLanguage(language, ({comment}) => ({
          ...form,
          questions: [{id: 'comment', text: comment}],
        })),
      };
}

/** A rough guess: half a minute for an answer in words, and five seconds for any other. */
export function minutesFor({questions}: Form): number {
  const seconds = questions.reduce(
    (sum, question) =>
      sum + (['text', 'line'].includes(typeOf(question)) ? 30 : 5),
    0,
  );
  return Math.max(1, Math.round(seconds / 60));
}
