import {DAY, HOUR} from '../../domain/core/time';
import {patientWhoSaid} from './safety';

/** The second has a Cyrillic letter. */
const WITH_LINKS =
  'Leí esto (example.org/sueno). También me llegó https://\u0435xample.com';

/** A therapist with two conversations, Tomás's the older, and four threads that are empty. */
export async function busyInbox(server) {
  const therapist = await server.therapist();
  const said = (displayName, texts, ago = 0) =>
    patientWhoSaid(server, therapist, {
      displayName,
      texts,
      at: Date.now() - ago,
    });
  const [lucia, tomas] = await Promise.all([
    said('Lucía Mora', ['Hola, Sara.', WITH_LINKS], HOUR),
    said(
      'Tomás Vidal',
      [
        'Buenas tardes.',
        'El sábado, después de comer con mi familia, discutí con mi papá y me fui a caminar.',
        'Hoy estoy más tranquilo.',
      ],
      3 * DAY,
    ),
    ...['Inés Paz', 'Iván Rey', 'Noa Ríos', 'Ana Papadakis'].map(name =>
      said(name, []),
    ),
  ]);
  return {therapist, lucia, tomas};
}
