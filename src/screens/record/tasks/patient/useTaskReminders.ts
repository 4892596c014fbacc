import {useEffect} from 'react';
import type {Thread} from '../../../../../domain/messages/thread';
import {reminderTimesOf} from '../../../../../domain/record/tasks/reminders';
import {useServices} from '../../../../context/ServicesContext';
import {useTimeZone} from '../../../../hooks/useTimeZone';
import type {TaskWeek} from './useWeek';

/** Keeps the phone's reminders in step with what is still to do for one therapist. */
export function useTaskReminders(
  {patientId, therapistId}: Thread,
  {isKnown, week, answers, today, knownUpTo}: TaskWeek,
) {
  const {push} = useServices();
  const timeZone = useTimeZone();
  const times = JSON.stringify(
    reminderTimesOf(
      week.map(({task}) => task),
      answers,
      today,
      timeZone,
    ),
  );

  useEffect(() => {
    if (isKnown) {
      push.remindOfTasks({
        patientId,
        therapistId,
        knownUpTo,
        times: JSON.parse(times),
      });
    }
  }, [push, isKnown, patientId, therapistId, knownUpTo, times]);
}
