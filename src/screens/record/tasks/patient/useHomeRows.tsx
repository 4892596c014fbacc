import {isOpen, type Thread} from '../../../../../domain/messages/thread';
import {useKeys} from '../../../../hooks/useKeys';
import {homeReadModeOf} from '../useTasks';
import {AnswerRow} from './AnswerRow';
import {useTaskReminders} from './useTaskReminders';
import {useWeek} from './useWeek';
import {useWeekRows} from './useWeekRows';

/** Home's rows for one therapist's tasks, and for any answer that could not be sent. Home is always mounted, so it also keeps their reminders. */
export function useHomeRows(thread: Thread) {
  const reading = homeReadModeOf(thread);
  const week = useWeek(thread, reading);
  const {isLoading, isReading} = week.query;
  const hasKey = useKeys().status === 'ready';
  const expectsTasks = reading === 'copy' && isOpen(thread) && hasKey;
  useTaskReminders(thread, week);

  const rows = [
    ...week.sent.opened
      .filter(({state}) => state === 'refused')
      .map(item => (
        <AnswerRow key={item.id} threadId={thread.id} item={item} />
      )),
    ...useWeekRows(thread, week),
  ];

  return {
    rows,
    /** The thread has tasks that have yet to reach this phone. Reading the phone's own copy is too brief to tell of. */
    areComing: expectsTasks && isLoading && !isReading,
  };
}
