import {LANGUAGES, type Language} from '../../../domain/core/language';
import type {Settings} from '../core/settings';
import {html, type Html} from './html';
import {STYLE} from './style';
import {WORDS} from './words';

export interface Page {
  title: string;
  intro: string;
  body?: Html;
}

export function layout(
  {title, intro, body}: Page,
  language: Language,
  settings: Settings,
): string {
  const words = WORDS[language];
  const languages = LANGUAGES.map(
    other =>
      html`<a
        href="?lang=${other}"
        lang="${other}"
        aria-current="${String(other === language)}"
        >${WORDS[other].language}</a
      >`,
  );

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${{markup: STYLE}}
        </style>
      </head>
      <body>
        <header><p>amaina</p></header>
        <main>
          <h1>${title}</h1>
          <p>${intro}</p>
          ${body ?? ''}
        </main>
        <footer>
          <p>${words.runBy} ${settings.OPERATOR_NAME}</p>
          <a href="${settings.PRIVACY_POLICY_URL}">${words.privacyPolicy}</a>
          <a href="${settings.TERMS_URL}">${words.terms}</a>
          <nav>${languages}</nav>
        </footer>
      </body>
    </html>`.markup;
}
