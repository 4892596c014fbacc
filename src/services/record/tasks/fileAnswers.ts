import {v5 as uuidOf} from 'uuid';
import {MINUTE} from '../../../../domain/core/time';
import {
  isRecent,
  type Arrival,
} from '../../../../domain/record/intake/submission';
import type {Thread} from '../../../../domain/messages/thread';
import {scoreAnswers} from '../../../../domain/record/scales/score';
import type {Item} from '../../../../domain/sealing/changes';
import type {SealingKey} from '../../../../domain/sealing/keys';
import {listIn, notesOn} from '../../../../domain/sealing/lists';
import {filedCopyOf} from '../../../../domain/record/tasks/filing';
import type {TaskAnswer, TaskItem} from '../../../../domain/record/tasks/task';
import {serverNow} from '../../core/clock';
import {speaksOfRisk} from '../../safety/speaksOfRisk';
import {readStoredAfter} from '../../sealing/lists';
import {openItems} from '../../sealing/openItems';
import {allPairKeys} from '../../sealing/pair';
import {fetchPeerKeys} from '../../sealing/peers';
import type {Vault} from '../../sealing/vault';
import {ONLY_LIST} from '../../sealing/sync/copy';

/** A write can be committed after one that was timed later. */
const OVERLAP = MINUTE;

/** The same on every phone, so that two make one entry. */
export const filedAnswerIdOf = (threadId: string, answerId: string): string =>
  uuidOf(`amaina://threads/${threadId}/taskAnswers/${answerId}`, uuidOf.URL);

async function readVersion(
  vault: Vault,
  thread: Thread,
  keys: SealingKey[],
  id: string,
) {
  const list = listIn('tasks', thread, vault.userId);
  const stored =
    (await vault.feedOf(list).copy.find(ONLY_LIST, id)) ??
    (await readStoredAfter(vault, list, -Infinity)).find(one => one.id === id);
  const [version] = await openItems(keys, list, stored ? [stored] : []);
  return version?.content as TaskItem | null | undefined;
}

/**
 * Queues a copy, under the therapist's key, of each answer since `filedUpTo` that the record lacks.
 * It gives the recent ones among them that speak of risk. It is safe to repeat, on any phone.
 */
export async function fileAnswers(vault: Vault, thread: Thread, filedUpTo = 0) {
  const {userId, keyring, queue, feedOf} = vault;
  const {patientId} = thread;
  const list = listIn('taskAnswers', thread, userId);
  const record = notesOn(patientId);
  const stored = await readStoredAfter(vault, list, filedUpTo - OVERLAP);
  const arrivals: Arrival[] = [];
  let keys: SealingKey[] | undefined;

  for (const item of [...stored].reverse()) {
    const {at} = item;
    const id = filedAnswerIdOf(thread.id, item.id);
    const isFiled = await feedOf(record).copy.find(patientId, id);
    const isNews = isRecent(at, serverNow());
    if (isFiled && !isNews) {
      continue;
    }
    keys ??= await allPairKeys(keyring, await fetchPeerKeys(vault, patientId));
    const [opened] = (await openItems(keys, list, [
      item,
    ])) as Item<TaskAnswer>[];
    const answer = opened?.content;
    const content =
      answer &&
      filedCopyOf(
        answer,
        at,
        await readVersion(vault, thread, keys, answer.versionId),
      );
    if (content && !isFiled) {
      await queue.add({id, list: record, at, content});
    }
    if (
      content &&
      isNews &&
      (scoreAnswers(content.form, content.answers).risk ||
        (await speaksOfRisk(content.answers)))
    ) {
      arrivals.push({kind: 'answerRisk', entryId: id, sentAt: at});
    }
  }
  return {arrivals, filedUpTo: stored[0]?.at ?? filedUpTo};
}
