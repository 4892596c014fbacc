import {z} from 'zod';
import {
  REPLIES_PER_HOUR,
  TURN_MAX,
  assistantReplyCall,
  crisisReply,
  type Turn,
} from '../../../domain/assistant/chat';
import {detectCrisis} from '../../../domain/safety/detection/detectCrisis';
import {Refusal} from '../../../domain/refusal';
import {requireConsents} from '../account/consents';
import {handle} from '../core/endpoint';
import {logFailure} from '../core/log';
import {countCall} from '../core/rateLimit';
import {anonymise} from './anonymise';
import {chatInstructions} from './instructions';

/** A raised flag counts even when the text beside it is of no use. */
export const replySchema = z
  .object({crisisFlag: z.boolean(), text: z.string().trim().catch('')})
  .refine(
    ({crisisFlag, text}) =>
      crisisFlag || (text !== '' && text.length <= TURN_MAX),
  );

/** Many chat templates refuse turns that do not start with the user's and then alternate. */
function alternating(turns: Turn[]): Turn[] {
  const merged: Turn[] = [];
  for (const turn of turns) {
    const last = merged.at(-1);
    if (last?.role === turn.role) {
      last.text += `\n\n${turn.text}`;
    } else if (last || turn.role === 'user') {
      merged.push({...turn});
    }
  }
  return merged;
}

export const assistantReply = handle(
  assistantReplyCall,
  async (context, patient, input) => {
    const {language} = input;
    const turns = alternating(input.turns);
    if (detectCrisis(turns.at(-1)?.text ?? '')) {
      return crisisReply(language);
    }
    await requireConsents(context, patient.id, ['assistant']);
    await countCall(
      context,
      {
        ...assistantReplyCall,
        name: 'assistantModel',
        hourlyLimit: REPLIES_PER_HOUR,
      },
      patient.id,
    );

    try {
      const reply = await context.model.ask({
        name: 'reply',
        instructions: chatInstructions(language),
        turns: turns.map(({role, text}) => ({
          role,
          text: anonymise(text, patient),
        })),
        answer: replySchema,
        timeoutMs: context.settings.ASSISTANT_REPLY_WAIT_MS,
      });
      return reply.crisisFlag ? crisisReply(language) : reply;
    } catch (failure) {
      logFailure('assistantReply', failure);
      throw new Refusal('assistantUnavailable');
    }
  },
);
