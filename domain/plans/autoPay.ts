import type {CardConsent} from '../account/cardConsent';
import {HOUR} from '../core/time';
import {hourAt, type CarePlan, type ChargeFailure} from './plan';

export const CHARGE_HOURS = 48;
/** The least time from a charge's notice to the charge. */
export const CHARGE_NOTICE_HOURS = 12;
/**
 * How long a charge may be late. With the notice's hours it adds up to less
 * than a day, so the latest charge still falls while cancelling is free.
 */
const LATE_HOURS = 6;

/** A charge that was announced and then called off has to be announced again. */
export const withAutoPay = (
  plan: CarePlan,
  autoPay: CardConsent,
): CarePlan => ({
  ...plan,
  autoPay,
  hours: plan.hours.map(({charge, ...hour}) =>
    charge?.failure ? {...hour, charge} : hour,
  ),
});

type AutoCharge =
  {state: 'planned' | 'announced'; at: number} | {state: ChargeFailure};

/** Where the automatic payment of an unpaid hour stands. Null if the hour is left to the patient. */
export function autoChargeOf(
  plan: CarePlan,
  startAt: number,
  now: number,
): AutoCharge | null {
  const {state, charge} = hourAt(plan, startAt) ?? {};
  if (state !== 'reserved') {
    return null;
  }
  if (charge?.failure) {
    return {state: charge.failure};
  }
  if (!plan.autoPay) {
    return null;
  }
  const usual = startAt - CHARGE_HOURS * HOUR;
  const at = Math.max(
    usual,
    (charge?.announcedAt ?? now) + CHARGE_NOTICE_HOURS * HOUR,
  );
  if (!charge) {
    return now <= usual ? {state: 'planned', at} : null;
  }
  return now <= at + LATE_HOURS * HOUR
    ? {state: 'announced', at}
    : {state: 'failed'};
}

/** When an hour will pay for itself, if it will. */
export function chargeTimeOf(plan: CarePlan, startAt: number, now: number) {
  const charge = autoChargeOf(plan, startAt, now);
  return charge && 'at' in charge ? charge.at : undefined;
}

export const isChargeDue = (
  plan: CarePlan,
  startAt: number,
  now: number,
): boolean => (chargeTimeOf(plan, startAt, now) ?? Infinity) <= now;
