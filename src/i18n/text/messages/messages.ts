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
  options: 'Opciones de la conversación',
  viewProfile: 'Ver perfil y horarios',
  planEnds:
    'Si hay un plan de sesiones, termina y sus horas sin pagar quedan libres.',
  paidStay: {
    patient:
      'Tus sesiones pagadas siguen en pie. La próxima es el {{date}}, a las {{time}}. Puedes cancelarlas en Sesiones, donde cada una indica hasta cuándo es gratis.',
    therapist:
      'Sus sesiones pagadas siguen en tu agenda. La próxima es el {{date}}, a las {{time}}.',
  },
  close: {
    action: 'Cerrar conversación',
    title: '¿Cerrar esta conversación?',
    text: 'Nadie podrá escribir, pero lo anterior se podrá leer. {{name}} verá que la cerraste; no hace falta dar motivos.',
    unsent: 'Lo que tengas sin enviar no se envía y se queda en este teléfono.',
    back: 'Solo tú puedes reabrirla, desde aquí o reservando otra sesión.',
    confirm: 'Sí, cerrar',
  },
  closed: {
    title: 'Conversación cerrada',
    byYou: 'Cerraste esta conversación.',
    byPatient:
      '{{name}} cerró la conversación. Puedes seguir leyéndola, y las sesiones pagadas se mantienen.',
    reopen: 'Reabrir',
    draft: 'Tu borrador, sin enviar',
    findAnother: 'Buscar otro terapeuta',
  },
  unavailable: {
    title: '{{name}} ya no está disponible',
    text: 'Lo sentimos. Si tenías sesiones por venir, se cancelan y te devolvemos todo su valor. Cuando quieras, te ayudamos a encontrar a alguien más.',
    thread:
      '{{name}} ya no está disponible en Amaina y no recibe mensajes. Aún puedes leer esta conversación.',
    sharing:
      '{{name}} ya no está disponible en Amaina y no puede ver nada de lo que compartiste.',
    closing:
      'Seguirá cerrada aunque {{name}} vuelva a Amaina. Podrás seguir leyéndola.',
  },
  suspended: {
    title: 'Tu perfil está suspendido',
    messages:
      'Mientras tanto no puedes leer ni enviar mensajes, y los que no habían salido se descartaron. Tus pacientes saben que ya no estás disponible, pero no por qué.',
    toNotes: 'Ver mis pacientes y notas',
    patient:
      'Con tu perfil suspendido no puedes contactar a esta persona ni ver sus mensajes o lo que comparte. Conservas su historia clínica.',
  },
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
  private:
    'Messages are encrypted between you and {{name}}. No one else can read them.',
  notForEmergencies: {
    patient:
      'This chat is not for emergencies. If you need help now, tap Crisis.',
    therapist: 'This chat is not for emergencies, and your patient is told so.',
  },
  placeholder: 'Write a message',
  send: 'Send',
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
  options: 'Conversation options',
  viewProfile: 'See profile and times',
  planEnds: 'If there is a care plan, it ends and its unpaid hours are freed.',
  paidStay: {
    patient:
      'Your paid sessions still stand. The next is on {{date}}, at {{time}}. You can cancel them in Sessions, where each shows until when that is free.',
    therapist:
      'Their paid sessions stay in your agenda. The next is on {{date}}, at {{time}}.',
  },
  close: {
    action: 'Close conversation',
    title: 'Close this conversation?',
    text: 'Neither of you will be able to write, but you can both still read it. {{name}} will see that you closed it; no reason is needed.',
    unsent: 'Anything you haven’t sent stays unsent, on this phone.',
    back: 'Only you can reopen it, from here or by booking another session.',
    confirm: 'Yes, close it',
  },
  closed: {
    title: 'Conversation closed',
    byYou: 'You closed this conversation.',
    byPatient:
      '{{name}} closed the conversation. You can still read it, and paid sessions still stand.',
    reopen: 'Reopen',
    draft: 'Your unsent draft',
    findAnother: 'Find another therapist',
  },
  unavailable: {
    title: '{{name}} is no longer available',
    text: 'We’re sorry. Any sessions you had coming up are cancelled and refunded in full. Whenever you’re ready, we’ll help you find someone else.',
    thread:
      '{{name}} is no longer available on Amaina and doesn’t get messages. You can still read this conversation.',
    sharing:
      '{{name}} is no longer available on Amaina and can’t see anything you shared.',
    closing:
      'It will stay closed even if {{name}} returns to Amaina. You can still read it.',
  },
  suspended: {
    title: 'Your profile is suspended',
    messages:
      'Meanwhile you can’t read or send messages, and any that hadn’t left were discarded. Your patients know that you are no longer available, but not why.',
    toNotes: 'See my patients and notes',
    patient:
      'While your profile is suspended you can’t contact this person or see their messages or what they share. You keep their clinical record.',
  },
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
  options: 'Opções da conversa',
  viewProfile: 'Ver perfil e horários',
  planEnds:
    'Se houver um plano de sessões, ele termina e os horários não pagos são liberados.',
  paidStay: {
    patient:
      'Suas sessões pagas continuam marcadas. A próxima é {{date}}, às {{time}}. Você pode cancelá-las em Sessões, onde cada uma mostra até quando isso é grátis.',
    therapist:
      'As sessões pagas continuam na sua agenda. A próxima é {{date}}, às {{time}}.',
  },
  close: {
    action: 'Encerrar conversa',
    title: 'Encerrar esta conversa?',
    text: 'Ninguém poderá escrever, mas ainda será possível ler. {{name}} verá que você encerrou; não é preciso dar motivos.',
    unsent: 'O que você ainda não enviou não é enviado e fica neste celular.',
    back: 'Só você pode reabri-la, por aqui ou agendando outra sessão.',
    confirm: 'Sim, encerrar',
  },
  closed: {
    title: 'Conversa encerrada',
    byYou: 'Você encerrou esta conversa.',
    byPatient:
      '{{name}} encerrou a conversa. Você ainda pode lê-la, e as sessões pagas continuam marcadas.',
    reopen: 'Reabrir',
    draft: 'Seu rascunho, não enviado',
    findAnother: 'Buscar outro terapeuta',
  },
  unavailable: {
    title: '{{name}} não está mais disponível',
    text: 'Sentimos muito. Se você tinha sessões marcadas, elas são canceladas com reembolso integral. Quando quiser, ajudamos você a encontrar outra pessoa.',
    thread:
      '{{name}} não está mais disponível na Amaina e não recebe mensagens. Você ainda pode ler esta conversa.',
    sharing:
      '{{name}} não está mais disponível na Amaina e não pode ver nada do que você compartilhou.',
    closing:
      'Ela continuará encerrada mesmo que {{name}} volte à Amaina. Você ainda poderá lê-la.',
  },
  suspended: {
    title: 'Seu perfil está suspenso',
    messages:
      'Enquanto isso, você não pode ler nem enviar mensagens, e as que não tinham saído foram descartadas. Seus pacientes sabem que você não está mais disponível, mas não o motivo.',
    toNotes: 'Ver meus pacientes e notas',
    patient:
      'Com o perfil suspenso, você não pode contatar esta pessoa nem ver as mensagens dela ou o que compartilha. O prontuário continua com você.',
  },
};
