import {HOST, PROJECT_ID} from '../../dev/addresses';
import {FUNCTIONS_REGION} from '../../domain/core/serverCall';
import {expect, test} from '../support/browser';
import {ports} from '../support/environment';

const PAGES = `http://${HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/pages`;
const CODE = 'CRGG-NQP6-M47S';

test.use({locale: 'pt-BR'});

test('the public pages speak the browser’s language, lead into the app and say how to be deleted', async ({
  page,
}) => {
  const link = name => page.getByRole('link', {name});
  const title = page.getByRole('heading', {level: 1});

  await page.goto(`${PAGES}/invite/${CODE.toLowerCase()}.?fbclid=1`);
  await expect(link('Abrir no app')).toHaveAttribute(
    'href',
    `amaina://invite/${CODE}`,
  );
  await link('English').click();
  await expect(title).toHaveText('You have an invitation to Amaina');
  await expect(page.getByText(CODE)).toBeVisible();

  await page.goto(`${PAGES}/delete-account?lang=es`);
  await expect(title).toHaveText('Eliminar tu cuenta de Amaina');
  await expect(link('ayuda@amaina.example')).toHaveAttribute(
    'href',
    /^mailto:/,
  );

  const cut = await page.goto(`${PAGES}/invite/CRGG-<b>?lang=<b>`);
  expect(cut.status()).toBe(404);
  expect(await cut.text()).not.toContain('<b>');
  await expect(title).toHaveText('Este link não funciona');
});
