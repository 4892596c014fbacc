import {weekly} from '../../dev/samples/therapists';
import {CARD_TERMS_VERSION} from '../../domain/account/cardConsent';
import {HOUR} from '../../domain/core/time';
import {announcePlan} from '../../functions/src/notices/plans';
import {
  confirmSavedCard,
  removeCard,
  startSavingCard,
} from '../../functions/src/payments/charges/savedCard';
import {advancePlans} from '../../functions/src/plans/advancePlans';
import {endAutoPay, startAutoPay} from '../../functions/src/plans/autoPay';
import {changePlan} from '../../functions/src/plans/changePlan';
import {chargeDueHour} from '../../functions/src/plans/chargeDueHour';
import {continuingIn} from './continuing';
import {payingIn} from './paying';

export const TERMS = {version: CARD_TERMS_VERSION, language: 'es'};

/** Saving a card and letting a plan pay for itself, as the app does them, against a world's handlers. */
export function savedCardsIn(world) {
  const pay = payingIn(world);
  const steps = {
    /** Stops where the card sheet closes. */
    async present(patient, card) {
      const {clientSecret} = await world.call(startSavingCard, patient, {
        terms: TERMS,
      });
      if ((await pay.present(clientSecret, card)) === 'requires_action') {
        await pay.challenge(clientSecret, true);
      }
    },
    confirm: patient => world.call(confirmSavedCard, patient, {}),
    async save(patient, card?) {
      await steps.present(patient, card);
      return steps.confirm(patient);
    },
    remove: patient => world.call(removeCard, patient, {}),
    of: ({id}) => world.read(`savedCards/${id}`),
    atProcessor: () =>
      world.standIns.cards.state.methods
        .filter(({customer}) => customer)
        .map(({number}) => number.slice(-4)),

    startAutoPay: (patient, {planId}, terms = TERMS) =>
      world.call(startAutoPay, patient, {planId, terms}),
    endAutoPay: (patient, {planId}) =>
      world.call(endAutoPay, patient, {planId}),
    runJob: () => advancePlans.run(world.context),
    announce: ({planId}) => announcePlan.run(world.context, planId),
    /** The job's work for one plan alone, in a project that others share. */
    async advanceAt(instant, {planId}) {
      const context = {...world.context, now: () => instant};
      await changePlan(context, planId, plan => plan);
      await announcePlan.run(context, planId);
      await chargeDueHour(context, planId);
    },
  };
  return steps;
}

/** A new patient with a session booked, and a weekly plan whose first hour is under three days away. */
export async function agreedPlanIn(world, sample?) {
  const hoursAhead = hours =>
    (Math.ceil(world.context.now() / HOUR) + hours) * HOUR;
  const [patient, therapist] = await Promise.all([
    world.patient(sample),
    world.therapist({rules: weekly([0, 1, 2, 3, 4, 5, 6], 0, 24)}),
  ]);
  await world.session(patient, therapist, hoursAhead(30));
  const plan = await continuingIn(world).agree(
    therapist,
    patient,
    hoursAhead(66),
  );
  return {patient, plan};
}
