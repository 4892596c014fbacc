import fc from 'fast-check';
import {DAY, addDays, localDate} from '../../../../domain/core/time';
import {formatTime} from '../../../../domain/core/formatTime';
import {
  TASKS_SPAN,
  isForNextSession,
  isOver,
  isThisWeek,
  taskProgressOf,
  currentVersions,
  wasDoneSince,
} from '../../../../domain/record/tasks/progress';
import {reminderTimesOf} from '../../../../domain/record/tasks/reminders';
import {
  MOST_WEEKS,
  countIn,
  roundAfter,
  roundOn,
} from '../../../../domain/record/tasks/rounds';
import {REPEATS} from '../../../../domain/record/tasks/task';

const THURSDAY = '2027-01-07';
const day = days => addDays(THURSDAY, days);
const taskWith = schedule => ({
  taskId: 'a',
  schedule: {
    repeat: 'once',
    times: 1,
    startsOn: THURSDAY,
    endsOn: day(7),
    ...schedule,
  },
});
const doneOn = (...days) =>
  days.map(one => ({taskId: 'a', doneOn: day(one), sentOn: day(one)}));

const anySchedule = fc
  .record({
    repeat: fc.constantFrom(...REPEATS),
    times: fc.integer({min: 1, max: 7}),
    start: fc.integer({min: 0, max: 730}),
    days: fc.integer({min: 0, max: 7 * MOST_WEEKS}),
  })
  .map(({start, days, ...rest}) => ({
    ...rest,
    startsOn: day(start),
    endsOn: day(start + days),
  }));
const anyOffset = fc.integer({min: -1, max: 7 * MOST_WEEKS + 20});
const anyZone = fc.constantFrom(
  'America/Bogota',
  'America/Santiago',
  'America/Havana',
  'Europe/Madrid',
  'Pacific/Easter',
);

function roundsOf(schedule) {
  const rounds = [];
  for (
    let round = roundOn(schedule, schedule.startsOn);
    round;
    round = roundAfter(schedule, round)
  ) {
    rounds.push(round);
  }
  return rounds;
}

test('rounds cover a task’s days with no gap and no overlap', () => {
  fc.assert(
    fc.property(anySchedule, schedule => {
      const rounds = roundsOf(schedule);
      expect(rounds.map(({from}) => from)).toEqual([
        schedule.startsOn,
        ...rounds.slice(0, -1).map(({to}) => addDays(to, 1)),
      ]);
      expect(rounds[rounds.length - 1].to).toBe(schedule.endsOn);
      expect(
        rounds.every(({from, to, target}) => from <= to && target >= 1),
      ).toBe(true);
    }),
    {seed: 21},
  );
});

test('an answer counts in exactly one round, also a day early or long after', () => {
  fc.assert(
    fc.property(anySchedule, anyOffset, (schedule, offset) => {
      const date = addDays(schedule.startsOn, offset);
      const counted = roundsOf(schedule).filter(
        round => countIn(schedule, round, [date]) > 0,
      );
      expect(counted).toEqual([roundOn(schedule, date)]);
    }),
    {seed: 21},
  );
});

test('a count stays within its target, and a task is over before a phone stops opening it', () => {
  fc.assert(
    fc.property(
      anySchedule,
      anyOffset,
      fc.array(anyOffset),
      (schedule, offset, offsets) => {
        const task = {taskId: 'a', schedule};
        const today = addDays(schedule.startsOn, offset);
        const answers = offsets.map(one => ({
          taskId: 'a',
          doneOn: addDays(schedule.startsOn, one),
          sentOn: today,
        }));
        const {done, target} = taskProgressOf(task, answers, today);
        expect(done).toBeLessThanOrEqual(target);
        expect(isOver(task, today) || offset * DAY < TASKS_SPAN).toBe(true);
      },
    ),
    {seed: 21},
  );
});

test('reminders ring at 18:00 where the patient is, at most once a round, through clock changes', () => {
  fc.assert(
    fc.property(anySchedule, anyOffset, anyZone, (schedule, offset, zone) => {
      const times = reminderTimesOf(
        [{taskId: 'a', schedule}],
        [],
        addDays(schedule.startsOn, offset),
        zone,
      );
      const dates = times.map(time => localDate(time, zone));
      expect(times.filter(time => formatTime(time, zone) !== '18:00')).toEqual(
        [],
      );
      expect(
        dates.filter(
          date => date < schedule.startsOn || date > schedule.endsOn,
        ),
      ).toEqual([]);
      expect(
        new Set(dates.map(date => roundOn(schedule, date).from)).size,
      ).toBe(times.length);
    }),
    {seed: 21, numRuns: 300},
  );
});

test('a round that is done has no reminder, and two tasks share one', () => {
  const weekly = taskWith({repeat: 'weekly', endsOn: day(28)});
  const datesFor = (tasks, answers) =>
    reminderTimesOf(tasks, answers, day(1), 'America/Bogota').map(time =>
      localDate(time, 'America/Bogota'),
    );

  expect(datesFor([weekly, {...taskWith(), taskId: 'b'}], [])).toEqual([
    day(6),
    day(13),
  ]);
  expect(datesFor([weekly], doneOn(1))).toEqual([day(13)]);
  expect(datesFor([taskWith()], doneOn(1))).toEqual([]);
});

test('the next Thursday’s session still finds the week, and so does one moved to Friday', () => {
  const task = taskWith({repeat: 'weekly', times: 2, endsOn: day(28)});
  const on = (days, lastSession) =>
    wasDoneSince(
      taskProgressOf(task, doneOn(1, 4), day(days)),
      day(lastSession),
    );

  expect(taskProgressOf(task, doneOn(1, 4), day(7))).toMatchObject({
    done: 2,
    to: day(7),
  });
  expect(taskProgressOf(task, doneOn(1, 4), day(8))).toMatchObject({
    done: 0,
    previous: {done: 2},
  });
  expect([on(7, 0), on(8, 0), on(14, 7)]).toEqual([true, true, false]);
  expect([0, 7].map(last => isForNextSession(taskWith(), day(last)))).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['sent late, from a phone that was offline', 6, 9, 6],
  ['from a zone where it was still yesterday', -1, 0, -1],
  ['dated a year early', -365, 9, 9],
  ['dated a year ahead', 365, 2, 2],
])('an answer %s counts on the right day', (_, dated, arrived, counted) => {
  const task = taskWith({repeat: 'weekly', endsOn: day(28)});
  const answers = [{taskId: 'a', doneOn: day(dated), sentOn: day(arrived)}];

  expect(taskProgressOf(task, answers, day(counted))).toMatchObject({
    done: 1,
    lastDoneOn: day(counted),
  });
});

test('a daily task counts a day once, and asks again the next', () => {
  const task = taskWith({repeat: 'daily', endsOn: day(28)});

  expect(taskProgressOf(task, doneOn(1, 1, 2), day(2))).toMatchObject({
    done: 2,
    target: 7,
    isDone: true,
  });
  expect(taskProgressOf(task, doneOn(1, 1, 2), day(3)).isDone).toBe(false);
  expect(taskProgressOf(task, doneOn(0, 1, 2, 3, 4, 5, 6), day(7)).isDone).toBe(
    false,
  );
});

test.each([
  ['not done, for a week past its date', {}, [], 14],
  ['done, until its date', {}, [1], 7],
  ['done late, for one more day', {}, [10], 11],
  ['done early, for a week', {endsOn: day(60)}, [1], 8],
  ['repeating, until its last day', {repeat: 'weekly'}, [], 7],
])('Home lists a task that is %s', (_, schedule, days, last) => {
  const task = taskWith(schedule);
  const isListed = date =>
    isThisWeek(task, taskProgressOf(task, doneOn(...days), date), date);

  expect([isListed(day(last)), isListed(day(last + 1))]).toEqual([true, false]);
});

test('the latest version stands, an end is final, and what was refused changes nothing', () => {
  const item = (taskId, kind, state = 'sent') => ({
    state,
    content: {taskId, kind},
  });
  const newestFirst = [
    item('a', 'end', 'refused'),
    item('b', 'file'),
    item('b', 'end'),
    item('a', 'worksheet', 'queued'),
    item('c', 'scale'),
    item('a', 'instruction'),
  ];

  expect(currentVersions(newestFirst)).toEqual([
    newestFirst[3],
    newestFirst[4],
  ]);
});
