import {
  CODE_MINUTES,
  spellSignInCode,
} from '../../../domain/account/signInCode';
import type {Language} from '../../../domain/core/language';
import type {Mail} from '../core/gateways';

const WORDS = {
  es: (code: string) => ({
    subject: 'Tu código para entrar en Amaina',
    text: `Escribe este código en la app:\n\n${code}\n\nSirve una sola vez y vence en ${CODE_MINUTES} minutos. No se lo des a nadie: Amaina nunca te lo pedirá por teléfono ni por mensaje.\n\nSi no lo pediste tú, no tienes que hacer nada.`,
  }),
  en: (code: string) => ({
    subject: 'Your code to sign in to Amaina',
    text: `Enter this code in the app:\n\n${code}\n\nIt works once and expires in ${CODE_MINUTES} minutes. Give it to no one: Amaina will never ask for it by phone or message.\n\nIf you didn’t ask for it, there is nothing you need to do.`,
  }),
  pt: (code: string) => ({
    subject: 'Seu código para entrar na Amaina',
    text: `Digite este código no app:\n\n${code}\n\nEle vale uma única vez e vence em ${CODE_MINUTES} minutos. Não o passe a ninguém: a Amaina nunca vai pedi-lo por telefone ou mensagem.\n\nSe não foi você quem pediu, não precisa fazer nada.`,
  }),
};

export const signInCodeMail = (
  to: string,
  code: string,
  language: Language,
): Mail => ({to, ...WORDS[language](spellSignInCode(code))});
