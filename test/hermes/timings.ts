import {x25519} from '@noble/curves/ed25519.js';
import {base64} from '@scure/base';
import {seal, unseal} from '../../domain/sealing/envelope';
import {newSecret} from '../../domain/sealing/keys';
import {JOURNAL} from '../../domain/sealing/lists';
import {nextTurn} from '../../src/services/core/nextTurn';
import {detectInBackground} from '../../src/services/safety/detectInBackground';
import {openDerivedKeys} from '../../src/services/sealing/derivedKeys';
import {openItems} from '../../src/services/sealing/openItems';
import {openSealedStorage} from '../../src/services/sealing/sealedStorage';
import {ONLY_LIST, openCopy} from '../../src/services/sealing/sync/copy';
import {openRows} from '../../src/services/sealing/sync/rows';
import {timed} from './timed';

// These run on Hermes, in a new process, so that first uses are as cold as just after the app starts.

const PAGE = 30;
const USUAL_ENTRY = 500;
const FETCHES = 10;

/** Puts a history into the phone's copy, one fetch at a time, and then opens all of it. */
function timeSync(storage, key, text, fetchedAtOnce) {
  const entries = Array.from({length: FETCHES * fetchedAtOnce}, (_, age) => {
    const id = `${age}`.padStart(36, '0');
    const place = {path: `journalEntries/${id}`, senderId: 'someone'};
    const sealed = seal(key, place, {
      date: '2027-01-07',
      mood: 3,
      tags: [],
      text,
    });
    return {id, at: -age, authorId: 'someone', revisions: [id], sealed};
  });
  const rows = openRows(
    openSealedStorage(storage, {held: () => [key]}, 'someone'),
  );
  const copy = openCopy(rows, {folder: 'journalEntries'});

  return timed(async () => {
    for (let from = 0; from < entries.length; from += fetchedAtOnce) {
      await copy.writer().put(entries.slice(from, from + fetchedAtOnce));
    }
    const {items} = await copy.read(ONLY_LIST, entries.length);
    const opened = await openItems([key], JOURNAL, items);
    if (opened.filter(({content}) => content).length !== entries.length) {
      throw new Error('The sync lost entries');
    }
  });
}

export async function timeComputations({prose, peerKeys, fetchedAtOnce}) {
  const stored = new Map();
  let writes = 0;
  // As on a phone, it answers in a later turn.
  const storage = {
    getAllKeys: () => nextTurn().then(() => [...stored.keys()]),
    getItem: name => nextTurn().then(() => stored.get(name) ?? null),
    setItem: (name, value) =>
      nextTurn().then(() => stored.set(name, value) && writes++),
    removeItem: name => nextTurn().then(() => stored.delete(name)),
  };
  const secret = base64.encode(newSecret());
  const allKeys = async derived => {
    const mine = await derived.accountKey(secret);
    return Promise.all(peerKeys.map(peer => derived.pairKey(mine, peer)));
  };

  const derived = openDerivedKeys(storage, 'keys');
  const firstKey = await timed(() => derived.accountKey(secret));
  const multiplication = await timed(() =>
    x25519.getSharedSecret(newSecret(), base64.decode(peerKeys[0])),
  );
  const pairKeys = await timed(() => allKeys(derived));
  const writtenAtFirst = writes;
  const laterStart = await timed(() =>
    allKeys(openDerivedKeys(storage, 'keys')),
  );
  // Whatever is multiplied is then stored.
  const laterMultiplications = writes - writtenAtFirst;

  const key = firstKey.result;
  const place = {path: 'journalEntries/one', senderId: 'someone'};
  const page = Array.from({length: PAGE}, () =>
    seal(key, place, {text: prose.slice(0, USUAL_ENTRY)}),
  );
  const opening = await timed(() =>
    page.map(envelope => unseal([key], place, envelope)),
  );
  const sync = await timeSync(
    storage,
    key,
    prose.slice(0, USUAL_ENTRY),
    fetchedAtOnce,
  );
  const crisis = await timed(() => detectInBackground(prose));

  return {
    firstKey: firstKey.time,
    multiplication: multiplication.time,
    pairKeys: pairKeys.longest,
    firstStart: firstKey.time + pairKeys.time,
    laterStart: laterStart.time,
    laterStartLongest: laterStart.longest,
    laterMultiplications,
    opening: opening.time,
    sync: sync.longest,
    crisis: crisis.longest,
  };
}
