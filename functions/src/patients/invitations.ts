import type {Timestamp} from 'firebase-admin/firestore';
import type {Invitation} from '../../../domain/patients/invitation';
import {defineCollection} from '../core/collection';

/** Firestore's TTL policy removes an invitation after `discardAt`. */
export const invitations = defineCollection<
  Invitation & {discardAt: Timestamp}
>('invitations');
