import {settingsSchema, type Settings} from '../functions/src/core/settings';
import {HOST, type Ports} from './addresses';
import {modelSettings} from './modelSettings';
import {SAMPLE_OPERATOR} from './operator';
import {parseSettings} from '../domain/core/settings';

export const GOOGLE_CLIENT = {id: 'development', secret: 'development only'};

/** Points the server's real adapters at the stand-ins. */
export const devSettings = (
  ports: Pick<Ports, 'standIns' | 'smtp'>,
): Settings =>
  parseSettings(settingsSchema, {
    SERVER_KEY: Buffer.alloc(32, 'development only').toString('base64'),
    // The stand-in plays a live account, since test money is never paid out.
    STRIPE_SECRET_KEY: 'sk_live_standIn',
    STRIPE_WEBHOOK_SECRET: 'whsec_development',
    STRIPE_API_URL: `http://${HOST}:${ports.standIns}`,
    GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT.id,
    GOOGLE_CLIENT_SECRET: GOOGLE_CLIENT.secret,
    GOOGLE_CALENDAR_URL: `http://${HOST}:${ports.standIns}`,
    GOOGLE_TOKEN_URL: `http://${HOST}:${ports.standIns}/google/oauth/token`,
    GOOGLE_REVOKE_URL: `http://${HOST}:${ports.standIns}/google/oauth/revoke`,
    ...modelSettings(ports.standIns, process.env.AMAINA_MODEL),
    SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
    MAIL_FROM: 'Amaina <hola@amaina.example>',
    // Two browsers on one machine need no relay. `npm run test:relay` names one.
    TURN_URLS: process.env.AMAINA_RELAY ?? 'none',
    TURN_SECRET: 'development-only-relay',
    OPERATOR_NAME: SAMPLE_OPERATOR.name,
    OPERATOR_EMAIL: SAMPLE_OPERATOR.email,
    PRIVACY_POLICY_URL: SAMPLE_OPERATOR.privacyPolicyUrl,
    TERMS_URL: SAMPLE_OPERATOR.termsUrl,
    APP_STORE_URL: 'https://amaina.example/app-store',
  });
