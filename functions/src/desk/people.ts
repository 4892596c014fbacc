import type {Participant} from '../../../domain/desk/caseFile';
import {isStaff} from '../../../domain/core/role';
import {
  personOf,
  type CaseParty,
  type SupportCase,
} from '../../../domain/support/supportCase';
import {users} from '../collections';
import {isSuspended} from '../core/accountStatus';
import type {Context} from '../core/context';
import {readDocument} from '../core/readDocument';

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
  const standing = user.deletedAt ? 'closed' : inUse;
  return {id, role, displayName, email, country, language, createdAt, standing};
}

/** A flagged reply can repeat what its patient told the assistant, so staff never learn whose it is. */
export const isAnonymous = ({kind}: SupportCase): boolean =>
  kind === 'flaggedReply';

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
