export const es = {
  title: 'Lo que compartes',
  with: 'Con quién',
  private: 'Nadie más puede leer lo que compartas, ni siquiera Amaina.',
  neverShared: 'Tu diario y tu plan de seguridad siguen siendo solo tuyos.',
  links: {
    all: {
      title: 'Compartir con tu terapeuta',
      text: 'Datos de emergencia y tu ánimo, si quieres',
    },
    mood: {
      title: 'Compartir un resumen',
      text: 'Si quieres, tu terapeuta verá la gráfica, nunca lo que escribes',
    },
    optional: 'Si quieres, di dónde estás y a quién llamar',
    locked:
      'Tu terapeuta tiene los que compartiste con otra clave. Revisa si siguen al día.',
    outdated: 'Tu terapeuta cambió de clave. Compártelos de nuevo.',
  },
  emergencyDetails: {
    title: 'Datos de emergencia',
    none: 'Dónde estás y a quién llamar, por si algún día necesitas ayuda durante una sesión.',
    give: 'Añadir mis datos',
    change: 'Cambiar mis datos',
    delete: 'Retirar mis datos',
    deleteTitle: '¿Retirar tus datos de emergencia?',
    new: 'Datos de emergencia',
    edit: 'Datos de emergencia',
    saved: 'Datos guardados',
  },
  moodSummaries: {
    title: 'Resumen de ánimo',
    none: 'La gráfica de tus últimos 30 días, sin nada de lo que escribiste. La verás antes de enviarla.',
    give: 'Preparar un resumen',
    change: 'Preparar uno nuevo',
    delete: 'Retirar el resumen',
    deleteTitle: '¿Retirar tu resumen de ánimo?',
  },
  preview: {
    title: 'Esto verá {{name}}',
    text: 'Solo tu ánimo de cada día, sin textos ni emociones. No se actualiza solo.',
    replaces:
      'Solo tu ánimo de cada día, sin textos ni emociones. Sustituye al resumen anterior.',
    send: 'Enviar resumen',
  },
  sharedAt: 'Compartido · {{when}}',
  withdraw: 'Sí, retirar',
  withdrawText:
    '{{name}} dejará de verlo en Amaina. Lo que haya anotado por su cuenta no se borra.',
  withdrawing:
    'Se retirará en cuanto haya conexión. Hasta entonces, {{name}} puede ver lo que ya recibió.',
  closed:
    'Esta conversación está cerrada. Lo que compartiste se retiró, y no puedes compartir nada nuevo.',
  withdrawnOnClosing:
    'Si compartiste datos de emergencia o un resumen de ánimo, se retiran y dejará de verlos.',
  ownKeyChanged:
    'Lo compartiste con una clave que este teléfono no tiene. {{name}} lo conserva, y puedes cambiarlo o retirarlo.',
  theirKeyChanged: 'La clave nueva de {{name}} no abre esto.',
  again: 'Compartir de nuevo',
  editor: {
    intro:
      'Solo los verá {{name}}, para pedir ayuda si corres peligro. Comparte solo lo que quieras.',
    place: 'Dónde tomas tus sesiones',
    country: 'País',
    address: 'Dirección',
    addressHint: 'Calle, número, piso y ciudad. No usamos tu GPS.',
    addressAbroad: 'Calle, número, piso, ciudad y país. No usamos tu GPS.',
    contact: 'Contacto de emergencia',
    contactHint:
      'Alguien que pueda llegar a ti pronto. Cuéntale que diste su número.',
    fromPlan: 'De tu plan de seguridad',
    share: 'Compartir',
  },
  help: {
    title: 'En una emergencia',
    country: 'País donde está ahora',
    nothing:
      '{{name}} no ha compartido su ubicación ni un contacto. Pregúntale dónde está y a quién tiene cerca.',
    unknown:
      'No pudimos comprobar si {{name}} compartió sus datos. Pregúntale dónde está y quién tiene cerca.',
    locked:
      'Compartió sus datos, pero no se abren con las claves de este teléfono',
    notShared: 'No ha compartido su ubicación ni un contacto',
    unreadable:
      'Se compartió para una clave tuya que no está en este teléfono. Pide a {{name}} que lo comparta de nuevo.',
    fromHome:
      'Sirve solo si tú también estás en {{country}}. Di primero en qué ciudad está tu paciente.',
    fromAbroad:
      'Solo funciona dentro de {{country}}. Desde otro país te atendería un servicio equivocado, o ninguno: pide que llame tu paciente o alguien que esté allí.',
    noNumber:
      'No tenemos un número comprobado para ese país. Pide que tu paciente, o alguien que esté allí, llame a emergencias.',
    short: 'Emergencia',
    shared: 'Los datos que compartió y el número de su país',
  },
  nothing: 'No hay nada compartido.',
};

export const en: typeof es = {
  title: 'What you share',
  with: 'With whom',
  private: 'No one else can read what you share with them, not even Amaina.',
  neverShared: 'Your journal and your safety plan stay yours alone.',
  links: {
    all: {
      title: 'Share with your therapist',
      text: 'Emergency details and your mood, if you like',
    },
    mood: {
      title: 'Share a summary',
      text: 'If you choose, your therapist will see the chart, never what you write',
    },
    optional: 'If you like, say where you are and who to call',
    locked:
      'Your therapist has the ones you shared with another key. Check that they’re still right.',
    outdated: 'Your therapist’s key changed. Share them again.',
  },
  emergencyDetails: {
    title: 'Emergency details',
    none: 'Where you are and who to call, in case you ever need help during a session.',
    give: 'Add my details',
    change: 'Change my details',
    delete: 'Withdraw my details',
    deleteTitle: 'Withdraw your emergency details?',
    new: 'Emergency details',
    edit: 'Emergency details',
    saved: 'Details saved',
  },
  moodSummaries: {
    title: 'Mood summary',
    none: 'The chart of your last 30 days, with none of what you wrote. You’ll see it before it is sent.',
    give: 'Prepare a summary',
    change: 'Prepare a new one',
    delete: 'Withdraw the summary',
    deleteTitle: 'Withdraw your mood summary?',
  },
  preview: {
    title: 'What {{name}} will see',
    text: 'Only each day’s mood, with no text or emotions. It doesn’t update by itself.',
    replaces:
      'Only each day’s mood, with no text or emotions. It replaces the earlier summary.',
    send: 'Send summary',
  },
  sharedAt: 'Shared · {{when}}',
  withdraw: 'Yes, withdraw',
  withdrawText:
    '{{name}} will no longer see it in Amaina. Anything they noted down themselves is not erased.',
  withdrawing:
    'It will be withdrawn as soon as there is a connection. Until then, {{name}} can see what they already received.',
  closed:
    'This conversation is closed. What you shared was withdrawn, and you can’t share anything new.',
  withdrawnOnClosing:
    'If you shared emergency details or a mood summary, they are withdrawn and can no longer be seen.',
  ownKeyChanged:
    'You shared it with a key that this phone doesn’t have. {{name}} still has it, and you can replace or withdraw it.',
  theirKeyChanged: '{{name}}’s new key doesn’t open this.',
  again: 'Share again',
  editor: {
    intro:
      'Only {{name}} will see them, to get help if you are in danger. Share only what you want to.',
    place: 'Where you join your sessions',
    country: 'Country',
    address: 'Address',
    addressHint: 'Street, number, floor and city. We don’t use your GPS.',
    addressAbroad:
      'Street, number, floor, city and country. We don’t use your GPS.',
    contact: 'Emergency contact',
    contactHint:
      'Someone who can get to you quickly. Let them know you gave their number.',
    fromPlan: 'From your safety plan',
    share: 'Share',
  },
  help: {
    title: 'In an emergency',
    country: 'Country they are in now',
    nothing:
      '{{name}} hasn’t shared a location or a contact. Ask where they are and who is nearby.',
    unknown:
      'We couldn’t check whether {{name}} shared their details. Ask where they are and who is nearby.',
    locked: 'Their details don’t open with the keys on this phone',
    notShared: 'No location or contact has been shared',
    unreadable:
      'It was shared for a key of yours that isn’t on this phone. Ask {{name}} to share it again.',
    fromHome:
      'It works only if you are in {{country}} too. First say which city your patient is in.',
    fromAbroad:
      'It only works inside {{country}}. From another country you would reach the wrong service, or none: ask your patient or someone there to call.',
    noNumber:
      'We have no checked number for that country. Ask your patient, or someone there, to call the local emergency service.',
    short: 'Emergency',
    shared: 'The details they shared and their country’s number',
  },
  nothing: 'Nothing is shared.',
};

export const pt: typeof es = {
  title: 'O que você compartilha',
  with: 'Com quem',
  private: 'Ninguém mais pode ler o que você compartilha, nem a Amaina.',
  neverShared: 'Seu diário e seu plano de segurança continuam sendo só seus.',
  links: {
    all: {
      title: 'Compartilhar com quem atende você',
      text: 'Dados de emergência e seu humor, se quiser',
    },
    mood: {
      title: 'Compartilhar um resumo',
      text: 'Se quiser, quem atende você verá o gráfico, nunca os seus textos',
    },
    optional: 'Se quiser, diga onde você está e para quem ligar',
    locked:
      'Quem atende você tem os que você compartilhou com outra chave. Veja se continuam valendo.',
    outdated: 'A chave de quem atende você mudou. Compartilhe de novo.',
  },
  emergencyDetails: {
    title: 'Dados de emergência',
    none: 'Onde você está e para quem ligar, caso um dia precise de ajuda durante uma sessão.',
    give: 'Adicionar meus dados',
    change: 'Alterar meus dados',
    delete: 'Retirar meus dados',
    deleteTitle: 'Retirar seus dados de emergência?',
    new: 'Dados de emergência',
    edit: 'Dados de emergência',
    saved: 'Dados salvos',
  },
  moodSummaries: {
    title: 'Resumo de humor',
    none: 'O gráfico dos seus últimos 30 dias, sem nada do que você escreveu. Você o vê antes de enviar.',
    give: 'Preparar um resumo',
    change: 'Preparar um novo',
    delete: 'Retirar o resumo',
    deleteTitle: 'Retirar seu resumo de humor?',
  },
  preview: {
    title: 'O que {{name}} vai ver',
    text: 'Só o seu humor de cada dia, sem textos nem emoções. Não se atualiza sozinho.',
    replaces:
      'Só o seu humor de cada dia, sem textos nem emoções. Substitui o resumo anterior.',
    send: 'Enviar resumo',
  },
  sharedAt: 'Compartilhado · {{when}}',
  withdraw: 'Sim, retirar',
  withdrawText:
    '{{name}} deixará de ver isso na Amaina. O que tiver anotado por conta própria não é apagado.',
  withdrawing:
    'Será retirado assim que houver conexão. Até lá, {{name}} pode ver o que já recebeu.',
  closed:
    'Esta conversa está encerrada. O que você compartilhou foi retirado, e não é possível compartilhar nada novo.',
  withdrawnOnClosing:
    'Se você compartilhou dados de emergência ou um resumo de humor, eles são retirados e deixam de ficar visíveis.',
  ownKeyChanged:
    'Você compartilhou com uma chave que este celular não tem. {{name}} ainda o tem, e você pode substituí-lo ou retirá-lo.',
  theirKeyChanged: 'A chave nova de {{name}} não abre isto.',
  again: 'Compartilhar de novo',
  editor: {
    intro:
      'Só {{name}} vai vê-los, para pedir ajuda se você estiver em perigo. Informe apenas o que quiser.',
    place: 'Onde você faz suas sessões',
    country: 'País',
    address: 'Endereço',
    addressHint: 'Rua, número, andar e cidade. Não usamos seu GPS.',
    addressAbroad: 'Rua, número, andar, cidade e país. Não usamos seu GPS.',
    contact: 'Contato de emergência',
    contactHint:
      'Alguém que possa chegar logo até você. Avise que você informou o número.',
    fromPlan: 'Do seu plano de segurança',
    share: 'Compartilhar',
  },
  help: {
    title: 'Em uma emergência',
    country: 'País onde está agora',
    nothing:
      '{{name}} não compartilhou a localização nem um contato. Pergunte onde está e quem está por perto.',
    unknown:
      'Não conseguimos verificar se {{name}} compartilhou seus dados. Pergunte onde está e quem está por perto.',
    locked:
      'Compartilhou os dados, mas eles não abrem com as chaves deste celular',
    notShared: 'Não compartilhou a localização nem um contato',
    unreadable:
      'Foi compartilhado para uma chave sua que não está neste celular. Peça a {{name}} que compartilhe de novo.',
    fromHome:
      'Só funciona se você também estiver neste país ({{country}}). Diga primeiro em que cidade a pessoa está.',
    fromAbroad:
      'Só funciona dentro do país ({{country}}). De outro país, você cairia no serviço errado, ou em nenhum: peça que a pessoa ou alguém que esteja lá ligue.',
    noNumber:
      'Não temos um número verificado para esse país. Peça que a pessoa, ou alguém que esteja lá, ligue para a emergência.',
    short: 'Emergência',
    shared: 'Os dados que compartilhou e o número do país',
  },
  nothing: 'Não há nada compartilhado.',
};
