export const es = {
  title: 'Agenda',
  earlier: 'Semana anterior',
  later: 'Semana siguiente',
  goToDate: 'Ir a una fecha',
  backToToday: 'Volver a hoy',
  freeDay: 'Sin sesiones',
  empty: 'No hay sesiones en estos días',
  emptyText: 'Cada reserva aparece aquí en cuanto se paga.',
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
  empty: 'No sessions on these days',
  emptyText: 'Each booking appears here as soon as it is paid.',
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
  empty: 'Não há sessões nestes dias',
  emptyText: 'Cada reserva aparece aqui assim que é paga.',
  proposed: 'Horário proposto',
  underEvent: 'conflita com seu calendário',
  clash:
    'Um evento do seu calendário conflita com o horário reservado para {{name}}: {{date}}, {{time}}.',
  moreClashes_one: 'Há mais um conflito na sua agenda.',
  moreClashes_other: 'Há mais {{count}} conflitos na sua agenda.',
  openClash: 'Resolver',
};
