export const es = {
  browse: 'Ver terapeutas',
  browseHint: 'Perfiles, precios y horas, sin crear una cuenta',
  title: 'Entra para reservar',
  text: 'Si aún no tienes cuenta, la creamos en un minuto. Después vuelves a esta hora.',
  notHeld:
    'La hora todavía no está reservada. Si alguien la toma antes, te lo diremos.',
  waiting:
    'Elegiste el {{date}} a las {{time}} con {{name}}. Podrás reservarla al entrar, si sigue libre.',
  passed: 'La hora que elegiste ya pasó. Elige otra.',
  discard: 'Descartar',
  notPatient: {
    title: 'Esta cuenta no puede reservar',
    text: 'No reservamos la hora que elegiste con {{name}}, porque esta no es una cuenta de paciente. Para ir a terapia, entra con otro correo.',
  },
};

export const en: typeof es = {
  browse: 'See the therapists',
  browseHint: 'Profiles, prices and times, with no account',
  title: 'Sign in to book',
  text: 'If you have no account yet, it takes a minute to make one. You then come back to this time.',
  notHeld:
    'The time isn’t booked yet. If someone takes it first, we’ll tell you.',
  waiting:
    'You chose {{date}} at {{time}} with {{name}}. You can book it once you are in, if it is still free.',
  passed: 'The time you chose has passed. Choose another.',
  discard: 'Discard',
  notPatient: {
    title: 'This account can’t book',
    text: 'We didn’t book the time you chose with {{name}}, because this isn’t a patient’s account. To have therapy, sign in with another e-mail address.',
  },
};

export const pt: typeof es = {
  browse: 'Ver terapeutas',
  browseHint: 'Perfis, preços e horários, sem criar uma conta',
  title: 'Entre para reservar',
  text: 'Se você ainda não tem conta, criamos uma em um minuto. Depois você volta a este horário.',
  notHeld:
    'O horário ainda não está reservado. Se alguém o ocupar antes, avisamos você.',
  waiting:
    'Você escolheu {{date}} às {{time}} com {{name}}. Poderá reservar ao entrar, se continuar livre.',
  passed: 'O horário que você escolheu já passou. Escolha outro.',
  discard: 'Descartar',
  notPatient: {
    title: 'Esta conta não pode reservar',
    text: 'Não reservamos o horário que você escolheu com {{name}}, porque esta não é uma conta de paciente. Para fazer terapia, entre com outro e-mail.',
  },
};
