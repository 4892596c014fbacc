import {
  closeThreadCall,
  reopenThreadCall,
} from '../../../domain/messages/calls';
import {reopened} from '../../../domain/messages/lifecycle';
import {hasTherapistLeft, threadIdOf} from '../../../domain/messages/thread';
import {Refusal} from '../../../domain/refusal';
import {handle} from '../core/endpoint';
import {changeThread} from './changeThread';
import {endWithPlans} from './endWithPlans';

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
