import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import {
  MOST_OPEN_INVITATIONS,
  type Invitation,
} from '../../domain/invitations/invitation';
import {currentUserId} from './backend';
import type {Services} from './services';
import {watchQuery} from './watch';

/** The ways that a link comes into the app and goes out of it. */
export interface DeviceLinks {
  /** Gives the link that started the app, if one did, and each one that is opened afterwards. */
  watch(onLink: (link: string) => void): void;
  /** Opens the share sheet. */
  share(message: string): Promise<void>;
}

/** The newest first. */
export const watchOpenInvitations = ({backend}: Services) =>
  watchQuery<Invitation>(
    query(
      collection(backend.db, 'invitations'),
      where('therapistId', '==', currentUserId(backend)),
      where('status', '==', 'open'),
      where('expiresAt', '>', Date.now()),
      orderBy('expiresAt', 'desc'),
      limit(MOST_OPEN_INVITATIONS),
    ),
  );

/** Not sealed, because it comes before the account and its key. */
const KEY = 'invitation.v1';

export const readKeptInvitation = ({storage}: Services) => storage.getItem(KEY);

export const keepInvitation = ({storage}: Services, link: string | null) =>
  link ? storage.setItem(KEY, link) : storage.removeItem(KEY);

/** An invitation belongs to no account yet, so it outlives a change to another Google account. */
export async function clearAllButInvitation(services: Services): Promise<void> {
  const link = await readKeptInvitation(services).catch(() => null);
  await services.storage.clear();
  await keepInvitation(services, link);
}
