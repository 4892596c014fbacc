import {z} from 'zod';

export const turnSettings = {
  /** Separated by commas. With `none`, a call connects only where the two networks allow a direct path. */
  TURN_URLS: z
    .string()
    .trim()
    .transform(text => (text === 'none' ? [] : text.split(/\s*,\s*/)))
    .pipe(
      z.array(z.string().regex(/^turns?:[^\s/?]+(\?transport=(udp|tcp))?$/)),
    ),
  TURN_SECRET: z.string().min(16),
  /** Where there is a relay, sends every call through it, so that neither person learns the other's IP address. */
  TURN_RELAY_ONLY: z.stringbool().default(true),
};
