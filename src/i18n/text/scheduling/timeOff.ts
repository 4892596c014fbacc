import {AWAY_NOTE_MAX} from '../../../../domain/scheduling/availability';

export const es = {
  title: 'Días libres',
  action: 'Tomar días libres',
  note: 'Nota para tus pacientes (opcional)',
  noteHint:
    'La leen todos tus pacientes, en tu perfil y en la conversación. El resto solo ve las fechas.',
  noteTooLong: `Caben ${AWAY_NOTE_MAX} caracteres.`,
  inside: 'Lo que tienes esos días',
  nothing: 'No tienes nada reservado esos días.',
  sessions: {
    propose: 'Proponer otras horas',
    proposeText: 'Cada paciente acepta, elige otra o cancela sin costo.',
    proposeWarning:
      'No encontramos otra hora que proponer. Se devuelve todo lo pagado, y no se puede deshacer.',
    cancel: 'Cancelar las sesiones',
    cancelText: 'Se devuelve todo lo pagado.',
    cancelWarning: 'Se devuelve todo lo pagado, y no se puede deshacer.',
  },
  steps: {
    propose: 'Se le propone el {{when}}',
    awaitAnswer: 'Ya le propusiste el {{when}}, y falta su respuesta',
    cancel: 'Se cancela y se reembolsa',
    cancel_free: 'Se cancela',
    skip: 'Su plan salta esta fecha, y la repone al final si hay sitio',
    withdrawTime: 'Se retira esta hora propuesta: la sesión conserva la suya',
    withdrawOffer: 'Se retira la sesión ofrecida',
    withdrawPlan: 'Se retira todo el plan propuesto. Podrás enviarlo de nuevo',
  },
  take: 'Guardar los días libres',
  takeAndTell: 'Guardar y avisar a mis pacientes',
  cancelling_one: '¿Cancelar {{count}} sesión?',
  cancelling_other: '¿Cancelar {{count}} sesiones?',
  confirm: 'Sí, cancelar y guardar',
  done: 'Tus días libres están guardados',
  away: {
    day: '{{name}} no atiende el {{from}}',
    days: '{{name}} no atiende del {{from}} al {{to}}',
    read: 'Leer su nota',
    withNote: '{{dates}}: «{{note}}»',
  },
  refusals: {
    timeOffChanged:
      'Tu agenda acaba de cambiar y no guardamos nada. Revisa la lista y confirma de nuevo.',
    tooMuchTimeOff:
      'Ya no caben más días libres ni cambios. Quita algunos en tu horario.',
  },
};

export const en: typeof es = {
  title: 'Time off',
  action: 'Take time off',
  note: 'Note for your patients (optional)',
  noteHint:
    'All your patients can read it, on your profile and in your conversation. Others see only the dates.',
  noteTooLong: `There is room for ${AWAY_NOTE_MAX} characters.`,
  inside: 'What falls on those days',
  nothing: 'Nothing is booked on those days.',
  sessions: {
    propose: 'Propose new times',
    proposeText: 'Each patient accepts, picks another or cancels at no cost.',
    proposeWarning:
      'We found no other time to propose. All that was paid is refunded, and it can’t be undone.',
    cancel: 'Cancel the sessions',
    cancelText: 'All that was paid is refunded.',
    cancelWarning: 'All that was paid is refunded, and it can’t be undone.',
  },
  steps: {
    propose: 'They are offered {{when}}',
    awaitAnswer: 'You already proposed {{when}}, and they have yet to answer',
    cancel: 'Cancelled and refunded',
    cancel_free: 'Cancelled',
    skip: 'Their plan skips this date, and makes it up at the end if there is room',
    withdrawTime: 'This proposed time is withdrawn: the session keeps its own',
    withdrawOffer: 'The offered session is withdrawn',
    withdrawPlan: 'The whole proposed plan is withdrawn. You can send it again',
  },
  take: 'Save the time off',
  takeAndTell: 'Save and tell my patients',
  cancelling_one: 'Cancel {{count}} session?',
  cancelling_other: 'Cancel {{count}} sessions?',
  confirm: 'Yes, cancel and save',
  done: 'Your time off is saved',
  away: {
    day: '{{name}} is away on {{from}}',
    days: '{{name}} is away from {{from}} to {{to}}',
    read: 'Read their note',
    withNote: '{{dates}}: “{{note}}”',
  },
  refusals: {
    timeOffChanged:
      'Your agenda has just changed, and nothing was saved. Check the list and confirm again.',
    tooMuchTimeOff:
      'There is no room for more days off or changes. Remove some in your hours.',
  },
};

export const pt: typeof es = {
  title: 'Folga',
  action: 'Tirar folga',
  note: 'Recado para seus pacientes (opcional)',
  noteHint:
    'Todos os seus pacientes podem ler, no seu perfil e na conversa. As outras pessoas só veem as datas.',
  noteTooLong: `Cabem ${AWAY_NOTE_MAX} caracteres.`,
  inside: 'O que você tem nesses dias',
  nothing: 'Você não tem nada reservado nesses dias.',
  sessions: {
    propose: 'Propor outros horários',
    proposeText: 'Cada paciente aceita, escolhe outro ou cancela sem custo.',
    proposeWarning:
      'Não encontramos outro horário para propor. Tudo o que foi pago é devolvido, e não dá para desfazer.',
    cancel: 'Cancelar as sessões',
    cancelText: 'Tudo o que foi pago é devolvido.',
    cancelWarning: 'Tudo o que foi pago é devolvido, e não dá para desfazer.',
  },
  steps: {
    propose: 'Proposta: {{when}}',
    awaitAnswer: 'Você já propôs {{when}}, e falta a resposta',
    cancel: 'É cancelada e reembolsada',
    cancel_free: 'É cancelada',
    skip: 'O plano pula esta data e a repõe no final, se houver vaga',
    withdrawTime: 'Este horário proposto é retirado: a sessão mantém o dela',
    withdrawOffer: 'A sessão oferecida é retirada',
    withdrawPlan:
      'Todo o plano proposto é retirado. Você poderá enviá-lo de novo',
  },
  take: 'Salvar a folga',
  takeAndTell: 'Salvar e avisar meus pacientes',
  cancelling_one: 'Cancelar {{count}} sessão?',
  cancelling_other: 'Cancelar {{count}} sessões?',
  confirm: 'Sim, cancelar e salvar',
  done: 'Sua folga está salva',
  away: {
    day: '{{name}} não atende em {{from}}',
    days: '{{name}} não atende de {{from}} a {{to}}',
    read: 'Ler o recado',
    withNote: '{{dates}}: “{{note}}”',
  },
  refusals: {
    timeOffChanged:
      'Sua agenda acabou de mudar e nada foi salvo. Confira a lista e confirme de novo.',
    tooMuchTimeOff:
      'Não cabem mais folgas nem mudanças. Remova algumas nos seus horários.',
  },
};
