export const es = {
  title: 'Ayuda',
  hint: 'Respuestas breves, o escribe al equipo',
  news: 'El equipo te escribió',
  unread: 'Sin leer',
  answers: 'Preguntas frecuentes',
  write: 'Escribir al equipo',
  getHelp: 'Necesito ayuda',
  sessionWith: 'Sesión con {{name}}',
  aboutSession: {
    title: '¿Algo salió mal en una sesión?',
    text: 'Ábrela y toca «Tuve un problema». Tienes {{days}} días.',
  },
  waiting: {
    question: 'Tienes un mensaje sin enviar.',
    problem: 'Empezaste a contarnos un problema.',
    answer: 'Tienes una respuesta sin enviar.',
    report: 'Empezaste un reporte sobre {{name}}.',
  },
  replyPlace: {
    account: 'Te responderemos en Ayuda, y recibirás un aviso.',
    closed:
      'Te responderemos en Ayuda. Una cuenta cerrada no recibe avisos: vuelve a mirar antes de que se elimine.',
    visitor:
      'Te responderemos en la Ayuda de la pantalla de bienvenida, solo en este teléfono. No llegará ningún correo: vuelve a mirar.',
  },
  form: {
    topic: '¿Sobre qué es?',
    text: 'Cuéntanos qué pasó',
    textHint:
      'Bastan unas palabras. No incluyas datos de salud, códigos ni números de tarjeta.',
    urgent: 'Ayuda urgente',
    staffRead:
      'Lo leerá una persona del equipo, no al instante. No es para emergencias.',
    unverified:
      'Sin entrar no podemos saber quién eres, así que no daremos datos de una cuenta ni la cambiaremos.',
    lacks: {
      reason: 'Falta elegir un motivo.',
      text: 'Falta contarnos qué pasó.',
    },
    send: 'Enviar al equipo',
    sent: 'Mensaje enviado.',
    kept: 'Tu texto sigue aquí.',
  },
  problem: {
    title: 'Tuve un problema',
    hint: 'Con la sesión o su pago, hasta el {{date}}',
    hintFree: 'Cuéntaselo al equipo hasta el {{date}}',
    offer: '¿La llamada falló o fue muy corta? Cuéntanoslo y lo revisamos.',
    question: '¿Qué salió mal?',
    otherSide:
      '{{name}} no verá tus palabras. El equipo podría pedirle su versión, por separado.',
    withheld: {
      patient:
        'Si aún no le transferimos este pago, lo retenemos mientras tanto. Verá que está en revisión.',
      therapist:
        'Si aún no te transferimos tu parte de esta sesión, la retenemos mientras tanto.',
    },
    alreadyOpen:
      'Ya tienes un caso abierto sobre esta sesión. Lo que envíes se añade a él.',
    seeCase: 'Ver el caso',
    over: 'Aquí no se puede abrir un caso',
    tooLate:
      'Pasaron más de {{days}} días desde la sesión. Aun así puedes escribirnos, y lo leeremos.',
    writeInstead: 'Aun así puedes escribirnos, y lo leeremos.',
  },
  unsent: {
    label: 'Esto quedó sin enviar',
    hint: 'Con el botón de abajo pasa a un mensaje nuevo.',
  },
  cases: {
    title: 'Tus casos',
    hint: 'Lo que hablas con el equipo',
    open_one: '{{count}} abierto',
    open_other: '{{count}} abiertos',
    none: 'No tienes casos',
    noneText: 'Si nos escribes, aquí verás la respuesta.',
  },
  stages: {
    withStaff: 'Esperando al equipo',
    withPerson: 'Puedes responder',
    closed: 'Cerrado',
  },
  case: {
    title: 'Tu caso',
    from: {
      person: 'Tú',
      staff: 'Equipo de Amaina',
    },
    unreadable: 'No pudimos abrir este mensaje.',
    received: 'Lo recibimos.',
    answer: 'Tu respuesta',
    add: 'Añadir algo',
    answerHint: 'Solo lo lee el equipo de Amaina. No es para emergencias.',
    writeAgain: 'Volver a escribir',
  },
  results: {
    closed: 'Cerramos este caso. No tienes que hacer nada más.',
    answered: 'Dimos este caso por respondido.',
    resolved: 'Dimos este caso por resuelto.',
    declined: 'Lo revisamos y decidimos no hacer cambios.',
    retried: 'Volvimos a pedir el reembolso al banco.',
    refunded: {
      patient:
        'Te devolvemos {{amount}}. En la sesión ves cómo va el reembolso.',
      therapist:
        'Devolvemos {{amount}} a quien pagó. En la sesión ves cómo queda tu parte.',
    },
    covered: 'Amaina te paga {{amount}} por esta sesión.',
  },
  textMissing: 'Escribe unas palabras.',
  textTooLong: 'Es demasiado largo. Usa 2000 caracteres o menos.',
  kinds: {
    problem: 'Problema con una sesión',
    question: 'Mensaje al equipo',
    flaggedReply: 'Respuesta del asistente',
    reportedPatient: 'Reporte sobre una persona',
    failedRefund: 'Reembolso demorado',
    dispute: 'Pago reclamado al banco',
    bouncedTransfer: 'Transferencia devuelta',
    review: 'Revisión de una sesión',
    outreach: 'Mensaje del equipo',
    asked: 'Consulta del equipo',
  },
  problemReasons: {
    callFailed: 'La llamada falló',
    otherAbsent: 'La otra persona no llegó',
    cutShort: 'La sesión duró muy poco',
    wronglyAbsent: 'Dice que falté, pero estuve',
    conduct: 'No me trataron bien',
    wrongCharge: 'El cobro no es correcto',
    refundMissing: 'No me llegó el reembolso',
    notPaid: 'No se me pagó lo que corresponde',
    other: 'Otra cosa',
  },
  questionReasons: {
    paying: 'Pagos',
    cancelling: 'Cancelar o cambiar',
    call: 'La llamada',
    privacy: 'Privacidad',
    access: 'Mi cuenta o mi código',
    other: 'Otra cosa',
  },
  refusals: {
    caseClosed: 'Este caso ya está cerrado.',
    reportedTooOften:
      'Ya revisamos esto varias veces. Si hay algo nuevo, escribe al equipo desde Ayuda.',
    caseFull:
      'Este caso no admite más mensajes. El equipo leerá los que ya enviaste.',
    tooManyCases:
      'Ya tienes varios casos abiertos. Escríbenos en uno de ellos, desde Ayuda.',
    tooManyVisitors:
      'Ahora tenemos demasiados mensajes de personas sin cuenta por responder. Inténtalo más tarde, o entra en tu cuenta y escríbenos desde Ayuda.',
    tooLateToReport:
      'Pasaron más de 7 días desde la sesión. Aún puedes escribir al equipo desde Ayuda.',
  },
};

export const en: typeof es = {
  title: 'Help',
  hint: 'Short answers, or write to the team',
  news: 'The team wrote to you',
  unread: 'Unread',
  answers: 'Common questions',
  write: 'Write to the team',
  getHelp: 'I need help',
  sessionWith: 'Session with {{name}}',
  aboutSession: {
    title: 'Did something go wrong in a session?',
    text: 'Open it and tap “I had a problem”. You have {{days}} days.',
  },
  waiting: {
    question: 'You have an unsent message.',
    problem: 'You began to tell us of a problem.',
    answer: 'You have an unsent answer.',
    report: 'You began a report on {{name}}.',
  },
  replyPlace: {
    account: 'We’ll reply in Help, and you’ll get a notice.',
    closed:
      'We’ll reply in Help. A closed account gets no notices: look again before it’s deleted.',
    visitor:
      'We’ll reply in Help on the welcome screen, on this phone only. No e-mail will come: look again later.',
  },
  form: {
    topic: 'What is it about?',
    text: 'Tell us what happened',
    textHint:
      'A few words will do. Leave out health details, codes and card numbers.',
    urgent: 'Urgent help',
    staffRead:
      'Someone on the team will read it, but not at once. It’s not for emergencies.',
    unverified:
      'While you’re signed out we can’t tell who you are, so we won’t share or change anything about an account.',
    lacks: {
      reason: 'Choose a reason first.',
      text: 'Tell us what happened first.',
    },
    send: 'Send to the team',
    sent: 'Message sent.',
    kept: 'Your text is still here.',
  },
  problem: {
    title: 'I had a problem',
    hint: 'With the session or its payment, until {{date}}',
    hintFree: 'Tell the team until {{date}}',
    offer:
      'Did the call fail, or was it very short? Tell us and we’ll look into it.',
    question: 'What went wrong?',
    otherSide:
      '{{name}} won’t see your words. The team may ask for their side, separately.',
    withheld: {
      patient:
        'If we haven’t yet transferred this payment to them, we withhold it meanwhile. They’ll see that it’s under review.',
      therapist:
        'If we haven’t yet transferred your share of this session, we withhold it meanwhile.',
    },
    alreadyOpen:
      'You already have an open case about this session. What you send is added to it.',
    seeCase: 'See the case',
    over: 'A case can’t be opened here',
    tooLate:
      'It’s been more than {{days}} days since the session. You can still write to us, and we’ll read it.',
    writeInstead: 'You can still write to us, and we’ll read it.',
  },
  unsent: {
    label: 'This wasn’t sent',
    hint: 'The button below takes it into a new message.',
  },
  cases: {
    title: 'Your cases',
    hint: 'Your exchanges with the team',
    open_one: '{{count}} open',
    open_other: '{{count}} open',
    none: 'You have no cases',
    noneText: 'If you write to us, you’ll see the reply here.',
  },
  stages: {
    withStaff: 'Waiting for the team',
    withPerson: 'You can answer',
    closed: 'Closed',
  },
  case: {
    title: 'Your case',
    from: {
      person: 'You',
      staff: 'Amaina’s team',
    },
    unreadable: 'We couldn’t open this message.',
    received: 'We’ve got it.',
    answer: 'Your answer',
    add: 'Add something',
    answerHint: 'Only Amaina’s team reads it. It’s not for emergencies.',
    writeAgain: 'Write again',
  },
  results: {
    closed: 'We closed this case. There’s nothing more for you to do.',
    answered: 'We closed this case as answered.',
    resolved: 'We closed this case as resolved.',
    declined: 'We looked into it and decided to change nothing.',
    retried: 'We asked the bank for the refund again.',
    refunded: {
      patient:
        'We’re refunding you {{amount}}. The session shows where the refund stands.',
      therapist:
        'We’re refunding {{amount}} to whoever paid. The session shows what your share comes to.',
    },
    covered: 'Amaina is paying you {{amount}} for this session.',
  },
  textMissing: 'Write a few words.',
  textTooLong: 'That’s too long. Use 2,000 characters or fewer.',
  kinds: {
    problem: 'Problem with a session',
    question: 'Message to the team',
    flaggedReply: 'Assistant’s reply',
    reportedPatient: 'Report about a person',
    failedRefund: 'Delayed refund',
    dispute: 'Payment disputed with the bank',
    bouncedTransfer: 'Returned transfer',
    review: 'Review of a session',
    outreach: 'Message from the team',
    asked: 'Question from the team',
  },
  problemReasons: {
    callFailed: 'The call failed',
    otherAbsent: 'The other person didn’t come',
    cutShort: 'The session was too short',
    wronglyAbsent: 'It says I missed it, but I was there',
    conduct: 'I wasn’t treated well',
    wrongCharge: 'The charge is wrong',
    refundMissing: 'My refund hasn’t arrived',
    notPaid: 'I wasn’t paid what I’m due',
    other: 'Something else',
  },
  questionReasons: {
    paying: 'Payments',
    cancelling: 'Cancelling or moving',
    call: 'The call',
    privacy: 'Privacy',
    access: 'My account or my code',
    other: 'Something else',
  },
  refusals: {
    caseClosed: 'This case is already closed.',
    reportedTooOften:
      'We’ve looked at this several times. If there’s something new, write to the team from Help.',
    caseFull:
      'This case takes no more messages. The team will read those you’ve sent.',
    tooManyCases:
      'You already have several open cases. Write to us in one of them, from Help.',
    tooManyVisitors:
      'We have too many messages from signed-out people to answer right now. Try later, or sign in and write to us from Help.',
    tooLateToReport:
      'It’s been more than 7 days since the session. You can still write to the team from Help.',
  },
};

export const pt: typeof es = {
  title: 'Ajuda',
  hint: 'Respostas curtas, ou escreva para a equipe',
  news: 'A equipe escreveu para você',
  unread: 'Não lido',
  answers: 'Perguntas frequentes',
  write: 'Escrever para a equipe',
  getHelp: 'Preciso de ajuda',
  sessionWith: 'Sessão com {{name}}',
  aboutSession: {
    title: 'Algo deu errado em uma sessão?',
    text: 'Abra a sessão e toque em “Tive um problema”. Você tem {{days}} dias.',
  },
  waiting: {
    question: 'Você tem uma mensagem não enviada.',
    problem: 'Você começou a contar um problema.',
    answer: 'Você tem uma resposta não enviada.',
    report: 'Você começou uma denúncia sobre {{name}}.',
  },
  replyPlace: {
    account: 'Vamos responder em Ajuda, e você receberá um aviso.',
    closed:
      'Vamos responder em Ajuda. Uma conta encerrada não recebe avisos: confira antes que ela seja excluída.',
    visitor:
      'Vamos responder na Ajuda da tela de boas-vindas, só neste celular. Não chegará nenhum e-mail: confira mais tarde.',
  },
  form: {
    topic: 'Sobre o que é?',
    text: 'Conte o que aconteceu',
    textHint:
      'Bastam algumas palavras. Não inclua dados de saúde, códigos nem números de cartão.',
    urgent: 'Ajuda urgente',
    staffRead:
      'Uma pessoa da equipe vai ler, mas não na hora. Não é para emergências.',
    unverified:
      'Sem entrar na conta, não sabemos quem você é, por isso não informamos nem alteramos nada de uma conta.',
    lacks: {
      reason: 'Falta escolher um motivo.',
      text: 'Falta contar o que aconteceu.',
    },
    send: 'Enviar para a equipe',
    sent: 'Mensagem enviada.',
    kept: 'Seu texto continua aqui.',
  },
  problem: {
    title: 'Tive um problema',
    hint: 'Com a sessão ou o pagamento, até {{date}}',
    hintFree: 'Conte para a equipe até {{date}}',
    offer:
      'A chamada falhou ou foi muito curta? Conte para nós e vamos analisar.',
    question: 'O que deu errado?',
    otherSide:
      '{{name}} não verá suas palavras. A equipe pode pedir a versão dessa pessoa, em separado.',
    withheld: {
      patient:
        'Se ainda não transferimos este pagamento, ele fica retido enquanto isso. Essa pessoa verá que está em análise.',
      therapist:
        'Se ainda não transferimos sua parte desta sessão, ela fica retida enquanto isso.',
    },
    alreadyOpen:
      'Você já tem um caso aberto sobre esta sessão. O que você enviar é acrescentado a ele.',
    seeCase: 'Ver o caso',
    over: 'Não é possível abrir um caso aqui',
    tooLate:
      'Já se passaram mais de {{days}} dias desde a sessão. Mesmo assim você pode escrever, e vamos ler.',
    writeInstead: 'Mesmo assim você pode escrever, e vamos ler.',
  },
  unsent: {
    label: 'Isto não foi enviado',
    hint: 'O botão abaixo leva o texto para uma mensagem nova.',
  },
  cases: {
    title: 'Seus casos',
    hint: 'Suas conversas com a equipe',
    open_one: '{{count}} aberto',
    open_other: '{{count}} abertos',
    none: 'Você não tem casos',
    noneText: 'Se você escrever, verá a resposta aqui.',
  },
  stages: {
    withStaff: 'Aguardando a equipe',
    withPerson: 'Você pode responder',
    closed: 'Encerrado',
  },
  case: {
    title: 'Seu caso',
    from: {
      person: 'Você',
      staff: 'Equipe da Amaina',
    },
    unreadable: 'Não conseguimos abrir esta mensagem.',
    received: 'Recebemos.',
    answer: 'Sua resposta',
    add: 'Acrescentar algo',
    answerHint: 'Só a equipe da Amaina lê. Não é para emergências.',
    writeAgain: 'Escrever de novo',
  },
  results: {
    closed: 'Encerramos este caso. Você não precisa fazer mais nada.',
    answered: 'Encerramos este caso como respondido.',
    resolved: 'Encerramos este caso como resolvido.',
    declined: 'Analisamos e decidimos não fazer mudanças.',
    retried: 'Pedimos o reembolso ao banco de novo.',
    refunded: {
      patient:
        'Vamos devolver {{amount}}. Na sessão você vê como está o reembolso.',
      therapist:
        'Vamos devolver {{amount}} a quem pagou. Na sessão você vê como fica a sua parte.',
    },
    covered: 'A Amaina paga {{amount}} a você por esta sessão.',
  },
  textMissing: 'Escreva algumas palavras.',
  textTooLong: 'Está longo demais. Use até 2.000 caracteres.',
  kinds: {
    problem: 'Problema com uma sessão',
    question: 'Mensagem para a equipe',
    flaggedReply: 'Resposta do assistente',
    reportedPatient: 'Denúncia sobre uma pessoa',
    failedRefund: 'Reembolso atrasado',
    dispute: 'Pagamento contestado no banco',
    bouncedTransfer: 'Transferência devolvida',
    review: 'Análise de uma sessão',
    outreach: 'Mensagem da equipe',
    asked: 'Pergunta da equipe',
  },
  problemReasons: {
    callFailed: 'A chamada falhou',
    otherAbsent: 'A outra pessoa não veio',
    cutShort: 'A sessão durou muito pouco',
    wronglyAbsent: 'Consta que faltei, mas eu estava lá',
    conduct: 'Não me trataram bem',
    wrongCharge: 'A cobrança está errada',
    refundMissing: 'Meu reembolso não chegou',
    notPaid: 'Não recebi o que me cabe',
    other: 'Outra coisa',
  },
  questionReasons: {
    paying: 'Pagamentos',
    cancelling: 'Cancelar ou remarcar',
    call: 'A chamada',
    privacy: 'Privacidade',
    access: 'Minha conta ou meu código',
    other: 'Outra coisa',
  },
  refusals: {
    caseClosed: 'Este caso já está encerrado.',
    reportedTooOften:
      'Já analisamos isso várias vezes. Se houver algo novo, escreva para a equipe em Ajuda.',
    caseFull:
      'Este caso não aceita mais mensagens. A equipe vai ler as que você já enviou.',
    tooManyCases:
      'Você já tem vários casos abertos. Escreva em um deles, em Ajuda.',
    tooManyVisitors:
      'Agora temos mensagens demais de pessoas sem conta para responder. Tente mais tarde, ou entre na sua conta e escreva em Ajuda.',
    tooLateToReport:
      'Já se passaram mais de 7 dias desde a sessão. Você ainda pode escrever para a equipe em Ajuda.',
  },
};
