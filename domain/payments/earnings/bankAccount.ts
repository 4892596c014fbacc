import {z} from 'zod';
import {personNameSchema} from '../../account/user';
import {countrySchema} from '../../core/places';
import {defineCall} from '../../core/serverCall';
import {fold, typedLine} from '../../core/text';
import {ACCOUNT_FORMATS, readAccountNumber, readBranch} from './accountNumber';
import {readTaxId} from './taxId';

export const ACCOUNT_KINDS = ['savings', 'checking'] as const;

const fieldsSchema = z.strictObject({
  country: countrySchema,
  holder: personNameSchema,
  taxId: typedLine('earnings.account.errors.taxId'),
  /** The tax id is a passport, or another document that is not the country's own. */
  otherId: z.boolean().optional(),
  bank: typedLine('earnings.account.errors.bank').regex(
    /^.{1,80}$/,
    'earnings.account.errors.bank',
  ),
  branch: typedLine('earnings.account.errors.branch').optional(),
  kind: z.enum(ACCOUNT_KINDS),
  number: typedLine('earnings.account.errors.number'),
});

export type BankAccount = z.infer<typeof fieldsSchema>;

/** Each number without what was typed around it, and the error for one that cannot be read. */
function numbersOf({
  country,
  taxId,
  otherId,
  number,
  branch = '',
}: BankAccount) {
  const format = ACCOUNT_FORMATS[country];
  const numbers = [
    [
      'taxId',
      readTaxId(taxId, country, otherId),
      otherId ? 'otherId' : 'taxId',
    ],
    [
      'number',
      readAccountNumber(number, country),
      format?.standard ??
        (format?.branch === 'branch' ? 'numberAlone' : 'number'),
    ],
  ] as const;
  return format?.branch
    ? [
        ...numbers,
        ['branch', readBranch(branch, country), format.branch] as const,
      ]
    : numbers;
}

export const bankAccountSchema = fieldsSchema
  .superRefine((account, issues) => {
    for (const [field, read, error] of numbersOf(account)) {
      if (!read) {
        issues.addIssue({
          code: 'custom',
          path: [field],
          message: `earnings.account.errors.${error}`,
        });
      }
    }
  })
  .overwrite(typed => {
    const account = {...typed};
    // It may be left from another country, and is put back if this one needs it.
    delete account.branch;
    for (const [field, read = ''] of numbersOf(typed)) {
      account[field] = read;
    }
    return account;
  });

/**
 * A stored account as a bank needs it, unless it fails today's checks. Version
 * 1 checked less, and asked for the branch within the bank's name.
 */
export function payableAccount(stored: BankAccount): BankAccount | undefined {
  const branch = /\bag(?:encia)?\W*(\d{1,4})\b/.exec(fold(stored.bank))?.[1];
  return bankAccountSchema.safeParse({branch, ...stored}).data;
}

/** Why no transfer is sent until an account is saved. */
type PayoutProblem =
  'missing' | 'bounced' | 'invalid' | 'unreadable' | 'notServed';

export interface PayoutStatus {
  account: BankAccount | null;
  problem: PayoutProblem | null;
}

export const readPayoutDetailsCall = defineCall<PayoutStatus>()({
  name: 'readPayoutDetails',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({}),
});

export const savePayoutDetailsCall = defineCall()({
  name: 'savePayoutDetails',
  roles: ['therapist'],
  whileSuspended: true,
  input: bankAccountSchema,
  hourlyLimit: 20,
});
