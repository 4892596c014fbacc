import {SECOND} from '../../../domain/core/time';
import type {MailGateway} from '../core/gateways';
import {once} from '../core/once';
import type {Settings} from '../core/settings';

const TIMEOUT = 10 * SECOND;

export function smtpMail({SMTP_URL, MAIL_FROM}: Settings): MailGateway {
  const transport = once(async () =>
    (await import('nodemailer')).createTransport({
      url: SMTP_URL,
      connectionTimeout: TIMEOUT,
      greetingTimeout: TIMEOUT,
      socketTimeout: TIMEOUT,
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
