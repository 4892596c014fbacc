import {writeSealed} from '../../dev/samples/sealed';
import {notesOn} from '../../domain/sealing/lists';
import {phoneWithNewKey} from '../support/newKey';
import {patientWhoSaid} from '../support/safety';
import {card, openPatient, writeEntry} from '../support/sealed';
import {expect, test} from './camera';

const TEXT = '¿Qué quieres contar?';

test('a draft that is offered, outdated, and left with no entry', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const [phone, other] = [await newPhone(patient), await newPhone(patient)];
  await writeEntry(phone, 'Salí a caminar');
  await card(phone, 'Salí a caminar').click();
  await phone.field(TEXT).fill('Salí a caminar con Ana');
  await phone.tap('Atrás');
  await card(phone, 'Salí a caminar').click();
  await phone.shoot('draft-offered', 'Dejaste un borrador');
  await phone.tap('Continuar');

  await other.tab('Diario').click();
  await card(other, 'Salí a caminar').click();
  await other.field(TEXT).fill('Salí a correr');
  await other.tap('Guardar');
  await phone.shoot('draft-outdated', 'Se guardó otra versión');

  await phone.tap('Descartar');
  await phone.page
    .getByRole('dialog')
    .getByText('Descartar', {exact: true})
    .click();
  await expect(phone.field(TEXT)).toHaveValue('Salí a correr');
  await card(other, 'Salí a correr').click();
  await other.tap('Eliminar entrada');
  await other.tap('Eliminar');
  await phone.shoot('gone', 'Ya no está aquí');
});

test('notes that a new key does not open', async ({newPhone, server}) => {
  const therapist = await server.therapist();
  const patient = await patientWhoSaid(server, therapist, {texts: ['Hola']});
  await writeSealed(server.context.db, therapist.id, notesOn(patient.id), {
    text: 'Primera sesión',
    bookingId: null,
  });
  const phone = await phoneWithNewKey({newPhone, server}, therapist);
  await openPatient(phone, patient);
  await phone.shoot('locked', 'Hay contenido cifrado');
  await phone.tap('Documentos');
  await phone.tap('Crear PDF');
  await phone.shoot('code-first', 'Primero, tu código');
});
