export const es = {
  tab: 'Sesiones',
  join: 'Entrar a la sesión',
  joinShort: 'Entrar',
  joinWith: 'Entrar a la sesión con {{name}}',
  rejoinShort: 'Volver',
  rejoinWith: 'Volver a la sesión con {{name}}',
  joinOpens: 'Podrás entrar {{minutes}} minutos antes.',
  status: {
    held: 'Sin pagar',
    confirmed: 'Confirmada',
    awaitingTime: 'Hora por acordar',
    over: 'Finalizada',
    cancelled: 'Cancelada',
    completed: 'Realizada',
    no_show: 'Sin asistir',
    refunded: 'Con reembolso',
  },
};

export const en: typeof es = {
  tab: 'Sessions',
  join: 'Join the session',
  joinShort: 'Join',
  joinWith: 'Join the session with {{name}}',
  rejoinShort: 'Rejoin',
  rejoinWith: 'Rejoin the session with {{name}}',
  joinOpens: 'You can join {{minutes}} minutes before.',
  status: {
    held: 'Unpaid',
    confirmed: 'Confirmed',
    awaitingTime: 'Needs a new time',
    over: 'Over',
    cancelled: 'Cancelled',
    completed: 'Completed',
    no_show: 'Missed',
    refunded: 'With refund',
  },
};

export const pt: typeof es = {
  tab: 'Sessões',
  join: 'Entrar na sessão',
  joinShort: 'Entrar',
  joinWith: 'Entrar na sessão com {{name}}',
  rejoinShort: 'Voltar',
  rejoinWith: 'Voltar à sessão com {{name}}',
  joinOpens: 'Você poderá entrar {{minutes}} minutos antes.',
  status: {
    held: 'Não paga',
    confirmed: 'Confirmada',
    awaitingTime: 'Horário a combinar',
    over: 'Encerrada',
    cancelled: 'Cancelada',
    completed: 'Realizada',
    no_show: 'Falta',
    refunded: 'Com reembolso',
  },
};
