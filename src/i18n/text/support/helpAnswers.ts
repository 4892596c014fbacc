export const es = {
  charge: {
    question: '¿Cuándo se me cobra?',
    answer:
      'Al reservar, con tarjeta. Si el pago no se completa, no se cobra nada. En un plan, cada sesión se paga por separado.',
  },
  receipt: {
    question: '¿Dónde está mi recibo?',
    answer:
      'Te llega por correo. En la página de la sesión también puedes crear un PDF para tu seguro.',
  },
  refund: {
    question: '¿Cuánto tarda un reembolso?',
    answer:
      'Vuelve a la tarjeta con la que pagaste. Tu banco puede tardar de 5 a 10 días hábiles en mostrarlo. Si pasan más, escríbenos.',
  },
  payout: {
    question: '¿Cuándo me pagan?',
    answer:
      'Por transferencia, a la cuenta que guardes en Ingresos. Tu parte espera un tiempo tras cada sesión, y mientras haya un caso abierto sobre ella. Ingresos muestra qué está retenido y por qué.',
  },
  bounced: {
    question: 'El banco devolvió una transferencia',
    answer:
      'El dinero sigue siendo tuyo. Revisa y guarda tu cuenta en Ingresos, y saldrá en la siguiente.',
  },
  cancel: {
    question: '¿Puedo cancelar o cambiar la hora?',
    answer:
      'Sí, desde la página de la sesión. Hasta {{cancelHours}} horas antes puedes moverla, o cancelarla con reembolso total. Más tarde no suele haber reembolso: siempre verás cuánto vuelve antes de confirmar.',
  },
  therapistCancels: {
    question: '¿Y si cancela mi terapeuta?',
    answer:
      'Te devolvemos todo, sin importar cuándo. Si te propone otra hora y no te sirve, también.',
  },
  cancelAsTherapist: {
    question: '¿Puedo cancelar o cambiar la hora?',
    answer:
      'Sí, desde la página de la sesión. Si cancelas, devolvemos todo a quien pagó. Para moverla, propón otra hora: cambia cuando tu paciente acepta.',
  },
  patientCancels: {
    question: '¿Y si cancela mi paciente?',
    answer:
      'Hasta {{cancelHours}} horas antes, recupera su pago. Más tarde cobras la sesión, salvo que le hayas propuesto otra hora o que la reserva se confirmara tarde.',
  },
  join: {
    question: '¿Cómo entro?',
    answer:
      'El botón para entrar aparece {{joinMinutes}} minutos antes, en el inicio y en la página de la sesión. Amaina nunca graba la llamada.',
  },
  devices: {
    question: 'No me ven o no me oyen',
    answer:
      'Permite a Amaina usar la cámara y el micrófono en los ajustes del teléfono. Con poca señal, apaga la cámara: la voz necesita mucho menos.',
  },
  callFails: {
    question: 'La llamada se cortó o no conectó',
    answer:
      'Vuelve a entrar y quédate en la sala. Si ambas partes siguen ahí y la llamada no logra durar {{meetingMinutes}} minutos, devolvemos el pago sin que nadie lo pida. Si el resultado no te parece justo, toca «Tuve un problema» en la sesión: tienes {{reportDays}} días.',
  },
  therapistAbsent: {
    question: 'Mi terapeuta no llegó',
    answer:
      'Si no llega, te devolvemos todo al terminar la hora, sin que lo pidas. La sala te dice hasta cuándo esperar.',
  },
  patientAbsent: {
    question: 'Mi paciente no llegó',
    answer:
      'Cobras la sesión si estás en la sala {{waitMinutes}} de los primeros {{graceMinutes}} minutos, salvo que hubiera un cambio de hora propuesto. La sala te dice hasta cuándo esperar.',
  },
  whoReads: {
    question: '¿Quién puede leer lo que escribo?',
    answer:
      'El diario, los mensajes, los archivos, las tareas y las notas clínicas se cifran en el teléfono, con claves que Amaina no tiene. Lo que escribes en Ayuda sí lo lee el equipo. «Quién ve qué», en Ajustes, lo explica dato por dato.',
  },
  teamSees: {
    question: '¿Qué ve el equipo si pido ayuda?',
    answer:
      'Lo que le escribes, tu nombre, correo, país e idioma, tus casos anteriores, y los horarios y pagos de tus sesiones. Nunca lo que se habló en ellas.',
  },
  ownData: {
    question: '¿Puedo llevarme o borrar mis datos?',
    answer:
      'Sí, en Ajustes. Una cuenta que cierras se elimina a los {{restoreDays}} días, y antes de confirmar ves qué debemos conservar.',
  },
  lostCode: {
    question: 'Perdí mi código de recuperación',
    answer:
      'Si un teléfono sigue con tu sesión abierta, no la cierres: el código está en sus Ajustes. Si no, entra y elige «Perdí mi código» para crear una clave nueva. Conservas tu cuenta, tus sesiones y tus pagos. Lo cifrado antes solo se abre con el código perdido: el equipo no lo tiene y nunca te lo pedirá.',
  },
  noMail: {
    question: 'No me llega el código para entrar',
    answer:
      'Revisa la dirección y la carpeta de correo no deseado. Cada código vence en {{codeMinutes}} minutos, y puedes pedir otro. Si usas Gmail, también puedes entrar con Google.',
  },
  lostAddress: {
    question: 'Ya no tengo acceso a mi correo',
    answer:
      'Tu correo es lo que demuestra que la cuenta es tuya, así que el equipo no puede pasarla a otra dirección. Intenta recuperarlo con tu proveedor. Si hay una sesión o un pago en juego, escríbenos.',
  },
};

export const en: typeof es = {
  charge: {
    question: 'When am I charged?',
    answer:
      'When you book, by card. If the payment doesn’t go through, nothing is charged. In a plan, each session is paid for separately.',
  },
  receipt: {
    question: 'Where is my receipt?',
    answer:
      'It comes by e-mail. On the session’s page you can also make a PDF for your insurer.',
  },
  refund: {
    question: 'How long does a refund take?',
    answer:
      'It goes back to the card you paid with. Your bank may take 5 to 10 working days to show it. If it takes longer, write to us.',
  },
  payout: {
    question: 'When am I paid?',
    answer:
      'By transfer, to the account you save in Earnings. Your share waits for a while after each session, and for as long as a case about it is open. Earnings shows what is withheld and why.',
  },
  bounced: {
    question: 'The bank returned a transfer',
    answer:
      'The money is still yours. Check and save your account in Earnings, and it goes out in the next one.',
  },
  cancel: {
    question: 'Can I cancel or change the time?',
    answer:
      'Yes, from the session’s page. Until {{cancelHours}} hours before, you can move it, or cancel for a full refund. Later there is usually no refund: you always see what comes back before you confirm.',
  },
  therapistCancels: {
    question: 'What if my therapist cancels?',
    answer:
      'You get everything back, whenever it happens. The same if they propose another time and you decline it.',
  },
  cancelAsTherapist: {
    question: 'Can I cancel or change the time?',
    answer:
      'Yes, from the session’s page. If you cancel, whoever paid gets everything back. To move it, propose another time: it changes when your patient accepts.',
  },
  patientCancels: {
    question: 'What if my patient cancels?',
    answer:
      'Until {{cancelHours}} hours before, they get their payment back. Later you earn the session, unless you had proposed another time or the booking was confirmed late.',
  },
  join: {
    question: 'How do I join?',
    answer:
      'The button to join appears {{joinMinutes}} minutes before, on your home screen and on the session’s page. Amaina never records the call.',
  },
  devices: {
    question: 'They can’t see or hear me',
    answer:
      'Let Amaina use the camera and microphone in your phone’s settings. On a weak signal, turn the camera off: your voice needs much less.',
  },
  callFails: {
    question: 'The call dropped or didn’t connect',
    answer:
      'Join again and stay in the room. If you both stay and the call can’t reach {{meetingMinutes}} minutes, we refund the payment without being asked. If the result seems unfair, tap “I had a problem” on the session: you have {{reportDays}} days.',
  },
  therapistAbsent: {
    question: 'My therapist didn’t come',
    answer:
      'If they don’t come, you get everything back when the session’s time is up, without asking. The room tells you how long to wait.',
  },
  patientAbsent: {
    question: 'My patient didn’t come',
    answer:
      'You earn the session if you’re in the room for {{waitMinutes}} of the first {{graceMinutes}} minutes, unless a new time had been proposed. The room tells you how long to wait.',
  },
  whoReads: {
    question: 'Who can read what I write?',
    answer:
      'Journals, messages, files, tasks and clinical notes are encrypted on the phone, with keys that Amaina doesn’t have. The team does read what you write in Help. “Who sees what”, in Settings, goes through each kind of data.',
  },
  teamSees: {
    question: 'What does the team see if I ask for help?',
    answer:
      'What you write to them, your name, e-mail, country and language, your earlier cases, and the times and payments of your sessions. Never what was said in them.',
  },
  ownData: {
    question: 'Can I take or delete my data?',
    answer:
      'Yes, in Settings. An account that you close is deleted after {{restoreDays}} days, and before you confirm you see what we have to keep.',
  },
  lostCode: {
    question: 'I lost my recovery code',
    answer:
      'If a phone is still signed in, don’t sign out: the code is in its Settings. Otherwise sign in and choose “I lost my code” to make a new key. You keep your account, sessions and payments. What was encrypted before opens only with the lost code: the team doesn’t have it and will never ask for it.',
  },
  noMail: {
    question: 'My sign-in code doesn’t arrive',
    answer:
      'Check the address and your junk folder. Each code expires in {{codeMinutes}} minutes, and you can ask for another. If you use Gmail, you can also sign in with Google.',
  },
  lostAddress: {
    question: 'I can’t get into my e-mail any more',
    answer:
      'Your e-mail is what shows that the account is yours, so the team can’t move it to another address. Try to recover it with your provider. If a session or a payment is at stake, write to us.',
  },
};

export const pt: typeof es = {
  charge: {
    question: 'Quando é feita a cobrança?',
    answer:
      'Ao reservar, no cartão. Se o pagamento não for concluído, nada é cobrado. Em um plano, cada sessão é paga separadamente.',
  },
  receipt: {
    question: 'Onde está meu recibo?',
    answer:
      'Ele chega por e-mail. Na página da sessão você também pode criar um PDF para o seu plano de saúde.',
  },
  refund: {
    question: 'Quanto demora um reembolso?',
    answer:
      'Ele volta para o cartão com que você pagou. Seu banco pode levar de 5 a 10 dias úteis para mostrar. Se demorar mais, escreva para nós.',
  },
  payout: {
    question: 'Quando recebo?',
    answer:
      'Por transferência, na conta que você salvar em Ganhos. Sua parte espera um tempo após cada sessão, e enquanto houver um caso aberto sobre ela. Ganhos mostra o que está retido e por quê.',
  },
  bounced: {
    question: 'O banco devolveu uma transferência',
    answer:
      'O dinheiro continua sendo seu. Confira e salve sua conta em Ganhos, e ele sai na próxima.',
  },
  cancel: {
    question: 'Posso cancelar ou mudar o horário?',
    answer:
      'Sim, na página da sessão. Até {{cancelHours}} horas antes você pode remarcar, ou cancelar com reembolso total. Depois disso não costuma haver reembolso: você sempre vê quanto volta antes de confirmar.',
  },
  therapistCancels: {
    question: 'E se quem me atende cancelar?',
    answer:
      'Devolvemos tudo, não importa quando. Se propuser outro horário e você recusar, também.',
  },
  cancelAsTherapist: {
    question: 'Posso cancelar ou mudar o horário?',
    answer:
      'Sim, na página da sessão. Se você cancelar, devolvemos tudo a quem pagou. Para remarcar, proponha outro horário: ele muda quando a pessoa aceita.',
  },
  patientCancels: {
    question: 'E se a pessoa cancelar?',
    answer:
      'Até {{cancelHours}} horas antes, ela recebe o pagamento de volta. Depois disso você recebe pela sessão, a menos que tenha proposto outro horário ou que a reserva tenha sido confirmada com atraso.',
  },
  join: {
    question: 'Como eu entro?',
    answer:
      'O botão para entrar aparece {{joinMinutes}} minutos antes, na tela inicial e na página da sessão. A Amaina nunca grava a chamada.',
  },
  devices: {
    question: 'Não me veem ou não me ouvem',
    answer:
      'Permita que a Amaina use a câmera e o microfone nas configurações do celular. Com sinal fraco, desligue a câmera: a voz precisa de muito menos.',
  },
  callFails: {
    question: 'A chamada caiu ou não conectou',
    answer:
      'Entre de novo e fique na sala. Se as duas partes ficarem lá e a chamada não chegar a {{meetingMinutes}} minutos, devolvemos o pagamento sem ninguém pedir. Se o resultado não parecer justo, toque em “Tive um problema” na sessão: você tem {{reportDays}} dias.',
  },
  therapistAbsent: {
    question: 'Quem me atende não apareceu',
    answer:
      'Se não aparecer, devolvemos tudo ao fim do horário, sem você pedir. A sala mostra até quando esperar.',
  },
  patientAbsent: {
    question: 'A pessoa não apareceu',
    answer:
      'Você recebe pela sessão se ficar na sala {{waitMinutes}} dos primeiros {{graceMinutes}} minutos, a menos que houvesse outro horário proposto. A sala mostra até quando esperar.',
  },
  whoReads: {
    question: 'Quem pode ler o que escrevo?',
    answer:
      'O diário, as mensagens, os arquivos, as tarefas e as notas clínicas são criptografados no celular, com chaves que a Amaina não tem. Já o que você escreve em Ajuda, a equipe lê. “Quem vê o quê”, em Configurações, explica dado por dado.',
  },
  teamSees: {
    question: 'O que a equipe vê se eu pedir ajuda?',
    answer:
      'O que você escreve para ela, seu nome, e-mail, país e idioma, seus casos anteriores, e os horários e pagamentos das suas sessões. Nunca o que foi dito nelas.',
  },
  ownData: {
    question: 'Posso levar ou apagar meus dados?',
    answer:
      'Sim, em Configurações. Uma conta que você encerra é excluída após {{restoreDays}} dias, e antes de confirmar você vê o que precisamos guardar.',
  },
  lostCode: {
    question: 'Perdi meu código de recuperação',
    answer:
      'Se algum celular ainda estiver conectado, não saia da conta: o código está nas Configurações dele. Se não, entre e escolha “Perdi meu código” para criar uma chave nova. Você mantém sua conta, suas sessões e seus pagamentos. O que foi criptografado antes só abre com o código perdido: a equipe não o tem e nunca vai pedi-lo.',
  },
  noMail: {
    question: 'O código para entrar não chega',
    answer:
      'Confira o endereço e a pasta de spam. Cada código vence em {{codeMinutes}} minutos, e você pode pedir outro. Se você usa Gmail, também pode entrar com o Google.',
  },
  lostAddress: {
    question: 'Não tenho mais acesso ao meu e-mail',
    answer:
      'Seu e-mail é o que prova que a conta é sua, por isso a equipe não pode passá-la para outro endereço. Tente recuperá-lo com o seu provedor. Se houver uma sessão ou um pagamento em jogo, escreva para nós.',
  },
};
