export const es = {
  headline: 'La tormenta también amaina',
  tagline: 'Terapia por video, a tu ritmo y desde donde estés.',
  promises: {
    verified: 'Profesionales de la psicología con licencia verificada',
    matched: 'Sugerencias según lo que sientes y necesitas',
    private: 'Sesiones privadas, que nunca se graban',
  },
  signIn: 'Continuar con Google',
  signOut: 'Cerrar sesión',
  unreadable:
    'No pudimos leer los datos de tu cuenta en este teléfono. Los traeremos en cuanto haya conexión. No hemos borrado nada de lo que escribiste.',
  troubles: {
    draft: 'No pudimos leer un borrador guardado en este teléfono.',
    payment:
      'No pudimos leer cómo quedó tu último pago. Revisa tus sesiones antes de volver a pagar.',
    settings: 'No pudimos leer algunos ajustes de este teléfono. Revísalos.',
    editRefused: 'No se pudo guardar un cambio de tus ajustes. Revísalos.',
  },
  otherAccount: 'Usar otra cuenta',
  menu: 'Tu cuenta',
  language: 'Idioma',
  joinTitle: 'Te damos la bienvenida',
  role: '¿Cómo vas a usar Amaina?',
  roleHint: 'Esto se elige una sola vez.',
  roles: {
    patient: {
      title: 'Busco terapia',
      text: 'Quiero encontrar a alguien con quien hablar.',
      confirm: 'Continuar como paciente',
    },
    therapist: {
      title: 'Soy terapeuta',
      text: 'Tengo licencia en psicología y quiero atender aquí.',
      confirm: 'Continuar como terapeuta',
    },
  },
  name: 'Tu nombre',
  nameMissing: 'Escribe tu nombre.',
  nameTooLong: 'Usa 80 caracteres o menos.',
  country: 'País',
  countryHint: 'Con él elegimos tus líneas de ayuda y tu moneda.',
  adult: 'Tengo 18 años o más',
  adultsOnly:
    'Amaina es solo para personas adultas. Si necesitas ayuda ahora, el botón Crisis es para cualquier edad.',
  consents: {
    healthData: {
      title: 'Autorizo el uso de mis datos de salud',
      text: 'Amaina guarda mis respuestas y mis reservas, que son datos sensibles, solo para sugerirme terapeutas y organizar mis sesiones. Darlos es voluntario y puedo retirar este permiso.',
    },
    remoteCare: {
      title: 'Acepto la atención a distancia',
      text: 'Las sesiones son por video, no se graban y pueden interrumpirse si falla la conexión. No sustituyen a un servicio de urgencias.',
    },
    assistant: {
      title: 'Quiero usar el asistente de IA (opcional)',
      text: 'Mis respuestas y lo que le escriba pasan por el servidor hasta un modelo de IA, sin mi nombre ni mi correo. Ninguna persona lee el chat.',
    },
  },
  refusals: {
    signInFailed: 'No pudimos entrar con Google. Inténtalo de nuevo.',
    signInNeedsCode:
      'Ese correo ya tiene una cuenta. Toca «Continuar con mi correo» esta vez, y después también podrás entrar con Google.',
    signInCodeWrong:
      'Ese código no es correcto. Revisa el último correo que te enviamos.',
    signInCodeSpent:
      'El código venció, ya se usó o tuvo demasiados intentos. Pide otro.',
    signInCodeNotSent:
      'No pudimos enviar el código. Revisa la dirección e inténtalo de nuevo.',
    tooManySignInCodes:
      'Ya enviamos varios códigos a ese correo. Usa el último, o pide otro dentro de una hora.',
    staffUseGoogle: 'El equipo de Amaina entra solo con Google.',
    roleAlreadyChosen: 'Esta cuenta ya eligió cómo usar Amaina.',
    consentMissing: 'Necesitamos tus permisos para continuar.',
    consentOutdated:
      'El texto de los permisos cambió. Actualiza la app para leerlo.',
  },
};

export const en: typeof es = {
  headline: 'Every storm dies down',
  tagline: 'Video therapy at your own pace, wherever you are.',
  promises: {
    verified: 'Psychologists whose licences we verify',
    matched: 'Suggestions based on how you feel and what you need',
    private: 'Private sessions that are never recorded',
  },
  signIn: 'Continue with Google',
  signOut: 'Sign out',
  unreadable:
    'We couldn’t read your account’s details on this phone. We’ll fetch them as soon as there’s a connection. Nothing you wrote has been erased.',
  troubles: {
    draft: 'We couldn’t read a draft saved on this phone.',
    payment:
      'We couldn’t read how your last payment ended. Check your sessions before paying again.',
    settings:
      'We couldn’t read some settings on this phone. Please check them.',
    editRefused:
      'A change to your settings couldn’t be saved. Please check them.',
  },
  otherAccount: 'Use another account',
  menu: 'Your account',
  language: 'Language',
  joinTitle: 'Welcome',
  role: 'How will you use Amaina?',
  roleHint: 'You choose this only once.',
  roles: {
    patient: {
      title: 'I’m looking for therapy',
      text: 'I want to find someone to talk to.',
      confirm: 'Continue as a patient',
    },
    therapist: {
      title: 'I’m a therapist',
      text: 'I’m a licensed psychologist and want to practise here.',
      confirm: 'Continue as a therapist',
    },
  },
  name: 'Your name',
  nameMissing: 'Enter your name.',
  nameTooLong: 'Use 80 characters or fewer.',
  country: 'Country',
  countryHint: 'It sets your helplines and your currency.',
  adult: 'I am 18 or older',
  adultsOnly:
    'Amaina is for adults only. If you need help now, the Crisis button is for any age.',
  consents: {
    healthData: {
      title: 'I consent to the use of my health data',
      text: 'Amaina keeps my answers and bookings, which are sensitive data, only to suggest therapists and arrange my sessions. Giving them is my choice, and I can withdraw this consent.',
    },
    remoteCare: {
      title: 'I agree to remote care',
      text: 'Sessions are by video, are not recorded, and can be interrupted by a poor connection. They do not replace emergency services.',
    },
    assistant: {
      title: 'I want to use the AI assistant (optional)',
      text: 'My answers and what I write to it pass through the server to an AI model, without my name or e-mail. No person reads the chat.',
    },
  },
  refusals: {
    signInFailed: 'We couldn’t sign you in with Google. Please try again.',
    signInNeedsCode:
      'That address already has an account. Tap “Continue with my e-mail” this once, and Google will work from then on.',
    signInCodeWrong:
      'That code isn’t right. Check the latest e-mail we sent you.',
    signInCodeSpent:
      'The code has expired, was already used or had too many tries. Ask for another.',
    signInCodeNotSent:
      'We couldn’t send the code. Check the address and try again.',
    tooManySignInCodes:
      'We’ve already sent several codes to that address. Use the latest, or ask again in an hour.',
    staffUseGoogle: 'Amaina’s staff sign in with Google only.',
    roleAlreadyChosen: 'This account has already chosen how to use Amaina.',
    consentMissing: 'We need your consent to continue.',
    consentOutdated: 'The consent text has changed. Update the app to read it.',
  },
};

export const pt: typeof es = {
  headline: 'Toda tempestade amaina',
  tagline: 'Terapia por vídeo, no seu ritmo e de onde você estiver.',
  promises: {
    verified: 'Profissionais de psicologia com registro verificado',
    matched: 'Sugestões conforme o que você sente e precisa',
    private: 'Sessões privadas, que nunca são gravadas',
  },
  signIn: 'Continuar com o Google',
  signOut: 'Sair da conta',
  unreadable:
    'Não conseguimos ler os dados da sua conta neste celular. Vamos buscá-los assim que houver conexão. Não apagamos nada do que você escreveu.',
  troubles: {
    draft: 'Não conseguimos ler um rascunho salvo neste celular.',
    payment:
      'Não conseguimos ler como terminou seu último pagamento. Confira suas sessões antes de pagar de novo.',
    settings: 'Não conseguimos ler alguns ajustes deste celular. Confira-os.',
    editRefused:
      'Não foi possível salvar uma alteração nos seus ajustes. Confira-os.',
  },
  otherAccount: 'Usar outra conta',
  menu: 'Sua conta',
  language: 'Idioma',
  joinTitle: 'Boas-vindas',
  role: 'Como você vai usar a Amaina?',
  roleHint: 'Essa escolha é feita uma única vez.',
  roles: {
    patient: {
      title: 'Procuro terapia',
      text: 'Quero encontrar alguém com quem conversar.',
      confirm: 'Continuar como paciente',
    },
    therapist: {
      title: 'Sou terapeuta',
      text: 'Tenho registro em psicologia e quero atender aqui.',
      confirm: 'Continuar como terapeuta',
    },
  },
  name: 'Seu nome',
  nameMissing: 'Escreva seu nome.',
  nameTooLong: 'Use até 80 caracteres.',
  country: 'País',
  countryHint: 'Com ele escolhemos suas linhas de ajuda e sua moeda.',
  adult: 'Tenho 18 anos ou mais',
  adultsOnly:
    'A Amaina é só para adultos. Se precisar de ajuda agora, o botão Crise é para qualquer idade.',
  consents: {
    healthData: {
      title: 'Autorizo o uso dos meus dados de saúde',
      text: 'A Amaina guarda minhas respostas e reservas, que são dados sensíveis, só para sugerir terapeutas e organizar minhas sessões. Fornecê-los é voluntário e posso retirar esta autorização.',
    },
    remoteCare: {
      title: 'Aceito o atendimento a distância',
      text: 'As sessões são por vídeo, não são gravadas e podem ser interrompidas se a conexão falhar. Não substituem um serviço de emergência.',
    },
    assistant: {
      title: 'Quero usar o assistente de IA (opcional)',
      text: 'Minhas respostas e o que eu escrever passam pelo servidor até um modelo de IA, sem meu nome nem meu e-mail. Nenhuma pessoa lê a conversa.',
    },
  },
  refusals: {
    signInFailed: 'Não foi possível entrar com o Google. Tente de novo.',
    signInNeedsCode:
      'Esse e-mail já tem uma conta. Toque em “Continuar com meu e-mail” desta vez, e depois você também poderá entrar com o Google.',
    signInCodeWrong:
      'Esse código não está certo. Confira o último e-mail que enviamos.',
    signInCodeSpent:
      'O código venceu, já foi usado ou teve tentativas demais. Peça outro.',
    signInCodeNotSent:
      'Não foi possível enviar o código. Confira o endereço e tente de novo.',
    tooManySignInCodes:
      'Já enviamos vários códigos para esse e-mail. Use o último, ou peça outro daqui a uma hora.',
    staffUseGoogle: 'A equipe da Amaina entra só com o Google.',
    roleAlreadyChosen: 'Esta conta já escolheu como usar a Amaina.',
    consentMissing: 'Precisamos da sua autorização para continuar.',
    consentOutdated:
      'O texto das autorizações mudou. Atualize o app para lê-lo.',
  },
};
