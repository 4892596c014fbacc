import type {User} from '../../../../domain/account/user';
import {
  giveCaseBackCall,
  takeCaseCall,
} from '../../../../domain/support/desk/calls';
import {Refusal} from '../../../../domain/refusal';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {requireCase} from '../cases/storedCase';
import {auditCase} from './auditCase';

export const takenNowBy = ({now}: Context, {id, displayName}: User) => ({
  takenBy: {id, name: displayName, at: now()},
});

/** Taking a case tells the others who is on it. It locks nobody out, so an absent colleague holds nothing up. */
export const takeCase = handle(
  takeCaseCall,
  (context, agent, {caseId, holderId}) =>
    retryOnConflict(async () => {
      const {found, ref, unchanged} = await requireCase(context, caseId);
      const fromId = found.takenBy?.id ?? null;
      if (found.status === 'closed') {
        throw new Refusal('caseClosed');
      }
      if (fromId === agent.id) {
        return null;
      }
      if (fromId && fromId !== holderId) {
        throw new Refusal('caseTaken');
      }
      const batch = context.db
        .batch()
        .update(ref, takenNowBy(context, agent), unchanged);
      await auditCase(
        context,
        agent,
        found,
        {action: 'caseTaken', details: {caseId, fromId}},
        batch,
      );
      await batch.commit();
      return null;
    }),
);

export const giveCaseBack = handle(
  giveCaseBackCall,
  (context, agent, {caseId}) =>
    retryOnConflict(async () => {
      const {found, ref, unchanged} = await requireCase(context, caseId);
      if (found.status === 'open' && found.takenBy?.id === agent.id) {
        const batch = context.db
          .batch()
          .update(ref, {takenBy: null}, unchanged);
        await auditCase(
          context,
          agent,
          found,
          {action: 'caseGivenBack', details: {caseId}},
          batch,
        );
        await batch.commit();
      }
      return null;
    }),
);
