import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  setRates,
  showRates,
} from '../../../functions/src/directory/rates/commands';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const folder = mkdtempSync(join(tmpdir(), 'rates-'));
afterAll(() => rmSync(folder, {recursive: true}));

/** Edits one rate of what `show-rates` prints, and sets the result. */
async function setArs(rate, ...args) {
  const path = join(folder, 'rates.csv');
  const shown = await showRates.run(world.context, []);
  writeFileSync(path, `\uFEFF${shown.replace(/ARS,.*/, `ARS,${rate}`)}`);
  return setRates.run(world.context, [path, ...args]);
}

test('an implausible jump changes nothing until the operator names it', async () => {
  expect(await setArs(1450, '2027-01-31')).toContain('ARS: 1400 → 1450 (+4%)');
  for (const [rate, ...named] of [[145], [14_500], [2000, 'MXN']]) {
    await expect(setArs(rate, '2027-02-01', ...named)).rejects.toThrow(
      `implausible:\nARS: 1450 → ${rate}`,
    );
  }
  expect((await world.read('rates/current')).date).toBe('2027-01-31');

  await setArs(2000, '2027-02-01', 'ars');
  expect(await world.read('rates/current')).toMatchObject({
    date: '2027-02-01',
    perDollar: {ARS: 2000, COP: 4000, USD: 1},
  });
});

test('a table needs a date that has come, and is no older than the one in use', async () => {
  await setArs(1400, '2027-01-31');

  await expect(setArs(1400, '01/02/2027')).rejects.toThrow('as in: set-rates');
  await expect(setArs(1400, '2027-02-03')).rejects.toThrow('has not come');
  await expect(setArs(1400, '2027-01-30')).rejects.toThrow('are newer');
});
