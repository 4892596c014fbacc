import {doc, getDocFromServer} from 'firebase/firestore';
import type {Item} from '../../../domain/sealing/changes';
import {messagesOf} from '../../../domain/sealing/lists';
import {createMutex} from '../core/mutex';
import {readStoredAfter} from '../sealing/lists';
import {openItems} from '../sealing/openItems';
import {allPairKeys} from '../sealing/pair';
import {fetchPeerKeys} from '../sealing/peers';
import {perVault} from '../sealing/vault';
import {detectInBackground} from './detectInBackground';
import {openRiskMarks, type CheckPage} from './riskMarks';

const PAGE = 20;

export type Message = Item<{text: string}>;

/** Crisis detection on a therapist's phone, for the messages that patients send. */
export const riskOf = perVault(vault => {
  const {db, userId, keyring} = vault;
  const verdicts = new Map<string, Promise<boolean>>();
  const runExclusive = createMutex();

  /** Checks one message at a time, and each only once. */
  async function suggestsRisk(
    patientId: string,
    {id, authorId, content}: Message,
  ): Promise<boolean> {
    if (authorId !== patientId || !content) {
      return false;
    }
    const name = `${patientId}/${id}`;
    const verdict =
      verdicts.get(name) ??
      runExclusive(() => detectInBackground(content.text));
    verdicts.set(name, verdict);
    return verdict;
  }

  // What is asked of the server never depends on a verdict, so its logs cannot reveal one.
  const checkPage: CheckPage = async (thread, after) => {
    const list = messagesOf(thread, userId);
    const marker = doc(db, 'threads', thread.id, 'readMarkers', userId);
    const from: number =
      after ?? (await getDocFromServer(marker)).get('readUpTo') ?? 0;
    const stored = (await readStoredAfter(vault, list, from))
      .filter(({at}) => at <= thread.lastMessageAt)
      .slice(-PAGE);
    // After the messages, so that it has any key that sealed them.
    const keys = await allPairKeys(
      keyring,
      await fetchPeerKeys(vault, list.peerId),
    );
    const checkedUpTo =
      (stored.length === PAGE && stored[0]?.at) || thread.lastMessageAt;
    let riskAt: number | undefined;
    for (const message of await openItems(keys, list, stored)) {
      if (await suggestsRisk(thread.patientId, message as Message)) {
        riskAt ??= message.at;
      }
    }
    return {checkedUpTo, riskAt};
  };

  return {suggestsRisk, ...openRiskMarks(vault, checkPage)};
});
