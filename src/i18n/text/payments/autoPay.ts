export const es = {
  title: 'Pago automático',
  hint: 'Cada sesión se paga sola, y te avisamos antes.',
  since: 'Lo autorizaste el {{date}}',
  question: '¿Activar el pago automático?',
  newCard: 'tarjeta',
  terms: {
    charge:
      'Autorizas a Amaina a cobrar {{price}} a tu {{card}} por cada sesión de este plan, unas {{hours}} horas antes.',
    notice:
      'Te avisamos al menos {{hours}} horas antes de cada cobro. Una fecha que saltas no se cobra.',
    cancel:
      'Si cancelas hasta {{hours}} horas antes de la sesión, te devolvemos todo. Si cancelas después o faltas, no.',
    end: 'Dura hasta que termine el plan, y lo desactivas con un toque cuando quieras.',
  },
  first: 'El primer cobro será el {{date}}, {{time}}.',
  notNext:
    'La sesión del {{date}} no se pagará sola: págala tú para conservar la hora.',
  agree: 'Autorizar los cobros',
  saveAndAgree: 'Guardar tarjeta y autorizar',
  started: 'Pago automático activado',
  ended: 'Pago automático desactivado',
  notEnded: 'El pago automático puede seguir activo.',
  willEnd:
    'El pago automático se desactivará, y cada hora de tu plan que quede sin pagar se liberará.',
  coming:
    'La sesión del {{session}} se paga sola: cobraremos {{price}} el {{date}}, {{time}}.',
  charging:
    'La sesión del {{session}} se paga sola: estamos por cobrar {{price}}.',
  failed: 'No pudimos hacer el cobro automático de esta sesión.',
  needsApproval: 'Tu banco pide que confirmes tú el pago de esta sesión.',
  refusals: {
    planNotActive: 'Este plan no está en marcha.',
  },
};

export const en: typeof es = {
  title: 'Automatic payment',
  hint: 'Each session pays for itself, and we tell you first.',
  since: 'You authorised it on {{date}}',
  question: 'Turn on automatic payment?',
  newCard: 'card',
  terms: {
    charge:
      'You authorise Amaina to charge {{price}} to your {{card}} for each session of this plan, about {{hours}} hours before it.',
    notice:
      'We tell you at least {{hours}} hours before each charge. A date that you skip is not charged.',
    cancel:
      'Cancel up to {{hours}} hours before the session for a full refund. There is none if you cancel later or miss it.',
    end: 'It lasts until the plan ends, and one tap turns it off at any time.',
  },
  first: 'The first charge will be on {{date}}, {{time}}.',
  notNext:
    'The session on {{date}} won’t pay for itself: pay for it to keep the hour.',
  agree: 'Authorise the charges',
  saveAndAgree: 'Save a card and authorise',
  started: 'Automatic payment is on',
  ended: 'Automatic payment is off',
  notEnded: 'Automatic payment may still be on.',
  willEnd:
    'Automatic payment will end, and each hour of your plan that goes unpaid will be released.',
  coming:
    'The {{session}} session pays for itself: we’ll charge {{price}} on {{date}}, {{time}}.',
  charging:
    'The {{session}} session pays for itself: we’re about to charge {{price}}.',
  failed: 'We couldn’t make this session’s automatic charge.',
  needsApproval:
    'Your bank asks you to confirm this session’s payment yourself.',
  refusals: {
    planNotActive: 'This plan is not under way.',
  },
};

export const pt: typeof es = {
  title: 'Pagamento automático',
  hint: 'Cada sessão é paga sozinha, e avisamos antes.',
  since: 'Você autorizou em {{date}}',
  question: 'Ativar o pagamento automático?',
  newCard: 'cartão',
  terms: {
    charge:
      'Você autoriza a Amaina a cobrar {{price}} no seu {{card}} por sessão deste plano, cerca de {{hours}} horas antes.',
    notice:
      'Avisamos pelo menos {{hours}} horas antes de cada cobrança. Uma data que você pula não é cobrada.',
    cancel:
      'Se você cancelar até {{hours}} horas antes da sessão, devolvemos tudo. Se cancelar depois ou faltar, não.',
    end: 'Vale até o plano terminar, e você desativa com um toque quando quiser.',
  },
  first: 'A primeira cobrança será {{date}}, {{time}}.',
  notNext:
    'A sessão de {{date}} não será paga automaticamente: pague para manter o horário.',
  agree: 'Autorizar as cobranças',
  saveAndAgree: 'Salvar cartão e autorizar',
  started: 'Pagamento automático ativado',
  ended: 'Pagamento automático desativado',
  notEnded: 'O pagamento automático pode continuar ativo.',
  willEnd:
    'O pagamento automático será desativado, e cada horário do seu plano que não for pago será liberado.',
  coming:
    'A sessão de {{session}} é paga automaticamente. A cobrança de {{price}} será {{date}}, {{time}}.',
  charging:
    'A sessão de {{session}} é paga automaticamente: vamos cobrar {{price}} em breve.',
  failed: 'Não conseguimos fazer a cobrança automática desta sessão.',
  needsApproval: 'Seu banco pede que você confirme o pagamento desta sessão.',
  refusals: {
    planNotActive: 'Este plano não está em andamento.',
  },
};
