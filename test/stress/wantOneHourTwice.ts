import {continuingIn} from '../support/continuing';
import {overtakenBy} from '../support/interleave';
import {failOnOverlap} from './checks';
import {any, slotOf} from './picks';

/** A patient moves a session to an hour just as they take it with another therapist. */
export async function wantOneHourTwice(stage, {picks: [who, whom, when]}) {
  const {care, pay, scene, world} = stage;
  const patient = any(scene.patients, who);
  const [one, other] = [whom, whom + 1].map(pick =>
    any(scene.therapists, pick),
  );
  const wantedWith = therapist => slotOf(stage, therapist, 52 + (when % 20));

  async function byMoving(therapist) {
    const ahead = (therapist === one ? 72 : 92) + (when % 20);
    const held = await pay.book(
      patient,
      therapist,
      slotOf(stage, therapist, ahead),
    );
    scene.holds.push(held);
    return (within = world) =>
      continuingIn(within).move(patient, held, wantedWith(therapist));
  }
  async function byPlan(therapist) {
    const plan = await care.propose(
      therapist,
      patient,
      wantedWith(therapist),
      therapist.planPrice,
    );
    return () => care.accept(patient, plan);
  }
  const byBooking = therapist => () =>
    pay.book(patient, therapist, wantedWith(therapist));

  const move = await byMoving(one);
  const rival = await any([byMoving, byPlan, byBooking], when)(other);
  await move(overtakenBy(world, rival)).finally(() => failOnOverlap(world));
}
