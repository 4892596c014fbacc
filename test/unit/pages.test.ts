import {devSettings} from '../../dev/settings';
import {LANGUAGES} from '../../domain/core/language';
import {deletionPage} from '../../functions/src/pages/deletionPage';
import {layout} from '../../functions/src/pages/layout';
import {WORDS} from '../../functions/src/pages/words';
import {invitations, privacy, settings} from '../../src/i18n/text';

test('a setting stays text, in an attribute too', () => {
  const hostile = {
    ...devSettings({standIns: 1, smtp: 2}),
    OPERATOR_NAME: 'Paz & <b>Hijos</b>',
    TERMS_URL: 'https://amaina.example/"onclick="x',
  };

  const page = layout(deletionPage(WORDS.es, hostile), 'es', hostile);

  expect(page).toContain('Paz &#38; &#60;b&#62;Hijos');
  expect(page).not.toMatch(/<b>|"onclick/);
});

test.each(LANGUAGES)('the pages in %s use the app’s own labels', language => {
  const {deletion, invitation} = WORDS[language];

  expect(deletion.steps[1]).toContain(settings[language].title);
  expect(deletion.steps[2]).toContain(privacy[language].delete.title);
  expect(invitation.install).toContain(invitations[language].have);
});
