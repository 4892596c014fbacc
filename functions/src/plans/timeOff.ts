import type {z} from 'zod';
import type {User} from '../../../domain/account/user';
import {
  previewTimeOffCall,
  takeTimeOffCall,
  withTimeOff,
} from '../../../domain/plans/timeOff';
import {changesSomething, keyOfStep} from '../../../domain/plans/timeOffSteps';
import {Refusal} from '../../../domain/refusal';
import {
  availabilitySchema,
  emptyAvailability,
} from '../../../domain/scheduling/availability';
import {busyAt} from '../../../domain/scheduling/schedule';
import {availabilities, schedules} from '../collections';
import {conflict, createOrUpdate, retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {logFailure} from '../core/log';
import {readDocument} from '../core/readDocument';
import {readTimeOffSteps, settleTimeOff} from './settleTimeOff';

type Request = Omit<z.infer<typeof takeTimeOffCall.input>, 'seen'>;

/** What this time off would change. Nothing is written. */
async function draftTimeOff(
  context: Context,
  therapist: User,
  request: Request,
) {
  const {db} = context;
  const [stored, schedule] = await Promise.all([
    readDocument(availabilities(db).doc(therapist.id)),
    readDocument(schedules(db).doc(therapist.id)),
  ]);
  const now = context.now();
  const before = availabilitySchema.parse(
    stored.data() ?? emptyAvailability(therapist.timezone),
  );
  const {hours, timeOff} = withTimeOff(before, request, now);
  if (timeOff.end <= now) {
    throw new Refusal('invalidInput');
  }
  if (!availabilitySchema.safeParse(hours).success) {
    throw new Refusal('tooMuchTimeOff');
  }
  const steps = await readTimeOffSteps(context, therapist.id, timeOff, {
    offered: hours,
    busy: busyAt(schedule.data(), now),
    now,
  });
  // Someone who is only at checkout is not yet the therapist's to know of.
  const shown = steps.filter(({action}) => action !== 'release');
  return {stored, schedule, hours, timeOff, shown};
}

export const previewTimeOff = handle(
  previewTimeOffCall,
  async (context, therapist, request) => {
    const {shown} = await draftTimeOff(context, therapist, {
      ...request,
      note: '',
    });
    return {steps: shown};
  },
);

/**
 * One write closes the days and records the work. It changes the schedule, so a
 * hold that saw the days open fails, and `finishTimeOff` does what is left.
 */
export const takeTimeOff = handle(
  takeTimeOffCall,
  async (context, therapist, {seen, ...request}) => {
    const agreed = new Set(seen);
    await retryOnConflict(async () => {
      // A schedule holds one at a time.
      await settleTimeOff(context, therapist.id);
      const {stored, schedule, hours, timeOff, shown} = await draftTimeOff(
        context,
        therapist,
        request,
      );
      if (schedule.data()?.timeOff) {
        throw conflict();
      }
      if (
        shown.some(
          step => changesSomething(step) && !agreed.has(keyOfStep(step)),
        )
      ) {
        throw new Refusal('timeOffChanged');
      }
      const batch = context.db.batch();
      createOrUpdate(batch, stored, hours);
      createOrUpdate(batch, schedule, {timeOff}, {taken: []});
      await batch.commit();
    });
    await settleTimeOff(context, therapist.id).catch(failure =>
      logFailure('settleTimeOff', failure),
    );
    return null;
  },
);
