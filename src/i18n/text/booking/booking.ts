export const es = {
  title: 'Tu reserva',
  sessionWith: 'Sesión con',
  byVideo: '{{minutes}} minutos por video',
  total: 'Total',
  free: 'Gratis',
  freeTerms:
    'Puedes cambiar la hora o cancelar hasta que empiece. Si no vas a poder, avisa pronto: otra persona podrá usar esa hora.',
  confirmFree: 'Confirmar la reserva',
  session: 'Sesión',
  kind: 'Qué quieres reservar',
  firstMeeting: {
    choice: 'Conocerse',
    with: 'Primer encuentro con',
    offered: 'Primer encuentro gratis',
    remark: 'primer encuentro',
    confirmed: 'Tu primer encuentro está reservado',
    explain: 'Una charla breve para ver si encajan, sin tarjeta ni compromiso.',
  },
  freeUntil: 'Cancelación gratuita hasta el {{date}}, {{time}}.',
  notRefundable:
    'Faltan menos de {{hours}} horas: si cancelas esta sesión, no habrá reembolso.',
  refundable: {
    confirmedLate:
      'Tu pago tardó en confirmarse, así que puedes cancelar gratis hasta que empiece la sesión.',
    proposedTime:
      'Esta hora la propuso tu terapeuta, así que puedes cancelar gratis hasta que empiece la sesión.',
    therapist: '{{name}} puede cancelar esta sesión gratis hasta que empiece.',
  },
  cost: {
    lateOrMissed: 'Si cancelas después o faltas, pagas la sesión completa.',
    missed: 'Si faltas, pagas la sesión completa.',
    refunded:
      'Si falta tu terapeuta o la llamada no conecta, te devolvemos todo.',
  },
  cardSafe:
    'Los datos de tu tarjeta van directo al procesador de pagos. Amaina no ve su número.',
  cardSafe_free: 'No necesitas tarjeta y no se te cobrará nada.',
  consents: 'Antes de reservar',
  offline: 'Necesitas conexión para reservar y pagar.',
  offline_free: 'Necesitas conexión para reservar.',
  hold: 'Apartar esta hora',
  heldFor: 'Te guardamos esta hora por {{time}} min',
  holdAgain: 'Apartarla de nuevo',
  pay: 'Pagar {{amount}}',
  otherCard: 'Probar con otra tarjeta',
  otherHour: 'Elegir otra hora',
  holdReleased:
    'Ya no te guardamos esta hora y no te cobramos nada. Si sigue libre, puedes apartarla de nuevo.',
  confirming: {
    online:
      'Estamos confirmando tu pago. Si sales antes, anulamos la reserva, salvo que ya esté cobrada.',
    offline:
      'Estamos confirmando tu pago. Sabrás el resultado en cuanto vuelva la señal: no hace falta pagar de nuevo.',
    online_free: 'Estamos confirmando tu reserva.',
    offline_free: 'Confirmaremos tu reserva en cuanto vuelva la señal.',
    check_free: 'Comprobar mi reserva',
    check: 'Comprobar mi pago',
  },
  notBooked: 'No reservamos la sesión ni te cobramos nada.',
  neverTwice: 'No te cobraremos dos veces.',
  confirmed: 'Tu sesión está reservada',
  receiptTo: 'Te enviaremos el recibo a {{email}}.',
  goHome: 'Ver mis sesiones',
  detail: 'Sesión',
  money: {
    patient: 'Tu pago',
    therapist: 'Tu ingreso',
  },
  seeOther: {
    patient: 'Ver su perfil y sus horas',
    therapist: 'Ver su ficha',
  },
  cancel: {
    action: 'Cancelar la sesión',
    question: '¿Cancelar esta sesión?',
    patient: 'Te devolveremos todo a la tarjeta con la que pagaste.',
    therapist:
      'Le devolveremos todo a {{name}} y no cobrarás esta sesión. La hora volverá a quedar libre.',
    free: 'Es gratis, así que no hay nada que cobrar ni devolver. Le avisaremos a {{name}}.',
    late: 'Faltan menos de {{hours}} horas, así que no habrá reembolso.',
    refund: 'Reembolso',
    confirm: 'Sí, cancelarla',
    keep: 'Mantener la sesión',
  },
  outcomes: {
    youCancelled: 'Cancelaste esta sesión el {{date}}.',
    theyCancelled: '{{name}} canceló esta sesión el {{date}}.',
    youCancelledLate:
      'Cancelaste esta sesión el {{date}}, {{time}}. Faltaban menos de {{hours}} horas, así que se cobró.',
    theyCancelledLate:
      '{{name}} canceló esta sesión el {{date}}, {{time}}. Faltaban menos de {{hours}} horas, así que se cobró.',
    youUnavailable:
      'Amaina canceló esta sesión el {{date}}, cuando tu perfil dejó de estar disponible.',
    theyUnavailable:
      'Amaina canceló esta sesión el {{date}}, porque {{name}} dejó de estar disponible.',
    bothMissed:
      'Nadie esperó lo suficiente en esta sesión, así que se reembolsa.',
    neverMet:
      'No llegaron a hablar {{minutes}} minutos, así que la sesión se reembolsa por completo.',
    callFailed:
      'La llamada no conectó o no se mantuvo, así que la sesión se reembolsa por completo.',
    youMissed:
      'Faltaste a esta sesión o no te quedaste. {{name}} sí estuvo, así que se cobró.',
    theyMissed:
      '{{name}} faltó o no se quedó. Tú sí estuviste, así que la sesión se cobró.',
    bothMissed_free:
      'Nadie esperó lo suficiente, así que la sesión no se hizo.',
    neverMet_free:
      'No llegaron a hablar {{minutes}} minutos, así que la sesión no cuenta como realizada.',
    callFailed_free:
      'La llamada no conectó o no se mantuvo, así que la sesión no cuenta como realizada.',
    youMissed_free:
      'Faltaste a esta sesión o no te quedaste. {{name}} sí estuvo.',
    theyMissed_free: '{{name}} faltó o no se quedó.',
    notAgreed_free:
      'No se acordó una nueva hora, así que la sesión no se hizo.',
    paymentReturned:
      'Esta sesión se canceló el {{date}} porque se revirtió su pago.',
    notAgreed: 'No se acordó una nueva hora, así que se reembolsa.',
  },
  again: {
    title: 'Reservar de nuevo',
    sameHour: '{{when}}, con {{name}}',
    otherHours: 'Ver las horas de {{name}}',
  },
  refusals: {
    slotTaken: 'Esa hora ya está ocupada. No te cobramos nada.',
    holdExpired:
      'Se acabó el tiempo para pagar y no te cobramos nada. Si la hora sigue libre, puedes apartarla de nuevo.',
    cardDeclined:
      'Tu banco no aceptó el pago. No te cobramos nada y la hora quedó libre.',
    ownSessionOverlaps:
      'Ya tienes una sesión o una reserva a esa hora. No se cobró nada.',
    firstMeetingNotOffered:
      'Esta persona ya no ofrece un primer encuentro gratis. Puedes reservar una sesión.',
    firstMeetingUsed:
      'El primer encuentro es solo para quien aún no ha reservado con esta persona. Puedes reservar una sesión.',
    notTakingNewPatients: 'Esta persona no recibe pacientes nuevos por ahora.',
    paymentIncomplete: 'El pago no se completó. Inténtalo de nuevo.',
    paymentInProgress:
      'Tu banco aún está procesando tu pago. Espera un momento.',
    paymentRefunded:
      'Esta sesión no sigue en pie. Te devolvemos todo lo que pagaste.',
    paymentsUnavailable:
      'El servicio de pagos no responde. Inténtalo en un momento.',
    refundChanged:
      'El plazo de cancelación gratuita acaba de terminar. La sesión sigue en pie: revisa el reembolso antes de decidir.',
    tooLateToCancel: 'Esta sesión ya no se puede cancelar.',
  },
  planPrice: 'Precio con tu plan',
  planDeclined:
    'Tu banco no aceptó el pago. No te cobramos nada y te seguimos guardando la hora.',
};

export const en: typeof es = {
  title: 'Your booking',
  sessionWith: 'Session with',
  byVideo: '{{minutes}} minutes by video',
  total: 'Total',
  free: 'Free',
  freeTerms:
    'You can move or cancel it until it starts. If you can’t make it, do so early, so that someone else can have the time.',
  confirmFree: 'Confirm the booking',
  session: 'Session',
  kind: 'What to book',
  firstMeeting: {
    choice: 'Meet first',
    with: 'First meeting with',
    offered: 'Free first meeting',
    remark: 'first meeting',
    confirmed: 'Your first meeting is booked',
    explain:
      'A short talk to see if you’re a fit, with no card and no commitment.',
  },
  freeUntil: 'Free cancellation until {{date}}, {{time}}.',
  notRefundable:
    'It is less than {{hours}} hours away: if you cancel this session, there is no refund.',
  refundable: {
    confirmedLate:
      'Your payment was confirmed late, so you can cancel free until the session starts.',
    proposedTime:
      'Your therapist proposed this time, so you can cancel free until the session starts.',
    therapist: '{{name}} can cancel this session free until it starts.',
  },
  cost: {
    lateOrMissed:
      'If you cancel later or miss the session, you pay the full price.',
    missed: 'If you miss the session, you pay the full price.',
    refunded:
      'If your therapist doesn’t come or the call won’t connect, you get a full refund.',
  },
  cardSafe:
    'Your card details go straight to the payment processor. Amaina never sees the number.',
  cardSafe_free: 'You need no card, and nothing will be charged.',
  consents: 'Before you book',
  offline: 'You need a connection to book and pay.',
  offline_free: 'You need a connection to book.',
  hold: 'Hold this time',
  heldFor: 'We’re holding this slot for {{time}} min',
  holdAgain: 'Hold it again',
  pay: 'Pay {{amount}}',
  otherCard: 'Try another card',
  otherHour: 'Choose another time',
  holdReleased:
    'We’re no longer holding this slot, and you were not charged. If it is still free, you can hold it again.',
  confirming: {
    online:
      'We’re confirming your payment. If you leave first, we call off the booking, unless it has already been charged.',
    offline:
      'We’re confirming your payment. You’ll see the result as soon as you’re back online: there is no need to pay again.',
    online_free: 'We’re confirming your booking.',
    offline_free: 'We’ll confirm your booking as soon as you’re back online.',
    check_free: 'Check my booking',
    check: 'Check my payment',
  },
  notBooked: 'The session was not booked, and you were not charged.',
  neverTwice: 'You won’t be charged twice.',
  confirmed: 'Your session is booked',
  receiptTo: 'We’ll send the receipt to {{email}}.',
  goHome: 'See my sessions',
  detail: 'Session',
  money: {
    patient: 'Your payment',
    therapist: 'Your earnings',
  },
  seeOther: {
    patient: 'See their profile and times',
    therapist: 'See their record',
  },
  cancel: {
    action: 'Cancel the session',
    question: 'Cancel this session?',
    patient: 'We’ll refund all of it to the card you paid with.',
    therapist:
      '{{name}} gets a full refund and you won’t be paid for this session. The time opens up again.',
    free: 'It is free, so there is nothing to charge or refund. We’ll tell {{name}}.',
    late: 'It is less than {{hours}} hours away, so there is no refund.',
    refund: 'Refund',
    confirm: 'Yes, cancel it',
    keep: 'Keep the session',
  },
  outcomes: {
    youCancelled: 'You cancelled this session on {{date}}.',
    theyCancelled: '{{name}} cancelled this session on {{date}}.',
    youCancelledLate:
      'You cancelled this session on {{date}}, {{time}}. It was less than {{hours}} hours away, so it was charged.',
    theyCancelledLate:
      '{{name}} cancelled this session on {{date}}, {{time}}. It was less than {{hours}} hours away, so it was charged.',
    youUnavailable:
      'Amaina cancelled this session on {{date}}, when your profile became unavailable.',
    theyUnavailable:
      'Amaina cancelled this session on {{date}}, because {{name}} became unavailable.',
    bothMissed:
      'Nobody waited long enough for this session, so it is refunded.',
    neverMet:
      'You two didn’t get {{minutes}} minutes together, so the session is refunded in full.',
    callFailed:
      'The call didn’t connect or didn’t hold, so the session is refunded in full.',
    youMissed:
      'You missed this session or didn’t stay. {{name}} was there, so it was charged.',
    theyMissed:
      '{{name}} missed it or didn’t stay. You were there, so the session was charged.',
    bothMissed_free:
      'Nobody waited long enough, so the session did not take place.',
    neverMet_free:
      'You two didn’t get {{minutes}} minutes together, so the session doesn’t count as held.',
    callFailed_free:
      'The call didn’t connect or didn’t hold, so the session doesn’t count as held.',
    youMissed_free:
      'You missed this session or didn’t stay. {{name}} was there.',
    theyMissed_free: '{{name}} missed it or didn’t stay.',
    notAgreed_free:
      'No new time was agreed, so the session did not take place.',
    paymentReturned:
      'This session was cancelled on {{date}} because its payment was reversed.',
    notAgreed: 'No new time was agreed, so it is refunded.',
  },
  again: {
    title: 'Book again',
    sameHour: '{{when}}, with {{name}}',
    otherHours: 'See {{name}}’s hours',
  },
  refusals: {
    slotTaken: 'That slot is taken. You were not charged.',
    holdExpired:
      'The time to pay ran out, and you were not charged. If the slot is still free, you can hold it again.',
    cardDeclined:
      'Your bank declined the payment. You were not charged, and the slot was released.',
    ownSessionOverlaps:
      'You already have a session or a reserved hour at that time. Nothing was charged.',
    firstMeetingNotOffered:
      'This therapist no longer offers a free first meeting. You can book a session.',
    firstMeetingUsed:
      'A first meeting is only for those who haven’t yet booked with this therapist. You can book a session.',
    notTakingNewPatients: 'This therapist isn’t taking new patients for now.',
    paymentIncomplete: 'The payment didn’t go through. Try again.',
    paymentInProgress:
      'Your bank is still processing your payment. Give it a moment.',
    paymentRefunded: 'This session is off. We’re refunding all that you paid.',
    paymentsUnavailable:
      'The payment service isn’t answering. Try again in a moment.',
    refundChanged:
      'Free cancellation has just ended. The session still stands: check the refund before you decide.',
    tooLateToCancel: 'This session can no longer be cancelled.',
  },
  planPrice: 'Price with your plan',
  planDeclined:
    'Your bank did not accept the payment. You were not charged, and we still keep the hour for you.',
};

export const pt: typeof es = {
  title: 'Sua reserva',
  sessionWith: 'Sessão com',
  byVideo: '{{minutes}} minutos por vídeo',
  total: 'Total',
  free: 'Grátis',
  freeTerms:
    'Você pode remarcar ou cancelar até o início. Se não puder ir, avise cedo: outra pessoa poderá usar o horário.',
  confirmFree: 'Confirmar a reserva',
  session: 'Sessão',
  kind: 'O que você quer reservar',
  firstMeeting: {
    choice: 'Conhecer-se',
    with: 'Primeiro encontro com',
    offered: 'Primeiro encontro grátis',
    remark: 'primeiro encontro',
    confirmed: 'Seu primeiro encontro está reservado',
    explain:
      'Uma conversa breve para ver se vocês combinam, sem cartão nem compromisso.',
  },
  freeUntil: 'Cancelamento grátis até {{date}}, {{time}}.',
  notRefundable:
    'Faltam menos de {{hours}} horas: se você cancelar esta sessão, não haverá reembolso.',
  refundable: {
    confirmedLate:
      'Seu pagamento demorou a ser confirmado, então você pode cancelar grátis até o início da sessão.',
    proposedTime:
      'Este horário foi proposto por quem atende você, então você pode cancelar grátis até o início da sessão.',
    therapist: '{{name}} pode cancelar esta sessão grátis até o início.',
  },
  cost: {
    lateOrMissed: 'Se cancelar depois ou faltar, você paga a sessão inteira.',
    missed: 'Se faltar, você paga a sessão inteira.',
    refunded:
      'Se quem atende você faltar ou a chamada não conectar, devolvemos tudo.',
  },
  cardSafe:
    'Os dados do seu cartão vão direto para o processador de pagamentos. A Amaina não vê o número.',
  cardSafe_free: 'Você não precisa de cartão e nada será cobrado.',
  consents: 'Antes de reservar',
  offline: 'Você precisa de conexão para reservar e pagar.',
  offline_free: 'Você precisa de conexão para reservar.',
  hold: 'Segurar este horário',
  heldFor: 'Este horário é seu por {{time}} min',
  holdAgain: 'Segurar de novo',
  pay: 'Pagar {{amount}}',
  otherCard: 'Tentar outro cartão',
  otherHour: 'Escolher outro horário',
  holdReleased:
    'Não estamos mais segurando este horário e nada foi cobrado. Se continuar livre, você pode segurá-lo de novo.',
  confirming: {
    online:
      'Estamos confirmando seu pagamento. Se você sair antes, anulamos a reserva, a menos que já tenha sido cobrada.',
    offline:
      'Estamos confirmando seu pagamento. Você saberá o resultado assim que o sinal voltar: não é preciso pagar de novo.',
    online_free: 'Estamos confirmando sua reserva.',
    offline_free: 'Vamos confirmar sua reserva assim que o sinal voltar.',
    check_free: 'Verificar minha reserva',
    check: 'Verificar meu pagamento',
  },
  notBooked: 'A sessão não foi reservada e nada foi cobrado.',
  neverTwice: 'Não vamos cobrar duas vezes.',
  confirmed: 'Sua sessão está reservada',
  receiptTo: 'Vamos enviar o recibo para {{email}}.',
  goHome: 'Ver minhas sessões',
  detail: 'Sessão',
  money: {
    patient: 'Seu pagamento',
    therapist: 'Seu ganho',
  },
  seeOther: {
    patient: 'Ver perfil e horários',
    therapist: 'Ver a ficha',
  },
  cancel: {
    action: 'Cancelar a sessão',
    question: 'Cancelar esta sessão?',
    patient: 'Vamos devolver tudo ao cartão com que você pagou.',
    therapist:
      'Vamos devolver tudo a {{name}} e você não receberá por esta sessão. O horário volta a ficar livre.',
    free: 'É grátis, então não há nada a cobrar nem a devolver. Vamos avisar {{name}}.',
    late: 'Faltam menos de {{hours}} horas, então não haverá reembolso.',
    refund: 'Reembolso',
    confirm: 'Sim, cancelar',
    keep: 'Manter a sessão',
  },
  outcomes: {
    youCancelled: 'Você cancelou esta sessão ({{date}}).',
    theyCancelled: '{{name}} cancelou esta sessão ({{date}}).',
    youCancelledLate:
      'Você cancelou esta sessão ({{date}}, {{time}}). Faltavam menos de {{hours}} horas, então ela foi cobrada.',
    theyCancelledLate:
      '{{name}} cancelou esta sessão ({{date}}, {{time}}). Faltavam menos de {{hours}} horas, então ela foi cobrada.',
    youUnavailable:
      'A Amaina cancelou esta sessão quando seu perfil ficou indisponível ({{date}}).',
    theyUnavailable:
      'A Amaina cancelou esta sessão porque {{name}} ficou indisponível ({{date}}).',
    bothMissed:
      'Ninguém esperou o suficiente nesta sessão, então ela é reembolsada.',
    neverMet:
      'Vocês não chegaram a conversar por {{minutes}} minutos, então a sessão é reembolsada por inteiro.',
    callFailed:
      'A chamada não conectou ou não se manteve, então a sessão é reembolsada por inteiro.',
    youMissed:
      'Você faltou a esta sessão ou não ficou. {{name}} esteve lá, então ela foi cobrada.',
    theyMissed:
      '{{name}} faltou ou não ficou. Você esteve lá, então a sessão foi cobrada.',
    bothMissed_free:
      'Ninguém esperou o suficiente, então a sessão não aconteceu.',
    neverMet_free:
      'Vocês não chegaram a conversar por {{minutes}} minutos, então a sessão não conta como realizada.',
    callFailed_free:
      'A chamada não conectou ou não se manteve, então a sessão não conta como realizada.',
    youMissed_free:
      'Você faltou a esta sessão ou não ficou. {{name}} esteve lá.',
    theyMissed_free: '{{name}} faltou ou não ficou.',
    notAgreed_free:
      'Não foi combinado um novo horário, então a sessão não aconteceu.',
    paymentReturned:
      'Esta sessão foi cancelada porque o pagamento foi revertido ({{date}}).',
    notAgreed: 'Não foi combinado um novo horário, então ela é reembolsada.',
  },
  again: {
    title: 'Agendar de novo',
    sameHour: '{{when}}, com {{name}}',
    otherHours: 'Ver os horários de {{name}}',
  },
  refusals: {
    slotTaken: 'Esse horário já está ocupado. Nada foi cobrado.',
    holdExpired:
      'O tempo para pagar acabou e nada foi cobrado. Se o horário continuar livre, você pode segurá-lo de novo.',
    cardDeclined:
      'Seu banco não aceitou o pagamento. Nada foi cobrado e o horário foi liberado.',
    ownSessionOverlaps:
      'Você já tem uma sessão ou uma reserva nesse horário. Nada foi cobrado.',
    firstMeetingNotOffered:
      'Esta pessoa não oferece mais um primeiro encontro grátis. Você pode reservar uma sessão.',
    firstMeetingUsed:
      'O primeiro encontro é só para quem ainda não reservou com esta pessoa. Você pode reservar uma sessão.',
    notTakingNewPatients:
      'Esta pessoa não está aceitando novos pacientes por enquanto.',
    paymentIncomplete: 'O pagamento não foi concluído. Tente de novo.',
    paymentInProgress:
      'Seu banco ainda está processando seu pagamento. Aguarde um momento.',
    paymentRefunded:
      'Esta sessão não vai acontecer. Vamos devolver tudo o que você pagou.',
    paymentsUnavailable:
      'O serviço de pagamentos não responde. Tente em instantes.',
    refundChanged:
      'O prazo de cancelamento grátis acabou de terminar. A sessão continua marcada: confira o reembolso antes de decidir.',
    tooLateToCancel: 'Esta sessão não pode mais ser cancelada.',
  },
  planPrice: 'Preço com seu plano',
  planDeclined:
    'Seu banco não aceitou o pagamento. Nada foi cobrado e continuamos guardando o horário para você.',
};
