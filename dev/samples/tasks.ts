import {randomUUID} from 'node:crypto';
import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {addDays, localDate} from '../../domain/core/time';
import type {Answers} from '../../domain/core/forms/form';
import {threadIdOf, type Parties} from '../../domain/messages/thread';
import {listIn, notesOn, type ContentOf} from '../../domain/sealing/lists';
import {filedCopyOf} from '../../domain/record/tasks/filing';
import {
  formIn,
  type Exercise,
  type TaskSchedule,
  type Task,
  type TaskAnswer,
} from '../../domain/record/tasks/task';
import {threads} from '../../functions/src/collections';
import {stamped} from '../../functions/src/collections/stamped';
import {filedAnswerIdOf} from '../../src/services/record/tasks/fileAnswers';
import {THERAPIST} from './caseload';
import {sealedDocument, writeSealed} from './sealed';

const dateOf = (at: number) => localDate(at, THERAPIST.timezone);

/** Stores an item of a thread, and counts it as the trigger would. It gives the item's id. */
export async function storeInThread<Name extends 'tasks' | 'taskAnswers'>(
  db: Firestore,
  pair: Parties,
  collection: Name,
  content: ContentOf<{collection: Name}>,
  at = Date.now(),
) {
  const authorId = collection === 'tasks' ? pair.therapistId : pair.patientId;
  const list = listIn<'tasks' | 'taskAnswers'>(collection, pair, authorId);
  const [path, fields] = sealedDocument(authorId, list, content, at);
  await db
    .batch()
    .set(db.doc(path), fields)
    .update(
      threads(db).doc(threadIdOf(pair)),
      stamped({[`activity.${collection}`]: FieldValue.increment(1)}),
    )
    .commit();
  return db.doc(path).id;
}

/** Unless the schedule says otherwise, it is to be done once, within a week. */
export async function giveTask(
  db: Firestore,
  pair: Parties,
  exercise: Exercise & Pick<Task, 'note'>,
  schedule: Partial<TaskSchedule> = {},
  at = Date.now(),
) {
  const startsOn = dateOf(at);
  const task: Task = {
    ...exercise,
    taskId: randomUUID(),
    schedule: {
      repeat: 'once',
      times: 1,
      startsOn,
      endsOn: addDays(startsOn, 7),
      ...schedule,
    },
  };
  return {
    pair,
    task,
    versionId: await storeInThread(db, pair, 'tasks', task, at),
  };
}

type Given = Awaited<ReturnType<typeof giveTask>>;

export const answerTo = (
  {task, versionId}: Given,
  answers: Answers,
  at = Date.now(),
): TaskAnswer => ({
  taskId: task.taskId,
  versionId,
  taskKind: task.kind,
  form: formIn(task, 'es'),
  answers,
  doneOn: dateOf(at),
});

/** Stores an answer, and the copy that the therapist's phone would have filed. */
export async function answerTask(
  db: Firestore,
  given: Given,
  answers: Answers,
  at = Date.now(),
) {
  const {pair, task} = given;
  const answer = answerTo(given, answers, at);
  const id = await storeInThread(db, pair, 'taskAnswers', answer, at);
  await writeSealed(
    db,
    pair.therapistId,
    notesOn(pair.patientId),
    filedCopyOf(answer, at, task)!,
    at,
    filedAnswerIdOf(threadIdOf(pair), id),
  );
}
