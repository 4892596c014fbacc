import {DAY, MINUTE} from '../core/time';
import {BOOKABLE_DAYS, listFreeSlots} from '../scheduling/slots';
import type {Calendar} from './layout';

/** Time to read an offer and pay. The minimum notice protects the therapist, so it does not bind them. */
const LEAD_MINUTES = 15;

const ANSWER_DAYS = 3;

/** The free starts that a therapist may offer. */
export const offerSlots = ({offered, busy, now}: Calendar): number[] =>
  listFreeSlots({
    ...offered,
    busy,
    now,
    from: now + LEAD_MINUTES * MINUTE,
    to: now + BOOKABLE_DAYS * DAY,
  });

export const offerExpiry = (startAt: number, now: number): number =>
  Math.min(now + ANSWER_DAYS * DAY, startAt);
