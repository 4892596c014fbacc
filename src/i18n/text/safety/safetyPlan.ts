export const es = {
  title: 'Tu plan de seguridad',
  onHome: 'Para cuidarte',
  summary: 'Qué hacer y a quién llamar en un momento difícil',
  new: 'Plan de seguridad',
  edit: 'Plan de seguridad',
  intro:
    'Escríbelo con calma y con tus palabras. Lo tendrás al tocar Crisis, incluso sin internet.',
  none: 'Cuando tengas un momento de calma, anota qué te ayuda y a quién llamar. Estará aquí, incluso sin internet.',
  write: 'Escribir mi plan',
  change: 'Editar mi plan',
  saved: 'Plan guardado. Lo encuentras en Crisis.',
  delete: 'Eliminar mi plan',
  deleteTitle: '¿Eliminar tu plan de seguridad?',
  signs: {
    title: 'Mis señales de alerta',
    hint: 'Qué notas cuando empiezas a estar mal. Una por línea.',
    example: 'Por ejemplo: dejo de contestar mensajes',
  },
  helps: {
    title: 'Lo que me ayuda',
    hint: 'Cosas que hacer, lugares donde estar, motivos para seguir. Una idea por línea.',
    example: 'Por ejemplo: salir a caminar con música',
  },
  people: 'A quién puedo llamar',
  person: {
    title: 'Persona {{place}}',
    add: 'Añadir a alguien',
    remove: 'Quitar a {{name}}',
    name: 'Nombre',
    nameExample: 'Ej.: Ana, mi tía',
    nameMissing: 'Escribe su nombre.',
    number: 'Teléfono',
    numberHint: 'Si es de otro país, empieza con + y su código.',
    dials: 'Se marcará {{number}}',
    dialsLandline:
      'Se marcará {{number}}, un fijo. Si es un celular, empieza con +54 9.',
  },
  numberProblems: {
    missing: 'Escribe su número con cifras.',
    character:
      'No se puede marcar «{{character}}». Deja un solo número, con sus cifras.',
    extension: 'Quita la extensión y anótala junto al nombre.',
    tooShort: 'Faltan cifras. Escríbelo completo, con el código de área.',
    tooLong:
      'Sobran cifras. Escribe un solo número y, si es de otro país, empieza con +.',
    countryCode: 'Empieza con + y un código de país válido, como +34.',
    unknown:
      'No reconocemos ese número. Revisa las cifras y el código de área; si es de otro país, empieza con + y su código.',
  },
  checkPeople: 'Revisa los nombres y teléfonos señalados.',
  tooManyPeople: 'El plan admite hasta {{max}} personas. Quita a alguien.',
  nothingWritten:
    'Escribe al menos una señal, algo que te ayude o a quién llamar.',
  joined:
    'Editaste el plan en dos teléfonos y juntamos las dos versiones. Quita lo que sobre y guárdalo.',
  unchecked:
    'No pudimos comprobar si ya tenías un plan. Si lo tenías, le sumaremos lo que escribas.',
  notHere:
    'Si ya escribiste un plan, llegará a este teléfono cuando haya conexión.',
  unreadable: 'Tienes un plan que no se abre con las claves de este teléfono.',
};

export const en: typeof es = {
  title: 'Your safety plan',
  onHome: 'Looking after yourself',
  summary: 'What to do and who to call in a hard moment',
  new: 'Safety plan',
  edit: 'Safety plan',
  intro:
    'Take your time, and use your own words. It will be there when you tap Crisis, even without internet.',
  none: 'When you have a calm moment, note what helps you and who to call. It will be here, even without internet.',
  write: 'Write my plan',
  change: 'Edit my plan',
  saved: 'Plan saved. You’ll find it under Crisis.',
  delete: 'Delete my plan',
  deleteTitle: 'Delete your safety plan?',
  signs: {
    title: 'My warning signs',
    hint: 'What you notice when things start to get worse. One per line.',
    example: 'For example: I stop answering messages',
  },
  helps: {
    title: 'What helps me',
    hint: 'Things to do, places to be, reasons to go on. One per line.',
    example: 'For example: going for a walk with music',
  },
  people: 'Who I can call',
  person: {
    title: 'Person {{place}}',
    add: 'Add someone',
    remove: 'Remove {{name}}',
    name: 'Name',
    nameExample: 'E.g. Aunt Ana',
    nameMissing: 'Enter their name.',
    number: 'Phone number',
    numberHint: 'For another country, start with + and its code.',
    dials: 'It will dial {{number}}',
    dialsLandline:
      'It will dial {{number}}, a landline. For a mobile, start with +54 9.',
  },
  numberProblems: {
    missing: 'Enter their number in digits.',
    character:
      '“{{character}}” can’t be dialled. Keep a single number, in digits.',
    extension: 'Remove the extension and note it beside the name.',
    tooShort: 'Some digits are missing. Enter it in full, with the area code.',
    tooLong:
      'There are too many digits. Enter a single number, starting with + if it is from another country.',
    countryCode: 'Start with + and a valid country code, such as +34.',
    unknown:
      'We don’t recognise that number. Check the digits and the area code; for another country, start with + and its code.',
  },
  checkPeople: 'Check the marked names and numbers.',
  tooManyPeople: 'The plan takes up to {{max}} people. Remove someone.',
  nothingWritten:
    'Write at least one sign, something that helps or someone to call.',
  joined:
    'You edited the plan on two phones, and we merged the two versions. Remove what you don’t need and save it.',
  unchecked:
    'We couldn’t check whether you already have a plan. If you do, we’ll add what you write to it.',
  notHere:
    'If you have written a plan, it will reach this phone once there is a connection.',
  unreadable: 'You have a plan that the keys on this phone don’t open.',
};

export const pt: typeof es = {
  title: 'Seu plano de segurança',
  onHome: 'Para cuidar de você',
  summary: 'O que fazer e para quem ligar em um momento difícil',
  new: 'Plano de segurança',
  edit: 'Plano de segurança',
  intro:
    'Escreva com calma e com as suas palavras. Ele estará lá ao tocar em Crise, mesmo sem internet.',
  none: 'Quando tiver um momento de calma, anote o que ajuda você e para quem ligar. Ficará aqui, mesmo sem internet.',
  write: 'Escrever meu plano',
  change: 'Editar meu plano',
  saved: 'Plano salvo. Você o encontra em Crise.',
  delete: 'Excluir meu plano',
  deleteTitle: 'Excluir seu plano de segurança?',
  signs: {
    title: 'Meus sinais de alerta',
    hint: 'O que você percebe quando começa a piorar. Um por linha.',
    example: 'Por exemplo: paro de responder mensagens',
  },
  helps: {
    title: 'O que me ajuda',
    hint: 'Coisas para fazer, lugares onde estar, motivos para seguir. Uma ideia por linha.',
    example: 'Por exemplo: sair para caminhar com música',
  },
  people: 'Para quem posso ligar',
  person: {
    title: 'Pessoa {{place}}',
    add: 'Adicionar alguém',
    remove: 'Remover {{name}}',
    name: 'Nome',
    nameExample: 'Ex.: tia Ana',
    nameMissing: 'Escreva o nome.',
    number: 'Telefone',
    numberHint: 'Se for de outro país, comece com + e o código.',
    dials: 'Será discado {{number}}',
    dialsLandline:
      'Será discado {{number}}, um fixo. Se for celular, comece com +54 9.',
  },
  numberProblems: {
    missing: 'Escreva o número com algarismos.',
    character:
      'Não é possível discar “{{character}}”. Deixe um só número, com seus algarismos.',
    extension: 'Tire o ramal e anote-o junto ao nome.',
    tooShort: 'Faltam algarismos. Escreva-o completo, com o DDD.',
    tooLong:
      'Sobram algarismos. Escreva um só número e, se for de outro país, comece com +.',
    countryCode: 'Comece com + e um código de país válido, como +55.',
    unknown:
      'Não reconhecemos esse número. Confira os algarismos e o DDD; se for de outro país, comece com + e o código.',
  },
  checkPeople: 'Confira os nomes e telefones marcados.',
  tooManyPeople: 'O plano aceita até {{max}} pessoas. Remova alguém.',
  nothingWritten:
    'Escreva ao menos um sinal, algo que ajude ou para quem ligar.',
  joined:
    'Você editou o plano em dois celulares e juntamos as duas versões. Tire o que sobrar e salve.',
  unchecked:
    'Não conseguimos verificar se você já tinha um plano. Se tinha, vamos somar a ele o que você escrever.',
  notHere:
    'Se você já escreveu um plano, ele chegará a este celular quando houver conexão.',
  unreadable: 'Você tem um plano que as chaves deste celular não abrem.',
};
