export const es = {
  title: 'Invitaciones',
  invite: 'Invitar a un paciente',
  inviteShort: 'Invitar',
  inviteHint: 'Con un código o un enlace',
  none: 'Trae a quienes ya atiendes',
  noneText:
    'Con una invitación llegan directo a tu perfil, sin cuestionario, y se abre su conversación contigo.',
  terms:
    'Cada invitación sirve para una sola persona y dura {{days}} días. Te avisamos cuando la acepte.',
  open: 'Sin aceptar',
  ofMost: '{{open}} de {{most}} posibles',
  new: 'Nueva invitación',
  label: '¿Para quién es? (opcional)',
  labelHint: 'Bastan las iniciales. Es para tu lista y no va en el mensaje.',
  create: 'Crear y compartir',
  share: 'Compartir',
  expires: 'Vence el {{date}}',
  message:
    'Hola, soy {{name}}. Te invito a Amaina, donde podemos escribirnos y vernos por video.\n\nPara empezar, abre este enlace:\n{{link}}\n\nO, en la app, toca «Tengo una invitación» y pega este mensaje o escribe el código:\n{{code}}\n\nEs solo para ti y vence el {{date}}.',
  withdraw: {
    action: 'Retirar',
    title: '¿Retirar esta invitación?',
    text: 'El código {{code}} y su enlace dejarán de servir.',
    confirm: 'Sí, retirar',
    done: 'Invitación retirada.',
  },
  have: 'Tengo una invitación',
  yours: 'Tu invitación',
  code: 'Código de invitación',
  codeHint: 'También puedes pegar el enlace o el mensaje entero.',
  useCode: 'Usar este código',
  otherCode: 'Escribir otro código',
  waiting: 'Guardamos tu invitación. Se abrirá en cuanto entres como paciente.',
  problems: {
    empty: 'Escribe o pega el código que te enviaron.',
    absent:
      'No encontramos un código en ese texto. Son tres grupos de cuatro caracteres.',
    character: 'El código no lleva «{{character}}». Revisa ese carácter.',
    length: 'El código tiene 12 caracteres y escribiste {{length}}.',
    checksum:
      'Algún carácter no coincide. Compáralo con el código que te enviaron.',
  },
  unusable: 'No podemos usar esta invitación',
  brokenLink:
    'El enlace llegó incompleto. Prueba con el código que viene en el mismo mensaje.',
  invitesYou: 'Te invita a su consulta',
  means: {
    thread: 'Se abre una conversación privada y cifrada.',
    booking: 'Aceptar es gratis. Solo pagas las sesiones que reserves.',
    name: 'Verá tu nombre, pero no tu diario ni tu chat con el asistente.',
  },
  consents: 'Antes de aceptar',
  accept: 'Aceptar invitación',
  needsConnection: 'Necesitas conexión para aceptar la invitación.',
  alreadyAccepted:
    'Ya aceptaste esta invitación. La conversación está en Mensajes.',
  notPatient: {
    title: 'Las invitaciones son para pacientes',
    text: 'Esta cuenta es profesional, así que la invitación sigue sin usar. Si es para ti, ábrela con otra cuenta.',
  },
  refusals: {
    invitationUnknown:
      'No encontramos una invitación con ese código. Revísalo o pide una nueva.',
    invitationExpired: 'Esta invitación venció. Pide una nueva a tu terapeuta.',
    invitationUsed:
      'Otra cuenta ya aceptó esta invitación, y cada una sirve una sola vez.',
    invitationWithdrawn:
      'Quien te invitó retiró esta invitación. Puedes pedirle una nueva.',
    tooManyInvitations:
      'Llegaste al máximo de invitaciones sin aceptar. Retira alguna para crear otra.',
    profileNotListed:
      'Las invitaciones solo se pueden crear y aceptar mientras tu perfil está publicado.',
  },
  bookFirst: 'Reservar una sesión',
  youAccepted: 'Aceptaste su invitación',
};

export const en: typeof es = {
  title: 'Invitations',
  invite: 'Invite a patient',
  inviteShort: 'Invite',
  inviteHint: 'With a code or a link',
  none: 'Bring the people you already see',
  noneText:
    'An invitation takes them straight to your profile, with no questionnaire, and opens their conversation with you.',
  terms:
    'Each invitation is for one person and lasts {{days}} days. We tell you when they accept it.',
  open: 'Not yet accepted',
  ofMost: '{{open}} of {{most}} allowed',
  new: 'New invitation',
  label: 'Who is it for? (optional)',
  labelHint:
    'Initials are enough. It’s for your list and isn’t in the message.',
  create: 'Create and share',
  share: 'Share',
  expires: 'Expires on {{date}}',
  message:
    'Hello, this is {{name}}. I’m inviting you to Amaina, where we can write to each other and meet by video.\n\nTo begin, open this link:\n{{link}}\n\nOr, in the app, tap “I have an invitation”, and paste this message or type the code:\n{{code}}\n\nIt’s for you alone and expires on {{date}}.',
  withdraw: {
    action: 'Withdraw',
    title: 'Withdraw this invitation?',
    text: 'The code {{code}} and its link will stop working.',
    confirm: 'Yes, withdraw',
    done: 'Invitation withdrawn.',
  },
  have: 'I have an invitation',
  yours: 'Your invitation',
  code: 'Invitation code',
  codeHint: 'You can also paste the link or the whole message.',
  useCode: 'Use this code',
  otherCode: 'Enter another code',
  waiting:
    'We’ve kept your invitation. It opens as soon as you join as a patient.',
  problems: {
    empty: 'Type or paste the code you were sent.',
    absent:
      'We found no code in that text. It’s three groups of four characters.',
    character: 'The code has no “{{character}}”. Check that character.',
    length: 'The code has 12 characters and you typed {{length}}.',
    checksum:
      'A character doesn’t match. Compare it with the code you were sent.',
  },
  unusable: 'This invitation can’t be used',
  brokenLink: 'The link arrived incomplete. Try the code in the same message.',
  invitesYou: 'Invites you to their practice',
  means: {
    thread: 'A private, encrypted conversation opens.',
    booking: 'Accepting is free. You pay only for the sessions you book.',
    name: 'They’ll see your name, but not your journal or your chat with the assistant.',
  },
  consents: 'Before you accept',
  accept: 'Accept invitation',
  needsConnection: 'You need a connection to accept the invitation.',
  alreadyAccepted:
    'You’ve already accepted this invitation. The conversation is in Messages.',
  notPatient: {
    title: 'Invitations are for patients',
    text: 'This is a professional account, so we left the invitation unused. If it’s meant for you, open it with another account.',
  },
  refusals: {
    invitationUnknown:
      'We found no invitation with that code. Check it, or ask for a new one.',
    invitationExpired:
      'This invitation has expired. Ask your therapist for a new one.',
    invitationUsed:
      'Another account has already accepted this invitation, and each works only once.',
    invitationWithdrawn:
      'Whoever invited you has withdrawn this invitation. You can ask them for a new one.',
    tooManyInvitations:
      'You’ve reached the limit of open invitations. Withdraw one to create another.',
    profileNotListed:
      'Invitations can be created and accepted only while your profile is published.',
  },
  bookFirst: 'Book a session',
  youAccepted: 'You accepted their invitation',
};

export const pt: typeof es = {
  title: 'Convites',
  invite: 'Convidar paciente',
  inviteShort: 'Convidar',
  inviteHint: 'Com um código ou um link',
  none: 'Traga quem você já atende',
  noneText:
    'Com um convite, a pessoa chega direto ao seu perfil, sem questionário, e a conversa com você é aberta.',
  terms:
    'Cada convite vale para uma só pessoa e dura {{days}} dias. Avisamos quando ela aceitar.',
  open: 'Ainda não aceitos',
  ofMost: '{{open}} de {{most}} possíveis',
  new: 'Novo convite',
  label: 'Para quem é? (opcional)',
  labelHint: 'Bastam as iniciais. É para a sua lista e não vai na mensagem.',
  create: 'Criar e compartilhar',
  share: 'Compartilhar',
  expires: 'Vale até {{date}}',
  message:
    'Olá, aqui é {{name}}. Convido você para a Amaina, onde podemos trocar mensagens e nos ver por vídeo.\n\nPara começar, abra este link:\n{{link}}\n\nOu, no app, toque em “Tenho um convite” e cole esta mensagem ou digite o código:\n{{code}}\n\nÉ só para você e vale até {{date}}.',
  withdraw: {
    action: 'Retirar',
    title: 'Retirar este convite?',
    text: 'O código {{code}} e o link deixarão de valer.',
    confirm: 'Sim, retirar',
    done: 'Convite retirado.',
  },
  have: 'Tenho um convite',
  yours: 'Seu convite',
  code: 'Código do convite',
  codeHint: 'Você também pode colar o link ou a mensagem inteira.',
  useCode: 'Usar este código',
  otherCode: 'Digitar outro código',
  waiting:
    'Guardamos seu convite. Ele abre assim que você entrar como paciente.',
  problems: {
    empty: 'Digite ou cole o código que você recebeu.',
    absent:
      'Não encontramos um código nesse texto. São três grupos de quatro caracteres.',
    character: 'O código não tem “{{character}}”. Confira esse caractere.',
    length: 'O código tem 12 caracteres e você digitou {{length}}.',
    checksum:
      'Algum caractere não confere. Compare com o código que você recebeu.',
  },
  unusable: 'Não é possível usar este convite',
  brokenLink:
    'O link chegou incompleto. Tente o código que está na mesma mensagem.',
  invitesYou: 'Convida você para o consultório',
  means: {
    thread: 'Uma conversa privada e criptografada é aberta.',
    booking: 'Aceitar é grátis. Você só paga as sessões que agendar.',
    name: 'Verá seu nome, mas não seu diário nem sua conversa com o assistente.',
  },
  consents: 'Antes de aceitar',
  accept: 'Aceitar convite',
  needsConnection: 'Você precisa de conexão para aceitar o convite.',
  alreadyAccepted:
    'Você já aceitou este convite. A conversa está em Mensagens.',
  notPatient: {
    title: 'Os convites são para pacientes',
    text: 'Esta conta é profissional, então o convite não foi usado. Se for para você, abra com outra conta.',
  },
  refusals: {
    invitationUnknown:
      'Não encontramos um convite com esse código. Confira ou peça um novo.',
    invitationExpired: 'Este convite venceu. Peça um novo a quem o enviou.',
    invitationUsed:
      'Outra conta já aceitou este convite, e cada um vale uma só vez.',
    invitationWithdrawn:
      'Quem convidou você retirou este convite. Você pode pedir um novo.',
    tooManyInvitations:
      'Você chegou ao máximo de convites não aceitos. Retire algum para criar outro.',
    profileNotListed:
      'Os convites só podem ser criados e aceitos enquanto seu perfil está publicado.',
  },
  bookFirst: 'Agendar uma sessão',
  youAccepted: 'Você aceitou o convite',
};
