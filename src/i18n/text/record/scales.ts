export const es = {
  row_one: '{{count}} pregunta · en {{languages}}',
  row_other: '{{count}} preguntas · en {{languages}}',
  languages: {es: 'español', en: 'inglés', pt: 'portugués'},
  none: 'Todavía no hay escalas disponibles. Puedes pedir las que usas desde Ayuda.',
  notReadAtOnce:
    'Nadie lee estas respuestas al momento: tu terapeuta puede tardar días en verlas. Si necesitas ayuda ahora, toca Crisis.',
  outOf: '{{total}} de {{max}}',
  noTotal: 'Sin total: faltan respuestas',
  risk: 'Respuesta de riesgo',
  bands: {
    minimal: 'Mínimo',
    mild: 'Leve',
    moderate: 'Moderado',
    moderatelySevere: 'Moderadamente grave',
    severe: 'Grave',
  },
  fell_one: 'bajó {{points}} punto',
  fell_other: 'bajó {{points}} puntos',
  rose_one: 'subió {{points}} punto',
  rose_other: 'subió {{points}} puntos',
  same: 'sin cambio',
  since: '{{change}} desde el {{date}}',
  course: 'Evolución en {{name}}',
  asList: 'Ver cada resultado',
  asChart: 'Ver la gráfica',
  ring: 'El anillo marca un cambio de {{count}} puntos o más.',
  plainSum:
    'Suma de las respuestas, de {{min}} a {{max}}. Interprétala con el manual de la escala.',
  latestHasNoTotal:
    'El resultado del {{date}} no tiene total: faltan respuestas.',
  partial: 'Faltan entradas en este teléfono, y quizá algún resultado.',
  columns: {total: 'Total', remarks: 'Observaciones'},
  counted: 'Se señalan los cambios de {{count}} puntos o más.',
  noDiagnosis: 'Un total no es un diagnóstico.',
  redDot: 'El punto rojo marca una respuesta de riesgo.',
  onlyLatest: 'La gráfica muestra solo los últimos {{count}} totales.',
  measuredFrom: 'El cambio se mide desde el total de {{total}} del {{date}}.',
  undrawnRisk_one: 'La respuesta de riesgo del {{date}} no está en la gráfica.',
  undrawnRisk_other:
    'Hay {{count}} respuestas de riesgo que no están en la gráfica. La última es del {{date}}.',
  own: {
    title: 'Cómo vas',
    first:
      'Gracias por responder. Cuando lo hagas de nuevo, verás aquí cómo va cambiando.',
    fell: 'Tus respuestas muestran menos malestar que el {{date}}.',
    rose: 'Tus respuestas muestran más malestar que el {{date}}. Hay semanas más difíciles, y vale la pena hablarlo con tu terapeuta.',
    steady:
      'Tus respuestas se parecen a las del {{date}}. Las subidas y bajadas pequeñas son habituales.',
    unread:
      'Así han ido tus respuestas desde el {{date}}. Tu terapeuta puede explicarte qué significan.',
    skipped:
      'Dejaste alguna pregunta sin responder, y está bien. Esta vez no se puede comparar con otras.',
    risk: 'Gracias por contarlo. Una de tus respuestas merece atención, y tu terapeuta puede tardar en verla: si lo necesitas, pide ayuda ahora.',
    riskRefused:
      'Una de tus respuestas merece atención, y no le llegó a tu terapeuta. Si lo necesitas, pide ayuda ahora.',
    onlyLatest: 'La línea muestra solo tus últimos {{count}} resultados.',
    noDiagnosis:
      'Esto no es un diagnóstico. Sirve para conversarlo en tus sesiones.',
  },
};

export const en: typeof es = {
  row_one: '{{count}} question · in {{languages}}',
  row_other: '{{count}} questions · in {{languages}}',
  languages: {es: 'Spanish', en: 'English', pt: 'Portuguese'},
  none: 'No scales are available yet. You can ask for the ones you use from Help.',
  notReadAtOnce:
    'Nobody reads these answers right away: your therapist may take days to see them. If you need help now, tap Crisis.',
  outOf: '{{total}} of {{max}}',
  noTotal: 'No total: answers are missing',
  risk: 'Risk answer',
  bands: {
    minimal: 'Minimal',
    mild: 'Mild',
    moderate: 'Moderate',
    moderatelySevere: 'Moderately severe',
    severe: 'Severe',
  },
  fell_one: 'down {{points}} point',
  fell_other: 'down {{points}} points',
  rose_one: 'up {{points}} point',
  rose_other: 'up {{points}} points',
  same: 'no change',
  since: '{{change}} since {{date}}',
  course: '{{name}} over time',
  asList: 'See each result',
  asChart: 'See the chart',
  ring: 'A ring marks a change of {{count}} points or more.',
  plainSum:
    'The sum of the answers, from {{min}} to {{max}}. Read it with the scale’s manual.',
  latestHasNoTotal: 'The result of {{date}} has no total: answers are missing.',
  partial: 'This phone lacks some entries, and so perhaps a result.',
  columns: {total: 'Total', remarks: 'Remarks'},
  counted: 'Changes of {{count}} points or more are noted.',
  noDiagnosis: 'A total is not a diagnosis.',
  redDot: 'A red dot marks a risk answer.',
  onlyLatest: 'The chart shows only the last {{count}} totals.',
  measuredFrom:
    'The change is measured from the total of {{total}} on {{date}}.',
  undrawnRisk_one: 'The risk answer of {{date}} is not on the chart.',
  undrawnRisk_other:
    '{{count}} risk answers are not on the chart. The latest is from {{date}}.',
  own: {
    title: 'How you are doing',
    first:
      'Thank you for answering. When you do it again, you will see here how it changes.',
    fell: 'Your answers show less distress than on {{date}}.',
    rose: 'Your answers show more distress than on {{date}}. Some weeks are harder, and it is worth talking over with your therapist.',
    steady:
      'Your answers are much like those of {{date}}. Small ups and downs are usual.',
    unread:
      'This is how your answers have gone since {{date}}. Your therapist can tell you what they mean.',
    skipped:
      'You left something unanswered, and that is fine. We just can’t compare this time with the others.',
    risk: 'Thank you for saying so. One of your answers deserves attention, and your therapist may not see it soon: if you need to, ask for help now.',
    riskRefused:
      'One of your answers deserves attention, and it did not reach your therapist. If you need to, ask for help now.',
    onlyLatest: 'The line shows only your last {{count}} results.',
    noDiagnosis:
      'This is not a diagnosis. It is something to talk over in your sessions.',
  },
};

export const pt: typeof es = {
  row_one: '{{count}} pergunta · em {{languages}}',
  row_other: '{{count}} perguntas · em {{languages}}',
  languages: {es: 'espanhol', en: 'inglês', pt: 'português'},
  none: 'Ainda não há escalas disponíveis. Você pode pedir as que usa em Ajuda.',
  notReadAtOnce:
    'Ninguém lê estas respostas na hora: quem atende você pode levar dias para vê-las. Se precisar de ajuda agora, toque em Crise.',
  outOf: '{{total}} de {{max}}',
  noTotal: 'Sem total: faltam respostas',
  risk: 'Resposta de risco',
  bands: {
    minimal: 'Mínimo',
    mild: 'Leve',
    moderate: 'Moderado',
    moderatelySevere: 'Moderadamente grave',
    severe: 'Grave',
  },
  fell_one: 'caiu {{points}} ponto',
  fell_other: 'caiu {{points}} pontos',
  rose_one: 'subiu {{points}} ponto',
  rose_other: 'subiu {{points}} pontos',
  same: 'sem mudança',
  since: '{{change}} desde {{date}}',
  course: 'Evolução em {{name}}',
  asList: 'Ver cada resultado',
  asChart: 'Ver o gráfico',
  ring: 'O anel marca uma mudança de {{count}} pontos ou mais.',
  plainSum:
    'Soma das respostas, de {{min}} a {{max}}. Interprete com o manual da escala.',
  latestHasNoTotal: 'O resultado de {{date}} não tem total: faltam respostas.',
  partial: 'Faltam entradas neste celular, e talvez algum resultado.',
  columns: {total: 'Total', remarks: 'Observações'},
  counted: 'As mudanças de {{count}} pontos ou mais estão indicadas.',
  noDiagnosis: 'Um total não é um diagnóstico.',
  redDot: 'O ponto vermelho marca uma resposta de risco.',
  onlyLatest: 'O gráfico mostra só os últimos {{count}} totais.',
  measuredFrom:
    'A mudança é medida a partir do total de {{total}} em {{date}}.',
  undrawnRisk_one: 'A resposta de risco de {{date}} não está no gráfico.',
  undrawnRisk_other:
    'Há {{count}} respostas de risco que não estão no gráfico. A última é de {{date}}.',
  own: {
    title: 'Como você está indo',
    first:
      'Que bom que você respondeu. Quando fizer isso de novo, você verá aqui como vai mudando.',
    fell: 'Suas respostas mostram menos mal-estar do que em {{date}}.',
    rose: 'Suas respostas mostram mais mal-estar do que em {{date}}. Há semanas mais difíceis, e vale conversar sobre isso com quem atende você.',
    steady:
      'Suas respostas se parecem com as de {{date}}. Pequenos altos e baixos são comuns.',
    unread:
      'Assim foram suas respostas desde {{date}}. Quem atende você pode explicar o que significam.',
    skipped:
      'Você deixou alguma pergunta sem resposta, e tudo bem. Desta vez não dá para comparar com as outras.',
    risk: 'Que bom que você contou. Uma das suas respostas merece atenção, e quem atende você pode demorar a vê-la: se precisar, peça ajuda agora.',
    riskRefused:
      'Uma das suas respostas merece atenção, e ela não chegou a quem atende você. Se precisar, peça ajuda agora.',
    onlyLatest: 'A linha mostra só seus últimos {{count}} resultados.',
    noDiagnosis:
      'Isto não é um diagnóstico. Serve para conversar nas suas sessões.',
  },
};
