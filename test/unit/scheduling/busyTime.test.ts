import {HOUR, MINUTE} from '../../../domain/core/time';
import {isBusyDuring} from '../../../domain/scheduling/busyTime';

const startAt = Date.parse('2027-02-01T15:00Z');

test.each([
  [20, 19, true],
  [20, 20, false],
  [undefined, 49, true],
  [undefined, 50, false],
])(
  'a session of %s minutes and an event from minute %i clash: %s',
  (durationMin, minute, clashes) => {
    const event = {start: startAt + minute * MINUTE, end: startAt + HOUR};
    expect(isBusyDuring([event], {startAt, durationMin})).toBe(clashes);
  },
);
