export const es = {
  options: 'Opciones de la conversación',
  viewProfile: 'Ver perfil y horarios',
  planEnds:
    'Si hay un plan de sesiones, termina y sus horas sin pagar quedan libres.',
  paidStay: {
    patient:
      'Tus sesiones pagadas siguen en pie. La próxima es el {{date}}, a las {{time}}. Puedes cancelarlas en Sesiones, donde cada una indica hasta cuándo es gratis.',
    therapist:
      'Sus sesiones pagadas siguen en tu agenda. La próxima es el {{date}}, a las {{time}}.',
  },
  archive: {
    current: 'Actuales',
    shelf: 'Archivados',
    tag: 'En Archivados',
    none: 'No hay nadie en Archivados',
    noneText:
      'Cuando termine un proceso, archiva a esa persona desde su ficha. Sus notas y mensajes se conservan.',
    allArchived: 'No tienes pacientes actuales',
    action: 'Archivar paciente',
    title: '¿Archivar a {{name}}?',
    text: 'Pasa de tu lista a Archivados, con todas sus notas y su historial.',
    messages: 'Lo que te escriba te sigue llegando a Mensajes.',
    back: 'Vuelve a tu lista cuando quieras, o si reserva otra sesión.',
    confirm: 'Sí, archivar',
    done: '{{name}} pasó a Archivados.',
    standing: 'Está en Archivados.',
    restore: 'Restaurar',
    restored: '{{name}} volvió a tu lista.',
  },
  close: {
    action: 'Cerrar conversación',
    title: '¿Cerrar esta conversación?',
    text: 'Nadie podrá escribir, pero lo anterior se podrá leer. {{name}} verá que la cerraste; no hace falta dar motivos.',
    unsent: 'Lo que tengas sin enviar no se envía y se queda en este teléfono.',
    back: 'Solo tú puedes reabrirla, desde aquí o reservando otra sesión.',
    confirm: 'Sí, cerrar',
  },
  closed: {
    title: 'Conversación cerrada',
    byYou: 'Cerraste esta conversación.',
    byPatient:
      '{{name}} cerró la conversación. Puedes seguir leyéndola, y las sesiones pagadas se mantienen.',
    reopen: 'Reabrir',
    draft: 'Tu borrador, sin enviar',
    findAnother: 'Buscar otro terapeuta',
  },
  unavailable: {
    title: '{{name}} ya no está disponible',
    text: 'Lo sentimos. Si tenías sesiones por venir, se cancelan y te devolvemos todo su valor. Cuando quieras, te ayudamos a encontrar a alguien más.',
    thread:
      '{{name}} ya no está disponible en Amaina y no recibe mensajes. Aún puedes leer esta conversación.',
    sharing:
      '{{name}} ya no está disponible en Amaina y no puede ver nada de lo que compartiste.',
    closing:
      'Seguirá cerrada aunque {{name}} vuelva a Amaina. Podrás seguir leyéndola.',
  },
  suspended: {
    title: 'Tu perfil está suspendido',
    messages:
      'Mientras tanto no puedes leer ni enviar mensajes, y los que no habían salido se descartaron. Tus pacientes saben que ya no estás disponible, pero no por qué.',
    toNotes: 'Ver mis pacientes y notas',
    patient:
      'Con tu perfil suspendido no puedes contactar a esta persona ni ver lo que te escribió o compartió. Tus notas siguen siendo tuyas.',
  },
};

export const en: typeof es = {
  options: 'Conversation options',
  viewProfile: 'See profile and times',
  planEnds: 'If there is a care plan, it ends and its unpaid hours are freed.',
  paidStay: {
    patient:
      'Your paid sessions still stand. The next is on {{date}}, at {{time}}. You can cancel them in Sessions, where each shows until when that is free.',
    therapist:
      'Their paid sessions stay in your agenda. The next is on {{date}}, at {{time}}.',
  },
  archive: {
    current: 'Current',
    shelf: 'Archived',
    tag: 'Archived',
    none: 'No one is archived',
    noneText:
      'When therapy ends, archive that person from their page. Their notes and messages are kept.',
    allArchived: 'You have no current patients',
    action: 'Archive patient',
    title: 'Archive {{name}}?',
    text: 'They move from your list to Archived, with all their notes and history.',
    messages: 'Whatever they write still reaches you in Messages.',
    back: 'They return to your list when you choose, or if they book another session.',
    confirm: 'Yes, archive',
    done: '{{name}} is archived.',
    standing: 'This patient is archived.',
    restore: 'Restore',
    restored: '{{name}} is back on your list.',
  },
  close: {
    action: 'Close conversation',
    title: 'Close this conversation?',
    text: 'Neither of you will be able to write, but you can both still read it. {{name}} will see that you closed it; no reason is needed.',
    unsent: 'Anything you haven’t sent stays unsent, on this phone.',
    back: 'Only you can reopen it, from here or by booking another session.',
    confirm: 'Yes, close it',
  },
  closed: {
    title: 'Conversation closed',
    byYou: 'You closed this conversation.',
    byPatient:
      '{{name}} closed the conversation. You can still read it, and paid sessions still stand.',
    reopen: 'Reopen',
    draft: 'Your unsent draft',
    findAnother: 'Find another therapist',
  },
  unavailable: {
    title: '{{name}} is no longer available',
    text: 'We’re sorry. Any sessions you had coming up are cancelled and refunded in full. Whenever you’re ready, we’ll help you find someone else.',
    thread:
      '{{name}} is no longer available on Amaina and doesn’t get messages. You can still read this conversation.',
    sharing:
      '{{name}} is no longer available on Amaina and can’t see anything you shared.',
    closing:
      'It will stay closed even if {{name}} returns to Amaina. You can still read it.',
  },
  suspended: {
    title: 'Your profile is suspended',
    messages:
      'Meanwhile you can’t read or send messages, and any that hadn’t left were discarded. Your patients know that you are no longer available, but not why.',
    toNotes: 'See my patients and notes',
    patient:
      'While your profile is suspended you can’t contact this person or see what they wrote or shared. Your notes are still yours.',
  },
};

export const pt: typeof es = {
  options: 'Opções da conversa',
  viewProfile: 'Ver perfil e horários',
  planEnds:
    'Se houver um plano de sessões, ele termina e os horários não pagos são liberados.',
  paidStay: {
    patient:
      'Suas sessões pagas continuam marcadas. A próxima é {{date}}, às {{time}}. Você pode cancelá-las em Sessões, onde cada uma mostra até quando isso é grátis.',
    therapist:
      'As sessões pagas continuam na sua agenda. A próxima é {{date}}, às {{time}}.',
  },
  archive: {
    current: 'Atuais',
    shelf: 'Arquivados',
    tag: 'Em Arquivados',
    none: 'Não há ninguém em Arquivados',
    noneText:
      'Quando um processo terminar, arquive a pessoa pela ficha dela. As notas e mensagens são mantidas.',
    allArchived: 'Você não tem pacientes atuais',
    action: 'Arquivar paciente',
    title: 'Arquivar {{name}}?',
    text: 'Sai da sua lista e vai para Arquivados, com todas as notas e o histórico.',
    messages: 'O que a pessoa escrever continua chegando em Mensagens.',
    back: 'Volta para a sua lista quando você quiser, ou se agendar outra sessão.',
    confirm: 'Sim, arquivar',
    done: '{{name}} foi para Arquivados.',
    standing: 'Está em Arquivados.',
    restore: 'Restaurar',
    restored: '{{name}} voltou para a sua lista.',
  },
  close: {
    action: 'Encerrar conversa',
    title: 'Encerrar esta conversa?',
    text: 'Ninguém poderá escrever, mas ainda será possível ler. {{name}} verá que você encerrou; não é preciso dar motivos.',
    unsent: 'O que você ainda não enviou não é enviado e fica neste celular.',
    back: 'Só você pode reabri-la, por aqui ou agendando outra sessão.',
    confirm: 'Sim, encerrar',
  },
  closed: {
    title: 'Conversa encerrada',
    byYou: 'Você encerrou esta conversa.',
    byPatient:
      '{{name}} encerrou a conversa. Você ainda pode lê-la, e as sessões pagas continuam marcadas.',
    reopen: 'Reabrir',
    draft: 'Seu rascunho, não enviado',
    findAnother: 'Buscar outro terapeuta',
  },
  unavailable: {
    title: '{{name}} não está mais disponível',
    text: 'Sentimos muito. Se você tinha sessões marcadas, elas são canceladas com reembolso integral. Quando quiser, ajudamos você a encontrar outra pessoa.',
    thread:
      '{{name}} não está mais disponível na Amaina e não recebe mensagens. Você ainda pode ler esta conversa.',
    sharing:
      '{{name}} não está mais disponível na Amaina e não pode ver nada do que você compartilhou.',
    closing:
      'Ela continuará encerrada mesmo que {{name}} volte à Amaina. Você ainda poderá lê-la.',
  },
  suspended: {
    title: 'Seu perfil está suspenso',
    messages:
      'Enquanto isso, você não pode ler nem enviar mensagens, e as que não tinham saído foram descartadas. Seus pacientes sabem que você não está mais disponível, mas não o motivo.',
    toNotes: 'Ver meus pacientes e notas',
    patient:
      'Com o perfil suspenso, você não pode contatar esta pessoa nem ver o que ela escreveu ou compartilhou. Suas notas continuam sendo suas.',
  },
};
