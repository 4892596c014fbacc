export const es = {
  title: 'Ajustes',
  preferences: 'Preferencias',
  security: 'Seguridad',
  privacy: 'Privacidad y datos',
  zone: 'Zona horaria',
  phoneZone: 'La del teléfono ({{city}})',
  theme: 'Tema',
  themes: {
    system: 'El del teléfono',
    light: 'Claro',
    dark: 'Oscuro',
  },
  offline:
    'El idioma, el país y la zona horaria se guardarán en tu cuenta si la app sigue abierta cuando vuelva la conexión.',
  consents: {
    title: 'Tus permisos',
    intro:
      'Tú decides. Puedes retirar un permiso cuando quieras y volver a darlo después.',
    given: 'Dado el {{date}}',
    withdrawn: 'Retirado el {{date}}',
    notGiven: 'Sin autorizar',
    give: 'Dar permiso',
    withdraw: 'Retirar permiso',
    withdrawTitle: '¿Retirar este permiso?',
    keep: 'Mantenerlo',
    healthData: {
      name: 'Datos de salud',
      changes:
        'Borraremos ahora tu cuestionario y tus sugerencias de terapeutas, y no se podrán recuperar. Para responderlo de nuevo o reservar otra sesión tendrás que volver a dar el permiso.',
      stays:
        'Tus sesiones ya reservadas siguen en pie. También se conservan tus pagos, tu diario, tus mensajes y las notas de tu terapeuta.',
    },
    remoteCare: {
      name: 'Atención a distancia',
      changes:
        'No podrás reservar sesiones ni recibir nuevas sugerencias de terapeutas hasta que vuelvas a darlo.',
      stays:
        'Tus sesiones ya reservadas siguen en pie. Si no quieres asistir, cancélalas en Sesiones, donde cada una indica hasta cuándo es gratis.',
    },
    assistant: {
      name: 'Asistente de IA',
      changes:
        'Nada tuyo volverá a enviarse al modelo de IA. El asistente dejará de responder y borraremos el resumen y los motivos que escribió en tus sugerencias.',
      stays:
        'La ayuda en crisis sigue disponible. Tu conversación queda cifrada y puedes borrarla en Asistente.',
    },
  },
  name: {
    title: 'Nombre',
    change: 'Cambiar el nombre',
    hint: 'Así te verán tus terapeutas. Las sesiones pasadas conservan el nombre anterior.',
    offline:
      'Necesitas conexión para cambiar tu nombre. Lo que escribiste sigue aquí.',
    saved: 'Nombre guardado',
  },
};

export const en: typeof es = {
  title: 'Settings',
  preferences: 'Preferences',
  security: 'Security',
  privacy: 'Privacy and data',
  zone: 'Time zone',
  phoneZone: 'Same as the phone ({{city}})',
  theme: 'Theme',
  themes: {
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  offline:
    'Language, country and time zone will be saved to your account if the app is still open when the connection returns.',
  consents: {
    title: 'Your consents',
    intro:
      'It’s your decision. You can withdraw a consent at any time and give it again later.',
    given: 'Given on {{date}}',
    withdrawn: 'Withdrawn on {{date}}',
    notGiven: 'Not given',
    give: 'Give consent',
    withdraw: 'Withdraw consent',
    withdrawTitle: 'Withdraw this consent?',
    keep: 'Keep it',
    healthData: {
      name: 'Health data',
      changes:
        'We’ll delete your questionnaire and your suggested therapists now, for good. To answer it again or book another session, you’ll need to give this consent again.',
      stays:
        'Sessions you’ve already booked still stand. Your payments, journal, messages and your therapist’s notes are kept too.',
    },
    remoteCare: {
      name: 'Remote care',
      changes:
        'You won’t be able to book sessions or get new therapist suggestions until you give it again.',
      stays:
        'Sessions you’ve already booked still stand. If you don’t want to attend, cancel them in Sessions, where each shows until when that is free.',
    },
    assistant: {
      name: 'AI assistant',
      changes:
        'Nothing of yours will be sent to the AI model again. The assistant will stop answering, and we’ll delete the summary and reasons it wrote for your suggestions.',
      stays:
        'Crisis help stays available. Your conversation stays encrypted, and you can clear it in Assistant.',
    },
  },
  name: {
    title: 'Name',
    change: 'Change name',
    hint: 'This is how your therapists will see you. Past sessions keep the earlier name.',
    offline:
      'You need a connection to change your name. What you typed is still here.',
    saved: 'Name saved',
  },
};

export const pt: typeof es = {
  title: 'Configurações',
  preferences: 'Preferências',
  security: 'Segurança',
  privacy: 'Privacidade e dados',
  zone: 'Fuso horário',
  phoneZone: 'O do celular ({{city}})',
  theme: 'Tema',
  themes: {
    system: 'O do celular',
    light: 'Claro',
    dark: 'Escuro',
  },
  offline:
    'O idioma, o país e o fuso horário serão salvos na sua conta se o app ainda estiver aberto quando a conexão voltar.',
  consents: {
    title: 'Suas autorizações',
    intro:
      'A decisão é sua. Você pode retirar uma autorização quando quiser e dá-la de novo depois.',
    given: 'Dada em {{date}}',
    withdrawn: 'Retirada em {{date}}',
    notGiven: 'Sem autorização',
    give: 'Autorizar',
    withdraw: 'Retirar autorização',
    withdrawTitle: 'Retirar esta autorização?',
    keep: 'Manter',
    healthData: {
      name: 'Dados de saúde',
      changes:
        'Vamos apagar agora seu questionário e suas sugestões de terapeutas, sem volta. Para responder de novo ou reservar outra sessão, você precisará autorizar novamente.',
      stays:
        'As sessões já reservadas continuam valendo. Seus pagamentos, seu diário, suas mensagens e as notas de quem atende você também são mantidos.',
    },
    remoteCare: {
      name: 'Atendimento a distância',
      changes:
        'Você não poderá reservar sessões nem receber novas sugestões de terapeutas até autorizar de novo.',
      stays:
        'As sessões já reservadas continuam valendo. Se não quiser participar, cancele em Sessões, onde cada uma mostra até quando isso é grátis.',
    },
    assistant: {
      name: 'Assistente de IA',
      changes:
        'Nada seu voltará a ser enviado ao modelo de IA. O assistente deixará de responder, e vamos apagar o resumo e os motivos que ele escreveu nas suas sugestões.',
      stays:
        'A ajuda em crise continua disponível. Sua conversa fica criptografada, e você pode apagá-la em Assistente.',
    },
  },
  name: {
    title: 'Nome',
    change: 'Alterar o nome',
    hint: 'É assim que seus terapeutas verão você. As sessões passadas mantêm o nome anterior.',
    offline:
      'Você precisa de conexão para alterar seu nome. O que você escreveu continua aqui.',
    saved: 'Nome salvo',
  },
};
