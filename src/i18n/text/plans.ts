export const es = {
  title: 'Plan de sesiones',
  list: 'Planes',
  none: 'Aún no tienes planes en marcha',
  noneText:
    'Un plan le guarda a tu paciente la misma hora cada semana. Proponlo desde su ficha.',
  toPatients: 'Ver mis pacientes',
  yours: 'Tu plan con {{name}}',
  offered: '{{name}} te propone un plan',
  seeOffer: 'Ver la propuesta',
  rhythm: {
    '1': 'Cada semana',
    '2': 'Cada dos semanas',
  },
  sessions_one: '{{count}} sesión',
  sessions_other: '{{count}} sesiones',
  perSession: '{{price}} por sesión',
  progress_one: '{{done}} de {{count}} sesión',
  progress_other: '{{done}} de {{count}} sesiones',
  status: {
    proposed: 'Propuesto',
    active: 'En marcha',
    finished: 'Completado',
    ended: 'Terminado',
    expired: 'Sin respuesta',
    declined: 'Sin efecto',
  },
  states: {
    reserved: 'Reservada',
    paid: 'Pagada',
    done: 'Realizada',
    missed: 'No realizada',
    skipped: 'Sin sesión',
    released: 'Liberada',
    proposed: 'Propuesta',
    due: 'Sin pagar',
    automatic: 'Se paga sola',
  },
  dates: 'Fechas',
  next: 'Próxima: {{date}}, {{time}}',
  pay: 'Pagar la sesión del {{date}}',
  payBy: 'Te guardamos esa hora hasta el {{date}}, {{time}}.',
  payFrom: 'Podrás pagar la sesión del {{date}} desde el {{from}}.',
  releasedAt: 'Si sigue sin pagar el {{date}}, {{time}}, la hora se libera.',
  terms: {
    patient:
      'Aceptar no tiene costo. Pagas cada sesión por separado, hasta {{hours}} horas antes, y puedes saltar una semana o terminar cuando quieras.',
    therapist:
      'Nadie más verá estas horas. Cada sesión se paga por separado, y la que siga sin pagar {{hours}} horas antes se libera.',
  },
  answerBy: 'La propuesta vale hasta el {{date}}, {{time}}.',
  clockShift:
    'Por el cambio de hora, desde el {{date}} será a las {{time}} ({{zone}}).',
  accept: 'Aceptar el plan',
  accepted: 'Esas horas ya son tuyas',
  skip: {
    action: 'Saltar esta fecha',
    text: 'Si la saltas, la hora queda libre y avisamos a {{name}}. Si hay sitio, el plan suma otra fecha al final.',
    last: 'Es la última fecha. Si la saltas, avisamos a {{name}} y el plan termina, salvo que haya sitio para sumarle otra.',
    done: 'Esa semana no habrá sesión',
  },
  keep: 'Ahora no',
  end: {
    active: {
      action: 'Terminar el plan',
      question: '¿Terminar el plan?',
      text: 'Las horas sin pagar quedarán libres y avisaremos a {{name}}. Las sesiones ya pagadas siguen en pie.',
      confirm: 'Sí, terminarlo',
    },
    patient: {
      action: 'Rechazar la propuesta',
      question: '¿Rechazar la propuesta?',
      text: 'Avisaremos a {{name}}. Podrás seguir reservando sesiones sueltas.',
      confirm: 'Sí, rechazarla',
    },
    therapist: {
      action: 'Retirar la propuesta',
      question: '¿Retirar la propuesta?',
      text: 'Sus horas quedarán libres y avisaremos a {{name}}.',
      confirm: 'Sí, retirarla',
    },
  },
  continue: 'Proponer más sesiones',
  form: {
    title: 'Proponer plan',
    for: 'Para {{name}}',
    rhythm: 'Frecuencia',
    sessions: 'Número de sesiones',
    price: 'Precio por sesión (opcional)',
    priceHint:
      'Escribe uno más bajo solo para esta persona, o déjalo vacío para cobrar {{price}}.',
    first: 'Primera sesión',
    firstHint:
      'Con {{hours}} horas de margen, para que dé tiempo a aceptar y pagar.',
    otherStart: 'Empezar otro día',
    passedOver:
      'Saltamos las fechas en que esa hora no está libre ({{dates}}).',
    doesNotFit:
      'En un año solo caben {{fit}} a esa hora. Elige otra hora o menos sesiones.',
    choose: 'Elige la primera sesión',
    send: 'Enviar la propuesta',
    unlisted:
      'Podrás proponer planes y sesiones cuando tu perfil y tus horarios estén publicados',
    checkPrice: 'Revisa el precio antes de enviarla.',
    aboveListed: 'No puede superar tu precio habitual, {{price}}.',
  },
  refusals: {
    planClosed: 'Esta propuesta ya no está en pie.',
    planHourGone: 'Esa hora ya no está guardada. No se cobró nada.',
    planHourPaid: 'Esa sesión ya está pagada.',
    planHourTooFar:
      'Aún falta más de un mes para esa sesión. Podrás pagarla más adelante.',
    planHoursChanged:
      'Tu agenda acaba de cambiar. Revisa las fechas y envíala de nuevo.',
    planNeedsThread: 'Esta persona cerró la conversación o su cuenta.',
    planPatientArchived:
      'Esta persona está en tu archivo. Sácala de ahí para proponerle un plan o una sesión.',
    tooManyPlanProposals:
      'Ya le propusiste 8 planes o sesiones en 7 días, que es el máximo. Podrás enviar otro en unos días.',
    planPriceChanged:
      'Tu precio habitual acaba de cambiar. Revisa el que propones.',
    tooManyPlans:
      'Caben 4 planes u ofertas abiertos por paciente y 150 en total. Termina alguno antes.',
    planAlreadySent:
      'Tu primer envío sí llegó, con otras condiciones. Revísalo en la ficha del paciente.',
  },
  tapHint: {
    patient: 'Toca una fecha para pagarla o saltarla.',
    therapist: 'Toca una fecha para saltarla.',
  },
  held_one: '{{count}} sesión realizada',
  held_other: '{{count}} sesiones realizadas',
  noneHeld: 'Sin sesiones realizadas',
  toPatient: 'Ver su ficha',
  starts: 'Empezaría el {{date}}',
};

export const en: typeof es = {
  title: 'Care plan',
  list: 'Plans',
  none: 'You have no plans under way',
  noneText:
    'A plan keeps the same time for a patient, week after week. Propose one from their page.',
  toPatients: 'See my patients',
  yours: 'Your plan with {{name}}',
  offered: '{{name}} proposes a plan',
  seeOffer: 'See the proposal',
  rhythm: {
    '1': 'Every week',
    '2': 'Every two weeks',
  },
  sessions_one: '{{count}} session',
  sessions_other: '{{count}} sessions',
  perSession: '{{price}} per session',
  progress_one: '{{done}} of {{count}} session',
  progress_other: '{{done}} of {{count}} sessions',
  status: {
    proposed: 'Proposed',
    active: 'Under way',
    finished: 'Completed',
    ended: 'Ended',
    expired: 'Unanswered',
    declined: 'Called off',
  },
  states: {
    reserved: 'Reserved',
    paid: 'Paid',
    done: 'Completed',
    missed: 'Missed',
    skipped: 'Skipped',
    released: 'Released',
    proposed: 'Proposed',
    due: 'Unpaid',
    automatic: 'Pays itself',
  },
  dates: 'Dates',
  next: 'Next: {{date}}, {{time}}',
  pay: 'Pay for {{date}}',
  payBy: 'We’ll keep that time for you until {{date}}, {{time}}.',
  payFrom: 'From {{from}} you can pay for the {{date}} session.',
  releasedAt:
    'If it is still unpaid on {{date}}, {{time}}, the hour is released.',
  terms: {
    patient:
      'Accepting costs nothing. You pay for each session on its own, up to {{hours}} hours before, and can skip a week or end the plan at any time.',
    therapist:
      'Nobody else sees these hours. Each session is paid for on its own, and one still unpaid {{hours}} hours before is released.',
  },
  answerBy: 'The proposal holds until {{date}}, {{time}}.',
  clockShift:
    'Because the clocks change, sessions start at {{time}} ({{zone}}) from {{date}}.',
  accept: 'Accept the plan',
  accepted: 'Those times are yours',
  skip: {
    action: 'Skip this date',
    text: 'If you skip it, the hour is freed and we tell {{name}}. Where there is room, the plan adds a date at the end.',
    last: 'This is the last date. If you skip it, we tell {{name}} and the plan ends, unless there is room to add another.',
    done: 'There is no session that week',
  },
  keep: 'Not now',
  end: {
    active: {
      action: 'End the plan',
      question: 'End the plan?',
      text: 'We’ll release its unpaid dates and tell {{name}}. Sessions already paid for still stand.',
      confirm: 'Yes, end it',
    },
    patient: {
      action: 'Turn it down',
      question: 'Turn the proposal down?',
      text: 'We will tell {{name}}. You can still book single sessions.',
      confirm: 'Yes, turn it down',
    },
    therapist: {
      action: 'Withdraw the proposal',
      question: 'Withdraw the proposal?',
      text: 'We’ll release its dates and tell {{name}}.',
      confirm: 'Yes, withdraw it',
    },
  },
  continue: 'Propose more sessions',
  form: {
    title: 'Propose a plan',
    for: 'For {{name}}',
    rhythm: 'How often',
    sessions: 'Number of sessions',
    price: 'Price per session (optional)',
    priceHint:
      'Enter a lower one for this person alone, or leave it empty to charge {{price}}.',
    first: 'First session',
    firstHint:
      'At least {{hours}} hours ahead, which leaves time to accept and pay.',
    otherStart: 'Start on another day',
    passedOver: 'We skip the dates when that time isn’t available ({{dates}}).',
    doesNotFit:
      'Only {{fit}} fit at that hour within a year. Choose another hour or fewer sessions.',
    choose: 'Choose the first session',
    send: 'Send the proposal',
    unlisted:
      'You can propose plans and sessions once your profile and your hours are published',
    checkPrice: 'Check the price before you send it.',
    aboveListed: 'It cannot be above your usual price, {{price}}.',
  },
  refusals: {
    planClosed: 'This proposal no longer holds.',
    planHourGone: 'That hour is no longer kept. Nothing was charged.',
    planHourPaid: 'That session is already paid for.',
    planHourTooFar:
      'That session is over a month away. You can pay for it later.',
    planHoursChanged:
      'Your calendar has just changed. Check the dates and send it again.',
    planNeedsThread:
      'This person has closed the conversation or their account.',
    planPatientArchived:
      'This person is in your archive. Restore them to propose a plan or a session.',
    tooManyPlanProposals:
      'You have proposed 8 plans or sessions to this person in 7 days, which is the limit. You can send another in a few days.',
    planPriceChanged:
      'Your usual price has just changed. Check the one you propose.',
    tooManyPlans:
      'There is room for 4 open plans or offers with a patient, and 150 in all. End one first.',
    planAlreadySent:
      'Your first try did arrive, on other terms. Look at it on the patient’s page.',
  },
  tapHint: {
    patient: 'Tap a date to pay for it or skip it.',
    therapist: 'Tap a date to skip it.',
  },
  held_one: '{{count}} session completed',
  held_other: '{{count}} sessions completed',
  noneHeld: 'No sessions completed',
  toPatient: 'See their record',
  starts: 'Would start on {{date}}',
};

export const pt: typeof es = {
  title: 'Plano de sessões',
  list: 'Planos',
  none: 'Você ainda não tem planos em andamento',
  noneText:
    'Um plano guarda o mesmo horário toda semana. Proponha pela ficha de quem você atende.',
  toPatients: 'Ver meus pacientes',
  yours: 'Seu plano com {{name}}',
  offered: '{{name}} propõe um plano',
  seeOffer: 'Ver a proposta',
  rhythm: {
    '1': 'Toda semana',
    '2': 'A cada duas semanas',
  },
  sessions_one: '{{count}} sessão',
  sessions_other: '{{count}} sessões',
  perSession: '{{price}} por sessão',
  progress_one: '{{done}} de {{count}} sessão',
  progress_other: '{{done}} de {{count}} sessões',
  status: {
    proposed: 'Proposto',
    active: 'Em andamento',
    finished: 'Concluído',
    ended: 'Encerrado',
    expired: 'Sem resposta',
    declined: 'Sem efeito',
  },
  states: {
    reserved: 'Reservada',
    paid: 'Paga',
    done: 'Realizada',
    missed: 'Não realizada',
    skipped: 'Sem sessão',
    released: 'Liberada',
    proposed: 'Proposta',
    due: 'A pagar',
    automatic: 'Automática',
  },
  dates: 'Datas',
  next: 'Próxima: {{date}}, {{time}}',
  pay: 'Pagar a sessão de {{date}}',
  payBy: 'Guardamos esse horário até {{date}}, {{time}}.',
  payFrom: 'A partir de {{from}}, a sessão de {{date}} poderá ser paga.',
  releasedAt: 'Se não for paga até {{date}}, {{time}}, o horário é liberado.',
  terms: {
    patient:
      'Aceitar não custa nada. Você paga cada sessão separadamente, até {{hours}} horas antes, e pode pular uma semana ou encerrar quando quiser.',
    therapist:
      'Ninguém mais verá estes horários. Cada sessão é paga separadamente, e a que não for paga até {{hours}} horas antes é liberada.',
  },
  answerBy: 'A proposta vale até {{date}}, {{time}}.',
  clockShift:
    'Com a mudança de hora, a partir de {{date}} será às {{time}} ({{zone}}).',
  accept: 'Aceitar o plano',
  accepted: 'Esses horários agora são seus',
  skip: {
    action: 'Pular esta data',
    text: 'Se você pular, o horário fica livre e avisamos {{name}}. Se houver vaga, o plano ganha outra data no final.',
    last: 'É a última data. Se você pular, avisamos {{name}} e o plano termina, a menos que haja vaga para mais uma.',
    done: 'Não haverá sessão nessa semana',
  },
  keep: 'Agora não',
  end: {
    active: {
      action: 'Encerrar o plano',
      question: 'Encerrar o plano?',
      text: 'Os horários não pagos ficarão livres e avisaremos {{name}}. As sessões já pagas continuam marcadas.',
      confirm: 'Sim, encerrar',
    },
    patient: {
      action: 'Recusar a proposta',
      question: 'Recusar a proposta?',
      text: 'Avisaremos {{name}}. Você poderá continuar agendando sessões avulsas.',
      confirm: 'Sim, recusar',
    },
    therapist: {
      action: 'Retirar a proposta',
      question: 'Retirar a proposta?',
      text: 'Os horários ficarão livres e avisaremos {{name}}.',
      confirm: 'Sim, retirar',
    },
  },
  continue: 'Propor mais sessões',
  form: {
    title: 'Propor plano',
    for: 'Para {{name}}',
    rhythm: 'Frequência',
    sessions: 'Número de sessões',
    price: 'Preço por sessão (opcional)',
    priceHint:
      'Digite um mais baixo só para esta pessoa, ou deixe vazio para cobrar {{price}}.',
    first: 'Primeira sessão',
    firstHint:
      'Com {{hours}} horas de antecedência, para dar tempo de aceitar e pagar.',
    otherStart: 'Começar em outro dia',
    passedOver:
      'Pulamos as datas em que esse horário não está livre ({{dates}}).',
    doesNotFit:
      'Em um ano só cabem {{fit}} nesse horário. Escolha outro horário ou menos sessões.',
    choose: 'Escolha a primeira sessão',
    send: 'Enviar a proposta',
    unlisted:
      'Você poderá propor planos e sessões quando seu perfil e seus horários estiverem publicados',
    checkPrice: 'Confira o preço antes de enviar.',
    aboveListed: 'Não pode passar do seu preço habitual, {{price}}.',
  },
  refusals: {
    planClosed: 'Esta proposta não vale mais.',
    planHourGone: 'Esse horário não está mais guardado. Nada foi cobrado.',
    planHourPaid: 'Essa sessão já está paga.',
    planHourTooFar:
      'Ainda falta mais de um mês para essa sessão. Você poderá pagar mais adiante.',
    planHoursChanged:
      'Sua agenda acabou de mudar. Confira as datas e envie de novo.',
    planNeedsThread: 'Esta pessoa encerrou a conversa ou a conta.',
    planPatientArchived:
      'Esta pessoa está no seu arquivo. Tire-a de lá para propor um plano ou uma sessão.',
    tooManyPlanProposals:
      'Você já propôs 8 planos ou sessões a esta pessoa em 7 dias, que é o limite. Poderá enviar outro em alguns dias.',
    planPriceChanged:
      'Seu preço habitual acabou de mudar. Confira o que você propõe.',
    tooManyPlans:
      'Cabem 4 planos ou ofertas abertos por paciente e 150 no total. Encerre algum antes.',
    planAlreadySent:
      'Seu primeiro envio chegou, com outras condições. Confira na ficha do paciente.',
  },
  tapHint: {
    patient: 'Toque em uma data para pagar ou pular.',
    therapist: 'Toque em uma data para pular.',
  },
  held_one: '{{count}} sessão realizada',
  held_other: '{{count}} sessões realizadas',
  noneHeld: 'Nenhuma sessão realizada',
  toPatient: 'Ver a ficha',
  starts: 'Começaria em {{date}}',
};
