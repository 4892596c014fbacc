import {dateOfDay, dayNumber, firstInstantFrom} from '../../core/time';
import {knownZone} from '../../core/zones';
import {datesOf, tallyOf, type DatedAnswer} from './progress';
import {roundAfter, roundOn} from './rounds';
import type {Task} from './task';

const RINGS_AT_MINUTE = 18 * 60;

/**
 * When to remind a patient, soonest first: once for a round that is not done, on the evening before
 * its last day. It looks one round ahead, so reminders stop for someone who stays away.
 */
export function reminderTimesOf(
  tasks: Task[],
  answers: DatedAnswer[],
  today: string,
  timeZone: string,
): number[] {
  const days = tasks.flatMap(task => {
    const {schedule} = task;
    const current = roundOn(schedule, today);
    const dates = datesOf(task, answers);
    const isDoneOn = (day: number) =>
      schedule.repeat === 'daily' && dates.includes(dateOfDay(day));
    return [current, roundAfter(schedule, current) ?? []]
      .flat()
      .filter(
        round =>
          round.to >= today && !tallyOf(schedule, round, dates).isComplete,
      )
      .map(({from, to}) => Math.max(dayNumber(from), dayNumber(to) - 1))
      .filter(day => !isDoneOn(day));
  });
  return [...new Set(days)]
    .sort((a, b) => a - b)
    .map(day => firstInstantFrom(day, RINGS_AT_MINUTE, knownZone(timeZone)));
}
