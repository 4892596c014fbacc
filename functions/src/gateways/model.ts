import {z} from 'zod';
import type {ModelGateway} from '../core/gateways';
import type {Settings} from '../core/settings';

const choice = z.object({message: z.object({content: z.string()})});
const completion = z.object({choices: z.tuple([choice], choice)});

/** Servers word their errors in OpenAI's shape or not at all. The message is left out, since it can quote the request. */
async function refusalIn(response: Response): Promise<Error> {
  const {error} = Object(await response.json().catch(() => null));
  const {type, code, param} = Object(error);
  return Object.assign(new Error('The model server refused'), {
    type,
    code,
    param,
    status: response.status,
    requestId: response.headers.get('x-request-id'),
  });
}

/** Speaks the chat-completions protocol, as llama.cpp, vLLM and Ollama do. */
export const chatCompletions = ({
  ASSISTANT_URL,
  ASSISTANT_MODEL,
  ASSISTANT_KEY,
}: Settings): ModelGateway => ({
  async ask({name, instructions, turns, answer, timeoutMs}) {
    const schema = z.toJSONSchema(answer);
    const response = await fetch(
      `${ASSISTANT_URL.replace(/\/$/, '')}/chat/completions`,
      {
        method: 'POST',
        signal: AbortSignal.timeout(timeoutMs),
        // A patient's words go to the address in settings and no further.
        redirect: 'error',
        headers: {
          'content-type': 'application/json',
          ...(ASSISTANT_KEY && {authorization: `Bearer ${ASSISTANT_KEY}`}),
        },
        body: JSON.stringify({
          model: ASSISTANT_MODEL,
          temperature: 0.4,
          max_tokens: 600,
          response_format: {type: 'json_schema', json_schema: {name, schema}},
          messages: [
            // Some servers enforce the schema without ever showing it to the model.
            {
              role: 'system',
              content: `${instructions}\n\nAnswer with one JSON object of this schema, and nothing else:\n${JSON.stringify(schema)}`,
            },
            ...turns.map(({role, text}) => ({role, content: text})),
          ],
        }),
      },
    );
    if (!response.ok) {
      throw await refusalIn(response);
    }
    const [{message}] = completion.parse(await response.json()).choices;
    return answer.parse(JSON.parse(message.content));
  },
});
