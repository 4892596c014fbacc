import {endpoints} from '../../../functions/src/areas';
import {openReview} from '../../../functions/src/verification/review';
import {
  grantVerifier,
  removeVerifier,
} from '../../../functions/src/verification/verifiers';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const run = (command, ...args) => command.run(world.context, args);

test('an operator grants and removes the verifier role, and may repeat either', async () => {
  const {auth} = world.context;
  const email = 'vera@example.com';
  const {uid: id} = await auth.createUser({email});
  await auth.updateUser(id, {
    providerToLink: {providerId: 'google.com', uid: email, email},
  });
  const signOutEverywhere = jest.spyOn(auth, 'revokeRefreshTokens');
  const sara = await world.therapist();
  const review = () => world.call(openReview, {id}, {therapistId: sara.id});

  await run(grantVerifier, ' Vera@Example.com');
  await run(grantVerifier, 'vera@example.com');
  expect((await auth.getUser(id)).customClaims).toEqual({role: 'verifier'});
  expect(signOutEverywhere.mock.calls).toEqual([[id]]);
  expect((await review()).profile.status).toBe('approved');

  await run(removeVerifier, 'vera@example.com');
  await run(removeVerifier, 'vera@example.com');
  expect((await auth.getUser(id)).customClaims).toEqual({});
  await expect(review()).rejects.toThrow('notAllowed');
  expect(
    (await world.list('auditLog')).map(({action}) => action).sort(),
  ).toEqual(['verifierGranted', 'verifierRemoved']);
});

test('neither command touches a patient or a therapist, and each names its problem', async () => {
  const sara = await world.account('therapist');

  await expect(run(grantVerifier, sara.email)).rejects.toThrow(
    'is a therapist',
  );
  await expect(run(removeVerifier, sara.email)).rejects.toThrow(
    'not a verifier',
  );
  await expect(run(grantVerifier, 'nadie@example.com')).rejects.toThrow(
    'never signed in',
  );
  await expect(run(grantVerifier)).rejects.toThrow('e-mail address');
  expect(await world.read(`users/${sara.id}`)).toEqual(sara);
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
