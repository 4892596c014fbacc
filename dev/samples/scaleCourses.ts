import type {Firestore} from 'firebase-admin/firestore';
import {LANGUAGES} from '../../domain/core/language';
import {DAY, addDays, localDate} from '../../domain/core/time';
import type {Parties} from '../../domain/messages/thread';
import type {Exercise} from '../../domain/record/tasks/task';
import {THERAPIST} from './caseload';
import type {SampleScale} from './questionnaires';
import {answersTotalling, sampleScale} from './scales';
import {answerTask, giveTask} from './tasks';

const TWO_WEEKS = 14 * DAY;

/** The totals of those in the caseload who answer a scale, oldest first. */
const COURSES: Record<string, [SampleScale, number[]] | undefined> = {
  'lucia-mora': ['gad-7', [16, 15, 12, 9, 8]],
  'tomas-vidal': ['phq-9', [13, 11, 14]],
  'valentina-ocampo': ['gad-7', [18, 13, 9, 6, 11]],
};

export const scaleExercise = (id: SampleScale): Exercise => ({
  kind: 'scale',
  wordings: [
    sampleScale(id, 'es'),
    ...LANGUAGES.slice(1).map(language => sampleScale(id, language)),
  ],
});

/** Gives a scale every two weeks, with these totals answered so far, the last at `lastAt`. */
export async function writeCourse(
  db: Firestore,
  pair: Parties,
  [id, totals]: [SampleScale, number[]],
  lastAt: number,
) {
  const firstAt = lastAt - (totals.length - 1) * TWO_WEEKS;
  const exercise = scaleExercise(id);
  const endsOn = addDays(localDate(lastAt, THERAPIST.timezone), 41);
  const given = await giveTask(
    db,
    pair,
    exercise,
    {repeat: 'everyTwoWeeks', endsOn},
    firstAt - 1,
  );
  for (const [round, total] of totals.entries()) {
    const answers = answersTotalling(exercise.wordings[0].form, total);
    await answerTask(db, given, answers, firstAt + round * TWO_WEEKS);
  }
  return given;
}

export async function writeSampleCourse(
  db: Firestore,
  pair: Parties,
  now: number,
) {
  const course = COURSES[pair.patientId];
  if (course) {
    await writeCourse(db, pair, course, now - 4 * DAY);
  }
}
