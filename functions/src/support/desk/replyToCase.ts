import {replyToCaseCall} from '../../../../domain/support/desk/calls';
import {handle} from '../../core/endpoint';
import {addMessage} from '../cases/messages';
import {auditCase} from './auditCase';
import {takenNowBy} from './takeCase';

/** Whoever first writes in a case that nobody has, takes it. */
export const replyToCase = handle(
  replyToCaseCall,
  async (context, agent, {caseId, purpose, ...message}) => {
    const {party} = message;
    const staff = {id: agent.id, name: agent.displayName};
    await addMessage(
      context,
      caseId,
      {...message, staff},
      async (batch, {found, ref}) => {
        if (!found.takenBy) {
          batch.update(ref, takenNowBy(context, agent));
        }
        await auditCase(
          context,
          agent,
          found,
          {action: 'caseReplied', details: {caseId, party, purpose}},
          batch,
        );
      },
    );
    return null;
  },
);
