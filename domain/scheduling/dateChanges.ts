import {z} from 'zod';
import {addDays, dateSchema, dayNumber} from '../core/time';
import type {AvailabilityException} from './availability';
import {minutesSchema, openMinutesSchema} from './weeklyHours';

const MAX_DAYS_IN_RUN = 366;

const dates = {from: dateSchema, to: dateSchema};

/** Exceptions as a therapist thinks of them: a fortnight off is one change, though it is stored date by date. */
export const dateChangeSchema = z
  .discriminatedUnion('kind', [
    z.object({kind: z.literal('daysOff'), ...dates}),
    z.object({kind: z.literal('blocked'), ...dates, minutes: minutesSchema}),
    z.object({kind: z.literal('extra'), ...dates, minutes: openMinutesSchema}),
  ])
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    error: 'availability.lastBeforeFirst',
  })
  .refine(({from, to}) => dayNumber(to) - dayNumber(from) < MAX_DAYS_IN_RUN, {
    path: ['to'],
    error: 'availability.runTooLong',
  });

export type DateChange = z.infer<typeof dateChangeSchema>;

const shapeOf = ({blocked, startMinute, endMinute}: AvailabilityException) =>
  `${blocked} ${startMinute} ${endMinute}`;

const keyOf = (exception: AvailabilityException) =>
  `${exception.date} ${shapeOf(exception)}`;

const exceptionsOf = (change: DateChange): AvailabilityException[] =>
  Array.from(
    {length: dayNumber(change.to) - dayNumber(change.from) + 1},
    (_, day) => ({
      date: addDays(change.from, day),
      blocked: change.kind !== 'extra',
      ...(change.kind !== 'daysOff' && {
        startMinute: change.minutes.start,
        endMinute: change.minutes.end,
      }),
    }),
  );

function changeOf({
  date,
  blocked,
  startMinute: start,
  endMinute: end,
}: AvailabilityException): DateChange {
  const run = {from: date, to: date};
  return start === undefined || end === undefined
    ? {kind: 'daysOff', ...run}
    : {kind: blocked ? 'blocked' : 'extra', ...run, minutes: {start, end}};
}

/** By date, with like exceptions on consecutive dates joined into runs. */
export function listChanges(exceptions: AvailabilityException[]): DateChange[] {
  const changes: DateChange[] = [];
  const latest = new Map<string, DateChange>();
  const sorted = [...exceptions].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  for (const exception of sorted) {
    const run = latest.get(shapeOf(exception));
    if (run && exception.date <= addDays(run.to, 1)) {
      run.to = exception.date;
    } else {
      const change = changeOf(exception);
      latest.set(shapeOf(exception), change);
      changes.push(change);
    }
  }
  return changes;
}

export function withoutExceptions(
  exceptions: AvailabilityException[],
  others: AvailabilityException[],
): AvailabilityException[] {
  const removed = new Set(others.map(keyOf));
  return exceptions.filter(exception => !removed.has(keyOf(exception)));
}

export const withoutChange = (
  exceptions: AvailabilityException[],
  change: DateChange,
): AvailabilityException[] =>
  withoutExceptions(exceptions, exceptionsOf(change));

export const withChange = (
  exceptions: AvailabilityException[],
  change: DateChange,
): AvailabilityException[] => [
  ...withoutChange(exceptions, change),
  ...exceptionsOf(change),
];

/** A day off wins over extra hours, which a therapist who adds some would not expect. */
export const fallsOnDayOff = (change: DateChange, all: DateChange[]): boolean =>
  change.kind === 'extra' &&
  all.some(
    ({kind, from, to}) =>
      kind === 'daysOff' && from <= change.to && change.from <= to,
  );
