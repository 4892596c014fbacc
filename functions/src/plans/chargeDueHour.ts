import {HOUR} from '../../../domain/core/time';
import {noticeIdOf} from '../../../domain/notices/notice';
import {occasionOfPaying} from '../../../domain/notices/planNotices';
import {CHARGE_NOTICE_HOURS, isChargeDue} from '../../../domain/plans/autoPay';
import type {CarePlan, PlanHour} from '../../../domain/plans/plan';
import {Refusal} from '../../../domain/refusal';
import {holdSlot} from '../booking/holds';
import {notifications, users} from '../collections';
import type {Context} from '../core/context';
import {readDocument} from '../core/readDocument';
import {beginPayment} from '../payments/charges/pay';
import {readSavedCard} from '../payments/charges/settleCard';
import {settlePayment} from '../payments/charges/settlePayment';
import {readPlan} from '../scheduling/slots/planHours';

/** It reads the notice itself, since the trigger that sends one can fail or run late. */
async function wasToldInTime(
  {db, now}: Context,
  plan: CarePlan,
  hour: PlanHour,
) {
  const id = noticeIdOf({
    userId: plan.patientId,
    kind: 'planChargeComing',
    occasion: occasionOfPaying(plan, hour),
  });
  const notice = (await readDocument(notifications(db).doc(id))).data();
  return notice && now() >= notice.createdAt + CHARGE_NOTICE_HOURS * HOUR;
}

/**
 * Takes a plan's hour through checkout with the saved card, if its charge is
 * due. Whatever is refused is tried again at the next run, until the patient is
 * told that the charge failed.
 */
export async function chargeDueHour(context: Context, planId: string) {
  const plan = await readPlan(context, planId);
  const hour = plan?.hours.find(({at}) => isChargeDue(plan, at, context.now()));
  if (!plan?.autoPay || !hour) {
    return;
  }
  const {patientId, therapistId, autoPay} = plan;
  const [account, saved, wasTold] = await Promise.all([
    readDocument(users(context.db).doc(patientId)),
    readSavedCard(context, patientId),
    wasToldInTime(context, plan, hour),
  ]);
  const patient = account.data();
  const savedRef = saved.data()?.card?.ref;
  if (!patient || !savedRef || !wasTold) {
    return;
  }
  try {
    const slot = {therapistId, startAt: hour.at, planId, autoPay};
    const {bookingId} = await holdSlot(context, patient, slot);
    await beginPayment(context, patientId, bookingId, {savedRef});
    await settlePayment(context, bookingId);
  } catch (failure) {
    if (
      !(failure instanceof Refusal) ||
      failure.code === 'paymentsUnavailable'
    ) {
      throw failure;
    }
  }
}
