import {DAY, addDays} from '../../core/time';
import {
  MOST_WEEKS,
  countIn,
  isBeforeTask,
  roundBefore,
  roundOn,
  type Round,
} from './rounds';
import type {TaskSchedule, Task, TaskAnswer, TaskItem} from './task';

/** How long past its date a task that was to be done once is still offered. */
const DAYS_OF_GRACE = 7;

/** No version older than this can still be running. */
export const TASKS_SPAN = (7 * MOST_WEEKS + DAYS_OF_GRACE + 2) * DAY;

export interface DatedAnswer extends Pick<TaskAnswer, 'taskId' | 'doneOn'> {
  /** The date on which the server took it. */
  sentOn: string;
}

/**
 * The dates on which a task was answered, the earliest first. One that only a wrong clock could have
 * given, before the task or after the answer arrived, gives way to the server's. Zones differ by a day.
 */
export const datesOf = (
  {taskId, schedule}: Task,
  answers: DatedAnswer[],
): string[] =>
  answers
    .filter(answer => answer.taskId === taskId)
    .map(({doneOn, sentOn}) =>
      isBeforeTask(doneOn, schedule) || doneOn > addDays(sentOn, 1)
        ? sentOn
        : doneOn,
    )
    .sort();

type Listed = {content: TaskItem; state: string};

/**
 * Each task's latest version, in the order that they were assigned, from a list that runs from newest
 * to oldest. An end is final, whatever another phone sends after it. What the server refused changes nothing.
 */
export function currentVersions<Item extends Listed>(items: Item[]) {
  const accepted = items.filter(({state}) => state !== 'refused');
  const ended = new Set(
    accepted.flatMap(({content}) =>
      content.kind === 'end' ? content.taskId : [],
    ),
  );
  const latest = new Map(
    accepted.reverse().map(item => [item.content.taskId, item]),
  );
  return [...latest.values()].filter(
    (item): item is Item & {content: Task} => !ended.has(item.content.taskId),
  );
}

export interface Tally extends Round {
  done: number;
  isComplete: boolean;
}

export function tallyOf(
  schedule: TaskSchedule,
  round: Round,
  dates: string[],
): Tally {
  const done = Math.min(countIn(schedule, round, dates), round.target);
  return {...round, done, isComplete: done === round.target};
}

/** Where a task stands on a date. */
export function taskProgressOf(
  task: Task,
  answers: DatedAnswer[],
  today: string,
) {
  const {schedule} = task;
  const round = roundOn(schedule, today);
  const before = roundBefore(schedule, round);
  const dates = datesOf(task, answers);
  const tally = tallyOf(schedule, round, dates);

  return {
    ...tally,
    lastDoneOn: dates[dates.length - 1],
    previous: before && tallyOf(schedule, before, dates),
    /** Nothing more is asked today. */
    isDone:
      schedule.repeat === 'daily' ? dates.includes(today) : tally.isComplete,
  };
}

export type TaskProgress = ReturnType<typeof taskProgressOf>;

/** It was too long ago to be listed, whatever was answered. */
export const isOver = ({schedule}: Task, today: string): boolean =>
  today > addDays(schedule.endsOn, DAYS_OF_GRACE + 1);

/** Whether a patient's Home lists it. A finished one stays for a while, ticked, and a missed week leaves no trace. */
export function isThisWeek(
  {schedule: {repeat, endsOn}}: Task,
  {isComplete, lastDoneOn = endsOn}: TaskProgress,
  today: string,
): boolean {
  if (!isComplete) {
    return today <= addDays(endsOn, repeat === 'once' ? DAYS_OF_GRACE : 0);
  }
  return today <= addDays(lastDoneOn, today <= endsOn ? 7 : 1);
}

/** Whether the next session has it to talk about: it was not over when the two last met. */
export const isForNextSession = (
  {schedule: {startsOn, endsOn}}: Task,
  lastSessionOn = '',
): boolean => endsOn > lastSessionOn || startsOn >= lastSessionOn;

/** Done in the round under way, or in one that has ended since the two last met. */
export const wasDoneSince = (
  {isComplete, previous}: TaskProgress,
  lastSessionOn = '',
): boolean =>
  isComplete || Boolean(previous?.isComplete && previous.to > lastSessionOn);
