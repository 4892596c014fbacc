export const es = {
  cognitiveBehavioral: {
    name: 'Cognitivo-conductual',
    line: 'Cambiar pensamientos y hábitos, con ejercicios entre sesiones',
  },
  acceptance: {
    name: 'Aceptación y compromiso',
    line: 'Hacer sitio a lo que duele y avanzar hacia lo que te importa',
  },
  dialectical: {
    name: 'Dialéctico-conductual',
    line: 'Habilidades para manejar emociones muy intensas',
  },
  psychodynamic: {
    name: 'Psicodinámico',
    line: 'Entender cómo tu historia influye en lo que vives hoy',
  },
  humanistic: {
    name: 'Humanista',
    line: 'Escucha sin juicio, para que encuentres tus respuestas',
  },
  gestalt: {
    name: 'Gestalt',
    line: 'Darte cuenta de lo que sientes aquí y ahora',
  },
  systemic: {
    name: 'Sistémico',
    line: 'Mirar el problema dentro de tus relaciones y tu familia',
  },
  emotionFocused: {
    name: 'Centrado en las emociones',
    line: 'Comprender lo que sientes y fortalecer tus vínculos',
  },
  emdr: {
    name: 'EMDR',
    line: 'Procesar recuerdos difíciles con movimientos oculares guiados',
  },
  mindfulness: {
    name: 'Atención plena',
    line: 'Entrenar la atención para responder con más calma',
  },
  solutionFocused: {
    name: 'Centrado en soluciones',
    line: 'Pocas sesiones, con metas concretas',
  },
  narrative: {
    name: 'Narrativo',
    line: 'Contar tu historia sin que el problema te defina',
  },
  motivational: {
    name: 'Entrevista motivacional',
    line: 'Encontrar tus propias razones para cambiar',
  },
  integrative: {
    name: 'Integrador',
    line: 'Combina varios métodos según lo que necesites',
  },
};

export const en: typeof es = {
  cognitiveBehavioral: {
    name: 'Cognitive behavioural',
    line: 'Changing thoughts and habits, with exercises between sessions',
  },
  acceptance: {
    name: 'Acceptance and commitment',
    line: 'Making room for what hurts, and moving towards what matters',
  },
  dialectical: {
    name: 'Dialectical behaviour',
    line: 'Skills for handling very intense emotions',
  },
  psychodynamic: {
    name: 'Psychodynamic',
    line: 'Understanding how your past shapes your present',
  },
  humanistic: {
    name: 'Humanistic',
    line: 'Listening without judgement, so you find your own answers',
  },
  gestalt: {name: 'Gestalt', line: 'Noticing what you feel here and now'},
  systemic: {
    name: 'Systemic',
    line: 'Seeing the problem within your relationships and family',
  },
  emotionFocused: {
    name: 'Emotion-focused',
    line: 'Understanding what you feel, and strengthening your bonds',
  },
  emdr: {
    name: 'EMDR',
    line: 'Working through hard memories with guided eye movements',
  },
  mindfulness: {
    name: 'Mindfulness',
    line: 'Training your attention to respond more calmly',
  },
  solutionFocused: {
    name: 'Solution-focused',
    line: 'A few sessions, with concrete goals',
  },
  narrative: {
    name: 'Narrative',
    line: 'Telling your story without the problem defining you',
  },
  motivational: {
    name: 'Motivational interviewing',
    line: 'Finding your own reasons to change',
  },
  integrative: {
    name: 'Integrative',
    line: 'Combines several methods to suit what you need',
  },
};

export const pt: typeof es = {
  cognitiveBehavioral: {
    name: 'Cognitivo-comportamental',
    line: 'Mudar pensamentos e hábitos, com exercícios entre as sessões',
  },
  acceptance: {
    name: 'Aceitação e compromisso',
    line: 'Dar espaço ao que dói e seguir rumo ao que importa',
  },
  dialectical: {
    name: 'Comportamental dialética',
    line: 'Habilidades para lidar com emoções muito intensas',
  },
  psychodynamic: {
    name: 'Psicodinâmica',
    line: 'Entender como sua história influencia o que você vive hoje',
  },
  humanistic: {
    name: 'Humanista',
    line: 'Escuta sem julgamento, para você achar suas respostas',
  },
  gestalt: {name: 'Gestalt', line: 'Perceber o que você sente aqui e agora'},
  systemic: {
    name: 'Sistêmica',
    line: 'Olhar o problema dentro das suas relações e da família',
  },
  emotionFocused: {
    name: 'Focada nas emoções',
    line: 'Compreender o que você sente e fortalecer seus vínculos',
  },
  emdr: {
    name: 'EMDR',
    line: 'Processar memórias difíceis com movimentos oculares guiados',
  },
  mindfulness: {
    name: 'Atenção plena',
    line: 'Treinar a atenção para responder com mais calma',
  },
  solutionFocused: {
    name: 'Focada em soluções',
    line: 'Poucas sessões, com metas concretas',
  },
  narrative: {
    name: 'Narrativa',
    line: 'Contar sua história sem que o problema defina você',
  },
  motivational: {
    name: 'Entrevista motivacional',
    line: 'Encontrar suas próprias razões para mudar',
  },
  integrative: {
    name: 'Integrativa',
    line: 'Combina vários métodos conforme o que você precisa',
  },
};
