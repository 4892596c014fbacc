import type {Transaction} from 'firebase-admin/firestore';
import {
  CONSENT_VERSIONS,
  consentsOf,
  grantConsentsCall,
  missingConsents,
  type ConsentPurpose,
} from '../../../domain/account/consent';
import {Refusal} from '../../../domain/refusal';
import {consents} from '../collections';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {readDocument} from '../core/readDocument';

export async function hasConsents(
  {db}: Context,
  userId: string,
  needed: readonly ConsentPurpose[],
): Promise<boolean> {
  const given = await readDocument(consents(db).doc(userId));
  return missingConsents(given.data(), needed).length === 0;
}

export async function requireConsents(
  context: Context,
  userId: string,
  needed: readonly ConsentPurpose[],
): Promise<void> {
  if (!(await hasConsents(context, userId, needed))) {
    throw new Refusal('consentMissing');
  }
}

/**
 * Writes only if the consents are still in force, so that a slow call cannot
 * restore data that a withdrawal erased.
 */
export const writeWithConsents = (
  {db}: Context,
  userId: string,
  needed: readonly ConsentPurpose[],
  write: (transaction: Transaction) => void,
): Promise<void> =>
  db.runTransaction(async transaction => {
    const given = await transaction.get(consents(db).doc(userId));
    if (missingConsents(given.data(), needed).length > 0) {
      throw new Refusal('consentMissing');
    }
    write(transaction);
  });

export const grantConsents = handle(
  grantConsentsCall,
  async ({db, now}, patient, {versions, language}) => {
    const purposes = Object.keys(versions) as ConsentPurpose[];
    if (
      purposes.some(purpose => versions[purpose] !== CONSENT_VERSIONS[purpose])
    ) {
      throw new Refusal('consentOutdated');
    }
    return db.runTransaction(async transaction => {
      const given = await transaction.get(consents(db).doc(patient.id));
      const added = missingConsents(given.data(), purposes).map(purpose => ({
        purpose,
        version: CONSENT_VERSIONS[purpose],
        language,
        grantedAt: now(),
      }));
      const record = consentsOf([...(given.data()?.grants ?? []), ...added]);
      transaction.set(given.ref, record);
      return record;
    });
  },
);
