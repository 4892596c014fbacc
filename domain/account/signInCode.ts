import {z} from 'zod';
import {languageSchema} from '../core/language';
import {defineCall} from '../core/serverCall';
import {typedLine} from '../core/text';
import {emailSchema} from './email';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
export const TRIES_A_CODE = 5;
/** For one address, whoever asks. */
export const CODES_AN_HOUR = 5;

/** `1234 5678` */
export const spellSignInCode = (code: string): string =>
  code.replace(/\d{4}(?=\d)/g, '$& ');

/** Finds the code in whatever was typed or pasted, the whole e-mail included. */
const digitsIn = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s.\u2010-\u2015\u2212-]/g, '')
    .match(/\d+/g)
    ?.find(digits => digits.length === CODE_DIGITS) ?? '';

export const signInCodeSchema = typedLine('signIn.codeInvalid')
  .overwrite(digitsIn)
  .min(1, 'signIn.codeInvalid');

/** A mobile carrier puts many people behind one address, so a network's limits are well above a person's. */
export const sendSignInCodeCall = defineCall()({
  name: 'sendSignInCode',
  roles: 'visitor',
  input: z.strictObject({email: emailSchema, language: languageSchema}),
  hourlyLimit: 40,
});

/** The token opens a Firebase session. */
export const redeemSignInCodeCall = defineCall<{token: string}>()({
  name: 'redeemSignInCode',
  roles: 'visitor',
  input: z.strictObject({email: emailSchema, code: signInCodeSchema}),
  hourlyLimit: 120,
});
