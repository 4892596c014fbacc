import {z} from 'zod';
import {SECOND} from '../../../domain/core/time';

/** Under the minute that a function may run. */
const wait = z.coerce
  .number()
  .int()
  .min(1)
  .max(50 * SECOND);

const required = z.string().min(1);

export const settingsSchema = z.object({
  /** 32 random bytes in base64. It encrypts what the server itself must be able to read. */
  SERVER_KEY: z.base64().length(44),
  STRIPE_SECRET_KEY: required,
  STRIPE_WEBHOOK_SECRET: required,
  STRIPE_API_URL: z.url().default('https://api.stripe.com'),
  PLATFORM_FEE_PERCENT: z.coerce.number().min(0).max(100).default(15),
  GOOGLE_WEB_CLIENT_ID: required,
  GOOGLE_CLIENT_SECRET: required,
  GOOGLE_CALENDAR_URL: z.url().default('https://www.googleapis.com'),
  GOOGLE_TOKEN_URL: z.url().default('https://oauth2.googleapis.com/token'),
  GOOGLE_REVOKE_URL: z.url().default('https://oauth2.googleapis.com/revoke'),
  SMTP_URL: z.url(),
  MAIL_FROM: required,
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
  /** The part before `/chat/completions`, which usually ends in `/v1`. */
  ASSISTANT_URL: z.url({protocol: /^https?$/}),
  ASSISTANT_MODEL: z.string().min(1),
  ASSISTANT_KEY: z.string().optional(),
  ASSISTANT_REPLY_WAIT_MS: wait.default(30 * SECOND),
  ASSISTANT_MATCH_WAIT_MS: wait.default(4 * SECOND),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Kept in Secret Manager. The other settings come from `functions/.env`. */
export const SECRET_SETTINGS: (keyof Settings)[] = [
  'SERVER_KEY',
  'TURN_SECRET',
  'STRIPE_SECRET_KEY',
  'STRIPE_WEBHOOK_SECRET',
  'GOOGLE_CLIENT_SECRET',
  'SMTP_URL',
  'ASSISTANT_KEY',
];
