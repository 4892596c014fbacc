import {z} from 'zod';
import {instantsOf} from '../core/period';
import {defineCall} from '../core/serverCall';
import {
  awaySchema,
  withoutPast,
  type Availability,
} from '../scheduling/availability';
import {dateChangeSchema, withChange} from '../scheduling/dateChanges';
import type {TimeOff} from '../scheduling/schedule';
import type {TimeOffStep} from './timeOffSteps';

const requestSchema = awaySchema.extend({
  sessions: z.enum(['propose', 'cancel']),
});

type TimeOffRequest = z.infer<typeof requestSchema>;

const isRunOfDays = (dates: {from: string; to: string}) =>
  dateChangeSchema.safeParse({...dates, kind: 'daysOff'}).success;

/** The hours with these days off and their note, and the same days as instants. */
export function withTimeOff(
  before: Availability,
  {from, to, note, sessions}: TimeOffRequest,
  now: number,
): {hours: Availability; timeOff: TimeOff} {
  const {timezone, exceptions, away = []} = before;
  const others = away.filter(other => other.from < from || other.to > to);
  const instants = instantsOf({from, to}, timezone);
  return {
    hours: withoutPast(
      {
        ...before,
        exceptions: withChange(exceptions, {kind: 'daysOff', from, to}),
        away: [{from, to, note}, ...others],
      },
      now,
    ),
    timeOff: {start: instants.from, end: instants.to, sessions},
  };
}

export const previewTimeOffCall = defineCall<{steps: TimeOffStep[]}>()({
  name: 'previewTimeOff',
  roles: ['therapist'],
  input: requestSchema.omit({note: true}).refine(isRunOfDays),
});

export const takeTimeOffCall = defineCall()({
  name: 'takeTimeOff',
  roles: ['therapist'],
  input: requestSchema
    .extend({
      /** The keys of the steps that the therapist saw. If there is any other, nothing is done. */
      seen: z.array(z.string().max(300)).max(5000),
    })
    .refine(isRunOfDays),
  hourlyLimit: 30,
});
