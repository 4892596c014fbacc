import {z} from 'zod';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';

export const WAITING_DAYS = 90;

/** `waitingList/{therapistId}_{patientId}`: a wish to be told, once, when an hour opens. The therapist never sees it. */
export interface WaitingEntry {
  patientId: string;
  therapistId: string;
  createdAt: number;
  /** When the job next looks at it. */
  dueAt: number;
}

export const waitForHourCall = defineCall()({
  name: 'waitForHour',
  roles: ['patient'],
  input: z.strictObject({therapistId: idSchema, waiting: z.boolean()}),
  hourlyLimit: 30,
});
