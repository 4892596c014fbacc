import type {FilledForm} from '../../../../domain/core/forms/form';
import type {FiledIntake} from '../../../../domain/record/intake/filed';
import type {Submission} from '../../../../domain/record/intake/submission';
import {isOpen, type Thread} from '../../../../domain/messages/thread';
import {listIn, notesOn} from '../../../../domain/sealing/lists';
import {serverNow} from '../../core/clock';
import type {Vault} from '../../sealing/vault';

/**
 * Queues an intake that a therapist filled in with their patient, and the word that stops the patient
 * being asked for it. The entry goes last, because its draft stays until it is queued: whichever write
 * fails, the therapist still has the form and saves it again.
 */
export async function queueTakenIntake(
  {queue}: Pick<Vault, 'queue'>,
  thread: Thread,
  filled: FilledForm,
  id: string,
): Promise<void> {
  const at = serverNow();
  if (isOpen(thread)) {
    await queue.add({
      list: listIn('submissions', thread, thread.therapistId),
      at,
      content: {kind: 'intakeTaken'} satisfies Submission,
    });
  }
  const entry: FiledIntake = {
    ...filled,
    kind: 'intake',
    filledBy: 'therapist',
    sentAt: at,
  };
  await queue.add({id, list: notesOn(thread.patientId), at, content: entry});
}
