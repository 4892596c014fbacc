import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Papa from 'papaparse';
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
