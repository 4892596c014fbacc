export const es = {
  queue: 'Verificación',
  oldestFirst: 'Más antiguos primero',
  search: 'Buscar por nombre',
  tabs: {
    waiting: 'En espera',
    approved: 'Aprobados',
    suspended: 'Suspendidos',
    reported: 'Reportes',
  },
  empty: {
    waiting: {
      title: 'Todo al día',
      text: 'Los perfiles nuevos aparecerán aquí en cuanto lleguen.',
    },
    approved: {
      title: 'Aún no hay perfiles aprobados',
      text: 'Empieza por los que están en espera.',
    },
    suspended: {
      title: 'No hay perfiles suspendidos',
      text: 'Para suspender uno, ábrelo desde Aprobados.',
    },
    search: {
      title: 'No hay perfiles con ese nombre',
      text: 'Prueba con el principio del nombre o del apellido.',
    },
  },
  statuses: {
    draft: 'Borrador',
    pending: 'Pendiente',
    resubmitted: 'Reenviado',
    changed: 'Con cambios',
    approved: 'Aprobado',
    rejected: 'Rechazado',
    suspended: 'Suspendido',
  },
  title: 'Revisión',
  profile: 'Perfil',
  license: 'Licencia',
  before: 'Antes: {{value}}',
  added: 'Nuevo',
  removed: 'Retirado',
  sameLicense:
    'Otra cuenta tiene este número de licencia: {{name}} (perfil {{status}}).',
  registers: {
    CO: 'Comprueba la tarjeta profesional en Colpsic y la inscripción en ReTHUS.',
    ES: 'Comprueba la colegiación en el registro del COP (Colegio Oficial de la Psicología) de su comunidad.',
    MX: 'Comprueba la cédula profesional en el Registro Nacional de Profesionistas.',
    other:
      '{{country}}: comprueba el número con el colegio o la autoridad sanitaria que expidió la licencia.',
  },
  decisions: 'Decisiones anteriores',
  noDecisions: 'Aún no hay ninguna.',
  by: 'Por {{name}}',
  reason: 'Motivo',
  reasonMissing: 'Escribe el motivo.',
  reasonTooLong: 'El motivo puede tener hasta 500 caracteres.',
  decided: 'Decisión registrada.',
  approve: {
    action: 'Aprobar',
    title: '¿Aprobar a {{name}}?',
    text: 'Confirmas que el nombre, la licencia y los documentos coinciden con el registro oficial, y que un diploma acredita cada formación.',
    confirm: 'Sí, aprobar',
    past: 'Aprobado',
  },
  reject: {
    action: 'Rechazar',
    title: '¿Rechazar lo que envió {{name}}?',
    text: 'Leerá tu motivo y podrá corregirlo y enviarlo de nuevo.',
    confirm: 'Sí, rechazar',
    past: 'Rechazado',
  },
  suspend: {
    action: 'Suspender',
    title: '¿Suspender a {{name}}?',
    text: 'Saldrá de las búsquedas, perderá todo contacto con sus pacientes y leerá tu motivo. A sus pacientes solo les diremos que ya no está disponible. Sus próximas sesiones se cancelarán con reembolso, y eso no se puede deshacer.',
    confirm: 'Sí, suspender',
    past: 'Suspendido',
  },
  reinstate: {
    action: 'Restablecer',
    title: '¿Restablecer a {{name}}?',
    text: 'Volverá a las búsquedas con sus datos aprobados, y sus conversaciones se reabrirán. Las sesiones canceladas y lo que le compartieron no se recuperan.',
    confirm: 'Sí, restablecer',
    past: 'Restablecido',
  },
  refusals: {
    revisionChanged:
      'Este perfil cambió mientras lo revisabas. Míralo de nuevo antes de decidir.',
  },
};

export const en: typeof es = {
  queue: 'Verification',
  oldestFirst: 'Oldest first',
  search: 'Search by name',
  tabs: {
    waiting: 'Waiting',
    approved: 'Approved',
    suspended: 'Suspended',
    reported: 'Reports',
  },
  empty: {
    waiting: {
      title: 'All caught up',
      text: 'New profiles appear here as they arrive.',
    },
    approved: {
      title: 'No approved profiles yet',
      text: 'Start with those that are waiting.',
    },
    suspended: {
      title: 'No suspended profiles',
      text: 'To suspend one, open it from Approved.',
    },
    search: {
      title: 'No profile has that name',
      text: 'Try the start of a first name or a surname.',
    },
  },
  statuses: {
    draft: 'Draft',
    pending: 'Pending',
    resubmitted: 'Resent',
    changed: 'Changed',
    approved: 'Approved',
    rejected: 'Rejected',
    suspended: 'Suspended',
  },
  title: 'Review',
  profile: 'Profile',
  license: 'Licence',
  before: 'Before: {{value}}',
  added: 'New',
  removed: 'Removed',
  sameLicense:
    'Another account has this licence number: {{name}} ({{status}}).',
  registers: {
    CO: 'Check the professional card with Colpsic, and the entry in ReTHUS.',
    ES: 'Check the register of their regional COP (Colegio Oficial de la Psicología).',
    MX: 'Check the cédula profesional in the Registro Nacional de Profesionistas.',
    other:
      '{{country}}: check the number with the professional body or health authority that issued it.',
  },
  decisions: 'Past decisions',
  noDecisions: 'There are none yet.',
  by: 'By {{name}}',
  reason: 'Reason',
  reasonMissing: 'Enter a reason.',
  reasonTooLong: 'The reason can have up to 500 characters.',
  decided: 'Decision recorded.',
  approve: {
    action: 'Approve',
    title: 'Approve {{name}}?',
    text: 'You confirm that the name, licence and documents agree with the official register, and that a diploma proves each training.',
    confirm: 'Yes, approve',
    past: 'Approved',
  },
  reject: {
    action: 'Reject',
    title: 'Reject what {{name}} sent?',
    text: 'They will read your reason, and can correct it and send it again.',
    confirm: 'Yes, reject',
    past: 'Rejected',
  },
  suspend: {
    action: 'Suspend',
    title: 'Suspend {{name}}?',
    text: 'They will leave search, lose all contact with their patients and read your reason. Patients are told only that they are no longer available. Their upcoming sessions will be cancelled and refunded, which can’t be undone.',
    confirm: 'Yes, suspend',
    past: 'Suspended',
  },
  reinstate: {
    action: 'Reinstate',
    title: 'Reinstate {{name}}?',
    text: 'They return to search with their approved details, and their conversations reopen. Cancelled sessions and what patients had shared do not come back.',
    confirm: 'Yes, reinstate',
    past: 'Reinstated',
  },
  refusals: {
    revisionChanged:
      'This profile changed while you were reviewing it. Look again before you decide.',
  },
};

export const pt: typeof es = {
  queue: 'Verificação',
  oldestFirst: 'Mais antigos primeiro',
  search: 'Buscar por nome',
  tabs: {
    waiting: 'Na fila',
    approved: 'Aprovados',
    suspended: 'Suspensos',
    reported: 'Denúncias',
  },
  empty: {
    waiting: {
      title: 'Tudo em dia',
      text: 'Os novos perfis aparecem aqui assim que chegam.',
    },
    approved: {
      title: 'Ainda não há perfis aprovados',
      text: 'Comece pelos que estão na fila.',
    },
    suspended: {
      title: 'Não há perfis suspensos',
      text: 'Para suspender um, abra-o em Aprovados.',
    },
    search: {
      title: 'Não há perfis com esse nome',
      text: 'Tente o começo do nome ou do sobrenome.',
    },
  },
  statuses: {
    draft: 'Rascunho',
    pending: 'Pendente',
    resubmitted: 'Reenviado',
    changed: 'Alterado',
    approved: 'Aprovado',
    rejected: 'Recusado',
    suspended: 'Suspenso',
  },
  title: 'Análise',
  profile: 'Perfil',
  license: 'Registro',
  before: 'Antes: {{value}}',
  added: 'Novo',
  removed: 'Removido',
  sameLicense:
    'Outra conta tem este número de registro: {{name}} (perfil {{status}}).',
  registers: {
    CO: 'Confira a carteira profissional no Colpsic e a inscrição no ReTHUS.',
    ES: 'Confira a inscrição no COP (Colegio Oficial de la Psicología) da região.',
    MX: 'Confira a cédula profesional no Registro Nacional de Profesionistas.',
    other:
      '{{country}}: confira o número com o conselho ou a autoridade de saúde que emitiu o registro.',
  },
  decisions: 'Decisões anteriores',
  noDecisions: 'Ainda não há nenhuma.',
  by: 'Por {{name}}',
  reason: 'Motivo',
  reasonMissing: 'Escreva o motivo.',
  reasonTooLong: 'O motivo pode ter até 500 caracteres.',
  decided: 'Decisão registrada.',
  approve: {
    action: 'Aprovar',
    title: 'Aprovar {{name}}?',
    text: 'Você confirma que o nome, o registro e os documentos conferem com o cadastro oficial, e que um diploma comprova cada formação.',
    confirm: 'Sim, aprovar',
    past: 'Aprovado',
  },
  reject: {
    action: 'Recusar',
    title: 'Recusar o que {{name}} enviou?',
    text: 'A pessoa lerá seu motivo e poderá corrigir e enviar de novo.',
    confirm: 'Sim, recusar',
    past: 'Recusado',
  },
  suspend: {
    action: 'Suspender',
    title: 'Suspender {{name}}?',
    text: 'A pessoa sairá das buscas, perderá todo o contato com seus pacientes e lerá seu motivo. Aos pacientes diremos apenas que não está mais disponível. As próximas sessões serão canceladas com reembolso, e isso não pode ser desfeito.',
    confirm: 'Sim, suspender',
    past: 'Suspenso',
  },
  reinstate: {
    action: 'Reativar',
    title: 'Reativar {{name}}?',
    text: 'A pessoa volta às buscas com os dados aprovados, e suas conversas são reabertas. As sessões canceladas e o que foi compartilhado não são recuperados.',
    confirm: 'Sim, reativar',
    past: 'Reativado',
  },
  refusals: {
    revisionChanged:
      'Este perfil mudou durante a análise. Confira de novo antes de decidir.',
  },
};
