import type {User} from '../../domain/account/user';
import {DAY, HOUR, addDays, localDate} from '../../domain/core/time';
import {moodByDay, placeOfEntry, type Mood} from '../../domain/journal/entry';
import {threadIdOf} from '../../domain/messages/thread';
import {JOURNAL, SAFETY_PLAN, listIn} from '../../domain/sealing/lists';
import type {Context} from '../../functions/src/core/context';
import {announceSummary} from '../../functions/src/safety/announceSummary';
import {writeSealed} from './sealed';

const ENTRIES: [daysAgo: number, Mood, tags: string[], text: string][] = [
  [
    1,
    4,
    ['hope', 'anxiety'],
    'Ensayé la presentación con Ana. Me temblaba la voz y seguí.',
  ],
  [
    2,
    5,
    ['joy', 'gratitude'],
    'Almuerzo en familia. Hacía meses que no me reía así.',
  ],
  [3, 4, ['calm'], 'Caminé antes del trabajo y llegué con otra cara.'],
  [4, 3, ['tiredness'], 'Día largo. Nada malo, solo largo.'],
  [5, 4, ['calm'], ''],
  [6, 4, ['hope'], 'Dije que no a un encargo y no pasó nada.'],
  [
    9,
    3,
    ['stress'],
    'Mucho correo. Dejé las preocupaciones para las seis, y a las seis eran menos.',
  ],
  [10, 4, ['gratitude'], 'Dormí siete horas seguidas.'],
  [11, 3, [], ''],
  [
    12,
    2,
    ['anxiety', 'guilt'],
    'Cancelé un plan a última hora y luego me sentí peor.',
  ],
  [13, 3, ['tiredness'], 'Hice la respiración en el bus. Ayuda un poco.'],
  [14, 3, ['calm'], 'Tarde de plantas y sopa.'],
  [17, 2, ['loneliness'], 'No hablé con nadie en todo el día.'],
  [18, 3, ['hope'], 'Entendí que pensar algo no lo hace cierto.'],
  [
    19,
    2,
    ['stress', 'anger'],
    'Otra reunión que pudo ser un correo. Contesté mal.',
  ],
  [20, 2, ['anxiety'], ''],
  [
    21,
    1,
    ['fear', 'sadness'],
    'Despierta desde las tres, repasándolo todo. Llamé a Ana.',
  ],
  [22, 2, ['tiredness'], 'Sin ganas, pero fui.'],
  [25, 3, ['calm'], 'Un día normal. Se agradece.'],
  [26, 2, ['anxiety'], 'El nudo en el estómago desde que sonó la alarma.'],
  [27, 2, ['stress'], 'Empiezo este diario porque me lo propuso Camila.'],
];

const SISTER = {name: 'Ana, mi hermana', number: '+57 300 1234567'};

/** A month of journal and a safety plan, and what of them the patient has chosen to share. */
export async function writeOwnItems(
  context: Context,
  patient: User,
  therapistId: string,
): Promise<void> {
  const {db, now} = context;
  const {id, timezone} = patient;
  const pair = {patientId: id, therapistId};
  const today = localDate(now(), timezone);
  const entries = ENTRIES.map(([daysAgo, mood, tags, text]) => ({
    date: addDays(today, -daysAgo),
    mood,
    tags,
    text,
  }));

  await Promise.all([
    ...entries.map(entry =>
      writeSealed(db, id, JOURNAL, entry, placeOfEntry(entry.date, 21 * HOUR)),
    ),
    writeSealed(db, id, SAFETY_PLAN, {
      signs:
        'Dejo de contestar mensajes\nMe despierto de madrugada varias noches seguidas',
      helps:
        'Salir a caminar con música\nRespirar contando cuatro y seis\nRecordar que esto ya pasó otras veces, y se fue',
      people: [SISTER, {name: 'Mateo, mi vecino', number: '+57 321 1234567'}],
    }),
    writeSealed(
      db,
      id,
      listIn('emergencyDetails', pair, id),
      {
        country: 'CO',
        address: 'Calle de los Arrayanes 12, apto. 302, Bogotá',
        contact: SISTER,
      },
      now() - 20 * DAY,
    ),
    writeSealed(
      db,
      id,
      listIn('moodSummaries', pair, id),
      {days: moodByDay(entries, today)},
      now(),
    ),
  ]);
  await announceSummary.run(context, threadIdOf(pair));
}
