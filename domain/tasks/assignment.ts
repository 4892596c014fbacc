import type {Language} from '../core/language';
import {isBlank, lengthOf, tidyLine} from '../core/text';
import {exerciseOf} from './exercises';
import {TASK_LIMITS, type LibraryItem} from './library';
import {latestEndFrom} from './rounds';
import {PACKED_BYTES, type Exercise, type Repeat, type Task} from './task';
import {packsInto} from '../core/packing';

/** A task as its therapist is filling it in. */
export interface Assignment {
  kind: Task['kind'];
  /** A worksheet's or a scale's. An instruction's and a file's come from `fields`. */
  wordings?: Exercise['wordings'];
  file?: Task['file'];
  /** What was typed. Beside a form, `text` is the therapist's note. */
  fields: {title: string; text: string};
  repeat: Repeat;
  times: number;
  /** Absent while it is the usual one. */
  endsOn?: string;
  /** Also saves a new instruction or file in the library. */
  keeps?: boolean;
}

export type AssignmentProblem = 'title' | 'text' | 'file' | 'endsOn' | 'size';

export function assignmentOf(
  {kind, wordings, file}: Exercise,
  note = '',
): Assignment {
  const {title, text = ''} = wordings[0].form;
  const usual = {kind, repeat: 'once', times: 1} as const;
  return kind === 'instruction' || kind === 'file'
    ? {...usual, file, fields: {title, text}}
    : {...usual, wordings, fields: {title: '', text: note}};
}

export function assignmentFrom(task: Task): Assignment {
  const {repeat, times, endsOn} = task.schedule;
  return {...assignmentOf(task, task.note), repeat, times, endsOn};
}

/** An instruction or a file, as the library keeps it. */
export const writtenIn = ({fields, file}: Assignment): LibraryItem => ({
  kind: file ? 'file' : 'instruction',
  title: tidyLine(fields.title),
  text: fields.text.trim(),
  questions: [],
  ...(file && {file}),
});

/** A scale is answered once in a round, and a daily task once a day. */
export const asksHowOften = ({kind, repeat}: Assignment): boolean =>
  kind !== 'scale' && (repeat === 'once' || repeat === 'weekly');

const fits = (task: Task) => packsInto(task, PACKED_BYTES.task);

/** Leaves out translations, the last first, until it fits its envelope or has only one wording. */
function fitted(task: Task): Task {
  const [first, ...others] = task.wordings;
  return others.length === 0 || fits(task)
    ? task
    : fitted({...task, wordings: [first, ...others.slice(0, -1)]});
}

interface Occasion {
  taskId: string;
  today: string;
  endsOn: string;
  language: Language;
  /** The version that it changes, whose rounds go on unless it now repeats differently. */
  before?: Task;
}

export function taskOf(
  assignment: Assignment,
  {taskId, today, endsOn, language, before}: Occasion,
): Task {
  const {kind, wordings, fields, repeat, times} = assignment;
  const begun =
    before?.schedule.repeat === repeat ? before.schedule.startsOn : today;
  return fitted({
    ...(wordings
      ? {kind, wordings, note: fields.text.trim()}
      : exerciseOf(writtenIn(assignment), language)),
    taskId,
    schedule: {
      repeat,
      times: asksHowOften(assignment) ? times : 1,
      // It may have been begun in a zone where tomorrow had come.
      startsOn: begun < endsOn ? begun : endsOn,
      endsOn,
    },
  });
}

export function problemWith(
  assignment: Assignment,
  occasion: Occasion,
): AssignmentProblem | undefined {
  const {kind, wordings, fields, file} = assignment;
  const {today, endsOn} = occasion;
  if (kind === 'file' && !file) {
    return 'file';
  }
  if (
    !wordings &&
    (isBlank(fields.title) || lengthOf(fields.title) > TASK_LIMITS.title)
  ) {
    return 'title';
  }
  if (lengthOf(fields.text) > TASK_LIMITS.text) {
    return 'text';
  }
  if (endsOn < today || endsOn > latestEndFrom(today)) {
    return 'endsOn';
  }
  return fits(taskOf(assignment, occasion)) ? undefined : 'size';
}
