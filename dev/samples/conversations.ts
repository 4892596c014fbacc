import {HOUR, MINUTE} from '../../domain/core/time';
import type {Thread} from '../../domain/messages/thread';
import {messagesOf, type ContentOf} from '../../domain/sealing/lists';
import {threads} from '../../functions/src/collections';
import type {Context} from '../../functions/src/core/context';
import {refreshLastMessage} from '../../functions/src/messages/lastMessage';
import {seedFile, sleepGuide, sunrisePhoto} from './files';
import {writeSealed} from './sealed';

type Message = ContentOf<{collection: 'messages'}>;

/** The patient begins, and the two take turns. A last line of the patient's is still unread. */
const EXCHANGES: Record<string, {hoursAgo: number; lines: string[]}> = {
  'Lucía Mora': {
    hoursAgo: 2,
    lines: [
      'Hola, Camila. Mañana presento el proyecto y ya noto el nudo en el estómago.',
      'Hola, Lucía. Es esperable, te importa. ¿Qué te dijiste la última vez que te ayudó?',
      'Que puedo estar nerviosa y hacerlo bien igual.',
      'Eso mismo. Anótalo donde lo veas, y lo revisamos en la sesión.',
      'Ya está pegado en el portátil 🙂 ¡Gracias!',
    ],
  },
  'Valentina Ocampo': {
    hoursAgo: 5,
    lines: ['¡Hoy hice todo el trayecto en metro! Quería contártelo.'],
  },
  'Tomás Vidal': {
    hoursAgo: 26,
    lines: [
      '¿El registro lo hago cada día o solo cuando me quedo hasta tarde?',
      'Cada día, aunque sea una línea. Los días buenos también nos enseñan.',
    ],
  },
  'Nicolás Zuluaga': {
    hoursAgo: 30,
    lines: [
      'Buenas tardes. Nunca he ido a terapia, ¿tengo que preparar algo?',
      'Hola, Nicolás. Nada: solo un lugar tranquilo y, si tienes, audífonos. El resto lo vemos con calma.',
    ],
  },
  'Santiago Beltrán': {
    hoursAgo: 73,
    lines: [
      'El sábado me levanté tardísimo. ¿Dañé todo el avance?',
      'Para nada. Vuelve mañana a tu hora de siempre y sigue con el diario de sueño.',
    ],
  },
  'Luz Marina Cifuentes': {
    hoursAgo: 146,
    lines: [
      'Doctora, ¿cómo era la respiración que hicimos?',
      'Toma aire contando hasta cuatro y suéltalo contando hasta seis. Lo tienes en «Respirar despacio», y hay más ejercicios en esta guía: who.int/es/publications/i/item/9789240003927',
    ],
  },
  'Teresa Buitrago': {
    hoursAgo: 1920,
    lines: [
      'Sigo durmiendo bien. Gracias por todo, Camila.',
      'Qué alegría, Teresa. El trabajo fue tuyo. Aquí estoy si algún día lo necesitas.',
    ],
  },
};

/** Each is sent just before the line of that `turn`, by its writer. */
const FILES = [
  {of: 'Lucía Mora', turn: 2, name: 'Mi caminata de hoy', draw: sunrisePhoto},
  {of: 'Santiago Beltrán', turn: 1, name: 'Dormir mejor', draw: sleepGuide},
];

const REPLY_TIME = 17 * MINUTE;

export async function writeConversation(
  context: Context,
  thread: Thread,
): Promise<void> {
  const {db, now} = context;
  const {id: threadId, patientId, therapistId} = thread;
  const exchange = EXCHANGES[thread.patientName];
  if (!exchange) {
    return;
  }
  const {hoursAgo, lines} = exchange;
  const lastAt = now() - hoursAgo * (HOUR + MINUTE);
  const markers = threads(db).doc(threadId).collection('readMarkers');
  const senderAt = (turn: number) => (turn % 2 ? therapistId : patientId);
  const write = (turn: number, content: Message, early = 0) =>
    writeSealed(
      db,
      senderAt(turn),
      messagesOf(thread, senderAt(turn)),
      content,
      lastAt - (lines.length - 1 - turn) * REPLY_TIME - early,
    );
  await Promise.all([
    ...lines.map((text, turn) => write(turn, {text})),
    ...FILES.filter(({of}) => of === thread.patientName).map(
      async ({turn, name, draw}) => {
        const audience = {ownerId: senderAt(turn), threadId};
        const file = await seedFile(db, audience, name, await draw());
        await write(turn, {text: '', file}, MINUTE);
      },
    ),
    markers.doc(patientId).set({readUpTo: lastAt}),
    markers
      .doc(therapistId)
      .set({readUpTo: lastAt - (lines.length % 2) * REPLY_TIME}),
  ]);
  await refreshLastMessage(context, threadId);
}
