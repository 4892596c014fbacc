import fc from 'fast-check';
import {
  createDecipheriv,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
} from 'node:crypto';
import {moodByDay} from '../../../domain/journal/entry';
import {seal, unseal} from '../../../domain/sealing/envelope';
import {accountKeyOf, newSecret, pairKeyOf} from '../../../domain/sealing/keys';
import {
  readRecoveryCode,
  recoveryCodeOf,
} from '../../../domain/sealing/recoveryCode';
import stored from '../../cases/envelopes-v1.json';

const seeded = {seed: 5, numRuns: 150};
const {secret} = readRecoveryCode(stored.code);
const mine = accountKeyOf(secret);
const pair = pairKeyOf(mine, stored.peerPublicKey);
const {place, envelope} = stored.entry;
const secrets = fc.uint8Array({minLength: 32, maxLength: 32});

test.each(['entry', 'message'])(
  'a stored %s of version 1 still opens',
  kind => {
    const sample = stored[kind];
    expect(unseal([mine, pair], sample.place, sample.envelope)).toEqual(
      sample.content,
    );
  },
);

test('node:crypto derives the same keys and opens the envelope', () => {
  const derive = (material, label) =>
    Buffer.from(hkdfSync('sha256', material, '', `amaina/1/${label}`, 32));
  const der = (header, bytes, type) => ({
    key: Buffer.concat([Buffer.from(header, 'hex'), bytes]),
    format: 'der',
    type,
  });
  const shared = diffieHellman({
    privateKey: createPrivateKey(
      der(
        '302e020100300506032b656e04220420',
        derive(secret, 'identity'),
        'pkcs8',
      ),
    ),
    publicKey: createPublicKey(
      der(
        '302a300506032b656e032100',
        Buffer.from(stored.peerPublicKey, 'base64'),
        'spki',
      ),
    ),
  });

  for (const [key, nodeKey] of [
    [mine, derive(secret, 'owner')],
    [pair, derive(shared, `pair/${pair.id}`)],
  ]) {
    const [version, keyId, body] = seal(key, place, 'hola').split('.');
    const bytes = Buffer.from(body, 'base64');
    const cipher = createDecipheriv(
      'aes-256-gcm',
      nodeKey,
      bytes.subarray(0, 12),
    )
      .setAAD(
        Buffer.from(
          JSON.stringify([version, keyId, place.path, place.senderId]),
        ),
      )
      .setAuthTag(bytes.subarray(-16));
    expect(`${cipher.update(bytes.subarray(12, -16))}${cipher.final()}`).toBe(
      '"hola"',
    );
  }
});

test('any text comes back whole, even half an emoji, under a new nonce', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), start => {
      const text = start + '😀'[0];
      const sealed = seal(mine, place, text);
      expect(unseal([mine], place, sealed)).toBe(text);
      expect(seal(mine, place, text)).not.toBe(sealed);
    }),
    seeded,
  );
});

test.each([
  ['another path', mine, {...place, path: 'journalEntries/other'}, envelope],
  ['another sender', mine, {...place, senderId: 'other'}, envelope],
  ['another key', {...accountKeyOf(newSecret()), id: mine.id}, place, envelope],
  ['a later version', mine, place, `2${envelope.slice(1)}`],
  ['a cut body', mine, place, envelope.slice(0, -8)],
  ['no envelope', mine, place, ''],
])('nothing opens with %s', (_, key, where, sealed) => {
  expect(unseal([key], where, sealed)).toBeNull();
});

test.each(['', 'not base64', `${'A'.repeat(43)}=`])(
  '"%s" gives no pair key',
  key => {
    expect(pairKeyOf(mine, key)).toBeNull();
  },
);

test('a recovery code is read however it is typed', () => {
  fc.assert(
    fc.property(
      secrets,
      fc.constantFrom('', ' ', '-', ' – ', '\n', '\u00a0'),
      (bytes, gap) => {
        const typed = recoveryCodeOf(bytes)
          .join(gap)
          .toLowerCase()
          .replace(/0/g, 'o')
          .replace(/1/g, 'l');
        expect(readRecoveryCode(typed)).toEqual({secret: bytes});
      },
    ),
    seeded,
  );
});

test('one wrong character is traced to its group', () => {
  fc.assert(
    fc.property(
      secrets,
      fc.nat(63),
      fc.constantFrom(...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'),
      (bytes, at, wrong) => {
        const letters = [...recoveryCodeOf(bytes).join('')];
        fc.pre(letters[at] !== wrong);
        expect(readRecoveryCode(letters.with(at, wrong).join(''))).toEqual({
          problem: 'group',
          group: Math.floor(at / 8) + 1,
        });
      },
    ),
    seeded,
  );
});

test('a short code and a foreign character are named', () => {
  expect(readRecoveryCode(stored.code.slice(1))).toEqual({
    problem: 'length',
    length: 63,
  });
  expect(readRecoveryCode('ABñ')).toEqual({
    problem: 'character',
    character: 'Ñ',
  });
});

test('the chart has thirty days, a mean for each, and no zero for a day without entries', () => {
  const days = moodByDay(
    [
      {date: '2027-01-30', mood: 2},
      {date: '2027-01-30', mood: 5},
      {date: '2027-01-01', mood: 1},
      {date: '2026-12-31', mood: 4},
    ],
    '2027-01-30',
  );
  expect(days.map(({mood}) => mood)).toEqual([1, ...Array(28).fill(null), 3.5]);
});
