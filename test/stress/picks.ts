import {HOUR, MINUTE} from '../../domain/core/time';

export const any = (list, pick) => list[pick % list.length];
export const recent = (list, pick) => any(list.slice(-8), pick);

export const sum = (list, amountOf) =>
  list.reduce((total, item) => total + amountOf(item), 0);

/** Waits for them all, so that none outlives its operation, and then fails as the first did. */
export async function atOnce(...work) {
  await Promise.allSettled(work);
  await Promise.all(work);
}

export const slotOf = ({world}, therapist, ahead) =>
  (Math.floor(world.clock.now / HOUR) + ahead) * HOUR +
  (therapist.shifted ? 30 * MINUTE : 0);
