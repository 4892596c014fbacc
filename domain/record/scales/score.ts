import {
  chosenIn,
  filledFormSchema,
  isRiskAnswer,
  type Answers,
  type Form,
  type Question,
} from '../../core/forms/form';

export interface Score {
  /** Null unless every scored question has exactly one of its options as its answer. */
  total: number | null;
  /** An answer is a sign of risk, whether or not there is a total. */
  risk: boolean;
}

export const isScale = (form: Form): boolean => form.scaleId !== undefined;

export const weightsOf = ({options = []}: Question): number[] =>
  options.flatMap(({weight}) => weight ?? []);

export const scoredQuestionsOf = ({questions}: Pick<Form, 'questions'>) =>
  questions.filter(question => weightsOf(question).length > 0);

/** Without the noise that adding decimal weights leaves. */
export const sumOf = (weights: number[]): number =>
  Number(weights.reduce((sum, weight) => sum + weight, 0).toFixed(6));

/** The lowest and the highest total. */
export function rangeOf(form: Form) {
  const weights = scoredQuestionsOf(form).map(weightsOf);
  return {
    min: sumOf(weights.map(some => Math.min(...some))),
    max: sumOf(weights.map(some => Math.max(...some))),
  };
}

export function scoreAnswers(form: Form, answers: Answers): Score {
  const scored = scoredQuestionsOf(form);
  const weights = scored.flatMap(question => {
    const [chosen, another] = chosenIn(question, answers[question.id]);
    return another ? [] : (chosen?.weight ?? []);
  });
  return {
    total:
      scored.length > 0 && weights.length === scored.length
        ? sumOf(weights)
        : null,
    risk: form.questions.some(one => isRiskAnswer(one, answers[one.id])),
  };
}

/** The score of any content that holds an answered scale. */
export function scoreIn(content: unknown): Score | undefined {
  const filled = filledFormSchema.safeParse(content).data;
  return filled && isScale(filled.form)
    ? scoreAnswers(filled.form, filled.answers)
    : undefined;
}
