export const es = {
  title: 'Ficha inicial',
  thisWeek: 'Para esta semana',
  with: 'Con {{name}}',
  intro:
    'Ayuda a {{name}} a conocerte. Son unos 5 minutos, y se guarda mientras escribes. Podrás entrar a tu sesión aunque no la termines.',
  updating: 'Tu ficha no cambia hasta que envíes estas respuestas.',
  copyKept:
    'Solo {{name}} podrá leerlo. Guardará una copia en tu historia clínica, que conserva aunque elimines tu cuenta.',
  notWatched:
    'Nadie la lee de inmediato. Si necesitas ayuda ahora, toca Crisis.',
  addMatching: 'Añadir mi cuestionario',
  addMatchingText:
    'Lo que respondiste sobre ánimo, ansiedad, sueño y temas al buscar terapeuta.',
  shareDetails: 'Usar en una emergencia',
  shareDetailsText:
    'Tu terapeuta tendrá tu ubicación y tu contacto a mano durante las sesiones.',
  send: 'Enviar la ficha',
  thanks: 'Gracias. Tu ficha está lista.',
  update: 'Actualizar mis datos',
  sendAgain: 'Revisar y enviar de nuevo',
  closed:
    'Esta conversación está cerrada, así que no se pueden enviar formularios.',
  newKey: '{{name}} cambió de clave y quizá ya no pueda abrirlo.',
  queued:
    'Está guardado en tu teléfono. Le llegará a {{name}} cuando haya conexión.',
  sent: {
    intake: 'La enviaste a {{name}} el {{date}}, {{time}}.',
    intakeTaken: '{{name}} la completó contigo el {{date}}.',
    consent: 'Diste tu consentimiento a {{name}} el {{date}}, {{time}}.',
    withdrawal: 'Retiraste tu consentimiento a {{name}} el {{date}}, {{time}}.',
  },
  states: {
    toFill: 'Unos 5 minutos',
    begun: 'Sigue donde la dejaste',
    toRead: 'Para leer y aceptar · 2 minutos',
    outdated: 'Hay que enviarlo de nuevo',
    queued: 'Pendiente de envío',
    refused: 'No se pudo enviar',
    intake: 'Enviada el {{date}}',
    intakeTaken: 'Completada en consulta el {{date}}',
    consent: 'Aceptado el {{date}}',
    withdrawal: 'Retirado el {{date}}',
  },
  consent: {
    header: 'Tu terapia',
    title: 'Consentimiento informado',
    intro:
      'Así trabaja {{name}}. Léelo con calma y, si tienes dudas, pregúntale antes de aceptar.',
    incomplete: 'Al final del texto, marca la casilla y escribe tu nombre.',
    justChanged:
      'El texto acaba de cambiar. Léelo otra vez y marca la casilla.',
    accept: 'Aceptar y enviar',
    thanks: 'Gracias. Tu consentimiento está listo.',
    read: 'Leer el texto actual',
    replaced:
      '{{name}} cambió su texto. Para ti vale el que aceptaste, hasta que aceptes el nuevo.',
    withdraw: 'Retirar mi consentimiento',
    withdrawTitle: '¿Retirar tu consentimiento?',
    withdrawText:
      'Constará en tu historia clínica, y puede que {{name}} no pueda seguir atendiéndote. No borra lo que ya consta ni cancela tus sesiones.',
    withdrawYes: 'Sí, retirarlo',
  },
  take: {
    intro: 'Anota lo que responda {{name}}. Puedes dejar preguntas en blanco.',
    final:
      'Una vez guardada no se puede cambiar. Una corrección es una ficha nueva.',
    save: 'Guardar en la historia',
    saved: 'Ficha guardada',
    begin: 'Completar la ficha en consulta',
    update: 'Actualizar la ficha',
    resume: 'Seguir con el borrador de la ficha',
  },
  awaited: 'Aún no ha llegado',
  arrivals: {
    read: 'Lee la ficha de {{name}}',
    readAnswer: 'Lee la respuesta de {{name}}',
    withdrew: '{{name}} retiró su consentimiento',
    intake: 'Ficha nueva · {{when}}',
    risk: 'Puede hablar de un riesgo · {{when}}',
    withdrawal: 'Consta en su historia · {{when}}',
  },
};

export const en: typeof es = {
  title: 'Intake form',
  thisWeek: 'For this week',
  with: 'With {{name}}',
  intro:
    'Help {{name}} get to know you. It takes about 5 minutes, and is saved as you type. You can join your session even if you don’t finish.',
  updating: 'Your form doesn’t change until you send these answers.',
  copyKept:
    'Only {{name}} can read it. They will file a copy in your clinical record, which they keep even if you delete your account.',
  notWatched: 'Nobody reads it right away. If you need help now, tap Crisis.',
  addMatching: 'Add my questionnaire',
  addMatchingText:
    'What you answered about mood, anxiety, sleep and concerns when looking for a therapist.',
  shareDetails: 'Use in an emergency',
  shareDetailsText:
    'Your therapist will have your location and your contact at hand during sessions.',
  send: 'Send the form',
  thanks: 'Thank you. Your form is done.',
  update: 'Update my details',
  sendAgain: 'Check and send again',
  closed: 'This conversation is closed, so forms can’t be sent.',
  newKey: '{{name}} has a new key, and may no longer be able to open it.',
  queued:
    'It is saved on your phone, and will reach {{name}} once there is a connection.',
  sent: {
    intake: 'You sent it to {{name}} on {{date}}, {{time}}.',
    intakeTaken: '{{name}} filled it in with you on {{date}}.',
    consent: 'You gave {{name}} your consent on {{date}}, {{time}}.',
    withdrawal:
      'You withdrew your consent from {{name}} on {{date}}, {{time}}.',
  },
  states: {
    toFill: 'About 5 minutes',
    begun: 'Pick up where you left off',
    toRead: 'To read and accept · 2 minutes',
    outdated: 'It needs sending again',
    queued: 'Waiting to be sent',
    refused: 'It couldn’t be sent',
    intake: 'Sent on {{date}}',
    intakeTaken: 'Filled in together on {{date}}',
    consent: 'Accepted on {{date}}',
    withdrawal: 'Withdrawn on {{date}}',
  },
  consent: {
    header: 'Your therapy',
    title: 'Informed consent',
    intro:
      'This is how {{name}} works. Take your time over it, and ask them about any doubts before you accept.',
    incomplete: 'Below the text, tick the box and type your name.',
    justChanged: 'The text has just changed. Read it again and tick the box.',
    accept: 'Accept and send',
    thanks: 'Thank you. Your consent is done.',
    read: 'Read the current text',
    replaced:
      '{{name}} has changed their text. The one you accepted stands until you accept the new one.',
    withdraw: 'Withdraw my consent',
    withdrawTitle: 'Withdraw your consent?',
    withdrawText:
      'It will be noted in your clinical record, and {{name}} may not be able to go on treating you. It neither erases what is there nor cancels your sessions.',
    withdrawYes: 'Yes, withdraw it',
  },
  take: {
    intro: 'Write down what {{name}} answers. You can leave questions blank.',
    final: 'Once saved, it can’t be changed. A correction is a new form.',
    save: 'Save to the record',
    saved: 'Form saved',
    begin: 'Fill in the form together',
    update: 'Update the form',
    resume: 'Continue the form’s draft',
  },
  awaited: 'Not received yet',
  arrivals: {
    read: 'Read {{name}}’s intake form',
    readAnswer: 'Read {{name}}’s answer',
    withdrew: '{{name}} withdrew their consent',
    intake: 'New form · {{when}}',
    risk: 'It may speak of a risk · {{when}}',
    withdrawal: 'Noted in their record · {{when}}',
  },
};

export const pt: typeof es = {
  title: 'Ficha inicial',
  thisWeek: 'Para esta semana',
  with: 'Com {{name}}',
  intro:
    'Ajude {{name}} a conhecer você. Leva uns 5 minutos, e fica salva enquanto você escreve. Você pode entrar na sessão mesmo sem terminar.',
  updating: 'Sua ficha só muda quando você enviar estas respostas.',
  copyKept:
    'Só {{name}} poderá ler. Uma cópia ficará no seu prontuário, que é mantido mesmo que você exclua sua conta.',
  notWatched: 'Ninguém lê na hora. Se precisar de ajuda agora, toque em Crise.',
  addMatching: 'Incluir meu questionário',
  addMatchingText:
    'O que você respondeu sobre humor, ansiedade, sono e temas ao procurar terapeuta.',
  shareDetails: 'Usar em uma emergência',
  shareDetailsText:
    'Quem atende você terá sua localização e seu contato à mão durante as sessões.',
  send: 'Enviar a ficha',
  thanks: 'Agradecemos. Sua ficha está pronta.',
  update: 'Atualizar meus dados',
  sendAgain: 'Conferir e enviar de novo',
  closed:
    'Esta conversa está encerrada, então não é possível enviar formulários.',
  newKey: '{{name}} trocou de chave e talvez não consiga mais abrir.',
  queued:
    'Está salvo no seu celular. Chegará a {{name}} quando houver conexão.',
  sent: {
    intake: 'Você a enviou para {{name}} em {{date}}, {{time}}.',
    intakeTaken: '{{name}} a preencheu com você em {{date}}.',
    consent: 'Você deu seu consentimento a {{name}} em {{date}}, {{time}}.',
    withdrawal:
      'Você retirou o consentimento dado a {{name}} em {{date}}, {{time}}.',
  },
  states: {
    toFill: 'Uns 5 minutos',
    begun: 'Continue de onde parou',
    toRead: 'Para ler e aceitar · 2 minutos',
    outdated: 'É preciso enviar de novo',
    queued: 'Aguardando envio',
    refused: 'Não foi possível enviar',
    intake: 'Enviada em {{date}}',
    intakeTaken: 'Preenchida na consulta em {{date}}',
    consent: 'Aceito em {{date}}',
    withdrawal: 'Retirado em {{date}}',
  },
  consent: {
    header: 'Sua terapia',
    title: 'Consentimento informado',
    intro:
      'É assim que {{name}} trabalha. Leia com calma e, se tiver dúvidas, pergunte antes de aceitar.',
    incomplete: 'No fim do texto, marque a caixa e digite seu nome.',
    justChanged: 'O texto acabou de mudar. Leia de novo e marque a caixa.',
    accept: 'Aceitar e enviar',
    thanks: 'Agradecemos. Seu consentimento está pronto.',
    read: 'Ler o texto atual',
    replaced:
      '{{name}} mudou o texto. Para você vale o que aceitou, até aceitar o novo.',
    withdraw: 'Retirar meu consentimento',
    withdrawTitle: 'Retirar seu consentimento?',
    withdrawText:
      'Isso constará no seu prontuário, e talvez {{name}} não possa continuar o atendimento. Não apaga o que já consta nem cancela suas sessões.',
    withdrawYes: 'Sim, retirar',
  },
  take: {
    intro:
      'Anote o que {{name}} responder. Você pode deixar perguntas em branco.',
    final:
      'Depois de salva, não pode ser alterada. Uma correção é uma ficha nova.',
    save: 'Salvar no prontuário',
    saved: 'Ficha salva',
    begin: 'Preencher a ficha na consulta',
    update: 'Atualizar a ficha',
    resume: 'Continuar o rascunho da ficha',
  },
  awaited: 'Ainda não chegou',
  arrivals: {
    read: 'Leia a ficha de {{name}}',
    readAnswer: 'Leia a resposta de {{name}}',
    withdrew: '{{name}} retirou o consentimento',
    intake: 'Ficha nova · {{when}}',
    risk: 'Pode falar de um risco · {{when}}',
    withdrawal: 'Consta no prontuário · {{when}}',
  },
};
