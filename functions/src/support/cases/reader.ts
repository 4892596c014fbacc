import {createHash} from 'node:crypto';
import type {User} from '../../../../domain/account/user';
import type {Side} from '../../../../domain/booking/booking';
import {Refusal} from '../../../../domain/refusal';
import {partyOf} from '../../../../domain/support/cases/ownCase';
import type {Context} from '../../core/context';
import {findCase} from './storedCase';

/** Someone who has cases of their own: an account, or a visitor's phone. */
export interface Reader {
  /** As `shownTo` lists them. */
  id: string;
  userId: string | null;
  side: Side | null;
}

export const accountReader = ({id, role}: User): Reader => ({
  id,
  userId: id,
  side: role === 'therapist' ? 'therapist' : 'patient',
});

/** The secret is random, so a plain hash hides it, and outlasts a change of the server's key. */
export const visitorReader = (secret: string): Reader => ({
  id: `visitor:${createHash('sha256').update(secret).digest('hex')}`,
  userId: null,
  side: null,
});

/** Someone else's case is refused just as one that does not exist. */
export async function requireOwnCase(
  context: Context,
  reader: Reader,
  caseId: string,
) {
  const snapshot = await findCase(context, caseId);
  const party = snapshot && partyOf(snapshot.found, reader.id);
  if (!snapshot || !party) {
    throw new Refusal('notFound');
  }
  return {...snapshot, party};
}
