import type {Firestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import {FUNCTIONS_REGION} from '../../domain/core/serverCall';

/** The least that a callable can do, which `npm run bench` times the real ones against. */
export const readOneDocument = (db: () => Firestore) =>
  onCall(
    {region: FUNCTIONS_REGION},
    async ({auth}) => (await db().doc(`users/${auth?.uid}`).get()).exists,
  );
