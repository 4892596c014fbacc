import {otherParty, sideOf} from '../../../../domain/booking/booking';
import {startCaseCall} from '../../../../domain/support/desk/calls';
import {isPerson} from '../../../../domain/support/desk/caseFile';
import {Refusal} from '../../../../domain/refusal';
import type {SystemSubject} from '../../../../domain/support/cases/supportCase';
import {bookings, supportCases} from '../../collections';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {caseIdOf, draftCase} from '../cases/openCase';
import {findCase} from '../cases/storedCase';
import {auditCase} from './auditCase';
import {readPerson} from './people';
import {takenNowBy} from './takeCase';

/** A session outlives its people's accounts, and can still be refunded. */
async function subjectOf(
  context: Context,
  personId: string,
  bookingId?: string,
): Promise<SystemSubject> {
  if (bookingId) {
    const booking = (await bookings(context.db).doc(bookingId).get()).data();
    if (booking && booking.status !== 'held' && sideOf(booking, personId)) {
      const aboutId = otherParty(booking, personId).id;
      return {kind: 'review', reason: null, aboutId, bookingId};
    }
  } else if (isPerson(await readPerson(context, personId))) {
    return {kind: 'outreach', reason: null, aboutId: null};
  }
  throw new Refusal('notFound');
}

/** Staff act on a look-up through a case, so that every refund and message has one record and one set of checks. */
export const startCase = handle(
  startCaseCall,
  async (context, agent, {requestId, personId: userId, bookingId}) => {
    const subject = await subjectOf(context, userId, bookingId);
    const caseId = caseIdOf(userId, subject.kind, requestId);
    await retryOnConflict(async () => {
      if (await findCase(context, caseId)) {
        return;
      }
      const batch = await draftCase(context, {
        userId,
        occasion: requestId,
        subject,
        text: '',
      });
      batch.update(supportCases(context.db).doc(caseId), {
        ...takenNowBy(context, agent),
        announced: true,
      });
      await auditCase(
        context,
        agent,
        {userId},
        {action: 'caseStarted', details: {caseId}},
        batch,
      );
      await batch.commit();
    });
    return {caseId};
  },
);
