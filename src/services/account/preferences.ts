import {doc, updateDoc} from 'firebase/firestore';
import type {User} from '../../../domain/account/user';
import {currentUserId} from '../core/backend';
import {queueEdit} from '../core/queuedEdits';
import type {Services} from '../core/services';
import {onceRead} from '../core/watch';

export type Preferences = Partial<
  Pick<User, 'country' | 'language' | 'timezone' | 'chosenTimezone'>
>;

export const savePreferences = (
  services: Services,
  preferences: Preferences,
): Promise<void> =>
  queueEdit(services, `users/${currentUserId(services.backend)}`, preferences);

/** Not queued, because each start does it again. */
export const reportPhoneZone = (
  {backend}: Services,
  timezone: string,
): Promise<void> =>
  onceRead(doc(backend.db, 'users', currentUserId(backend)), account =>
    updateDoc(account, {timezone}),
  );
