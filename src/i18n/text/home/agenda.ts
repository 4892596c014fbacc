export const es = {
  title: 'Agenda',
  earlier: 'Semana anterior',
  later: 'Semana siguiente',
  goToDate: 'Ir a una fecha',
  backToToday: 'Volver a hoy',
  freeDay: 'Sin sesiones',
  empty: 'No hay sesiones en estos días',
  emptyText: 'Cada reserva aparece aquí en cuanto se paga.',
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
};
