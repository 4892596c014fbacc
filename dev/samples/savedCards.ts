import {CARD_TERMS_VERSION} from '../../domain/account/cardConsent';
import {openPlansWith} from '../../functions/src/collections/queries';
import type {Context} from '../../functions/src/core/context';
import {
  confirmSavedCard,
  startSavingCard,
} from '../../functions/src/payments/charges/savedCard';
import {startAutoPay} from '../../functions/src/plans/autoPay';
import {presentCard} from '../standIns/cards/testCards';

/** Saves a test card for a patient, and turns on their plan's automatic payment. */
export async function letPlanPayItself(context: Context, patientId: string) {
  const terms = {version: CARD_TERMS_VERSION, language: 'es'};
  const {clientSecret} = await startSavingCard.run(context, patientId, {terms});
  await presentCard(context.settings.STRIPE_API_URL, clientSecret, 'accepted');
  await confirmSavedCard.run(context, patientId, {});
  const {docs} = await openPlansWith(context.db, 'patientId', patientId);
  await startAutoPay.run(context, patientId, {planId: docs[0]?.id, terms});
}
