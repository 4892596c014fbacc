import {x25519} from '@noble/curves/ed25519.js';
import {base64} from '@scure/base';
import {seal, unseal} from '../../domain/sealing/envelope';
import {newSecret} from '../../domain/sealing/keys';
import {detectInBackground} from '../../src/services/safety/detectInBackground';
import {openDerivedKeys} from '../../src/services/sealing/derivedKeys';

// These run on Hermes, in a new process, so that first uses are as cold as just after the app starts.

const PAGE = 30;
const USUAL_ENTRY = 500;

/** The whole time of some work, and the longest that it kept a timer waiting. */
async function timed(work) {
  const start = Date.now();
  let [last, longest, done] = [start, 0, false];
  function tick() {
    longest = Math.max(longest, Date.now() - last);
    last = Date.now();
    if (!done) {
      setTimeout(tick, 0);
    }
  }
  tick();
  const result = await work();
  done = true;
  tick();
  return {result, time: last - start, longest};
}

export async function timeComputations({prose, peerKeys}) {
  const stored = new Map();
  let writes = 0;
  const storage = {
    getItem: async name => stored.get(name) ?? null,
    setItem: async (name, value) => stored.set(name, value) && writes++,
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

  const key = firstKey.result;
  const place = {path: 'journalEntries/one', senderId: 'someone'};
  const page = Array.from({length: PAGE}, () =>
    seal(key, place, {text: prose.slice(0, USUAL_ENTRY)}),
  );
  const opening = await timed(() =>
    page.map(envelope => unseal([key], place, envelope)),
  );
  const crisis = await timed(() => detectInBackground(prose));

  return {
    firstKey: firstKey.time,
    multiplication: multiplication.time,
    pairKeys: pairKeys.longest,
    firstStart: firstKey.time + pairKeys.time,
    laterStart: laterStart.time,
    laterStartLongest: laterStart.longest,
    // Whatever is multiplied is then stored.
    laterMultiplications: writes - writtenAtFirst,
    opening: opening.time,
    crisis: crisis.longest,
  };
}
