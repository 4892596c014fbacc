import {
  AggregateField,
  FieldValue,
  Timestamp,
  type Firestore,
} from 'firebase-admin/firestore';
import {fillsAllowance} from '../../../domain/account/storage';
import {HOUR, MINUTE, SECOND} from '../../../domain/core/time';
import {
  authorFieldOf,
  sealedCollection,
  sealedNames,
  timeFieldOf,
} from '../../../domain/sealing/collections';
import {collectionNamed, rooms, signalsIn, users} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {forEachDocument, lastSuccessOf, sinceLastSuccess} from '../core/paging';

/** A share is one small document for a thread, so there cannot be many. */
export const MEASURED = sealedNames(({path}) => path !== 'share');

/** A call writes a few dozen. */
export const MOST_SIGNALS_STORED = 2000;

/** Far more than a function's clock can differ from Firestore's. */
const CLOCK_SLACK = 5 * SECOND;
/** It keeps a run short after an outage. Whoever wrote earlier is measured at their next write. */
const LONGEST_LOOK_BACK = 15 * MINUTE;

/** Each kind of document that counts, with the fields that say whose it is and when it was written. */
const holdingsIn = (db: Firestore) => [
  ...MEASURED.map(name => ({
    all:
      sealedCollection(name).path === 'thread'
        ? db.collectionGroup(name)
        : collectionNamed(db, name),
    owner: authorFieldOf(name),
    time: timeFieldOf(name),
  })),
  // A file counts whole from its first chunk.
  {all: collectionNamed(db, 'files'), owner: 'ownerId', time: 'changedAt'},
];

/**
 * Firestore adds up an index, and bills one read for each thousand of its
 * entries. Version 1's documents have no `size`, and count once they are edited.
 */
async function measureAccount(db: Firestore, userId: string) {
  const [account, ...totals] = await Promise.all([
    users(db).doc(userId).get(),
    ...holdingsIn(db).map(({all, owner}) =>
      all
        .where(owner, '==', userId)
        .aggregate({
          documents: AggregateField.count(),
          size: AggregateField.sum('size'),
        })
        .get(),
    ),
  ]);
  const isFull = fillsAllowance(totals.map(total => total.data()));
  if (account.exists && isFull !== Boolean(account.data()?.storageFull)) {
    await account.ref.update({storageFull: isFull || FieldValue.delete()});
  }
}

function writtenSince({db, now}: Context, since: number) {
  const from = Math.max(since, now() - LONGEST_LOOK_BACK);
  return holdingsIn(db).map(({all, owner, time}) => ({
    written: all
      .where(time, '>', Timestamp.fromMillis(from))
      .select(time, owner),
    owner,
  }));
}

function measureAccounts(context: Context, since: number) {
  const {db, now} = context;
  const measured = new Set<string>();
  async function measure(userId: string) {
    if (!measured.has(userId)) {
      measured.add(userId);
      await measureAccount(db, userId);
    }
  }
  const isNewHour = Math.floor(since / HOUR) < Math.floor(now() / HOUR);

  return tryAll(
    ...writtenSince(context, since - CLOCK_SLACK).map(
      ({written, owner}) =>
        () =>
          forEachDocument(written, item => measure(item.get(owner)), {
            atOnce: 200,
          }),
    ),
    // What the server deletes for someone, as when they withdraw a consent, leaves no write to find.
    async () =>
      isNewHour &&
      forEachDocument(users(db).where('storageFull', '==', true), ({id}) =>
        measure(id),
      ),
  );
}

/** Signals count against their room, so that someone whose storage is full can still have their session. */
const measureRooms = ({db, now}: Context) =>
  forEachDocument(rooms(db).where('closesAt', '>', now()), async ({ref}) => {
    const signals = await signalsIn(ref)
      .limit(MOST_SIGNALS_STORED)
      .count()
      .get();
    if (signals.data().count === MOST_SIGNALS_STORED) {
      await ref.update({full: true});
    }
  });

/**
 * Measures whoever has just written, and marks what is full for the rules to
 * see. A trigger would notice a minute sooner, but run for every write.
 */
export const measureStorage: Job = {
  name: 'measureStorage',
  schedule: 'every 1 minutes',
  async backlog(context) {
    const since = await lastSuccessOf(context, measureStorage.name);
    return countAll(
      ...writtenSince(context, since).map(({written}) => written),
    );
  },
  run: context =>
    sinceLastSuccess(context, measureStorage.name, since =>
      tryAll(
        () => measureAccounts(context, since),
        () => measureRooms(context),
      ),
    ),
};
