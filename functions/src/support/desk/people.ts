import type {Participant} from '../../../../domain/support/desk/caseFile';
import {isStaff} from '../../../../domain/core/role';
import {
  isAnonymous,
  personOf,
  type CaseParty,
  type SupportCase,
} from '../../../../domain/support/cases/supportCase';
import {users} from '../../collections';
import {isSuspended} from '../../core/accountStatus';
import type {Context} from '../../core/context';
import {readDocument} from '../../core/readDocument';

/** A patient or a therapist. Any other id reads as an account that has gone. */
export async function readPerson(
  {db}: Context,
  id: string,
): Promise<Participant> {
  const user = (await readDocument(users(db).doc(id))).data();
  if (!user || isStaff(user.role)) {
    return 'purged';
  }
  const {role, displayName, email, country, language, createdAt} = user;
  const suspended = role === 'therapist' && (await isSuspended(db, id));
  const inUse = suspended ? 'suspended' : 'active';
  const accountStatus = user.deletedAt ? 'closed' : inUse;
  return {
    id,
    role,
    displayName,
    email,
    country,
    language,
    createdAt,
    accountStatus,
  };
}

export async function readParticipant(
  context: Context,
  found: SupportCase,
  party: CaseParty,
): Promise<Participant> {
  const id = personOf(found, party);
  if (isAnonymous(found)) {
    return 'unnamed';
  }
  return id ? readPerson(context, id) : 'visitor';
}
