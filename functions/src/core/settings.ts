import {z} from 'zod';
import {parseSettings} from '../../../domain/core/settings';
import {assistantSettings} from '../assistant/settings';
import {turnSettings} from '../call/settings';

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
  ...turnSettings,
  ...assistantSettings,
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

export const readSettings = (environment: object): Settings =>
  parseSettings(settingsSchema, environment);
