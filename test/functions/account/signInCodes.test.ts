import {deleteApp, initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth} from 'firebase/auth';
import {randomUUID} from 'node:crypto';
import {PROJECT_ID} from '../../../dev/addresses';
import {devContext} from '../../../dev/stack/devContext';
import {
  CODES_AN_HOUR,
  sendSignInCodeCall,
  TRIES_A_CODE,
} from '../../../domain/account/signInCode';
import {HOUR, MINUTE} from '../../../domain/core/time';
import {
  redeemSignInCode,
  sendSignInCode,
} from '../../../functions/src/account/signInCodes';
import {listReports} from '../../../functions/src/verification/reports';
import {grantRole} from '../../../functions/src/account/staff';
import {
  signInWithGoogle,
  signInWithToken,
} from '../../../src/services/account/signIn';
import {ports} from '../../support/environment';
import {anotherCodeThan, codeIn} from '../../support/signIn';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const ANA = 'ana@example.com';

const inbox = () => world.standIns.mail.state.inbox;
const ask = (email, network = 'home', language = 'es') =>
  world.call(sendSignInCode, null, {email, language}, {network});
const codeFor = email => ask(email).then(() => codeIn(inbox()));
const redeem = (email, code) =>
  world.call(redeemSignInCode, null, {email, code});
const outcomeOf = attempt =>
  attempt.then(
    () => 'accepted',
    ({message}) => message,
  );

async function userIdOf(email) {
  const {token} = await redeem(email, await codeFor(email));
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}

test('a code works once, also when it is sent twice at once', async () => {
  const code = await codeFor(ANA);

  const outcomes = await Promise.all(
    [1, 2].map(() => outcomeOf(redeem(ANA, code))),
  );

  expect(outcomes.sort()).toEqual(['accepted', 'signInCodeSpent']);
});

test('a code lasts ten minutes, outlives a newer one’s sending, and ends with its use', async () => {
  const expired = await codeFor(ANA);
  world.clock.now += 1;
  const slow = await codeFor(ANA);
  world.clock.now += 10 * MINUTE - 1;
  const newest = await codeFor(ANA);

  await expect(redeem(ANA, expired)).rejects.toThrow('signInCodeWrong');
  await redeem(ANA, slow);
  await expect(redeem(ANA, newest)).rejects.toThrow('signInCodeSpent');
});

test('wrong tries use a code up, and a new code does not bring it back', async () => {
  const code = await codeFor(ANA);
  for (let tries = 0; tries < TRIES_A_CODE; tries++) {
    await expect(redeem(ANA, anotherCodeThan(code))).rejects.toThrow(
      'signInCodeWrong',
    );
  }
  await expect(redeem(ANA, code)).rejects.toThrow('signInCodeSpent');

  const next = await codeFor(ANA);
  await expect(redeem(ANA, code)).rejects.toThrow('signInCodeWrong');
  await redeem(ANA, next);
});

test('the database holds no code, address or network, and asking makes no account', async () => {
  await ask(ANA, '203.0.113.7');
  const {db, auth} = world.context;
  const stored = await Promise.all(
    (await db.listCollections()).map(async collection =>
      (await collection.get()).docs.map(each => [each.id, each.data()]),
    ),
  );

  expect(stored).toHaveLength(2);
  expect(JSON.stringify(stored)).not.toMatch(
    new RegExp(`${codeIn(inbox()).replace(' ', ' ?')}|example|203\\.0`),
  );
  expect((await auth.listUsers()).users).toEqual([]);
});

test('an address gets five codes an hour, however it is written and whoever asks', async () => {
  for (let sent = 0; sent < CODES_AN_HOUR; sent++) {
    await ask(`${' '.repeat(sent)}Ana@example.com`, `network ${sent}`);
  }
  await expect(ask(ANA)).rejects.toThrow('tooManySignInCodes');
  await redeem(ANA, codeIn(inbox()));
  await expect(ask(ANA)).rejects.toThrow('tooManySignInCodes');
  expect(inbox()).toHaveLength(CODES_AN_HOUR);

  world.clock.now += HOUR;
  await ask(ANA);
});

test('a network’s sends are limited over all addresses, and no other network pays for it', async () => {
  const send = jest.spyOn(world.context.mail, 'send').mockResolvedValue();
  for (let sent = 0; sent < sendSignInCodeCall.hourlyLimit; sent++) {
    await ask(`${sent}@example.com`);
  }

  await expect(ask(ANA)).rejects.toThrow('tooManyRequests');
  await ask(ANA, 'elsewhere');
  expect(send).toHaveBeenCalledTimes(sendSignInCodeCall.hourlyLimit + 1);
});

test('a mail outage is told, and uses up none of the address’s codes', async () => {
  const send = jest.spyOn(world.context.mail, 'send');
  send.mockRejectedValueOnce(new Error('outage'));

  await expect(ask(ANA)).rejects.toThrow('signInCodeNotSent');

  expect(await world.list('signInCodes')).toMatchObject([{codes: []}]);
});

test('without the code, a patient, staff and nobody look alike', async () => {
  const people = [await world.patient(), await world.account('verifier')];
  const seen = [];
  for (const email of [ANA, ...people.map(person => person.email)]) {
    const before = await outcomeOf(redeem(email, '00000000'));
    const answer = await ask(email, 'home', 'pt');
    const code = codeIn(inbox());
    const {subject, text} = inbox().at(-1);
    const after = await outcomeOf(redeem(email, anotherCodeThan(code)));
    seen.push([before, answer, subject, text.replace(code, ''), after]);
  }

  expect(seen).toEqual([seen[0], seen[0], seen[0]]);
  expect(seen[0]).toContain('Seu código para entrar na Amaina');
});

test('a code opens the account that Google made, closed or not', async () => {
  for (const sample of [{}, {deletedAt: 1}]) {
    const {id, email} = await world.account('patient', sample);
    expect(await userIdOf(email)).toBe(id);
  }
});

test('whoever claimed an address without proving it does not get its owner', async () => {
  const {uid} = await world.context.auth.createUser({email: ANA});

  const owner = await userIdOf(ANA);

  expect(owner).not.toBe(uid);
  expect(await userIdOf(ANA)).toBe(owner);
});

test('staff sign in with Google only', async () => {
  const vera = await world.account('verifier');
  await expect(userIdOf(vera.email)).rejects.toThrow('staffUseGoogle');
  await expect(
    world.call(listReports, vera, {}, {signInProvider: 'custom'}),
  ).rejects.toThrow('staffUseGoogle');

  await userIdOf(ANA);
  await expect(grantRole('verifier').run(world.context, [ANA])).rejects.toThrow(
    'never signed in with Google',
  );
});

describe('on a phone, after a code made the account', () => {
  let app, auth, email, id;
  const phone = (isHostedByGoogle?) => ({
    backend: {auth},
    reportCrash: failure => Promise.reject(failure),
    googleAccount: {
      signIn: async () =>
        JSON.stringify({sub: email, email, email_verified: isHostedByGoogle}),
      signOut: async () => {},
    },
  });
  const signInByCode = async () =>
    signInWithToken(phone(), (await redeem(email, await codeFor(email))).token);

  beforeEach(async () => {
    // The Auth emulator signs every client in to its own project.
    world.context.auth = devContext(ports).auth;
    email = `${randomUUID()}@example.com`;
    app = initializeApp({projectId: PROJECT_ID, apiKey: 'test'}, email);
    auth = initializeAuth(app);
    connectAuthEmulator(
      auth,
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`,
      {disableWarnings: true},
    );
    await signInByCode();
    id = auth.currentUser.uid;
    await auth.signOut();
  });
  afterEach(() => deleteApp(app));

  test('Google opens the same one', async () => {
    await signInWithGoogle(phone(true));

    expect(auth.currentUser.uid).toBe(id);
  });

  test('Google asks for a code once where it cannot vouch for the address', async () => {
    await expect(signInWithGoogle(phone(false))).rejects.toThrow(
      'signInNeedsCode',
    );
    await signInByCode();
    await auth.signOut();

    await signInWithGoogle(phone(false));
    expect(auth.currentUser.uid).toBe(id);
    expect(await userIdOf(email)).toBe(id);
  });
});
