import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {bankAccountSchema} from '../../domain/payments/earnings/bankAccount';
import {Refusal} from '../../domain/refusal';
import {readJsonFile} from '../../functions/src/core/operatorFiles';
import {describeProblem} from '../../scripts/describeProblem';

const folder = mkdtempSync(join(tmpdir(), 'amaina-operator-'));
const TEXT = '{"holder": "María"}\r\n';
afterAll(() => rmSync(folder, {recursive: true}));

function read(text, encoding) {
  const file = join(folder, 'account.json');
  writeFileSync(file, text, encoding);
  return readJsonFile(file);
}

test.each([TEXT, `\ufeff${TEXT}`])(
  'UTF-8 is read, with a byte-order mark or without',
  async text => {
    expect(await read(text, 'utf8')).toEqual({holder: 'María'});
  },
);

test.each([
  ['Windows-1252', TEXT, 'latin1'],
  ['UTF-16', `\ufeff${TEXT}`, 'utf16le'],
  ['is not JSON', '{“holder”: “María”}', 'utf8'],
  ['is not JSON', '', 'utf8'],
])('a file is refused with the words “%s”', async (words, text, encoding) => {
  await expect(read(text, encoding)).rejects.toThrow(
    new RegExp(`account.json .*${words}`),
  );
});

test('a wrong path is told in a sentence', async () => {
  await expect(readJsonFile(join(folder, 'none'))).rejects.toThrow(
    'none cannot be read: there is no such file.',
  );
  await expect(readJsonFile(folder)).rejects.toThrow('it is a folder.');
});

test('a schema’s errors and a refusal are sentences, not keys', () => {
  const {error} = bankAccountSchema.safeParse({
    country: 'ES',
    holder: ' ',
    taxId: '12345678Z',
    bank: 'BBVA',
    kind: 'checking',
    number: 'ES9121000418450200051333',
  });

  expect(describeProblem(error)).toMatch(
    /^holder: [A-Z][^.]+\.\nnumber: This IBAN isn’t valid\./,
  );
  expect(describeProblem(new Refusal('paymentsUnavailable'))).toMatch(
    /^[A-Z].* .*\.$/,
  );
});
