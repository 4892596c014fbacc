export const es = {
  title: 'Horarios',
  weekly: 'Cada semana',
  firstStep: 'Activa un día, ajusta sus horas y cópialas a los demás.',
  closed: 'No atiendes',
  addBlock: '{{day}}: añadir horas',
  removeBlock: 'Quitar estas horas',
  copyFrom: '{{day}}: copiar a otros días',
  copyText:
    'Los días que elijas tendrán estas mismas horas, en lugar de las suyas.',
  copy: 'Copiar',
  start: 'Desde',
  end: 'Hasta',
  date: 'Fecha',
  firstDay: 'Primer día',
  lastDay: 'Último día',
  add: 'Añadir',
  gridHint: 'Cada hora empieza una sesión de 50 minutos.',
  movesStarts:
    'Estas horas se unen a las que ya tienes y mueven sus inicios: se ofrecerán las {{to}} en lugar de las {{from}}, y así las siguientes.',
  keepStarts: 'Para mantener tus horas de siempre',
  endsBeforeStart:
    'La hora final debe ser posterior a la inicial. Para pasar de la medianoche, añade horas al día siguiente.',
  tooShort: 'Deja al menos 50 minutos, lo que dura una sesión.',
  lastBeforeFirst: 'El último día no puede ser anterior al primero.',
  runTooLong: 'Puedes marcar hasta un año de una vez.',
  tooManyBlocks:
    'Una semana admite hasta {{most}} tramos. Une o quita algunos.',
  tooManyChanges: 'Caben hasta {{most}} fechas con cambios. Quita algunas.',
  changes: {
    title: 'Cambios por fecha',
    onDayOff: 'No se ofrecen: es día libre',
    extra: {
      action: 'Horas extra',
      name: '{{times}} · horas extra',
      text: 'Abre horas solo para una fecha, además de las de cada semana.',
    },
    blocked: {
      action: 'Bloquear horas',
      name: '{{times}} · bloqueado',
      text: 'Nadie podrá reservar en ese tramo. El resto del día sigue igual.',
    },
    daysOff: {
      action: 'Días libres',
      name: 'No atiendes',
      text: 'Nadie podrá reservar en esos días, ambos incluidos.',
    },
  },
  preview: 'Así quedan tus horas',
  previewText:
    'Lo que se podrá reservar, ya descontadas tus sesiones y tus horas ocupadas.',
  noSlots: 'Sin horas libres',
  showDays: 'Ver {{days}} días',
  save: 'Guardar horarios',
  saved: 'Horarios guardados',
  needsConnection: 'Podrás guardar cuando vuelva la conexión.',
  outside_one: 'Una sesión queda fuera de tu horario',
  outside_other: '{{count}} sesiones quedan fuera de tu horario',
  outsideText_one:
    'Sigue en pie: cambiar tus horas no cancela nada. Si no puedes atenderla, ábrela desde la agenda.',
  outsideText_other:
    'Siguen en pie: cambiar tus horas no cancela nada. Si no puedes atender alguna, ábrela desde la agenda.',
  saveAnyway: 'Entendido, guardar',
  zone: 'Zona horaria',
  newPatients: {
    title: 'Pacientes nuevos',
    firstMeeting: 'Ofrecer un primer encuentro gratis',
    firstMeetingText:
      '{{minutes}} minutos para conocerse, una vez por persona. Ocupa una de tus horas.',
    notTakingNew: 'No recibir pacientes nuevos',
    notTakingNewText:
      'Dejas de aparecer en búsquedas y sugerencias. Tus pacientes, y quienes invites, pueden seguir reservando.',
    reminder:
      'No estás recibiendo pacientes nuevos. Los tuyos sí pueden reservar.',
  },
  notice: {
    label: 'Antelación mínima',
    hint: 'El margen que necesitas antes de una sesión nueva o cambiada de hora.',
    none: 'Ninguna',
    hours_one: '{{count}} hora',
    hours_other: '{{count}} horas',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
  },
  openHours: 'Abrir horas',
  reviewHours: 'Revisar mis horarios',
};

export const en: typeof es = {
  title: 'Hours',
  weekly: 'Every week',
  firstStep: 'Turn on a day, set its hours and copy them to the others.',
  closed: 'Day off',
  addBlock: '{{day}}: add hours',
  removeBlock: 'Remove these hours',
  copyFrom: '{{day}}: copy to other days',
  copyText:
    'The days you choose will have these same hours in place of their own.',
  copy: 'Copy',
  start: 'From',
  end: 'Until',
  date: 'Date',
  firstDay: 'First day',
  lastDay: 'Last day',
  add: 'Add',
  gridHint: 'A 50-minute session starts every hour.',
  movesStarts:
    'These hours join the ones you have and move their starts: {{to}} will be offered in place of {{from}}, and so on.',
  keepStarts: 'To keep your usual starts',
  endsBeforeStart:
    'The end must come after the start. To go past midnight, add hours to the next day.',
  tooShort: 'Leave at least 50 minutes, the length of a session.',
  lastBeforeFirst: 'The last day cannot come before the first.',
  runTooLong: 'You can mark up to a year at once.',
  tooManyBlocks: 'A week takes up to {{most}} blocks. Join or remove some.',
  tooManyChanges: 'There is room for {{most}} changed dates. Remove some.',
  changes: {
    title: 'Changes by date',
    onDayOff: 'Not offered: a day off',
    extra: {
      action: 'Extra hours',
      name: '{{times}} · extra hours',
      text: 'Open hours on one date only, on top of your weekly ones.',
    },
    blocked: {
      action: 'Block hours',
      name: '{{times}} · blocked',
      text: 'No one can book in that stretch. The rest of the day stays the same.',
    },
    daysOff: {
      action: 'Days off',
      name: 'Time off',
      text: 'No one can book on those days, first and last included.',
    },
  },
  preview: 'How your hours look',
  previewText:
    'What patients can book, once your sessions and busy hours are taken out.',
  noSlots: 'No free times',
  showDays: 'Show {{days}} days',
  save: 'Save hours',
  saved: 'Hours saved',
  needsConnection: 'You can save once you are back online.',
  outside_one: 'One session falls outside your hours',
  outside_other: '{{count}} sessions fall outside your hours',
  outsideText_one:
    'It still stands: changing your hours cancels nothing. If you cannot keep it, open it from the agenda.',
  outsideText_other:
    'They still stand: changing your hours cancels nothing. If you cannot keep one, open it from the agenda.',
  saveAnyway: 'Got it, save',
  zone: 'Time zone',
  newPatients: {
    title: 'New patients',
    firstMeeting: 'Offer a free first meeting',
    firstMeetingText:
      '{{minutes}} minutes to meet, once for each person. It takes one of your slots.',
    notTakingNew: 'Not taking new patients',
    notTakingNewText:
      'You no longer appear in searches or matches. Your patients, and anyone you invite, can still book.',
    reminder: 'You’re not taking new patients. Your own can still book.',
  },
  notice: {
    label: 'Minimum notice',
    hint: 'How far ahead a session must be booked or moved.',
    none: 'None',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  },
  openHours: 'Add hours',
  reviewHours: 'Review my hours',
};

export const pt: typeof es = {
  title: 'Horários',
  weekly: 'Toda semana',
  firstStep: 'Ative um dia, ajuste os horários e copie para os outros.',
  closed: 'Sem atendimento',
  addBlock: '{{day}}: adicionar horário',
  removeBlock: 'Remover este horário',
  copyFrom: '{{day}}: copiar para outros dias',
  copyText:
    'Os dias que você escolher terão estes mesmos horários, no lugar dos atuais.',
  copy: 'Copiar',
  start: 'Das',
  end: 'Até',
  date: 'Data',
  firstDay: 'Primeiro dia',
  lastDay: 'Último dia',
  add: 'Adicionar',
  gridHint: 'A cada hora começa uma sessão de 50 minutos.',
  movesStarts:
    'Este horário se junta aos que você já tem e muda os inícios: vamos oferecer {{to}} em vez de {{from}}, e assim por diante.',
  keepStarts: 'Para manter seus horários de sempre',
  endsBeforeStart:
    'O fim deve ser depois do início. Para passar da meia-noite, adicione um horário no dia seguinte.',
  tooShort: 'Deixe pelo menos 50 minutos, a duração de uma sessão.',
  lastBeforeFirst: 'O último dia não pode ser antes do primeiro.',
  runTooLong: 'Você pode marcar até um ano de uma vez.',
  tooManyBlocks:
    'Uma semana aceita até {{most}} faixas. Junte ou remova algumas.',
  tooManyChanges: 'Cabem até {{most}} datas com mudanças. Remova algumas.',
  changes: {
    title: 'Mudanças por data',
    onDayOff: 'Não oferecido: é folga',
    extra: {
      action: 'Horário extra',
      name: '{{times}} · horário extra',
      text: 'Abra um horário só em uma data, além dos de toda semana.',
    },
    blocked: {
      action: 'Bloquear horário',
      name: '{{times}} · bloqueado',
      text: 'Ninguém poderá agendar nessa faixa. O resto do dia continua igual.',
    },
    daysOff: {
      action: 'Dias de folga',
      name: 'Folga',
      text: 'Ninguém poderá agendar nesses dias, incluindo o primeiro e o último.',
    },
  },
  preview: 'Como ficam seus horários',
  previewText:
    'O que poderá ser agendado, já descontados suas sessões e seus horários ocupados.',
  noSlots: 'Sem vagas',
  showDays: 'Ver {{days}} dias',
  save: 'Salvar horários',
  saved: 'Horários salvos',
  needsConnection: 'Você poderá salvar quando a conexão voltar.',
  outside_one: 'Uma sessão fica fora do seu horário',
  outside_other: '{{count}} sessões ficam fora do seu horário',
  outsideText_one:
    'Ela continua marcada: mudar seus horários não cancela nada. Se não puder atender, abra-a pela agenda.',
  outsideText_other:
    'Elas continuam marcadas: mudar seus horários não cancela nada. Se não puder atender alguma, abra-a pela agenda.',
  saveAnyway: 'Entendi, salvar',
  zone: 'Fuso horário',
  newPatients: {
    title: 'Novos pacientes',
    firstMeeting: 'Oferecer um primeiro encontro grátis',
    firstMeetingText:
      '{{minutes}} minutos para se conhecerem, uma vez por pessoa. Ocupa um dos seus horários.',
    notTakingNew: 'Não aceitar novos pacientes',
    notTakingNewText:
      'Você deixa de aparecer em buscas e sugestões. Seus pacientes, e quem você convidar, podem continuar reservando.',
    reminder:
      'Você não está aceitando novos pacientes. Os seus podem reservar.',
  },
  notice: {
    label: 'Antecedência mínima',
    hint: 'O tempo de que você precisa antes de uma sessão nova ou remarcada.',
    none: 'Nenhuma',
    hours_one: '{{count}} hora',
    hours_other: '{{count}} horas',
    days_one: '{{count}} dia',
    days_other: '{{count}} dias',
  },
  openHours: 'Abrir horários',
  reviewHours: 'Revisar meus horários',
};
