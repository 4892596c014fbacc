export const es = {
  title: 'Tu reserva',
  sessionWith: 'Sesión con',
  byVideo: '{{minutes}} minutos por video',
  total: 'Total',
  freeUntil: 'Cancelación gratuita hasta el {{date}}, {{time}}.',
  notRefundable:
    'Faltan menos de {{hours}} horas: si cancelas esta sesión, no habrá reembolso.',
  cardSafe:
    'Los datos de tu tarjeta van directo al procesador de pagos. Amaina no ve su número.',
  consents: 'Antes de reservar',
  offline: 'Necesitas conexión para reservar y pagar.',
  hold: 'Apartar esta hora',
  heldFor: 'Te guardamos esta hora por {{time}} min',
  holdAgain: 'Apartarla de nuevo',
  pay: 'Pagar {{amount}}',
  otherCard: 'Probar con otra tarjeta',
  otherHour: 'Elegir otra hora',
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
    late: 'Faltan menos de {{hours}} horas, así que no habrá reembolso.',
    refund: 'Reembolso',
    confirm: 'Sí, cancelarla',
    keep: 'Mantener la sesión',
  },
  endings: {
    youCancelled: 'Cancelaste esta sesión el {{date}}.',
    theyCancelled: '{{name}} canceló esta sesión el {{date}}.',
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
    paymentReturned:
      'Esta sesión se canceló el {{date}} porque se revirtió su pago.',
    notAgreed: 'No se acordó una nueva hora, así que se reembolsa.',
  },
  refusals: {
    slotTaken: 'Esa hora ya está ocupada. No te cobramos nada.',
    holdExpired:
      'Se acabó el tiempo para pagar. Si la hora sigue libre, puedes apartarla de nuevo.',
    cardDeclined:
      'Tu banco no aceptó el pago. No te cobramos nada y la hora quedó libre.',
    ownSessionOverlaps: 'Ya tienes una sesión a esa hora.',
    paymentIncomplete: 'El pago no se completó. Inténtalo de nuevo.',
    paymentInProgress:
      'Tu banco aún está procesando tu pago. Espera un momento.',
    paymentsUnavailable:
      'El servicio de pagos no responde. Inténtalo en un momento.',
    refundChanged:
      'El plazo de cancelación gratuita acaba de terminar. La sesión sigue en pie: revisa el reembolso antes de decidir.',
    tooLateToCancel: 'Esta sesión ya no se puede cancelar.',
  },
  planPrice: 'Precio con tu plan',
  planDeclined:
    'Tu banco no aceptó el pago. No te cobramos nada y tu plan te sigue guardando la hora.',
};

export const en: typeof es = {
  title: 'Your booking',
  sessionWith: 'Session with',
  byVideo: '{{minutes}} minutes by video',
  total: 'Total',
  freeUntil: 'Free cancellation until {{date}}, {{time}}.',
  notRefundable:
    'It is less than {{hours}} hours away: if you cancel this session, there is no refund.',
  cardSafe:
    'Your card details go straight to the payment processor. Amaina never sees the number.',
  consents: 'Before you book',
  offline: 'You need a connection to book and pay.',
  hold: 'Hold this time',
  heldFor: 'We’re holding this slot for {{time}} min',
  holdAgain: 'Hold it again',
  pay: 'Pay {{amount}}',
  otherCard: 'Try another card',
  otherHour: 'Choose another time',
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
    late: 'It is less than {{hours}} hours away, so there is no refund.',
    refund: 'Refund',
    confirm: 'Yes, cancel it',
    keep: 'Keep the session',
  },
  endings: {
    youCancelled: 'You cancelled this session on {{date}}.',
    theyCancelled: '{{name}} cancelled this session on {{date}}.',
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
    paymentReturned:
      'This session was cancelled on {{date}} because its payment was reversed.',
    notAgreed: 'No new time was agreed, so it is refunded.',
  },
  refusals: {
    slotTaken: 'That slot is taken. You were not charged.',
    holdExpired:
      'The time to pay ran out. If the slot is still free, you can hold it again.',
    cardDeclined:
      'Your bank declined the payment. You were not charged, and the slot was released.',
    ownSessionOverlaps: 'You already have a session at that time.',
    paymentIncomplete: 'The payment didn’t go through. Try again.',
    paymentInProgress:
      'Your bank is still processing your payment. Give it a moment.',
    paymentsUnavailable:
      'The payment service isn’t answering. Try again in a moment.',
    refundChanged:
      'Free cancellation has just ended. The session still stands: check the refund before you decide.',
    tooLateToCancel: 'This session can no longer be cancelled.',
  },
  planPrice: 'Price with your plan',
  planDeclined:
    'Your bank did not accept the payment. You were not charged, and your plan still keeps the hour.',
};

export const pt: typeof es = {
  title: 'Sua reserva',
  sessionWith: 'Sessão com',
  byVideo: '{{minutes}} minutos por vídeo',
  total: 'Total',
  freeUntil: 'Cancelamento grátis até {{date}}, {{time}}.',
  notRefundable:
    'Faltam menos de {{hours}} horas: se você cancelar esta sessão, não haverá reembolso.',
  cardSafe:
    'Os dados do seu cartão vão direto para o processador de pagamentos. A Amaina não vê o número.',
  consents: 'Antes de reservar',
  offline: 'Você precisa de conexão para reservar e pagar.',
  hold: 'Segurar este horário',
  heldFor: 'Este horário é seu por {{time}} min',
  holdAgain: 'Segurar de novo',
  pay: 'Pagar {{amount}}',
  otherCard: 'Tentar outro cartão',
  otherHour: 'Escolher outro horário',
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
    late: 'Faltam menos de {{hours}} horas, então não haverá reembolso.',
    refund: 'Reembolso',
    confirm: 'Sim, cancelar',
    keep: 'Manter a sessão',
  },
  endings: {
    youCancelled: 'Você cancelou esta sessão ({{date}}).',
    theyCancelled: '{{name}} cancelou esta sessão ({{date}}).',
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
    paymentReturned:
      'Esta sessão foi cancelada porque o pagamento foi revertido ({{date}}).',
    notAgreed: 'Não foi combinado um novo horário, então ela é reembolsada.',
  },
  refusals: {
    slotTaken: 'Esse horário já está ocupado. Nada foi cobrado.',
    holdExpired:
      'O tempo para pagar acabou. Se o horário continuar livre, você pode segurá-lo de novo.',
    cardDeclined:
      'Seu banco não aceitou o pagamento. Nada foi cobrado e o horário foi liberado.',
    ownSessionOverlaps: 'Você já tem uma sessão nesse horário.',
    paymentIncomplete: 'O pagamento não foi concluído. Tente de novo.',
    paymentInProgress:
      'Seu banco ainda está processando seu pagamento. Aguarde um momento.',
    paymentsUnavailable:
      'O serviço de pagamentos não responde. Tente em instantes.',
    refundChanged:
      'O prazo de cancelamento grátis acabou de terminar. A sessão continua marcada: confira o reembolso antes de decidir.',
    tooLateToCancel: 'Esta sessão não pode mais ser cancelada.',
  },
  planPrice: 'Preço com seu plano',
  planDeclined:
    'Seu banco não aceitou o pagamento. Nada foi cobrado e seu plano continua guardando o horário.',
};
