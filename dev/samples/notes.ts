import type {Booking} from '../../domain/booking/booking';
import {MINUTE} from '../../domain/core/time';
import {notesOn} from '../../domain/sealing/lists';
import type {Context} from '../../functions/src/core/context';
import {writeSealed} from './sealed';

/** For a first session, one in the middle and a late one. */
const NOTES = {
  anxiety: [
    'Primera sesión. Preocupación casi diaria desde hace meses, con tensión y dificultad para concentrarse. Sin ideación suicida. Buena red de apoyo. Acordamos un registro de preocupaciones.',
    'Revisamos el registro: predomina anticipar lo peor. Practicamos buscar pruebas a favor y en contra. Tarea: quince minutos al día de «tiempo para preocuparse».',
    'Tuvo la conversación que venía aplazando y salió mejor de lo que temía. Reconoce antes sus pensamientos automáticos. Empezamos a hablar de prevención de recaídas.',
  ],
  burnout: [
    'Primera sesión. Jornadas de once horas, irritabilidad y sensación de no rendir. Ha dejado el deporte y casi no ve a sus amistades. Objetivo: recuperar las tardes.',
    'Ensayamos cómo decir que no a un encargo. Aparece culpa al descansar; exploramos de dónde viene. Tarea: sin correo después de las siete.',
    'Negoció la carga con su jefatura y mantiene los límites la mayoría de los días. Más energía. Valoramos espaciar las sesiones.',
  ],
  panic: [
    'Primera sesión. Tres crisis de pánico en el último mes, la primera en el transporte público, que ahora evita. Causa médica descartada. Psicoeducación sobre el ciclo del pánico.',
    'Exposición interoceptiva en sesión: el malestar baja de 8 a 3. Construimos la jerarquía. Primer paso: dos paradas en compañía.',
    'Hizo el trayecto completo sin compañía. Notó palpitaciones y no se bajó. Retiramos las conductas de seguridad que quedan.',
  ],
  sleep: [
    'Primera sesión. Tarda más de una hora en dormirse y se despierta de madrugada. Café por la tarde y pantallas en la cama. Empieza un diario de sueño.',
    'Eficiencia del sueño en torno al 70 %. Fijamos la hora de levantarse y control de estímulos. Le cuesta los fines de semana.',
    'Se duerme en unos veinte minutos casi todas las noches. Una mala noche ya no le alarma. Repasamos qué hacer si vuelve el insomnio.',
  ],
};

export type Concern = keyof typeof NOTES;

const SESSIONS_APART = 3;

/** `attended` is one patient's completed sessions, oldest first. */
export const writeNotes = (
  {db}: Context,
  concern: Concern,
  attended: Booking[],
) =>
  Promise.all(
    NOTES[concern].map((text, stage) => {
      const session = attended[stage * SESSIONS_APART];
      return (
        session &&
        writeSealed(
          db,
          session.therapistId,
          notesOn(session.patientId),
          {text, bookingId: session.id},
          session.startAt + 55 * MINUTE,
        )
      );
    }),
  );
