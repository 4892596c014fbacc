import {z} from 'zod';
import type {Verdict} from '../booking/outcome';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';
import {MINUTE} from '../core/time';

export const CHECK_IN_INTERVAL = MINUTE;

const checkInSchema = z.strictObject({
  visitId: idSchema.max(36),
  /** How long the call has been connected during this visit, in all. */
  connectedMs: z.int().min(0),
  /** False when it is sent again after the visit is over. */
  present: z.boolean(),
});

export type CheckIn = z.infer<typeof checkInSchema>;

/** What someone who is alone in the room can expect. */
export interface WaitAdvice {
  /** Null once staying any longer changes nothing. */
  stayUntil: number | null;
  /** How the session ends if they do stay, and the other does not come. */
  verdict: Verdict;
}

/** It answers null while the room is not open. */
export const checkInCall = defineCall<WaitAdvice | null>()({
  name: 'checkIn',
  roles: ['patient', 'therapist'],
  input: checkInSchema.extend({bookingId: idSchema}),
  hourlyLimit: 600,
});
