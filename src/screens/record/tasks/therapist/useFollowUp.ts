import {useMemo} from 'react';
import type {Parties, Thread} from '../../../../../domain/messages/thread';
import {ofKind} from '../../../../../domain/record/entry';
import {
  isForNextSession,
  taskProgressOf,
  wasDoneSince,
} from '../../../../../domain/record/tasks/progress';
import {useFormat} from '../../../../hooks/useFormat';
import {useRecord} from '../../../../hooks/useRecord';
import type {ReadMode} from '../../../../hooks/useSealedList';
import {useTasks} from '../useTasks';

/** What a patient was asked since the two last met, and what the record holds of it. */
export function useFollowUp(
  thread: Parties & Partial<Pick<Thread, 'lastSessionAt'>>,
  reading?: ReadMode,
) {
  const format = useFormat();
  const {tasks, today, ...list} = useTasks(thread, reading);
  const {entries, isOpening} = useRecord(thread.patientId);
  const answers = useMemo(
    () =>
      ofKind(entries, 'answer').map(({content}) => ({
        ...content,
        sentOn: format.dateOf(content.sentAt),
      })),
    [entries, format],
  );
  const lastSessionOn = thread.lastSessionAt
    ? format.dateOf(thread.lastSessionAt)
    : undefined;
  const followed = tasks
    .filter(({content}) => isForNextSession(content, lastSessionOn))
    .map(item => ({
      item,
      progress: taskProgressOf(item.content, answers, today),
    }));

  return {
    ...list,
    today,
    followed,
    /** Undefined with no task, and until every answer has been counted. */
    tally:
      followed.length > 0 && !isOpening
        ? {
            done: followed.filter(({progress}) =>
              wasDoneSince(progress, lastSessionOn),
            ).length,
            target: followed.length,
          }
        : undefined,
  };
}

export type Followed = ReturnType<typeof useFollowUp>['followed'][number];
