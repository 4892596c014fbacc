import type {HttpsFunction} from 'firebase-functions/https';
import {
  LANGUAGES,
  languageOf,
  languageSchema,
} from '../../../domain/core/language';
import {readInvitationCode} from '../../../domain/record/patients/invitationCode';
import type {Settings} from '../core/settings';
import {deletionPage} from './deletionPage';
import {invitationPage} from './invitationPage';
import {layout} from './layout';
import {WORDS, type Words} from './words';

const HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  // An invitation's address holds its code.
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
  Vary: 'Accept-Language',
};

function pageAt(path: string, words: Words, settings: Settings) {
  if (/\/delete-account\/?$/.test(path)) {
    return deletionPage(words, settings);
  }
  const reading = readInvitationCode(path);
  return 'code' in reading
    ? invitationPage(words, settings, reading.code)
    : null;
}

/** The public pages, in the language that the address names, or else the browser's. */
export function servePage(
  settings: Settings,
  ...[request, response]: Parameters<HttpsFunction>
): void {
  const language =
    languageSchema.safeParse(request.query.lang).data ??
    languageOf(request.acceptsLanguages(...LANGUAGES) || '');
  const words = WORDS[language];
  const page = pageAt(request.path, words, settings);
  response
    .status(page ? 200 : 404)
    .set(HEADERS)
    .send(layout(page ?? words.missing, language, settings));
}
