export const es = {
  notTakingNew: 'Por ahora no recibe pacientes nuevos',
  join: 'Avísame si se abre una hora',
  joined:
    'Te avisaremos una sola vez si se abre una hora en los próximos {{days}} días.',
  leave: 'Quitar el aviso',
  refusals: {
    hoursAreOpen: 'Se acaba de abrir una hora. Ya puedes reservarla.',
  },
};

export const en: typeof es = {
  notTakingNew: 'Not taking new patients for now',
  join: 'Tell me if a time opens up',
  joined:
    'We’ll tell you, just once, if a time opens up in the next {{days}} days.',
  leave: 'Stop waiting',
  refusals: {
    hoursAreOpen: 'A time has just opened up. You can book it now.',
  },
};

export const pt: typeof es = {
  notTakingNew: 'Não aceita novos pacientes por enquanto',
  join: 'Avise-me se abrir um horário',
  joined:
    'Avisaremos uma única vez se abrir um horário nos próximos {{days}} dias.',
  leave: 'Cancelar o aviso',
  refusals: {
    hoursAreOpen: 'Acabou de abrir um horário. Você já pode agendar.',
  },
};
