import {HOUR} from '../../domain/core/time';
import {chooseCard} from '../support/checkout';
import {agreedPlanIn, savedCardsIn} from '../support/savedCards';
import {test} from './camera';

test('a saved card, and a plan that pays for itself', async ({
  newPhone,
  server,
}) => {
  const {patient, plan} = await agreedPlanIn(server, {country: 'MX'});
  const cards = savedCardsIn(server);
  const phone = await newPhone(patient);

  await phone.tap(/^Pagar la sesión/);
  await phone.shoot('can-save', 'Guardar la tarjeta');
  await phone.back();
  await phone.tap(/^Tu plan con/);
  await phone.page.getByRole('switch', {name: 'Pago automático'}).click();
  await phone.shoot('consent', 'Autorizas a Amaina');
  await phone.tap('Guardar tarjeta y autorizar');
  await chooseCard(phone, 'declinedOnceSaved');
  await phone.shoot('pays-itself', 'Pago automático activado');

  await cards.announce(plan);
  await cards.advanceAt(plan.starts[0] - 48 * HOUR, plan);
  await phone.shoot('charge-failed', 'No pudimos hacer el cobro');
  await phone.tap(/^Pagar la sesión/);
  await phone.shoot('saved', 'Otra tarjeta');
  await phone.tap(/^Pagar .*0341$/);
  await phone.shoot('saved-declined', 'Guardarla en lugar');
  await phone.back();
  await phone.text('Lo autorizaste').waitFor();
  await phone.back();

  await phone.tap(/^Pagos/);
  await phone.tap(/^Visa/);
  await phone.shoot('card', 'Cambiarla por otra');
  await phone.tap('Quitar la tarjeta');
  await phone.shoot('removing', 'El pago automático se desactivará');
});
