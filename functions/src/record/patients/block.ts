import {
  blockPatientCall,
  unblockPatientCall,
} from '../../../../domain/messages/calls';
import {threadIdOf} from '../../../../domain/messages/thread';
import {waitingList} from '../../collections';
import {handle} from '../../core/endpoint';
import {changeThread} from '../../messages/changeThread';
import {endWithPlans} from '../../messages/endWithPlans';

/** Sessions that are paid for stand, until one of the two cancels them. */
export const blockPatient = handle(
  blockPatientCall,
  async (context, therapist, {patientId}) => {
    const id = threadIdOf({therapistId: therapist.id, patientId});
    await endWithPlans(context, id, 'therapist', thread => ({
      blockedAt: context.now(),
      ...thread,
    }));
    await waitingList(context.db).doc(id).delete();
    return null;
  },
);

export const unblockPatient = handle(
  unblockPatientCall,
  (context, therapist, {patientId}) => {
    const id = threadIdOf({therapistId: therapist.id, patientId});
    return changeThread(context, id, thread => {
      const allowed = {...thread};
      delete allowed.blockedAt;
      return allowed;
    });
  },
);
