export const es = {
  title: 'Mensajes',
  unreadTab_one: 'Mensajes, {{count}} conversación sin leer',
  unreadTab_other: 'Mensajes, {{count}} conversaciones sin leer',
  none: 'Aún no hay conversaciones',
  noneText: {
    patient:
      'Cuando reserves una sesión o aceptes una invitación podrás escribirle aquí a tu terapeuta.',
    therapist:
      'Cuando alguien reserve contigo o acepte tu invitación podrás escribirle aquí.',
  },
  unread: 'Sin leer',
  start: 'Escribe el primer mensaje',
  youWrote: 'Escribiste · {{when}}',
  theyWrote: 'Te escribió · {{when}}',
  private:
    'Los mensajes van cifrados entre {{name}} y tú. Nadie más puede leerlos.',
  notForEmergencies: {
    patient:
      'Este chat no es para emergencias. Si necesitas ayuda ahora, toca Crisis.',
    therapist:
      'Este chat no es para emergencias, y así se lo indicamos a tu paciente.',
  },
  placeholder: 'Escribe un mensaje',
  send: 'Enviar',
  earlier: 'Ver mensajes anteriores',
  states: {
    queued: 'En espera',
    sent: 'Enviado',
    read: 'Leído',
    refused: 'No enviado',
  },
  find: 'Buscar terapeuta',
  yours: 'Tu conversación',
  yoursOpen: 'Puedes escribirle cuando quieras',
  yoursClosed: 'Está cerrada. Si reservas, se reabre.',
  noMessages: 'No hay mensajes',
  writeHere: 'Escribe aquí',
};

export const en: typeof es = {
  title: 'Messages',
  unreadTab_one: 'Messages, {{count}} unread conversation',
  unreadTab_other: 'Messages, {{count}} unread conversations',
  none: 'No conversations yet',
  noneText: {
    patient:
      'Once you book a session or accept an invitation, you can write to your therapist here.',
    therapist:
      'Once someone books you or accepts your invitation, you can write to them here.',
  },
  unread: 'Unread',
  start: 'Write the first message',
  youWrote: 'You wrote · {{when}}',
  theyWrote: 'Wrote to you · {{when}}',
  private:
    'Messages are encrypted between you and {{name}}. No one else can read them.',
  notForEmergencies: {
    patient:
      'This chat is not for emergencies. If you need help now, tap Crisis.',
    therapist: 'This chat is not for emergencies, and your patient is told so.',
  },
  placeholder: 'Write a message',
  send: 'Send',
  earlier: 'Show earlier messages',
  states: {
    queued: 'Queued',
    sent: 'Sent',
    read: 'Read',
    refused: 'Not sent',
  },
  find: 'Find a therapist',
  yours: 'Your conversation',
  yoursOpen: 'You can write whenever you like',
  yoursClosed: 'It’s closed. Booking reopens it.',
  noMessages: 'No messages',
  writeHere: 'Write here',
};

export const pt: typeof es = {
  title: 'Mensagens',
  unreadTab_one: 'Mensagens, {{count}} conversa não lida',
  unreadTab_other: 'Mensagens, {{count}} conversas não lidas',
  none: 'Ainda não há conversas',
  noneText: {
    patient:
      'Quando você agendar uma sessão ou aceitar um convite, poderá conversar aqui com quem atende você.',
    therapist:
      'Quando alguém agendar com você ou aceitar seu convite, vocês poderão conversar aqui.',
  },
  unread: 'Não lida',
  start: 'Escreva a primeira mensagem',
  youWrote: 'Você escreveu · {{when}}',
  theyWrote: 'Escreveu para você · {{when}}',
  private:
    'As mensagens são criptografadas entre você e {{name}}. Ninguém mais pode lê-las.',
  notForEmergencies: {
    patient:
      'Este chat não é para emergências. Se precisar de ajuda agora, toque em Crise.',
    therapist:
      'Este chat não é para emergências, e informamos isso a quem você atende.',
  },
  placeholder: 'Escreva uma mensagem',
  send: 'Enviar',
  earlier: 'Ver mensagens anteriores',
  states: {
    queued: 'Na fila',
    sent: 'Enviada',
    read: 'Lida',
    refused: 'Não enviada',
  },
  find: 'Buscar terapeuta',
  yours: 'Sua conversa',
  yoursOpen: 'Você pode escrever quando quiser',
  yoursClosed: 'Está encerrada. Se você agendar, ela reabre.',
  noMessages: 'Não há mensagens',
  writeHere: 'Escreva aqui',
};
