export const es = {
  title: 'Asistencia',
  present: 'Entró: {{time}} · {{length}}',
  absent: 'No entró',
  call: 'Llamada',
  neverConnected: 'No conectó',
  minutes: '{{minutes}} min',
  underAMinute: 'Menos de 1 min',
  advice: {
    stayForRefund:
      'Espera hasta las {{time}}. Si aun así no llegan a hablar {{minutes}} minutos, la sesión se reembolsa por completo.',
    stayToEarn:
      'Espera hasta las {{time}}. Si {{name}} no viene, podrás salir y cobrarás la sesión.',
    refunded:
      'No hace falta que esperes más. Si no llegan a hablar {{minutes}} minutos, la sesión se reembolsa por completo.',
    earned:
      'No hace falta que esperes más. Si {{name}} no viene, cobrarás la sesión.',
    charged:
      '{{name}} te esperó al inicio, así que la sesión se cobra aunque no vuelva.',
    returnOrPay:
      'Aún no han hablado {{minutes}} minutos. Si no vuelves y {{name}} te espera, la sesión puede cobrarse.',
    returnOrRefund:
      'Aún no han hablado {{minutes}} minutos. Si no vuelves, la sesión se reembolsa.',
  },
  rule: 'Una sesión se cobra si la llamada dura {{meeting}} minutos, o si quien atiende espera {{wait}} de los primeros {{grace}} y su paciente no.',
};

export const en: typeof es = {
  title: 'Attendance',
  present: 'Joined {{time}} · {{length}}',
  absent: 'Didn’t join',
  call: 'Call',
  neverConnected: 'Never connected',
  minutes: '{{minutes}} min',
  underAMinute: 'Under 1 min',
  advice: {
    stayForRefund:
      'Wait until {{time}}. If you still don’t get {{minutes}} minutes together, the session is refunded in full.',
    stayToEarn:
      'Wait until {{time}}. If {{name}} doesn’t come, you can leave and will be paid.',
    refunded:
      'You needn’t wait any longer. Unless you get {{minutes}} minutes together, the session is refunded in full.',
    earned:
      'You needn’t wait any longer. If {{name}} doesn’t come, you will be paid.',
    charged:
      '{{name}} waited for you at the start, so the session is charged even if they don’t come back.',
    returnOrPay:
      'You haven’t had {{minutes}} minutes together yet. If you don’t go back and {{name}} waits, the session may be charged.',
    returnOrRefund:
      'You haven’t had {{minutes}} minutes together yet. If you don’t go back, the session is refunded.',
  },
  rule: 'A session is charged if the call lasts {{meeting}} minutes, or if the therapist waits {{wait}} of the first {{grace}} and the patient doesn’t.',
};

export const pt: typeof es = {
  title: 'Presença',
  present: 'Entrou: {{time}} · {{length}}',
  absent: 'Não entrou',
  call: 'Chamada',
  neverConnected: 'Não conectou',
  minutes: '{{minutes}} min',
  underAMinute: 'Menos de 1 min',
  advice: {
    stayForRefund:
      'Espere até {{time}}. Se mesmo assim vocês não conversarem por {{minutes}} minutos, a sessão é reembolsada por inteiro.',
    stayToEarn:
      'Espere até {{time}}. Se {{name}} não vier, você pode sair e recebe pela sessão.',
    refunded:
      'Não precisa esperar mais. Se vocês não conversarem por {{minutes}} minutos, a sessão é reembolsada por inteiro.',
    earned:
      'Não precisa esperar mais. Se {{name}} não vier, você recebe pela sessão.',
    charged:
      '{{name}} esperou por você no início, então a sessão é cobrada mesmo que não volte.',
    returnOrPay:
      'Vocês ainda não conversaram por {{minutes}} minutos. Se você não voltar e {{name}} esperar, a sessão pode ser cobrada.',
    returnOrRefund:
      'Vocês ainda não conversaram por {{minutes}} minutos. Se você não voltar, a sessão é reembolsada.',
  },
  rule: 'Uma sessão é cobrada se a chamada dura {{meeting}} minutos, ou se quem atende espera {{wait}} dos primeiros {{grace}} e a outra pessoa não.',
};
