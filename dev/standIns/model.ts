import express from 'express';
import {z} from 'zod';
import {cannedAdvice, cannedReply, languageAskedFor} from './modelAnswers';
import {faultsMetBy, type StandInOptions} from './core/standIn';

const requestSchema = z.object({
  model: z.string().min(1),
  response_format: z.object({
    type: z.literal('json_schema'),
    json_schema: z.object({
      name: z.enum(['reply', 'matches']),
      schema: z.looseObject({}),
    }),
  }),
  // As strict as the chat templates of Gemma and Mistral.
  messages: z
    .array(z.object({role: z.string(), content: z.string()}))
    .min(2)
    .refine(messages =>
      messages.every(
        ({role}, at) =>
          role === (at === 0 ? 'system' : ['assistant', 'user'][at % 2]),
      ),
    ),
});

/** A chat-completions server with no model: its few canned answers say that they are a stand-in's. */
export function modelStandIn({broken}: StandInOptions) {
  /** For tests in the same process. It is no part of `state`, which is written to disk. */
  const probe: {
    last?: {body: unknown; authorization?: string};
    answer?: object;
  } = {};

  const routes = express.Router();
  routes.post(
    '/model/v1/chat/completions',
    express.json({limit: '1mb'}),
    (request, response) => {
      probe.last = {
        body: request.body,
        authorization: request.get('authorization'),
      };
      const asked = requestSchema.safeParse(request.body).data;
      const latest = asked?.messages.at(-1)?.content ?? '';
      // The model is never told who asks, so only their words tell people apart.
      const faults = faultsMetBy(broken, latest);
      if (!asked || faults.has('modelDown')) {
        response.status(asked ? 503 : 400).json({
          error: asked
            ? {type: 'unavailable_error', message: 'Loading model'}
            : {type: 'invalid_request_error', message: 'Invalid request'},
        });
        return;
      }
      if (faults.has('modelSlow')) {
        return;
      }

      const language = languageAskedFor(asked.messages[0]?.content ?? '');
      const answer =
        asked.response_format.json_schema.name === 'reply'
          ? {
              crisisFlag: faults.has('modelFlagsCrisis'),
              text: cannedReply(latest, language),
            }
          : cannedAdvice(
              JSON.parse(latest),
              language,
              faults.has('modelUnknownId'),
            );
      const json = JSON.stringify(probe.answer ?? answer);
      const cut = faults.has('modelBadJson');
      response.json({
        object: 'chat.completion',
        model: asked.model,
        choices: [
          {
            index: 0,
            message: {
              role: 'assistant',
              content: cut ? json.slice(0, -9) : json,
            },
            finish_reason: cut ? 'length' : 'stop',
          },
        ],
      });
    },
  );

  return {
    state: {},
    probe,
    routes,
    faults: {
      modelDown: 'The assistant’s model is down',
      modelSlow: 'The model takes too long',
      modelBadJson: 'The model answers with broken JSON',
      modelUnknownId: 'The model picks a therapist who was not offered',
      modelFlagsCrisis: 'The model flags every message as a crisis',
    },
  };
}
