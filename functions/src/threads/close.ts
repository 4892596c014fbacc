import {closeThreadCall, reopenThreadCall} from '../../../domain/endings';
import {threadIdOf} from '../../../domain/thread';
import {handle} from '../core/endpoint';
import {changeThread, reopened} from './threads';

export const closeThread = handle(
  closeThreadCall,
  async (context, patient, {therapistId}) => {
    const id = threadIdOf({therapistId, patientId: patient.id});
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
