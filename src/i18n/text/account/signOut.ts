export const es = {
  title: 'Antes de cerrar sesión',
  text: 'Al cerrar sesión borramos todo lo tuyo de este teléfono.',
  unsent_one: 'Tienes {{count}} texto sin enviar o sin guardar, y se perderá.',
  unsent_other:
    'Tienes {{count}} textos sin enviar o sin guardar, y se perderán.',
  withdrawal: {
    emergencyDetails:
      'Dejaste de compartir tus datos de emergencia, pero ese cambio aún no se envía. Si sales ahora, tu terapeuta seguirá viéndolos.',
    moodSummaries:
      'Dejaste de compartir tu resumen de ánimo, pero ese cambio aún no se envía. Si sales ahora, tu terapeuta seguirá viéndolo.',
  },
  unsavedCode:
    'Aún no guardas tu código de recuperación. Sin él no podrás volver a leer lo que escribiste.',
  unsavedEarlierCode:
    'Este teléfono tiene una clave anterior, y puede ser la única copia. Guarda su código o no podrás volver a leer lo que escribiste con ella.',
  unreadKey:
    'No pudimos leer una clave de este teléfono, y puede ser la única copia. Cierra la app y ábrela de nuevo antes de salir.',
  anyway: 'Cerrar sesión de todos modos',
};

export const en: typeof es = {
  title: 'Before you sign out',
  text: 'Signing out erases everything of yours from this phone.',
  unsent_one: 'You have {{count}} unsent or unsaved text, and it will be lost.',
  unsent_other:
    'You have {{count}} unsent or unsaved texts, and they will be lost.',
  withdrawal: {
    emergencyDetails:
      'You stopped sharing your emergency details, but that change hasn’t been sent yet. If you leave now, your therapist will still see them.',
    moodSummaries:
      'You stopped sharing your mood summary, but that change hasn’t been sent yet. If you leave now, your therapist will still see it.',
  },
  unsavedCode:
    'You haven’t saved your recovery code. Without it you won’t be able to read what you wrote again.',
  unsavedEarlierCode:
    'This phone has an earlier key, and it may be the only copy. Save its code, or you won’t be able to read what you wrote with it again.',
  unreadKey:
    'We couldn’t read a key on this phone, and it may be the only copy. Close the app and open it again before you leave.',
  anyway: 'Sign out anyway',
};

export const pt: typeof es = {
  title: 'Antes de sair',
  text: 'Ao sair, apagamos tudo o que é seu deste celular.',
  unsent_one:
    'Você tem {{count}} texto não enviado ou não salvo, e ele será perdido.',
  unsent_other:
    'Você tem {{count}} textos não enviados ou não salvos, e eles serão perdidos.',
  withdrawal: {
    emergencyDetails:
      'Você parou de compartilhar seus dados de emergência, mas essa alteração ainda não foi enviada. Se sair agora, quem atende você continuará a vê-los.',
    moodSummaries:
      'Você parou de compartilhar seu resumo de humor, mas essa alteração ainda não foi enviada. Se sair agora, quem atende você continuará a vê-lo.',
  },
  unsavedCode:
    'Você ainda não guardou seu código de recuperação. Sem ele, não poderá voltar a ler o que escreveu.',
  unsavedEarlierCode:
    'Este celular tem uma chave anterior, e ela pode ser a única cópia. Guarde o código dela, ou não poderá voltar a ler o que escreveu com ela.',
  unreadKey:
    'Não conseguimos ler uma chave deste celular, e ela pode ser a única cópia. Feche o app e abra de novo antes de sair.',
  anyway: 'Sair mesmo assim',
};
