import {
  archivePatientCall,
  restorePatientCall,
} from '../../../../domain/messages/calls';
import {withArchived} from '../../../../domain/messages/lifecycle';
import {threadIdOf} from '../../../../domain/messages/thread';
import {handle} from '../../core/endpoint';
import {changeThread} from '../../messages/changeThread';
import {endWithPlans} from '../../messages/endWithPlans';

export const archivePatient = handle(
  archivePatientCall,
  (context, therapist, {patientId}) => {
    const id = threadIdOf({therapistId: therapist.id, patientId});
    return endWithPlans(context, id, 'therapist', thread =>
      withArchived(thread, true, context.now()),
    );
  },
);

export const restorePatient = handle(
  restorePatientCall,
  (context, therapist, {patientId}) => {
    const id = threadIdOf({therapistId: therapist.id, patientId});
    return changeThread(context, id, thread =>
      withArchived(thread, false, context.now()),
    );
  },
);
