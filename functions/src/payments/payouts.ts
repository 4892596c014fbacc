import type {Firestore} from 'firebase-admin/firestore';
import type {Payout} from '../../../domain/payments/earnings/payout';
import {defineCollection} from '../core/collection';

export const payouts = defineCollection<Payout>('payouts');

/** `payoutBatches/{name}`. A closed batch takes no more transfers. */
export const payoutBatches = defineCollection<{
  transfers: number;
  closed: boolean;
}>('payoutBatches');

export const transfersOf = async (
  db: Firestore,
  batch: string,
): Promise<Payout[]> =>
  (await payouts(db).where('batch', '==', batch).get()).docs.map(transfer =>
    transfer.data(),
  );
