import {z} from 'zod';
import {SECOND} from '../../../domain/core/time';

/** Under the minute that a function may run. */
const wait = z.coerce
  .number()
  .int()
  .min(1)
  .max(50 * SECOND);

export const assistantSettings = {
  /** The part before `/chat/completions`, which usually ends in `/v1`. */
  ASSISTANT_URL: z.url({protocol: /^https?$/}),
  ASSISTANT_MODEL: z.string().min(1),
  ASSISTANT_KEY: z.string().optional(),
  ASSISTANT_REPLY_WAIT_MS: wait.default(30 * SECOND),
  ASSISTANT_MATCH_WAIT_MS: wait.default(4 * SECOND),
};
