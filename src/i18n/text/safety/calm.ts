export const es = {
  moment: 'Un momento para ti',
  start: 'Empezar',
  pause: 'Pausar',
  resume: 'Seguir',
  next: 'Siguiente',
  previous: 'Paso anterior',
  again: 'Hacerlo otra vez',
  finish: 'Terminar',
  breathing: {
    title: 'Respirar despacio',
    summary: '{{minutes}} minutos, también sin conexión',
    length: 'Cuánto tiempo',
    minutes: '{{minutes}} min',
    vibrate: 'Vibrar en cada cambio',
    care: 'No hace falta llenar los pulmones. Si te mareas o te incomoda, vuelve a tu ritmo de siempre.',
    in: 'Toma aire',
    out: 'Suéltalo despacio',
    left_one: 'Último minuto',
    left_other: 'Quedan unos {{count}} minutos',
    ready: {
      title: 'Busca una postura cómoda',
      text: 'Toma aire durante {{in}} segundos y suéltalo durante {{out}}.',
    },
    paused: {title: 'En pausa', text: 'Sigue cuando quieras.'},
    done: {
      title: 'Vuelve a tu ritmo',
      text: 'Nota cómo estás ahora. Si nada cambió, también está bien.',
    },
  },
  grounding: {
    title: 'Volver al presente',
    summary: 'Cinco pasos con tus sentidos',
    care: 'No hay prisa ni nada que escribir. Si un sentido no te sirve, usa otro o salta ese paso.',
    step: 'Paso {{step}} de {{steps}}',
    ready: {
      title: 'Nota lo que te sostiene',
      text: 'El suelo, la silla o la cama. Desde ahí, vamos a fijarnos en lo que te rodea.',
    },
    see: {
      title: '5 cosas que ves',
      text: 'Nómbralas una a una, en voz alta o por dentro. Fíjate en su color y su forma.',
    },
    touch: {
      title: '4 cosas que puedes tocar',
      text: 'Tu ropa, una pared, tus manos. ¿Son suaves o ásperas, frías o tibias?',
    },
    hear: {
      title: '3 sonidos que oyes',
      text: 'Empieza por el más cercano y busca después uno lejano.',
    },
    smell: {
      title: '2 olores que notas',
      text: 'El aire, tu ropa, un jabón. Si no notas ninguno, recuerda uno que te guste.',
    },
    taste: {
      title: '1 sabor',
      text: 'El que tengas en la boca, o el de un sorbo de agua.',
    },
    done: {
      title: 'Estás aquí',
      text: 'Di, en voz alta o por dentro, dónde estás y qué día es hoy. Quédate el tiempo que necesites.',
    },
  },
};

export const en: typeof es = {
  moment: 'A moment for you',
  start: 'Start',
  pause: 'Pause',
  resume: 'Carry on',
  next: 'Next',
  previous: 'Previous step',
  again: 'Do it again',
  finish: 'Finish',
  breathing: {
    title: 'Breathe slowly',
    summary: '{{minutes}} minutes, offline too',
    length: 'How long',
    minutes: '{{minutes}} min',
    vibrate: 'Vibrate at each turn',
    care: 'There’s no need to fill your lungs. If you feel dizzy or uneasy, go back to your usual pace.',
    in: 'Breathe in',
    out: 'Let it out slowly',
    left_one: 'Last minute',
    left_other: 'About {{count}} minutes left',
    ready: {
      title: 'Get comfortable',
      text: 'Breathe in for {{in}} seconds, and out for {{out}}.',
    },
    paused: {title: 'Paused', text: 'Carry on whenever you like.'},
    done: {
      title: 'Go back to your own pace',
      text: 'Notice how you are now. If nothing changed, that’s fine too.',
    },
  },
  grounding: {
    title: 'Back to the present',
    summary: 'Five steps with your senses',
    care: 'There’s no hurry and nothing to write. If a sense doesn’t work for you, use another or skip that step.',
    step: 'Step {{step}} of {{steps}}',
    ready: {
      title: 'Notice what holds you up',
      text: 'The floor, the chair or the bed. From there, we’ll turn to what is around you.',
    },
    see: {
      title: '5 things you see',
      text: 'Name them one by one, aloud or to yourself. Notice their colour and shape.',
    },
    touch: {
      title: '4 things you can touch',
      text: 'Your clothes, a wall, your hands. Are they smooth or rough, cool or warm?',
    },
    hear: {
      title: '3 sounds you hear',
      text: 'Start with the nearest, then listen for one far away.',
    },
    smell: {
      title: '2 smells you notice',
      text: 'The air, your clothes, some soap. If there are none, remember one you like.',
    },
    taste: {
      title: '1 taste',
      text: 'The one in your mouth, or that of a sip of water.',
    },
    done: {
      title: 'You are here',
      text: 'Tell yourself where you are and what day it is. Stay as long as you need.',
    },
  },
};

export const pt: typeof es = {
  moment: 'Um momento para você',
  start: 'Começar',
  pause: 'Pausar',
  resume: 'Continuar',
  next: 'Próximo',
  previous: 'Passo anterior',
  again: 'Fazer de novo',
  finish: 'Terminar',
  breathing: {
    title: 'Respirar devagar',
    summary: '{{minutes}} minutos, mesmo sem conexão',
    length: 'Quanto tempo',
    minutes: '{{minutes}} min',
    vibrate: 'Vibrar a cada troca',
    care: 'Não é preciso encher os pulmões. Se sentir tontura ou desconforto, volte ao seu ritmo de sempre.',
    in: 'Puxe o ar',
    out: 'Solte devagar',
    left_one: 'Último minuto',
    left_other: 'Faltam uns {{count}} minutos',
    ready: {
      title: 'Encontre uma posição confortável',
      text: 'Puxe o ar por {{in}} segundos e solte por {{out}}.',
    },
    paused: {title: 'Em pausa', text: 'Continue quando quiser.'},
    done: {
      title: 'Volte ao seu ritmo',
      text: 'Perceba como você está agora. Se nada mudou, tudo bem também.',
    },
  },
  grounding: {
    title: 'Voltar ao presente',
    summary: 'Cinco passos com os seus sentidos',
    care: 'Não há pressa nem nada para escrever. Se um sentido não servir para você, use outro ou pule esse passo.',
    step: 'Passo {{step}} de {{steps}}',
    ready: {
      title: 'Perceba o que sustenta você',
      text: 'O chão, a cadeira ou a cama. A partir daí, vamos reparar no que está à sua volta.',
    },
    see: {
      title: '5 coisas que você vê',
      text: 'Diga o nome de cada uma, em voz alta ou em pensamento. Repare na cor e na forma.',
    },
    touch: {
      title: '4 coisas que você pode tocar',
      text: 'Sua roupa, uma parede, suas mãos. São lisas ou ásperas, frias ou mornas?',
    },
    hear: {
      title: '3 sons que você ouve',
      text: 'Comece pelo mais próximo e depois procure um distante.',
    },
    smell: {
      title: '2 cheiros que você sente',
      text: 'O ar, sua roupa, um sabonete. Se não sentir nenhum, lembre de um de que você gosta.',
    },
    taste: {
      title: '1 sabor',
      text: 'O que estiver na sua boca, ou o de um gole de água.',
    },
    done: {
      title: 'Você está aqui',
      text: 'Diga, em voz alta ou em pensamento, onde você está e que dia é hoje. Fique o tempo que precisar.',
    },
  },
};
