export const es = {
  channel: 'Avisos',
  lowAvailability: {
    title: 'Te quedaste sin horas libres',
    body: 'Nadie puede reservar contigo en los próximos {{days}} días. Abre más horas si quieres.',
  },
};

export const en: typeof es = {
  channel: 'Notices',
  lowAvailability: {
    title: 'You are out of free hours',
    body: 'No one can book you in the next {{days}} days. Open more hours if you like.',
  },
};

export const pt: typeof es = {
  channel: 'Avisos',
  lowAvailability: {
    title: 'Seus horários livres acabaram',
    body: 'Ninguém pode agendar com você nos próximos {{days}} dias. Abra mais horários se quiser.',
  },
};
