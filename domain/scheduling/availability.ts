import {z} from 'zod';
import {HOUR, dateSchema, localDate, timeZoneSchema} from '../core/time';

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

/** `availability/{therapistId}`. Minutes are wall-clock minutes in `timezone`. */
export const availabilitySchema = z.object({
  timezone: timeZoneSchema,
  rules: z.array(ruleSchema).max(MAX_RULES),
  exceptions: z.array(exceptionSchema).max(MAX_EXCEPTIONS),
  /** How long before its start an hour stops being offered. */
  noticeHours: z.int().min(0).max(MAX_NOTICE_HOURS).optional(),
});

export type AvailabilityRule = z.infer<typeof ruleSchema>;
export type AvailabilityException = z.infer<typeof exceptionSchema>;
export type Availability = z.infer<typeof availabilitySchema>;

export const emptyAvailability = (timezone: string): Availability => ({
  timezone,
  rules: [],
  exceptions: [],
});

/** Past dates go with each save, so the document never fills up. */
export function withoutPast(hours: Availability, now: number): Availability {
  const today = localDate(now, hours.timezone);
  return {
    ...hours,
    exceptions: hours.exceptions.filter(({date}) => date >= today),
  };
}

type WithNotice = Pick<Availability, 'noticeHours'>;

export const noticeHoursOf = (hours: WithNotice | undefined): number =>
  hours?.noticeHours ?? USUAL_NOTICE_HOURS;

export const bookableFrom = (
  hours: WithNotice | undefined,
  now: number,
): number => now + noticeHoursOf(hours) * HOUR;
