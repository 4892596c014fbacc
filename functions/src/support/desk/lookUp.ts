import type {User} from '../../../../domain/account/user';
import {SESSION_STATUSES} from '../../../../domain/booking/booking';
import {isPerson} from '../../../../domain/support/desk/caseFile';
import {
  lookUpCall,
  lookUpSessionCall,
  MOST_SESSIONS_FOUND,
  readSearch,
  type FoundPerson,
  type FoundSession,
} from '../../../../domain/support/desk/lookUp';
import {Refusal} from '../../../../domain/refusal';
import {findIdentity} from '../../account/identities';
import {bookings, payments} from '../../collections';
import type {AuditEntry} from '../../collections/documents';
import {audit} from '../../core/auditLog';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {readSessionOverview, readTransferFacts} from './facts';
import {readPerson} from './people';
import {casesOfPeople, casesOfSession} from './rows';

/** Where the log files a look-up that found nothing. What was typed is not kept, since it may be a stranger's address. */
const NOBODY = 'nobody';

async function findSession(
  context: Context,
  bookingId: string,
): Promise<FoundSession | null> {
  const session = await readSessionOverview(context, bookingId);
  if (!session) {
    return null;
  }
  const [patient, therapist, cases] = await Promise.all([
    readPerson(context, session.booking.patientId),
    readPerson(context, session.booking.therapistId),
    casesOfSession(context, bookingId),
  ]);
  return {session, people: {patient, therapist}, cases};
}

async function findByReceipt(context: Context, receiptNumber: string) {
  const {docs} = await payments(context.db)
    .where('receiptNumber', '==', receiptNumber)
    .limit(1)
    .get();
  return docs[0] ? findSession(context, docs[0].id) : null;
}

async function findByEmail(
  context: Context,
  email: string,
): Promise<FoundPerson | null> {
  const identity = await findIdentity(context, email);
  const person = identity && (await readPerson(context, identity.uid));
  if (!isPerson(person)) {
    return null;
  }
  const {id, role} = person;
  const [{docs}, payouts, cases] = await Promise.all([
    bookings(context.db)
      .where(`${role}Id`, '==', id)
      .where('status', 'in', SESSION_STATUSES)
      .orderBy('startAt', 'desc')
      .limit(MOST_SESSIONS_FOUND)
      .get(),
    role === 'therapist' ? readTransferFacts(context, id) : null,
    casesOfPeople(context, [id]),
  ]);
  return {person, sessions: docs.map(stored => stored.data()), payouts, cases};
}

/** Nothing is handed over until the log has it. A session is filed under its patient. */
function auditLookUp(
  context: Context,
  agent: User,
  by: AuditEntry<'lookedUp'>['details']['by'],
  found: FoundPerson | FoundSession | null,
) {
  const booking = found && 'session' in found ? found.session.booking : null;
  const person = found && 'person' in found ? found.person : null;
  return audit(context, {
    action: 'lookedUp',
    actorId: agent.id,
    subjectId: booking?.patientId ?? person?.id ?? NOBODY,
    details: {by, bookingId: booking?.id ?? null},
  });
}

export const lookUp = handle(lookUpCall, async (context, agent, {search}) => {
  const {by, value} = readSearch(search)!;
  const find = by === 'email' ? findByEmail : findByReceipt;
  const found = await find(context, value);
  await auditLookUp(context, agent, by, found);
  return found;
});

export const lookUpSession = handle(
  lookUpSessionCall,
  async (context, agent, {bookingId}) => {
    const found = await findSession(context, bookingId);
    if (!found) {
      throw new Refusal('notFound');
    }
    await auditLookUp(context, agent, 'session', found);
    return found;
  },
);
