import {z} from 'zod';
import {
  HOUR,
  addDays,
  dateSchema,
  localDate,
  timeZoneSchema,
} from '../core/time';

export const MINUTES_IN_DAY = 1440;
export const MAX_RULES = 70;
export const MAX_EXCEPTIONS = 800;
const USUAL_NOTICE_HOURS = 1;
const MAX_NOTICE_HOURS = 168;

const minuteSchema = z.int().min(0).max(MINUTES_IN_DAY);

const ruleSchema = z.strictObject({
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  startMinute: minuteSchema,
  endMinute: minuteSchema,
  /** False keeps the block without offering it. */
  active: z.boolean().optional(),
});

const exceptionSchema = z.strictObject({
  date: dateSchema,
  /** A blocked exception with no minutes covers its whole date. */
  blocked: z.boolean(),
  startMinute: minuteSchema.optional(),
  endMinute: minuteSchema.optional(),
});

export const AWAY_NOTE_MAX = 200;
const MAX_AWAY = 50;

/** Days off that patients are told of. */
export const awaySchema = z.strictObject({
  from: dateSchema,
  to: dateSchema,
  /** Nobody reviews it, so only the therapist's own patients read it. */
  note: z.string().trim().max(AWAY_NOTE_MAX, 'timeOff.noteTooLong'),
});

/** `availability/{therapistId}`. Minutes are wall-clock minutes in `timezone`. */
export const availabilitySchema = z.object({
  timezone: timeZoneSchema,
  rules: z.array(ruleSchema).max(MAX_RULES),
  exceptions: z.array(exceptionSchema).max(MAX_EXCEPTIONS),
  /** How long before its start an hour stops being offered. */
  noticeHours: z.int().min(0).max(MAX_NOTICE_HOURS).optional(),
  /** Offers a free first meeting. */
  firstMeeting: z.boolean().optional(),
  /** Only those who have a thread with the therapist can book. */
  notTakingNew: z.boolean().optional(),
  away: z.array(awaySchema).max(MAX_AWAY).optional(),
});

export type AvailabilityRule = z.infer<typeof ruleSchema>;
export type AvailabilityException = z.infer<typeof exceptionSchema>;
export type Away = z.infer<typeof awaySchema>;
export type Availability = z.infer<typeof availabilitySchema>;

export const emptyAvailability = (timezone: string): Availability => ({
  timezone,
  rules: [],
  exceptions: [],
});

export const isDayOff = ({
  blocked,
  startMinute,
}: AvailabilityException): boolean => blocked && startMinute === undefined;

/** What is left of an absence from today on: its first run of dates that are still days off. */
function remainderOf(
  {from, to, note}: Away,
  {exceptions}: Availability,
  today: string,
): Away[] {
  const [first, ...later] = exceptions
    .filter(isDayOff)
    .map(({date}) => date)
    .filter(date => date >= today && date >= from && date <= to)
    .sort();
  if (!first) {
    return [];
  }
  const last = later.reduce(
    (end, date) => (date === addDays(end, 1) ? date : end),
    first,
  );
  return [{from: first, to: last, note}];
}

/** The present or next absence. Removing its days off removes it too. */
export const nextAway = (hours: Availability, now: number): Away | undefined =>
  hours.away
    ?.flatMap(away => remainderOf(away, hours, localDate(now, hours.timezone)))
    .sort((a, b) => (a.from < b.from ? -1 : 1))[0];

/** Past dates go with each save, so the document never fills up. */
export function withoutPast(hours: Availability, now: number): Availability {
  const today = localDate(now, hours.timezone);
  return {
    ...hours,
    exceptions: hours.exceptions.filter(({date}) => date >= today),
    ...(hours.away && {
      away: hours.away.filter(
        away => remainderOf(away, hours, today).length > 0,
      ),
    }),
  };
}

type WithNotice = Pick<Availability, 'noticeHours'>;

export const noticeHoursOf = (hours: WithNotice | undefined): number =>
  hours?.noticeHours ?? USUAL_NOTICE_HOURS;

export const bookableFrom = (
  hours: WithNotice | undefined,
  now: number,
): number => now + noticeHoursOf(hours) * HOUR;
