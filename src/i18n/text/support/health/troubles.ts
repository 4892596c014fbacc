import {ADVICE} from '../../../../../domain/support/health/advice';

export const es = {
  failing: {
    title: 'Un proceso sigue fallando',
    remedy:
      'Busca su nombre en Cloud Logging. El manual de operación explica cada error.',
  },
  stopped: {
    title: 'Un proceso se detuvo',
    remedy:
      'Comprueba en Cloud Scheduler que no esté en pausa y que la facturación siga activa.',
  },
  neverRan: {
    title: 'Un proceso nunca se ejecutó',
    remedy: 'Despliega de nuevo las funciones y búscalo en Cloud Scheduler.',
  },
  mail: {
    title: 'El correo no está saliendo',
    remedy:
      'Los códigos de acceso también pueden fallar. Ejecuta «doctor» y revisa la cuota de envío.',
  },
  refunds: {
    title: 'Falló un reembolso',
    remedy:
      'Alguien sigue sin su dinero. Reinténtalo desde su caso. Si no tiene, ejecuta «failed-refunds».',
  },
  cases: {
    title: 'Un caso lleva más de {{days}} días abierto',
    remedy:
      'Respóndelo o decídelo. Puede estar reteniendo el pago de una sesión.',
  },
  applicants: {
    title: 'Una solicitud lleva más de {{days}} días esperando',
    remedy: 'Pide al equipo de verificación que revise la cola.',
  },
  rates: {
    title: 'Hay que actualizar los tipos de cambio',
    remedy:
      'Ejecuta «set-rates» para que cada paciente siga viendo los precios en su moneda.',
  },
};

export const en: typeof es = ADVICE;

export const pt: typeof es = {
  failing: {
    title: 'Um processo continua falhando',
    remedy:
      'Procure o nome dele no Cloud Logging. O manual de operação explica cada erro.',
  },
  stopped: {
    title: 'Um processo parou',
    remedy:
      'Confira no Cloud Scheduler se ele não está pausado e se o faturamento segue ativo.',
  },
  neverRan: {
    title: 'Um processo nunca rodou',
    remedy: 'Implante as funções de novo e procure por ele no Cloud Scheduler.',
  },
  mail: {
    title: 'Os e-mails não estão saindo',
    remedy:
      'Os códigos de acesso também podem falhar. Rode “doctor” e confira a cota de envio.',
  },
  refunds: {
    title: 'Um reembolso falhou',
    remedy:
      'Alguém continua sem o dinheiro. Tente de novo pelo caso. Se não houver, rode “failed-refunds”.',
  },
  cases: {
    title: 'Um caso está aberto há mais de {{days}} dias',
    remedy:
      'Responda ou decida. Ele pode estar retendo o repasse de uma sessão.',
  },
  applicants: {
    title: 'Um cadastro espera há mais de {{days}} dias',
    remedy: 'Peça à equipe de verificação que revise a fila.',
  },
  rates: {
    title: 'É preciso atualizar o câmbio',
    remedy:
      'Rode “set-rates” para que cada paciente continue vendo os preços na própria moeda.',
  },
};
