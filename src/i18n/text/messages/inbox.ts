export const es = {
  you: 'Tú:',
  youWrote: 'Escribiste un mensaje',
  theyWrote: 'Te escribió un mensaje',
  unreadable: 'Este teléfono no puede abrir el último mensaje',
  earlierRefused: 'Hay un mensaje sin enviar',
  empty: 'Aún sin mensajes ({{total}})',
  people: 'Personas ({{total}})',
  found: 'Mensajes ({{total}})',
  openThread: 'Abrir la conversación',
  search: {
    label: 'Buscar nombre o mensaje',
    short: 'Buscar',
    namesOnly: 'Solo nombres. Escribe más para buscar también en los mensajes.',
    looking: 'Buscando en este teléfono…',
    whole:
      'Buscamos en los nombres y en todos los mensajes, sin salir de este teléfono.',
    partial:
      'Buscamos en los nombres y en los mensajes que guarda este teléfono. Para incluir los que faltan, abre su conversación con internet y sube hasta ellos.',
    locked_one: 'No pudimos abrir {{count}} mensaje.',
    locked_other: 'No pudimos abrir {{count}} mensajes.',
    none: 'No encontramos nada',
    noneText: 'Prueba con otra palabra o con una parte del nombre.',
  },
};

export const en: typeof es = {
  you: 'You:',
  youWrote: 'You wrote a message',
  theyWrote: 'Wrote you a message',
  unreadable: 'This phone can’t open the last message',
  earlierRefused: 'A message wasn’t sent',
  empty: 'No messages yet ({{total}})',
  people: 'People ({{total}})',
  found: 'Messages ({{total}})',
  openThread: 'Open the conversation',
  search: {
    label: 'Search names or messages',
    short: 'Search',
    namesOnly: 'Names only. Type more to search messages too.',
    looking: 'Searching this phone…',
    whole: 'We searched names and all messages, without leaving this phone.',
    partial:
      'We searched names and the messages that this phone keeps. To include the rest, open their conversation while online and scroll up to them.',
    locked_one: 'We couldn’t open {{count}} message.',
    locked_other: 'We couldn’t open {{count}} messages.',
    none: 'Nothing found',
    noneText: 'Try another word, or part of a name.',
  },
};

export const pt: typeof es = {
  you: 'Você:',
  youWrote: 'Você escreveu uma mensagem',
  theyWrote: 'Escreveu uma mensagem para você',
  unreadable: 'Este celular não consegue abrir a última mensagem',
  earlierRefused: 'Há uma mensagem não enviada',
  empty: 'Ainda sem mensagens ({{total}})',
  people: 'Pessoas ({{total}})',
  found: 'Mensagens ({{total}})',
  openThread: 'Abrir a conversa',
  search: {
    label: 'Buscar nome ou texto',
    short: 'Buscar',
    namesOnly: 'Só nomes. Escreva mais para buscar também nas mensagens.',
    looking: 'Buscando neste celular…',
    whole:
      'Buscamos nos nomes e em todas as mensagens, sem sair deste celular.',
    partial:
      'Buscamos nos nomes e nas mensagens que este celular guarda. Para incluir as que faltam, abra a conversa com internet e role até elas.',
    locked_one: 'Não foi possível abrir {{count}} mensagem.',
    locked_other: 'Não foi possível abrir {{count}} mensagens.',
    none: 'Não encontramos nada',
    noneText: 'Tente outra palavra ou parte do nome.',
  },
};
