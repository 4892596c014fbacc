export const pt = {
  booked: {title: 'Sessão agendada', body: 'Você tem uma sessão: {when}.'},
  confirmedLate: {
    title: 'Sua sessão foi confirmada com atraso',
    body: 'Está marcada para {when}. Se não servir mais, cancele grátis antes do início.',
  },
  cancelled: {
    title: 'Sessão cancelada',
    body: 'Sua sessão de {when} foi cancelada.',
  },
  refunded: {
    title: 'Reembolso enviado',
    body: 'Está voltando para o seu cartão. Seu banco pode levar alguns dias para mostrá-lo.',
  },
  paymentReviewed: {
    title: 'Revisamos o pagamento de uma sessão',
    body: 'Veja como fica o que você recebe por ela.',
  },
  refundFailed: {
    title: 'Seu reembolso atrasou',
    body: 'Não conseguimos devolvê-lo ao seu cartão. O valor continua sendo seu.',
  },
  reminderDay: {
    title: 'Lembrete da sua sessão',
    body: 'Está marcada para {when}.',
  },
  reminderSoon: {
    title: 'Sua sessão vai começar',
    body: 'Você já pode entrar. Está marcada para {when}.',
  },
  awaited: {
    title: 'Esperam por você na sala',
    body: 'A outra pessoa já entrou na sua sessão.',
  },
  message: {
    title: 'Você tem uma nova mensagem',
    body: 'Abra a conversa para ler.',
  },
  profileApproved: {
    title: 'Verificamos suas credenciais',
    body: 'A análise terminou e está tudo certo.',
  },
  profileRejected: {
    title: 'Seu perfil precisa de ajustes',
    body: 'Veja o que falta e envie de novo.',
  },
  profileSuspended: {
    title: 'Seu perfil deixou de aparecer',
    body: 'No Início você pode ver o motivo e o que muda.',
  },
  profileReinstated: {
    title: 'Seu perfil voltou a aparecer',
    body: 'Já podem escrever e agendar com você de novo.',
  },
  lowAvailability: {
    title: 'Seus horários livres acabaram',
    body: 'Ninguém pode agendar com você nos próximos {days} dias. Abra mais horários se quiser.',
  },
  moved: {
    title: 'Sua sessão mudou de horário',
    body: 'Agora está marcada para {when}.',
  },
  timeProposed: {
    title: 'Há uma proposta de novo horário',
    body: 'Seria {when}. Aceite ou cancele sem custo.',
  },
  keepAsked: {
    title: 'Pediram para manter um horário',
    body: 'A pessoa prefere que a sessão continue marcada para {when}. Veja se você pode.',
  },
  timeKept: {
    title: 'Sua sessão mantém o horário',
    body: 'Não é mais preciso remarcar. Continua marcada para {when}.',
  },
  sessionOffered: {
    title: 'Há uma oferta de sessão para você',
    body: 'Seria {when}. Veja e decida.',
  },
  offerLapsed: {
    title: 'Uma sessão oferecida não vale mais',
    body: 'Seria {when}.',
  },
  planProposed: {
    title: 'Há uma proposta de horário fixo',
    body: 'Começaria {when}. Veja o plano e decida.',
  },
  planAccepted: {title: 'Seu plano foi aceito', body: 'Começa {when}.'},
  planLapsed: {
    title: 'Uma proposta de plano ficou sem efeito',
    body: 'Começaria {when}. Os horários foram liberados.',
  },
  planEnded: {
    title: 'Um plano foi encerrado',
    body: 'Os horários não pagos foram liberados.',
  },
  planSkipped: {
    title: 'Uma semana sem sessão',
    body: 'Não haverá sessão {when}. O plano continua: confira as datas.',
  },
  planLastSkipped: {
    title: 'Um plano terminou',
    body: 'Não haverá sessão {when}, e o plano não tem mais datas.',
  },
  planPaymentDue: {
    title: 'Pague sua próxima sessão',
    body: 'Será {when}. Guardamos o horário até um dia antes.',
  },
  planChargeComing: {
    title: 'Sua próxima sessão será paga automaticamente',
    body: 'A cobrança no seu cartão será {when}. Até lá, você pode pular a sessão ou desativar o pagamento automático.',
  },
  planChargeFailed: {
    title: 'Não conseguimos cobrar sua próxima sessão',
    body: 'Será {when}. Pague no app: guardamos o horário até um dia antes.',
  },
  planChargeNeedsApproval: {
    title: 'Seu banco pede que você confirme um pagamento',
    body: 'Sua sessão será {when}. Pague no app: guardamos o horário até um dia antes.',
  },
  planHourReleased: {
    title: 'Um horário não pago foi liberado',
    body: 'Não haverá sessão {when}.',
  },
  planClockChange: {
    title: 'A mudança de hora altera suas sessões',
    body: 'A próxima será {when}.',
  },
  hourOpened: {
    title: 'Abriu um horário',
    body: 'O perfil que você esperava tem horários livres. Ficam com quem agendar primeiro.',
  },
  caseAsked: {
    title: 'A equipe da Amaina escreveu para você',
    body: 'Leia a mensagem em Ajuda. Você pode responder por lá.',
  },
  caseReplied: {
    title: 'A equipe da Amaina respondeu',
    body: 'Leia a resposta em Ajuda.',
  },
  caseClosed: {
    title: 'Encerramos um caso',
    body: 'Veja em Ajuda como ele terminou.',
  },
  payoutBounced: {
    title: 'O banco devolveu uma transferência',
    body: 'Confira e salve sua conta bancária para que possamos enviá-la de novo.',
  },
  payoutAccountNeeded: {
    title: 'Não conseguimos enviar seus ganhos',
    body: 'Falta uma conta bancária válida. Salve uma, e eles irão na próxima transferência.',
  },
  invitationAccepted: {
    title: 'Seu convite foi aceito',
    body: 'Vocês já podem conversar, e a pessoa pode agendar com você.',
  },
  tasksChanged: {
    title: 'Há novidades para você',
    body: 'Abra na Amaina quando tiver um momento.',
  },
  taskReminder: {
    title: 'Um momento para você',
    body: 'Se for uma boa hora, há algo para você na Amaina. Sem pressa.',
  },
  summaryShared: {
    title: 'Compartilharam algo com você',
    body: 'Abra na Amaina para ver.',
  },
  therapistUnavailable: {
    title: 'Alguém com quem você conversava não está mais disponível',
    body: 'Veja o que acontece agora. Ajudamos você a encontrar outra pessoa.',
  },
};
