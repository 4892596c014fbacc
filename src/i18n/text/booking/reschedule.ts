export const es = {
  title: {
    patient: 'Cambiar la hora',
    therapist: 'Proponer otra hora',
  },
  current: 'Hora actual de la sesión',
  explain: {
    patient:
      'No hay ningún cobro nuevo, y conservas tu hora hasta tener la nueva.',
    therapist:
      'Guardamos las dos horas hasta que {{name}} responda. Podrá aceptar, elegir otra o pedir el reembolso. Si acepta, podrá cancelar gratis hasta el inicio.',
    patient_free: 'Conservas tu hora hasta tener la nueva.',
    therapist_free:
      'Guardamos las dos horas hasta que {{name}} responda. Podrá aceptar, elegir otra o cancelar.',
  },
  confirm: {
    patient: 'Cambiar al {{date}}, {{time}}',
    therapist: 'Proponer el {{date}}, {{time}}',
  },
  done: {
    patient: 'Tu sesión cambió de hora',
    therapist: 'Propuesta enviada',
  },
  refund: {
    kept: 'Con esta hora puedes cancelar gratis hasta que empiece. Si faltas sin cancelar, se cobra.',
    kept_free: 'Sigue siendo gratis, y puedes cancelar hasta que empiece.',
    usual: 'Con esta hora puedes cancelar gratis hasta el {{date}}, {{time}}.',
    shortened:
      'Con esta hora ya solo podrás cancelar gratis hasta el {{date}}, {{time}}.',
    lost: 'Faltan menos de {{hours}} horas: con esta hora pierdes el reembolso y no podrás volver a cambiarla.',
  },
  was: 'Antes era el {{date}}, {{time}}.',
  proposal: {
    title: {
      patient: '{{name}} te propone otra hora',
      therapist: 'Le propusiste otra hora a {{name}}',
    },
    insteadOf: 'En lugar del {{date}}, {{time}} · {{zone}}',
    until:
      'La propuesta vale hasta el {{date}}, {{time}}. Si queda sin respuesta y la sesión no llega a hacerse, se reembolsa.',
    until_free: 'La propuesta vale hasta el {{date}}, {{time}}.',
    passed:
      'La hora anterior ({{date}}, {{time}}) ya pasó sin que hubiera sesión · {{zone}}',
    untilRefund:
      'La propuesta vale hasta el {{date}}, {{time}}. Si se retira o queda sin respuesta, la sesión se reembolsa.',
    keep: {
      ask: 'Pedir mantener mi hora',
      agree: 'Mantener la hora original',
      patient:
        'Pediste mantener tu hora. Te avisaremos si {{name}} puede. Mientras tanto, conservas estas opciones.',
      therapist:
        '{{name}} pide mantener la hora original. Si no puedes, escríbele, propón otra o cancela la sesión.',
      remark: 'pide mantener la hora',
    },
    accept: 'Aceptar la nueva hora',
    decline: 'Rechazar y pedir el reembolso',
    decline_free: 'Rechazar y cancelar',
    withdraw: 'Retirar la propuesta',
    closed: {
      patient:
        'La otra hora ya no está en pie y tu sesión sigue como estaba. Puedes cambiarla o cancelarla sin costo.',
      therapist:
        'La otra hora ya no está en pie y la sesión sigue como estaba. Si no llega a hacerse, se reembolsa.',
    },
    remark: 'otra hora propuesta',
  },
  refusals: {
    sessionChanged: 'Esta sesión acaba de cambiar. Revísala antes de seguir.',
    tooLateToMove:
      'Ya pasó el plazo para cambiar esta sesión. Sigue a su hora.',
    tooSoon: 'Ya falta muy poco para esa hora. Elige una más adelante.',
  },
};

export const en: typeof es = {
  title: {
    patient: 'Change the time',
    therapist: 'Propose another time',
  },
  current: 'Currently booked for',
  explain: {
    patient:
      'There is no new charge, and you keep this time until the new one is yours.',
    therapist:
      'We keep both times until {{name}} answers. They can accept, choose another or take a refund. If they accept, they can cancel free until the start.',
    patient_free: 'You keep this time until the new one is yours.',
    therapist_free:
      'We keep both times until {{name}} answers. They can accept, choose another or cancel.',
  },
  confirm: {
    patient: 'Move to {{date}}, {{time}}',
    therapist: 'Propose {{date}}, {{time}}',
  },
  done: {
    patient: 'Your session has moved',
    therapist: 'Proposal sent',
  },
  refund: {
    kept: 'With this time you can cancel free until it starts. If you miss it without cancelling, it is charged.',
    kept_free: 'It is still free, and you can cancel until it starts.',
    usual: 'With this time you can cancel free until {{date}}, {{time}}.',
    shortened:
      'With this time you can cancel free only until {{date}}, {{time}}.',
    lost: 'It is less than {{hours}} hours away: with this time you give up the refund and can’t move again.',
  },
  was: 'Moved from {{date}}, {{time}}.',
  proposal: {
    title: {
      patient: '{{name}} proposes another time',
      therapist: 'You proposed another time to {{name}}',
    },
    insteadOf: 'Instead of {{date}}, {{time}} · {{zone}}',
    until:
      'The proposal holds until {{date}}, {{time}}. If it goes unanswered and the session never takes place, the session is refunded.',
    until_free: 'The proposal holds until {{date}}, {{time}}.',
    passed:
      'The earlier time ({{date}}, {{time}}) has passed with no session · {{zone}}',
    untilRefund:
      'The proposal holds until {{date}}, {{time}}. If it is withdrawn or goes unanswered, the session is refunded.',
    keep: {
      ask: 'Ask to keep my time',
      agree: 'Keep the original time',
      patient:
        'You asked to keep your time. We’ll tell you if {{name}} can make it. Meanwhile, you still have these choices.',
      therapist:
        '{{name}} asks to keep the original time. If you can’t, write to them, propose another or cancel the session.',
      remark: 'asks to keep the time',
    },
    accept: 'Accept the new time',
    decline: 'Decline and get a refund',
    decline_free: 'Decline and cancel',
    withdraw: 'Withdraw the proposal',
    closed: {
      patient:
        'The other time is off, and your session stands as it was. You can move or cancel it at no cost.',
      therapist:
        'The other time is off, and the session stands as it was. If it does not take place, it is refunded.',
    },
    remark: 'another time proposed',
  },
  refusals: {
    sessionChanged:
      'This session has just changed. Look at it again before you go on.',
    tooLateToMove: 'It is too late to move this session. It keeps its time.',
    tooSoon: 'That time is now too soon. Choose a later one.',
  },
};

export const pt: typeof es = {
  title: {
    patient: 'Remarcar',
    therapist: 'Propor outro horário',
  },
  current: 'Horário atual da sessão',
  explain: {
    patient: 'Não há nova cobrança, e você mantém seu horário até ter o novo.',
    therapist:
      'Guardamos os dois horários até {{name}} responder. A pessoa poderá aceitar, escolher outro ou pedir o reembolso. Se aceitar, poderá cancelar grátis até o início.',
    patient_free: 'Você mantém seu horário até ter o novo.',
    therapist_free:
      'Guardamos os dois horários até {{name}} responder. A pessoa poderá aceitar, escolher outro ou cancelar.',
  },
  confirm: {
    patient: 'Remarcar para {{date}}, {{time}}',
    therapist: 'Propor {{date}}, {{time}}',
  },
  done: {
    patient: 'Sua sessão foi remarcada',
    therapist: 'Proposta enviada',
  },
  refund: {
    kept: 'Com este horário você pode cancelar grátis até o início. Se faltar sem cancelar, a sessão é cobrada.',
    kept_free: 'Continua grátis, e você pode cancelar até o início.',
    usual: 'Com este horário você pode cancelar grátis até {{date}}, {{time}}.',
    shortened:
      'Com este horário você só poderá cancelar grátis até {{date}}, {{time}}.',
    lost: 'Faltam menos de {{hours}} horas: com este horário você perde o reembolso e não poderá remarcar de novo.',
  },
  was: 'Antes era {{date}}, {{time}}.',
  proposal: {
    title: {
      patient: '{{name}} propõe outro horário',
      therapist: 'Você propôs outro horário a {{name}}',
    },
    insteadOf: 'Em vez de {{date}}, {{time}} · {{zone}}',
    until:
      'A proposta vale até {{date}}, {{time}}. Se ficar sem resposta e a sessão não acontecer, haverá reembolso.',
    until_free: 'A proposta vale até {{date}}, {{time}}.',
    passed:
      'O horário anterior ({{date}}, {{time}}) já passou sem que houvesse sessão · {{zone}}',
    untilRefund:
      'A proposta vale até {{date}}, {{time}}. Se for retirada ou ficar sem resposta, haverá reembolso.',
    keep: {
      ask: 'Pedir para manter meu horário',
      agree: 'Manter o horário original',
      patient:
        'Você pediu para manter seu horário. Avisaremos se {{name}} puder. Enquanto isso, estas opções continuam valendo.',
      therapist:
        '{{name}} pede para manter o horário original. Se você não puder, escreva, proponha outro ou cancele a sessão.',
      remark: 'pede para manter o horário',
    },
    accept: 'Aceitar o novo horário',
    decline: 'Recusar e pedir o reembolso',
    decline_free: 'Recusar e cancelar',
    withdraw: 'Retirar a proposta',
    closed: {
      patient:
        'O outro horário não vale mais e sua sessão continua como estava. Você pode remarcá-la ou cancelá-la sem custo.',
      therapist:
        'O outro horário não vale mais e a sessão continua como estava. Se não acontecer, será reembolsada.',
    },
    remark: 'outro horário proposto',
  },
  refusals: {
    sessionChanged: 'Esta sessão acabou de mudar. Confira antes de continuar.',
    tooLateToMove:
      'O prazo para remarcar esta sessão já passou. Ela mantém o horário.',
    tooSoon: 'Esse horário já está muito próximo. Escolha um mais adiante.',
  },
};
