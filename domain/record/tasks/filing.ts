import {keepsToForm} from '../../core/forms/answers';
import {isSameWording} from '../../core/forms/form';
import {isBeforeTask} from './rounds';
import type {FiledAnswer, TaskAnswer, TaskItem} from './task';

/**
 * The record's copy of an answer, headed by the therapist's note. There is none unless its wording,
 * weights included, is exactly that of the version which it names. A null `version` is there and does
 * not open, after a lost key: the answer is then filed as it came, since it may speak of a risk.
 */
export function filedCopyOf(
  {taskId, taskKind, form, answers, doneOn, doneAt}: TaskAnswer,
  sentAt: number,
  version: TaskItem | null | undefined,
): FiledAnswer | undefined {
  const copy: FiledAnswer = {
    kind: 'answer',
    taskId,
    taskKind,
    form,
    answers,
    doneOn,
    sentAt,
  };
  if (version === null) {
    return copy;
  }
  if (!version || version.kind === 'end' || version.taskId !== taskId) {
    return undefined;
  }
  const assigned = version.wordings.find(one => isSameWording(one.form, form));
  if (!assigned || !keepsToForm({form, answers}, assigned.language)) {
    return undefined;
  }
  const text = [version.note, form.text].filter(Boolean).join('\n\n');
  const isTimed =
    doneAt !== undefined && !isBeforeTask(doneOn, version.schedule);
  return {
    ...copy,
    taskKind: version.kind,
    form: {...form, text},
    ...(isTimed && {doneAt}),
  };
}
