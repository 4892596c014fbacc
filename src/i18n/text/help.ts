export const es = {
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
    tooLateToReport:
      'Pasaron más de 7 días desde la sesión. Aún puedes escribir al equipo desde Ayuda.',
  },
};

export const en: typeof es = {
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
    tooLateToReport:
      'It’s been more than 7 days since the session. You can still write to the team from Help.',
  },
};

export const pt: typeof es = {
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
    tooLateToReport:
      'Já se passaram mais de 7 dias desde a sessão. Você ainda pode escrever para a equipe em Ajuda.',
  },
};
