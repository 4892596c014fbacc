export const es = {
  action: 'Ofrecer una sesión',
  title: 'Sesión ofrecida',
  tag: 'Ofrecida',
  price: 'Precio',
  rates: {
    usual: 'Habitual',
    lower: 'Rebajado',
    free: 'Gratis',
    usualText: 'Pagará {{price}} al aceptar.',
    lowerText: 'Solo para esta sesión. Tu precio habitual es {{price}}.',
    freeText: 'Solo tendrá que aceptar, sin tarjeta. No cobrarás esta sesión.',
  },
  lowerPrice: 'Precio en {{currency}}',
  send: 'Ofrecer el {{date}}, {{time}}',
  sent: 'Oferta enviada',
  keptUntil: 'La hora queda guardada hasta el {{date}}, {{time}}.',
  from: {
    patient: '{{name}} te ofreció una sesión',
    therapist: 'Le ofreciste una sesión a {{name}}',
  },
  accept: 'Aceptar y pagar',
  accept_free: 'Aceptar la sesión',
  end: {
    patient: {
      action: 'No, gracias',
      question: '¿Rechazar esta sesión?',
      confirm: 'Sí, rechazarla',
    },
    therapist: {
      action: 'Retirar la oferta',
      question: '¿Retirar esta oferta?',
      confirm: 'Sí, retirarla',
    },
    text: 'La hora quedará libre y le avisaremos a {{name}}.',
    keep: 'Todavía no',
  },
  ended: {
    accepted: 'La oferta se aceptó.',
    patient: 'La oferta se rechazó.',
    therapist: 'La oferta se retiró.',
    expired: 'La oferta venció sin respuesta.',
  },
};

export const en: typeof es = {
  action: 'Offer a session',
  title: 'Offered session',
  tag: 'Offered',
  price: 'Price',
  rates: {
    usual: 'Usual',
    lower: 'Lower',
    free: 'Free',
    usualText: 'They pay {{price}} on accepting.',
    lowerText: 'For this session only. Your usual price is {{price}}.',
    freeText:
      'They only need to accept, with no card. You won’t be paid for this session.',
  },
  lowerPrice: 'Price in {{currency}}',
  send: 'Offer {{date}}, {{time}}',
  sent: 'Offer sent',
  keptUntil: 'The time is kept until {{date}}, {{time}}.',
  from: {
    patient: '{{name}} offered you a session',
    therapist: 'You offered {{name}} a session',
  },
  accept: 'Accept and pay',
  accept_free: 'Accept the session',
  end: {
    patient: {
      action: 'No, thanks',
      question: 'Decline this session?',
      confirm: 'Yes, decline it',
    },
    therapist: {
      action: 'Withdraw the offer',
      question: 'Withdraw this offer?',
      confirm: 'Yes, withdraw it',
    },
    text: 'The time opens up again, and we tell {{name}}.',
    keep: 'Not yet',
  },
  ended: {
    accepted: 'The offer was accepted.',
    patient: 'The offer was declined.',
    therapist: 'The offer was withdrawn.',
    expired: 'The offer expired with no answer.',
  },
};

export const pt: typeof es = {
  action: 'Oferecer uma sessão',
  title: 'Sessão oferecida',
  tag: 'Oferecida',
  price: 'Preço',
  rates: {
    usual: 'Habitual',
    lower: 'Menor',
    free: 'Grátis',
    usualText: 'A pessoa paga {{price}} ao aceitar.',
    lowerText: 'Só para esta sessão. Seu preço habitual é {{price}}.',
    freeText:
      'Basta a pessoa aceitar, sem cartão. Você não receberá por esta sessão.',
  },
  lowerPrice: 'Preço em {{currency}}',
  send: 'Oferecer {{date}}, {{time}}',
  sent: 'Oferta enviada',
  keptUntil: 'O horário fica guardado até {{date}}, {{time}}.',
  from: {
    patient: '{{name}} ofereceu uma sessão a você',
    therapist: 'Você ofereceu uma sessão a {{name}}',
  },
  accept: 'Aceitar e pagar',
  accept_free: 'Aceitar a sessão',
  end: {
    patient: {
      action: 'Agora não',
      question: 'Recusar esta sessão?',
      confirm: 'Sim, recusar',
    },
    therapist: {
      action: 'Retirar a oferta',
      question: 'Retirar esta oferta?',
      confirm: 'Sim, retirar',
    },
    text: 'O horário ficará livre e vamos avisar {{name}}.',
    keep: 'Ainda não',
  },
  ended: {
    accepted: 'A oferta foi aceita.',
    patient: 'A oferta foi recusada.',
    therapist: 'A oferta foi retirada.',
    expired: 'A oferta venceu sem resposta.',
  },
};
