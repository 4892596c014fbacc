import {addDays, dayNumber, DAY} from '../../../../../domain/core/time';
import {isOpen, type Thread} from '../../../../../domain/messages/thread';
import {listIn} from '../../../../../domain/sealing/lists';
import {
  isOver,
  isThisWeek,
  taskProgressOf,
} from '../../../../../domain/record/tasks/progress';
import {roundOn} from '../../../../../domain/record/tasks/rounds';
import {useFormat} from '../../../../hooks/useFormat';
import {useIsOutdated} from '../../../../hooks/useIsOutdated';
import {
  useBackTo,
  useSealedList,
  type ReadMode,
} from '../../../../hooks/useSealedList';
import {PAGE_SIZE, useTasks} from '../useTasks';

/** A patient's tasks from one therapist, with what they have sent for each. */
export function useWeek(thread: Thread, reading?: ReadMode) {
  const {dateOf} = useFormat();
  const {query, items, tasks, today} = useTasks(thread, reading);
  const sent = useSealedList(
    listIn('taskAnswers', thread, thread.patientId),
    PAGE_SIZE,
    reading,
  );
  const isOutdated = useIsOutdated(thread.therapistId, {
    skip: items.length === 0,
  });
  const running = isOpen(thread)
    ? tasks.filter(({content}) => !isOver(content, today))
    : [];
  const begins = running.map(({content: {schedule}}) =>
    // A day for the patient's date being behind, and one for any zone.
    dayNumber(addDays(roundOn(schedule, today).from, -2)),
  );
  useBackTo(sent, Math.min(...begins) * DAY);
  const answers = sent.opened.flatMap(({state, at, content}) =>
    state === 'refused' ? [] : {...content, sentOn: dateOf(at)},
  );
  const isKnown = query.data !== undefined && sent.query.data !== undefined;

  return {
    query: {
      ...(query.data ? sent.query : query),
      data: isKnown || undefined,
      currentData: isKnown || undefined,
    },
    isKnown,
    today,
    tasks,
    sent,
    answers,
    knownUpTo: items[0]?.at ?? 0,
    locked: items.filter(({content}) => !content).length,
    isOutdated,
    /** The therapist may no longer be able to open some task, and so could not file an answer to it. */
    hasOutdated: running.some(isOutdated),
    week: (isKnown ? running : [])
      .filter(item => !isOutdated(item))
      .map(({content: task}) => ({
        task,
        progress: taskProgressOf(task, answers, today),
      }))
      .filter(({task, progress}) => isThisWeek(task, progress, today)),
  };
}

export type TaskWeek = ReturnType<typeof useWeek>;
