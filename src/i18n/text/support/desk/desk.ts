export const es = {
  title: 'Casos',
  caseTitle: 'Caso',
  agent: '{{name}} · Soporte',
  totals: {
    open: 'Abiertos',
    mine: 'Tuyos',
    oldest: 'Mayor espera',
  },
  lists: {
    open: 'Abiertos',
    mine: 'Tuyos',
    closed: 'Cerrados',
  },
  empty: {
    open: {
      title: 'Nadie está esperando',
      text: 'Los casos nuevos aparecerán aquí, del más antiguo al más reciente.',
    },
    mine: {
      title: 'No llevas ningún caso',
      text: 'Abre uno de la cola y tómalo para que el resto sepa que es tuyo.',
    },
    closed: {
      title: 'Aún no hay casos cerrados',
      text: 'Cada decisión queda aquí con su motivo.',
    },
  },
  pick: 'Elige un caso',
  pickText:
    'Verás aquí sus mensajes y sus hechos. Queda registro de cada caso que abres.',
  refresh: 'Actualizar',
  stale: 'No pudimos actualizar. Lo que ves puede haber cambiado.',
  openedAt: 'Abierto: {{when}}',
  tags: {
    free: 'Sin tomar',
    mine: 'Lo llevas tú',
    theirs: 'Lo lleva {{name}}',
    hasAnswer: 'Mensaje nuevo',
    waiting: 'Ya le escribimos',
    causeGone: 'Listo para cerrar',
  },
  take: 'Tomar el caso',
  takeOver: 'Relevar a {{name}}',
  giveBack: 'Devolver a la cola',
  failedRefund: 'Reembolso fallido',
  whoWrote: 'quien escribió',
  who: {
    visitor: 'Sin iniciar sesión',
    unnamed: 'Paciente sin identificar',
    purged: 'Cuenta eliminada',
  },
  whoNotes: {
    visitor:
      'No sabemos quién es. No le des datos de ninguna cuenta: busca el correo y escribe a esa cuenta.',
    unnamed:
      'El reporte es sobre el asistente, así que no mostramos quién lo envió.',
    purged: 'Sus datos y sus mensajes se borraron, y ya no podemos escribirle.',
  },
  roles: {
    patient: 'Paciente',
    therapist: 'Terapeuta',
  },
  accountStatuses: {
    suspended: 'Perfil suspendido',
    closed: 'Cuenta cerrada',
  },
  sides: {
    opener: 'Conversación',
    other: 'La otra parte',
  },
  notTold: 'No sabe de este caso. Lo verá si le escribes.',
  reportedNeverTold:
    'A quien reporta le prometemos que esta persona no recibe ningún aviso, así que no se le escribe desde este caso.',
  neverTold: 'No se le avisó de este caso.',
  noText: 'No envió ningún texto.',
  flaggedText: 'Lo que respondió el asistente',
  unreadable: 'Ninguna clave del servidor abre este texto.',
  reply: {
    opener: 'Responder',
    first: 'Escribirle',
    other: 'Preguntar a la otra parte',
    title: 'Para {{name}}',
    purpose: 'Motivo del mensaje',
    purposes: {
      answer: 'Contestar',
      ask: 'Pedir datos',
      inform: 'Informar',
    },
    text: 'Mensaje',
    hint: 'Solo lo recibe esta persona, firmado por el equipo de Amaina. No pidas nada clínico.',
    send: 'Enviar mensaje',
    sent: 'Mensaje enviado',
  },
  causes: {
    refundFailed:
      'El banco rechazó el reembolso y seguimos debiéndolo. Reinténtalo al decidir, o acuerda otra vía con la persona y, una vez pagado, pide que ejecuten «mark-refunded».',
    refundOnItsWay:
      'El reembolso ya se pidió de nuevo. Si cierras el caso y vuelve a fallar, se abrirá otro.',
    refundArrived: 'El reembolso ya llegó. Puedes cerrar el caso.',
    disputeOpen:
      'El banco aún no decide. Responde a la disputa en el procesador de pagos, con los hechos de este caso. Luego puedes cerrarlo: si la perdemos, se abrirá otro.',
    disputeLost:
      'El banco le devolvió el dinero a quien pagó. Decide si Amaina cubre la parte de quien atendió.',
    disputeWon:
      'El banco decidió a nuestro favor y el dinero volvió. Puedes cerrar el caso.',
    accountUnusable:
      'El banco devolvió la transferencia y no hay otra cuenta a la que pagar. Pídele que revise la suya en Ingresos.',
    accountSaved:
      'Ya guardó una cuenta válida, y el próximo lote le pagará. Puedes cerrar el caso.',
  },
  refusals: {
    caseTaken: 'Otra persona acaba de tomar este caso.',
    caseChanged:
      'Llegó un mensaje nuevo y no aplicamos tu decisión. Léelo antes de decidir.',
  },
};

export const en: typeof es = {
  title: 'Queue',
  caseTitle: 'Case',
  agent: '{{name}} · Support',
  totals: {
    open: 'Open',
    mine: 'Yours',
    oldest: 'Longest wait',
  },
  lists: {
    open: 'Open',
    mine: 'Yours',
    closed: 'Closed',
  },
  empty: {
    open: {
      title: 'Nobody is waiting',
      text: 'New cases will appear here, oldest first.',
    },
    mine: {
      title: 'You have no cases',
      text: 'Open one from the queue and take it, so that the others know it’s yours.',
    },
    closed: {
      title: 'No closed cases yet',
      text: 'Each decision stays here with its reason.',
    },
  },
  pick: 'Pick a case',
  pickText: 'Its messages and facts show here. Each case you open is recorded.',
  refresh: 'Refresh',
  stale: 'We couldn’t refresh. What you see may have changed.',
  openedAt: 'Opened: {{when}}',
  tags: {
    free: 'Not taken',
    mine: 'You have it',
    theirs: '{{name}} has it',
    hasAnswer: 'New message',
    waiting: 'We’ve written',
    causeGone: 'Ready to close',
  },
  take: 'Take the case',
  takeOver: 'Take over from {{name}}',
  giveBack: 'Give it back',
  failedRefund: 'Failed refund',
  whoWrote: 'whoever wrote',
  who: {
    visitor: 'Not signed in',
    unnamed: 'Unnamed patient',
    purged: 'Deleted account',
  },
  whoNotes: {
    visitor:
      'We don’t know who this is. Give no facts about any account: look the e-mail up and write to that account.',
    unnamed: 'The report is about the assistant, so we don’t show who sent it.',
    purged:
      'Their details and messages were erased, and we can no longer write to them.',
  },
  roles: {
    patient: 'Patient',
    therapist: 'Therapist',
  },
  accountStatuses: {
    suspended: 'Profile suspended',
    closed: 'Account closed',
  },
  sides: {
    opener: 'Conversation',
    other: 'The other side',
  },
  notTold: 'They don’t know of this case. They’ll see it if you write.',
  reportedNeverTold:
    'We promise whoever reports that this person isn’t told, so they can’t be written to from this case.',
  neverTold: 'They weren’t told of this case.',
  noText: 'They sent no text.',
  flaggedText: 'What the assistant replied',
  unreadable: 'No server key opens this text.',
  reply: {
    opener: 'Reply',
    first: 'Write to them',
    other: 'Ask the other side',
    title: 'To {{name}}',
    purpose: 'Why you’re writing',
    purposes: {
      answer: 'Answer',
      ask: 'Ask',
      inform: 'Inform',
    },
    text: 'Message',
    hint: 'Only this person gets it, signed by Amaina’s team. Ask for nothing clinical.',
    send: 'Send message',
    sent: 'Message sent',
  },
  causes: {
    refundFailed:
      'The bank refused the refund, and we still owe it. Retry it when you decide, or agree on another way with the patient and, once it is paid, have “mark-refunded” run.',
    refundOnItsWay:
      'The refund has been asked for again. If you close the case and it fails again, another will open.',
    refundArrived: 'The refund has since arrived. You can close the case.',
    disputeOpen:
      'The bank has yet to decide. Answer the dispute at the payment processor, with this case’s facts. Then you can close it: if we lose, another opens.',
    disputeLost:
      'The bank gave the money back to the payer. Decide whether Amaina covers the therapist’s share.',
    disputeWon:
      'The bank decided for us, and the money is back. You can close the case.',
    accountUnusable:
      'The bank returned the transfer, and there’s no other account to pay. Ask them to check theirs under Earnings.',
    accountSaved:
      'They have since saved a valid account, and the next batch will pay them. You can close the case.',
  },
  refusals: {
    caseTaken: 'Someone else has just taken this case.',
    caseChanged:
      'A new message has come, so your decision wasn’t applied. Read it before you decide.',
  },
};

export const pt: typeof es = {
  title: 'Casos',
  caseTitle: 'Caso',
  agent: '{{name}} · Suporte',
  totals: {
    open: 'Abertos',
    mine: 'Seus',
    oldest: 'Maior espera',
  },
  lists: {
    open: 'Abertos',
    mine: 'Seus',
    closed: 'Encerrados',
  },
  empty: {
    open: {
      title: 'Ninguém está esperando',
      text: 'Os novos casos aparecem aqui, do mais antigo ao mais recente.',
    },
    mine: {
      title: 'Você não tem casos',
      text: 'Abra um da fila e assuma, para a equipe saber que é seu.',
    },
    closed: {
      title: 'Ainda não há casos encerrados',
      text: 'Cada decisão fica aqui com o motivo.',
    },
  },
  pick: 'Escolha um caso',
  pickText:
    'As mensagens e os fatos aparecem aqui. Cada caso que você abre fica registrado.',
  refresh: 'Atualizar',
  stale: 'Não conseguimos atualizar. O que você vê pode ter mudado.',
  openedAt: 'Aberto: {{when}}',
  tags: {
    free: 'Sem responsável',
    mine: 'Está com você',
    theirs: 'Está com {{name}}',
    hasAnswer: 'Nova mensagem',
    waiting: 'Já escrevemos',
    causeGone: 'Pronto para encerrar',
  },
  take: 'Assumir o caso',
  takeOver: 'Assumir no lugar de {{name}}',
  giveBack: 'Devolver à fila',
  failedRefund: 'Reembolso com falha',
  whoWrote: 'quem escreveu',
  who: {
    visitor: 'Sem login',
    unnamed: 'Paciente sem identificação',
    purged: 'Conta excluída',
  },
  whoNotes: {
    visitor:
      'Não sabemos quem é. Não passe dados de nenhuma conta: busque o e-mail e escreva para essa conta.',
    unnamed:
      'A denúncia é sobre o assistente, então não mostramos quem a enviou.',
    purged:
      'Os dados e as mensagens foram apagados, e não podemos mais escrever.',
  },
  roles: {
    patient: 'Paciente',
    therapist: 'Terapeuta',
  },
  accountStatuses: {
    suspended: 'Perfil suspenso',
    closed: 'Conta encerrada',
  },
  sides: {
    opener: 'Conversa',
    other: 'A outra parte',
  },
  notTold: 'Não sabe deste caso. Vai vê-lo se você escrever.',
  reportedNeverTold:
    'Prometemos a quem denuncia que esta pessoa não recebe aviso, então não se escreve para ela neste caso.',
  neverTold: 'Não recebeu aviso deste caso.',
  noText: 'Não enviou nenhum texto.',
  flaggedText: 'O que o assistente respondeu',
  unreadable: 'Nenhuma chave do servidor abre este texto.',
  reply: {
    opener: 'Responder',
    first: 'Escrever',
    other: 'Perguntar à outra parte',
    title: 'Para {{name}}',
    purpose: 'Motivo da mensagem',
    purposes: {
      answer: 'Responder',
      ask: 'Pedir dados',
      inform: 'Informar',
    },
    text: 'Mensagem',
    hint: 'Só esta pessoa recebe, com a assinatura da equipe da Amaina. Não peça nada clínico.',
    send: 'Enviar mensagem',
    sent: 'Mensagem enviada',
  },
  causes: {
    refundFailed:
      'O banco recusou o reembolso, e ainda o devemos. Tente de novo ao decidir, ou combine outra forma com a pessoa e, depois de pago, peça que rodem “mark-refunded”.',
    refundOnItsWay:
      'O reembolso já foi pedido de novo. Se você encerrar o caso e ele falhar outra vez, outro será aberto.',
    refundArrived: 'O reembolso já chegou. Você pode encerrar o caso.',
    disputeOpen:
      'O banco ainda não decidiu. Responda à disputa no processador de pagamentos, com os fatos deste caso. Depois pode encerrá-lo: se perdermos, outro será aberto.',
    disputeLost:
      'O banco devolveu o dinheiro a quem pagou. Decida se a Amaina cobre a parte de quem atendeu.',
    disputeWon:
      'O banco decidiu a nosso favor, e o dinheiro voltou. Você pode encerrar o caso.',
    accountUnusable:
      'O banco devolveu a transferência, e não há outra conta para pagar. Peça que revise a conta em Ganhos.',
    accountSaved:
      'Já salvou uma conta válida, e o próximo lote fará o pagamento. Você pode encerrar o caso.',
  },
  refusals: {
    caseTaken: 'Outra pessoa acabou de assumir este caso.',
    caseChanged:
      'Chegou uma nova mensagem, e sua decisão não foi aplicada. Leia antes de decidir.',
  },
};
