export const es = {
  booked: {title: 'Sesión reservada', body: 'Tienes una sesión el {when}.'},
  confirmedLate: {
    title: 'Tu sesión se confirmó con retraso',
    body: 'Es el {when}. Si ya no te sirve, cancélala gratis antes de que empiece.',
  },
  cancelled: {
    title: 'Sesión cancelada',
    body: 'Se canceló tu sesión del {when}.',
  },
  refunded: {
    title: 'Reembolso enviado',
    body: 'Va de vuelta a tu tarjeta. Tu banco puede tardar unos días en mostrarlo.',
  },
  paymentReviewed: {
    title: 'Revisamos el pago de una sesión',
    body: 'Mira cómo queda lo que recibes por ella.',
  },
  refundFailed: {
    title: 'Tu reembolso se retrasó',
    body: 'No pudimos devolverlo a tu tarjeta. Te lo seguimos debiendo.',
  },
  reminderDay: {title: 'Recordatorio de tu sesión', body: 'Es el {when}.'},
  reminderSoon: {
    title: 'Tu sesión está por empezar',
    body: 'Ya puedes entrar. Es el {when}.',
  },
  awaited: {
    title: 'Te esperan en la sala',
    body: 'La otra persona ya entró a tu sesión.',
  },
  message: {
    title: 'Tienes un mensaje nuevo',
    body: 'Abre la conversación para leerlo.',
  },
  profileApproved: {
    title: 'Verificamos tus credenciales',
    body: 'La revisión terminó y todo está en orden.',
  },
  profileRejected: {
    title: 'Tu perfil necesita cambios',
    body: 'Mira qué falta y envíalo de nuevo.',
  },
  profileSuspended: {
    title: 'Tu perfil dejó de mostrarse',
    body: 'En Inicio puedes ver el motivo y qué cambia.',
  },
  profileReinstated: {
    title: 'Tu perfil vuelve a mostrarse',
    body: 'Ya pueden escribirte y reservar contigo otra vez.',
  },
  lowAvailability: {
    title: 'Te quedaste sin horas libres',
    body: 'Nadie puede reservar contigo en los próximos {days} días. Abre más horas si quieres.',
  },
  moved: {title: 'Tu sesión cambió de hora', body: 'Ahora es el {when}.'},
  timeProposed: {
    title: 'Te proponen otra hora',
    body: 'Sería el {when}. Acéptala o cancela sin costo.',
  },
  keepAsked: {
    title: 'Te piden mantener una hora',
    body: 'Prefieren que la sesión siga siendo el {when}. Mira si puedes.',
  },
  timeKept: {
    title: 'Tu sesión sigue a su hora',
    body: 'Ya no hace falta cambiarla. Es el {when}.',
  },
  sessionOffered: {
    title: 'Te ofrecen una sesión',
    body: 'Sería el {when}. Mírala y decide.',
  },
  offerLapsed: {
    title: 'Una sesión ofrecida ya no sigue en pie',
    body: 'Iba a ser el {when}.',
  },
  planProposed: {
    title: 'Te proponen una hora fija',
    body: 'Empezaría el {when}. Mira el plan y decide.',
  },
  planAccepted: {title: 'Aceptaron tu plan', body: 'Empieza el {when}.'},
  planLapsed: {
    title: 'Una propuesta de plan quedó sin efecto',
    body: 'Iba a empezar el {when}. Sus horas quedaron libres.',
  },
  planEnded: {
    title: 'Un plan terminó',
    body: 'Sus horas sin pagar quedaron libres.',
  },
  planSkipped: {
    title: 'Una semana sin sesión',
    body: 'No habrá sesión el {when}. El plan continúa: revisa sus fechas.',
  },
  planLastSkipped: {
    title: 'Un plan terminó',
    body: 'No habrá sesión el {when}, y al plan no le quedan más fechas.',
  },
  planPaymentDue: {
    title: 'Paga tu próxima sesión',
    body: 'Es el {when}. Te guardamos la hora hasta un día antes.',
  },
  planChargeComing: {
    title: 'Tu próxima sesión se pagará sola',
    body: 'La cobraremos a tu tarjeta el {when}. Hasta entonces puedes saltarla o desactivar el pago automático.',
  },
  planChargeFailed: {
    title: 'No pudimos cobrar tu próxima sesión',
    body: 'Es el {when}. Págala en la app: te guardamos la hora hasta un día antes.',
  },
  planChargeNeedsApproval: {
    title: 'Tu banco pide que confirmes un pago',
    body: 'Tu sesión es el {when}. Págala en la app: te guardamos la hora hasta un día antes.',
  },
  planHourReleased: {
    title: 'Se liberó una hora sin pagar',
    body: 'No habrá sesión el {when}.',
  },
  planClockChange: {
    title: 'El cambio de hora mueve tus sesiones',
    body: 'La próxima será el {when}.',
  },
  hourOpened: {
    title: 'Se abrió una hora',
    body: 'El perfil que esperabas ya tiene horas libres. Son para quien reserve primero.',
  },
  caseAsked: {
    title: 'El equipo de Amaina te escribió',
    body: 'Lee su mensaje en Ayuda. Puedes responder ahí.',
  },
  caseReplied: {
    title: 'El equipo de Amaina te respondió',
    body: 'Lee su respuesta en Ayuda.',
  },
  caseClosed: {title: 'Cerramos un caso', body: 'Mira en Ayuda cómo terminó.'},
  payoutBounced: {
    title: 'El banco devolvió una transferencia',
    body: 'Revisa y guarda tu cuenta bancaria para que la enviemos de nuevo.',
  },
  payoutAccountNeeded: {
    title: 'No pudimos enviarte tus ingresos',
    body: 'Falta una cuenta bancaria válida. Guárdala e irán en la próxima transferencia.',
  },
  invitationAccepted: {
    title: 'Aceptaron tu invitación',
    body: 'Ya pueden escribirse, y puede reservar contigo.',
  },
  tasksChanged: {
    title: 'Hay novedades para ti',
    body: 'Ábrelas en Amaina cuando tengas un momento.',
  },
  taskReminder: {
    title: 'Un momento para ti',
    body: 'Si te viene bien, hay algo para ti en Amaina. Sin prisa.',
  },
  summaryShared: {
    title: 'Compartieron algo contigo',
    body: 'Ábrelo en Amaina para verlo.',
  },
  therapistUnavailable: {
    title: 'Alguien con quien hablabas ya no está disponible',
    body: 'Te contamos qué sigue y te ayudamos a encontrar a otra persona.',
  },
};
