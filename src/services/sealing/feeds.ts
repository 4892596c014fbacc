import type {Firestore} from 'firebase/firestore';
import {descendsFrom, revisionOf} from '../../../domain/sealing/changes';
import {timeFieldOf} from '../../../domain/sealing/collections';
import {
  isAt,
  isPairList,
  isShared,
  nameOf,
  type SealedList,
} from '../../../domain/sealing/lists';
import type {StoredItem} from '../../../domain/sealing/storedItem';
import type {Observable} from '../core/observable';
import {ONLY_LIST, openCopy} from './sync/copy';
import {openFeed, type Feed} from './sync/feed';
import {byCursor, whole, type Source} from './sync/fetching';
import type {Rows} from './sync/rows';
import {documentsOf, itemIn} from './documents';

/** The folder of all that two people share. */
export const PAIRS = 'pairs';

/** A list's name within its feed. One feed brings an author's lists for all their patients. */
export const listNameOf = (list: SealedList): string =>
  isAt('patient', list) ? list.patientId : ONLY_LIST;

interface Account {
  db: Firestore;
  userId: string;
  rows: Rows;
  online: Observable<boolean>;
  accessRevoked: Observable<boolean>;
}

/** Gives the feed that keeps a sealed list on the phone. */
export function openFeeds(
  {db, userId, rows, online, accessRevoked}: Account,
  onDeleted: (itemId: string) => void,
) {
  const feeds = new Map<string, Feed<StoredItem>>();

  function open(list: SealedList, folder: string) {
    const changed = timeFieldOf(list.collection);
    const isPlacedByServer = changed === 'sentAt';
    const copy = openCopy<StoredItem>(rows, {
      folder,
      listOf: ({patientId}) => patientId ?? ONLY_LIST,
      isDeletion: ({sealed}) => !sealed,
      // Until the server's time comes back, this phone holds its own item at an estimate.
      mayHaveMoved: ({revisions, authorId}) =>
        isPlacedByServer ? authorId === userId : revisions.length > 1,
    });
    copy.watch(items =>
      items?.filter(copy.isDeletion).forEach(({id}) => onDeleted(id)),
    );
    const source: Source<StoredItem> = {
      documents: documentsOf(db, userId, list),
      itemOf: document => itemIn(list, document),
      isLater: (held, item) =>
        descendsFrom(held, item) && revisionOf(held) !== revisionOf(item),
    };
    return openFeed(
      copy,
      isShared(list)
        ? whole(copy, source, item => ({...item, sealed: undefined}))
        : byCursor(copy, source, {
            changed,
            position: isPlacedByServer ? changed : 'at',
          }),
      {online, revoked: isPairList(list) ? accessRevoked : undefined},
    );
  }

  return (list: SealedList): Feed<StoredItem> => {
    const folder = isPairList(list)
      ? `${PAIRS}/${nameOf(list)}`
      : list.collection;
    const feed = feeds.get(folder) ?? open(list, folder);
    feeds.set(folder, feed);
    return feed;
  };
}
