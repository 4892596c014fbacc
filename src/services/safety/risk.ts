import {
  Timestamp,
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type {Item} from '../../../domain/sealing/changes';
import {messagesOf, pathOf} from '../../../domain/sealing/lists';
import type {Thread} from '../../../domain/messages/thread';
import type {Services} from '../core/services';
import {createMutex} from '../core/mutex';
import {openDocument, type SealedDocument} from '../sealing/documents';
import {allPairKeys} from '../sealing/pair';
import type {Vault} from '../sealing/vault';
import {detectInBackground} from './detectInBackground';
import {openRiskMarks, type CheckPage} from './riskMarks';

const PAGE = 20;

export type Message = Item<{text: string}>;

function openRisk({backend}: Services, vault: Vault) {
  const {userId, keyring} = vault;
  const verdicts = new Map<string, Promise<boolean>>();
  const runExclusive = createMutex();

  /** Checks one message at a time, and each only once. */
  async function suggestsRisk(
    {patientId}: Thread,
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

  const read = (path: string) => getDocFromServer(doc(backend.db, path));

  // What is asked of the server never depends on a verdict, so its logs cannot reveal one.
  const checkPage: CheckPage = async (thread, after) => {
    const list = messagesOf(thread, userId);
    const from: number =
      after ??
      (await read(`threads/${thread.id}/readMarkers/${userId}`)).get(
        'readUpTo',
      ) ??
      0;
    const {docs} = await getDocsFromServer(
      query(
        collection(backend.db, pathOf(list)),
        where('sentAt', '>=', Timestamp.fromMillis(from + 1)),
        orderBy('sentAt'),
        limit(PAGE),
      ),
    );
    // After the messages, so that it has any key that sealed them.
    const peer = await read(`publicKeys/${list.peerId}`);
    const keys = await allPairKeys(keyring, peer.get('keys') ?? []);
    let checkedUpTo = docs.length < PAGE ? thread.lastMessageAt : from;
    let riskAt: number | undefined;
    for (const found of docs) {
      const stored = {...found.data(), id: found.id} as SealedDocument;
      const message = openDocument(keys, userId, list, stored) as Message;
      riskAt = (await suggestsRisk(thread, message)) ? message.at : riskAt;
      checkedUpTo = Math.max(checkedUpTo, message.at);
    }
    return {checkedUpTo, riskAt};
  };

  return {suggestsRisk, ...openRiskMarks(vault, checkPage)};
}

const opened = new WeakMap<Vault, ReturnType<typeof openRisk>>();

/** Crisis detection on a therapist's phone, for the messages that patients send. */
export function riskOf(services: Services, vault: Vault) {
  const risk = opened.get(vault) ?? openRisk(services, vault);
  opened.set(vault, risk);
  return risk;
}
