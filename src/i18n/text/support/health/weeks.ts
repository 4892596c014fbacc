export const es = {
  title: 'Por semana',
  underWay: 'Semana en curso',
  earlier: 'Semana anterior',
  later: 'Semana siguiente',
  chart: 'Cifra del gráfico',
  weekByWeek: '{{figure}}, semana a semana',
  uncounted: 'Esta semana aún no se ha contado',
  uncountedText: 'Las cifras se calculan cada hora.',
  counted:
    'Calculado el {{date}}, {{time}}. Las semanas van de lunes a domingo, en UTC.',
  figures: {
    signUps: {
      name: 'Registros',
      meaning:
        'Cuentas nuevas de pacientes ({{patients}}) y terapeutas ({{therapists}}).',
    },
    firstBookings: {
      name: 'Primeras reservas',
      meaning: 'Pacientes que reservaron por primera vez, pagando o gratis.',
    },
    sessionsHeld: {
      name: 'Sesiones realizadas',
      meaning: 'Con al menos 10 minutos de conexión, incluidas las gratuitas.',
    },
    failedShare: {
      name: 'Llamadas fallidas',
      meaning:
        'Ambas partes entraron y no lograron conectar: {{failed}} de {{calls}}.',
    },
    patientsBack: {
      name: 'Pacientes que volvieron',
      meaning:
        'De quienes tuvieron sesión ({{seen}}), quienes ya habían tenido otra en una semana anterior.',
    },
  },
  money: {
    title: 'Dinero',
    meaning:
      'Lo cobrado esa semana y lo que pasó después con ello, antes de las comisiones del procesador.',
    none: 'No hay cobros en esa semana.',
    payments_one: '{{count}} pago',
    payments_other: '{{count}} pagos',
    test: 'Dinero de prueba',
    charged: 'Cobrado',
    returned: 'Reembolsos y disputas',
    shares: 'Parte de terapeutas',
    covered: 'Cubierto por Amaina',
    left: 'Nos queda',
  },
};

export const en: typeof es = {
  title: 'By week',
  underWay: 'This week so far',
  earlier: 'Earlier week',
  later: 'Later week',
  chart: 'Figure to chart',
  weekByWeek: '{{figure}}, week by week',
  uncounted: 'This week has not been counted yet',
  uncountedText: 'The figures are counted every hour.',
  counted:
    'Counted on {{date}}, {{time}}. Weeks run from Monday to Sunday, in UTC.',
  figures: {
    signUps: {
      name: 'Sign-ups',
      meaning:
        'New accounts of patients ({{patients}}) and therapists ({{therapists}}).',
    },
    firstBookings: {
      name: 'First bookings',
      meaning: 'Patients who booked for the first time, paid or free.',
    },
    sessionsHeld: {
      name: 'Sessions held',
      meaning: 'Connected for at least 10 minutes, free ones included.',
    },
    failedShare: {
      name: 'Failed calls',
      meaning:
        'Both were there and could not connect: {{failed}} of {{calls}}.',
    },
    patientsBack: {
      name: 'Patients who came back',
      meaning:
        'Of those who had a session ({{seen}}), those who had one in an earlier week too.',
    },
  },
  money: {
    title: 'Money',
    meaning:
      'What was charged that week and what has become of it since, before the processor’s fees.',
    none: 'Nothing was charged that week.',
    payments_one: '{{count}} payment',
    payments_other: '{{count}} payments',
    test: 'Test money',
    charged: 'Charged',
    returned: 'Refunds and disputes',
    shares: 'Therapists’ shares',
    covered: 'Covered by Amaina',
    left: 'Left to us',
  },
};

export const pt: typeof es = {
  title: 'Por semana',
  underWay: 'Semana em andamento',
  earlier: 'Semana anterior',
  later: 'Semana seguinte',
  chart: 'Número do gráfico',
  weekByWeek: '{{figure}}, semana a semana',
  uncounted: 'Esta semana ainda não foi contada',
  uncountedText: 'Os números são calculados a cada hora.',
  counted:
    'Calculado em {{date}}, {{time}}. As semanas vão de segunda a domingo, em UTC.',
  figures: {
    signUps: {
      name: 'Cadastros',
      meaning:
        'Contas novas de pacientes ({{patients}}) e terapeutas ({{therapists}}).',
    },
    firstBookings: {
      name: 'Primeiras reservas',
      meaning:
        'Pacientes que reservaram pela primeira vez, pagando ou de graça.',
    },
    sessionsHeld: {
      name: 'Sessões realizadas',
      meaning: 'Com pelo menos 10 minutos de conexão, incluindo as gratuitas.',
    },
    failedShare: {
      name: 'Chamadas com falha',
      meaning:
        'Os dois lados entraram e não conseguiram conectar: {{failed}} de {{calls}}.',
    },
    patientsBack: {
      name: 'Pacientes que voltaram',
      meaning:
        'De quem teve sessão ({{seen}}), quem já tinha tido outra em uma semana anterior.',
    },
  },
  money: {
    title: 'Dinheiro',
    meaning:
      'O que foi cobrado na semana e o que aconteceu depois com o valor, antes das taxas do processador.',
    none: 'Não há cobranças nessa semana.',
    payments_one: '{{count}} pagamento',
    payments_other: '{{count}} pagamentos',
    test: 'Dinheiro de teste',
    charged: 'Cobrado',
    returned: 'Reembolsos e disputas',
    shares: 'Parte de terapeutas',
    covered: 'Coberto pela Amaina',
    left: 'Fica para nós',
  },
};
