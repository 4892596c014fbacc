export const es = {
  title: 'Documentos',
  intro:
    'Se crean en este teléfono y salen sin cifrar. Guárdalos o envíalos por un medio seguro.',
  row: 'Historia y certificados en PDF',
  create: 'Crear PDF',
  creating: 'Creando el PDF…',
  license: 'Licencia {{number}} · {{country}}',
  footer: 'Creado con Amaina el {{date}}, {{time}}. Todo en {{zone}}.',
  page: 'Página {{number}} de {{total}}',
  codes:
    'Un código con U+ entre corchetes es el número Unicode de un carácter que esta letra no tiene, como un emoji.',
  period: {
    from: 'Desde',
    to: 'Hasta',
    tooLong: 'Elige un periodo de un año como máximo.',
  },
  columns: {date: 'Fecha', time: 'Hora', kind: 'Tipo', state: 'Estado'},
  session: 'Sesión',
  firstMeeting: 'Primer encuentro',
  person: {
    fullName: 'Nombres y apellidos',
    documentType: 'Tipo de documento',
    documentNumber: 'Número de documento',
    birthDate: 'Fecha de nacimiento',
    sex: 'Sexo',
    civilStatus: 'Estado civil',
    city: 'Ciudad',
    address: 'Dirección',
    phone: 'Teléfono',
    occupation: 'Ocupación',
    insurer: 'Aseguradora',
    responsible: 'Persona responsable',
    contactName: 'Contacto de emergencia',
    contactRelation: 'Relación',
    contactPhone: 'Teléfono del contacto',
  },
  full: {
    choice: 'Historia completa',
    about: 'Para tu archivo, con tus apuntes privados y cada edición.',
    title: 'Historia clínica',
    scope: 'Documento confidencial. Versión completa, con apuntes privados.',
  },
  copy: {
    choice: 'Copia para tu paciente',
    about:
      'Sin apuntes privados ni el texto anterior a una edición. Léela antes de entregarla.',
    title: 'Copia de la historia clínica',
    scope:
      'Documento confidencial. Copia para la persona atendida: no incluye anotaciones subjetivas ni el texto anterior a una edición.',
  },
  record: {
    identification: 'Identificación',
    consents: 'Consentimientos',
    entries: 'Registros',
    none: 'No consta ninguno.',
    private: '{{label}} (fuera de la copia)',
    signature: 'Firma',
    signatures:
      'Cada firma se hizo dentro de Amaina, lleva la hora del servidor e impide cambiar el registro. No es una firma electrónica cualificada.',
    locked_one:
      'Historia incompleta: falta {{count}} registro, que no se pudo abrir en este teléfono.',
    locked_other:
      'Historia incompleta: faltan {{count}} registros, que no se pudieron abrir en este teléfono.',
    offline:
      'Se creó sin conexión. Puede faltar lo escrito hace poco en otro teléfono.',
  },
  certificate: {
    choice: 'Certificado de asistencia',
    about: 'Solo las sesiones realizadas, sin datos clínicos.',
    title: 'Certificado de asistencia',
    held_one: 'Incluye {{count}} sesión realizada.',
    held_other: 'Incluye {{count}} sesiones realizadas.',
    noneHeld: 'Aún no hay sesiones realizadas que certificar.',
    noneInPeriod: 'No hay sesiones realizadas entre esas fechas.',
    identified: '{{name}}, con documento {{number}},',
    text_one:
      'Certifico que {{person}} asistió a la siguiente cita de atención psicológica por videollamada.',
    text_other:
      'Certifico que {{person}} asistió a las siguientes {{count}} citas de atención psicológica por videollamada.',
    connected: 'Tiempo en llamada',
    minutes: '{{minutes}} min',
    issued:
      'Se expide el {{date}}, para los fines que la persona interesada estime. No contiene información clínica.',
  },
  archive: {
    row: 'Toda tu consulta',
    about: 'Todas las historias en un solo archivo',
    intro:
      'Reunimos toda tu consulta en un archivo ZIP: la historia de cada paciente en PDF, y todos tus datos en JSON para llevarlos a otro servicio.',
    offline:
      'Sin conexión, el archivo lleva solo las historias clínicas y no basta para eliminar tu cuenta.',
    progress: 'Creando las historias: {{done}} de {{total}}',
    shared: 'Listo. El archivo tiene tus historias clínicas.',
    folder: 'historias',
    title: 'Índice de historias clínicas',
    patient: 'Paciente',
    file: 'Archivo',
    whole: 'Completa',
    lacking: 'Sin abrir: {{number}}',
  },
  refusals: {
    recordIncomplete:
      'A este teléfono aún le falta parte de la historia. Conéctate, espera un momento e inténtalo de nuevo.',
  },
};

export const en: typeof es = {
  title: 'Documents',
  intro:
    'They are made on this phone and leave it unencrypted. Keep or send them somewhere safe.',
  row: 'Record and certificates as PDF',
  create: 'Create PDF',
  creating: 'Creating the PDF…',
  license: 'Licence {{number}} · {{country}}',
  footer: 'Made with Amaina on {{date}}, {{time}}. All in {{zone}}.',
  page: 'Page {{number}} of {{total}}',
  codes:
    'A U+ code in square brackets is the Unicode number of a character that this typeface lacks, such as an emoji.',
  period: {
    from: 'From',
    to: 'To',
    tooLong: 'Choose a period of at most a year.',
  },
  columns: {date: 'Date', time: 'Time', kind: 'Type', state: 'Status'},
  session: 'Session',
  firstMeeting: 'First meeting',
  person: {
    fullName: 'Full name',
    documentType: 'Type of ID',
    documentNumber: 'ID number',
    birthDate: 'Date of birth',
    sex: 'Sex',
    civilStatus: 'Marital status',
    city: 'City',
    address: 'Address',
    phone: 'Phone',
    occupation: 'Occupation',
    insurer: 'Insurer',
    responsible: 'Responsible person',
    contactName: 'Emergency contact',
    contactRelation: 'Relationship',
    contactPhone: 'Contact’s phone',
  },
  full: {
    choice: 'Full record',
    about: 'For your files, with your private remarks and every edit.',
    title: 'Clinical record',
    scope: 'Confidential. Full version, with private remarks.',
  },
  copy: {
    choice: 'Your patient’s copy',
    about:
      'Without private remarks or the wording before an edit. Read it before you hand it over.',
    title: 'Copy of the clinical record',
    scope:
      'Confidential. The patient’s copy: it leaves out subjective remarks and the wording before an edit.',
  },
  record: {
    identification: 'Identification',
    consents: 'Consents',
    entries: 'Entries',
    none: 'None on record.',
    private: '{{label}} (not in the copy)',
    signature: 'Signature',
    signatures:
      'Each signature was made inside Amaina, has the server’s time and stops its entry from changing. It is not a qualified electronic signature.',
    locked_one:
      'Incomplete record: {{count}} entry could not be opened on this phone.',
    locked_other:
      'Incomplete record: {{count}} entries could not be opened on this phone.',
    offline:
      'Made offline. It may lack what was recently written on another phone.',
  },
  certificate: {
    choice: 'Attendance certificate',
    about: 'Only the sessions that were held, with nothing clinical.',
    title: 'Attendance certificate',
    held_one: 'It lists {{count}} session that was held.',
    held_other: 'It lists {{count}} sessions that were held.',
    noneHeld: 'No session has been held yet, so there is none to certify.',
    noneInPeriod: 'No session was held between those dates.',
    identified: '{{name}}, ID {{number}},',
    text_one:
      'I certify that {{person}} attended the following appointment for psychological care by video call.',
    text_other:
      'I certify that {{person}} attended the following {{count}} appointments for psychological care by video call.',
    connected: 'Time in the call',
    minutes: '{{minutes}} min',
    issued:
      'Issued on {{date}}, for whatever purpose the person named sees fit. It holds no clinical information.',
  },
  archive: {
    row: 'Your whole practice',
    about: 'Every record in one file',
    intro:
      'We gather your whole practice in a ZIP file: each patient’s record as a PDF, and all your data as JSON to take to another service.',
    offline:
      'Offline, the file holds only the clinical records, and isn’t enough for deleting your account.',
    progress: 'Creating the records: {{done}} of {{total}}',
    shared: 'Done. The file has your clinical records.',
    folder: 'records',
    title: 'Index of clinical records',
    patient: 'Patient',
    file: 'File',
    whole: 'Complete',
    lacking: 'Unopened: {{number}}',
  },
  refusals: {
    recordIncomplete:
      'This phone still lacks part of the record. Go online, wait a moment and try again.',
  },
};

export const pt: typeof es = {
  title: 'Documentos',
  intro:
    'São criados neste celular e saem sem criptografia. Guarde ou envie por um meio seguro.',
  row: 'Prontuário e declarações em PDF',
  create: 'Criar PDF',
  creating: 'Criando o PDF…',
  license: 'Registro {{number}} · {{country}}',
  footer: 'Criado com a Amaina em {{date}}, {{time}}. Tudo no {{zone}}.',
  page: 'Página {{number}} de {{total}}',
  codes:
    'Um código com U+ entre colchetes é o número Unicode de um caractere que esta fonte não tem, como um emoji.',
  period: {
    from: 'De',
    to: 'Até',
    tooLong: 'Escolha um período de no máximo um ano.',
  },
  columns: {date: 'Data', time: 'Hora', kind: 'Tipo', state: 'Situação'},
  session: 'Sessão',
  firstMeeting: 'Primeiro encontro',
  person: {
    fullName: 'Nome completo',
    documentType: 'Tipo de documento',
    documentNumber: 'Número do documento',
    birthDate: 'Data de nascimento',
    sex: 'Sexo',
    civilStatus: 'Estado civil',
    city: 'Cidade',
    address: 'Endereço',
    phone: 'Telefone',
    occupation: 'Ocupação',
    insurer: 'Plano de saúde',
    responsible: 'Pessoa responsável',
    contactName: 'Contato de emergência',
    contactRelation: 'Relação',
    contactPhone: 'Telefone do contato',
  },
  full: {
    choice: 'Prontuário completo',
    about: 'Para o seu arquivo, com suas anotações privadas e cada edição.',
    title: 'Prontuário',
    scope: 'Documento confidencial. Versão completa, com anotações privadas.',
  },
  copy: {
    choice: 'Cópia para quem você atende',
    about:
      'Sem anotações privadas nem o texto anterior a uma edição. Leia antes de entregar.',
    title: 'Cópia do prontuário',
    scope:
      'Documento confidencial. Cópia para a pessoa atendida: não inclui anotações subjetivas nem o texto anterior a uma edição.',
  },
  record: {
    identification: 'Identificação',
    consents: 'Consentimentos',
    entries: 'Registros',
    none: 'Não consta nenhum.',
    private: '{{label}} (fora da cópia)',
    signature: 'Assinatura',
    signatures:
      'Cada assinatura foi feita dentro da Amaina, tem a hora do servidor e impede alterar o registro. Não é uma assinatura eletrônica qualificada.',
    locked_one:
      'Prontuário incompleto: falta {{count}} registro, que não pôde ser aberto neste celular.',
    locked_other:
      'Prontuário incompleto: faltam {{count}} registros, que não puderam ser abertos neste celular.',
    offline:
      'Criado sem conexão. Pode faltar o que foi escrito há pouco em outro celular.',
  },
  certificate: {
    choice: 'Declaração de presença',
    about: 'Só as sessões realizadas, sem dados clínicos.',
    title: 'Declaração de comparecimento',
    held_one: 'Inclui {{count}} sessão realizada.',
    held_other: 'Inclui {{count}} sessões realizadas.',
    noneHeld: 'Ainda não há sessões realizadas para declarar.',
    noneInPeriod: 'Não há sessões realizadas entre essas datas.',
    identified: '{{name}}, documento {{number}},',
    text_one:
      'Declaro que {{person}} compareceu ao seguinte atendimento psicológico por videochamada.',
    text_other:
      'Declaro que {{person}} compareceu aos {{count}} atendimentos psicológicos por videochamada a seguir.',
    connected: 'Tempo em chamada',
    minutes: '{{minutes}} min',
    issued:
      'Emitida em {{date}}, para os fins que a pessoa interessada desejar. Não contém informação clínica.',
  },
  archive: {
    row: 'Todo o seu consultório',
    about: 'Todos os prontuários em um só arquivo',
    intro:
      'Reunimos todo o seu consultório em um arquivo ZIP: o prontuário de cada paciente em PDF, e todos os seus dados em JSON para levar a outro serviço.',
    offline:
      'Sem conexão, o arquivo leva só os prontuários e não basta para excluir sua conta.',
    progress: 'Criando os prontuários: {{done}} de {{total}}',
    shared: 'Pronto. O arquivo tem seus prontuários.',
    folder: 'prontuarios',
    title: 'Índice de prontuários',
    patient: 'Paciente',
    file: 'Arquivo',
    whole: 'Completo',
    lacking: 'Sem abrir: {{number}}',
  },
  refusals: {
    recordIncomplete:
      'Este celular ainda não tem parte do prontuário. Conecte-se, espere um momento e tente de novo.',
  },
};
