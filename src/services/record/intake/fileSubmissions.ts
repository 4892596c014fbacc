import {copiesOf, filedIdOf} from '../../../../domain/record/intake/copies';
import {latestOf} from '../../../../domain/record/intake/filed';
import {
  isRecent,
  type Arrival,
  type Submission,
} from '../../../../domain/record/intake/submission';
import type {Thread} from '../../../../domain/messages/thread';
import type {Item} from '../../../../domain/sealing/changes';
import {listIn, notesOn} from '../../../../domain/sealing/lists';
import {serverNow} from '../../core/clock';
import {speaksOfRisk} from '../../safety/speaksOfRisk';
import {readStoredAfter} from '../../sealing/lists';
import {openItems} from '../../sealing/openItems';
import {allPairKeys} from '../../sealing/pair';
import {fetchPeerKeys} from '../../sealing/peers';
import type {Vault} from '../../sealing/vault';
import {fetchIntakeOfferMadeIn} from './offers';

/** Queues a copy, under the therapist's key, of whatever the patient sent that the record lacks. It is safe to repeat, on any phone. */
export async function fileSubmissions(
  vault: Vault,
  thread: Thread,
): Promise<Arrival[]> {
  const {db, userId, keyring, queue, feedOf} = vault;
  const {patientId} = thread;
  const list = listIn('submissions', thread, userId);
  const record = notesOn(patientId);
  const stored = (await readStoredAfter(vault, list, -Infinity))
    .filter(({authorId}) => authorId === patientId)
    .reverse();
  const missing = new Set<string>();
  for (const {id} of stored) {
    if (
      !(await feedOf(record).copy.find(patientId, filedIdOf(thread.id, id)))
    ) {
      missing.add(id);
    }
  }
  if (missing.size === 0 && !stored.some(({at}) => isRecent(at, serverNow()))) {
    return [];
  }

  const keys = await allPairKeys(
    keyring,
    await fetchPeerKeys(vault, patientId),
  );
  const sent = (await openItems(keys, list, stored)) as Item<Submission>[];
  const versions = sent.flatMap(({content}) =>
    content && 'source' in content ? content.source.version : [],
  );
  const offers = await Promise.all(
    [...new Set(versions)].map(version =>
      fetchIntakeOfferMadeIn(db, thread, version),
    ),
  );
  const copies = copiesOf(
    sent,
    offers.flatMap(offer => offer ?? []),
  );
  for (const {sourceId, content} of copies) {
    if (missing.has(sourceId)) {
      const id = filedIdOf(thread.id, sourceId);
      await queue.add({id, list: record, at: content.sentAt, content});
    }
  }

  copies.reverse();
  const arrivals: Arrival[] = [];
  for (const copy of [
    latestOf(copies, 'intake'),
    latestOf(copies, 'consent', 'withdrawal'),
  ]) {
    if (
      copy &&
      copy.content.kind !== 'consent' &&
      isRecent(copy.content.sentAt, serverNow())
    ) {
      const isRisk =
        'answers' in copy.content && (await speaksOfRisk(copy.content.answers));
      arrivals.push({
        kind: isRisk ? 'risk' : copy.content.kind,
        entryId: filedIdOf(thread.id, copy.sourceId),
        sentAt: copy.content.sentAt,
      });
    }
  }
  return arrivals;
}
