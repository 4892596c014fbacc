export const es = {
  title: 'Notas clínicas',
  new: 'Nueva nota',
  edit: 'Nota clínica',
  none: 'Aún no hay notas',
  private: 'Solo tú puedes leer tus notas. Ni tu paciente ni Amaina las ven.',
  text: 'Nota',
  textMissing: 'Escribe la nota antes de guardarla.',
  session: 'Sesión',
  noSession: 'Sin sesión asociada',
  ofSession: 'Sesión: {{when}}',
  saved: 'Nota guardada',
  delete: 'Eliminar nota',
  deleteTitle: '¿Eliminar esta nota?',
  export: 'Exportar sesiones y notas',
  exportHint: 'El archivo no va cifrado. Guárdalo en un lugar seguro.',
  codeFirst: {
    title: 'Primero, tu código',
    text: 'Hay notas cifradas con una clave que no está en este teléfono. Escribe su código para que el archivo salga completo.',
    without: 'Exportar sin esas notas',
  },
  record: {
    locked_one:
      'Registro incompleto: falta {{count}} nota, que no se pudo abrir en este teléfono.',
    locked_other:
      'Registro incompleto: faltan {{count}} notas, que no se pudieron abrir en este teléfono.',
    title: 'Registro clínico de {{name}}',
    author: 'Profesional: {{name}}',
    exported: 'Exportado: {{when}} ({{zone}})',
  },
  tied: 'Asociada a una sesión',
};

export const en: typeof es = {
  title: 'Clinical notes',
  new: 'New note',
  edit: 'Clinical note',
  none: 'No notes yet',
  private:
    'Only you can read your notes. Neither your patient nor Amaina sees them.',
  text: 'Note',
  textMissing: 'Write the note before you save it.',
  session: 'Session',
  noSession: 'Not tied to a session',
  ofSession: 'Session: {{when}}',
  saved: 'Note saved',
  delete: 'Delete note',
  deleteTitle: 'Delete this note?',
  export: 'Export sessions and notes',
  exportHint: 'The file is not encrypted. Keep it somewhere safe.',
  codeFirst: {
    title: 'First, your code',
    text: 'Some notes are encrypted with a key that isn’t on this phone. Enter its code so that the file is complete.',
    without: 'Export without those notes',
  },
  record: {
    locked_one:
      'Incomplete record: {{count}} note could not be opened on this phone.',
    locked_other:
      'Incomplete record: {{count}} notes could not be opened on this phone.',
    title: 'Clinical record of {{name}}',
    author: 'Therapist: {{name}}',
    exported: 'Exported: {{when}} ({{zone}})',
  },
  tied: 'Tied to a session',
};

export const pt: typeof es = {
  title: 'Notas clínicas',
  new: 'Nova nota',
  edit: 'Nota clínica',
  none: 'Ainda não há notas',
  private:
    'Só você pode ler suas notas. Nem quem você atende nem a Amaina as veem.',
  text: 'Nota',
  textMissing: 'Escreva a nota antes de salvar.',
  session: 'Sessão',
  noSession: 'Sem sessão associada',
  ofSession: 'Sessão: {{when}}',
  saved: 'Nota salva',
  delete: 'Excluir nota',
  deleteTitle: 'Excluir esta nota?',
  export: 'Exportar sessões e notas',
  exportHint: 'O arquivo não é criptografado. Guarde-o em um lugar seguro.',
  codeFirst: {
    title: 'Primeiro, seu código',
    text: 'Há notas criptografadas com uma chave que não está neste celular. Digite o código dela para o arquivo sair completo.',
    without: 'Exportar sem essas notas',
  },
  record: {
    locked_one:
      'Registro incompleto: falta {{count}} nota, que não pôde ser aberta neste celular.',
    locked_other:
      'Registro incompleto: faltam {{count}} notas, que não puderam ser abertas neste celular.',
    title: 'Registro clínico de {{name}}',
    author: 'Profissional: {{name}}',
    exported: 'Exportado: {{when}} ({{zone}})',
  },
  tied: 'Associada a uma sessão',
};
