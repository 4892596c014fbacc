export const es = {
  menu: 'Reportar o bloquear',
  reasons: {
    harmful: 'Podría hacer daño',
    offensive: 'Es ofensiva',
    untrue: 'Es falsa o engañosa',
    harassment: 'Acoso o insultos',
    threats: 'Amenazas',
    falseIdentity: 'Identidad o edad falsa',
    spam: 'Publicidad o fraude',
    other: 'Otro motivo',
  },
  flag: {
    action: 'Reportar esta respuesta',
    text: 'Una persona de nuestro equipo verá el motivo. Tus mensajes no se envían.',
    withText: 'Enviar también el texto de la respuesta',
    withTextHint:
      'Puede repetir algo que contaste. Lo guardamos aunque borres el historial.',
  },
  report: {
    action: 'Reportar a esta persona',
    text: 'Nuestro equipo verá ambos nombres y lo que escribas aquí, nunca los mensajes ni tus notas. Esta persona no recibe ningún aviso.',
    details: '¿Qué pasó? (opcional)',
    detailsHint:
      'No incluyas datos clínicos. No se atiende al instante: si alguien corre peligro, llama a emergencias.',
    tooLong: 'Usa {{most}} caracteres o menos.',
  },
  block: {
    action: 'Bloquear mensajes y reservas',
    title: '¿Bloquear a {{name}}?',
    text: 'No podrá escribirte ni reservar más sesiones contigo, y tú tampoco podrás escribirle. Lo verá en la conversación y en tu perfil, sin el motivo. Sus tareas quedan en pausa.',
    shares:
      'Si te compartió datos de emergencia o un resumen de ánimo, se retiran.',
    back: 'Conservas tus notas y los mensajes, y puedes quitar el bloqueo cuando quieras.',
    confirm: 'Sí, bloquear',
    status: 'Mensajes y reservas bloqueados',
    toTherapist:
      'Bloqueaste los mensajes y las nuevas reservas de {{name}}. Las sesiones pagadas siguen en pie.',
    toPatient:
      '{{name}} ya no recibe tus mensajes ni nuevas reservas. Las sesiones pagadas siguen en pie. Si necesitas ayuda ahora, toca Crisis.',
    lift: 'Desbloquear',
    lifted: 'Desbloqueaste a {{name}}.',
  },
};

export const en: typeof es = {
  menu: 'Report or block',
  reasons: {
    harmful: 'It could do harm',
    offensive: 'It’s offensive',
    untrue: 'It’s false or misleading',
    harassment: 'Harassment or insults',
    threats: 'Threats',
    falseIdentity: 'False identity or age',
    spam: 'Advertising or fraud',
    other: 'Another reason',
  },
  flag: {
    action: 'Report this reply',
    text: 'Someone on our team will see the reason. Your messages aren’t sent.',
    withText: 'Send the reply’s text too',
    withTextHint:
      'It may repeat something you said. We keep it even if you clear the history.',
  },
  report: {
    action: 'Report this person',
    text: 'Our team will see both names and what you write here, never the messages or your notes. This person gets no notice.',
    details: 'What happened? (optional)',
    detailsHint:
      'Leave out clinical details. It isn’t handled at once: if anyone is in danger, call the emergency services.',
    tooLong: 'Use {{most}} characters or fewer.',
  },
  block: {
    action: 'Block messages and bookings',
    title: 'Block {{name}}?',
    text: 'They won’t be able to write to you or book more sessions with you, and you won’t be able to write to them. They’ll see it in the conversation and on your profile, without the reason. Their tasks are paused.',
    shares:
      'If they shared emergency details or a mood summary, those are withdrawn.',
    back: 'You keep your notes and the messages, and can unblock them whenever you like.',
    confirm: 'Yes, block',
    status: 'Messages and bookings blocked',
    toTherapist:
      'You blocked messages and new bookings from {{name}}. Paid sessions still stand.',
    toPatient:
      '{{name}} no longer takes your messages or new bookings. Paid sessions still stand. If you need help now, tap Crisis.',
    lift: 'Unblock',
    lifted: 'You unblocked {{name}}.',
  },
};

export const pt: typeof es = {
  menu: 'Denunciar ou bloquear',
  reasons: {
    harmful: 'Pode causar dano',
    offensive: 'É ofensiva',
    untrue: 'É falsa ou enganosa',
    harassment: 'Assédio ou insultos',
    threats: 'Ameaças',
    falseIdentity: 'Identidade ou idade falsa',
    spam: 'Propaganda ou fraude',
    other: 'Outro motivo',
  },
  flag: {
    action: 'Denunciar esta resposta',
    text: 'Uma pessoa da nossa equipe verá o motivo. Suas mensagens não são enviadas.',
    withText: 'Enviar também o texto da resposta',
    withTextHint:
      'Ele pode repetir algo que você contou. Fica guardado mesmo se você apagar o histórico.',
  },
  report: {
    action: 'Denunciar esta pessoa',
    text: 'Nossa equipe verá os dois nomes e o que você escrever aqui, nunca as mensagens nem suas notas. Esta pessoa não recebe nenhum aviso.',
    details: 'O que aconteceu? (opcional)',
    detailsHint:
      'Não inclua dados clínicos. O atendimento não é imediato: se alguém corre perigo, ligue para a emergência.',
    tooLong: 'Use até {{most}} caracteres.',
  },
  block: {
    action: 'Bloquear mensagens e reservas',
    title: 'Bloquear {{name}}?',
    text: 'Esta pessoa não poderá escrever nem reservar mais sessões com você, e você também não poderá escrever para ela. Ela verá isso na conversa e no seu perfil, sem o motivo. As tarefas dela ficam em pausa.',
    shares:
      'Se ela compartilhou dados de emergência ou um resumo de humor, eles são retirados.',
    back: 'Você mantém suas notas e as mensagens, e pode desbloquear quando quiser.',
    confirm: 'Sim, bloquear',
    status: 'Mensagens e reservas bloqueadas',
    toTherapist:
      'Você bloqueou as mensagens e as novas reservas de {{name}}. As sessões pagas continuam valendo.',
    toPatient:
      '{{name}} não recebe mais suas mensagens nem novas reservas. As sessões pagas continuam valendo. Se precisar de ajuda agora, toque em Crise.',
    lift: 'Desbloquear',
    lifted: 'Você desbloqueou {{name}}.',
  },
};
