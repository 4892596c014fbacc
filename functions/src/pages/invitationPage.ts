import {
  linkTo,
  spellCode,
} from '../../../domain/record/patients/invitationCode';
import type {Settings} from '../core/settings';
import {html} from './html';
import type {Page} from './layout';
import type {Words} from './words';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=app.amaina';

/** It looks nothing up, so neither a messenger's preview nor a guess learns who invites whom. */
export const invitationPage = (
  {invitation: words}: Words,
  {APP_STORE_URL}: Settings,
  code: string,
): Page => ({
  ...words,
  body: html`<a class="button primary" href="${linkTo(code)}">${words.open}</a>
    <section>
      <h2>${words.noApp}</h2>
      <p>${words.install}</p>
      <p class="code" translate="no">${spellCode(code)}</p>
      <div class="row">
        <a class="button" href="${PLAY_STORE_URL}">Google Play</a>
        <a class="button" href="${APP_STORE_URL}">App Store</a>
      </div>
    </section>`,
});
