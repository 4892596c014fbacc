import {
  FieldPath,
  collection,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import type {ProfileDraft} from '../../../domain/verification/draft';
import {
  profileFrom,
  type TherapistProfile,
} from '../../../domain/verification/profile';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {readStored} from '../core/stored';
import {onceRead, watchDocument, watchQuery, type Watch} from '../core/watch';

const PROFILES = 'therapistProfiles';

export const PROFILE_DRAFT_PREFIX = 'profileDraft.v1.';

const unsentKey = ({backend}: Services) =>
  PROFILE_DRAFT_PREFIX + currentUserId(backend);

export const watchOwnProfile =
  ({backend}: Services): Watch<TherapistProfile> =>
  (onValue, onFailure) => {
    const id = currentUserId(backend);
    return watchDocument<Partial<TherapistProfile>>(
      doc(backend.db, PROFILES, id),
    )(stored => onValue(profileFrom(id, stored)), onFailure);
  };

/** Sets these fields of the draft. The device holds them until the server does, since the SDK forgets a waiting write when the app closes. */
export async function saveDraft(
  services: Services,
  draft: ProfileDraft,
): Promise<void> {
  const {backend, storage} = services;
  const key = unsentKey(services);
  const profile = doc(backend.db, PROFILES, currentUserId(backend));
  const text = JSON.stringify(draft);
  await Promise.all([
    storage.setItem(key, text),
    onceRead(profile, () => setDoc(profile, {draft}, {merge: true})),
  ]);
  if ((await storage.getItem(key)) === text) {
    await storage.removeItem(key);
  }
}

export const readUnsentDraft = async (
  services: Services,
): Promise<ProfileDraft | null> =>
  readStored(services.storage, unsentKey(services), {trouble: 'draft'});

type ProfileTab = 'waiting' | 'approved' | 'suspended';

/** The queue with the oldest first, the approved or suspended profiles by name, or a search of every profile that was ever submitted. */
export function watchProfiles(
  {backend}: Services,
  {tab, keys, count}: {tab: ProfileTab; keys: string[]; count: number},
) {
  const shelved =
    tab === 'waiting'
      ? [where('waitingSince', '>', 0), orderBy('waitingSince')]
      : [where('status', '==', tab), orderBy('sortName')];
  const searched = keys.map(key =>
    where(new FieldPath('nameKeys', key), '==', true),
  );
  return watchQuery<TherapistProfile>(
    query(
      collection(backend.db, PROFILES),
      ...(keys.length > 0 ? searched : shelved),
      limit(count),
    ),
  );
}
