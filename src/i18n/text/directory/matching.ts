export const es = {
  start: 'Ayúdame a elegir',
  startHint: 'Diez preguntas, unos dos minutos',
  title: 'Terapeutas para ti',
  reopenHint: 'Según tus últimas respuestas',
  howRanked:
    'Ordenamos estos perfiles según tus motivos, tu idioma, tu presupuesto y sus horas libres esta semana.',
  byAssistant:
    'El resumen y las razones los escribió una IA. No son una valoración clínica.',
  retake: 'Repetir el cuestionario',
  seeAll: 'Ver todos los perfiles',
  none: 'Aún no tenemos a quién sugerirte',
  noneText:
    'Guardamos tus respuestas, así que puedes buscar de nuevo cuando quieras.',
  fromEarlierAnswers:
    'No pudimos buscar con tus nuevas respuestas. Estas sugerencias son las de antes.',
  lookAgain: 'Buscar de nuevo',
  questionnaire: 'Cuestionario',
  progress: 'Pregunta {{number}} de {{total}}',
  lastStep: 'Último paso',
  skip: 'Prefiero buscar por mi cuenta',
  submit: 'Ver mis terapeutas',
  needsConnection:
    'Necesitas conexión para ver tus sugerencias. Tus respuestas siguen aquí.',
  noPreference: 'Me da igual',
  consents: {
    title: 'Antes de enviar tus respuestas',
    hint: 'Solo salen de tu teléfono con tu permiso.',
    required: 'Para continuar, marca los permisos que no son opcionales.',
  },
  mood: {
    title: '¿Cómo te has sentido en las últimas dos semanas?',
    hint: 'Con diez preguntas te sugerimos terapeutas. No hay respuestas buenas ni malas.',
  },
  anxiety: {
    '1': 'Nada',
    '2': 'Poca',
    '3': 'Algo',
    '4': 'Bastante',
    '5': 'Muchísima',
    title: '¿Cuánta ansiedad o preocupación has sentido?',
    hint: 'Piensa en las últimas dos semanas.',
  },
  sleep: {
    title: '¿Cómo has dormido?',
    hint: 'Piensa en una noche normal de estas semanas.',
  },
  selfHarm: {
    title: '¿Has pensado últimamente en hacerte daño o en quitarte la vida?',
    hint: 'Esta respuesta no se guarda ni sale de tu teléfono. Solo sirve para ofrecerte ayuda ahora.',
    no: 'No',
    yes: 'Sí',
    unsaid: 'Prefiero no responder',
    goOn: 'Gracias por decirlo. Nadie más verá esta respuesta, así que cuéntaselo también a tu terapeuta. Puedes continuar cuando quieras.',
  },
  mainConcern: {
    title: '¿Qué te trae a terapia?',
    hint: 'Elige lo que más pesa ahora.',
  },
  secondConcern: {
    title: '¿Hay algo más que quieras trabajar?',
    hint: 'Buscaremos a alguien que trate los dos temas.',
    none: 'Nada más por ahora',
  },
  gender: {
    title: '¿Con quién te sentirías más a gusto?',
    hint: 'Entre perfiles igual de afines, verás primero a quien prefieras.',
  },
  language: {
    title: '¿En qué idioma quieres tus sesiones?',
    hint: 'Elige aquel en el que te sale mejor hablar de ti.',
  },
  budget: {
    title: '¿Cuánto puedes pagar por sesión?',
    hint: 'Cada terapeuta cobra en su moneda; comparamos valores aproximados.',
  },
  timeOfDay: {
    title: '¿A qué hora te viene mejor?',
    hint: 'Según la hora de donde estás.',
    morning: 'Por la mañana',
    afternoon: 'Por la tarde',
    evening: 'Por la noche',
    any: 'A cualquier hora',
  },
};

export const en: typeof es = {
  start: 'Help me choose',
  startHint: 'Ten questions, about two minutes',
  title: 'Therapists for you',
  reopenHint: 'From your latest answers',
  howRanked:
    'We ranked these profiles by your concerns, your language, your budget and their free times this week.',
  byAssistant:
    'An AI wrote the summary and the reasons. They are not a clinical assessment.',
  retake: 'Retake the questionnaire',
  seeAll: 'See all profiles',
  none: 'We have no one to suggest yet',
  noneText: 'We kept your answers, so you can look again whenever you like.',
  fromEarlierAnswers:
    'We couldn’t search with your new answers. These are your earlier suggestions.',
  lookAgain: 'Look again',
  questionnaire: 'Questionnaire',
  progress: 'Question {{number}} of {{total}}',
  lastStep: 'Last step',
  skip: 'I’d rather browse on my own',
  submit: 'See my matches',
  needsConnection:
    'You need a connection to see your suggestions. Your answers are still here.',
  noPreference: 'No preference',
  consents: {
    title: 'Before your answers are sent',
    hint: 'They leave your phone only with your consent.',
    required: 'To continue, tick the consents that are not optional.',
  },
  mood: {
    title: 'How have you felt over the last two weeks?',
    hint: 'Ten questions help us suggest therapists. There are no right or wrong answers.',
  },
  anxiety: {
    '1': 'None',
    '2': 'A little',
    '3': 'Some',
    '4': 'Quite a lot',
    '5': 'A great deal',
    title: 'How much anxiety or worry have you felt?',
    hint: 'Think of the last two weeks.',
  },
  sleep: {
    title: 'How have you been sleeping?',
    hint: 'Think of a usual night in recent weeks.',
  },
  selfHarm: {
    title: 'Have you recently thought of hurting yourself or ending your life?',
    hint: 'This answer isn’t saved and never leaves your phone. We ask only to offer you help now.',
    no: 'No',
    yes: 'Yes',
    unsaid: 'I’d rather not say',
    goOn: 'Thank you for saying so. No one else will see this answer, so tell your therapist too. You can continue whenever you like.',
  },
  mainConcern: {
    title: 'What brings you to therapy?',
    hint: 'Choose what weighs most right now.',
  },
  secondConcern: {
    title: 'Is there anything else you’d like to work on?',
    hint: 'We’ll look for someone who works with both.',
    none: 'Nothing else for now',
  },
  gender: {
    title: 'Who would you feel most at ease with?',
    hint: 'Among equally good matches, your preference comes first.',
  },
  language: {
    title: 'Which language would you like your sessions in?',
    hint: 'Choose the one in which it’s easiest to talk about yourself.',
  },
  budget: {
    title: 'How much can you pay per session?',
    hint: 'Therapists charge in their own currency; we compare approximate values.',
  },
  timeOfDay: {
    title: 'What time of day suits you best?',
    hint: 'By the time where you are.',
    morning: 'Morning',
    afternoon: 'Afternoon',
    evening: 'Evening',
    any: 'Any time',
  },
};

export const pt: typeof es = {
  start: 'Ajude-me a escolher',
  startHint: 'Dez perguntas, cerca de dois minutos',
  title: 'Terapeutas para você',
  reopenHint: 'Conforme suas últimas respostas',
  howRanked:
    'Ordenamos estes perfis pelos seus motivos, seu idioma, seu orçamento e os horários livres nesta semana.',
  byAssistant:
    'O resumo e as razões foram escritos por uma IA. Não são uma avaliação clínica.',
  retake: 'Refazer o questionário',
  seeAll: 'Ver todos os perfis',
  none: 'Ainda não temos quem sugerir',
  noneText:
    'Guardamos suas respostas, então você pode buscar de novo quando quiser.',
  fromEarlierAnswers:
    'Não conseguimos buscar com suas novas respostas. Estas são as sugestões de antes.',
  lookAgain: 'Buscar de novo',
  questionnaire: 'Questionário',
  progress: 'Pergunta {{number}} de {{total}}',
  lastStep: 'Último passo',
  skip: 'Prefiro buscar por conta própria',
  submit: 'Ver terapeutas para mim',
  needsConnection:
    'Você precisa de conexão para ver as sugestões. Suas respostas continuam aqui.',
  noPreference: 'Tanto faz',
  consents: {
    title: 'Antes de enviar suas respostas',
    hint: 'Elas só saem do seu celular com a sua autorização.',
    required: 'Para continuar, marque as autorizações que não são opcionais.',
  },
  mood: {
    title: 'Como você se sentiu nas últimas duas semanas?',
    hint: 'Com dez perguntas sugerimos terapeutas. Não há respostas certas nem erradas.',
  },
  anxiety: {
    '1': 'Nenhuma',
    '2': 'Pouca',
    '3': 'Alguma',
    '4': 'Bastante',
    '5': 'Muitíssima',
    title: 'Quanta ansiedade ou preocupação você sentiu?',
    hint: 'Pense nas últimas duas semanas.',
  },
  sleep: {
    title: 'Como você tem dormido?',
    hint: 'Pense em uma noite comum destas semanas.',
  },
  selfHarm: {
    title:
      'Você pensou recentemente em se machucar ou em tirar a própria vida?',
    hint: 'Esta resposta não é guardada nem sai do seu celular. Serve só para oferecer ajuda agora.',
    no: 'Não',
    yes: 'Sim',
    unsaid: 'Prefiro não responder',
    goOn: 'Agradecemos por contar. Ninguém mais verá esta resposta, então conte também na terapia. Você pode continuar quando quiser.',
  },
  mainConcern: {
    title: 'O que traz você à terapia?',
    hint: 'Escolha o que mais pesa agora.',
  },
  secondConcern: {
    title: 'Há algo mais que você queira trabalhar?',
    hint: 'Vamos procurar alguém que trabalhe com os dois temas.',
    none: 'Nada mais por enquanto',
  },
  gender: {
    title: 'Com quem você se sentiria mais à vontade?',
    hint: 'Entre perfis com a mesma afinidade, sua preferência vem primeiro.',
  },
  language: {
    title: 'Em que idioma você quer suas sessões?',
    hint: 'Escolha aquele em que é mais fácil falar de você.',
  },
  budget: {
    title: 'Quanto você pode pagar por sessão?',
    hint: 'Cada terapeuta cobra na própria moeda; comparamos valores aproximados.',
  },
  timeOfDay: {
    title: 'Qual horário é melhor para você?',
    hint: 'Pelo horário de onde você está.',
    morning: 'De manhã',
    afternoon: 'À tarde',
    evening: 'À noite',
    any: 'Qualquer horário',
  },
};
