import {
  shareAfter,
  wholeShareOf,
} from '../../../../domain/payments/earnings/ledger';
import {payoutDetails, payouts} from '../../collections';
import type {Command} from '../../core/area';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {changePayment, readPayment} from '../charges/changePayment';
import {transfersOf} from './transfers';

type Mark = 'paid' | 'bounced';

/** A paid transfer can still bounce. A bounced one is final, since its sessions may be in a later transfer. */
async function markTransfer({db, now}: Context, id: string, status: Mark) {
  const stored = await payouts(db).doc(id).get();
  const transfer = stored.data();
  if (
    !transfer ||
    transfer.status === status ||
    transfer.status === 'bounced'
  ) {
    return `${id} was already marked ${transfer?.status}.`;
  }

  const batch = db
    .batch()
    .update(
      stored.ref,
      {status, markedAt: now()},
      {lastUpdateTime: stored.updateTime},
    );
  const sessions = await Promise.all(
    transfer.paymentIds.map(paymentId => readPayment(db, paymentId)),
  );
  for (const [index, read] of sessions.entries()) {
    if (read) {
      const part = transfer.partsMinor?.[index] ?? wholeShareOf(read.payment);
      const moved =
        status === 'paid'
          ? {pending: -part, paid: part}
          : {[transfer.status]: -part};
      changePayment(db, read, shareAfter(read.payment, moved), batch);
    }
  }
  const details = await payoutDetails(db).doc(transfer.therapistId).get();
  if (
    status === 'bounced' &&
    details.data()?.encryptedAccount === transfer.encryptedAccount
  ) {
    batch.update(
      details.ref,
      {bounced: true},
      {lastUpdateTime: details.updateTime},
    );
  }
  await batch.commit();
  return `${id} is marked ${status}.`;
}

export const markPayouts: Command = {
  name: 'mark-payouts',
  usage: '<batch name> paid [reference…] | <batch name> bounced <reference…>',
  async run(context, [name, status, ...references]) {
    if (
      !name ||
      (status !== 'paid' && (status !== 'bounced' || references.length === 0))
    ) {
      throw new Error(`Usage: ${markPayouts.name} ${markPayouts.usage}`);
    }
    const known = (await transfersOf(context.db, name)).map(({id}) => id);
    const unknown = references.filter(id => !known.includes(id));
    if (known.length === 0 || unknown.length > 0) {
      throw new Error(
        `Batch ${name} has no transfer ${unknown.join(', ') || 'at all'}. Nothing was marked.`,
      );
    }

    const lines = [];
    for (const id of references.length > 0 ? references : known) {
      lines.push(
        await retryOnConflict(() => markTransfer(context, id, status)),
      );
    }
    return lines.join('\n');
  },
};
