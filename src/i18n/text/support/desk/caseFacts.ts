export const es = {
  session: 'La sesión',
  endings: {
    coming: 'Aún no ha terminado.',
    met: 'La llamada duró lo suficiente para contar como realizada.',
    callFailed: 'Ambas partes estuvieron en la sala, pero la llamada falló.',
    patientMissed:
      'Quien atiende esperó, y su paciente no llegó o no esperó lo suficiente.',
    neverMet: 'No llegaron a tener la sesión.',
    bothMissed: 'Nadie esperó lo suficiente en la sala.',
    notAgreed: 'Se propuso otra hora y no hubo acuerdo.',
  },
  cancelledBy: {
    patient: 'La canceló quien reservó: {{when}}.',
    therapist: 'La canceló quien atiende: {{when}}.',
    processor: 'Se canceló porque el pago se devolvió o se disputó: {{when}}.',
    operator:
      'La canceló Amaina porque quien atiende dejó de estar disponible: {{when}}.',
  },
  visits: 'Entradas y salidas',
  payment: 'El pago',
  notCharged: 'No se cobró nada por esta sesión.',
  chargedBack: 'Devuelto por el banco',
  processorRef: 'En el procesador',
  share: 'Parte de quien atiende',
  payableAt: 'Se libera',
  noTransfers: 'Aún no tiene transferencias.',
  accountProblems: {
    missing: 'No ha indicado una cuenta bancaria.',
    bounced: 'El banco rechazó su cuenta, y no ha guardado otra.',
    invalid: 'A su cuenta bancaria le falta un dato o tiene un error.',
    unreadable: 'No podemos leer su cuenta bancaria: debe guardarla de nuevo.',
    notServed: 'No podemos transferir al país de su banco.',
  },
  otherCases: 'Otros casos',
  noOtherCases: 'No hay otros casos.',
};

export const en: typeof es = {
  session: 'The session',
  endings: {
    coming: 'It hasn’t ended yet.',
    met: 'The call lasted long enough to count as held.',
    callFailed: 'Both were in the room, but the call failed.',
    patientMissed:
      'The therapist waited, and the patient didn’t come or didn’t stay long enough.',
    neverMet: 'They never got to have the session.',
    bothMissed: 'Nobody waited long enough in the room.',
    notAgreed: 'Another time was proposed, and none was agreed.',
  },
  cancelledBy: {
    patient: 'The patient cancelled it: {{when}}.',
    therapist: 'The therapist cancelled it: {{when}}.',
    processor:
      'It was cancelled because the payment was returned or disputed: {{when}}.',
    operator:
      'Amaina cancelled it because the therapist was no longer available: {{when}}.',
  },
  visits: 'Comings and goings',
  payment: 'The payment',
  notCharged: 'Nothing was charged for this session.',
  chargedBack: 'Charged back',
  processorRef: 'At the processor',
  share: 'Therapist’s share',
  payableAt: 'Payable from',
  noTransfers: 'No transfers yet.',
  accountProblems: {
    missing: 'They have given no bank account.',
    bounced: 'The bank refused their account, and they haven’t saved another.',
    invalid: 'Their bank account lacks a detail or has a mistake.',
    unreadable: 'We can’t read their bank account: they must save it again.',
    notServed: 'We can’t transfer to their bank’s country.',
  },
  otherCases: 'Other cases',
  noOtherCases: 'There are no other cases.',
};

export const pt: typeof es = {
  session: 'A sessão',
  endings: {
    coming: 'Ainda não terminou.',
    met: 'A chamada durou o bastante para contar como realizada.',
    callFailed: 'As duas partes estiveram na sala, mas a chamada falhou.',
    patientMissed:
      'Quem atende esperou, e quem reservou não veio ou não esperou o bastante.',
    neverMet: 'A sessão não chegou a acontecer.',
    bothMissed: 'Ninguém esperou o bastante na sala.',
    notAgreed: 'Outro horário foi proposto, e não houve acordo.',
  },
  cancelledBy: {
    patient: 'Cancelada por quem reservou: {{when}}.',
    therapist: 'Cancelada por quem atende: {{when}}.',
    processor:
      'Cancelada porque o pagamento foi devolvido ou contestado: {{when}}.',
    operator:
      'Cancelada pela Amaina porque quem atende deixou de estar disponível: {{when}}.',
  },
  visits: 'Entradas e saídas',
  payment: 'O pagamento',
  notCharged: 'Nada foi cobrado por esta sessão.',
  chargedBack: 'Devolvido pelo banco',
  processorRef: 'No processador',
  share: 'Parte de quem atende',
  payableAt: 'Liberada em',
  noTransfers: 'Ainda não há transferências.',
  accountProblems: {
    missing: 'Não informou uma conta bancária.',
    bounced: 'O banco recusou a conta, e não foi salva outra.',
    invalid: 'Falta um dado na conta bancária, ou há um erro.',
    unreadable:
      'Não conseguimos ler a conta bancária: é preciso salvá-la de novo.',
    notServed: 'Não podemos transferir para o país do banco.',
  },
  otherCases: 'Outros casos',
  noOtherCases: 'Não há outros casos.',
};
