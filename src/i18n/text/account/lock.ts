export const es = {
  title: 'Bloquear la app',
  hint: 'Pide tu rostro, tu huella o el código del teléfono.',
  when: 'Cuándo se bloquea',
  after_one: 'Al abrirla y tras {{count}} minuto sin uso',
  after_other: 'Al abrirla y tras {{count}} minutos sin uso',
  turnedOn:
    'Activamos el bloqueo de la app para proteger tus historias clínicas. Puedes cambiarlo en Ajustes.',
  prompt: 'Confirma que eres tú',
  needsCode:
    'Primero activa un código o una huella en los ajustes de tu teléfono. En Android 10 o anterior hace falta la huella.',
  tooManyTries:
    'Hubo demasiados intentos. Espera un momento, o bloquea el teléfono y ábrelo con su código.',
  failed:
    'El teléfono no pudo confirmar que eres tú. Revisa que tenga un código o una huella e inténtalo de nuevo.',
  locked: 'Amaina está bloqueada',
  lockedText: 'Todo sigue como lo dejaste.',
  unlock: 'Desbloquear',
  crisis: 'Ayuda en crisis',
  lockedOut: {
    title: 'No puedo desbloquear',
    text: 'Si el teléfono no reconoce tu rostro o tu huella, toca Desbloquear y elige usar su código. Como último recurso, cierra la sesión y vuelve a entrar: tus reservas y tus pagos se conservan.',
    warning:
      'Cerrar la sesión borra de este teléfono las claves, los borradores y los cambios sin enviar de todas las cuentas. Sin tu código de recuperación no podrás volver a leer tus textos privados.',
    understood: 'Entiendo lo que se borra',
  },
  codeGone: {
    title: 'Tu teléfono ya no tiene bloqueo',
    text: 'Sin un código o una huella, Amaina no puede comprobar que eres tú. Cuando los actives de nuevo, vuelve a encender el bloqueo en Ajustes.',
    enter: 'Quitar el bloqueo y entrar',
  },
};

export const en: typeof es = {
  title: 'Lock the app',
  hint: 'Asks for your face, your fingerprint or the phone’s code.',
  when: 'When it locks',
  after_one: 'On opening and after {{count}} idle minute',
  after_other: 'On opening and after {{count}} idle minutes',
  turnedOn:
    'We turned on the app lock to protect your clinical records. You can change it in Settings.',
  prompt: 'Confirm it’s you',
  needsCode:
    'First set a code or a fingerprint in your phone’s settings. Android 10 and earlier need the fingerprint.',
  tooManyTries:
    'There were too many tries. Wait a moment, or lock the phone and open it with its code.',
  failed:
    'The phone couldn’t confirm it’s you. Check that it has a code or a fingerprint, and try again.',
  locked: 'Amaina is locked',
  lockedText: 'Everything is as you left it.',
  unlock: 'Unlock',
  crisis: 'Crisis help',
  lockedOut: {
    title: 'I can’t unlock',
    text: 'If your face or fingerprint isn’t recognised, tap Unlock and enter the phone’s passcode. As a last resort, sign out and sign in again: your bookings and payments are kept.',
    warning:
      'Signing out erases every account’s keys, drafts and unsent changes from this phone. Without your recovery code you won’t be able to read your private writing again.',
    understood: 'I understand what is erased',
  },
  codeGone: {
    title: 'Your phone no longer has a lock',
    text: 'Without a code or a fingerprint, Amaina can’t check it’s you. Once you set one again, turn the lock back on in Settings.',
    enter: 'Turn off the lock and go in',
  },
};

export const pt: typeof es = {
  title: 'Bloquear o app',
  hint: 'Pede seu rosto, sua digital ou o código do celular.',
  when: 'Quando bloqueia',
  after_one: 'Ao abrir e após {{count}} minuto sem uso',
  after_other: 'Ao abrir e após {{count}} minutos sem uso',
  turnedOn:
    'Ativamos o bloqueio do app para proteger seus prontuários. Você pode mudar isso em Configurações.',
  prompt: 'Confirme que é você',
  needsCode:
    'Primeiro ative um código ou uma digital nas configurações do celular. No Android 10 ou anterior, é preciso a digital.',
  tooManyTries:
    'Houve tentativas demais. Espere um pouco, ou bloqueie o celular e abra com o código dele.',
  failed:
    'O celular não conseguiu confirmar que é você. Veja se ele tem um código ou uma digital e tente de novo.',
  locked: 'A Amaina está bloqueada',
  lockedText: 'Tudo continua como você deixou.',
  unlock: 'Desbloquear',
  crisis: 'Ajuda em crise',
  lockedOut: {
    title: 'Não consigo desbloquear',
    text: 'Se o celular não reconhecer seu rosto ou sua digital, toque em Desbloquear e use a senha do aparelho. Em último caso, saia da conta e entre de novo: suas reservas e seus pagamentos são mantidos.',
    warning:
      'Sair da conta apaga deste celular as chaves, os rascunhos e as alterações não enviadas de todas as contas. Sem seu código de recuperação, você não poderá ler seus textos privados de novo.',
    understood: 'Entendo o que será apagado',
  },
  codeGone: {
    title: 'Seu celular não tem mais bloqueio',
    text: 'Sem um código ou uma digital, a Amaina não consegue confirmar que é você. Quando ativar de novo, ligue o bloqueio em Configurações.',
    enter: 'Desligar o bloqueio e entrar',
  },
};
