import {payableAtOf} from '../../domain/payments/earnings/withheld';
import {HOUR} from '../../domain/core/time';
import {payments} from '../../functions/src/collections';
import {Fault, type Check} from './check';

/** Enough to pass over refunded and free sessions, which have no share. */
const SESSIONS_READ = 20;

/** The deployed server dates each share, so the latest one shows the setting that it runs with. */
export const payoutDelay: Check = {
  name: 'Payout delay',
  remedy: 'Mend Firestore first.',
  async run({db, settings, now}) {
    const hours = settings.PAYOUT_DELAY_HOURS;
    const {docs} = await payments(db)
      .where('startAt', '<=', now())
      .orderBy('startAt', 'desc')
      .limit(SESSIONS_READ)
      .get();
    const latest = docs.map(found => found.data()).find(one => one.payableAt);
    const given = latest?.payableAt
      ? (latest.payableAt - payableAtOf(latest, 0)) / HOUR
      : hours;
    if (given !== hours) {
      throw new Fault(
        `The server made its latest share wait ${given} hours, and this shell says ${hours}.`,
        'Give both the same PAYOUT_DELAY_HOURS, and deploy the functions. If you have just changed it, this passes after the next session.',
      );
    }
    return `a share is payable ${hours} hours after its session`;
  },
};
