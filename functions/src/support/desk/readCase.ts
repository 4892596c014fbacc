import {readCaseCall} from '../../../../domain/support/desk/calls';
import type {CaseSide} from '../../../../domain/support/desk/caseFile';
import {
  bookingIdOf,
  canWriteTo,
  isShownTo,
  type CaseParty,
  type SupportCase,
} from '../../../../domain/support/cases/supportCase';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {readConversation} from '../cases/messages';
import {decryptText, requireCase} from '../cases/storedCase';
import {auditCase} from './auditCase';
import {readSessionOverview, readTransferFacts} from './facts';
import {readParticipant} from './people';
import {otherCasesOf, readCaseRow} from './rows';

async function readSide(
  context: Context,
  found: SupportCase,
  party: CaseParty,
): Promise<CaseSide> {
  const [who, messages] = await Promise.all([
    readParticipant(context, found, party),
    readConversation(context, found.id, party),
  ]);
  return {
    who,
    isTold: isShownTo(found, party),
    canWrite: who !== 'purged' && canWriteTo(found, party),
    // `who` alone says whose they are.
    messages: messages.map(message => ({...message, userId: null})),
  };
}

export const readCase = handle(
  readCaseCall,
  async (context, agent, {caseId}) => {
    const {found, ref} = await requireCase(context, caseId);
    // First, so that nothing is read that the log does not know of.
    await auditCase(context, agent, found, {
      action: 'caseRead',
      details: {caseId},
    });
    const {userId, aboutId} = found;
    const bookingId = bookingIdOf(found);
    const [row, opener, other, session, payouts, cases] = await Promise.all([
      readCaseRow(context, found),
      readSide(context, found, 'opener'),
      aboutId ? readSide(context, found, 'other') : null,
      bookingId ? readSessionOverview(context, bookingId) : null,
      found.kind === 'bouncedTransfer' && userId
        ? readTransferFacts(context, userId, found.payoutId)
        : null,
      otherCasesOf(context, found),
    ]);
    return {
      ...row,
      decidedBy: found.decidedBy ?? null,
      text: decryptText(context, ref, found.encryptedText),
      note: decryptText(context, ref, found.encryptedNote),
      sides: {opener, ...(other && {other})},
      session,
      payouts,
      otherCases: cases,
    };
  },
);
