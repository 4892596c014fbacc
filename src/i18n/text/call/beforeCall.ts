export const es = {
  title: 'Cámara y sonido',
  test: 'Probar cámara y sonido',
  onlyYou: 'Es solo una prueba: nadie te ve ni te oye.',
  inUse:
    'La llamada está usando la cámara y el micrófono. Podrás probarlos cuando termine.',
  speaker: {
    play: 'Probar el altavoz',
    question: '¿Oyes el tono?',
    heard: {answer: 'Sí, lo oigo', result: 'Tu sonido funciona.'},
    unheard: {
      answer: 'No lo oigo',
      result:
        'Prueba otra vez y sube el volumen mientras suena. Revisa si hay auriculares o un altavoz Bluetooth conectados.',
    },
  },
  guide: {
    title: 'Tu primera sesión',
    open: 'Cómo será la primera vez',
    length: 'Una guía breve · 1 minuto',
    lead: 'Es normal sentir nervios',
    leadText: 'No hace falta saber por dónde empezar.',
    place: {
      title: 'Busca un lugar tranquilo',
      text: 'Uno donde puedas hablar con libertad. Ayudan los auriculares y un teléfono cargado.',
    },
    time: {
      title: 'Entra con tiempo',
      text: 'La sala abre {{minutes}} minutos antes. Si la llamada se corta, vuelve a entrar o escribe en el chat.',
    },
    talk: {
      title: 'Es una conversación',
      text: 'Te preguntará qué te trae y qué esperas. Tú decides qué contar y a qué ritmo.',
    },
    privacy: {
      title: 'Es privada',
      text: 'Va cifrada y Amaina no la graba. Pregunta lo que quieras sobre la confidencialidad y sus límites.',
    },
    fit: {
      title: 'Después, tú decides',
      text: 'Si te sientes a gusto, reserva la siguiente. Si no, puedes elegir a otra persona sin dar explicaciones.',
    },
  },
};

export const en: typeof es = {
  title: 'Camera and sound',
  test: 'Test camera and sound',
  onlyYou: 'This is only a test: nobody can see or hear you.',
  inUse:
    'The call is using the camera and microphone. You can test them once it ends.',
  speaker: {
    play: 'Test the speaker',
    question: 'Can you hear the tone?',
    heard: {answer: 'Yes, I can', result: 'Your sound works.'},
    unheard: {
      answer: 'No, I can’t',
      result:
        'Try again, and turn the volume up while it plays. Check whether a headset or a Bluetooth speaker is connected.',
    },
  },
  guide: {
    title: 'Your first session',
    open: 'What the first time is like',
    length: 'A short guide · 1 minute',
    lead: 'It’s normal to feel nervous',
    leadText: 'You needn’t know where to begin.',
    place: {
      title: 'Find a quiet place',
      text: 'Somewhere you can speak freely. Headphones and a charged phone help.',
    },
    time: {
      title: 'Join in good time',
      text: 'The room opens {{minutes}} minutes before. If the call drops, join again or write in the chat.',
    },
    talk: {
      title: 'It’s a conversation',
      text: 'You’ll be asked what brings you and what you hope for. You choose what to tell, and at what pace.',
    },
    privacy: {
      title: 'It’s private',
      text: 'It is encrypted, and Amaina doesn’t record it. Ask anything about confidentiality and its limits.',
    },
    fit: {
      title: 'Afterwards, you decide',
      text: 'If you feel at ease, book the next one. If not, you can choose someone else without saying why.',
    },
  },
};

export const pt: typeof es = {
  title: 'Câmera e som',
  test: 'Testar câmera e som',
  onlyYou: 'É só um teste: ninguém vê nem ouve você.',
  inUse:
    'A chamada está usando a câmera e o microfone. Você poderá testá-los quando ela terminar.',
  speaker: {
    play: 'Testar o alto-falante',
    question: 'Você ouve o toque?',
    heard: {answer: 'Sim, ouço', result: 'Seu som funciona.'},
    unheard: {
      answer: 'Não ouço',
      result:
        'Teste de novo e aumente o volume enquanto toca. Confira se há fones ou uma caixa Bluetooth conectados.',
    },
  },
  guide: {
    title: 'Sua primeira sessão',
    open: 'Como será a primeira vez',
    length: 'Um guia breve · 1 minuto',
    lead: 'É normal sentir nervosismo',
    leadText: 'Não precisa saber por onde começar.',
    place: {
      title: 'Procure um lugar tranquilo',
      text: 'Um lugar onde possa falar à vontade. Fones e um celular carregado ajudam.',
    },
    time: {
      title: 'Entre com antecedência',
      text: 'A sala abre {{minutes}} minutos antes. Se a chamada cair, entre de novo ou escreva no chat.',
    },
    talk: {
      title: 'É uma conversa',
      text: 'A conversa começa pelo que traz você e pelo que espera. Você decide o que contar e em que ritmo.',
    },
    privacy: {
      title: 'É privada',
      text: 'É criptografada, e a Amaina não grava. Pergunte o que quiser sobre o sigilo e seus limites.',
    },
    fit: {
      title: 'Depois, você decide',
      text: 'Se você se sentir à vontade, agende a próxima. Se não, pode escolher outra pessoa sem dar explicações.',
    },
  },
};
