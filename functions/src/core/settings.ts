import {z} from 'zod';
import {marketSettings} from '../../../domain/core/market';
import {operatorSettings} from '../../../domain/core/operator';
import {
  isLoopback,
  percentage,
  secureUrl,
  wholeNumber,
} from '../../../domain/core/settings';
import {SECOND} from '../../../domain/core/time';

/** Under the minute that a function may run. */
const wait = wholeNumber(1, 50 * SECOND);

const required = z.string().min(1);

const commaSeparated = (text: string) => text.split(/\s*,\s*/);

/** 32 random bytes in base64. */
const serverKey = z.string().regex(/^[A-Za-z0-9+/]{43}=$/);

/** TLS from the first byte, or a STARTTLS that cannot be skipped. The query's options outrank the scheme. */
const smtpUrl = z.url({protocol: /^smtps?$/, abort: true}).refine(text => {
  const address = new URL(text);
  const options = address.searchParams;
  return (
    (address.protocol === 'smtps:' && !options.has('secure')) ||
    options.get('requireTLS') === 'true' ||
    isLoopback(address)
  );
});

export const settingsSchema = z.object({
  /** For what the server itself must be able to read. During a rotation there are several: the first encrypts, and any opens. */
  SERVER_KEY: z
    .string()
    .transform(commaSeparated)
    .pipe(z.tuple([serverKey], serverKey)),
  STRIPE_SECRET_KEY: required,
  STRIPE_WEBHOOK_SECRET: required,
  STRIPE_API_URL: secureUrl.default('https://api.stripe.com'),
  PLATFORM_FEE_PERCENT: percentage.default(15),
  /** How long after its session a share waits, so that a problem can be reported before it is paid. */
  PAYOUT_DELAY_HOURS: wholeNumber(0, 720).default(72),
  ...marketSettings,
  GOOGLE_WEB_CLIENT_ID: required,
  GOOGLE_CLIENT_SECRET: required,
  GOOGLE_CALENDAR_URL: secureUrl.default('https://www.googleapis.com'),
  GOOGLE_TOKEN_URL: secureUrl.default('https://oauth2.googleapis.com/token'),
  GOOGLE_REVOKE_URL: secureUrl.default('https://oauth2.googleapis.com/revoke'),
  SMTP_URL: smtpUrl,
  MAIL_FROM: required,
  /** Separated by commas. With `none`, a call connects only where the two networks allow a direct path. */
  TURN_URLS: z
    .string()
    .transform(text => (text === 'none' ? [] : commaSeparated(text)))
    .pipe(
      z.array(z.string().regex(/^turns?:[^\s/?]+(\?transport=(udp|tcp))?$/)),
    ),
  TURN_SECRET: z.string().min(16),
  /** Where there is a relay, sends every call through it, so that neither person learns the other's IP address. */
  TURN_RELAY_ONLY: z.stringbool().default(true),
  /** The part before `/chat/completions`, which usually ends in `/v1`. */
  ASSISTANT_URL: secureUrl,
  ASSISTANT_MODEL: z.string().min(1),
  ASSISTANT_KEY: z.string().optional(),
  ASSISTANT_REPLY_WAIT_MS: wait.default(30 * SECOND),
  ASSISTANT_MATCH_WAIT_MS: wait.default(4 * SECOND),
  ...operatorSettings,
  APP_STORE_URL: secureUrl,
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
