export const es = {
  title: 'Buscar',
  field: 'Número de recibo o correo',
  hint: 'Como AM-2027-000123 o ana@ejemplo.com.',
  missing: 'Escribe un número de recibo o un correo.',
  invalid:
    'Escribe el correo completo, o el número del recibo con su año. No se puede buscar por nombre.',
  start: 'Busca una sesión o una cuenta',
  startText:
    'Hazlo solo para atender a alguien: queda registro de cada búsqueda.',
  none: {
    email: 'Ninguna cuenta usa ese correo',
    receipt: 'No hay un recibo con ese número',
  },
  noneText: 'Buscamos {{value}}. Revisa cada letra y cifra.',
  account: 'La cuenta',
  since: 'En Amaina desde',
  people: 'Las personas',
  session: 'Sesión',
  sessions: 'Sesiones',
  latestSessions: 'Las últimas {{amount}}',
  noSessions: 'Aún no tiene sesiones.',
  cases: 'Casos',
  noCases: 'No hay casos.',
  review: {
    action: 'Abrir un caso',
    text: 'En el caso podrás reembolsar, pagar a quien atendió o escribir a cada parte. Mientras esté abierto, retenemos lo que aún no se haya transferido de esta sesión.',
  },
  outreach: {
    action: 'Escribir a esta persona',
    text: 'Abriremos un caso a tu nombre. La persona lo verá en Ayuda cuando envíes el primer mensaje.',
  },
  confirm: 'Sí, abrir el caso',
};

export const en: typeof es = {
  title: 'Look up',
  field: 'Receipt number or e-mail',
  hint: 'Such as AM-2027-000123 or ana@example.com.',
  missing: 'Type a receipt number or an e-mail.',
  invalid:
    'Type the whole e-mail, or the receipt’s number with its year. Names can’t be looked up.',
  start: 'Look up a session or an account',
  startText: 'Do it only to help someone: each look-up is recorded.',
  none: {
    email: 'No account has that e-mail',
    receipt: 'No receipt has that number',
  },
  noneText: 'We looked for {{value}}. Check each letter and digit.',
  account: 'The account',
  since: 'With Amaina since',
  people: 'The people',
  session: 'Session',
  sessions: 'Sessions',
  latestSessions: 'The latest {{amount}}',
  noSessions: 'No sessions yet.',
  cases: 'Cases',
  noCases: 'There are no cases.',
  review: {
    action: 'Open a case',
    text: 'In the case you can refund, pay the therapist or write to either side. While it’s open, we withhold whatever of this session hasn’t been transferred.',
  },
  outreach: {
    action: 'Write to this person',
    text: 'We’ll open a case in your name. They’ll see it under Help once you send the first message.',
  },
  confirm: 'Yes, open the case',
};

export const pt: typeof es = {
  title: 'Buscar',
  field: 'Número do recibo ou e-mail',
  hint: 'Como AM-2027-000123 ou ana@exemplo.com.',
  missing: 'Digite um número de recibo ou um e-mail.',
  invalid:
    'Digite o e-mail completo, ou o número do recibo com o ano. Não é possível buscar por nome.',
  start: 'Busque uma sessão ou uma conta',
  startText: 'Faça isso só para atender alguém: cada busca fica registrada.',
  none: {
    email: 'Nenhuma conta usa esse e-mail',
    receipt: 'Não há recibo com esse número',
  },
  noneText: 'Buscamos {{value}}. Confira cada letra e número.',
  account: 'A conta',
  since: 'Na Amaina desde',
  people: 'As pessoas',
  session: 'Sessão',
  sessions: 'Sessões',
  latestSessions: 'As últimas {{amount}}',
  noSessions: 'Ainda não tem sessões.',
  cases: 'Casos',
  noCases: 'Não há casos.',
  review: {
    action: 'Abrir um caso',
    text: 'No caso você pode reembolsar, pagar quem atendeu ou escrever para cada parte. Enquanto estiver aberto, retemos o que ainda não foi transferido desta sessão.',
  },
  outreach: {
    action: 'Escrever para esta pessoa',
    text: 'Vamos abrir um caso no seu nome. A pessoa o verá em Ajuda quando você enviar a primeira mensagem.',
  },
  confirm: 'Sim, abrir o caso',
};
