import type {WriteBatch} from 'firebase-admin/firestore';
import type {User} from '../../../../domain/account/user';
import type {SupportCase} from '../../../../domain/support/cases/supportCase';
import type {AuditEntry, CaseAction} from '../../collections/documents';
import {audit} from '../../core/auditLog';
import type {Context} from '../../core/context';
import {auditSubjectOf} from '../cases/storedCase';

/** Records what an agent did with a case, under the account of its opener. */
export const auditCase = <Done extends CaseAction>(
  context: Context,
  agent: User,
  found: Pick<SupportCase, 'userId'>,
  event: Pick<AuditEntry<Done>, 'action' | 'details'>,
  batch?: WriteBatch,
): Promise<void> =>
  audit(
    context,
    {...event, actorId: agent.id, subjectId: auditSubjectOf(found)},
    batch,
  );
