import {SECOND} from '../../../domain/core/time';
import {once} from '../core/once';
import type {Settings} from '../core/settings';

/** Plain text only, so that a name in it can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  send(mail: Mail): Promise<void>;
}

const PATIENCE = 10 * SECOND;

export function smtpMail({SMTP_URL, MAIL_FROM}: Settings): MailGateway {
  const transport = once(async () =>
    (await import('nodemailer')).createTransport({
      url: SMTP_URL,
      connectionTimeout: PATIENCE,
      greetingTimeout: PATIENCE,
      socketTimeout: PATIENCE,
    }),
  );
  return {
    async send({to, subject, text}) {
      await (
        await transport()
      ).sendMail({from: MAIL_FROM, to: {name: '', address: to}, subject, text});
    },
  };
}
