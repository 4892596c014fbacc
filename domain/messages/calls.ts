import {z} from 'zod';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';
import type {Thread} from './thread';
import {DAY} from '../core/time';

const onPatient = (name: string) =>
  defineCall()({
    name,
    roles: ['therapist'],
    whileSuspended: true,
    input: z.strictObject({patientId: idSchema}),
    hourlyLimit: 300,
  });

export const archivePatientCall = onPatient('archivePatient');
export const restorePatientCall = onPatient('restorePatient');
export const blockPatientCall = onPatient('blockPatient');
export const unblockPatientCall = onPatient('unblockPatient');

const onThread = (name: string) =>
  defineCall()({
    name,
    roles: ['patient'],
    input: z.strictObject({therapistId: idSchema}),
    hourlyLimit: 30,
  });

export const closeThreadCall = onThread('closeThread');
export const reopenThreadCall = onThread('reopenThread');

const OFFER_ANOTHER_FOR = 30 * DAY;

/** Of a patient's threads, one whose therapist left lately, unless the patient closed it or has found someone since. */
export const lostTherapist = (threads: Thread[], now: number) =>
  threads.find(
    ({therapistLeftAt, endedAt}) =>
      therapistLeftAt !== undefined &&
      endedAt === undefined &&
      now < therapistLeftAt + OFFER_ANOTHER_FOR &&
      threads.every(({createdAt}) => createdAt <= therapistLeftAt),
  );
