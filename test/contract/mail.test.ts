import {smtpMail} from '../../functions/src/gateways/mail';
import {settingsUnderTest} from './underTest';

const settings = settingsUnderTest(() => ({MAIL_TO: 'contract@example.com'}));

const message = to => ({
  to,
  subject: 'Amaina: sesión, sessão',
  text: 'A contract test sent this.\n.\nÑandú 🌿',
});

test('the server takes several messages from our sender at once, in any alphabet', async () => {
  const mail = smtpMail(settings);
  const sending = [1, 2, 3].map(() => mail.send(message(settings.MAIL_TO)));
  await expect(Promise.all(sending)).resolves.toHaveLength(3);
});

test('a recipient that is no address fails the sending, with the server’s status', async () => {
  const failure = await smtpMail(settings)
    .send(message('nobody'))
    .catch(Object);
  expect(failure.responseCode).toBeGreaterThanOrEqual(500);
});
