import {SESSION_MINUTES} from '../booking/booking';
import {
  noticeHoursOf,
  type Availability,
  type AvailabilityException,
  type AvailabilityRule,
} from './availability';
import {withoutExceptions} from './dateChanges';
import {subtractIntervals} from './intervals';
import {WEEKDAYS, hoursOn, withHoursOn} from './weeklyHours';

type Merge<Part> = (base: Part, edited: Part, stored: Part) => Part;

const mergeRules: Merge<AvailabilityRule[]> = (base, edited, stored) =>
  WEEKDAYS.reduce((rules, weekday) => {
    const before = hoursOn(base, weekday);
    const after = hoursOn(edited, weekday);
    const added = subtractIntervals(after.blocks, before.blocks);
    const removed = subtractIntervals(before.blocks, after.blocks);
    const switched = before.open !== after.open;
    if (!switched && added.length + removed.length === 0) {
      return rules;
    }
    const present = hoursOn(stored, weekday);
    return withHoursOn(rules, [weekday], {
      open: switched || present.blocks.length === 0 ? after.open : present.open,
      // Two edits of one block can leave a sliver of it.
      blocks: subtractIntervals([...present.blocks, ...added], removed).filter(
        ({start, end}) => end - start >= SESSION_MINUTES,
      ),
    });
  }, stored);

const mergeExceptions: Merge<AvailabilityException[]> = (
  base,
  edited,
  stored,
) => [
  ...withoutExceptions(stored, withoutExceptions(base, edited)),
  ...withoutExceptions(edited, [...base, ...stored]),
];

/**
 * Makes in the stored hours the changes that lead from `base` to `edited`, and
 * no others, so that what another phone saved meanwhile stays. It can be
 * repeated.
 */
export const mergeHours: Merge<Availability> = (base, edited, stored) => ({
  ...stored,
  ...(edited.timezone !== base.timezone && {timezone: edited.timezone}),
  ...(noticeHoursOf(edited) !== noticeHoursOf(base) && {
    noticeHours: noticeHoursOf(edited),
  }),
  ...(edited.firstMeeting !== base.firstMeeting && {
    firstMeeting: !!edited.firstMeeting,
  }),
  ...(edited.notTakingNew !== base.notTakingNew && {
    notTakingNew: !!edited.notTakingNew,
  }),
  rules: mergeRules(base.rules, edited.rules, stored.rules),
  exceptions: mergeExceptions(
    base.exceptions,
    edited.exceptions,
    stored.exceptions,
  ),
});
