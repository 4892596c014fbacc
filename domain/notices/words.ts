import {formatDate, formatTime, zoneCity} from '../core/formatTime';
import type {Language} from '../core/language';
import {localDate} from '../core/time';
import type {NoticeContent, NoticeKind} from './notice';
import {en} from './text/en';
import {es} from './text/es';
import {pt} from './text/pt';

export interface NoticeWords {
  title: string;
  body: string;
}

/** Others may see a lock screen or an inbox, so these name no person, no amount and no kind of care. */
const WORDS: Record<Language, Record<NoticeKind, NoticeWords>> = {es, en, pt};

interface Reader {
  language: Language;
  timezone: string;
}

function spellOut(
  instant: number,
  sentAt: number,
  {language, timezone}: Reader,
): string {
  const date = formatDate(
    localDate(instant, timezone),
    'long',
    language,
    localDate(sentAt, timezone),
  );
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
  {kind, params, createdAt}: NoticeContent & {createdAt: number},
  reader: Reader,
): NoticeWords {
  const {title, body} = WORDS[reader.language][kind];
  if ('startAt' in params) {
    const when = ('chargeAt' in params && params.chargeAt) || params.startAt;
    return {
      title,
      body: body.replace('{when}', spellOut(when, createdAt, reader)),
    };
  }
  return {
    title,
    body: 'days' in params ? body.replace('{days}', `${params.days}`) : body,
  };
}

/** A newer server can send a kind that this version of the app has no words for. */
export const hasWords = ({kind}: NoticeContent): boolean => kind in WORDS.es;
