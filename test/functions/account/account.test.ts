import {z} from 'zod';
import {defineCall} from '../../../domain/core/serverCall';
import {HOUR} from '../../../domain/core/time';
import {chooseRole} from '../../../functions/src/account/chooseRole';
import {grantConsents} from '../../../functions/src/account/consents';
import {endpoints} from '../../../functions/src/areas';
import {handle} from '../../../functions/src/core/endpoint';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const choice = {
  role: 'patient',
  displayName: '  Ana   María ',
  country: 'CO',
  adult: true,
  language: 'es',
  timezone: 'America/Bogota',
};
const newcomer = async () => ({
  id: (await world.context.auth.createUser({email: 'ana@example.com'})).uid,
});

describe('chooseRole', () => {
  test('writes the account and the claim', async () => {
    const ana = await newcomer();
    await world.call(chooseRole, ana, choice);

    expect(await world.read(`users/${ana.id}`)).toMatchObject({
      role: 'patient',
      displayName: 'Ana María',
      email: 'ana@example.com',
      createdAt: START,
    });
    expect((await world.context.auth.getUser(ana.id)).customClaims).toEqual({
      role: 'patient',
    });
  });

  test('can be repeated, but a role is chosen once', async () => {
    const ana = await newcomer();
    await world.call(chooseRole, ana, choice);
    await world.call(chooseRole, ana, choice);

    await expect(
      world.call(chooseRole, ana, {...choice, role: 'therapist'}),
    ).rejects.toThrow('roleAlreadyChosen');
  });

  test.each([
    {role: 'verifier'},
    {adult: false},
    {timezone: 'Mars/Olympus'},
    {displayName: ' '},
    {country: 'co'},
  ])('refuses %j', async wrong => {
    const ana = await newcomer();

    await expect(
      world.call(chooseRole, ana, {...choice, ...wrong}),
    ).rejects.toThrow('invalidInput');
    expect(await world.list('users')).toEqual([]);
  });
});

describe('grantConsents', () => {
  test('records each purpose once, with its version and the server’s time', async () => {
    const patient = await world.patient({consents: []});
    await world.call(grantConsents, patient, {
      versions: {healthData: 1},
      language: 'pt',
    });
    world.clock.now += HOUR;
    await world.call(grantConsents, patient, {
      versions: {healthData: 1, remoteCare: 1},
      language: 'es',
    });

    expect((await world.read(`consents/${patient.id}`)).grants).toEqual([
      {purpose: 'healthData', version: 1, language: 'pt', grantedAt: START},
      {
        purpose: 'remoteCare',
        version: 1,
        language: 'es',
        grantedAt: START + HOUR,
      },
    ]);
  });

  test('refuses consent to another version of the text', async () => {
    const patient = await world.patient({consents: []});

    await expect(
      world.call(grantConsents, patient, {
        versions: {healthData: 0},
        language: 'es',
      }),
    ).rejects.toThrow('consentOutdated');
  });
});

describe('every call', () => {
  test('refuses someone signed out, and input that its schema does not describe', async () => {
    const patient = await world.patient();
    for (const endpoint of endpoints) {
      await expect(world.call(endpoint, null, null)).rejects.toThrow(
        endpoint.call.roles === 'visitor' ? 'invalidInput' : 'signedOut',
      );
      for (const input of [null, 'text', [], {unknownField: 1}]) {
        await expect(world.call(endpoint, patient, input)).rejects.toThrow(
          'invalidInput',
        );
      }
    }
  });

  test('checks role and deletion in the database', async () => {
    const input = {versions: {}, language: 'es'};

    await expect(
      world.call(grantConsents, await world.account('therapist'), input),
    ).rejects.toThrow('notAllowed');
    await expect(
      world.call(grantConsents, await newcomer(), input),
    ).rejects.toThrow('notAllowed');
    await expect(
      world.call(
        grantConsents,
        await world.account('patient', {deletedAt: START}),
        input,
      ),
    ).rejects.toThrow('accountClosed');
  });

  test('holds each user to the hourly limit, and starts again the next hour', async () => {
    const limited = handle(
      defineCall()({
        name: 'limited',
        roles: ['patient'],
        input: z.object({}),
        hourlyLimit: 2,
      }),
      async () => 'done',
    );
    const patient = await world.patient();
    await world.call(limited, patient);
    await world.call(limited, patient);

    await expect(world.call(limited, patient)).rejects.toThrow(
      'tooManyRequests',
    );
    expect(await world.call(limited, await world.patient())).toBe('done');
    world.clock.now += HOUR;
    expect(await world.call(limited, patient)).toBe('done');
  });
});
