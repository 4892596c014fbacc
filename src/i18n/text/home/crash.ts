export const es = {
  title: 'No pudimos mostrar esta pantalla',
  text: 'El fallo es nuestro. Tus sesiones y lo que habías guardado siguen ahí.',
};

export const en: typeof es = {
  title: 'We couldn’t show this screen',
  text: 'The fault is ours. Your sessions and what you had saved are still there.',
};

export const pt: typeof es = {
  title: 'Não conseguimos mostrar esta tela',
  text: 'A falha é nossa. Suas sessões e o que você já tinha salvado continuam lá.',
};
