export const es = {
  button: 'Crisis',
  title: 'Ayuda ahora',
  heading: 'No tienes que pasar por esto a solas',
  intro:
    'Si tu vida o la de otra persona corre peligro, llama ya. No necesitas internet para llamar.',
  card: 'Ayuda en una crisis',
  country: 'Dónde estás',
  emergency: 'Emergencias',
  support: 'Para hablar con alguien',
  call: 'Llamar a {{name}}, {{number}}',
  dialByHand: 'No pudimos iniciar la llamada. Marca {{number}} en tu teléfono.',
  starHint: 'Si no se marca solo, márcalo a mano',
  services: {
    general: 'Número de emergencias',
    police: 'Policía',
    ambulance: 'Ambulancia',
    fire: 'Bomberos',
    rescue: 'Ambulancia y bomberos',
    localRescue: 'Ambulancia y bomberos municipales',
  },
  reach: {
    mobile: 'Desde un móvil',
    landline: 'Desde un teléfono fijo',
    someRegions: 'Solo en algunas regiones',
  },
  always: 'Las 24 horas, todos los días',
  hoursUnknown: 'Horario sin confirmar',
  days: {
    daily: 'Todos los días',
    weekdays: 'Lunes a viernes',
    saturday: 'Sábados',
    fridayToSunday: 'Viernes a domingo',
  },
  menuOption: 'Elige la opción {{option}}',
  closed: 'No atiende a esta hora',
  unconfirmed: 'Número sin confirmar',
  noLine:
    'No conocemos una línea de apoyo emocional confirmada en este país. Llama a emergencias o ve a las urgencias más cercanas.',
  elsewhere:
    'No tenemos números comprobados para tu país. Llama al número de emergencias local o ve a las urgencias más cercanas. Desde un móvil, el 112 o el 911 funcionan en muchos países, aunque no en todos.',
  meanwhile: 'Mientras llega la ayuda',
  steps: {
    company: 'Pide a alguien de confianza que se quede contigo.',
    distance: 'Aléjate de lo que pueda hacerte daño.',
  },
  more: 'Más ayuda u otro país',
  offer: {
    text: 'Parece un momento muy difícil. Hay alguien con quien hablar ahora.',
    open: 'Ver líneas de ayuda',
    dismiss: 'Ahora no',
    private:
      'Esta sugerencia la hace tu teléfono, y no pide ayuda por ti. Tu diario sigue siendo privado, y tu terapeuta puede tardar en leer un mensaje.',
  },
};

export const en: typeof es = {
  button: 'Crisis',
  title: 'Help right now',
  heading: 'You don’t have to face this alone',
  intro:
    'If your life or someone else’s is in danger, call now. You don’t need internet to call.',
  card: 'Crisis help',
  country: 'Where you are',
  emergency: 'Emergency',
  support: 'To talk to someone',
  call: 'Call {{name}}, {{number}}',
  dialByHand: 'We couldn’t start the call. Dial {{number}} on your phone.',
  starHint: 'If it doesn’t dial, enter it by hand',
  services: {
    general: 'Emergency number',
    police: 'Police',
    ambulance: 'Ambulance',
    fire: 'Fire service',
    rescue: 'Ambulance and fire',
    localRescue: 'City ambulance and fire',
  },
  reach: {
    mobile: 'From a mobile',
    landline: 'From a landline',
    someRegions: 'In some regions only',
  },
  always: '24 hours, every day',
  hoursUnknown: 'Hours not confirmed',
  days: {
    daily: 'Every day',
    weekdays: 'Monday to Friday',
    saturday: 'Saturdays',
    fridayToSunday: 'Friday to Sunday',
  },
  menuOption: 'Choose option {{option}}',
  closed: 'Closed at this hour',
  unconfirmed: 'Unconfirmed number',
  noLine:
    'We know of no confirmed support line in this country. Call an emergency number or go to the nearest emergency room.',
  elsewhere:
    'We have no checked numbers for your country. Call the local emergency number or go to the nearest emergency room. From a mobile, 112 or 911 works in many countries, though not in all.',
  meanwhile: 'Until help arrives',
  steps: {
    company: 'Ask someone you trust to stay with you.',
    distance: 'Move away from anything that could hurt you.',
  },
  more: 'More help, or another country',
  offer: {
    text: 'This sounds like a very hard moment. There is someone to talk to now.',
    open: 'See helplines',
    dismiss: 'Not now',
    private:
      'This suggestion comes from your phone, which doesn’t call for help for you. Your journal stays private, and your therapist may not read a message soon.',
  },
};

export const pt: typeof es = {
  button: 'Crise',
  title: 'Ajuda agora',
  heading: 'Você não precisa passar por isso sem apoio',
  intro:
    'Se a sua vida ou a de outra pessoa está em perigo, ligue agora. Não é preciso internet para ligar.',
  card: 'Ajuda em uma crise',
  country: 'Onde você está',
  emergency: 'Emergência',
  support: 'Para falar com alguém',
  call: 'Ligar para {{name}}, {{number}}',
  dialByHand:
    'Não foi possível iniciar a ligação. Disque {{number}} no seu telefone.',
  starHint: 'Se não discar sozinho, digite o número',
  services: {
    general: 'Número de emergência',
    police: 'Polícia',
    ambulance: 'Ambulância',
    fire: 'Bombeiros',
    rescue: 'Ambulância e bombeiros',
    localRescue: 'Ambulância e bombeiros municipais',
  },
  reach: {
    mobile: 'De um celular',
    landline: 'De um telefone fixo',
    someRegions: 'Só em algumas regiões',
  },
  always: '24 horas, todos os dias',
  hoursUnknown: 'Horário não confirmado',
  days: {
    daily: 'Todos os dias',
    weekdays: 'Segunda a sexta',
    saturday: 'Sábados',
    fridayToSunday: 'Sexta a domingo',
  },
  menuOption: 'Escolha a opção {{option}}',
  closed: 'Não atende neste horário',
  unconfirmed: 'Número não confirmado',
  noLine:
    'Não conhecemos uma linha de apoio emocional confirmada neste país. Ligue para a emergência ou vá ao pronto-socorro mais próximo.',
  elsewhere:
    'Não temos números verificados para o seu país. Ligue para o número de emergência local ou vá ao pronto-socorro mais próximo. De um celular, 112 ou 911 funcionam em muitos países, mas não em todos.',
  meanwhile: 'Enquanto a ajuda não chega',
  steps: {
    company: 'Peça a alguém de confiança que fique com você.',
    distance: 'Afaste-se do que possa machucar você.',
  },
  more: 'Mais ajuda ou outro país',
  offer: {
    text: 'Parece um momento muito difícil. Há alguém com quem falar agora.',
    open: 'Ver linhas de ajuda',
    dismiss: 'Agora não',
    private:
      'Esta sugestão vem do seu telefone, que não pede ajuda por você. Seu diário continua privado, e quem atende você pode demorar para ler uma mensagem.',
  },
};
