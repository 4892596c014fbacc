import {z} from 'zod';
import {idSchema} from './id';
import {defineCall} from './serverCall';

const onPatient = (name: string) =>
  defineCall()({
    name,
    roles: ['therapist'],
    input: z.strictObject({patientId: idSchema}),
    hourlyLimit: 300,
  });

export const archivePatientCall = onPatient('archivePatient');
export const restorePatientCall = onPatient('restorePatient');

const onThread = (name: string) =>
  defineCall()({
    name,
    roles: ['patient'],
    input: z.strictObject({therapistId: idSchema}),
    hourlyLimit: 30,
  });

export const closeThreadCall = onThread('closeThread');
export const reopenThreadCall = onThread('reopenThread');
