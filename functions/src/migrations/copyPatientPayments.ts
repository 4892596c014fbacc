import {payments} from '../collections';
import {requireUnchanged, retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {scanResumably} from '../core/paging';
import {writePatientPayment} from '../payments/charges/changePayment';

/** Patients used to read the payment itself, so one from that time has no copy for them. */
export const copyPatientPayments = ({db}: Context): Promise<void> =>
  scanResumably('copyPatientPayments', payments(db).select(), ({id}) =>
    retryOnConflict(async () => {
      const stored = await payments(db).doc(id).get();
      const payment = stored.data();
      if (payment) {
        const batch = requireUnchanged(db.batch(), stored, 'status');
        await writePatientPayment(db, payment, batch).commit();
      }
    }),
  );
