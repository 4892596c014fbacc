import type {Language} from '../../domain/core/language';
import {MATCH_COUNT} from '../../domain/directory/matching/matches';
import {fold} from '../../domain/core/text';
import type {MatchBrief} from '../../functions/src/assistant/adviseOnMatches';

const es = {
  label: '[Modelo simulado]',
  anxiety:
    'La ansiedad cansa mucho. Prueba a tomar aire contando hasta cuatro y a soltarlo contando hasta seis, unas cinco veces. ¿Qué estaba pasando cuando empezó?',
  sleep:
    'Dormir mal lo hace todo más difícil. Puede ayudar bajar la luz y anotar en tu diario lo que te da vueltas. ¿Desde cuándo te pasa?',
  session:
    'No hace falta llegar con todo claro. Anota qué te trae, desde cuándo y qué te gustaría que cambiara. Con eso basta para empezar.',
  other:
    'Gracias por contármelo. Ponerlo en palabras ya es un paso. ¿Qué es lo que más te pesa hoy?',
  summary:
    'Nos contaste qué te preocupa y cuándo prefieres hablar. Estas personas son las que más se acercan.',
  concern: 'Trata tu motivo principal',
  related: 'Trabaja otros temas',
  week: ' y tiene horas esta semana.',
  budget: ' y entra en tu presupuesto.',
};

const WORDS: Record<Language, typeof es> = {
  es,
  en: {
    label: '[Stand-in model]',
    anxiety:
      'Anxiety is tiring. Try breathing in for a count of four and out for a count of six, about five times. What was happening when it began?',
    sleep:
      'Poor sleep makes everything harder. It can help to dim the lights and put what is on your mind in your journal. How long has it been like this?',
    session:
      'You need not arrive with everything clear. Note what brings you, since when, and what you would like to change. That is enough to begin.',
    other:
      'Thank you for telling me. Putting it into words is already a step. What weighs on you most today?',
    summary:
      'You told us what worries you and when you prefer to talk. These people come closest.',
    concern: 'Works with your main concern',
    related: 'Works in other areas',
    week: ' and has hours this week.',
    budget: ' and is within your budget.',
  },
  pt: {
    label: '[Modelo simulado]',
    anxiety:
      'A ansiedade cansa muito. Tente inspirar contando até quatro e soltar o ar contando até seis, umas cinco vezes. O que estava acontecendo quando começou?',
    sleep:
      'Dormir mal deixa tudo mais difícil. Pode ajudar baixar a luz e anotar no diário o que não sai da cabeça. Desde quando isso acontece?',
    session:
      'Não é preciso chegar com tudo claro. Anote o que traz você, desde quando e o que gostaria de mudar. Isso basta para começar.',
    other:
      'Agradeço por me contar. Colocar em palavras já é um passo. O que mais pesa hoje?',
    summary:
      'Você contou o que preocupa e quando prefere conversar. Estas pessoas são as que mais se aproximam.',
    concern: 'Atende o seu motivo principal',
    related: 'Trabalha com outros temas',
    week: ' e tem horários nesta semana.',
    budget: ' e cabe no seu orçamento.',
  },
};

const TOPICS = [
  ['anxiety', /ansi|anxi|nerv/],
  ['sleep', /dorm|duerm|sleep|insom/],
  ['session', /sesion|session|sessao/],
] as const;

export function languageAskedFor(instructions: string): Language {
  if (instructions.includes('Portuguese')) {
    return 'pt';
  }
  return instructions.includes('English') ? 'en' : 'es';
}

export function cannedReply(message: string, language: Language): string {
  const topic = TOPICS.find(([, words]) => words.test(fold(message)))?.[0];
  return `${WORDS[language].label} ${WORDS[language][topic ?? 'other']}`;
}

export function cannedAdvice(
  {questionnaire, candidates}: MatchBrief,
  language: Language,
  withStranger: boolean,
) {
  const words = WORDS[language];
  return {
    summary: `${words.label} ${words.summary}`,
    picks: candidates
      .slice(0, MATCH_COUNT)
      .map(({id, specialties, priceBand, freeThisWeek}, index) => ({
        id: withStranger && index === 0 ? 't99' : id,
        reason:
          (specialties.includes(questionnaire.mainConcern)
            ? words.concern
            : words.related) +
          ((priceBand <= questionnaire.budget && words.budget) ||
            (freeThisWeek && words.week) ||
            '.'),
      })),
  };
}
