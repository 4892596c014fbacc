export const es = {
  tabs: {note: 'Nota', record: 'Historia', tasks: 'Tareas', chat: 'Chat'},
  close: 'Ver solo el video',
  backToRecord: 'Volver a la historia',
  imHere: 'Avisar que ya estoy aquí',
  told: 'Le enviamos un aviso a las {{time}}.',
  awaited: '{{name}} avisó a las {{time}} que ya está en la sala.',
  noteKept: 'Tu nota quedó guardada, sin firmar.',
  reviewNote: 'Revisar y firmar la nota',
  messageKept: 'Guardamos el mensaje que no llegaste a enviar.',
  bookNext: 'Reserva tu próxima sesión',
};

export const en: typeof es = {
  tabs: {note: 'Note', record: 'Record', tasks: 'Tasks', chat: 'Chat'},
  close: 'Show only the video',
  backToRecord: 'Back to the record',
  imHere: 'Tell them I’m here',
  told: 'We sent them a notice at {{time}}.',
  awaited: 'At {{time}}, {{name}} said they were in the room.',
  noteKept: 'Your note is saved, and not yet signed.',
  reviewNote: 'Review and sign the note',
  messageKept: 'We kept the message that you hadn’t sent.',
  bookNext: 'Book your next session',
};

export const pt: typeof es = {
  tabs: {note: 'Nota', record: 'Prontuário', tasks: 'Tarefas', chat: 'Chat'},
  close: 'Ver só o vídeo',
  backToRecord: 'Voltar ao prontuário',
  imHere: 'Avisar que já cheguei',
  told: 'Enviamos um aviso às {{time}}.',
  awaited: '{{name}} avisou às {{time}} que já está na sala.',
  noteKept: 'Sua nota ficou salva, sem assinatura.',
  reviewNote: 'Revisar e assinar a nota',
  messageKept: 'Guardamos a mensagem que você não chegou a enviar.',
  bookNext: 'Agende sua próxima sessão',
};
