export const es = {
  title: 'Pagos',
  linkText: 'Tus recibos y reembolsos, y tu tarjeta',
  none: 'Aún no tienes pagos',
  noneText: 'Cuando reserves una sesión, su recibo aparecerá aquí.',
  findTherapist: 'Buscar terapeuta',
  receipt: 'Recibo',
  numberPending: 'En preparación',
  test: 'Fue un pago de prueba: no se cobró dinero real.',
  sessionOn: 'Fecha de la sesión',
  paidOn: 'Fecha de pago',
  totalPaid: 'Total pagado',
  statuses: {
    paid: 'Pagado',
    refundPending: 'Reembolso en curso',
    refunded: 'Reembolsado',
    refundFailed: 'Reembolso fallido',
    partlyRefunded: 'Reembolso parcial',
    disputed: 'En disputa',
    chargedBack: 'Devuelto por tu banco',
  },
  attempt: {
    confirmingLast:
      'Estamos confirmando tu último pago. Verás aquí el resultado: no hace falta pagar de nuevo.',
    confirming:
      'Estamos confirmando tu pago de la sesión del {{date}}, {{time}}. Verás aquí el resultado: no hace falta pagar de nuevo.',
    notCharged:
      'La sesión del {{date}}, {{time}}, no quedó reservada y no te cobramos nada. Si tu banco muestra un cargo pendiente, desaparecerá.',
    refunded:
      'La sesión del {{date}}, {{time}}, no sigue en pie. Te devolvemos todo lo que pagaste.',
    consentWithdrawn:
      'Retiraste un permiso necesario, así que no reservamos la sesión ni te cobramos nada.',
    dismiss: 'Entendido',
  },
  giveBack: {
    action: 'Devolver dinero',
    title: '¿Cuánto le devuelves a {{name}}?',
    whole: 'Todo: {{amount}}',
    part: 'Una parte',
    amount: 'Importe en {{currency}}',
    invalid: 'Escribe un importe de hasta {{amount}}.',
    cost: 'Tu ingreso baja',
    terms:
      'Vuelve a su tarjeta y le avisamos. No se puede deshacer. Lo que devuelves no paga comisión.',
    afterPayout:
      'Esta sesión ya entró en una transferencia, así que lo descontaremos de la próxima.',
    confirm: 'Devolver {{amount}}',
    done: 'El reembolso va en camino',
  },
  refusals: {
    paymentChanged:
      'Este pago acaba de cambiar y no devolvimos nada más. Revísalo antes de seguir.',
  },
  refunds: {
    refundPending:
      'Tu reembolso de {{amount}} está en curso. No tienes que hacer nada.',
    refunded:
      'Te devolvimos {{amount}}. Tu banco puede tardar de 5 a 10 días hábiles en mostrarlo.',
    refundFailed:
      'Tu banco no aceptó el reembolso de {{amount}}. Te lo seguimos debiendo. Escríbenos y lo resolveremos.',
    partlyRefunded:
      'Te devolvimos {{amount}} de este pago. Tu banco puede tardar de 5 a 10 días hábiles en mostrarlo.',
    disputed: 'Tu banco está revisando este pago. Aquí verás cómo se resuelve.',
    chargedBack: 'Tu banco te devolvió el importe en disputa.',
  },
};

export const en: typeof es = {
  title: 'Payments',
  linkText: 'Your receipts and refunds, and your card',
  none: 'No payments yet',
  noneText: 'When you book a session, its receipt will appear here.',
  findTherapist: 'Find a therapist',
  receipt: 'Receipt',
  numberPending: 'Being prepared',
  test: 'This was a test payment: no real money was charged.',
  sessionOn: 'Session date',
  paidOn: 'Date paid',
  totalPaid: 'Total paid',
  statuses: {
    paid: 'Paid',
    refundPending: 'Refund on its way',
    refunded: 'Refunded',
    refundFailed: 'Refund failed',
    partlyRefunded: 'Partly refunded',
    disputed: 'Disputed',
    chargedBack: 'Returned by your bank',
  },
  attempt: {
    confirmingLast:
      'We’re confirming your last payment. You’ll see the result here: there is no need to pay again.',
    confirming:
      'We’re confirming your payment for the session on {{date}}, {{time}}. You’ll see the result here: there is no need to pay again.',
    notCharged:
      'The session on {{date}}, {{time}}, was not booked, and you were not charged. If your bank shows a pending charge, it will drop off.',
    refunded:
      'The session on {{date}}, {{time}}, is off. We’re refunding all that you paid.',
    consentWithdrawn:
      'You withdrew a consent that we need, so the session was not booked and you were not charged.',
    dismiss: 'Got it',
  },
  giveBack: {
    action: 'Give money back',
    title: 'How much do you give back to {{name}}?',
    whole: 'All of it: {{amount}}',
    part: 'Part of it',
    amount: 'Amount in {{currency}}',
    invalid: 'Enter an amount of up to {{amount}}.',
    cost: 'Your earnings fall by',
    terms:
      'It goes back to their card, and we tell them. It can’t be undone. What you give back carries no fee.',
    afterPayout:
      'This session is already in a transfer, so we’ll take it off your next one.',
    confirm: 'Give back {{amount}}',
    done: 'The refund is on its way',
  },
  refusals: {
    paymentChanged:
      'This payment has just changed, and nothing more was given back. Look at it again before you go on.',
  },
  refunds: {
    refundPending:
      'Your refund of {{amount}} is on its way. There is nothing you need to do.',
    refunded:
      'We refunded {{amount}}. Your bank may take 5 to 10 working days to show it.',
    refundFailed:
      'Your bank didn’t accept the refund of {{amount}}. We still owe it to you. Write to us and we’ll sort it out.',
    partlyRefunded:
      'We refunded {{amount}} of this payment. Your bank may take 5 to 10 working days to show it.',
    disputed:
      'Your bank is reviewing this payment. You’ll see the outcome here.',
    chargedBack: 'Your bank returned the disputed amount to you.',
  },
};

export const pt: typeof es = {
  title: 'Pagamentos',
  linkText: 'Seus recibos e reembolsos, e seu cartão',
  none: 'Você ainda não tem pagamentos',
  noneText: 'Quando você reservar uma sessão, o recibo aparecerá aqui.',
  findTherapist: 'Buscar terapeuta',
  receipt: 'Recibo',
  numberPending: 'Em preparação',
  test: 'Foi um pagamento de teste: nenhum dinheiro real foi cobrado.',
  sessionOn: 'Data da sessão',
  paidOn: 'Data do pagamento',
  totalPaid: 'Total pago',
  statuses: {
    paid: 'Pago',
    refundPending: 'Reembolso a caminho',
    refunded: 'Reembolsado',
    refundFailed: 'Reembolso falhou',
    partlyRefunded: 'Reembolso parcial',
    disputed: 'Em contestação',
    chargedBack: 'Estornado pelo banco',
  },
  attempt: {
    confirmingLast:
      'Estamos confirmando seu último pagamento. Você verá o resultado aqui: não é preciso pagar de novo.',
    confirming:
      'Estamos confirmando seu pagamento da sessão de {{date}}, {{time}}. Você verá o resultado aqui: não é preciso pagar de novo.',
    notCharged:
      'A sessão de {{date}}, {{time}}, não foi reservada e nada foi cobrado. Se o seu banco mostrar uma cobrança pendente, ela vai sumir.',
    refunded:
      'A sessão de {{date}}, {{time}}, não vai acontecer. Vamos devolver tudo o que você pagou.',
    consentWithdrawn:
      'Você retirou uma autorização necessária, então a sessão não foi reservada e nada foi cobrado.',
    dismiss: 'Entendi',
  },
  giveBack: {
    action: 'Devolver dinheiro',
    title: 'Quanto você devolve a {{name}}?',
    whole: 'Tudo: {{amount}}',
    part: 'Uma parte',
    amount: 'Valor em {{currency}}',
    invalid: 'Digite um valor de até {{amount}}.',
    cost: 'Seu ganho diminui',
    terms:
      'O valor volta para o cartão e avisamos a pessoa. Não dá para desfazer. O que você devolve não paga comissão.',
    afterPayout:
      'Esta sessão já entrou em uma transferência, então vamos descontar da próxima.',
    confirm: 'Devolver {{amount}}',
    done: 'O reembolso está a caminho',
  },
  refusals: {
    paymentChanged:
      'Este pagamento acabou de mudar e nada mais foi devolvido. Confira antes de continuar.',
  },
  refunds: {
    refundPending:
      'Seu reembolso de {{amount}} está a caminho. Você não precisa fazer nada.',
    refunded:
      'Devolvemos {{amount}}. Seu banco pode levar de 5 a 10 dias úteis para mostrar.',
    refundFailed:
      'Seu banco não aceitou o reembolso de {{amount}}. Continuamos devendo esse valor. Escreva para nós e vamos resolver.',
    partlyRefunded:
      'Devolvemos {{amount}} deste pagamento. Seu banco pode levar de 5 a 10 dias úteis para mostrar o valor.',
    disputed:
      'Seu banco está analisando este pagamento. Você verá o resultado aqui.',
    chargedBack: 'Seu banco devolveu a você o valor contestado.',
  },
};
