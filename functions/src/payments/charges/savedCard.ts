import {
  confirmSavedCardCall,
  removeCardCall,
  startSavingCardCall,
} from '../../../../domain/payments/savedCard';
import {consentTo} from '../../account/cardConsent';
import {requireInMarket} from '../../account/market';
import {handle} from '../../core/endpoint';
import {logFailure} from '../../core/log';
import {expectCard, markCardRemoved, settleCard} from './settleCard';

export const startSavingCard = handle(
  startSavingCardCall,
  async (context, patient, {terms}) => {
    requireInMarket(context, {patientCountry: patient.country});
    const consent = consentTo(context, terms);
    const {customerRef, card} = await expectCard(context, patient.id, consent);
    return {
      clientSecret: await context.cards.openSetup(customerRef),
      savedRef: card?.ref ?? null,
    };
  },
);

export const confirmSavedCard = handle(
  confirmSavedCardCall,
  async (context, patient) => ({
    savedRef: (await settleCard(context, patient.id))?.ref ?? null,
  }),
);

/** It succeeds in an outage too, and `sweepPayments` tells the processor later. */
export const removeCard = handle(removeCardCall, async (context, {id}) => {
  await markCardRemoved(context, id);
  await settleCard(context, id).catch(failure =>
    logFailure(`savedCards/${id}`, failure),
  );
  return null;
});
