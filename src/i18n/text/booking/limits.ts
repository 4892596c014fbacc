import {
  FIRST_MEETING_DAYS,
  MOST_FIRST_MEETINGS,
} from '../../../../domain/booking/firstMeeting';
import {
  CANCELLATION_DAYS,
  MOST_FREE_CANCELLATIONS,
  MOST_HOLDS_A_DAY,
  MOST_HOLDS_OF_SLOT_A_DAY,
  MOST_OPEN_SESSIONS,
  MOST_PROPOSALS_A_WEEK,
  MOST_PROPOSALS_OF_SESSION,
  MOST_RESCHEDULES,
} from '../../../../domain/booking/limits';

export const es = {
  slot: {
    session: 'Ya tienes sesión',
    hold: 'Ya la apartaste',
    planHour: 'Hora de tu plan',
  },
  clash: {
    session: 'Se cruza con tu sesión del {{date}}, {{time}}.',
    hold: 'Se cruza con la hora que apartaste para el {{date}}, {{time}}.',
    planHour: 'Se cruza con la hora de tu plan del {{date}}, {{time}}.',
    open: 'Verla',
    dates:
      'Ya tienes esa hora ocupada ({{dates}}). Libérala para aceptar el plan, o pídele otra a {{name}}, que no ve tus otras sesiones.',
  },
  refusals: {
    blockedByTherapist:
      'Esta persona no acepta nuevas reservas tuyas. Puedes buscar a alguien más.',
    tooManyFirstMeetings: `Ya reservaste ${MOST_FIRST_MEETINGS} primeros encuentros gratis en ${FIRST_MEETING_DAYS} días, que es el máximo. Puedes reservar una sesión.`,
    tooManySessions: `Ya tienes ${MOST_OPEN_SESSIONS} sesiones por delante, que es el máximo. Podrás reservar otra después de la próxima.`,
    tooManyCancellations: `Cancelaste ${MOST_FREE_CANCELLATIONS} sesiones en los últimos ${CANCELLATION_DAYS} días, que es el máximo. Podrás reservar otra a los ${CANCELLATION_DAYS} días de la primera cancelación. Tus sesiones, planes y reembolsos no cambian.`,
    tooManyHoldsOfSlot: `Apartaste esta hora ${MOST_HOLDS_OF_SLOT_A_DAY} veces en un día, que es el máximo. Elige otra, o vuelve mañana.`,
    tooManyHolds: `Apartaste ${MOST_HOLDS_A_DAY} horas en un día, que es el máximo. Podrás reservar mañana.`,
    tooManyMoves: `Una sesión puede cambiar de hora hasta ${MOST_RESCHEDULES} veces. Si esta hora no te sirve, cancélala y reserva otra.`,
    tooManyProposalsOfSession: `Ya propusiste ${MOST_PROPOSALS_OF_SESSION} horas para esta sesión, que es el máximo. Si no puedes darla, cancélala: no le costará nada.`,
    tooManyProposals: `Ya le propusiste ${MOST_PROPOSALS_A_WEEK} horas a esta persona en 7 días, que es el máximo. Si no puedes dar la sesión, cancélala: no le costará nada.`,
  },
};

export const en: typeof es = {
  slot: {
    session: 'You have a session',
    hold: 'You are holding it',
    planHour: 'Your plan’s hour',
  },
  clash: {
    session: 'It clashes with your session on {{date}}, {{time}}.',
    hold: 'It clashes with the slot you are holding on {{date}}, {{time}}.',
    planHour: 'It clashes with your plan’s hour on {{date}}, {{time}}.',
    open: 'See it',
    dates:
      'You already have that hour taken on {{dates}}. Free it to accept the plan, or ask for another. {{name}} can’t see your other sessions.',
  },
  refusals: {
    blockedByTherapist:
      'This therapist isn’t taking new bookings from you. You can look for someone else.',
    tooManyFirstMeetings: `You have booked ${MOST_FIRST_MEETINGS} free first meetings in ${FIRST_MEETING_DAYS} days, which is the limit. You can book a session.`,
    tooManySessions: `You have ${MOST_OPEN_SESSIONS} sessions coming up, which is the limit. You can book another after your next one.`,
    tooManyCancellations: `You have cancelled ${MOST_FREE_CANCELLATIONS} sessions in the last ${CANCELLATION_DAYS} days, which is the limit. You can book again ${CANCELLATION_DAYS} days after the first of those cancellations. Your sessions, plans and refunds stay as they are.`,
    tooManyHoldsOfSlot: `You have held this slot ${MOST_HOLDS_OF_SLOT_A_DAY} times in a day, which is the limit. Choose another, or come back tomorrow.`,
    tooManyHolds: `You have held ${MOST_HOLDS_A_DAY} slots in a day, which is the limit. You can book again tomorrow.`,
    tooManyMoves: `A session can move up to ${MOST_RESCHEDULES} times. If this time doesn’t suit you, cancel it and book another.`,
    tooManyProposalsOfSession: `You have proposed ${MOST_PROPOSALS_OF_SESSION} new times for this session, which is the limit. If you can’t make it, cancel it: it costs them nothing.`,
    tooManyProposals: `You have proposed ${MOST_PROPOSALS_A_WEEK} new times to this person in 7 days, which is the limit. If you can’t make the session, cancel it: it costs them nothing.`,
  },
};

export const pt: typeof es = {
  slot: {
    session: 'Você já tem sessão',
    hold: 'Você já o segurou',
    planHour: 'Horário do seu plano',
  },
  clash: {
    session: 'Coincide com sua sessão de {{date}}, {{time}}.',
    hold: 'Coincide com o horário que você segurou para {{date}}, {{time}}.',
    planHour: 'Coincide com o horário do seu plano de {{date}}, {{time}}.',
    open: 'Ver',
    dates:
      'Você já tem esse horário ocupado ({{dates}}). Libere-o para aceitar o plano, ou peça outro a {{name}}, que não vê suas outras sessões.',
  },
  refusals: {
    blockedByTherapist:
      'Esta pessoa não aceita novas reservas suas. Você pode procurar outra.',
    tooManyFirstMeetings: `Você já reservou ${MOST_FIRST_MEETINGS} primeiros encontros grátis em ${FIRST_MEETING_DAYS} dias, que é o limite. Você pode reservar uma sessão.`,
    tooManySessions: `Você já tem ${MOST_OPEN_SESSIONS} sessões pela frente, que é o limite. Poderá reservar outra depois da próxima.`,
    tooManyCancellations: `Você cancelou ${MOST_FREE_CANCELLATIONS} sessões nos últimos ${CANCELLATION_DAYS} dias, que é o limite. Poderá reservar outra ${CANCELLATION_DAYS} dias depois do primeiro cancelamento. Suas sessões, planos e reembolsos não mudam.`,
    tooManyHoldsOfSlot: `Você segurou este horário ${MOST_HOLDS_OF_SLOT_A_DAY} vezes em um dia, que é o limite. Escolha outro, ou volte amanhã.`,
    tooManyHolds: `Você segurou ${MOST_HOLDS_A_DAY} horários em um dia, que é o limite. Poderá reservar amanhã.`,
    tooManyMoves: `Uma sessão pode mudar de horário até ${MOST_RESCHEDULES} vezes. Se este horário não serve, cancele e reserve outra.`,
    tooManyProposalsOfSession: `Você já propôs ${MOST_PROPOSALS_OF_SESSION} horários para esta sessão, que é o limite. Se não puder atender, cancele: não custará nada à pessoa.`,
    tooManyProposals: `Você já propôs ${MOST_PROPOSALS_A_WEEK} horários a esta pessoa em 7 dias, que é o limite. Se não puder atender, cancele a sessão: não custará nada a ela.`,
  },
};
