import {
  closeThreadCall,
  reopenThreadCall,
} from '../../../domain/messages/calls';
import {Refusal} from '../../../domain/refusal';
import {hasTherapistLeft, threadIdOf} from '../../../domain/messages/thread';
import {handle} from '../core/endpoint';
import {endWithPlans} from './endWithPlans';
import {changeThread, reopened} from './threads';

export const closeThread = handle(
  closeThreadCall,
  (context, patient, {therapistId}) => {
    const id = threadIdOf({therapistId, patientId: patient.id});
    return endWithPlans(context, id, 'patient', thread => ({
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
      thread => {
        if (hasTherapistLeft(thread)) {
          throw new Refusal('therapistUnavailable');
        }
        return reopened(thread);
      },
    ),
);
