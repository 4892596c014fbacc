import {z} from 'zod';
import {defineCall} from '../../core/serverCall';
import {dateSchema} from '../../core/time';
import type {Health} from './status';
import type {Week} from './weeks';

export const readHealthCall = defineCall<Health>()({
  name: 'readHealth',
  roles: ['support'],
  input: z.strictObject({}),
});

export const WEEKS_A_PAGE = 8;

/** Newest first, with one week more than a page holds if there is one. */
export const listWeeksCall = defineCall<Week[]>()({
  name: 'listWeeks',
  roles: ['support'],
  input: z.strictObject({upTo: dateSchema.optional()}),
});
