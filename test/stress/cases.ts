import {randomUUID} from 'node:crypto';
import {messageCountOf} from '../../domain/support/desk/caseFile';
import {
  canRetryRefund,
  coverLimitOf,
  refundLimitOf,
} from '../../domain/payments/earnings/remedy';
import {returnedOf} from '../../domain/payments/payment';
import {decideCase} from '../../functions/src/support/desk/decideCase';
import {takeCase} from '../../functions/src/support/desk/takeCase';
import {reportProblem} from '../../functions/src/support/cases/askForHelp';
import {onPayday} from '../support/payouts';
import {atProcessor, disputeOf, refundOf} from './outside';
import {giveBackSome} from './ownBook';
import {gather} from './payouts';
import {any, atOnce, slotOf} from './picks';

const listWhere = async ({context}, name, field, value) =>
  (await context.db.collection(name).where(field, '==', value).get()).docs.map(
    found => found.data(),
  );

const report = ({world}, payment, byPatient) =>
  world.call(
    reportProblem,
    {id: byPatient ? payment.patientId : payment.therapistId},
    {
      messageId: randomUUID(),
      bookingId: payment.bookingId,
      reason: 'other',
      text: 'La sesión no fue como debía.',
    },
  );

/** All or a third of what is allowed, and now and then one unit more. */
function remedyFor(payment, pick) {
  const partOf = ({mostMinor}, way) =>
    any([0, mostMinor, Math.ceil(mostMinor / 3)], way);
  const refundMinor = partOf(refundLimitOf(payment), pick);
  const coverable = coverLimitOf(payment, {refundMinor});
  return {
    refundMinor: refundMinor + Number(pick % 23 === 0),
    coverMinor:
      partOf(coverable, Math.floor(pick / 3)) + Number(pick % 29 === 0),
    retryRefund: canRetryRefund(payment),
    returnedMinor: returnedOf(payment),
  };
}

function decide({world, scene}, agent, {found, payment}, pick) {
  const remedy = payment && remedyFor(payment, pick);
  if (remedy?.refundMinor) {
    const upToMinor = remedy.returnedMinor + remedy.refundMinor;
    scene.givenBack.push(`${payment.id} ${upToMinor}`);
  }
  return world.call(decideCase, agent, {
    caseId: found.id,
    outcome: 'declined',
    remedy,
    reason: 'Revisé los tiempos de la sala.',
    reply: '',
    seenMessages: messageCountOf(found),
  });
}

/** Runs on an open case and its payment, as staff would have them on screen. */
const onOpenCase = act => async (stage, choices) => {
  const {world} = stage;
  const open = await listWhere(world, 'supportCases', 'status', 'open');
  const found = any(open, choices.picks[0]);
  const payment =
    found?.bookingId && (await world.read(`payments/${found.bookingId}`));
  return found && act(stage, {found, payment}, choices);
};

const RIVALS = [
  (stage, payment, pick) => giveBackSome(stage, payment, pick % 2),
  (stage, payment, pick) =>
    atProcessor(stage, payment.providerRef, refundOf, [pick, pick]),
  (stage, payment, pick) =>
    atProcessor(stage, payment.providerRef, disputeOf, [pick, pick]),
  ({world}, _, pick) => gather(onPayday(world.context), pick),
];

export const CASES = {
  // At an hour that nobody fights over. The therapist earns if the patient cancels.
  cancelLateAndReport: [
    8,
    async (stage, {picks: [who, whom, when], coin}) => {
      const {pay, scene} = stage;
      const patient = any(scene.patients, who);
      const therapist = any(scene.therapists, whom);
      const startAt = slotOf(stage, therapist, 9 + (when % 14));
      const session = await pay.book(patient, therapist, startAt);
      await pay.cancel(when % 3 ? patient : therapist, session);
      return report(stage, await pay.payment(session), coin);
    },
  ],
  // One in four is about any session, even a free or a coming one.
  reportProblem: [
    3,
    async (stage, {picks: [pick, how], coin}) => {
      const payments = (await stage.world.list('payments')).filter(
        ({status, share, refund}) =>
          how % 4 ? share || refund : status === 'succeeded',
      );
      const payment = any(payments, pick);
      return payment && report(stage, payment, coin);
    },
  ],
  reportWhileGathering: [
    2,
    async (stage, {picks: [pick, batch]}) => {
      const {world} = stage;
      const owed = await listWhere(world, 'payments', 'share', 'owed');
      const payment = any(owed, pick);
      return (
        payment &&
        atOnce(
          report(stage, payment, true),
          report(stage, payment, false),
          gather(onPayday(world.context), batch),
        )
      );
    },
  ],
  takeCase: [
    1,
    onOpenCase(({world, scene}, {found}, {picks}) =>
      world.call(takeCase, any(scene.agents, picks[1]), {
        caseId: found.id,
        holderId: found.takenBy?.id ?? null,
      }),
    ),
  ],
  decideCase: [
    4,
    onOpenCase((stage, seen, {picks: [, who, how]}) =>
      decide(stage, any(stage.scene.agents, who), seen, how),
    ),
  ],
  decideTogether: [
    5,
    onOpenCase((stage, seen, {picks: [, ...hows]}) =>
      atOnce(
        ...stage.scene.agents.map((agent, turn) =>
          decide(stage, agent, seen, hows[turn]),
        ),
      ),
    ),
  ],
  decideAgainstRival: [
    6,
    onOpenCase((stage, seen, {picks: [pick, rival, how]}) =>
      atOnce(
        decide(stage, stage.scene.agents[0], seen, how),
        seen.payment?.paidAt && any(RIVALS, rival)(stage, seen.payment, pick),
      ),
    ),
  ],
};
