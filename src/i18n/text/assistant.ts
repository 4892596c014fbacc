export const es = {
  tab: 'Asistente',
  title: 'Asistente de IA',
  subtitle: 'Ninguna persona lee este chat',
  typing: 'Escribiendo…',
  about: 'Cómo funciona',
  greeting: '¿De qué te gustaría hablar?',
  facts: {
    ai: 'Soy una IA. Te oriento a cualquier hora, pero no hago terapia, no diagnostico ni aconsejo sobre medicación.',
    unread:
      'Nadie lee lo que hablamos, tampoco tu terapeuta, salvo una respuesta que elijas enviar al reportarla. El historial se cifra con tu clave.',
    server:
      'Para responderte, tu texto pasa por nuestro servidor, que no lo guarda.',
  },
  openers: {
    anxiety: 'Siento ansiedad',
    sleep: 'No puedo dormir',
    session: 'Quiero preparar mi sesión',
    unsure: 'No sé por dónde empezar',
  },
  placeholder: 'Escribe al asistente',
  disclaimer:
    'Orientación automática, no clínica. No sustituye la atención profesional.',
  unanswered: 'Este mensaje aún no tiene respuesta.',
  offline:
    'El asistente necesita conexión para responder. El botón Crisis funciona sin ella.',
  unsaved: 'Sin guardar',
  locked:
    'Sin tu código de recuperación, este teléfono no muestra ni guarda el historial.',
  consent: {
    title: 'Antes de responderte',
    text: 'El asistente solo recibe tu mensaje si das tu permiso.',
    accept: 'Aceptar y enviar',
    later: 'Ahora no',
  },
  clear: {
    action: 'Borrar historial',
    title: '¿Borrar el historial?',
    text: 'La conversación se borrará de todos tus dispositivos. No se puede deshacer.',
    confirm: 'Borrar todo',
  },
  refusals: {
    assistantUnavailable:
      'El asistente no puede responder ahora. Si necesitas ayuda urgente, toca Crisis.',
  },
};

export const en: typeof es = {
  tab: 'Assistant',
  title: 'AI assistant',
  subtitle: 'No human reads this chat',
  typing: 'Typing…',
  about: 'How it works',
  greeting: 'What would you like to talk about?',
  facts: {
    ai: 'I am an AI. I offer guidance at any hour, but no therapy, diagnosis or advice on medication.',
    unread:
      'No one reads what we say, not even your therapist, except a reply that you choose to send in a report. The history is encrypted with your key.',
    server:
      'To answer you, your text passes through our server, which does not keep it.',
  },
  openers: {
    anxiety: 'I feel anxious',
    sleep: 'I can’t sleep',
    session: 'I want to prepare for my session',
    unsure: 'I don’t know where to start',
  },
  placeholder: 'Write to the assistant',
  disclaimer:
    'Automated guidance, not clinical advice. It does not replace professional care.',
  unanswered: 'This message has no answer yet.',
  offline:
    'The assistant needs a connection to answer. The Crisis button works without one.',
  unsaved: 'Not saved',
  locked:
    'Without your recovery code, this phone neither shows nor saves the history.',
  consent: {
    title: 'Before I answer',
    text: 'The assistant gets your message only if you allow it.',
    accept: 'Agree and send',
    later: 'Not now',
  },
  clear: {
    action: 'Clear history',
    title: 'Clear the history?',
    text: 'The conversation will be deleted from all your devices. This cannot be undone.',
    confirm: 'Clear everything',
  },
  refusals: {
    assistantUnavailable:
      'The assistant cannot answer right now. If you need urgent help, tap Crisis.',
  },
};

export const pt: typeof es = {
  tab: 'Assistente',
  title: 'Assistente de IA',
  subtitle: 'Nenhuma pessoa lê esta conversa',
  typing: 'Digitando…',
  about: 'Como funciona',
  greeting: 'Sobre o que você quer conversar?',
  facts: {
    ai: 'Sou uma IA. Oriento a qualquer hora, mas não faço terapia, não dou diagnósticos nem conselhos sobre medicação.',
    unread:
      'Ninguém lê o que conversamos, nem quem atende você, exceto uma resposta que você decida enviar ao denunciá-la. O histórico é criptografado com a sua chave.',
    server:
      'Para responder, seu texto passa pelo nosso servidor, que não o guarda.',
  },
  openers: {
    anxiety: 'Sinto ansiedade',
    sleep: 'Não consigo dormir',
    session: 'Quero preparar minha sessão',
    unsure: 'Não sei por onde começar',
  },
  placeholder: 'Escreva para o assistente',
  disclaimer:
    'Orientação automática, não clínica. Não substitui o atendimento profissional.',
  unanswered: 'Esta mensagem ainda não tem resposta.',
  offline:
    'O assistente precisa de conexão para responder. O botão Crise funciona sem ela.',
  unsaved: 'Não salva',
  locked:
    'Sem o seu código de recuperação, este celular não mostra nem salva o histórico.',
  consent: {
    title: 'Antes de responder',
    text: 'O assistente só recebe a sua mensagem se você permitir.',
    accept: 'Aceitar e enviar',
    later: 'Agora não',
  },
  clear: {
    action: 'Apagar histórico',
    title: 'Apagar o histórico?',
    text: 'A conversa será apagada de todos os seus aparelhos. Não é possível desfazer.',
    confirm: 'Apagar tudo',
  },
  refusals: {
    assistantUnavailable:
      'O assistente não pode responder agora. Se precisar de ajuda urgente, toque em Crise.',
  },
};
