import {createHash} from 'node:crypto';
import {appendFile, writeFile} from 'node:fs/promises';
import {idSchema} from '../../../../domain/core/id';
import {
  balanceOf,
  shareAfter,
} from '../../../../domain/payments/earnings/ledger';
import type {Payout} from '../../../../domain/payments/earnings/payout';
import {earnings, payments, payoutBatches, payouts} from '../../collections';
import type {Command} from '../../core/area';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {changePayment} from '../charges/changePayment';
import {describePayee, readWorkingAccount} from './payees';
import {transferFile, transfersOf} from './transfers';

/** Any more wait for the next batch. */
const MOST_SESSIONS_PER_TRANSFER = 240;

type Payee = Pick<Payout, 'therapistId' | 'currency'>;

/** Eighteen letters and digits, which fit a bank's reference field. */
const referenceOf = (batch: string, {therapistId, currency}: Payee) =>
  `AM${createHash('sha256').update(`${batch}/${therapistId}/${currency}`).digest('hex').slice(0, 16).toUpperCase()}`;

/** The transfer and its sessions change in one write, so no share can be sent twice. */
async function addTransfer(
  {db, now}: Context,
  name: string,
  payee: Payee,
  encryptedAccount: string,
) {
  const {therapistId, currency} = payee;
  const [open, transfer, owed] = await Promise.all([
    payoutBatches(db).doc(name).get(),
    payouts(db).doc(referenceOf(name, payee)).get(),
    payments(db)
      .where('therapistId', '==', therapistId)
      .where('currency', '==', currency)
      .where('share', '==', 'owed')
      .limit(MOST_SESSIONS_PER_TRANSFER)
      .get(),
  ]);
  const {closed = true, transfers = 0} = open.data() ?? {};
  const partsMinor = owed.docs.map(session => balanceOf(session.data()));
  const amountMinor = partsMinor.reduce((sum, part) => sum + part, 0);
  // An overpayment is carried forward until there are earnings to deduct it
  // from.
  if (closed || transfer.exists || amountMinor <= 0) {
    return;
  }

  const batch = db.batch();
  for (const session of owed.docs) {
    const payment = session.data();
    changePayment(
      db,
      {payment, lastUpdateTime: session.updateTime},
      shareAfter(payment, {pending: balanceOf(payment)}),
      batch,
    );
  }
  await batch
    .update(
      open.ref,
      {transfers: transfers + 1},
      {lastUpdateTime: open.updateTime},
    )
    .create(transfer.ref, {
      id: transfer.id,
      batch: name,
      therapistId,
      currency,
      amountMinor,
      paymentIds: owed.docs.map(({id}) => id),
      partsMinor,
      status: 'pending',
      encryptedAccount,
      createdAt: now(),
      markedAt: null,
    })
    .commit();
}

/**
 * Fills and closes a batch, or finishes an interrupted one. Returns the ids of
 * therapists with no working bank account, and tells each of them.
 */
export async function gatherBatch(
  context: Context,
  name: string,
): Promise<string[]> {
  const {db} = context;
  const batch = payoutBatches(db).doc(name);
  const closed = await retryOnConflict(async () => {
    const known = (await batch.get()).data();
    if (!known) {
      await batch.create({transfers: 0, closed: false});
    }
    return known?.closed;
  });
  if (closed) {
    return [];
  }

  const withoutAccount = new Set<string>();
  for (const month of (await earnings(db).where('owedMinor', '>', 0).get())
    .docs) {
    const payee = month.data();
    const account = await readWorkingAccount(context, payee.therapistId);
    if (account) {
      await retryOnConflict(() => addTransfer(context, name, payee, account));
    } else {
      withoutAccount.add(payee.therapistId);
      await context.push.send({
        userId: payee.therapistId,
        kind: 'payoutAccountNeeded',
        occasion: name,
        params: {batch: name},
        createdAt: context.now(),
      });
    }
  }
  await batch.update({closed: true});
  return [...withoutAccount];
}

const OWNER_ONLY = {mode: 0o600};

/** Leaves an existing file as it is. */
const requireWritable = (file: string) =>
  appendFile(file, '', OWNER_ONLY).catch(() => {
    throw new Error(
      `Cannot write ${file}. Give a file in a folder that exists and that you may write to. Nothing was gathered.`,
    );
  });

export const gatherPayouts: Command = {
  name: 'gather-payouts',
  usage: '<batch name> <file.csv>',
  async run(context, [asked, file]) {
    const name = idSchema.safeParse(asked).data;
    if (!name || !file) {
      throw new Error(
        'Give a batch name of letters, digits and dashes, such as 2027-02, and a file to write.',
      );
    }
    await requireWritable(file);
    const withoutAccount = await Promise.all(
      (await gatherBatch(context, name)).map(id => describePayee(context, id)),
    );
    const transfers = await transfersOf(context.db, name);
    await writeFile(file, transferFile(context, transfers), OWNER_ONLY);

    return [
      `Transfers in batch ${name}: ${transfers.length}. Written to ${file}.`,
      ...transfers
        .filter(({status}) => status !== 'pending')
        .map(
          ({id, status}) => `Do not send ${id} again: it is marked ${status}.`,
        ),
      ...withoutAccount.map(
        payee => `${payee} is owed money and has no working account.`,
      ),
    ].join('\n');
  },
};
