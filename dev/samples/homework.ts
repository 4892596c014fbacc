import {DAY, addDays, localDate, WEEK} from '../../domain/core/time';
import type {Answers} from '../../domain/core/forms/form';
import type {Parties} from '../../domain/messages/thread';
import {TASK_LIBRARY} from '../../domain/sealing/lists';
import {exerciseOf, worksheetOf} from '../../domain/record/tasks/exercises';
import type {LibraryItem} from '../../domain/record/tasks/library';
import type {Exercise, TaskSchedule} from '../../domain/record/tasks/task';
import type {Context} from '../../functions/src/core/context';
import {THERAPIST} from './caseload';
import {seedFile, sleepGuide} from './files';
import {writeSealed} from './sealed';
import {answerTask, giveTask} from './tasks';

const LUNCH: LibraryItem = {
  kind: 'instruction',
  title: 'Comer lejos de la pantalla',
  text: 'Aparta veinte minutos para almorzar, sin computador ni teléfono. Fíjate en cómo llegas a la tarde.',
  questions: [],
};

const GOOD_THINGS: LibraryItem = {
  kind: 'worksheet',
  title: 'Algo que salió bien',
  text: 'Antes de dormir, anota algo pequeño que haya salido bien hoy.',
  questions: [
    {id: 'what', type: 'text', text: '¿Qué salió bien?', required: true},
    {id: 'part', type: 'text', text: '¿Qué pusiste de tu parte?'},
    {id: 'day', type: 'rating', text: '¿Qué nota le das al día?'},
  ],
};

async function guideFor(
  {db}: Context,
  threadId: string | null,
): Promise<LibraryItem> {
  const owner = {ownerId: THERAPIST.id, threadId};
  return {
    kind: 'file',
    title: 'Leer «Dormir mejor»',
    text: 'Son pocas ideas. Elige una para probar esta semana.',
    questions: [],
    file: await seedFile(db, owner, 'Dormir mejor', await sleepGuide()),
  };
}

export async function writeLibrary(context: Context): Promise<void> {
  const items = [LUNCH, GOOD_THINGS, await guideFor(context, null)];
  await Promise.all(
    items.map((item, at) =>
      writeSealed(
        context.db,
        THERAPIST.id,
        TASK_LIBRARY,
        item,
        context.now() - (at + 4) * WEEK,
      ),
    ),
  );
}

const CHECK_INS: Answers[] = [
  {
    mood: '5',
    tension: '7',
    sleep: '4',
    helped: 'Salir a caminar al mediodía.',
    topic: 'La reunión con mi jefa.',
  },
  {
    mood: '7',
    tension: '4',
    sleep: '7',
    helped: 'Haber tenido por fin la conversación.',
  },
];

const THOUGHTS: Answers[] = [
  {
    situation: 'Mi jefa leyó mi mensaje y no respondió en toda la tarde.',
    emotion: 'Miedo',
    before: '8',
    thought: 'Está molesta por lo que le dije.',
    inFavour: 'Suele contestar rápido.',
    against:
      'Tenía comité hasta las seis, y por la mañana me saludó como siempre.',
    alternative:
      'Lo más probable es que esté ocupada. Si algo le molestó, podremos hablarlo.',
    after: '3',
  },
  {
    situation: 'Vi una errata en el informe de esta mañana.',
    emotion: 'Vergüenza',
    before: '6',
    thought: 'Van a pensar que no reviso lo que entrego.',
    against: 'Nadie la mencionó, y aprobaron la propuesta.',
    alternative: 'Una errata no borra un buen trabajo.',
    after: '2',
  },
];

const NIGHTS: Answers[] = [
  {
    bedtime: '23:30',
    onset: '50',
    wakings: '2',
    woke: '06:10',
    rose: '06:30',
    rest: '4',
    habits: ['1'],
  },
  {
    bedtime: '23:45',
    onset: '25',
    wakings: '1',
    woke: '06:20',
    rose: '06:30',
    rest: '6',
  },
];

/** What a few patients were asked at their last session, and have sent since. */
export async function writeHomework(
  context: Context,
  pair: Parties & {id: string},
  lastSessionAt: number,
) {
  const {db, now} = context;
  const since = (share: number) =>
    Math.round(lastSessionAt + share * (now() - lastSessionAt));
  const endsOn = addDays(localDate(lastSessionAt, THERAPIST.timezone), 28);
  const give = (
    exercise: Exercise & {note?: string},
    schedule?: Partial<TaskSchedule>,
    at = lastSessionAt,
  ) => giveTask(db, pair, exercise, schedule, at);

  if (pair.patientId === 'lucia-mora') {
    const began = lastSessionAt - CHECK_INS.length * WEEK;
    const checkIn = await give(
      worksheetOf('weeklyCheckIn', 'es'),
      {repeat: 'weekly', endsOn},
      began,
    );
    for (const [week, answers] of CHECK_INS.entries()) {
      await answerTask(db, checkIn, answers, began + (week + 1) * WEEK - DAY);
    }
    const note =
      'Úsalo cuando notes que empiezas a darle vueltas a algo del trabajo.';
    const record = await give(
      {...worksheetOf('thoughtRecord', 'es'), note},
      {times: 3},
    );
    for (const [at, answers] of THOUGHTS.entries()) {
      await answerTask(db, record, answers, since(0.3 * (at + 1)));
    }
    const guide = await give(
      exerciseOf(await guideFor(context, pair.id), 'es'),
      {},
      lastSessionAt + 1,
    );
    await answerTask(
      db,
      guide,
      {comment: 'Voy a dejar el teléfono fuera del cuarto.'},
      since(0.8),
    );
  }
  if (pair.patientId === 'santiago-beltran') {
    const diary = await give(worksheetOf('sleepDiary', 'es'), {
      repeat: 'daily',
      endsOn,
    });
    for (const [at, answers] of NIGHTS.entries()) {
      await answerTask(db, diary, answers, since(0.45 * (at + 1)));
    }
  }
  if (pair.patientId === 'valentina-ocampo') {
    await answerTask(
      db,
      await give(worksheetOf('exposureLadder', 'es')),
      {
        goal: 'Ir al cine y sentarme en el centro',
        rung1: 'Entrar al vestíbulo y comprar la entrada',
        fear1: '3',
        rung2: 'Ver una película junto al pasillo',
        fear2: '5',
        rung3: 'Sentarme en el centro un sábado',
        fear3: '8',
      },
      since(0.5),
    );
  }
  if (pair.patientId === 'tomas-vidal') {
    await give(exerciseOf(LUNCH, 'es'), {repeat: 'weekly', times: 3, endsOn});
    await give(worksheetOf('activityPlan', 'es'), {}, lastSessionAt + 1);
  }
}
