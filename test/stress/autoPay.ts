import {DAY, HOUR} from '../../domain/core/time';
import {chargeTimeOf} from '../../domain/plans/autoPay';
import {savedCardsIn} from '../support/savedCards';
import {any, atOnce} from './picks';

/** Notes that none of these plans may be charged once `stop` has returned. A plan is turned on only once. */
async function stopping(plans, stop) {
  await stop();
  plans.forEach(plan => (plan.stopped = true));
}

const removeCard = ({world, scene}, patient) =>
  stopping(
    scene.autoPaid.filter(plan => plan.patient === patient),
    () => savedCardsIn(world).remove(patient),
  );

/** `proposePlan` and `payHour` are the ordinary operations on plans. */
export const autoPayOperations = ({proposePlan, payHour}) => ({
  saveCard: [
    4,
    ({world, scene}, {picks: [who], card, coin}) =>
      savedCardsIn(world)[coin ? 'save' : 'present'](
        any(scene.patients, who),
        card,
      ),
  ],
  removeCard: [
    1,
    (stage, {picks: [who]}) =>
      removeCard(stage, any(stage.scene.patients, who)),
  ],
  startAutoPay: [
    5,
    async (stage, choices) => {
      const cards = savedCardsIn(stage.world);
      const plan = await proposePlan(stage, {...choices, coin: true});
      await cards.save(plan.patient, choices.card);
      await cards.startAutoPay(plan.patient, plan);
      stage.scene.autoPaid.push(plan);
      await cards.announce(plan);
    },
  ],
  // The clock moves to the next charge, which meets one of its rivals.
  chargeFallsDue: [
    2,
    async (stage, choices) => {
      const {world, scene, care} = stage;
      const cards = savedCardsIn(world);
      for (const plan of scene.autoPaid.slice(-4)) {
        const [at] = plan.starts;
        const dueAt = chargeTimeOf(await care.plan(plan), at, world.clock.now);
        if (dueAt < world.clock.now + DAY) {
          world.clock.now = Math.max(world.clock.now, dueAt);
          const rivals = [
            cards.runJob,
            cards.runJob,
            () => payHour(stage, plan, at, choices),
            () => removeCard(stage, plan.patient),
            () => care.skip(plan.therapist, plan, at),
            () => stopping([plan], () => care.end(plan.therapist, plan)),
            () => stopping([plan], () => cards.endAutoPay(plan.patient, plan)),
          ];
          return atOnce(cards.runJob(), any(rivals, choices.picks[0])());
        }
      }
    },
  ],
});

export function* checkAutoPay({payments, notifications, stoppedCaptures}) {
  for (const id of stoppedCaptures) {
    yield `Payment ${id} was captured after its plan stopped paying for itself`;
  }
  for (const {id, autoPay, paidAt, plan, createdAt} of payments) {
    const wasTold = () =>
      notifications.some(
        notice =>
          notice.kind === 'planChargeComing' &&
          notice.params.planId === plan.id &&
          notice.params.startAt === plan.at &&
          notice.params.chargeAt <= createdAt &&
          notice.createdAt <= createdAt - 12 * HOUR,
      );
    if (autoPay && paidAt && (!wasTold() || createdAt > plan.at - 30 * HOUR)) {
      yield `Payment ${id} was charged unannounced, or too late to cancel`;
    }
  }
}

/** The processor keeps exactly the cards that patients can see. */
export function* checkSavedCards({savedCards, methods, users, carePlans}) {
  const ours = savedCards.flatMap(({card}) => card?.ref ?? []);
  const theirs = methods.flatMap(({id, customer}) => (customer ? id : []));
  if (String(ours.sort()) !== String(theirs.sort())) {
    yield 'The processor keeps other cards than we show';
  }
  for (const {id, deletedAt} of users) {
    const hasCard = savedCards.some(saved => saved.id === id && saved.card);
    const needsCard = carePlans.some(
      plan => plan.patientId === id && plan.status === 'active' && plan.autoPay,
    );
    if (hasCard ? deletedAt : needsCard) {
      yield `The card of ${id} disagrees with their account or their plans`;
    }
  }
}
