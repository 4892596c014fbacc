import {REQUIRED_CONSENTS} from '../../../domain/account/consent';
import {withAutoPay} from '../../../domain/plans/autoPay';
import {endAutoPayCall, startAutoPayCall} from '../../../domain/plans/calls';
import {Refusal} from '../../../domain/refusal';
import {consentTo} from '../account/cardConsent';
import {requireConsents} from '../account/consents';
import {requireUnchanged} from '../core/conflicts';
import {handle} from '../core/endpoint';
import {readSavedCard} from '../payments/charges/settleCard';
import {sideIn} from './answers';
import {changePlan} from './changePlan';

export const startAutoPay = handle(
  startAutoPayCall,
  async (context, patient, {planId, terms}) => {
    await requireConsents(context, patient.id, REQUIRED_CONSENTS);
    await changePlan(context, planId, async (plan, _, batch) => {
      sideIn(plan, patient.id);
      if (plan.status !== 'active') {
        throw new Refusal('planNotActive');
      }
      const saved = await readSavedCard(context, patient.id);
      if (!saved.data()?.card) {
        throw new Refusal('savedCardChanged');
      }
      if (plan.autoPay) {
        return null;
      }
      requireUnchanged(batch, saved, 'customerRef');
      return withAutoPay(plan, consentTo(context, terms));
    });
    return null;
  },
);

export const endAutoPay = handle(
  endAutoPayCall,
  async (context, patient, {planId}) => {
    await changePlan(context, planId, plan => {
      sideIn(plan, patient.id);
      return plan.autoPay ? {...plan, autoPay: null} : null;
    });
    return null;
  },
);
