import type {User} from '../../../domain/account/user';
import {formatDate} from '../../../domain/core/formatTime';
import {localDate} from '../../../domain/core/time';
import {purgeTimeOf} from '../../../domain/privacy/accountClosure';
import type {Mail} from '../core/gateways';

const WORDS = {
  es: (date: string) => ({
    subject: 'Cerramos tu cuenta de Amaina',
    text: `Tu cuenta está cerrada y la eliminaremos el ${date}.\n\nSi cambias de idea, o si no lo pediste tú, entra en la app antes de ese día y elige «Recuperar mi cuenta».`,
  }),
  en: (date: string) => ({
    subject: 'Your Amaina account is closed',
    text: `Your account is closed and we will delete it on ${date}.\n\nIf you change your mind, or didn’t ask for this, sign in to the app before that day and choose “Restore my account”.`,
  }),
  pt: (date: string) => ({
    subject: 'Sua conta da Amaina foi encerrada',
    text: `Sua conta está encerrada e será excluída em ${date}.\n\nSe mudar de ideia, ou se não foi você quem pediu, entre no app antes desse dia e escolha “Recuperar minha conta”.`,
  }),
};

export const accountClosureMail = (
  {email, language, timezone}: User,
  deletedAt: number,
): Mail => ({
  to: email,
  ...WORDS[language](
    formatDate(
      localDate(purgeTimeOf(deletedAt), timezone),
      'withYear',
      language,
    ),
  ),
});
