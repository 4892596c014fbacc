import fc from 'fast-check';
import {availabilitySchema} from '../../../domain/scheduling/availability';
import {
  dateChangeSchema,
  listChanges,
  withChange,
  withoutChange,
} from '../../../domain/scheduling/dateChanges';
import {listFreeSlots} from '../../../domain/scheduling/slots';
import {hoursOn, withHoursOn} from '../../../domain/scheduling/weeklyHours';
import {isWithinHours} from '../../../domain/scheduling/withinHours';
import {nameKeysOf, searchKeysOf} from '../../../domain/core/search';
import {DAY, addDays} from '../../../domain/core/time';

const block = (fromHour, toHour) => ({start: fromHour * 60, end: toHour * 60});
const seeded = {seed: 4, numRuns: 60};

describe('weekly hours', () => {
  test('copying replaces the chosen days alone, and joins blocks that touch', () => {
    const before = withHoursOn([], [2, 3], {
      open: true,
      blocks: [block(18, 20)],
    });
    const rules = withHoursOn(before, [1, 2], {
      open: true,
      blocks: [block(11, 13), block(9, 11)],
    });
    expect([1, 2, 3].map(weekday => hoursOn(rules, weekday).blocks)).toEqual([
      [block(9, 13)],
      [block(9, 13)],
      [block(18, 20)],
    ]);
  });

  test('a closed day keeps its blocks', () => {
    const closed = {open: false, blocks: [block(9, 12)]};
    expect(hoursOn(withHoursOn([], [1], closed), 1)).toEqual(closed);
  });
});

/** Madrid's clocks change on 28 March and Santiago's on 4 April. */
const FIRST_DATE = '2027-03-25';
const minutes = fc
  .tuple(fc.integer({min: 0, max: 1380}), fc.integer({min: 50, max: 600}))
  .map(([start, length]) => ({start, end: Math.min(1440, start + length)}));
const exceptions = fc
  .array(
    fc.tuple(
      fc.constantFrom('daysOff', 'blocked', 'extra'),
      fc.nat(12),
      fc.nat(3),
      minutes,
    ),
    {maxLength: 6},
  )
  .map(changes =>
    changes
      .map(([kind, day, more, range]) =>
        dateChangeSchema.parse({
          kind,
          from: addDays(FIRST_DATE, day),
          to: addDays(FIRST_DATE, day + more),
          minutes: range,
        }),
      )
      .reduce(withChange, []),
  );

describe('changes by date', () => {
  test('days off that overlap or touch read as one run', () => {
    const stored = [
      {kind: 'daysOff', from: '2028-01-01', to: '2028-01-03'},
      {kind: 'daysOff', from: '2027-12-30', to: '2028-01-01'},
      {kind: 'daysOff', from: '2028-01-05', to: '2028-01-05'},
    ].reduce(withChange, []);
    expect(stored).toHaveLength(6);
    expect(listChanges(stored)).toEqual([
      {kind: 'daysOff', from: '2027-12-30', to: '2028-01-03'},
      {kind: 'daysOff', from: '2028-01-05', to: '2028-01-05'},
    ]);
  });

  test('the listed changes are exactly what is stored', () => {
    fc.assert(
      fc.property(exceptions, stored => {
        const changes = listChanges(stored);
        expect(new Set(changes.reduce(withChange, []))).toEqual(
          new Set(stored),
        );
        expect(changes.reduce(withoutChange, stored)).toEqual([]);
      }),
      seeded,
    );
  });

  test.each([
    ['availability.endsBeforeStart', {kind: 'extra', minutes: block(22, 2)}],
    ['availability.tooShort', {kind: 'extra', minutes: block(9, 9.5)}],
    ['availability.lastBeforeFirst', {kind: 'daysOff', to: '2027-03-24'}],
    ['availability.runTooLong', {kind: 'daysOff', to: '2207-03-25'}],
  ])('refuses with %s', (message, change) => {
    const {error} = dateChangeSchema.safeParse({
      from: FIRST_DATE,
      to: FIRST_DATE,
      ...change,
    });
    expect(error.issues[0].message).toBe(message);
  });
});

describe('sessions outside the hours', () => {
  const date = '2027-02-01';
  test.each([
    ['off the grid but inside', '09:30', [], true],
    ['running past the end', '11:30', [], false],
    [
      'running into extra hours',
      '11:30',
      [{date, blocked: false, startMinute: 720, endMinute: 780}],
      true,
    ],
    ['on a day off', '09:00', [{date, blocked: true}], false],
    [
      'touched by a blocked range',
      '09:00',
      [{date, blocked: true, startMinute: 585, endMinute: 600}],
      false,
    ],
    [
      'ending as a blocked range starts',
      '09:00',
      [{date, blocked: true, startMinute: 590, endMinute: 600}],
      true,
    ],
  ])('a session %s', (_, time, changes, within) => {
    const rules = withHoursOn([], [1], {open: true, blocks: [block(9, 12)]});
    expect(
      isWithinHours(
        {timezone: 'America/Bogota', rules, exceptions: changes},
        Date.parse(`${date}T${time}-05:00`),
      ),
    ).toBe(within);
  });

  test('no slot on offer is called outside, across clock changes too', () => {
    const now = Date.parse(FIRST_DATE);
    fc.assert(
      fc.property(
        fc.constantFrom('Europe/Madrid', 'America/Santiago'),
        fc.array(minutes, {maxLength: 3}),
        exceptions,
        (timezone, blocks, stored) => {
          const hours = availabilitySchema.parse({
            timezone,
            rules: withHoursOn([], [0, 1, 2, 3, 4, 5, 6], {open: true, blocks}),
            exceptions: stored,
          });
          const slots = listFreeSlots({
            ...hours,
            now,
            from: now,
            to: now + 14 * DAY,
            busy: [],
          });
          expect(slots.filter(slot => !isWithinHours(hours, slot))).toEqual([]);
        },
      ),
      seeded,
    );
  });
});

describe('searching patients', () => {
  const finds = (search, name) =>
    searchKeysOf(search).every(key => nameKeysOf(name)[key] === true);

  test.each([
    ['maria', true],
    ['  NUÑEZ  josé ', true],
    ['Núñez, M.', true],
    ['d’avila', true],
    ['avi', true],
    ['maria perez', false],
  ])('“%s” for María-José Núñez D’Ávila: %s', (search, found) => {
    expect(finds(search, "María-José Núñez D'Ávila")).toBe(found);
  });

  test('any name finds itself, with keys that are safe as field names', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme', maxLength: 80}), name => {
        expect(finds(name, name)).toBe(true);
        expect(Object.keys(nameKeysOf(name)).join('')).not.toMatch(/[_./`]/);
      }),
      seeded,
    );
  });
});
