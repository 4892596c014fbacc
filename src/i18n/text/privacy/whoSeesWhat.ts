export const es = {
  title: 'Quién ve qué',
  intro:
    'Lo más íntimo se cifra en tu teléfono, con una clave que Amaina no tiene.',
  groups: {
    onlyYou: 'Solo tú',
    yourTherapist: 'Tu terapeuta',
    yourPatient: 'Tú y cada paciente',
    amaina: 'Lo que ve Amaina',
    youReview: 'Lo que ves tú',
    limits: 'Los límites del cifrado',
  },
  names: {
    journal: 'Tu diario',
    history: 'Tu historial con el asistente',
    ownNotes: 'Tus historias clínicas',
    messages: 'Los mensajes, fotos y PDF',
    video: 'Las sesiones por video',
    theirNotes: 'Sus notas clínicas',
    account: 'Tu cuenta',
    questionnaire: 'Tu cuestionario y tus sugerencias',
    bookings: 'Tus reservas y pagos',
    card: 'Tu tarjeta',
    help: 'Lo que escribes en Ayuda',
    patientReports: 'Los reportes',
    therapistReports: 'Los reportes',
    assistant: 'Lo que escribes al asistente',
    profile: 'Tu perfil y tu licencia',
    earnings: 'Tus sesiones e ingresos',
    calendar: 'Tus horarios y tu calendario',
    applications: 'Perfiles y licencias',
    decisions: 'Tus revisiones',
    deskCases: 'Casos, sesiones y pagos',
    deskNever: 'Nada clínico',
    deskLog: 'Tu trabajo',
    traces: 'Oculta qué dices, no cuándo',
    code: 'Tu código lo abre todo',
    firstUse: 'La primera clave se da por buena',
    safetyPlan: 'Tu plan de seguridad',
    yourIntake: 'Tu ficha y tu consentimiento',
    theirIntake: 'Su ficha y su consentimiento',
    yourTasks: 'Tus tareas y escalas',
    theirTasks: 'Las tareas y escalas',
    youShare: 'Lo que decides compartir',
    theyShare: 'Lo que deciden compartir',
    yourRisk: 'Un mensaje que hable de un riesgo',
    theirRisk: 'Los mensajes que hablen de un riesgo',
  },
  facts: {
    journal:
      'El texto, el ánimo y las emociones. Ni tu terapeuta ni Amaina pueden leerlos.',
    history:
      'Se guarda cifrado con tu clave, igual que cualquier señal de crisis. No avisamos a nadie.',
    ownNotes:
      'Tus notas, diagnósticos y objetivos. No pueden leerlos tus pacientes, otros terapeutas ni Amaina. Los PDF que exportas no van cifrados.',
    messages:
      'Solo pueden leerlos las dos personas de la conversación. Nunca van en un aviso ni en un correo. A las fotos les quitamos la ubicación. Quien atiende puede guardar un archivo en la historia clínica, donde se conserva aunque se elimine la cuenta de su paciente.',
    video: 'Viajan cifradas de un teléfono al otro, y Amaina nunca las graba.',
    theirNotes:
      'Solo las lee quien las escribe. Puedes pedirle tu historia clínica a tu terapeuta.',
    account: 'Tu nombre, correo, país, idioma y zona horaria.',
    questionnaire:
      'El servidor los usa para sugerirte terapeutas, que no los ven, salvo las respuestas que añadas a tu ficha. Tu respuesta sobre hacerte daño nunca sale del teléfono.',
    bookings:
      'Con quién, cuándo y cuánto. Cada terapeuta ve tu nombre y sus sesiones contigo. El equipo de soporte puede consultarlas, con tu tiempo en la sala, y cada consulta queda registrada.',
    card: 'El número solo llega al procesador de pagos. Si la guardas, Amaina conserva su marca, sus últimos cuatro dígitos y su vencimiento. Tu terapeuta solo ve si un plan se paga automáticamente.',
    assistant:
      'Con tu permiso, pasa por el servidor hasta un modelo de IA mientras te responde, sin tu nombre ni tu correo. Nuestro servidor no guarda una copia legible, salvo de una respuesta que elijas enviar al reportarla.',
    help: 'Lo lee el equipo, con tu nombre, tu correo, tus casos anteriores y los horarios y pagos de tus sesiones. Lo ciframos con la clave de Amaina, no con la tuya. La otra persona de la sesión nunca ve tus palabras.',
    patientReports:
      'Si reportas un perfil, el equipo de verificación ve el motivo, pero no tu nombre. Tu terapeuta también puede reportarte: entonces el equipo de Amaina ve tu nombre, tu correo y lo que haya escrito.',
    therapistReports:
      'Si reportas a alguien, el equipo de Amaina lee lo que escribas, con el nombre y el correo de ambas partes. No avisamos a esa persona.',
    profile:
      'El equipo de verificación revisa tu licencia y tus documentos. Tu perfil aprobado lo ve cualquier persona, tenga cuenta o no. Tú decides si muestra tu número de licencia, que siempre aparece en los recibos de tus pacientes.',
    earnings:
      'Con quién, cuándo y cuánto, y la cuenta bancaria en la que te pagamos. El equipo de soporte puede consultar tus sesiones, tu tiempo en la sala y tus transferencias, pero no esa cuenta.',
    calendar:
      'De Google Calendar leemos qué horas están ocupadas, nunca los títulos. Tu perfil solo muestra las libres y las fechas de tus ausencias. La nota de una ausencia la ven tus pacientes, y no va cifrada.',
    applications:
      'Los de cada terapeuta, con sus documentos y el motivo de cada reporte. Nunca ves pacientes, diarios, mensajes, notas ni sesiones.',
    decisions:
      'Queda registro de cada documento que abres y de cada decisión que tomas.',
    deskCases:
      'Lo que cada persona escribe al equipo, su nombre y su correo. De una sesión, cuándo fue, cuánto estuvo cada parte en la sala y su pago.',
    deskNever:
      'Nunca ves diarios, mensajes, notas, cuestionarios, sugerencias ni videos. Tampoco los documentos de un perfil.',
    deskLog:
      'Queda registro de cada búsqueda, de cada caso que abres y de cada respuesta o decisión, con su motivo.',
    traces:
      'El servidor sabe quién escribe a quién, las fechas y el tamaño de cada texto o archivo. De una nota clínica sabe sobre quién es y cuándo se firmó.',
    code: 'Quien tenga tu cuenta y tu código de recuperación puede leer todo tu historial, también el antiguo. Si pierdes el código y el teléfono, no podemos recuperarlo.',
    firstUse:
      'Tu teléfono confía en la clave de la otra persona la primera vez que la recibe de nuestro servidor. Si después cambia, te avisamos.',
    safetyPlan:
      'Aparece en Crisis solo con tu cuenta abierta y la app desbloqueada. Ni tu terapeuta ni Amaina pueden leerlo.',
    yourIntake:
      'Solo los lee tu terapeuta. Guarda una copia en tu historia clínica, que conserva aunque elimines tu cuenta.',
    theirIntake:
      'Sus respuestas van cifradas, y tu teléfono las copia a su historia. Tus preguntas y tu texto de consentimiento no van cifrados.',
    yourTasks:
      'Tu terapeuta solo ve lo que envías, y guarda una copia en tu historia clínica aunque elimines tu cuenta. Amaina ve cuándo se envía algo, pero no qué tarea o escala es, ni tus respuestas o puntuaciones.',
    theirTasks:
      'Ves solo lo que decidan enviarte, y se guarda en su historia. Amaina ve cuándo se envía algo, pero no qué tarea o escala es, ni respuestas o puntuaciones. Tu biblioteca es solo tuya.',
    youShare:
      'Tu ubicación, un contacto de emergencia o un resumen de tu ánimo sin textos. Solo los lee quien elijas, hasta que los retires. Amaina sabe que existen, pero no qué dicen.',
    theyShare:
      'Su ubicación, un contacto de emergencia o un resumen de su ánimo, hasta que los retiren. Nunca ves su diario ni su plan de seguridad.',
    yourRisk:
      'El teléfono de tu terapeuta puede destacarlo cuando abra la app. Amaina no se entera y nadie vigila el chat: si necesitas ayuda ahora, toca Crisis.',
    theirRisk:
      'Tu teléfono los señala por sus palabras, solo con la app abierta, y puede pasar alguno por alto. Ni Amaina ni tu paciente ven la señal, y no le prometemos que alguien vigile el chat.',
  },
};

export const en: typeof es = {
  title: 'Who sees what',
  intro:
    'What is most private is encrypted on your phone, with a key that Amaina doesn’t have.',
  groups: {
    onlyYou: 'Only you',
    yourTherapist: 'Your therapist',
    yourPatient: 'You and each patient',
    amaina: 'What Amaina sees',
    youReview: 'What you see',
    limits: 'The limits of encryption',
  },
  names: {
    journal: 'Your journal',
    history: 'Your history with the assistant',
    ownNotes: 'Your clinical records',
    messages: 'Messages, photos and PDFs',
    video: 'Video sessions',
    theirNotes: 'Their clinical notes',
    account: 'Your account',
    questionnaire: 'Your questionnaire and suggestions',
    bookings: 'Your bookings and payments',
    card: 'Your card',
    help: 'What you write in Help',
    patientReports: 'Reports',
    therapistReports: 'Reports',
    assistant: 'What you write to the assistant',
    profile: 'Your profile and licence',
    earnings: 'Your sessions and earnings',
    calendar: 'Your hours and calendar',
    applications: 'Profiles and licences',
    decisions: 'Your reviews',
    deskCases: 'Cases, sessions and payments',
    deskNever: 'Nothing clinical',
    deskLog: 'Your work',
    traces: 'It hides what you say, not when',
    code: 'Your code opens everything',
    firstUse: 'The first key is taken on trust',
    safetyPlan: 'Your safety plan',
    yourIntake: 'Your intake form and consent',
    theirIntake: 'Their intake form and consent',
    yourTasks: 'Your tasks and scales',
    theirTasks: 'Tasks and scales',
    youShare: 'What you choose to share',
    theyShare: 'What they choose to share',
    yourRisk: 'A message that speaks of a risk',
    theirRisk: 'Messages that speak of a risk',
  },
  facts: {
    journal:
      'The text, the mood and the emotions. Neither your therapist nor Amaina can read them.',
    history:
      'It’s stored encrypted with your key, as is any sign of a crisis. We alert no one.',
    ownNotes:
      'Your notes, diagnoses and goals. Your patients, other therapists and Amaina can’t read them. The PDFs you export are not encrypted.',
    messages:
      'Only the two people in the conversation can read them. They never go in a notice or an e-mail. Photos lose their location. The therapist can save a file in the clinical record, where it stays even if the patient’s account is deleted.',
    video:
      'They travel encrypted from one phone to the other, and Amaina never records them.',
    theirNotes:
      'Only their author reads them. You can ask your therapist for your clinical record.',
    account: 'Your name, e-mail, country, language and time zone.',
    questionnaire:
      'The server uses them to suggest therapists, who don’t see them, except for the answers you add to your intake form. Your answer about self-harm never leaves the phone.',
    bookings:
      'With whom, when and how much. Each therapist sees your name and their sessions with you. The support team can look them up, with your time in the room, and each look-up is recorded.',
    card: 'Its number goes only to the payment processor. If you save it, Amaina keeps its brand, last four digits and expiry. Your therapist sees only whether a plan is paid automatically.',
    assistant:
      'With your consent, it passes through the server to an AI model while it answers, without your name or e-mail. Our server keeps no readable copy, except of a reply that you choose to send in a report.',
    help: 'The team reads it, with your name, your e-mail, your earlier cases and the times and payments of your sessions. We encrypt it with Amaina’s key, not yours. The other person in the session never sees your words.',
    patientReports:
      'If you report a profile, the verification team sees the reason, but not your name. Your therapist can also report you: Amaina’s team then sees your name, your e-mail and what they wrote.',
    therapistReports:
      'If you report a patient, Amaina’s team reads what you write, with both your names and e-mails. The patient isn’t told.',
    profile:
      'The verification team reviews your licence and documents. Anyone sees your approved profile, with or without an account. You choose whether it shows your licence number, which is always on your patients’ receipts.',
    earnings:
      'With whom, when and how much, and the bank account we pay you into. The support team can look up your sessions, your time in the room and your transfers, but not that account.',
    calendar:
      'From Google Calendar we read which hours are busy, never the titles. Your profile shows only the free ones and the dates of your time off. Your patients see an away note, which is not encrypted.',
    applications:
      'Each therapist’s, with their documents and the reason for each report. You never see patients, journals, messages, notes or sessions.',
    decisions: 'Each document you open and each decision you make is recorded.',
    deskCases:
      'What each person writes to the team, their name and their e-mail. Of a session, when it was, how long each side was in the room and its payment.',
    deskNever:
      'You never see journals, messages, notes, questionnaires, suggestions or video. Nor a profile’s documents.',
    deskLog:
      'Each look-up, each case you open and each reply or decision is recorded, with its reason.',
    traces:
      'The server knows who writes to whom, the dates and the size of each text or file. It knows whom a clinical note is about, and when it was signed.',
    code: 'Anyone with your account and your recovery code can read your whole history, old items too. If you lose both the code and the phone, we can’t get it back.',
    firstUse:
      'Your phone trusts the other person’s key the first time our server hands it over. If it changes later, we tell you.',
    safetyPlan:
      'It shows under Crisis only while you are signed in and the app is unlocked. Neither your therapist nor Amaina can read it.',
    yourIntake:
      'Only your therapist reads them. They file a copy in your clinical record, and keep it even if you delete your account.',
    theirIntake:
      'Their answers are encrypted, and your phone copies them to their record. Your questions and your consent text are not encrypted.',
    yourTasks:
      'Your therapist sees only what you send, and keeps a copy in your clinical record even if you delete your account. Amaina sees when something is sent, but not which task or scale it is, nor your answers or scores.',
    theirTasks:
      'You see only what they choose to send, and it is filed in their record. Amaina sees when something is sent, but not which task or scale it is, nor any answer or score. Your library is yours alone.',
    youShare:
      'Your location, an emergency contact or a summary of your mood with no text. Only the therapist you choose reads them, until you withdraw them. Amaina knows they exist, but not what they say.',
    theyShare:
      'Their location, an emergency contact or a summary of their mood, until they withdraw them. You never see their journal or their safety plan.',
    yourRisk:
      'Your therapist’s phone may highlight it when they open the app. Amaina isn’t told and nobody watches the chat: if you need help now, tap Crisis.',
    theirRisk:
      'Your phone marks them by their words, only while the app is open, and can miss one. Neither Amaina nor your patient sees the mark, and we don’t promise them that anyone watches the chat.',
  },
};

export const pt: typeof es = {
  title: 'Quem vê o quê',
  intro:
    'O que é mais íntimo é criptografado no seu celular, com uma chave que a Amaina não tem.',
  groups: {
    onlyYou: 'Só você',
    yourTherapist: 'Quem atende você',
    yourPatient: 'Você e cada paciente',
    amaina: 'O que a Amaina vê',
    youReview: 'O que você vê',
    limits: 'Os limites da criptografia',
  },
  names: {
    journal: 'Seu diário',
    history: 'Seu histórico com o assistente',
    ownNotes: 'Seus prontuários',
    messages: 'As mensagens, fotos e PDFs',
    video: 'As sessões por vídeo',
    theirNotes: 'As notas clínicas',
    account: 'Sua conta',
    questionnaire: 'Seu questionário e suas sugestões',
    bookings: 'Suas reservas e pagamentos',
    card: 'Seu cartão',
    help: 'O que você escreve em Ajuda',
    patientReports: 'As denúncias',
    therapistReports: 'As denúncias',
    assistant: 'O que você escreve ao assistente',
    profile: 'Seu perfil e seu registro',
    earnings: 'Suas sessões e ganhos',
    calendar: 'Seus horários e sua agenda',
    applications: 'Perfis e registros',
    decisions: 'Suas análises',
    deskCases: 'Casos, sessões e pagamentos',
    deskNever: 'Nada clínico',
    deskLog: 'Seu trabalho',
    traces: 'Esconde o que você diz, não quando',
    code: 'Seu código abre tudo',
    firstUse: 'A primeira chave é aceita por confiança',
    safetyPlan: 'Seu plano de segurança',
    yourIntake: 'Sua ficha e seu consentimento',
    theirIntake: 'A ficha e o consentimento',
    yourTasks: 'Suas tarefas e escalas',
    theirTasks: 'As tarefas e escalas',
    youShare: 'O que você decide compartilhar',
    theyShare: 'O que decidem compartilhar',
    yourRisk: 'Uma mensagem que fale de um risco',
    theirRisk: 'As mensagens que falem de um risco',
  },
  facts: {
    journal:
      'O texto, o humor e as emoções. Nem quem atende você nem a Amaina podem ler.',
    history:
      'Fica criptografado com a sua chave, assim como qualquer sinal de crise. Não avisamos ninguém.',
    ownNotes:
      'Suas notas, diagnósticos e objetivos. Pacientes, outros terapeutas e a Amaina não podem ler. Os PDFs que você exporta não são criptografados.',
    messages:
      'Só as duas pessoas da conversa podem ler. Nunca vão em um aviso nem em um e-mail. Tiramos a localização das fotos. Quem atende pode guardar um arquivo no prontuário, onde ele fica mesmo que a conta de paciente seja excluída.',
    video:
      'Vão criptografadas de um celular ao outro, e a Amaina nunca as grava.',
    theirNotes:
      'Só quem escreve pode ler. Você pode pedir seu prontuário a quem atende você.',
    account: 'Seu nome, e-mail, país, idioma e fuso horário.',
    questionnaire:
      'O servidor os usa para sugerir terapeutas, que não os veem, exceto as respostas que você incluir na sua ficha. Sua resposta sobre se machucar nunca sai do celular.',
    bookings:
      'Com quem, quando e quanto. Cada terapeuta vê seu nome e as sessões que tem com você. A equipe de suporte pode consultar isso, com seu tempo na sala, e cada consulta fica registrada.',
    card: 'O número só chega ao processador de pagamentos. Se você o salvar, a Amaina guarda a bandeira, os últimos quatro dígitos e a validade. Quem atende você só vê se um plano é pago automaticamente.',
    assistant:
      'Com sua autorização, passa pelo servidor até um modelo de IA enquanto ele responde, sem seu nome nem e-mail. Nosso servidor não guarda cópia legível, exceto de uma resposta que você decida enviar ao denunciá-la.',
    help: 'A equipe lê, com seu nome, seu e-mail, seus casos anteriores e os horários e pagamentos das suas sessões. Criptografamos com a chave da Amaina, não com a sua. A outra pessoa da sessão nunca vê suas palavras.',
    patientReports:
      'Se você denunciar um perfil, a equipe de verificação vê o motivo, mas não seu nome. Quem atende você também pode fazer uma denúncia: a equipe da Amaina vê então seu nome, seu e-mail e o que essa pessoa escreveu.',
    therapistReports:
      'Se você denunciar alguém, a equipe da Amaina lê o que você escrever, com o nome e o e-mail das duas partes. Não avisamos essa pessoa.',
    profile:
      'A equipe de verificação analisa seu registro e seus documentos. Qualquer pessoa vê seu perfil aprovado, com ou sem conta. Você decide se ele mostra seu número de registro, que sempre aparece nos recibos de pacientes.',
    earnings:
      'Com quem, quando e quanto, e a conta bancária em que pagamos você. A equipe de suporte pode consultar suas sessões, seu tempo na sala e suas transferências, mas não essa conta.',
    calendar:
      'Do Google Agenda lemos quais horários estão ocupados, nunca os títulos. Seu perfil só mostra os livres e as datas das suas ausências. Quem você atende vê a nota de ausência, que não é criptografada.',
    applications:
      'Os de cada terapeuta, com seus documentos e o motivo de cada denúncia. Você nunca vê pacientes, diários, mensagens, notas nem sessões.',
    decisions:
      'Fica registrado cada documento que você abre e cada decisão que toma.',
    deskCases:
      'O que cada pessoa escreve à equipe, seu nome e seu e-mail. De uma sessão, quando foi, quanto tempo cada parte ficou na sala e o pagamento.',
    deskNever:
      'Você nunca vê diários, mensagens, notas, questionários, sugestões nem vídeos. Nem os documentos de um perfil.',
    deskLog:
      'Fica registrada cada busca, cada caso que você abre e cada resposta ou decisão, com o motivo.',
    traces:
      'O servidor sabe quem escreve para quem, as datas e o tamanho de cada texto ou arquivo. De uma nota clínica, sabe sobre quem é e quando foi assinada.',
    code: 'Quem tiver sua conta e seu código de recuperação pode ler todo o seu histórico, inclusive o antigo. Se você perder o código e o celular, não podemos recuperá-lo.',
    firstUse:
      'Seu celular confia na chave da outra pessoa na primeira vez que a recebe do nosso servidor. Se ela mudar depois, avisamos.',
    safetyPlan:
      'Aparece em Crise só com sua conta aberta e o app desbloqueado. Nem quem atende você nem a Amaina podem ler.',
    yourIntake:
      'Só quem atende você os lê. Uma cópia fica no seu prontuário, mesmo que você exclua sua conta.',
    theirIntake:
      'As respostas são criptografadas, e seu celular as copia para o prontuário. Suas perguntas e seu texto de consentimento não são criptografados.',
    yourTasks:
      'Quem atende você só vê o que você envia, e uma cópia fica no seu prontuário mesmo que você exclua sua conta. A Amaina vê quando algo é enviado, mas não qual tarefa ou escala é, nem suas respostas ou pontuações.',
    theirTasks:
      'Você só vê o que decidirem enviar, e isso fica no prontuário. A Amaina vê quando algo é enviado, mas não qual tarefa ou escala é, nem respostas ou pontuações. Sua biblioteca é só sua.',
    youShare:
      'Sua localização, um contato de emergência ou um resumo do seu humor sem textos. Só quem você escolher lê, até você retirá-los. A Amaina sabe que existem, mas não o que dizem.',
    theyShare:
      'A localização, um contato de emergência ou um resumo do humor, até que os retirem. Você nunca vê o diário nem o plano de segurança.',
    yourRisk:
      'O telefone de quem atende você pode destacá-la quando essa pessoa abrir o app. A Amaina não fica sabendo e ninguém vigia o chat: se precisar de ajuda agora, toque em Crise.',
    theirRisk:
      'Seu telefone as sinaliza pelas palavras, só com o app aberto, e pode deixar passar alguma. Nem a Amaina nem quem você atende vê o sinal, e não prometemos que alguém vigie o chat.',
  },
};
