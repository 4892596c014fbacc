export const es = {
  title: 'Agenda',
  earlier: 'Semana anterior',
  later: 'Semana siguiente',
  goToDate: 'Ir a una fecha',
  backToToday: 'Volver a hoy',
  freeDay: 'Sin sesiones',
  dayOff: 'Día libre',
  allDay: 'Todo el día',
  busy: '{{time}} · Ocupado en tu calendario',
  hint: 'Toca una hora libre para bloquearla, y otra vez para liberarla.',
  offlineHint:
    'Necesitas conexión para ver al día tus horas libres y bloquearlas.',
  hour: {
    free: '{{time}}, libre. Bloquear',
    blocked: '{{time}}, bloqueada. Liberar',
  },
  empty: 'No hay sesiones en estos días',
  emptyText: 'Cada reserva aparece aquí en cuanto se confirma.',
  proposed: 'Hora propuesta',
  underEvent: 'se cruza con tu calendario',
  clash:
    'Un evento de tu calendario se cruza con la hora que le guardas a {{name}}: {{date}}, {{time}}.',
  moreClashes_one: 'Hay un cruce más en tu agenda.',
  moreClashes_other: 'Hay {{count}} cruces más en tu agenda.',
  openClash: 'Resolver',
};

export const en: typeof es = {
  title: 'Agenda',
  earlier: 'Previous week',
  later: 'Next week',
  goToDate: 'Go to a date',
  backToToday: 'Back to today',
  freeDay: 'No sessions',
  dayOff: 'Day off',
  allDay: 'All day',
  busy: '{{time}} · Busy in your calendar',
  hint: 'Tap a free hour to block it, and again to free it.',
  offlineHint:
    'You need a connection to see your latest free hours and block them.',
  hour: {
    free: '{{time}}, free. Block it',
    blocked: '{{time}}, blocked. Free it',
  },
  empty: 'No sessions on these days',
  emptyText: 'Each booking appears here as soon as it is confirmed.',
  proposed: 'Proposed time',
  underEvent: 'clashes with your calendar',
  clash:
    'An event in your calendar clashes with the hour you keep for {{name}}: {{date}}, {{time}}.',
  moreClashes_one: 'There is one more clash in your agenda.',
  moreClashes_other: 'There are {{count}} more clashes in your agenda.',
  openClash: 'Resolve',
};

export const pt: typeof es = {
  title: 'Agenda',
  earlier: 'Semana anterior',
  later: 'Próxima semana',
  goToDate: 'Ir para uma data',
  backToToday: 'Voltar para hoje',
  freeDay: 'Sem sessões',
  dayOff: 'Folga',
  allDay: 'O dia todo',
  busy: '{{time}} · Ocupado no seu calendário',
  hint: 'Toque em um horário livre para bloquear, e de novo para liberar.',
  offlineHint:
    'Você precisa de conexão para ver seus horários livres em dia e bloqueá-los.',
  hour: {
    free: '{{time}}, livre. Bloquear',
    blocked: '{{time}}, bloqueado. Liberar',
  },
  empty: 'Não há sessões nestes dias',
  emptyText: 'Cada reserva aparece aqui assim que é confirmada.',
  proposed: 'Horário proposto',
  underEvent: 'conflita com seu calendário',
  clash:
    'Um evento do seu calendário conflita com o horário reservado para {{name}}: {{date}}, {{time}}.',
  moreClashes_one: 'Há mais um conflito na sua agenda.',
  moreClashes_other: 'Há mais {{count}} conflitos na sua agenda.',
  openClash: 'Resolver',
};
