import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import {
  MOST_OPEN_INVITATIONS,
  type Invitation,
} from '../../../../domain/record/patients/invitation';
import {currentUserId} from '../../core/backend';
import type {Services} from '../../core/services';
import {watchQuery} from '../../core/watch';
import {serverNow} from '../../core/clock';

/** The newest first. */
export const watchOpenInvitations = ({backend}: Services) =>
  watchQuery<Invitation>(
    query(
      collection(backend.db, 'invitations'),
      where('therapistId', '==', currentUserId(backend)),
      where('status', '==', 'open'),
      where('expiresAt', '>', serverNow()),
      orderBy('expiresAt', 'desc'),
      limit(MOST_OPEN_INVITATIONS),
    ),
  );

/** A query, since the rules let nobody look an invitation up by its code alone. */
export const watchInvitation = ({backend}: Services, {code}: {code: string}) =>
  watchQuery<Invitation>(
    query(
      collection(backend.db, 'invitations'),
      where('therapistId', '==', currentUserId(backend)),
      where('id', '==', code),
    ),
  );

/** Not sealed, because it comes before the account and its key. */
export const INVITATION_KEY = 'invitation.v1';

export const readKeptInvitation = ({storage}: Services) =>
  storage.getItem(INVITATION_KEY);

export const keepInvitation = ({storage}: Services, link: string | null) =>
  link
    ? storage.setItem(INVITATION_KEY, link)
    : storage.removeItem(INVITATION_KEY);
