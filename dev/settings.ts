import {readSettings, type Settings} from '../functions/src/core/settings';
import {HOST, type Ports} from './addresses';

/** Points the server's real adapters at the stand-ins. */
export const devSettings = (
  ports: Pick<Ports, 'standIns' | 'smtp'>,
): Settings =>
  readSettings({
    SERVER_KEY: Buffer.alloc(32, 'development only').toString('base64'),
    STRIPE_SECRET_KEY: 'sk_test_development',
    STRIPE_WEBHOOK_SECRET: 'whsec_development',
    STRIPE_API_URL: `http://${HOST}:${ports.standIns}`,
    SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
    MAIL_FROM: 'Amaina <hola@amaina.example>',
  });
