export const es = {
  photo: 'Foto',
  document: 'Documento',
  attach: 'Adjuntar una foto o un PDF',
  add: 'Añadir un archivo',
  sources: {
    photos: 'Elegir una foto',
    photosText: 'Le quitamos la ubicación y los demás datos ocultos',
    documents: 'Elegir un archivo',
    documentsText: 'Un PDF o una imagen de hasta {{megabytes}}\u00a0MB',
  },
  name: 'Nombre (opcional)',
  sendTo: 'Enviar a {{name}}',
  notShown: 'No pudimos mostrar la foto',
  remove: 'Quitar el archivo',
  mayBeFiled:
    'Solo {{name}} y tú podrán abrirlo. Tu terapeuta puede guardarlo en tu historia clínica, donde se conserva aunque elimines tu cuenta.',
  private: 'Va cifrado. Solo {{name}} y tú podrán abrirlo.',
  sealing: 'Cifrando… {{percent}} %',
  uploading: 'Enviando… {{percent}} %',
  opening: 'Abriendo… {{percent}} %',
  copying: 'Preparando una copia… {{percent}} %',
  save: 'Guardar o compartir',
  saveNamed: 'Guardar o compartir {{name}}',
  cancelSending: 'Cancelar el envío',
  tapToSee: 'Toca para verla · {{size}}',
  needsConnection: 'La verás cuando haya conexión.',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  record: {
    action: 'Guardar en la historia',
    title: '¿Guardarlo en la historia clínica?',
    text: 'Quedará una copia que solo tú puedes abrir, aunque {{name}} elimine su cuenta. Después no se puede quitar.',
    confirm: 'Sí, guardar',
    filed: 'En la historia clínica',
    unsent: 'En la historia, aún solo en este teléfono',
    sentBy: {
      patient: 'Envío de paciente del {{when}}',
      therapist: 'Envío de terapeuta del {{when}}',
    },
    annexes: 'Anexos',
    annexesText:
      'Los anexos no van dentro de este PDF. Se entregan aparte, como archivos.',
    columns: {name: 'Anexo', path: 'Archivo'},
  },
  export: {
    folder: 'archivos',
    missingList: 'faltan.txt',
    progress: 'Añadiendo fotos y PDF… {{percent}} %',
    missing_one:
      'Falta {{count}} archivo: ya no existe, está dañado o necesita conexión. Su nombre está en «{{list}}».',
    missing_other:
      'Faltan {{count}} archivos: ya no existen, están dañados o necesitan conexión. Sus nombres están en «{{list}}».',
  },
  refusals: {
    fileType:
      'Solo puedes enviar fotos (JPEG, PNG o WebP) y PDF. Si es otro tipo de documento, guárdalo antes como PDF.',
    fileTooLarge:
      'Ese archivo pesa más de 10 MB. Prueba con una copia más ligera.',
    fileDamaged: 'El archivo está vacío o dañado, y no se puede abrir.',
    fileGone: 'Este archivo ya no está disponible.',
  },
};

export const en: typeof es = {
  photo: 'Photo',
  document: 'Document',
  attach: 'Attach a photo or a PDF',
  add: 'Add a file',
  sources: {
    photos: 'Choose a photo',
    photosText: 'We remove its location and other hidden data',
    documents: 'Choose a file',
    documentsText: 'A PDF or an image of up to {{megabytes}}\u00a0MB',
  },
  name: 'Name (optional)',
  sendTo: 'Send to {{name}}',
  notShown: 'We couldn’t show the photo',
  remove: 'Remove the file',
  mayBeFiled:
    'Only you and {{name}} can open it. Your therapist may save it in your clinical record, where it stays even if you delete your account.',
  private: 'It’s encrypted. Only you and {{name}} can open it.',
  sealing: 'Encrypting… {{percent}}%',
  uploading: 'Sending… {{percent}}%',
  opening: 'Opening… {{percent}}%',
  copying: 'Making a copy… {{percent}}%',
  save: 'Save or share',
  saveNamed: 'Save or share {{name}}',
  cancelSending: 'Cancel sending',
  tapToSee: 'Tap to see it · {{size}}',
  needsConnection: 'You’ll see it once you’re online.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  record: {
    action: 'Save in the record',
    title: 'Save it in the clinical record?',
    text: 'You’ll keep a copy that only you can open, even if {{name}} deletes their account. It can’t be removed afterwards.',
    confirm: 'Yes, save it',
    filed: 'In the clinical record',
    unsent: 'In the record, so far on this phone only',
    sentBy: {
      patient: 'Sent by the patient {{when}}',
      therapist: 'Sent by the therapist {{when}}',
    },
    annexes: 'Annexes',
    annexesText:
      'The annexes are not inside this PDF. They are given separately, as files.',
    columns: {name: 'Annex', path: 'File'},
  },
  export: {
    folder: 'files',
    missingList: 'missing.txt',
    progress: 'Adding photos and PDFs… {{percent}}%',
    missing_one:
      '{{count}} file is missing: it no longer exists, is damaged or needs a connection. Its name is in “{{list}}”.',
    missing_other:
      '{{count}} files are missing: they no longer exist, are damaged or need a connection. Their names are in “{{list}}”.',
  },
  refusals: {
    fileType:
      'You can only send photos (JPEG, PNG or WebP) and PDFs. Save any other kind of document as a PDF first.',
    fileTooLarge: 'That file is over 10 MB. Try a smaller copy.',
    fileDamaged: 'The file is empty or damaged, and can’t be opened.',
    fileGone: 'This file is no longer available.',
  },
};

export const pt: typeof es = {
  photo: 'Foto',
  document: 'Documento',
  attach: 'Anexar uma foto ou um PDF',
  add: 'Adicionar um arquivo',
  sources: {
    photos: 'Escolher uma foto',
    photosText: 'Tiramos a localização e os outros dados ocultos',
    documents: 'Escolher um arquivo',
    documentsText: 'Um PDF ou uma imagem de até {{megabytes}}\u00a0MB',
  },
  name: 'Nome (opcional)',
  sendTo: 'Enviar para {{name}}',
  notShown: 'Não foi possível mostrar a foto',
  remove: 'Remover o arquivo',
  mayBeFiled:
    'Só você e {{name}} poderão abri-lo. Quem atende você pode guardá-lo no seu prontuário, onde ele fica mesmo que você exclua sua conta.',
  private: 'Vai criptografado. Só você e {{name}} poderão abri-lo.',
  sealing: 'Criptografando… {{percent}}%',
  uploading: 'Enviando… {{percent}}%',
  opening: 'Abrindo… {{percent}}%',
  copying: 'Preparando uma cópia… {{percent}}%',
  save: 'Salvar ou compartilhar',
  saveNamed: 'Salvar ou compartilhar {{name}}',
  cancelSending: 'Cancelar o envio',
  tapToSee: 'Toque para ver · {{size}}',
  needsConnection: 'Você verá a foto quando houver conexão.',
  zoomIn: 'Aproximar',
  zoomOut: 'Afastar',
  record: {
    action: 'Guardar no prontuário',
    title: 'Guardar no prontuário?',
    text: 'Fica uma cópia que só você pode abrir, mesmo que {{name}} exclua a conta. Depois não é possível removê-la.',
    confirm: 'Sim, guardar',
    filed: 'No prontuário',
    unsent: 'No prontuário, por ora só neste celular',
    sentBy: {
      patient: 'Envio de paciente em {{when}}',
      therapist: 'Envio de terapeuta em {{when}}',
    },
    annexes: 'Anexos',
    annexesText:
      'Os anexos não estão dentro deste PDF. São entregues à parte, como arquivos.',
    columns: {name: 'Anexo', path: 'Arquivo'},
  },
  export: {
    folder: 'arquivos',
    missingList: 'faltam.txt',
    progress: 'Adicionando fotos e PDFs… {{percent}}%',
    missing_one:
      'Falta {{count}} arquivo: não existe mais, está danificado ou precisa de conexão. O nome está em “{{list}}”.',
    missing_other:
      'Faltam {{count}} arquivos: não existem mais, estão danificados ou precisam de conexão. Os nomes estão em “{{list}}”.',
  },
  refusals: {
    fileType:
      'Você só pode enviar fotos (JPEG, PNG ou WebP) e PDFs. Se for outro tipo de documento, salve-o antes como PDF.',
    fileTooLarge: 'Esse arquivo tem mais de 10 MB. Tente uma cópia mais leve.',
    fileDamaged: 'O arquivo está vazio ou danificado, e não pode ser aberto.',
    fileGone: 'Este arquivo não está mais disponível.',
  },
};
