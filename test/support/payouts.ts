import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Papa from 'papaparse';
import {DAY} from '../../domain/core/time';
import {gatherPayouts} from '../../functions/src/payments/earnings/gatherPayouts';

/** Runs `gather-payouts`, and gives what it printed and the bank's file. */
export async function gatherIn(world, batch) {
  const folder = mkdtempSync(join(tmpdir(), 'amaina-payouts-'));
  try {
    const file = join(folder, `${batch}.csv`);
    const printed = await gatherPayouts.run(world.context, [batch, file]);
    const text = readFileSync(file, 'utf8');
    const {data} = Papa.parse(text, {header: true, skipEmptyLines: true});
    return {printed, text, rows: data};
  } finally {
    rmSync(folder, {recursive: true});
  }
}

/** The same server, once the shares of today's and tomorrow's sessions have waited their 72 hours. */
export const onPayday = context => ({
  ...context,
  now: () => context.now() + 5 * DAY,
});

export const gatherOnPayday = ({context}, batch) =>
  gatherIn({context: onPayday(context)}, batch);
