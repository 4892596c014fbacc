import {appendFile, writeFile} from 'node:fs/promises';
import {idSchema} from '../../../../domain/core/id';
import {earnings, payoutBatches, payoutDetails} from '../../collections';
import type {Command} from '../../core/area';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {tryAll} from '../../core/failures';
import {addTransfer, recordModes, type Payee} from './addTransfer';
import {describePayee} from './payees';
import {payoutStatusOf} from './payoutDetails';
import {accountOf, transferFile, transfersOf} from './transfers';

const UNREADABLE = 'No key in SERVER_KEY opens their bank account.';

/** Returns false for a therapist with no working bank account, who is told. */
async function gatherPayee(context: Context, name: string, payee: Payee) {
  const {db, push, now} = context;
  const {therapistId} = payee;
  const details = (await payoutDetails(db).doc(therapistId).get()).data();
  const {problem} = payoutStatusOf(context, therapistId, details);
  if (problem === 'unreadable') {
    // The fault may be the operator's key, so the therapist gets no notice.
    throw new Error(UNREADABLE);
  }
  if (problem || !details) {
    await push.send({
      userId: therapistId,
      kind: 'payoutAccountNeeded',
      occasion: name,
      params: {batch: name},
      createdAt: now(),
    });
    return false;
  }
  await tryAll(
    () => recordModes(context, payee),
    () =>
      retryOnConflict(() =>
        addTransfer(context, name, payee, details.encryptedAccount),
      ),
  );
  return true;
}

/** Someone who is still owed money: with no `failure`, for want of a working account. */
interface LeftOut {
  therapistId: string;
  failure?: Error;
}

/**
 * Fills and closes a batch, or finishes an interrupted one. Whoever it leaves
 * out stops nobody else, and waits for the next batch.
 */
export async function gatherBatch(
  context: Context,
  name: string,
): Promise<LeftOut[]> {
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

  const {docs} = await earnings(db).where('owedMinor', '>', 0).get();
  const payees = new Map(
    docs
      .map(month => month.data())
      .map(payee => [`${payee.therapistId} ${payee.currency}`, payee]),
  );
  const leftOut = new Map<string, LeftOut>();
  for (const payee of payees.values()) {
    const {therapistId} = payee;
    await gatherPayee(context, name, payee).then(
      paid => paid || leftOut.set(therapistId, {therapistId}),
      failure => leftOut.set(therapistId, {therapistId, failure}),
    );
  }
  await batch.update({closed: true});
  return [...leftOut.values()];
}

async function describeLeftOut(
  context: Context,
  {therapistId, failure}: LeftOut,
) {
  const payee = await describePayee(context, therapistId);
  return failure
    ? `${payee} is owed money that could not be gathered: ${failure.message}`
    : `${payee} is owed money and has no working account.`;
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
    const leftOut = await Promise.all(
      (await gatherBatch(context, name)).map(left =>
        describeLeftOut(context, left),
      ),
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
      ...transfers
        .filter(transfer => !accountOf(context, transfer))
        .map(
          ({id, therapistId}) =>
            `${id} to ${therapistId} is not in the file: ${UNREADABLE}`,
        ),
      ...leftOut,
    ].join('\n');
  },
};
