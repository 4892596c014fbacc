import type {Language} from '../../core/language';
import {packsInto} from '../../core/packing';
import {lengthOf} from '../../core/text';
import {exerciseOf} from './exercises';
import {TASK_LIMITS, readLibraryItem, type ItemProblem} from './library';
import {latestEndFrom} from './rounds';
import {
  PACKED_BYTES,
  hasOwnForm,
  type Exercise,
  type Repeat,
  type Task,
} from './task';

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
  /** Whether to save it in the library too. Only a new instruction or file has it. */
  keeps?: boolean;
}

export type AssignmentProblem = ItemProblem | 'endsOn';

const ONCE = {repeat: 'once', times: 1} as const;

export const blankAssignment = (kind: 'instruction' | 'file'): Assignment => ({
  ...ONCE,
  kind,
  fields: {title: '', text: ''},
  keeps: false,
});

export function assignmentOf(
  {kind, wordings, file}: Exercise,
  note = '',
): Assignment {
  const {title, text = ''} = wordings[0].form;
  return hasOwnForm(kind)
    ? {...ONCE, kind, wordings, fields: {title: '', text: note}}
    : {...ONCE, kind, file, fields: {title, text}};
}

export function assignmentFrom(task: Task): Assignment {
  const {repeat, times, endsOn} = task.schedule;
  return {...assignmentOf(task, task.note), repeat, times, endsOn};
}

/** An instruction or a file, as the library keeps it. */
export const writtenIn = ({kind, fields, file}: Assignment) =>
  readLibraryItem({
    ...fields,
    kind: kind === 'file' ? kind : 'instruction',
    questions: [],
    file,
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
      : exerciseOf(writtenIn(assignment).item, language)),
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
  const {wordings, fields} = assignment;
  const {today, endsOn} = occasion;
  const problem = !wordings && writtenIn(assignment).problem;
  if (problem) {
    return problem;
  }
  if (lengthOf(fields.text) > TASK_LIMITS.text) {
    return 'text';
  }
  if (endsOn < today || endsOn > latestEndFrom(today)) {
    return 'endsOn';
  }
  return fits(taskOf(assignment, occasion)) ? undefined : 'size';
}
