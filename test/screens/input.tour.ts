import {storeBankAccount} from '../../functions/src/payments/earnings/payoutDetails';
import {coverKeptHours, keepHours} from '../support/keptHours';
import {BANK_ACCOUNT} from '../support/paying';
import {openAgenda, pick} from '../support/practice';
import {expect, test} from './camera';

test('a bank account that must be put right', async ({newPhone, server}) => {
  const therapist = await server.therapist();
  await storeBankAccount(server.context, therapist.id, {
    ...BANK_ACCOUNT,
    country: 'BR',
    bank: 'Itaú',
    taxId: '52998224726',
  });
  const phone = await newPhone(therapist);
  await phone.tap('Ingresos');
  await phone.shoot('invalid-account', 'le falta un dato');
  await phone.tap('Revisar cuenta');
  await phone.field('Número de cuenta').fill('1234 / 56789-0');
  await phone.shoot('branch', 'La agencia va en su propio campo');

  await phone.field('Agencia').fill('1234');
  await phone.field('Número de cuenta').fill('Conta 56789-0');
  await phone
    .field('Documento de identidad o fiscal')
    .fill('CNPJ 11.222.333/0001-81');
  await phone.tap('Guardar');
  await phone.shoot('review', /^11222333000181$/);
  await phone.tap('Sí, guardar');
  await expect(phone.text('Itaú · •••• 7890')).toBeVisible();
  await expect(phone.text('le falta un dato')).toBeHidden();
});

test('hours that clash or move', async ({newPhone, server}) => {
  const kept = await keepHours(server);
  const phone = await newPhone(kept.therapist);
  await coverKeptHours(phone, kept);
  await phone.shoot('calendar-clash', 'un cruce más');
  await phone.tap('Resolver');
  await phone.shoot('calendar-clash', 'Se cruza con tu calendario');
  await phone.back();
  await openAgenda(phone);
  await phone.shoot('kept-hours', 'se cruza con tu calendario');

  await phone.tab('Inicio').click();
  await phone.tap('Horarios');
  await phone.tap('Lunes: añadir horas');
  await pick(phone, 'Desde', '06:30');
  await pick(phone, 'Hasta', '08:00');
  await phone.shoot('moved-starts', 'en lugar de las 08:00');
  await phone.tap('Listo');
  await phone.tap('Días libres');
  await pick(phone, 'Primer día', kept.date);
  await phone.tap('Añadir');
  await phone.tap('Guardar horarios');
  await phone.shoot('over-proposal', 'Hora propuesta');
});
