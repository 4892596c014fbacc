import type {z} from 'zod';
import type {User} from '../../../../domain/account/user';
import {decideCaseCall} from '../../../../domain/support/desk/calls';
import {messageCountOf} from '../../../../domain/support/desk/caseFile';
import {movesMoney} from '../../../../domain/payments/earnings/remedy';
import {Refusal} from '../../../../domain/refusal';
import {bookingIdOf} from '../../../../domain/support/cases/supportCase';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {sendOwedRefund} from '../../payments/charges/settlePayment';
import {closeCase} from '../cases/closeCase';
import {decryptText, requireCase, type CaseSnapshot} from '../cases/storedCase';
import {auditCase} from './auditCase';

type Decision = z.output<typeof decideCaseCall.input>;

const record = (context: Context, agent: User, decision: Decision) => {
  const {caseId, outcome, remedy, reason, reply, seenMessages} = decision;
  const staff = {id: agent.id, name: agent.displayName};
  return closeCase(
    context,
    caseId,
    {staff, outcome, remedy, note: reason, reply},
    async (batch, {found}) => {
      if (messageCountOf(found) > seenMessages) {
        throw new Refusal('caseChanged');
      }
      const details =
        remedy && movesMoney(remedy)
          ? {caseId, paymentId: bookingIdOf(found), remedy}
          : {caseId, outcome};
      await auditCase(
        context,
        agent,
        found,
        {action: 'caseDecided', details},
        batch,
      );
    },
  );
};

/** Whether this very decision closed the case, and only its answer was lost. */
function isRepeat(
  context: Context,
  agent: User,
  {found: {decidedBy, result, encryptedNote}, ref}: CaseSnapshot,
  {outcome, remedy, reason}: Decision,
) {
  const hasSameResult =
    result?.outcome === 'remedied'
      ? result.refundMinor === remedy?.refundMinor &&
        result.coverMinor === remedy.coverMinor
      : result?.outcome === outcome && !(remedy && movesMoney(remedy));
  return (
    decidedBy?.id === agent.id &&
    hasSameResult &&
    decryptText(context, ref, encryptedNote) === reason
  );
}

/** A refund is stored as owed together with the decision, so `sweepPayments` sends it after a crash. */
export const decideCase = handle(
  decideCaseCall,
  async (context, agent, decision) => {
    const {caseId, remedy} = decision;
    await record(context, agent, decision).catch(async failure => {
      const snapshot = await requireCase(context, caseId);
      if (!isRepeat(context, agent, snapshot, decision)) {
        throw failure;
      }
    });
    const paymentId =
      remedy && bookingIdOf((await requireCase(context, caseId)).found);
    if (paymentId) {
      await sendOwedRefund(context, paymentId);
    }
    return null;
  },
);
