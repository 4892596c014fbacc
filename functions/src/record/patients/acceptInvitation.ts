import {REQUIRED_CONSENTS} from '../../../../domain/account/consent';
import {newThread, resumed} from '../../../../domain/messages/lifecycle';
import {threadIdOf, type Thread} from '../../../../domain/messages/thread';
import {
  acceptInvitationCall,
  previewInvitationCall,
  type Invitation,
  type InvitationPreview,
} from '../../../../domain/record/patients/invitation';
import {Refusal} from '../../../../domain/refusal';
import {requireConsents} from '../../account/consents';
import {invitations, listings, threads} from '../../collections';
import {stamped} from '../../collections/stamped';
import {requireUnblocked} from '../../core/blocking';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {firstKeysOf} from '../../messages/firstKeys';

/** Refuses an invitation that this patient cannot use, with the reason. */
async function examine(
  {db, now}: Context,
  invitation: Invitation | undefined,
  patientId: string,
): Promise<InvitationPreview> {
  if (!invitation) {
    throw new Refusal('invitationUnknown');
  }
  const {status, expiresAt, therapistId} = invitation;
  const accepted = invitation.patientId === patientId;
  if (status === 'withdrawn') {
    throw new Refusal('invitationWithdrawn');
  }
  if (status === 'accepted' && !accepted) {
    throw new Refusal('invitationUsed');
  }
  if (status === 'open' && now() >= expiresAt) {
    throw new Refusal('invitationExpired');
  }
  const listing = (await listings(db).doc(therapistId).get()).data();
  if (!listing) {
    throw new Refusal('therapistUnavailable');
  }
  await requireUnblocked(db, {therapistId, patientId});
  return {listing, accepted};
}

export const previewInvitation = handle(
  previewInvitationCall,
  async (context, patient, {code}) => {
    const stored = await invitations(context.db).doc(code).get();
    return examine(context, stored.data(), patient.id);
  },
);

/** Accepting again changes nothing, so a lost reply is safe to retry. */
export const acceptInvitation = handle(
  acceptInvitationCall,
  async (context, patient, {code}) => {
    const {db, now, push} = context;
    const patientId = patient.id;
    await requireConsents(context, patientId, REQUIRED_CONSENTS);
    const therapistId = await db.runTransaction(async transaction => {
      const stored = await transaction.get(invitations(db).doc(code));
      const {listing, accepted} = await examine(
        context,
        stored.data(),
        patientId,
      );
      if (!accepted) {
        const pair = {
          patientId,
          patientName: patient.displayName,
          therapistId: listing.id,
          therapistName: listing.name,
        };
        const reference = threads(db).doc(threadIdOf(pair));
        const [found, firstKeys] = await Promise.all([
          transaction.get(reference),
          firstKeysOf(db, pair),
        ]);
        const thread = found.data();
        transaction
          .set(
            reference,
            stamped<Thread>(
              thread
                ? resumed(thread, now())
                : {...newThread(pair, now()), invited: true, firstKeys},
            ),
          )
          .update(stored.ref, {status: 'accepted', patientId, label: ''});
      }
      return listing.id;
    });
    await push.send({
      userId: therapistId,
      kind: 'invitationAccepted',
      occasion: code,
      params: {patientId},
      createdAt: now(),
    });
    return null;
  },
);
