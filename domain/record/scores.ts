import {coursesOf} from './scales/course';
import {scoreAnswers} from './scales/score';
import {ofKind, type Entry} from './entry';

/** The course of each scale in a record. Scores are never stored: they follow from the filed answers. */
export const coursesIn = (entries: Entry[]) =>
  coursesOf(
    ofKind(entries, 'answer').map(entry => ({...entry.content, entry})),
  );

export const latestRiskAnswerIn = (entries: Entry[]) =>
  ofKind(entries, 'answer').find(
    ({content: {form, answers}}) => scoreAnswers(form, answers).risk,
  );
