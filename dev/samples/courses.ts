import type {Answers} from '../../domain/core/forms/form';

/** A made-up course of therapy. */
interface Course {
  assessment: Answers;
  diagnosis: {code: string; text: string};
  goals: string[];
  /** From the second session on. */
  sessions: [brought: string, worked: string, plan: string][];
}

export type Concern = 'anxiety' | 'burnout' | 'panic' | 'sleep';

export const COURSES: Record<Concern, Course> = {
  anxiety: {
    assessment: {
      reason:
        '«No logro apagar la cabeza». Preocupación casi diaria, con tensión y dificultad para concentrarse.',
      history:
        'Empezó hace unos ocho meses, tras un cambio de cargo. Revisa todo varias veces y aplaza las conversaciones difíciles.',
      background:
        'Sin tratamientos previos ni medicación. Tres cafés al día. Buena red de apoyo.',
      mentalState:
        'Actitud colaboradora, discurso rápido y coherente. Ánimo ansioso. Sin ideación suicida.',
      impression:
        'Preocupación que se mantiene por intolerancia a la incertidumbre y conductas de comprobación.',
      plan: 'Terapia cognitivo-conductual semanal. Empieza un registro de preocupaciones.',
      remarks:
        'Se disculpa a menudo. Explorar más adelante la exigencia en casa.',
    },
    diagnosis: {code: 'F41.1', text: 'Ansiedad generalizada'},
    goals: [
      'Limitar la preocupación a media hora al día',
      'Tener las conversaciones que viene aplazando',
    ],
    sessions: [
      [
        'Trajo el registro de cinco días. Predomina anticipar lo peor en el trabajo.',
        'Psicoeducación sobre la preocupación. Separamos lo que tiene solución de lo hipotético.',
        'Seguir con el registro y anotar qué ocurrió al final.',
      ],
      [
        'Casi nada de lo que temía ocurrió, y le sorprende verlo escrito.',
        'Buscar pruebas a favor y en contra. Respiración lenta.',
        'Quince minutos al día de «tiempo para preocuparse».',
      ],
      [
        'Semana difícil por una entrega. Aplazó la preocupación tres de siete días.',
        'Normalizamos el retroceso. Resolución de problemas paso a paso.',
        'Enviar dos correos sin releerlos.',
      ],
      [
        'Envió los correos: la ansiedad subió a 7 y bajó sola en veinte minutos.',
        'Experimentos para tolerar la incertidumbre.',
        'Un experimento pequeño cada día. Bajar a un café.',
      ],
      [
        'Menos tensión en los hombros. Delegó una tarea sin revisarla.',
        'La creencia de que preocuparse es ser responsable.',
        'Escribir qué querría decirle a su jefa.',
      ],
      [
        'Se preocupa menos de media hora casi todos los días.',
        'Ensayamos la conversación pendiente, con cambio de roles.',
        'Pedir la reunión esta semana.',
      ],
      [
        'Pidió la reunión. Durmió mal la noche anterior, pero no la canceló.',
        'Qué hacer con la anticipación. Repaso de los avances.',
        'Tener la conversación y anotar cómo fue.',
      ],
      [
        'Tuvo la conversación que venía aplazando. Reconoce antes sus pensamientos.',
        'Señales tempranas de recaída.',
        'Retomar la prevención de recaídas y revisar el registro.',
      ],
      [
        'Semana más tranquila. Durmió bien cinco noches; una discusión con su jefa el martes.',
        'Escribimos su plan para los días difíciles.',
        'Revisar el plan y valorar sesiones quincenales.',
      ],
    ],
  },
  burnout: {
    assessment: {
      reason:
        '«Llego al viernes sin nada que dar». Cansancio, irritabilidad y sensación de no rendir.',
      history:
        'Jornadas de once horas desde un recorte de personal. Dejó el deporte y casi no ve a sus amistades.',
      background:
        'Analítica reciente normal. Sin medicación. Alcohol ocasional.',
      mentalState:
        'Aspecto cansado. Ánimo bajo, que mejora en vacaciones. Sin ideación suicida.',
      impression:
        'Desgaste por sobrecarga y dificultad para poner límites. No cumple criterios de depresión.',
      plan: 'Registrar una semana de horarios y energía.',
    },
    diagnosis: {code: 'Z73.0', text: 'Desgaste profesional'},
    goals: [
      'Terminar la jornada a las siete',
      'Volver al deporte dos días por semana',
    ],
    sessions: [
      [
        'El registro suma 56 horas, sin pausa para comer.',
        'Qué le da energía y qué se la quita.',
        'Comer lejos de la pantalla.',
      ],
      [
        'Hizo la pausa cuatro días. Aparece culpa al descansar.',
        'De dónde viene la culpa. Valores fuera del trabajo.',
        'Sin correo después de las siete.',
      ],
      [
        'Aceptó otro encargo y se arrepintió enseguida.',
        'Ensayamos cómo decir que no.',
        'Responder «lo reviso y te digo» antes de aceptar.',
      ],
      [
        'Dijo que no una vez, y no pasó nada. Salió a correr el sábado.',
        'Preparamos una propuesta de reparto de tareas.',
        'Presentar la propuesta.',
      ],
      [
        'Negoció la carga con su jefatura. Más energía.',
        'Perfeccionismo: cuándo algo está suficientemente bien.',
        'Entregar un informe sin la última revisión.',
      ],
      [
        'Sale a su hora la mayoría de los días. Vio a sus amistades.',
        'Señales de que vuelve a sobrecargarse.',
        'Reservar dos tardes para el deporte.',
      ],
      [
        'Cierre de mes exigente; mantuvo los límites.',
        'Repaso de lo que le funciona.',
        'Espaciar las sesiones.',
      ],
      [
        'Se mantiene estable y disfruta más del tiempo libre.',
        'Plan para las épocas de más trabajo.',
        'Seguimiento en un mes.',
      ],
    ],
  },
  panic: {
    assessment: {
      reason:
        '«Sentí que me moría en el bus». Tres crisis de pánico en el último mes.',
      history:
        'La primera fue en el transporte público, que ahora evita. Sale siempre con agua y se toma el pulso.',
      background:
        'Causa médica descartada en urgencias. Sin medicación. Su madre tuvo ansiedad.',
      mentalState:
        'Muy pendiente de las sensaciones del cuerpo. Juicio conservado. Sin ideación suicida.',
      impression:
        'Interpretación catastrófica de las sensaciones, mantenida por la evitación.',
      plan: 'Registrar cada crisis: situación, sensación y pensamiento.',
    },
    diagnosis: {code: 'F41.0', text: 'Trastorno de pánico'},
    goals: ['Dejar de tomarse el pulso', 'Ir al trabajo en bus sin compañía'],
    sessions: [
      [
        'Una crisis en el supermercado, de unos diez minutos.',
        'Dibujamos su ciclo del pánico.',
        'Seguir con el registro.',
      ],
      [
        'Entender el ciclo le alivió. Sin crisis completas.',
        'Exposición interoceptiva: el malestar baja de 8 a 3.',
        'Repetir los ejercicios a diario.',
      ],
      [
        'Practicó cinco días. El mareo ya le asusta menos.',
        'Construimos la jerarquía de exposición.',
        'Dos paradas de bus en compañía.',
      ],
      [
        'Hizo las dos paradas tres veces.',
        'Qué predijo y qué ocurrió.',
        'Cinco paradas, sin tomarse el pulso.',
      ],
      [
        'Se bajó antes de tiempo un día, y volvió a subir al siguiente.',
        'Un tropiezo no es una recaída.',
        'Repetir el mismo paso.',
      ],
      [
        'Lleva diez días sin tomarse el pulso.',
        'Llevar la atención hacia fuera.',
        'Dos paradas sin compañía.',
      ],
      [
        'Viajó sin compañía. Ansiedad máxima de 5.',
        'Retiramos la botella de agua.',
        'El trayecto completo, fuera de hora pico.',
      ],
      [
        'Hizo el trayecto completo. Notó palpitaciones y no se bajó.',
        'Las conductas de seguridad que quedan.',
        'El trayecto en hora pico.',
      ],
      [
        'Fue al trabajo en bus tres días.',
        'Otras situaciones: cine y ascensores.',
        'Ir al cine y sentarse en el centro.',
      ],
      [
        'Un mes sin crisis.',
        'Prevención de recaídas.',
        'Escribir lo aprendido.',
      ],
      [
        'Usa el transporte con normalidad.',
        'Leímos su resumen del proceso.',
        'Preparar el cierre.',
      ],
    ],
  },
  sleep: {
    assessment: {
      reason:
        '«Me da miedo que llegue la noche». Tarda más de una hora en dormirse y se despierta de madrugada.',
      history:
        'Cinco noches por semana desde hace medio año. Lo compensa con siestas.',
      background:
        'Café por la tarde y pantallas en la cama. No ronca. Probó melatonina, sin efecto.',
      mentalState:
        'Fatiga y atención algo dispersa. Ánimo conservado. Sin ideación suicida.',
      impression:
        'Insomnio que se mantiene por pasar demasiado tiempo en la cama.',
      plan: 'Empieza un diario de sueño.',
    },
    diagnosis: {code: 'F51.0', text: 'Insomnio'},
    goals: [
      'Dormirse en menos de media hora',
      'Levantarse a la misma hora todos los días',
    ],
    sessions: [
      [
        'Eficiencia del sueño en torno al 70 %.',
        'Cómo se regula el sueño. Control de estímulos.',
        'Levantarse a las 6:30, sin siestas.',
      ],
      [
        'Más sueño de día. Le cuesta los fines de semana.',
        'Ajustamos el tiempo en la cama a seis horas y media.',
        'Sin café después del almuerzo.',
      ],
      [
        'Se despierta una sola vez. Eficiencia del 80 %.',
        'Lo que se dice cuando no duerme.',
        'Media hora sin pantallas antes de acostarse.',
      ],
      [
        'Dos malas noches por un viaje.',
        'Relajación muscular.',
        'Acostarse quince minutos antes.',
      ],
      [
        'Eficiencia del 87 %. Rinde mejor por la mañana.',
        'Dejar de mirar el reloj.',
        'Mantener el horario.',
      ],
      [
        'Se duerme en unos veinte minutos. Una mala noche ya no le alarma.',
        'Qué hacer si vuelve el insomnio.',
        'Dejar el diario de sueño.',
      ],
      [
        'Duerme unas siete horas, también sin el diario.',
        'Repaso del proceso.',
        'Seguimiento en un mes.',
      ],
    ],
  },
};

export const RISK_ASSESSMENT: Answers = {
  ideation: 'passive',
  intent:
    'Tras un llamado de atención en el trabajo pensó «ojalá no despertara». Sin intención ni método.',
  attempts: 'Ninguno.',
  factors: 'Agotamiento, deudas y poco descanso.',
  protective: 'Sus dos hijas y su hermano. Pide ayuda.',
  level: 'low',
  measures: 'Hicimos su plan de seguridad y guardó las líneas de crisis.',
  plan: 'Volver a valorar en cada sesión.',
};

export const DISCHARGE: Answers = {
  ending: 'goalsMet',
  course:
    'Terapia cognitivo-conductual para el insomnio, con buena adherencia.',
  outcome: 'Duerme unas siete horas y ya no necesita siestas.',
  signs: 'absent',
  plan: 'Mantener el horario. Volver si el insomnio dura más de dos semanas.',
};
