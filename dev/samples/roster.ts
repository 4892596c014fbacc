import {join} from 'node:path';
import {sampleId} from './accounts';
import {weekly, type SampleTherapist} from './therapists';

const WEEKDAYS = [1, 2, 3, 4, 5];

export const portraitFileOf = ({displayName}: SampleTherapist): string =>
  join(__dirname, 'portraits', `${sampleId(displayName)}.jpg`);

/** Made-up people, from made-up schools. */
export const ROSTER: SampleTherapist[] = [
  {
    displayName: 'Camila Restrepo',
    firstMeeting: true,
    country: 'CO',
    rules: weekly(WEEKDAYS, 14, 20),
    listing: {
      bio: 'Acompaño a personas adultas con ansiedad y agotamiento laboral, con terapia cognitivo-conductual.',
      practisingSince: 2018,
      approaches: ['cognitiveBehavioral'],
      training: [
        {
          title: 'Maestría en Psicología Clínica',
          school: 'Universidad del Altiplano Verde',
          year: '2017',
        },
      ],
      firstSession: 'Solo conversamos: no tienes que preparar nada.',
      specialties: ['anxiety', 'workStress'],
      languages: ['es', 'en'],
      gender: 'female',
      priceMinor: 12_000_000,
    },
  },
  {
    displayName: 'Andrés Ferrer',
    country: 'CO',
    rules: [...weekly([1, 3, 5], 8, 12), ...weekly([1, 3], 15, 19)],
    listing: {
      bio: 'Trabajo desde la terapia de aceptación y compromiso. Me interesa que salgas de cada sesión con algo concreto que probar.',
      practisingSince: 2020,
      approaches: ['acceptance', 'mindfulness'],
      training: [
        {
          title: 'Especialización en Terapias Contextuales',
          school: 'Instituto Cordillera',
          year: '2021',
        },
      ],
      firstSession:
        'Me cuentas qué te trae y acordamos un primer paso pequeño.',
      specialties: ['anxiety', 'selfEsteem'],
      languages: ['es'],
      gender: 'male',
      priceMinor: 9_500_000,
    },
  },
  {
    displayName: 'Inés Salgado',
    country: 'CO',
    rules: weekly([2, 4], 9, 17),
    listing: {
      bio: 'Llevo dieciocho años acompañando pérdidas y experiencias difíciles. Iremos a tu ritmo, sin prisa por contar nada.',
      practisingSince: 2009,
      approaches: ['humanistic', 'emdr'],
      training: [
        {
          title: 'Maestría en Duelo y Trauma',
          school: 'Universidad del Altiplano Verde',
          year: '2012',
        },
      ],
      firstSession: 'Nos conocemos con calma. Tú decides hasta dónde contar.',
      specialties: ['anxiety', 'grief', 'trauma'],
      languages: ['es'],
      gender: 'female',
      priceMinor: 19_000_000,
    },
  },
  {
    displayName: 'Julián Ospina',
    country: 'CO',
    rules: [...weekly(WEEKDAYS, 18, 22), ...weekly([6], 8, 13)],
    listing: {
      bio: 'Atiendo a personas que quieren cambiar su relación con el alcohol, el juego u otras sustancias, y también a sus familias.',
      practisingSince: 2014,
      approaches: ['motivational', 'systemic'],
      training: [
        {
          title: 'Especialización en Adicciones',
          school: 'Instituto Cordillera',
          year: '2016',
        },
      ],
      firstSession: 'Puedes venir a solas o con alguien de tu familia.',
      specialties: ['addictions', 'family', 'depression'],
      languages: ['es'],
      gender: 'male',
      priceMinor: 8_000_000,
    },
  },
  {
    displayName: 'Ximena Álvarez',
    firstMeeting: true,
    country: 'MX',
    rules: weekly(WEEKDAYS, 9, 14),
    listing: {
      bio: 'Si te cuesta levantarte o ya nada te ilusiona, podemos empezar por pasos pequeños. Uso activación conductual y terapia centrada en la compasión.',
      practisingSince: 2016,
      approaches: ['cognitiveBehavioral', 'mindfulness'],
      training: [
        {
          title: 'Maestría en Terapia Cognitivo-Conductual',
          school: 'Universidad de los Volcanes',
          year: '2018',
        },
      ],
      firstSession: 'Repasamos cómo son tus días y elegimos por dónde empezar.',
      specialties: ['depression', 'selfEsteem', 'anxiety'],
      languages: ['es', 'en'],
      gender: 'female',
      priceMinor: 70_000,
    },
  },
  {
    displayName: 'Rodrigo Núñez',
    country: 'MX',
    rules: weekly([1, 2, 3, 4], 16, 21),
    listing: {
      bio: 'Soy terapeuta sistémico. Ayudo a parejas y familias a salir de las discusiones que se repiten y a volver a escucharse.',
      practisingSince: 2011,
      approaches: ['systemic'],
      training: [
        {
          title: 'Maestría en Terapia Familiar',
          school: 'Universidad de los Volcanes',
          year: '2013',
        },
      ],
      firstSession: 'Escucho a cada persona por turnos, sin buscar culpables.',
      specialties: ['couples', 'family'],
      languages: ['es'],
      gender: 'male',
      priceMinor: 95_000,
    },
  },
  {
    displayName: 'Ale Montaño',
    country: 'MX',
    timezone: 'America/Tijuana',
    rules: weekly([2, 3, 4, 5, 6], 10, 16),
    listing: {
      bio: 'Ofrezco un espacio afirmativo para personas LGBTIQ+ y para quienes viven entre dos países o dos idiomas.',
      practisingSince: 2021,
      approaches: ['narrative', 'humanistic'],
      firstSession:
        'Me dices cómo quieres que te llame y qué esperas de este espacio.',
      specialties: ['selfEsteem', 'personalGrowth', 'trauma'],
      languages: ['es', 'en'],
      gender: 'nonBinary',
      priceMinor: 55_000,
    },
  },
  {
    displayName: 'Marta Echeverría',
    country: 'ES',
    rules: weekly(WEEKDAYS, 15, 21),
    listing: {
      bio: 'Psicóloga general sanitaria. Trabajo la relación con la comida y con el cuerpo, en coordinación con tu equipo médico si lo tienes.',
      practisingSince: 2012,
      approaches: ['cognitiveBehavioral', 'dialectical'],
      training: [
        {
          title: 'Máster en Psicología General Sanitaria',
          school: 'Universidad de la Meseta',
          year: '2015',
        },
      ],
      firstSession: 'Hablamos de tu historia. No hay básculas ni cifras.',
      specialties: ['eatingDisorders', 'anxiety', 'selfEsteem'],
      languages: ['es'],
      gender: 'female',
      priceMinor: 6_000,
    },
  },
  {
    displayName: 'Jordi Puig',
    firstMeeting: true,
    country: 'ES',
    rules: [...weekly(WEEKDAYS, 8, 11), ...weekly([2, 4], 18, 22)],
    listing: {
      bio: 'Antes de la clínica pasé diez años en recursos humanos. Acompaño en el desgaste profesional y en los cambios de rumbo.',
      practisingSince: 2017,
      approaches: ['solutionFocused', 'acceptance'],
      training: [
        {
          title: 'Máster en Psicología General Sanitaria',
          school: 'Universidad de la Meseta',
          year: '2017',
        },
      ],
      firstSession:
        'Ponemos en orden lo que pasa en tu trabajo y fijamos una meta.',
      specialties: ['workStress', 'career'],
      languages: ['es', 'en'],
      gender: 'male',
      priceMinor: 4_550,
    },
  },
  {
    displayName: 'Nayra Betancor',
    country: 'ES',
    timezone: 'Atlantic/Canary',
    rules: weekly([1, 3, 5], 10, 18),
    listing: {
      bio: 'Me dedico al duelo, también al perinatal y al migratorio, y a quienes cuidan de un familiar dependiente.',
      practisingSince: 2010,
      approaches: ['integrative'],
      training: [
        {
          title: 'Experta en Duelo Perinatal',
          school: 'Instituto Alisios',
          year: '2014',
        },
      ],
      firstSession:
        'Hay tiempo para hablar de quien falta, y también para el silencio.',
      specialties: ['grief', 'depression', 'family'],
      languages: ['es', 'pt'],
      gender: 'female',
      priceMinor: 5_000,
    },
  },
  {
    displayName: 'Florencia Gatti',
    firstMeeting: true,
    country: 'AR',
    rules: weekly(WEEKDAYS, 13, 19),
    listing: {
      bio: 'Te propongo un lugar para pensar con calma lo que te pasa. Mi orientación es psicodinámica y trabajo con adultos jóvenes.',
      practisingSince: 2019,
      approaches: ['psychodynamic'],
      training: [
        {
          title: 'Especialización en Clínica de Adultos',
          school: 'Universidad del Estuario',
          year: '2022',
        },
      ],
      firstSession: 'Empezamos por lo que tengas ganas de decir.',
      specialties: ['anxiety', 'personalGrowth', 'couples'],
      languages: ['es'],
      gender: 'female',
      priceMinor: 3_800_000,
    },
  },
  {
    displayName: 'Matías Ledesma',
    country: 'AR',
    rules: weekly([1, 2, 4], 17, 22),
    listing: {
      bio: 'Me formé en terapia dialéctico-conductual. Trabajo con emociones intensas, impulsividad y problemas de sueño.',
      practisingSince: 2015,
      approaches: ['dialectical'],
      training: [
        {
          title: 'Posgrado en Terapia Dialéctico-Conductual',
          school: 'Universidad del Estuario',
          year: '2018',
        },
      ],
      firstSession:
        'Te llevas una herramienta para los momentos más difíciles.',
      specialties: ['depression', 'addictions', 'other'],
      languages: ['es', 'en'],
      gender: 'male',
      priceMinor: 3_000_000,
    },
  },
  {
    displayName: 'Josefa Muñoz',
    country: 'CL',
    rules: weekly(WEEKDAYS, 9, 13),
    listing: {
      bio: 'Soy psicóloga clínica con formación en EMDR. Lo primero será que te sientas a salvo; lo demás viene después.',
      practisingSince: 2013,
      approaches: ['emdr', 'integrative'],
      training: [
        {
          title: 'Magíster en Psicotrauma',
          school: 'Universidad del Litoral Austral',
          year: '2016',
        },
      ],
      firstSession: 'No hace falta contar lo que pasó. Primero buscamos calma.',
      specialties: ['trauma', 'anxiety'],
      languages: ['es'],
      gender: 'female',
      priceMinor: 35_000,
    },
  },
  {
    displayName: 'Benjamín Araya',
    country: 'CL',
    rules: [...weekly([1, 3], 18, 22), ...weekly([6], 9, 14)],
    listing: {
      bio: 'Oriento a estudiantes y profesionales que dudan de su camino o de su propio valor. Sesiones prácticas y con objetivos claros.',
      practisingSince: 2022,
      approaches: ['solutionFocused'],
      specialties: ['career', 'workStress', 'selfEsteem'],
      languages: ['es'],
      gender: 'male',
      priceMinor: 28_000,
    },
  },
  {
    displayName: 'Milagros Quispe',
    country: 'PE',
    rules: weekly(WEEKDAYS, 8, 13),
    listing: {
      bio: 'Acompaño a madres, padres e hijos adultos en momentos de cambio, con respeto por la historia de cada familia.',
      practisingSince: 2006,
      approaches: ['systemic', 'narrative'],
      training: [
        {
          title: 'Maestría en Terapia Familiar',
          school: 'Instituto Cordillera',
          year: '2010',
        },
      ],
      firstSession: 'Dibujamos el mapa de tu familia.',
      specialties: ['family', 'grief', 'depression'],
      languages: ['es'],
      gender: 'female',
      priceMinor: 9_000,
    },
  },
  {
    displayName: 'Beatriz Conceição',
    firstMeeting: true,
    country: 'BR',
    language: 'pt',
    rules: weekly(WEEKDAYS, 12, 19),
    listing: {
      bio: 'Atendo adultos com ansiedade, depressão e esgotamento, com terapia cognitivo-comportamental. También atiendo en español.',
      practisingSince: 2015,
      approaches: ['cognitiveBehavioral'],
      training: [
        {
          title: 'Especialização em TCC',
          school: 'Instituto Maré Alta',
          year: '2017',
        },
      ],
      firstSession: 'Conversamos sobre o que você sente e montamos um plano.',
      specialties: ['anxiety', 'depression', 'workStress'],
      languages: ['pt', 'es'],
      gender: 'female',
      priceMinor: 18_000,
    },
  },
  {
    displayName: 'João Figueiredo',
    country: 'BR',
    language: 'pt',
    rules: weekly([2, 3, 4], 17, 22),
    listing: {
      bio: 'Trabalho com casais e com quem quer entender melhor os próprios vínculos, a partir da terapia focada nas emoções.',
      practisingSince: 2012,
      approaches: ['emotionFocused'],
      training: [
        {
          title: 'Mestrado em Psicologia Clínica',
          school: 'Instituto Maré Alta',
          year: '2015',
        },
      ],
      firstSession: 'Ouço a história de vocês, desde o começo.',
      specialties: ['couples', 'personalGrowth'],
      languages: ['pt', 'en'],
      gender: 'male',
      priceMinor: 22_000,
    },
  },
  {
    displayName: 'Valentina Silveira',
    country: 'UY',
    rules: weekly([1, 2, 3, 4], 9.5, 14.5),
    listing: {
      bio: 'Trabajo con la imagen corporal y la autoexigencia. No hace falta tener un diagnóstico para pedir una primera hora.',
      practisingSince: 2018,
      approaches: ['gestalt'],
      firstSession: 'Me cuentas qué te gustaría que fuera distinto.',
      specialties: ['eatingDisorders', 'selfEsteem'],
      languages: ['es', 'pt'],
      gender: 'female',
      priceMinor: 150_000,
    },
  },
  {
    displayName: 'Óscar Benítez',
    country: 'PY',
    rules: weekly(WEEKDAYS, 15, 20),
    listing: {
      bio: 'Uso la entrevista motivacional para acompañar cambios de hábitos, sin juicios y sin sermones.',
      practisingSince: 2016,
      approaches: ['motivational'],
      specialties: ['addictions', 'anxiety', 'other'],
      languages: ['es'],
      gender: 'male',
      priceMinor: 180_000,
    },
  },
  {
    displayName: 'Daniela Cevallos',
    country: 'EC',
    rules: weekly([0, 6], 9, 15),
    listing: {
      bio: 'Atiendo los fines de semana a quienes no pueden parar entre semana. Combino atención plena y terapia narrativa.',
      practisingSince: 2019,
      approaches: ['mindfulness', 'narrative'],
      training: [
        {
          title: 'Diplomado en Atención Plena',
          school: 'Instituto Cordillera',
          year: '2021',
        },
      ],
      firstSession: 'Terminamos con un ejercicio breve de respiración.',
      specialties: ['depression', 'trauma', 'personalGrowth'],
      languages: ['es', 'en'],
      gender: 'female',
      priceMinor: 3_000,
    },
  },
];
