import type {Settings} from '../core/settings';
import {html} from './html';
import type {Page} from './layout';
import type {Words} from './words';

const items = (texts: string[]) => texts.map(text => html`<li>${text}</li>`);

export function deletionPage(
  {deletion: words}: Words,
  {OPERATOR_EMAIL}: Settings,
): Page {
  const request = `mailto:${OPERATOR_EMAIL}?subject=${encodeURIComponent(words.title)}`;

  return {
    ...words,
    body: html`<section>
        <h2>${words.inApp}</h2>
        <ol>
          ${items(words.steps)}
        </ol>
      </section>
      <section>
        <h2>${words.byMail}</h2>
        <p>${words.write}</p>
        <a class="button" href="${request}">${OPERATOR_EMAIL}</a>
      </section>
      <section>
        <h2>${words.erased}</h2>
        <ul>
          ${items(words.erasedItems)}
        </ul>
        <h2>${words.kept}</h2>
        <ul>
          ${items(words.keptItems)}
        </ul>
      </section>`,
  };
}
