import {STAFF_ROLES} from '../../../domain/core/role';
import {defineCall} from '../../../domain/core/serverCall';
import {commands, endpoints} from '../../../functions/src/areas';
import {handle} from '../../../functions/src/core/endpoint';
import {z} from 'zod';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const run = (name, ...args) =>
  commands.find(command => command.name === name).run(world.context, args);

test.each(STAFF_ROLES)(
  'an operator grants and removes the %s role, and may repeat either',
  async role => {
    const {auth} = world.context;
    const email = 'vera@example.com';
    const {uid: id} = await auth.createUser({email});
    await auth.updateUser(id, {
      providerToLink: {providerId: 'google.com', uid: email, email},
    });
    const signOutEverywhere = jest.spyOn(auth, 'revokeRefreshTokens');
    const whoAmI = handle(
      defineCall()({name: 'whoAmI', roles: [role], input: z.object({})}),
      async (_context, caller) => caller.role,
    );
    const work = origin => world.call(whoAmI, {id}, {}, origin);

    await run(`grant-${role}`, ' Vera@Example.com');
    await run(`grant-${role}`, 'vera@example.com');
    expect((await auth.getUser(id)).customClaims).toEqual({role});
    expect(signOutEverywhere.mock.calls).toEqual([[id]]);
    expect(await work()).toBe(role);
    await expect(work({signInProvider: 'custom'})).rejects.toThrow(
      'staffUseGoogle',
    );

    await run(`remove-${role}`, 'vera@example.com');
    await run(`remove-${role}`, 'vera@example.com');
    expect((await auth.getUser(id)).customClaims).toEqual({});
    await expect(work()).rejects.toThrow('notAllowed');
    expect(
      (await world.list('auditLog')).map(({action}) => action).sort(),
    ).toEqual([`${role}Granted`, `${role}Removed`]);
  },
);

test('no command touches an account with another role, and each names its problem', async () => {
  const sara = await world.account('therapist');
  const vera = await world.account('verifier');

  await expect(run('grant-verifier', sara.email)).rejects.toThrow(
    'is a therapist',
  );
  await expect(run('remove-verifier', sara.email)).rejects.toThrow(
    'not a verifier',
  );
  await expect(run('grant-support', vera.email)).rejects.toThrow(
    'is a verifier',
  );
  await expect(run('remove-support', vera.email)).rejects.toThrow(
    'not a support agent',
  );
  await expect(run('grant-verifier', 'nadie@example.com')).rejects.toThrow(
    'never signed in',
  );
  await expect(run('grant-verifier')).rejects.toThrow('e-mail address');
  expect(await world.read(`users/${sara.id}`)).toEqual(sara);
  expect(await world.read(`users/${vera.id}`)).toEqual(vera);
});

test('a verifier can make no call but those about profiles, licences and reports', () => {
  expect(
    endpoints
      .filter(({call}) => call.roles.includes('verifier'))
      .map(({call}) => call.name)
      .sort(),
  ).toEqual([
    'decideProfile',
    'dismissReports',
    'listReports',
    'openReview',
    'readDocumentChunk',
  ]);
});
