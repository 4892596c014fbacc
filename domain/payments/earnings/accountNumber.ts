import {isValidIBAN} from 'ibantools';
import type {Country} from '../../core/places';
import {compact, interpretationsOf} from './typedNumber';

/**
 * The last digit brings the weighted sum of the others to a multiple of ten.
 * stdnum would refuse real accounts: any CBU with a check digit of 0, and the
 * CLABE of any bank founded since 2017.
 */
const checksOut = (digits: string, weights: number[]) =>
  [...digits.slice(0, -1)].reduce(
    (sum, digit, place) =>
      sum + Number(digit) * (weights[place % weights.length] ?? 0),
    Number(digits.slice(-1)),
  ) %
    10 ===
  0;

/** Numbers that name their bank and carry check digits, which catch a slip before money is sent. */
const STANDARDS = {
  IBAN: isValidIBAN,
  CLABE: (clabe: string) =>
    /^\d{18}$/.test(clabe) && checksOut(clabe, [3, 7, 1]),
  CBU: (cbu: string) =>
    /^\d{22}$/.test(cbu) &&
    checksOut(cbu.slice(0, 8), [7, 1, 3, 9]) &&
    checksOut(cbu.slice(8), [3, 9, 7, 1]),
};

interface AccountFormat {
  standard?: keyof typeof STANDARDS;
  /** How a number with no standard is written. */
  pattern?: RegExp;
  /** What banks need beside the number. */
  branch?: 'branch' | 'routing';
}

export const ACCOUNT_FORMATS: Partial<Record<Country, AccountFormat>> = {
  AR: {standard: 'CBU'},
  BR: {pattern: /^\d{2,20}-?[\dXP]$/, branch: 'branch'},
  CR: {standard: 'IBAN'},
  ES: {standard: 'IBAN'},
  MX: {standard: 'CLABE'},
  PR: {branch: 'routing'},
  VE: {pattern: /^(\d-?){20}$/},
};

/** A slash may set off a check digit. Anywhere else it parts two numbers. */
const ANY_ACCOUNT = /^(\d-?){4,23}\/?\d$/;

/** The number alone, if it can be an account in that country. Where there is no standard, an IBAN will also do. */
export function readAccountNumber(
  typed: string,
  country: Country,
): string | undefined {
  const {standard, pattern = ANY_ACCOUNT} = ACCOUNT_FORMATS[country] ?? {};
  const found = interpretationsOf(typed).find(
    candidate =>
      STANDARDS[standard ?? 'IBAN'](compact(candidate)) ||
      (!standard && pattern.test(candidate)),
  );
  return found && compact(found);
}

const BRANCH_READERS = {
  // A transfer names a Brazilian branch by four digits, without its check digit.
  branch: (candidate: string) =>
    /^(\d{1,4})(-[\dXP])?$/.exec(candidate)?.[1]?.padStart(4, '0'),
  routing(candidate: string) {
    const digits = compact(candidate);
    return /^\d{9}$/.test(digits) && checksOut(digits, [3, 7, 1])
      ? digits
      : undefined;
  },
};

export function readBranch(
  typed: string,
  country: Country,
): string | undefined {
  const kind = ACCOUNT_FORMATS[country]?.branch;
  return (
    kind && interpretationsOf(typed).map(BRANCH_READERS[kind]).find(Boolean)
  );
}
