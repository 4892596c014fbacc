import addressparser from 'nodemailer/lib/addressparser';
import {HOUR, SECOND} from '../../domain/core/time';
import {chatInstructions} from '../../functions/src/assistant/instructions';
import {replySchema} from '../../functions/src/assistant/assistantReply';
import {calendarLinks} from '../../functions/src/collections';
import type {Context} from '../../functions/src/core/context';
import {readConnection} from '../../functions/src/scheduling/calendar/links';
import {Fault, type Check} from './check';

export const mail: Check = {
  name: 'Mail',
  remedy:
    'Check the host, port, user and URL-encoded password in SMTP_URL, and that this server may send as MAIL_FROM.',
  async run(context) {
    const [sender] = addressparser(context.settings.MAIL_FROM, {flatten: true});
    const to = sender?.address ?? '';
    await context.mail.send({
      to,
      subject: 'Amaina can send mail',
      text: 'The doctor command sent this. If it came as spam, check the SPF and DKIM records of its domain.',
    });
    return `a message is on its way to ${to}`;
  },
};

/** Google says whether the API is on only to someone with a token, so this borrows a therapist's. */
async function isCalendarApiOn(context: Context): Promise<boolean | undefined> {
  const [link] = (await calendarLinks(context.db).limit(1).get()).docs;
  const connection = link && (await readConnection(context, link.id));
  if (!connection?.refreshToken) {
    return undefined;
  }
  const account = await context.calendar.open(connection.refreshToken);
  return account
    .listBusy({start: context.now(), end: context.now() + HOUR})
    .then(
      () => true,
      ({type}) => (type === 'accessNotConfigured' ? false : undefined),
    );
}

export const calendar: Check = {
  name: 'Calendar',
  remedy:
    'Copy GOOGLE_WEB_CLIENT_ID and GOOGLE_CLIENT_SECRET from the web client in Google Cloud’s Credentials.',
  async run(context) {
    // Google looks at the code only once it has accepted the client.
    await context.calendar
      .redeem('doctor')
      .catch(
        failure => failure.type === 'invalid_grant' || Promise.reject(failure),
      );
    // Firestore and the key have checks of their own.
    const isOn = await isCalendarApiOn(context).catch(() => undefined);
    if (isOn === false) {
      throw new Fault(
        'The Calendar API is off.',
        'Enable it in Google Cloud’s API library. Linked calendars recover at their next sync.',
      );
    }
    return `Google accepts the client, ${isOn ? 'and its API answers' : 'but trying its API takes a linked calendar'}`;
  },
};

export const model: Check = {
  name: 'Model',
  remedy:
    'Check ASSISTANT_URL, ASSISTANT_MODEL and ASSISTANT_KEY. The server must take a `json_schema` response format, and answer within ASSISTANT_REPLY_WAIT_MS.',
  async run(context) {
    const {settings, now} = context;
    const askedAt = now();
    await context.model.ask({
      name: 'reply',
      instructions: chatInstructions('es'),
      turns: [{role: 'user', text: 'Hola'}],
      answer: replySchema,
      timeoutMs: settings.ASSISTANT_REPLY_WAIT_MS,
    });
    const seconds = ((now() - askedAt) / SECOND).toFixed(1);
    return `${settings.ASSISTANT_MODEL} answered in ${seconds} s`;
  },
};
