import {closeThreadCall, reopenThreadCall} from '../../../domain/endings';
import {threadIdOf} from '../../../domain/thread';
import {handle} from '../core/endpoint';
import {endPlansWith} from '../plans/endPlan';
import {changeThread, reopened} from './threads';

/** The plans end first, so that a failure never leaves one running behind a thread that looks finished. */
export const closeThread = handle(
  closeThreadCall,
  async (context, patient, {therapistId}) => {
    const id = threadIdOf({therapistId, patientId: patient.id});
    await endPlansWith(context, 'threadId', id, 'patient');
    return changeThread(context, id, thread => ({
      ...thread,
      endedAt: context.now(),
    }));
  },
);

export const reopenThread = handle(
  reopenThreadCall,
  (context, patient, {therapistId}) =>
    changeThread(
      context,
      threadIdOf({therapistId, patientId: patient.id}),
      reopened,
    ),
);
