import {responseOf} from '../../../domain/directory/matching/questionnaire';
import {HOUR} from '../../../domain/core/time';
import {grantConsents} from '../../../functions/src/account/consents';
import {withdrawConsent} from '../../../functions/src/account/withdrawConsent';
import {assistantReply} from '../../../functions/src/assistant/assistantReply';
import {matchTherapists} from '../../../functions/src/directory/matchTherapists';
import {ANSWERS} from '../../support/answers';
import {ALL_CONSENTS} from '../../support/assistant';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();

let patient;
const withdraw = purpose => world.call(withdrawConsent, patient, {purpose});
const match = () => world.call(matchTherapists, patient);
const own = collection => world.read(`${collection}/${patient.id}`);

beforeEach(async () => {
  await world.therapist();
  patient = await world.patient({consents: ALL_CONSENTS});
  await world.context.db
    .doc(`questionnaireResponses/${patient.id}`)
    .set(responseOf(patient.id, ANSWERS, START));
  await match();
});

test('a withdrawal keeps its first time, and stays on record when consent is given again', async () => {
  world.clock.now += HOUR;
  await withdraw('remoteCare');
  await expect(match()).rejects.toThrow('consentMissing');
  world.clock.now += HOUR;
  await withdraw('remoteCare');
  await world.call(grantConsents, patient, {
    versions: {remoteCare: 1},
    language: 'pt',
  });

  const {grants, inForce} = await own('consents');
  expect(grants.filter(({purpose}) => purpose === 'remoteCare')).toEqual([
    expect.objectContaining({grantedAt: START, withdrawnAt: START + HOUR}),
    {
      purpose: 'remoteCare',
      version: 1,
      language: 'pt',
      grantedAt: START + 2 * HOUR,
    },
  ]);
  expect(inForce).toEqual(ALL_CONSENTS);
  expect((await match()).matches).toHaveLength(1);
});

test('withdrawing health data erases the questionnaire and the matches', async () => {
  await withdraw('healthData');

  expect(await own('questionnaireResponses')).toBeUndefined();
  expect(await own('matches')).toBeUndefined();
  expect((await own('consents')).inForce).toEqual(['remoteCare', 'assistant']);
});

test('matching that was under way cannot bring the matches back', async () => {
  const {db} = world.context;
  jest.spyOn(db, 'runTransaction').mockImplementationOnce(async save => {
    await withdraw('healthData');
    return db.runTransaction(save);
  });

  await expect(match()).rejects.toThrow('consentMissing');
  expect(await own('matches')).toBeUndefined();
});

test('withdrawing the assistant erases its words, keeps the matches and ends its answers', async () => {
  expect((await own('matches')).summary).not.toBe('');
  await withdraw('assistant');

  expect(await own('matches')).toMatchObject({
    summary: '',
    picks: [{reason: ''}],
  });
  await expect(
    world.call(assistantReply, patient, {
      language: 'es',
      turns: [{role: 'user', text: 'hola'}],
    }),
  ).rejects.toThrow('consentMissing');
});
