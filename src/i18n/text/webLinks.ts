export const es = {
  title: '¿Abrir este enlace?',
  leadsTo: 'Lleva a',
  outside:
    'Se abre fuera de Amaina y puede quedar en el historial de tu navegador. No hemos revisado ese sitio.',
  open: 'Abrir enlace',
  openAnyway: 'Abrir de todos modos',
  disguises: {
    userInfo:
      'Cuidado: lo que va antes de la @ no es el sitio. El verdadero es el de arriba.',
    letters:
      'Cuidado: su nombre lleva letras especiales, que pueden imitar las de otro sitio. Arriba ves su nombre real.',
  },
};

export const en: typeof es = {
  title: 'Open this link?',
  leadsTo: 'It leads to',
  outside:
    'It opens outside Amaina and may stay in your browser’s history. We haven’t checked that site.',
  open: 'Open link',
  openAnyway: 'Open anyway',
  disguises: {
    userInfo:
      'Take care: what comes before the @ is not the site. The real one is shown above.',
    letters:
      'Take care: its name has special letters, which can imitate another site’s. Its real name is shown above.',
  },
};

export const pt: typeof es = {
  title: 'Abrir este link?',
  leadsTo: 'Ele leva a',
  outside:
    'Ele abre fora da Amaina e pode ficar no histórico do seu navegador. Não verificamos esse site.',
  open: 'Abrir link',
  openAnyway: 'Abrir mesmo assim',
  disguises: {
    userInfo:
      'Cuidado: o que vem antes do @ não é o site. O verdadeiro aparece acima.',
    letters:
      'Cuidado: o nome tem letras especiais, que podem imitar as de outro site. O nome real aparece acima.',
  },
};
