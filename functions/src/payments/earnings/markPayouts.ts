import {isDeepStrictEqual} from 'node:util';
import {
  shareAfter,
  wholeShareOf,
} from '../../../../domain/payments/earnings/ledger';
import type {Payout} from '../../../../domain/payments/earnings/payout';
import {payoutDetails, payouts} from '../../collections';
import type {Command} from '../../core/area';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {tryAll} from '../../core/failures';
import {changePayment, readPayment} from '../charges/changePayment';
import {describePayee, readWorkingAccount} from './payees';
import {decryptBankAccount} from './payoutDetails';
import {accountOf, transfersOf} from './transfers';

type Mark = 'paid' | 'bounced';

/** A key rotation gives a transfer's copy of an account another ciphertext. */
function wentTo(context: Context, transfer: Payout, encryptedAccount = '') {
  const sentTo = accountOf(context, transfer);
  return (
    encryptedAccount === transfer.encryptedAccount ||
    (sentTo &&
      isDeepStrictEqual(
        sentTo,
        decryptBankAccount(context, transfer.therapistId, encryptedAccount),
      ))
  );
}

/** A paid transfer can still bounce. A bounced one is final, since its sessions may be in a later transfer. */
async function markTransfer(context: Context, id: string, status: Mark) {
  const {db, now} = context;
  const stored = await payouts(db).doc(id).get();
  const transfer = stored.data();
  if (
    !transfer ||
    transfer.status === status ||
    transfer.status === 'bounced'
  ) {
    return `was already marked ${transfer?.status}.`;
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
    wentTo(context, transfer, details.data()?.encryptedAccount)
  ) {
    batch.update(
      details.ref,
      {bounced: true},
      {lastUpdateTime: details.updateTime},
    );
  }
  await batch.commit();
  return `is marked ${status}.`;
}

/** Someone who has saved another account since has nothing to do: the next batch pays them. */
async function announceBounce(context: Context, transfer: Payout) {
  const {id, batch, therapistId} = transfer;
  if (!(await readWorkingAccount(context, therapistId))) {
    await context.push.send({
      userId: therapistId,
      kind: 'payoutBounced',
      occasion: id,
      params: {batch},
      createdAt: context.now(),
    });
  }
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
    const transfers = await transfersOf(context.db, name);
    const known = transfers.map(({id}) => id);
    const unknown = references.filter(id => !known.includes(id));
    if (known.length === 0 || unknown.length > 0) {
      throw new Error(
        `Batch ${name} has no transfer ${unknown.join(', ') || 'at all'}. Nothing was marked.`,
      );
    }

    const asked = references.length > 0 ? references : known;
    const lines = new Map(asked.map(id => [id, `${id} could not be marked.`]));
    const mark = async (transfer: Payout) => {
      const {id, therapistId} = transfer;
      // With no account it may be missing from the bank's file, and so unsent.
      const result =
        references.length > 0 || accountOf(context, transfer)
          ? await retryOnConflict(() => markTransfer(context, id, status))
          : 'is left as it is, since its account cannot be read. If it was sent, give its reference.';
      if (status === 'bounced') {
        await announceBounce(context, transfer);
      }
      lines.set(
        id,
        `${id} to ${await describePayee(context, therapistId)} ${result}`,
      );
    };
    await tryAll(
      ...transfers
        .filter(({id}) => lines.has(id))
        .map(transfer => () => mark(transfer)),
    ).catch((failure: Error) => {
      failure.message = [...lines.values(), failure.message].join('\n');
      throw failure;
    });
    return [...lines.values()].join('\n');
  },
};
