import {archivePatientCall, restorePatientCall} from '../../../domain/endings';
import {threadIdOf} from '../../../domain/thread';
import {handle} from '../core/endpoint';
import {endPlansWith} from '../plans/endPlan';
import {changeThread, filed} from './threads';

export const archivePatient = handle(
  archivePatientCall,
  async (context, therapist, {patientId}) => {
    const id = threadIdOf({therapistId: therapist.id, patientId});
    await endPlansWith(context, 'threadId', id, 'therapist');
    return changeThread(context, id, thread =>
      filed(thread, true, context.now()),
    );
  },
);

export const restorePatient = handle(
  restorePatientCall,
  (context, therapist, {patientId}) => {
    const id = threadIdOf({therapistId: therapist.id, patientId});
    return changeThread(context, id, thread =>
      filed(thread, false, context.now()),
    );
  },
);
