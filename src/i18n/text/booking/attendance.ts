export const es = {
  title: 'Asistencia',
  present: 'Entró: {{time}} · {{length}}',
  absent: 'No entró',
  call: 'Llamada',
  neverConnected: 'No conectó',
  minutes: '{{minutes}} min',
  underAMinute: 'Menos de 1 min',
  rule_free:
    'Una sesión cuenta como realizada si la llamada dura {{meeting}} minutos.',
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
  rule_free: 'A session counts as held if the call lasts {{meeting}} minutes.',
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
  rule_free:
    'Uma sessão conta como realizada se a chamada dura {{meeting}} minutos.',
  rule: 'Uma sessão é cobrada se a chamada dura {{meeting}} minutos, ou se quem atende espera {{wait}} dos primeiros {{grace}} e a outra pessoa não.',
};
