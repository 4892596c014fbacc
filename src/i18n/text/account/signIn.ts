export const es = {
  withEmail: 'Continuar con mi correo',
  title: 'Entrar',
  emailTitle: '¿Cuál es tu correo?',
  emailText:
    'Te enviaremos un código para entrar o crear tu cuenta. No necesitas contraseña.',
  email: 'Correo electrónico',
  emailHint: 'Usa uno que solo leas tú.',
  emailMissing: 'Escribe tu correo.',
  emailInvalid:
    'Revisa el correo. Debe ser como ana@correo.com, sin tildes, comas ni espacios.',
  send: 'Enviar código',
  haveCode: 'Ya tengo un código',
  codeTitle: 'Revisa tu correo',
  sentTo: 'Escribe el código de {{digits}} dígitos enviado a',
  code: 'Código',
  codeHint:
    'Vence a los {{minutes}} minutos. Si no lo ves, mira en el correo no deseado.',
  codeInvalid: 'El código tiene {{digits}} dígitos.',
  enter: 'Entrar',
  resend: 'Enviar otro código',
  resent: 'Te enviamos otro código.',
  changeAddress: 'Cambiar de correo',
};

export const en: typeof es = {
  withEmail: 'Continue with my e-mail',
  title: 'Sign in',
  emailTitle: 'What’s your e-mail?',
  emailText:
    'We’ll send you a code to sign in or create your account. You need no password.',
  email: 'E-mail address',
  emailHint: 'Use one that only you read.',
  emailMissing: 'Enter your e-mail address.',
  emailInvalid:
    'Check the address. It should look like ana@mail.com, with no accents, commas or spaces.',
  send: 'Send code',
  haveCode: 'I already have a code',
  codeTitle: 'Check your e-mail',
  sentTo: 'Enter the {{digits}}-digit code sent to',
  code: 'Code',
  codeHint:
    'It expires after {{minutes}} minutes. If you don’t see it, look in your spam folder.',
  codeInvalid: 'The code has {{digits}} digits.',
  enter: 'Sign in',
  resend: 'Send another code',
  resent: 'We sent you another code.',
  changeAddress: 'Change the address',
};

export const pt: typeof es = {
  withEmail: 'Continuar com meu e-mail',
  title: 'Entrar',
  emailTitle: 'Qual é o seu e-mail?',
  emailText:
    'Vamos enviar um código para você entrar ou criar sua conta. Não precisa de senha.',
  email: 'Endereço de e-mail',
  emailHint: 'Use um que só você leia.',
  emailMissing: 'Digite seu e-mail.',
  emailInvalid:
    'Confira o e-mail. Ele deve ser como ana@email.com, sem acentos, vírgulas nem espaços.',
  send: 'Enviar código',
  haveCode: 'Já tenho um código',
  codeTitle: 'Confira seu e-mail',
  sentTo: 'Digite o código de {{digits}} dígitos enviado para',
  code: 'Código',
  codeHint:
    'Ele vence em {{minutes}} minutos. Se não aparecer, olhe na caixa de spam.',
  codeInvalid: 'O código tem {{digits}} dígitos.',
  enter: 'Entrar',
  resend: 'Enviar outro código',
  resent: 'Enviamos outro código.',
  changeAddress: 'Trocar de e-mail',
};
