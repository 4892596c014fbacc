import type {Thread} from '../../../../domain/messages/thread';
import {homeReadModeOf} from '../useTasks';
import {AnswerRow} from './AnswerRow';
import {useTaskReminders} from './useTaskReminders';
import {useWeek} from './useWeek';
import {useWeekRows} from './useWeekRows';

/** Home's rows for one therapist's tasks, and for any answer that could not be sent. Home is always mounted, so it also keeps their reminders. */
export function useHomeRows(thread: Thread) {
  const week = useWeek(thread, homeReadModeOf(thread));
  useTaskReminders(thread, week);

  return [
    ...week.sent.opened
      .filter(({state}) => state === 'refused')
      .map(item => (
        <AnswerRow key={item.id} threadId={thread.id} item={item} />
      )),
    ...useWeekRows(thread, week),
  ];
}
