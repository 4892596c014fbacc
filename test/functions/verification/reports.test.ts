import {EXPORT_SECTIONS} from '../../../domain/privacy/export';
import {DAY, SECOND} from '../../../domain/core/time';
import {reportProfileCall} from '../../../domain/verification/report';
import {announceDecision} from '../../../functions/src/notices/decisions';
import {readExportPage} from '../../../functions/src/privacy/exportData';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {
  dismissReports,
  listReports,
  reportProfile,
} from '../../../functions/src/verification/reports';
import {
  decideProfile,
  openReview,
} from '../../../functions/src/verification/review';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
let ana, noa, sara, vera;

beforeEach(async () => {
  [ana, noa, sara, vera] = await Promise.all([
    world.patient(),
    world.patient(),
    world.therapist(),
    world.account('verifier'),
  ]);
});

const onSara = (endpoint, caller, rest = {}) =>
  world.call(endpoint, caller, {therapistId: sara.id, ...rest});
const queue = () => world.call(listReports, vera);
function report(patient, reason = 'misconduct') {
  world.clock.now += SECOND;
  return onSara(reportProfile, patient, {reason});
}
const exportOf = async user =>
  JSON.stringify(
    await Promise.all(
      EXPORT_SECTIONS.map(section =>
        world.call(readExportPage, user, {source: {section}, after: null}),
      ),
    ),
  );

test('reports queue oldest first, and neither the verifier nor the therapist learns whose they are', async () => {
  await world.session(ana, sara, START + DAY);
  await report(noa, 'falseCredentials');
  await report(ana);

  expect(await queue()).toMatchObject([
    {
      therapistName: 'Sara Quintero',
      reason: 'falseCredentials',
      fromOwnPatient: false,
    },
    {reason: 'misconduct', fromOwnPatient: true},
  ]);
  expect(
    JSON.stringify([await queue(), await onSara(openReview, vera)]),
  ).not.toMatch(new RegExp(`${ana.id}|${noa.id}|Elena`));
  expect(await exportOf(sara)).not.toMatch(new RegExp(`${noa.id}|misconduct`));
  const own = await world.call(readExportPage, noa, {
    source: {section: 'reports'},
    after: null,
  });
  expect(own.documents).toMatchObject([{report: {reason: 'falseCredentials'}}]);
});

test('a patient has one open report on a profile, and few tries in an hour', async () => {
  await report(ana);
  await expect(report(ana, 'discrimination')).rejects.toThrow(
    'alreadyReported',
  );
  for (let tries = 2; tries < reportProfileCall.hourlyLimit; tries++) {
    await report(ana);
  }

  await expect(report(ana)).rejects.toThrow('tooManyRequests');
  expect(await queue()).toMatchObject([{createdAt: START + SECOND}]);
});

test('a dismissal spares a report that came since, is logged once, tells no one, and allows another', async () => {
  await report(ana);
  const ids = (await onSara(openReview, vera)).reports.map(({id}) => id);
  await report(noa, 'outsidePayment');
  await onSara(dismissReports, vera, {ids});
  await report(ana, 'discrimination');
  await onSara(dismissReports, vera, {ids});

  expect(await onSara(openReview, vera)).toMatchObject({
    profile: {status: 'approved'},
    reports: [{reason: 'outsidePayment'}, {reason: 'discrimination'}],
    pastReports: [{outcome: 'dismissed', reasons: ['misconduct']}],
  });
  const {docs} = await world.context.db
    .collection('auditLog')
    .where('actorId', '==', vera.id)
    .get();
  expect(JSON.stringify(docs[0].data())).not.toContain(ana.id);
  await announceDecision.run(world.context, docs[0].id);
  expect(await world.list('notifications')).toEqual([]);
});

test('a suspension resolves the reports on that profile alone', async () => {
  const other = await world.therapist();
  await report(ana);
  await world.call(reportProfile, ana, {
    therapistId: other.id,
    reason: 'missedSessions',
  });
  const {revision} = (await onSara(openReview, vera)).profile;
  await onSara(decideProfile, vera, {
    revision,
    verdict: 'suspend',
    reason: 'Motivo',
  });

  expect(await queue()).toMatchObject([{therapistId: other.id}]);
  expect((await onSara(openReview, vera)).pastReports).toMatchObject([
    {outcome: 'suspended', reasons: ['misconduct']},
  ]);
});

test('a report goes with the purge of its author, or of the therapist', async () => {
  await report(ana);
  await report(noa);

  for (const [{id}, left] of [
    [ana, 1],
    [sara, 0],
  ]) {
    await world.context.db
      .doc(`users/${id}`)
      .update({deletedAt: START - 30 * DAY});
    await purgeAccounts.run(world.context);
    expect(await world.list('reports')).toHaveLength(left);
  }
});
