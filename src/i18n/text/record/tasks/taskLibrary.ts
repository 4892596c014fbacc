export const es = {
  title: 'Tu biblioteca',
  summary: 'Indicaciones, archivos y ejercicios para asignar',
  intro:
    'Solo tú la ves. Asigna cualquiera desde la página de tu paciente o durante la sesión.',
  none: 'Tus materiales, a mano',
  noneText:
    'Guarda las indicaciones, los archivos y los ejercicios que más usas. Aparecerán al asignar una tarea, junto a los de Amaina.',
  add: 'Añadir a la biblioteca',
  new: 'Nuevo material',
  edit: 'Material',
  kind: 'Tipo de material',
  unchanged: 'Las tareas que ya asignaste no cambian.',
  saved: 'Guardado en tu biblioteca',
  delete: 'Eliminar de la biblioteca',
  deleteTitle: '¿Eliminar este material?',
};

export const en: typeof es = {
  title: 'Your library',
  summary: 'Instructions, files and worksheets to assign',
  intro:
    'Only you see it. Assign any of these from a patient’s page or during the session.',
  none: 'Your materials, at hand',
  noneText:
    'Keep the instructions, files and worksheets that you use most. They appear when you assign a task, beside Amaina’s.',
  add: 'Add to the library',
  new: 'New material',
  edit: 'Material',
  kind: 'Kind of material',
  unchanged: 'Tasks that you have already assigned don’t change.',
  saved: 'Saved in your library',
  delete: 'Delete from the library',
  deleteTitle: 'Delete this material?',
};

export const pt: typeof es = {
  title: 'Sua biblioteca',
  summary: 'Orientações, arquivos e exercícios para passar',
  intro:
    'Só você vê. Passe qualquer item pela página de paciente ou durante a sessão.',
  none: 'Seus materiais, à mão',
  noneText:
    'Guarde as orientações, os arquivos e os exercícios que você mais usa. Eles aparecem ao passar uma tarefa, junto aos da Amaina.',
  add: 'Adicionar à biblioteca',
  new: 'Novo material',
  edit: 'Material',
  kind: 'Tipo de material',
  unchanged: 'As tarefas que você já passou não mudam.',
  saved: 'Salvo na sua biblioteca',
  delete: 'Excluir da biblioteca',
  deleteTitle: 'Excluir este material?',
};
