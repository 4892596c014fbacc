import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  REQUIRED_CONSENTS,
  consentsOf,
  withdrawConsentCall,
} from '../../../domain/account/consent';
import {consents, questionnaireResponses, savedMatches} from '../collections';
import {handle} from '../core/endpoint';
import {endAutoPayOf} from './cardConsent';

async function eraseAdvice(
  db: Firestore,
  transaction: Transaction,
  patientId: string,
) {
  const saved = await transaction.get(savedMatches(db).doc(patientId));
  const picks = saved.data()?.picks.map(pick => ({...pick, reason: ''}));
  if (picks) {
    transaction.update(saved.ref, {summary: '', picks});
  }
}

/**
 * Records the withdrawal and erases the data that depended on the consent, in
 * one transaction. Safe to repeat.
 */
export const withdrawConsent = handle(
  withdrawConsentCall,
  async (context, {id}, {purpose}) => {
    const {db, now} = context;
    await db.runTransaction(async transaction => {
      const record = await transaction.get(consents(db).doc(id));
      const grants = record
        .data()
        ?.grants.map(grant =>
          grant.purpose === purpose ? {withdrawnAt: now(), ...grant} : grant,
        );
      if (!grants) {
        return;
      }
      if (purpose === 'assistant') {
        await eraseAdvice(db, transaction, id);
      } else if (purpose === 'healthData') {
        transaction.delete(questionnaireResponses(db).doc(id));
        transaction.delete(savedMatches(db).doc(id));
      }
      transaction.set(record.ref, consentsOf(grants));
    });
    if (REQUIRED_CONSENTS.includes(purpose)) {
      await endAutoPayOf(context, id);
    }
    return null;
  },
);
