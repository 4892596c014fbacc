import {DAY, addDays, dayNumber, localDate, startOfDate} from '../core/time';
import {BOOKABLE_DAYS} from './slots';

/** Each bookable date in a zone, from today on, with the slots on it that are still to come. */
export function slotsByDate(
  slots: number[],
  timeZone: string,
  now: number,
): {date: string; slots: number[]}[] {
  const today = localDate(now, timeZone);
  const last = localDate(now + BOOKABLE_DAYS * DAY, timeZone);
  const length = dayNumber(last) - dayNumber(today) + 1;

  return Array.from({length}, (_, ahead) => {
    const date = addDays(today, ahead);
    const from = Math.max(startOfDate(date, timeZone), now + 1);
    const to = startOfDate(addDays(date, 1), timeZone);
    return {date, slots: slots.filter(slot => slot >= from && slot < to)};
  });
}
