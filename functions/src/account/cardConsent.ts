import {
  CARD_TERMS_VERSION,
  type CardConsent,
  type CardTerms,
} from '../../../domain/account/cardConsent';
import {Refusal} from '../../../domain/refusal';
import {openPlansWith} from '../collections/queries';
import type {Context} from '../core/context';

export function consentTo({now}: Context, terms: CardTerms): CardConsent {
  if (terms.version !== CARD_TERMS_VERSION) {
    throw new Refusal('consentOutdated');
  }
  return {...terms, grantedAt: now()};
}

/** None of the patient's plans pays for itself any more. */
export async function endAutoPayOf({db}: Context, patientId: string) {
  const {docs} = await openPlansWith(db, 'patientId', patientId, 'autoPay');
  const batch = db.batch();
  docs
    .filter(plan => plan.get('autoPay'))
    .forEach(({ref}) => batch.update(ref, {autoPay: null}));
  await batch.commit();
}
