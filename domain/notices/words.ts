import {formatDate, formatTime, zoneCity} from '../formatTime';
import type {Language} from '../language';
import {localDate} from '../time';
import type {NoticeContent, NoticeKind} from './notice';

export interface NoticeWords {
  title: string;
  body: string;
}

/** Others may see a lock screen or an inbox, so these name no person, no amount and no kind of care. */
const WORDS: Record<Language, Record<NoticeKind, NoticeWords>> = {
  es: {
    booked: {title: 'Sesión reservada', body: 'Tienes una sesión el {when}.'},
    cancelled: {
      title: 'Sesión cancelada',
      body: 'Se canceló tu sesión del {when}.',
    },
    refunded: {
      title: 'Reembolso enviado',
      body: 'Devolvimos tu pago. Tu banco puede tardar unos días en mostrarlo.',
    },
    refundFailed: {
      title: 'Tu reembolso se retrasó',
      body: 'No pudimos devolverlo a tu tarjeta. Te lo seguimos debiendo.',
    },
    reminderDay: {title: 'Recordatorio de tu sesión', body: 'Es el {when}.'},
    reminderSoon: {
      title: 'Tu sesión está por empezar',
      body: 'Ya puedes entrar. Es el {when}.',
    },
    message: {
      title: 'Tienes un mensaje nuevo',
      body: 'Abre la conversación para leerlo.',
    },
    profileApproved: {
      title: 'Verificamos tus credenciales',
      body: 'La revisión terminó y todo está en orden.',
    },
    profileRejected: {
      title: 'Tu perfil necesita cambios',
      body: 'Mira qué falta y envíalo de nuevo.',
    },
    profileSuspended: {
      title: 'Tu perfil dejó de mostrarse',
      body: 'Puedes ver el motivo en Inicio.',
    },
    profileReinstated: {
      title: 'Tu perfil vuelve a mostrarse',
      body: 'Ya pueden reservar contigo otra vez.',
    },
    lowAvailability: {
      title: 'Te quedaste sin horas libres',
      body: 'Nadie puede reservar contigo en los próximos {days} días. Abre más horas si quieres.',
    },
  },
  en: {
    booked: {title: 'Session booked', body: 'You have a session on {when}.'},
    cancelled: {
      title: 'Session cancelled',
      body: 'Your session on {when} was cancelled.',
    },
    refunded: {
      title: 'Refund sent',
      body: 'We returned your payment. Your bank may take a few days to show it.',
    },
    refundFailed: {
      title: 'Your refund is delayed',
      body: 'We could not return it to your card. We still owe it to you.',
    },
    reminderDay: {
      title: 'A reminder of your session',
      body: 'It is on {when}.',
    },
    reminderSoon: {
      title: 'Your session is about to start',
      body: 'You can join now. It is on {when}.',
    },
    message: {
      title: 'You have a new message',
      body: 'Open the conversation to read it.',
    },
    profileApproved: {
      title: 'Your credentials are verified',
      body: 'The review is over and all is in order.',
    },
    profileRejected: {
      title: 'Your profile needs changes',
      body: 'See what is missing and send it again.',
    },
    profileSuspended: {
      title: 'Your profile is no longer shown',
      body: 'You can see the reason on Home.',
    },
    profileReinstated: {
      title: 'Your profile is shown again',
      body: 'People can book you again.',
    },
    lowAvailability: {
      title: 'You are out of free hours',
      body: 'No one can book you in the next {days} days. Open more hours if you like.',
    },
  },
  pt: {
    booked: {title: 'Sessão agendada', body: 'Você tem uma sessão: {when}.'},
    cancelled: {
      title: 'Sessão cancelada',
      body: 'Sua sessão de {when} foi cancelada.',
    },
    refunded: {
      title: 'Reembolso enviado',
      body: 'Devolvemos seu pagamento. Seu banco pode levar alguns dias para mostrá-lo.',
    },
    refundFailed: {
      title: 'Seu reembolso atrasou',
      body: 'Não conseguimos devolvê-lo ao seu cartão. O valor continua sendo seu.',
    },
    reminderDay: {
      title: 'Lembrete da sua sessão',
      body: 'Está marcada para {when}.',
    },
    reminderSoon: {
      title: 'Sua sessão vai começar',
      body: 'Você já pode entrar. Está marcada para {when}.',
    },
    message: {
      title: 'Você tem uma nova mensagem',
      body: 'Abra a conversa para ler.',
    },
    profileApproved: {
      title: 'Verificamos suas credenciais',
      body: 'A análise terminou e está tudo certo.',
    },
    profileRejected: {
      title: 'Seu perfil precisa de ajustes',
      body: 'Veja o que falta e envie de novo.',
    },
    profileSuspended: {
      title: 'Seu perfil deixou de aparecer',
      body: 'Você pode ver o motivo no Início.',
    },
    profileReinstated: {
      title: 'Seu perfil voltou a aparecer',
      body: 'Já podem agendar com você de novo.',
    },
    lowAvailability: {
      title: 'Seus horários livres acabaram',
      body: 'Ninguém pode agendar com você nos próximos {days} dias. Abra mais horários se quiser.',
    },
  },
};

interface Reader {
  language: Language;
  timezone: string;
}

function spellOut(instant: number, {language, timezone}: Reader): string {
  const date = formatDate(localDate(instant, timezone), 'long', language);
  const time = formatTime(instant, timezone);
  const city = zoneCity(timezone, language);
  return {
    es: `${date}, a las ${time} (hora de ${city})`,
    en: `${date}, at ${time} (${city} time)`,
    pt: `${date}, às ${time} (horário de ${city})`,
  }[language];
}

/** A notice's words, for the tray, the inbox and e-mail alike. */
export function describeNotice(
  {kind, params}: NoticeContent,
  reader: Reader,
): NoticeWords {
  const {title, body} = WORDS[reader.language][kind];
  if ('startAt' in params) {
    return {
      title,
      body: body.replace('{when}', spellOut(params.startAt, reader)),
    };
  }
  return {
    title,
    body: 'days' in params ? body.replace('{days}', `${params.days}`) : body,
  };
}

/** A newer server can send a kind that this version of the app has no words for. */
export const hasWords = ({kind}: NoticeContent): boolean => kind in WORDS.es;
