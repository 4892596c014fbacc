export const es = {
  needsConnection: 'Para esto necesitas conexión.',
  export: {
    title: 'Exportar mis datos',
    intro:
      'Reunimos todo lo tuyo en un archivo JSON, que puedes guardar o llevar a otro servicio. Si tienes fotos o PDF, van con él en un ZIP.',
    holds: 'Qué incluye',
    patient: {
      account:
        'Tu cuenta, tus consentimientos, tus avisos y tus casos de Ayuda',
      private:
        'Tu diario, tu plan de seguridad, lo que compartiste, tu cuestionario y lo que hablaste con el asistente',
      sessions: 'Tus sesiones, pagos y reembolsos',
    },
    therapist: {
      account: 'Tu cuenta, tu perfil, tus documentos y tus casos de Ayuda',
      private: 'Todas tus notas clínicas y tu biblioteca',
      sessions: 'Tus horarios, sesiones, ingresos y datos bancarios',
    },
    messages: 'Los mensajes, archivos y tareas que enviaste y recibiste',
    ownMessages:
      'Los mensajes que enviaste. Los de tus pacientes quedan fuera mientras tu perfil esté suspendido',
    inTheClear:
      'El archivo se descifra en este teléfono y cualquiera que lo tenga podrá leerlo. Guárdalo en un lugar privado.',
    noNotes:
      'No incluye las notas clínicas de tu terapeuta, que nadie más puede abrir. Puedes pedirle tu historia clínica.',
    keyMissing:
      'A este teléfono le falta un código de recuperación. Sin él, parte de lo privado saldrá cifrado.',
    enterCode: 'Escribir código',
    start: 'Crear archivo',
    progress: 'Reuniendo tus datos: {{percent}} %',
    shared: 'Listo. El archivo tiene todos tus datos.',
    unreadable_one:
      'Creamos el archivo, pero {{count}} elemento sigue cifrado porque este teléfono no tiene su clave.',
    unreadable_other:
      'Creamos el archivo, pero {{count}} elementos siguen cifrados porque este teléfono no tiene su clave.',
    dismissed:
      'El archivo no se guardó. Créalo de nuevo y elige dónde guardarlo.',
  },
  delete: {
    title: 'Eliminar cuenta',
    patient: {
      intro:
        'Tu cuenta se cierra ahora y se elimina el {{date}}. Antes de ese día puedes entrar y recuperarla.',
      cancelled:
        'Se cancelan ahora. Los reembolsos vuelven a la tarjeta con la que pagaste.',
      erased:
        'Borramos tu cuenta, tu diario, tu plan de seguridad, lo que compartiste, los archivos que enviaste, tu cuestionario y lo que hablaste con el asistente.',
      shared:
        'Tu terapeuta conserva tu nombre, tu ficha, tu consentimiento, las tareas y escalas que le enviaste, sus notas clínicas con los archivos que guardó en ellas y la conversación contigo. Tus datos de emergencia y tu resumen de ánimo se retiran de inmediato.',
      kept: 'Por ley guardamos el registro de sesiones, pagos y consentimientos.',
    },
    therapist: {
      intro:
        'Tu cuenta se cierra y tu perfil se oculta ahora. Se eliminan el {{date}}; antes de ese día puedes entrar y recuperarlos.',
      cancelled:
        'Se cancelan ahora. Avisamos a cada paciente y le devolvemos todo su pago.',
      erased:
        'Borramos tu cuenta, perfil, documentos, archivos enviados, horarios, biblioteca y notas clínicas. Custodiar las historias clínicas sigue siendo tu deber.',
      shared:
        'Cada paciente conserva tu nombre, tu número de licencia en sus recibos y su conversación contigo, y sabrá que ya no estás disponible. Lo que te compartió se retira de inmediato.',
      kept: 'Por ley guardamos el registro de sesiones, pagos, transferencias y verificación.',
    },
    sessions: 'Tus próximas sesiones',
    cases:
      'Lo que escribiste al equipo se borra con la cuenta. Un caso abierto sobre un pago se decide igual, y guardamos su resultado.',
    noSessions: 'No tienes sesiones por cancelar.',
    refunded: 'Con reembolso',
    notRefunded: 'Sin reembolso',
    plansEnd_one:
      'Tu plan de sesiones termina y sus horas quedan libres, aunque después recuperes la cuenta.',
    plansEnd_other:
      'Tus {{count}} planes de sesiones terminan y sus horas quedan libres, aunque después recuperes la cuenta.',
    forfeit_one:
      '{{count}} sesión empieza en menos de {{hours}} horas y no se reembolsa. Puedes asistir y eliminar tu cuenta después.',
    forfeit_other:
      '{{count}} sesiones empiezan en menos de {{hours}} horas y no se reembolsan. Puedes asistir y eliminar tu cuenta después.',
    money: 'Tu dinero',
    owed: 'Te debemos',
    stillPaid:
      'Te lo transferimos aunque elimines tu cuenta; lo retenido, cuando se libere. Hasta que llegue, guardamos tus datos bancarios, tu nombre y tu correo.',
    addAccount: 'Indicar cuenta bancaria',
    records: 'Tus datos',
    exportFirst: 'Exportar antes mis datos',
    start: 'Eliminar mi cuenta',
    question: '¿Eliminar tu cuenta?',
    lastWord:
      'Tendrás {{days}} días para recuperarla. Después no se puede deshacer.',
    confirm: 'Sí, eliminar',
    keep: 'Conservar mi cuenta',
  },
  closed: {
    title: 'Tu cuenta está cerrada',
    until:
      'La eliminaremos el {{date}}. Si cambias de idea antes de ese día, puedes recuperarla.',
    patient:
      'Al recuperarla vuelven tu diario y tus mensajes. Las sesiones canceladas hay que reservarlas de nuevo.',
    therapist:
      'Al recuperarla vuelven tus notas y mensajes, y tu perfil si estaba aprobado. Las sesiones canceladas no vuelven, y Google Calendar se conecta de nuevo en Horarios.',
    restore: 'Recuperar mi cuenta',
    restored: 'Tu cuenta está abierta de nuevo.',
  },
  peerClosed:
    '{{name}} cerró su cuenta y ya no recibe mensajes. Puedes seguir leyendo esta conversación.',
  refusals: {
    exportNeeded:
      'Tienes notas clínicas sin exportar. Expórtalas antes de eliminar tu cuenta: debes conservarlas y nadie podrá recuperarlas.',
    payoutAccountNeeded:
      'Antes de irte, indica una cuenta bancaria válida para que podamos pagarte.',
    closingTermsChanged:
      'Una de tus sesiones ya no tiene reembolso. No cerramos nada: revísalo y confirma de nuevo.',
    tooLateToRestore:
      'Pasó el plazo para recuperar esta cuenta y la estamos eliminando. Después podrás crear una nueva.',
  },
};

export const en: typeof es = {
  needsConnection: 'You need a connection for this.',
  export: {
    title: 'Export my data',
    intro:
      'We gather all your data into one JSON file, which you can keep or take to another service. Any photos and PDFs go with it, in a ZIP file.',
    holds: 'What’s included',
    patient: {
      account: 'Your account, consents, notices and cases in Help',
      private:
        'Your journal, your safety plan, what you shared, your questionnaire and your talks with the assistant',
      sessions: 'Your sessions, payments and refunds',
    },
    therapist: {
      account: 'Your account, profile, documents and cases in Help',
      private: 'All your clinical notes, and your library',
      sessions: 'Your hours, sessions, earnings and bank details',
    },
    messages: 'The messages, files and tasks you sent and received',
    ownMessages:
      'The messages you sent. Your patients’ are left out while your profile is suspended',
    inTheClear:
      'The file is decrypted on this phone, and anyone who has it can read it. Keep it somewhere private.',
    noNotes:
      'It doesn’t hold your therapist’s clinical notes, which no one else can open. You can ask them for your clinical record.',
    keyMissing:
      'This phone is missing a recovery code. Without it, some private items will stay encrypted.',
    enterCode: 'Enter code',
    start: 'Create file',
    progress: 'Gathering your data: {{percent}}%',
    shared: 'Done. The file holds all your data.',
    unreadable_one:
      'We made the file, but {{count}} item is still encrypted because this phone lacks its key.',
    unreadable_other:
      'We made the file, but {{count}} items are still encrypted because this phone lacks their key.',
    dismissed:
      'The file wasn’t saved. Create it again and choose where to keep it.',
  },
  delete: {
    title: 'Delete account',
    patient: {
      intro:
        'Your account will close right away and be deleted on {{date}}. Before that day you can sign in and restore it.',
      cancelled:
        'They will be cancelled right away. Refunds go back to the card you paid with.',
      erased:
        'We erase your account, journal, safety plan, shared items, sent files, questionnaire and talks with the assistant.',
      shared:
        'Your therapist keeps your name, your intake form and consent, the tasks and scales you sent, their clinical notes with any files saved in them, and their conversation with you. Your emergency details and mood summary are withdrawn right away.',
      kept: 'By law we keep the record of sessions, payments and consents.',
    },
    therapist: {
      intro:
        'Your account closes and your profile is hidden now. They are deleted on {{date}}; before that day you can sign in and restore them.',
      cancelled:
        'They will be cancelled right away. We tell each patient and refund them in full.',
      erased:
        'We erase your account, profile, documents, sent files, hours, library and clinical notes. Keeping the clinical records remains your duty.',
      shared:
        'Each patient keeps your name, your licence number on their receipts and their conversation with you, and is told that you are no longer available. What they shared is withdrawn right away.',
      kept: 'By law we keep the record of sessions, payments, transfers and verification.',
    },
    sessions: 'Your upcoming sessions',
    cases:
      'What you wrote to the team is erased with the account. An open case about a payment is still decided, and we keep its result.',
    noSessions: 'You have no sessions to cancel.',
    refunded: 'With a refund',
    notRefunded: 'No refund',
    plansEnd_one:
      'Your care plan will end and its hours will be released, even if you restore your account later.',
    plansEnd_other:
      'Your {{count}} care plans will end and their hours will be released, even if you restore your account later.',
    forfeit_one:
      '{{count}} session starts in under {{hours}} hours and won’t be refunded. You can attend it and delete your account afterwards.',
    forfeit_other:
      '{{count}} sessions start in under {{hours}} hours and won’t be refunded. You can attend them and delete your account afterwards.',
    money: 'Your money',
    owed: 'We owe you',
    stillPaid:
      'We transfer it even if you delete your account, and what is withheld once it is released. Until it arrives, we keep your bank details, name and e-mail.',
    addAccount: 'Add bank account',
    records: 'Your records',
    exportFirst: 'Export my data first',
    start: 'Delete my account',
    question: 'Delete your account?',
    lastWord:
      'You will have {{days}} days to restore it. After that it can’t be undone.',
    confirm: 'Yes, delete',
    keep: 'Keep my account',
  },
  closed: {
    title: 'Your account is closed',
    until:
      'We will delete it on {{date}}. If you change your mind before that day, you can restore it.',
    patient:
      'Restoring brings back your journal and messages. Cancelled sessions have to be booked again.',
    therapist:
      'Restoring brings back your notes and messages, and your profile if it was approved. Cancelled sessions don’t return, and you reconnect Google Calendar under Hours.',
    restore: 'Restore my account',
    restored: 'Your account is open again.',
  },
  peerClosed:
    '{{name}} closed their account and no longer gets messages. You can still read this conversation.',
  refusals: {
    exportNeeded:
      'You have clinical notes that aren’t exported. Export them before deleting your account: you must keep them, and no one can bring them back.',
    payoutAccountNeeded:
      'Before you go, give us a working bank account so that we can pay you.',
    closingTermsChanged:
      'One of your sessions is no longer refundable. Nothing was closed: check it and confirm again.',
    tooLateToRestore:
      'The time to restore this account has passed and we are deleting it. Afterwards you can make a new one.',
  },
};

export const pt: typeof es = {
  needsConnection: 'Para isso você precisa de conexão.',
  export: {
    title: 'Exportar meus dados',
    intro:
      'Reunimos tudo o que é seu em um arquivo JSON, que você pode guardar ou levar para outro serviço. Se houver fotos ou PDFs, eles vão junto em um ZIP.',
    holds: 'O que inclui',
    patient: {
      account:
        'Sua conta, seus consentimentos, seus avisos e seus casos de Ajuda',
      private:
        'Seu diário, seu plano de segurança, o que você compartilhou, seu questionário e suas conversas com o assistente',
      sessions: 'Suas sessões, pagamentos e reembolsos',
    },
    therapist: {
      account: 'Sua conta, seu perfil, seus documentos e seus casos de Ajuda',
      private: 'Todas as suas notas clínicas e sua biblioteca',
      sessions: 'Seus horários, sessões, ganhos e dados bancários',
    },
    messages:
      'As mensagens, os arquivos e as tarefas que você enviou e recebeu',
    ownMessages:
      'As mensagens que você enviou. As dos seus pacientes ficam de fora enquanto seu perfil estiver suspenso',
    inTheClear:
      'O arquivo é descriptografado neste celular, e qualquer pessoa que o tiver poderá lê-lo. Guarde-o em um lugar privado.',
    noNotes:
      'Não inclui as notas clínicas de quem atende você, que ninguém mais pode abrir. Você pode pedir seu prontuário a essa pessoa.',
    keyMissing:
      'Falta um código de recuperação neste celular. Sem ele, parte do conteúdo privado sairá criptografada.',
    enterCode: 'Digitar código',
    start: 'Criar arquivo',
    progress: 'Reunindo seus dados: {{percent}}%',
    shared: 'Pronto. O arquivo tem todos os seus dados.',
    unreadable_one:
      'Criamos o arquivo, mas {{count}} item continua criptografado porque este celular não tem a chave.',
    unreadable_other:
      'Criamos o arquivo, mas {{count}} itens continuam criptografados porque este celular não tem a chave.',
    dismissed:
      'O arquivo não foi salvo. Crie-o de novo e escolha onde guardar.',
  },
  delete: {
    title: 'Excluir conta',
    patient: {
      intro:
        'Sua conta será encerrada agora e excluída em {{date}}. Antes desse dia você pode entrar e recuperá-la.',
      cancelled:
        'Serão canceladas na hora. Os reembolsos voltam para o cartão com que você pagou.',
      erased:
        'Apagamos sua conta, seu diário, seu plano de segurança, o que você compartilhou, os arquivos que enviou, seu questionário e suas conversas com o assistente.',
      shared:
        'Quem atende você fica com seu nome, sua ficha, seu consentimento, as tarefas e escalas que você enviou, as notas clínicas com os arquivos guardados nelas e a conversa com você. Seus dados de emergência e seu resumo de humor são retirados na hora.',
      kept: 'Por lei, guardamos o registro de sessões, pagamentos e consentimentos.',
    },
    therapist: {
      intro:
        'Sua conta é encerrada e seu perfil fica oculto agora. Eles são excluídos em {{date}}; antes desse dia você pode entrar e recuperá-los.',
      cancelled:
        'Serão canceladas na hora. Avisamos cada paciente e devolvemos todo o pagamento.',
      erased:
        'Apagamos sua conta, perfil, documentos, arquivos enviados, horários, biblioteca e notas clínicas. Guardar os prontuários continua sendo seu dever.',
      shared:
        'Cada paciente fica com seu nome, seu número de registro nos recibos e a conversa com você, e saberá que você não está mais disponível. O que compartilhou é retirado na hora.',
      kept: 'Por lei, guardamos o registro de sessões, pagamentos, transferências e verificação.',
    },
    sessions: 'Suas próximas sessões',
    cases:
      'O que você escreveu para a equipe é apagado com a conta. Um caso aberto sobre um pagamento é decidido mesmo assim, e guardamos o resultado.',
    noSessions: 'Você não tem sessões a cancelar.',
    refunded: 'Com reembolso',
    notRefunded: 'Sem reembolso',
    plansEnd_one:
      'Seu plano de sessões será encerrado e os horários serão liberados, mesmo que você recupere a conta depois.',
    plansEnd_other:
      'Seus {{count}} planos de sessões serão encerrados e os horários serão liberados, mesmo que você recupere a conta depois.',
    forfeit_one:
      '{{count}} sessão começa em menos de {{hours}} horas e não será reembolsada. Você pode comparecer e excluir a conta depois.',
    forfeit_other:
      '{{count}} sessões começam em menos de {{hours}} horas e não serão reembolsadas. Você pode comparecer e excluir a conta depois.',
    money: 'Seu dinheiro',
    owed: 'Devemos a você',
    stillPaid:
      'Transferimos mesmo que você exclua a conta; o que está retido, quando for liberado. Até o valor chegar, guardamos seus dados bancários, nome e e-mail.',
    addAccount: 'Informar conta bancária',
    records: 'Seus dados',
    exportFirst: 'Exportar meus dados antes',
    start: 'Excluir minha conta',
    question: 'Excluir sua conta?',
    lastWord:
      'Você terá {{days}} dias para recuperá-la. Depois disso, não dá para desfazer.',
    confirm: 'Sim, excluir',
    keep: 'Manter minha conta',
  },
  closed: {
    title: 'Sua conta está encerrada',
    until:
      'Vamos excluí-la em {{date}}. Se mudar de ideia antes desse dia, você pode recuperá-la.',
    patient:
      'Ao recuperá-la, seu diário e suas mensagens voltam. As sessões canceladas precisam ser agendadas de novo.',
    therapist:
      'Ao recuperá-la, suas notas e mensagens voltam, e seu perfil também, se estava aprovado. As sessões canceladas não voltam, e você reconecta o Google Agenda em Horários.',
    restore: 'Recuperar minha conta',
    restored: 'Sua conta está aberta de novo.',
  },
  peerClosed:
    '{{name}} encerrou a conta e não recebe mais mensagens. Você ainda pode ler esta conversa.',
  refusals: {
    exportNeeded:
      'Você tem notas clínicas não exportadas. Exporte-as antes de excluir a conta: você deve guardá-las e ninguém poderá recuperá-las.',
    payoutAccountNeeded:
      'Antes de sair, informe uma conta bancária válida para podermos pagar você.',
    closingTermsChanged:
      'Uma das suas sessões não tem mais reembolso. Nada foi encerrado: confira e confirme de novo.',
    tooLateToRestore:
      'O prazo para recuperar esta conta terminou e ela está sendo excluída. Depois você poderá criar uma nova.',
  },
};
