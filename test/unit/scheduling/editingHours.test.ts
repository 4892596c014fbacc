import fc from 'fast-check';
import {DAY} from '../../../domain/core/time';
import {emptyAvailability} from '../../../domain/scheduling/availability';
import {listChanges} from '../../../domain/scheduling/dateChanges';
import {mergeIntervals} from '../../../domain/scheduling/intervals';
import {mergeHours} from '../../../domain/scheduling/mergeHours';
import {movedStartsOf} from '../../../domain/scheduling/movedStarts';
import {listFreeSlots} from '../../../domain/scheduling/slots';
import {hoursOn, withHoursOn} from '../../../domain/scheduling/weeklyHours';

const holds = (...property) =>
  fc.assert(fc.property(...property), {seed: 17, numRuns: 300});
const block = (from, to) => ({start: from * 60, end: to * 60});
const dayOff = day => ({date: `2027-02-1${day}`, blocked: true});
const withDay = (hours, weekday, blocks, open = true) => ({
  ...hours,
  rules: withHoursOn(hours.rules, [weekday], {open, blocks}),
});
const NONE = emptyAvailability('UTC');

const anyBlock = fc
  .tuple(fc.nat(108), fc.integer({min: 5, max: 36}))
  .map(([start, length]) => ({start: start * 10, end: (start + length) * 10}));
const anyBlocks = fc.array(anyBlock, {maxLength: 3}).map(mergeIntervals);

describe('two phones’ edits', () => {
  const base = {...withDay(NONE, 1, [block(9, 13)]), exceptions: [dayOff(0)]};
  const anyHours = fc
    .tuple(anyBlocks, fc.boolean(), anyBlocks, fc.subarray([0, 1, 2, 3]))
    .map(([monday, open, tuesday, days]) => ({
      ...withDay(withDay(NONE, 1, monday, open), 2, tuesday),
      exceptions: days.map(dayOff),
    }));
  const seen = ({rules, exceptions}) => [
    hoursOn(rules, 1),
    hoursOn(rules, 2),
    listChanges(exceptions),
  ];

  test('keep each one’s date changes, added or removed, and other fields', () => {
    const one = {...base, exceptions: [dayOff(1)], noticeHours: 24};
    const other = {
      ...base,
      exceptions: [dayOff(0), dayOff(2)],
      timezone: 'America/Lima',
    };

    expect(mergeHours(base, other, one)).toEqual({
      ...other,
      exceptions: [dayOff(1), dayOff(2)],
      noticeHours: 24,
    });
  });

  test('keep each one’s weekly hours, also on one day', () => {
    const one = withDay(withDay(base, 1, [block(10, 13)]), 2, [block(8, 12)]);
    const other = withDay(base, 1, [block(9, 13), block(15, 18)]);

    for (const merged of [
      mergeHours(base, one, other),
      mergeHours(base, other, one),
    ]) {
      expect(seen(merged)).toEqual(
        seen(withDay(one, 1, [block(10, 13), block(15, 18)])),
      );
    }
  });

  test('give one phone’s hours when the other changed nothing, or made the same change', () => {
    holds(anyHours, anyHours, (before, after) => {
      expect(mergeHours(before, before, after)).toEqual(after);
      expect(seen(mergeHours(before, after, before))).toEqual(seen(after));
      expect(seen(mergeHours(before, after, after))).toEqual(seen(after));
    });
  });

  test('give the same days off whichever saves first', () => {
    holds(anyHours, anyHours, anyHours, (before, one, other) => {
      expect(listChanges(mergeHours(before, one, other).exceptions)).toEqual(
        listChanges(mergeHours(before, other, one).exceptions),
      );
    });
  });
});

describe('added hours', () => {
  const slotsOf = blocks =>
    listFreeSlots({
      ...withDay(NONE, 1, blocks),
      now: DAY,
      from: DAY,
      to: 8 * DAY,
      busy: [],
    });
  const keepsStarts = (blocks, added) => {
    const slots = slotsOf([...blocks, added]);
    return slotsOf(blocks).every(slot => slots.includes(slot));
  };

  test('07:30–09:00 moves 09:00 to the half hour, and hours that do not are offered', () => {
    expect(movedStartsOf([block(9, 17)], block(7.5, 9))).toEqual({
      from: 9 * 60,
      to: 9.5 * 60,
      instead: [block(7, 9), block(8, 9), {start: 450, end: 500}],
    });
  });

  test('are said to move a start exactly when a slot is lost, and no offer loses one', () => {
    holds(anyBlocks, anyBlock, (blocks, added) => {
      const moved = movedStartsOf(blocks, added);
      expect(!moved).toBe(keepsStarts(blocks, added));
      expect(
        moved?.instead.find(offer => !keepsStarts(blocks, offer)),
      ).toBeUndefined();
    });
  });
});
