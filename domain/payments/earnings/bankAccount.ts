import {isValidIBAN} from 'ibantools';
import {z} from 'zod';
import {personNameSchema} from '../../account/user';
import {countrySchema, type Country} from '../../core/places';
import {defineCall} from '../../core/serverCall';
import {typedLine, withoutInvisibles} from '../../core/text';

/** The last digit brings the weighted sum of the others to a multiple of ten. */
const checksOut = (digits: string, weights: number[]) =>
  [...digits.slice(0, -1)].reduce(
    (sum, digit, place) =>
      sum + Number(digit) * (weights[place % weights.length] ?? 0),
    Number(digits.slice(-1)),
  ) %
    10 ===
  0;

interface AccountFormat {
  name: 'IBAN' | 'CLABE' | 'CBU';
  accepts(number: string): boolean;
}

/** The countries whose account numbers carry check digits, which catch a slip before money is sent. */
export const ACCOUNT_FORMATS: Partial<Record<Country, AccountFormat>> = {
  ES: {name: 'IBAN', accepts: isValidIBAN},
  MX: {
    name: 'CLABE',
    accepts: clabe => /^\d{18}$/.test(clabe) && checksOut(clabe, [3, 7, 1]),
  },
  AR: {
    name: 'CBU',
    accepts: cbu =>
      /^\d{22}$/.test(cbu) &&
      checksOut(cbu.slice(0, 8), [7, 1, 3, 9]) &&
      checksOut(cbu.slice(8), [3, 9, 7, 1]),
  },
};

/** Letters and digits, without the spaces, dots and dashes that people group them with, or the label that a bank's app copies along. */
const code = (label: RegExp, shape: RegExp, error: string) =>
  typedLine(error)
    .overwrite(typed =>
      withoutInvisibles(typed)
        .toUpperCase()
        .replace(label, '')
        .replace(/[\s.,/\u2010-\u2015-]/g, ''),
    )
    .regex(shape, {error, abort: true});

export const ACCOUNT_KINDS = ['savings', 'checking'] as const;

export const bankAccountSchema = z
  .strictObject({
    country: countrySchema,
    holder: personNameSchema,
    taxId: code(
      /^\s*[A-Z.]{2,6}\s?:/,
      /^[A-ZÑ&\d]{5,20}$/,
      'earnings.account.errors.taxId',
    ),
    bank: z
      .string()
      .trim()
      .regex(/^.{1,80}$/, 'earnings.account.errors.bank'),
    kind: z.enum(ACCOUNT_KINDS),
    number: code(
      /^\s*(IBAN|CLABE|CBU|CVU)\s?:?/,
      /^[A-Z\d]{5,34}$/,
      'earnings.account.errors.number',
    ),
  })
  .superRefine(({country, number}, issues) => {
    const format = ACCOUNT_FORMATS[country];
    if (format && !format.accepts(number)) {
      issues.addIssue({
        code: 'custom',
        path: ['number'],
        message: `earnings.account.errors.${format.name}`,
      });
    }
  });

export type BankAccount = z.infer<typeof bankAccountSchema>;

interface PayoutDetails {
  account: BankAccount | null;
  /** A transfer came back. No other is sent until the account is saved again. */
  bounced: boolean;
}

export const readPayoutDetailsCall = defineCall<PayoutDetails>()({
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
