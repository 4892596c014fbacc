import type {Change} from '../../../domain/sealing/changes';
import {isShared, type SharedList} from '../../../domain/sealing/lists';
import {readUnsentDraft} from '../verification/profile';
import type {Services} from '../core/services';
import {openHeldKeys} from '../sealing/heldKeys';
import {openSealedStorage} from '../sealing/sealedStorage';
import {COPY_FOLDER} from '../sealing/sync/rows';
import {CASE_DRAFTS} from '../support/helpStorage';
import {
  DESK_DRAFTS,
  REVIEW_DRAFTS,
  sendableDeskDrafts,
} from '../support/staffDrafts';

/** Something that exists only on this phone, and that signing out would erase. */
export type Loss =
  | {kind: 'unsavedCode' | 'unsavedEarlierCode' | 'unreadKey'}
  | {kind: 'unsent'; count: number}
  | {kind: 'withdrawal'; of: SharedList['collection']};

type HeldKeys = ReturnType<typeof openHeldKeys>;

function keysAtRisk(held: HeldKeys, hasSealedData: boolean): Loss[] {
  const {published} = held.facts();
  // Until the server has answered, any key here may be the one in use.
  const own =
    published.length > 0 ? held.given() : held.all().map(key => key.publicKey);
  const kinds = own
    .filter(key => held.backupOf(key) === 'unsaved')
    .map(key => {
      if (!held.find(key)) {
        return 'unreadKey';
      }
      return published.slice(0, -1).includes(key)
        ? 'unsavedEarlierCode'
        : 'unsavedCode';
    });
  // Only a phone with a key seals anything.
  if (held.hasUnknownEntry() || (hasSealedData && own.length === 0)) {
    kinds.push('unreadKey');
  }
  return [...new Set(kinds)].map(kind => ({kind}));
}

/** It reads the keychain and storage themselves, because the screens that come before an account have no vault. */
export async function findLosses(
  services: Services,
  userId: string,
): Promise<Loss[]> {
  const held = openHeldKeys(services, userId);
  const loaded = held.read();
  const sealed = openSealedStorage(
    services.storage,
    {loaded, held: held.all},
    userId,
  );
  const [
    queued,
    drafts,
    cached,
    copied,
    caseDrafts,
    deskDrafts,
    reviewDrafts,
    profileDraft,
  ] = await Promise.all([
    sealed.namesIn('queue'),
    sealed.namesIn('drafts'),
    sealed.namesIn('cache'),
    sealed.namesIn(COPY_FOLDER),
    sealed.namesIn(CASE_DRAFTS),
    sealed
      .namesIn(DESK_DRAFTS)
      .then(paths => sendableDeskDrafts(services, paths)),
    sealed.namesIn(REVIEW_DRAFTS),
    readUnsentDraft(services),
    loaded,
  ]);
  const changes = await Promise.all(
    queued.map(name => sealed.read<Change>(name)),
  );
  const withdrawn = changes.flatMap(change =>
    change?.content === null && isShared(change.list)
      ? [change.list.collection]
      : [],
  );
  const count =
    queued.length -
    withdrawn.length +
    drafts.length +
    caseDrafts.length +
    deskDrafts.length +
    reviewDrafts.length +
    (profileDraft ? 1 : 0);

  return [
    ...(count > 0 ? [{kind: 'unsent', count} as const] : []),
    ...[...new Set(withdrawn)].map(of => ({kind: 'withdrawal', of}) as const),
    ...keysAtRisk(
      held,
      [...queued, ...drafts, ...cached, ...copied].length > 0,
    ),
  ];
}
