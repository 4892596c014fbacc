export const es = {
  conflict: 'Otra versión: se editó en dos teléfonos y guardamos las dos.',
  undeleted:
    'No se eliminó, porque se editó en otro teléfono. Esta es la versión nueva.',
  locked: 'No se eliminó, porque ya se había firmado en otro teléfono.',
  keep: 'Conservar',
  partialChart:
    'Este teléfono aún no tiene los 30 días completos. Verás la gráfica cuando haya conexión.',
  unreadable_one:
    'Hay {{count}} cambio sin enviar que este teléfono no puede leer. Revisa lo último que escribiste por si falta algo.',
  unreadable_other:
    'Hay {{count}} cambios sin enviar que este teléfono no puede leer. Revisa lo último que escribiste por si falta algo.',
  unopened: 'No pudo abrirlo',
  unopenedText: '{{name}} no pudo abrir este mensaje en su teléfono.',
  sendAgain: 'Enviar de nuevo',
};

export const en: typeof es = {
  conflict: 'Another version: it was edited on two phones, and we kept both.',
  undeleted:
    'It wasn’t deleted, because it was edited on another phone. This is the new version.',
  locked: 'It wasn’t deleted, because it had been signed on another phone.',
  keep: 'Keep it',
  partialChart:
    'This phone doesn’t have all 30 days yet. You’ll see the chart once you’re online.',
  unreadable_one:
    'There is {{count}} unsent change that this phone can’t read. Check what you wrote last, in case something is missing.',
  unreadable_other:
    'There are {{count}} unsent changes that this phone can’t read. Check what you wrote last, in case something is missing.',
  unopened: 'Couldn’t open it',
  unopenedText: '{{name}} couldn’t open this message on their phone.',
  sendAgain: 'Send again',
};

export const pt: typeof es = {
  conflict:
    'Outra versão: houve edições em dois celulares, e guardamos as duas.',
  undeleted:
    'Não excluímos, porque houve uma edição em outro celular. Esta é a versão nova.',
  locked: 'Não excluímos, porque já tinha sido assinada em outro celular.',
  keep: 'Manter',
  partialChart:
    'Este celular ainda não tem os 30 dias completos. Você verá o gráfico quando houver conexão.',
  unreadable_one:
    'Há {{count}} alteração não enviada que este celular não consegue ler. Confira o que você escreveu por último, caso falte algo.',
  unreadable_other:
    'Há {{count}} alterações não enviadas que este celular não consegue ler. Confira o que você escreveu por último, caso falte algo.',
  unopened: 'Não conseguiu abrir',
  unopenedText: '{{name}} não conseguiu abrir esta mensagem no celular.',
  sendAgain: 'Enviar de novo',
};
