import {sampleEnding} from '../../dev/samples/attendance';
import {sampleKeyOf} from '../../dev/samples/keys';
import {seal} from '../../domain/sealing/envelope';
import {endSession} from '../../functions/src/booking/endSession';
import {dateIn, hourOn} from '../support/practice';

export const LONG_NAME =
  'María de los Ángeles Echeverría-Santamaría Fernández de Córdoba 🌻';
export const LONG_TEXT =
  'Hoy por fin dormí bien 😴🙌🏽 y quería contártelo. Lo leí en https://example.com/articulos/como_dormir_mejor_cuando_la_cabeza_no_para';

/** A session that both attended, so many days ago. */
export async function heldSession(server, patient, therapist, daysAgo) {
  const at = hourOn(dateIn(-daysAgo), 17);
  const {id} = await server.session(patient, therapist, at);
  await endSession(server.context, id, () => sampleEnding(at));
  return id;
}

const MOODS = [
  4, 5, 4, 4, 3, 4, 4, 3, 3, 4, 3, 2, 3, 3, 2, 3, 2, 2, 1, 2, 3, 2,
];
const DAYS = [
  {
    tags: ['calm', 'hope'],
    text: 'Salí a caminar antes del trabajo y llegué con otra cara.',
  },
  {
    tags: ['joy', 'gratitude'],
    text: 'Comí con mi hermana. Hacía meses que no me reía así.',
  },
  {tags: ['tiredness'], text: LONG_TEXT},
];

/** Three weeks of entries, up to yesterday. */
export function fillJournal({context: {db}}, {id}) {
  const batch = db.batch();
  MOODS.forEach((mood, index) => {
    const entry = db.collection('journalEntries').doc();
    const date = dateIn(-1 - index);
    batch.set(entry, {
      patientId: id,
      at: Date.parse(date),
      changedAt: new Date(),
      revisions: [entry.id],
      sealed: seal(
        sampleKeyOf(id),
        {path: entry.path, senderId: id},
        {date, mood, ...DAYS[index % DAYS.length]},
      ),
    });
  });
  return batch.commit();
}
