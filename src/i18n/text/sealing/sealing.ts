export const es = {
  title: 'Código de recuperación',
  why: 'Lo privado que escribes en Amaina se cifra en tu teléfono con una clave que solo tú tienes. Si cambias de teléfono o cierras sesión, este código es la única forma de volver a leerlo.',
  keepSafe:
    'Anótalo o guárdalo en tu gestor de contraseñas. No podemos recuperarlo y nunca te lo pediremos fuera de la app.',
  saveFile: 'Guardar como archivo',
  confirmSaved: 'Ya guardé mi código',
  later: 'Más tarde',
  reminder: 'Guarda tu código de recuperación para no perder lo que escribes.',
  seeCode: 'Ver mi código',
  beforeNote: 'Antes de tu primera nota, guarda este código',
  limitsTitle: 'Qué protege tu clave',
  limits:
    'Nadie en Amaina puede leer diarios, mensajes, archivos, tareas, notas clínicas ni el historial del asistente.\n\nEl servidor sí ve cuándo escribes y a quién, el cuestionario, las reservas, lo que escribes en Ayuda y el texto que el asistente está respondiendo.\n\nQuien tenga tu cuenta y tu código podrá leer también lo antiguo.\n\nLa clave de otra persona se acepta la primera vez, y te avisamos si cambia.',
  lockedTitle: 'Este teléfono necesita tu código',
  lockedText:
    'Lo privado se cifra con una clave que aún no está aquí. Escribe tu código de recuperación para traerla.',
  outdated:
    'Creaste una clave nueva en otro teléfono. Aquí puedes leer lo anterior; para escribir necesitas el código nuevo.',
  enterCode: 'Escribir código',
  enterOldCode: 'Encontré un código anterior',
  codeHint:
    'Son 8 grupos de 8 caracteres. Da igual si usas mayúsculas, espacios o guiones.',
  unlock: 'Desbloquear',
  unlocked: 'Listo. Tu clave ya está en este teléfono.',
  problems: {
    character: 'El código no lleva «{{character}}». Revisa ese carácter.',
    length: 'El código tiene 64 caracteres y escribiste {{length}}.',
    group: 'Hay un error en el grupo {{group}}. Revísalo.',
    checksum: 'Algún carácter no coincide. Revisa el código entero.',
  },
  lost: 'Perdí mi código',
  newTitle: '¿Empezar con una clave nueva?',
  newText:
    'Podrás escribir y entrar a tus sesiones, pero no leer aquí lo que cifró la clave perdida. Lo conservamos por si el código aparece. Las personas con quienes hablas mantienen su historial y verán que tu clave cambió.',
  newConfirm: 'Crear clave nueva',
  peerChanged:
    'La clave de {{name}} cambió. Suele pasar al perder el código de recuperación. Si no lo esperabas, confírmalo en la próxima sesión.',
  understood: 'Entendido',
  unreadable: 'No se puede abrir con las claves de este teléfono.',
  locked:
    'Hay contenido cifrado con una clave que no está en este teléfono. Se abre con su código.',
  damaged_one: 'Hay {{count}} texto que no se puede abrir en este teléfono.',
  damaged_other:
    'Hay {{count}} textos que no se pueden abrir en este teléfono.',
  queued: 'Por sincronizar',
  refused:
    'El servidor no aceptó este cambio. Sigue guardado en este teléfono.',
  storageFull:
    'Tu cuenta llenó sus {{gigabytes}} GB, así que esto sigue guardado solo en este teléfono. Elimina lo que ya no necesites y reintenta en un par de minutos.',
  discard: 'Descartar',
  discardTitle: '¿Descartar este cambio?',
  cannotUndo: 'No se puede deshacer.',
  draftRestored: 'Recuperamos lo que estabas escribiendo.',
  draftWaiting: 'Dejaste un borrador sin guardar.',
  draftOutdated:
    'Se guardó otra versión después de que empezaras este borrador. Si lo guardas, se conservan las dos. Descártalo para ver la otra.',
  deletesNewer:
    'También se elimina la versión que se guardó después de tu borrador. No se puede deshacer.',
  gone: 'Ya no está aquí',
  goneText: 'Se eliminó, o no se abre con las claves de este teléfono.',
  counter: '{{length}} de {{max}}',
  over_one: 'Sobra {{count}} carácter: el límite es {{max}}.',
  over_other: 'Sobran {{count}} caracteres: el límite es {{max}}.',
  earlier: {
    title: 'Claves anteriores',
    name: 'Código de la clave {{number}}',
    unsaved: 'Sin guardar. Puede que solo esté en este teléfono.',
    saved: 'Ya lo guardaste.',
    carried: 'Incluido en un código más reciente.',
    opens: 'Este código abre lo que escribiste y recibiste con esa clave.',
    confirmSaved: 'Ya guardé este código',
  },
  newCode: 'Tu código nuevo',
  carryOver:
    'Creaste una clave nueva en otro teléfono. Escribe aquí su código: podrás volver a escribir, y ese código abrirá también lo anterior en cualquier teléfono.',
  keychainFailed:
    'No pudimos leer la clave que guarda este teléfono. No hemos borrado nada.',
  refusals: {
    keyMissing: 'Este teléfono necesita tu código de recuperación.',
    peerKeyMissing:
      'La otra persona debe abrir Amaina una vez para activar su clave.',
    codeNotYours: 'El código está bien escrito, pero es de otra cuenta.',
    deviceStorageFailed:
      'No pudimos guardar en este teléfono. Libera espacio e inténtalo de nuevo.',
  },
};

export const en: typeof es = {
  title: 'Recovery code',
  why: 'What you write privately in Amaina is encrypted on your phone with a key that only you have. If you change phones or sign out, this code is the only way to read it again.',
  keepSafe:
    'Write it down or keep it in your password manager. We can’t recover it, and will never ask for it outside the app.',
  saveFile: 'Save as a file',
  confirmSaved: 'I’ve saved my code',
  later: 'Later',
  reminder: 'Save your recovery code so you never lose what you write.',
  seeCode: 'See my code',
  beforeNote: 'Before your first note, save this code',
  limitsTitle: 'What your key protects',
  limits:
    'No one at Amaina can read journals, messages, files, tasks, clinical notes or the assistant’s history.\n\nThe server does see when you write and to whom, the questionnaire, bookings, what you write in Help and the text that the assistant is answering.\n\nAnyone with your account and your code can read the past too.\n\nAnother person’s key is accepted the first time, and we tell you if it changes.',
  lockedTitle: 'This phone needs your code',
  lockedText:
    'What’s private is encrypted with a key that isn’t here yet. Enter your recovery code to bring it over.',
  outdated:
    'You started a new key on another phone. You can read what came before here; to write, you need the new code.',
  enterCode: 'Enter code',
  enterOldCode: 'I found an earlier code',
  codeHint:
    'It’s 8 groups of 8 characters. Capitals, spaces and dashes don’t matter.',
  unlock: 'Unlock',
  unlocked: 'Done. Your key is on this phone.',
  problems: {
    character: 'The code has no “{{character}}”. Check that character.',
    length: 'The code has 64 characters, and you typed {{length}}.',
    group: 'There’s a typo in group {{group}}. Check it.',
    checksum: 'A character doesn’t match. Check the whole code.',
  },
  lost: 'I lost my code',
  newTitle: 'Start with a new key?',
  newText:
    'You’ll be able to write and join your sessions, but not to read here what the lost key encrypted. We keep it in case the code turns up. The people you talk to keep their history and will see that your key changed.',
  newConfirm: 'Create a new key',
  peerChanged:
    '{{name}}’s key changed. That usually means a lost recovery code. If you didn’t expect it, check in your next session.',
  understood: 'Got it',
  unreadable: 'This can’t be opened with the keys on this phone.',
  locked:
    'Some content is encrypted with a key that isn’t on this phone. Its code opens it.',
  damaged_one: '{{count}} item can’t be opened on this phone.',
  damaged_other: '{{count}} items can’t be opened on this phone.',
  queued: 'Waiting to sync',
  refused:
    'The server didn’t accept this change. It’s still saved on this phone.',
  storageFull:
    'Your account has filled its {{gigabytes}} GB, so this is saved only on this phone. Delete what you no longer need, and try again in a couple of minutes.',
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  cannotUndo: 'This can’t be undone.',
  draftRestored: 'We kept what you were writing.',
  draftWaiting: 'You left a draft unsaved.',
  draftOutdated:
    'Another version was saved after you began this draft. Saving keeps both. Discard the draft to see the other one.',
  deletesNewer:
    'This also deletes the version that was saved after your draft. It can’t be undone.',
  gone: 'It’s no longer here',
  goneText: 'It was deleted, or it doesn’t open with the keys on this phone.',
  counter: '{{length}} of {{max}}',
  over_one: '{{count}} character too many: the limit is {{max}}.',
  over_other: '{{count}} characters too many: the limit is {{max}}.',
  earlier: {
    title: 'Earlier keys',
    name: 'Code for key {{number}}',
    unsaved: 'Not saved. It may be on this phone only.',
    saved: 'You’ve saved it.',
    carried: 'Included in a newer code.',
    opens: 'This code opens what you wrote and received with that key.',
    confirmSaved: 'I’ve saved this code',
  },
  newCode: 'Your new code',
  carryOver:
    'You started a new key on another phone. Enter its code here: you’ll be able to write again, and that code will open what came before too, on any phone.',
  keychainFailed:
    'We couldn’t read the key that this phone keeps. We haven’t erased anything.',
  refusals: {
    keyMissing: 'This phone needs your recovery code.',
    peerKeyMissing:
      'The other person needs to open Amaina once to set up their key.',
    codeNotYours:
      'That code is well formed, but it belongs to another account.',
    deviceStorageFailed:
      'We couldn’t save on this phone. Free some space and try again.',
  },
};

export const pt: typeof es = {
  title: 'Código de recuperação',
  why: 'O que você escreve de privado na Amaina é criptografado no seu celular com uma chave que só você tem. Se trocar de celular ou sair da conta, este código é a única forma de voltar a ler.',
  keepSafe:
    'Anote ou guarde no seu gerenciador de senhas. Não podemos recuperá-lo e nunca o pediremos fora do app.',
  saveFile: 'Salvar como arquivo',
  confirmSaved: 'Já guardei meu código',
  later: 'Mais tarde',
  reminder: 'Guarde seu código de recuperação para não perder o que escreve.',
  seeCode: 'Ver meu código',
  beforeNote: 'Antes da sua primeira nota, guarde este código',
  limitsTitle: 'O que sua chave protege',
  limits:
    'Ninguém na Amaina pode ler diários, mensagens, arquivos, tarefas, notas clínicas nem o histórico do assistente.\n\nO servidor vê quando você escreve e para quem, o questionário, as reservas, o que você escreve em Ajuda e o texto que o assistente está respondendo.\n\nQuem tiver sua conta e seu código poderá ler também o que é antigo.\n\nA chave de outra pessoa é aceita na primeira vez, e avisamos se ela mudar.',
  lockedTitle: 'Este celular precisa do seu código',
  lockedText:
    'O que é privado é criptografado com uma chave que ainda não está aqui. Digite seu código de recuperação para trazê-la.',
  outdated:
    'Você criou uma chave nova em outro celular. Aqui você pode ler o que veio antes; para escrever, precisa do código novo.',
  enterCode: 'Digitar código',
  enterOldCode: 'Encontrei um código anterior',
  codeHint:
    'São 8 grupos de 8 caracteres. Maiúsculas, espaços e hifens não importam.',
  unlock: 'Desbloquear',
  unlocked: 'Pronto. Sua chave já está neste celular.',
  problems: {
    character: 'O código não tem “{{character}}”. Confira esse caractere.',
    length: 'O código tem 64 caracteres, e você digitou {{length}}.',
    group: 'Há um erro no grupo {{group}}. Confira.',
    checksum: 'Algum caractere não confere. Revise o código inteiro.',
  },
  lost: 'Perdi meu código',
  newTitle: 'Começar com uma chave nova?',
  newText:
    'Você poderá escrever e entrar nas sessões, mas não ler aqui o que a chave perdida criptografou. Guardamos tudo caso o código apareça. As pessoas com quem você fala mantêm o histórico e verão que sua chave mudou.',
  newConfirm: 'Criar chave nova',
  peerChanged:
    'A chave de {{name}} mudou. Isso costuma acontecer quando se perde o código de recuperação. Se você não esperava, confirme na próxima sessão.',
  understood: 'Entendi',
  unreadable: 'Não é possível abrir com as chaves deste celular.',
  locked:
    'Há conteúdo criptografado com uma chave que não está neste celular. Ele abre com o código dela.',
  damaged_one: 'Há {{count}} texto que não pode ser aberto neste celular.',
  damaged_other: 'Há {{count}} textos que não podem ser abertos neste celular.',
  queued: 'Aguardando sincronização',
  refused:
    'O servidor não aceitou esta alteração. Ela continua salva neste celular.',
  storageFull:
    'Sua conta ocupou os {{gigabytes}} GB, então isto continua salvo só neste celular. Exclua o que não precisa mais e tente de novo em alguns minutos.',
  discard: 'Descartar',
  discardTitle: 'Descartar esta alteração?',
  cannotUndo: 'Não é possível desfazer.',
  draftRestored: 'Recuperamos o que você estava escrevendo.',
  draftWaiting: 'Você deixou um rascunho sem salvar.',
  draftOutdated:
    'Outra versão foi salva depois que você começou este rascunho. Se salvar, as duas ficam guardadas. Descarte-o para ver a outra.',
  deletesNewer:
    'A versão salva depois do seu rascunho também será excluída. Não é possível desfazer.',
  gone: 'Não está mais aqui',
  goneText: 'Foi excluído, ou não abre com as chaves deste celular.',
  counter: '{{length}} de {{max}}',
  over_one: 'Há {{count}} caractere a mais: o limite é {{max}}.',
  over_other: 'Há {{count}} caracteres a mais: o limite é {{max}}.',
  earlier: {
    title: 'Chaves anteriores',
    name: 'Código da chave {{number}}',
    unsaved: 'Não guardado. Pode estar só neste celular.',
    saved: 'Você já guardou.',
    carried: 'Incluído em um código mais recente.',
    opens: 'Este código abre o que você escreveu e recebeu com essa chave.',
    confirmSaved: 'Já guardei este código',
  },
  newCode: 'Seu código novo',
  carryOver:
    'Você criou uma chave nova em outro celular. Digite o código dela aqui: você poderá voltar a escrever, e esse código abrirá também o que veio antes, em qualquer celular.',
  keychainFailed:
    'Não conseguimos ler a chave guardada neste celular. Não apagamos nada.',
  refusals: {
    keyMissing: 'Este celular precisa do seu código de recuperação.',
    peerKeyMissing:
      'A outra pessoa precisa abrir a Amaina uma vez para ativar a chave.',
    codeNotYours: 'O código está correto, mas é de outra conta.',
    deviceStorageFailed:
      'Não conseguimos salvar neste celular. Libere espaço e tente de novo.',
  },
};
