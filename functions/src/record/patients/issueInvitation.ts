import {Timestamp} from 'firebase-admin/firestore';
import {DAY} from '../../../../domain/core/time';
import {
  INVITATION_DAYS,
  MOST_OPEN_INVITATIONS,
  createInvitationCall,
  withdrawInvitationCall,
  type Invitation,
} from '../../../../domain/record/patients/invitation';
import {Refusal} from '../../../../domain/refusal';
import {invitations, listings} from '../../collections';
import {retryOnConflict} from '../../core/conflicts';
import {handle} from '../../core/endpoint';

/** For this long, a late patient is told that their code expired and not that it never existed. */
const KEPT_AFTER_EXPIRY = 30 * DAY;

export const createInvitation = handle(
  createInvitationCall,
  ({db, now}, therapist, {label, code}) =>
    retryOnConflict(async () => {
      const [stored, listing, open] = await Promise.all([
        invitations(db).doc(code).get(),
        listings(db).doc(therapist.id).get(),
        invitations(db)
          .where('therapistId', '==', therapist.id)
          .where('status', '==', 'open')
          .where('expiresAt', '>', now())
          .orderBy('expiresAt', 'desc')
          .count()
          .get(),
      ]);
      const made = stored.data();
      if (
        made &&
        (made.therapistId !== therapist.id || made.status !== 'open')
      ) {
        throw new Refusal('invitationUsed');
      }
      if (!listing.exists) {
        throw new Refusal('profileNotListed');
      }
      if (!made && open.data().count >= MOST_OPEN_INVITATIONS) {
        throw new Refusal('tooManyInvitations');
      }
      const invitation: Invitation = {
        id: code,
        therapistId: therapist.id,
        label,
        status: 'open',
        patientId: null,
        createdAt: now(),
        expiresAt: now() + INVITATION_DAYS * DAY,
      };
      const discardAt = Timestamp.fromMillis(
        invitation.expiresAt + KEPT_AFTER_EXPIRY,
      );
      const record = {...invitation, discardAt};
      await (made
        ? stored.ref.update(record, {lastUpdateTime: stored.updateTime})
        : stored.ref.create(record));
      return invitation;
    }),
);

export const withdrawInvitation = handle(
  withdrawInvitationCall,
  async ({db}, therapist, {code}) => {
    await db.runTransaction(async transaction => {
      const stored = await transaction.get(invitations(db).doc(code));
      const invitation = stored.data();
      if (invitation?.therapistId !== therapist.id) {
        throw new Refusal('invitationUnknown');
      }
      if (invitation.status === 'accepted') {
        throw new Refusal('invitationUsed');
      }
      transaction.update(stored.ref, {status: 'withdrawn', label: ''});
    });
    return null;
  },
);
