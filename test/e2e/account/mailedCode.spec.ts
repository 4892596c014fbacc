import {CODE_MINUTES} from '../../../domain/account/signInCode';
import {MINUTE} from '../../../domain/core/time';
import {sendSignInCode} from '../../../functions/src/account/signInCodes';
import {grantRole} from '../../../functions/src/account/staff';
import {expect, test} from '../../support/browser';
import {openSettings} from '../../support/settings';
import {anotherCodeThan, askForCode, codeIn} from '../../support/signIn';

const newAddress = () => `${crypto.randomUUID()}@example.com`;

test('mailed code signs in', async ({newPhone, server}) => {
  const email = newAddress();
  async function mailCode(to, age = 0) {
    const then = {...server.context, now: () => Date.now() - age};
    await sendSignInCode.run(then, undefined, {email: to, language: 'es'});
    return codeIn(await server.mailTo({email: to}));
  }
  async function comeWithCode(code) {
    const phone = await newPhone();
    await phone.button('Continuar con mi correo').click();
    await phone.field('Correo electrónico').fill(email);
    await phone.button('Ya tengo un código').click();
    await phone.field('Código').fill(code);
    return phone;
  }

  const phone = await comeWithCode(
    await mailCode(email, CODE_MINUTES * MINUTE),
  );
  await expect(phone.text('El código venció')).toBeVisible();
  await phone.button('Enviar otro código').click();
  await expect(phone.text('Te enviamos otro código')).toBeVisible();
  const code = codeIn(await server.mailTo({email}));

  for (const notHers of [anotherCodeThan(code), await mailCode(newAddress())]) {
    await phone.field('Código').clear();
    await expect(phone.text('no es correcto')).toBeHidden();
    await phone.field('Código').fill(notHers);
    await expect(phone.text('no es correcto')).toBeVisible();
  }
  await phone.field('Código').fill(` ${code} `);

  await expect(phone.field('Tu nombre')).toHaveValue('');
  await phone.radio(/Busco terapia/).click();
  await phone.field('Tu nombre').fill('Ana Paz');
  await phone.checkbox('Tengo 18 años o más').click();
  await phone.button('Continuar como paciente').click();
  await expect(phone.page.getByTestId('screen-Questionnaire')).toBeVisible();

  const second = await comeWithCode(code);
  await expect(second.text('ya se usó')).toBeVisible();
  await second.button('Atrás').click();
  await expect(second.field('Correo electrónico')).toHaveValue(email);
  await second.button('Atrás').click();
  await second.signUp('Otro Nombre', email);
  await openSettings(second);
  await expect(second.text('Ana Paz').first()).toBeVisible();
});

test('Welcome names the operator, and a session opened by code never becomes staff', async ({
  newPhone,
  server,
}) => {
  const email = newAddress();
  const phone = await newPhone();
  await expect(phone.text('Un servicio de Amaina Salud S.A.S.')).toBeVisible();
  await phone.page.evaluate(() => {
    window.opened = [];
    window.open = address => window.opened.push(address);
  });
  for (const link of await phone.page
    .locator('#root')
    .getByRole('link')
    .all()) {
    await link.click();
  }
  expect(await phone.page.evaluate(() => window.opened)).toEqual([
    'https://amaina.example/privacidad',
    'https://amaina.example/terminos',
    'mailto:ayuda@amaina.example',
  ]);

  const code = await askForCode(
    phone,
    server,
    email,
    ` ${email.toUpperCase()}.`,
  );
  await phone.field('Código').fill(code);
  await expect(phone.field('Tu nombre')).toBeVisible();
  const {auth} = server.context;
  await auth.updateUser((await auth.getUserByEmail(email)).uid, {
    providerToLink: {providerId: 'google.com', uid: email, email},
  });
  await grantRole('verifier').run(server.context, [email]);

  await expect(phone.text('entra solo con Google')).toBeVisible();
  await expect(phone.button('Cerrar sesión')).toBeVisible();
});
