import fc from 'fast-check';
import {freeCancellationUntil} from '../../../domain/booking/cancellation';
import {HOUR, MINUTE} from '../../../domain/core/time';
import {noticesOfPlan} from '../../../domain/notices/planNotices';
import {isChargeDue, withAutoPay} from '../../../domain/plans/autoPay';
import {planToStore} from '../../../domain/plans/lifecycle';

const AT = Date.parse('2027-02-05T15:00:00Z');
const PLAN = {
  id: 'plan',
  status: 'active',
  sessions: 2,
  firstAt: AT,
  acceptedAt: 1,
  hours: [{at: AT, state: 'reserved'}],
};

const CHANGES = {
  job: plan => plan,
  on: (plan, now) =>
    plan.autoPay ? plan : withAutoPay(plan, {grantedAt: now}),
  off: plan => ({...plan, autoPay: null}),
};

test('however the job and the switch fall, a charge is due only as announced, 12 hours after that, and with 6 left to cancel', () => {
  let due = 0;
  const event = fc.tuple(
    fc.integer({min: 1, max: 900}),
    fc.constantFrom('job', 'job', 'on', 'on', 'off'),
  );
  fc.assert(
    fc.property(fc.array(event, {minLength: 12}), events => {
      let [plan, now, notice] = [PLAN, AT - 90 * HOUR, undefined];
      for (const [minutes, change] of events) {
        now += minutes * MINUTE;
        plan = planToStore(CHANGES[change](plan, now), now);
        const coming = noticesOfPlan(plan, 'America/Bogota', now).find(
          ({kind}) => kind === 'planChargeComing',
        );
        notice = coming && (notice ?? {...coming, sentAt: now});
        if (isChargeDue(plan, AT, now)) {
          due++;
          expect(now).toBeGreaterThanOrEqual(notice.chargeAt);
          expect(now - notice.sentAt).toBeGreaterThanOrEqual(12 * HOUR);
          expect(now + 6 * HOUR).toBeLessThanOrEqual(
            freeCancellationUntil({startAt: AT}),
          );
          expect(plan.dueAt).toBe(now + 1);
        }
      }
    }),
    {seed: 19},
  );
  expect(due).toBeGreaterThan(10);
});
