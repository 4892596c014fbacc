import {MINUTE} from '../../domain/core/time';
import {test} from './camera';

test('breathing and grounding', async ({newPhone, server}) => {
  const phone = await newPhone(await server.patient());
  await phone.shoot('moment', 'Un momento para ti');
  await phone.tap('Crisis');
  await phone.shoot('exercises', 'Mientras llega la ayuda');
  await phone.tap(/^Respirar despacio/);
  await phone.shoot('ready', 'Busca una postura cómoda');
  await phone.tap('Empezar');
  await phone.shoot('running', 'Pausar');
  await phone.page.clock.fastForward(3 * MINUTE);
  await phone.shoot('done', 'Vuelve a tu ritmo');
  await phone.tap(/^Volver al presente/);
  await phone.shoot('ready', 'Nota lo que te sostiene');
  await phone.tap('Empezar');
  await phone.tap('Siguiente');
  await phone.shoot('step', '4 cosas');
});
