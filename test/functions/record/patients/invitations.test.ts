import {readInvitationCode} from '../../../../domain/record/patients/invitationCode';
import {
  INVITATION_DAYS,
  MOST_OPEN_INVITATIONS,
} from '../../../../domain/record/patients/invitation';
import {DAY, HOUR} from '../../../../domain/core/time';
import {
  acceptInvitation,
  previewInvitation,
} from '../../../../functions/src/record/patients/acceptInvitation';
import {
  createInvitation,
  withdrawInvitation,
} from '../../../../functions/src/record/patients/issueInvitation';
import {readExportPage} from '../../../../functions/src/privacy/exportData';
import {purgeAccounts} from '../../../../functions/src/privacy/purge';
import {archivePatient} from '../../../../functions/src/record/patients/archive';
import {closeThread} from '../../../../functions/src/messages/closeThread';
import {decideProfile} from '../../../../functions/src/verification/review';
import {invite} from '../../../support/invitations';
import {START, worldPerTest} from '../../../support/world';

const world = worldPerTest();
let ana, sara, code;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  code = await invite(world, sara, ' E. P. ');
});

const accept = patient => world.call(acceptInvitation, patient, {code});
const preview = patient => world.call(previewInvitation, patient, {code});
const withdraw = therapist => world.call(withdrawInvitation, therapist, {code});

async function decide(verdict) {
  const {revision} = await world.read(`therapistProfiles/${sara.id}`);
  await world.call(decideProfile, await world.account('verifier'), {
    therapistId: sara.id,
    revision,
    verdict,
    reason: 'Motivo',
  });
}

async function expectRefused(refusal) {
  await expect(preview(ana)).rejects.toThrow(refusal);
  await expect(accept(ana)).rejects.toThrow(refusal);
  expect(await world.read(`threads/${sara.id}_${ana.id}`)).toBeUndefined();
}

test('accepting opens one thread and sends one notice, however often it is retried', async () => {
  expect(readInvitationCode(code)).toEqual({code});
  expect(await preview(ana)).toMatchObject({
    listing: {id: sara.id},
    accepted: false,
  });
  expect(await world.list('threads')).toEqual([]);

  await accept(ana);
  world.clock.now += INVITATION_DAYS * DAY;
  await accept(ana);

  expect(await preview(ana)).toMatchObject({accepted: true});
  expect(await world.list('threads')).toMatchObject([
    {
      patientName: 'Elena Paz',
      therapistName: 'Sara Quintero',
      createdAt: START,
      sessionsCompleted: 0,
      nextSessionAt: null,
    },
  ]);
  expect(await world.list('notifications')).toMatchObject([
    {userId: sara.id, kind: 'invitationAccepted', params: {patientId: ana.id}},
  ]);
});

test('of two people who accept at once, one is linked', async () => {
  const rivals = [ana, await world.patient()];
  const outcomes = await Promise.all(
    rivals.map(rival => accept(rival).catch(refusal => refusal.code)),
  );

  expect(outcomes.filter(Boolean)).toEqual(['invitationUsed']);
  expect(await world.list('threads')).toMatchObject([
    {patientId: rivals[outcomes.indexOf(null)].id},
  ]);
  await expect(withdraw(sara)).rejects.toThrow('invitationUsed');
});

test('it is not used up by someone who has not consented, nor by a therapist', async () => {
  await expect(
    accept(await world.patient({consents: ['healthData']})),
  ).rejects.toThrow('consentMissing');
  await expect(accept(sara)).rejects.toThrow('notAllowed');
  await expect(withdraw(await world.account('therapist'))).rejects.toThrow(
    'invitationUnknown',
  );

  expect(await world.list('invitations')).toMatchObject([
    {status: 'open', label: 'E. P.'},
  ]);
});

test('an expired, a withdrawn and an unknown code each say so', async () => {
  world.clock.now += INVITATION_DAYS * DAY - 1;
  expect(await preview(ana)).toMatchObject({accepted: false});
  world.clock.now += 1;
  await expectRefused('invitationExpired');
  await withdraw(sara);
  await expectRefused('invitationWithdrawn');
  code = '000000000000';
  await expectRefused('invitationUnknown');
});

test('only a listed therapist invites, and their codes rest while they are suspended', async () => {
  await expect(invite(world, await world.account('therapist'))).rejects.toThrow(
    'profileNotListed',
  );
  await decide('suspend');
  await expect(invite(world, sara)).rejects.toThrow('suspended');
  await expectRefused('therapistUnavailable');

  await decide('reinstate');
  await expect(accept(ana)).resolves.toBeNull();
});

test.each([
  ['looking', previewInvitation],
  ['accepting', acceptInvitation],
])(
  'guessing by %s stops for the hour, even at the right code',
  async (_, endpoint) => {
    for (let tries = 0; tries < 20; tries++) {
      await expect(
        world.call(endpoint, ana, {code: '000000000000'}),
      ).rejects.toThrow('invitationUnknown');
    }
    await expect(world.call(endpoint, ana, {code})).rejects.toThrow(
      'tooManyRequests',
    );
  },
);

test('open invitations are limited, and a withdrawn or expired one makes room', async () => {
  const {db} = world.context;
  const first = await world.read(`invitations/${code}`);
  const batch = db.batch();
  for (let id = 1; id < MOST_OPEN_INVITATIONS; id++) {
    batch.set(db.doc(`invitations/${id}`), first);
  }
  await batch.commit();

  await withdraw(sara);
  await invite(world, sara);
  await expect(invite(world, sara)).rejects.toThrow('tooManyInvitations');
  world.clock.now += INVITATION_DAYS * DAY;
  await expect(invite(world, sara)).resolves.toHaveLength(12);
});

test('a former patient comes back with their history, but an invitation that they used reopens nothing', async () => {
  const thread = () => world.read(`threads/${sara.id}_${ana.id}`);
  const leave = async () => {
    await world.call(closeThread, ana, {therapistId: sara.id});
    await world.call(archivePatient, sara, {patientId: ana.id});
    world.clock.now += HOUR;
  };
  await world.session(ana, sara, START + DAY);
  await leave();
  await accept(ana);
  expect(await thread()).toMatchObject({
    archived: false,
    nextSessionAt: START + DAY,
  });
  expect(await thread()).not.toHaveProperty('endedAt');

  await leave();
  await accept(ana);
  expect(await thread()).toMatchObject({archived: true, endedAt: START + HOUR});
});

test('each exports their invitations, the patient without the therapist’s label, and a purge erases them', async () => {
  const exported = async user =>
    (
      await world.call(readExportPage, user, {
        source: {section: 'invitations'},
        after: null,
      })
    ).documents;
  const purge = async ({id}) => {
    await world.context.db
      .doc(`users/${id}`)
      .update({deletedAt: START - 30 * DAY});
    await purgeAccounts.run(world.context);
    return world.list('invitations');
  };
  const unused = await invite(world, sara);
  await accept(ana);

  expect(await exported(ana)).toMatchObject([{id: code, label: ''}]);
  expect(await exported(sara)).toHaveLength(2);
  expect(await purge(ana)).toMatchObject([{id: unused}]);
  expect(await purge(sara)).toEqual([]);
});

test('creating it again makes no second code, and revives or takes over none', async () => {
  const again = therapist =>
    world.call(createInvitation, therapist, {code, label: 'Elena'});
  await Promise.all([again(sara), again(sara)]);
  await expect(again(await world.therapist())).rejects.toThrow(
    'invitationUsed',
  );
  expect(await world.list('invitations')).toMatchObject([
    {id: code, therapistId: sara.id, label: 'Elena'},
  ]);

  await withdraw(sara);
  await expect(again(sara)).rejects.toThrow('invitationUsed');
});
