import {z} from 'zod';

export const QUESTION_TYPES = [
  'text',
  'line',
  'choice',
  'choices',
  'number',
  'date',
  'birthDate',
  'phone',
  'document',
  'rating',
  'time',
] as const;

export type QuestionType = (typeof QUESTION_TYPES)[number];

/** The answers that a `rating` can have. */
export const RATINGS = Array.from({length: 11}, (_, rating) => String(rating));

const optionSchema = z.object({
  id: z.string(),
  label: z.string(),
  /** What it adds to a scale's total. A question is scored when its options have one. */
  weight: z.number().optional(),
  /** Choosing it is a sign of risk. */
  risk: z.boolean().optional(),
});

export type Option = z.infer<typeof optionSchema>;

export const questionSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** Read it with `typeOf`. */
  type: z.enum(QUESTION_TYPES).optional(),
  options: z.array(optionSchema).optional(),
  hint: z.string().optional(),
  placeholder: z.string().optional(),
  /** A title. Neighbours that share one stand under it, and make one step. */
  section: z.string().optional(),
  required: z.boolean().optional(),
  /** The id of a question. This one is put out of the way until either has an answer. */
  shownAfter: z.string().optional(),
  /** Its answer stays out of a patient's copy. */
  private: z.boolean().optional(),
  /** Replaces the usual limit of a typed answer, in characters. */
  maxLength: z.number().optional(),
  /** The range of a number. */
  range: z.object({min: z.number(), max: z.number()}).optional(),
});

export type Question = z.infer<typeof questionSchema>;

/** An intake, a consent, a note's template, a worksheet or a scale, in the words of one language. */
export const formSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Read before the questions: instructions, or the text that is consented to. */
  text: z.string().optional(),
  questions: z.array(questionSchema),
  /** Only a scale has it. Forms that share it are scored alike, whatever their language, and make one chart. */
  scaleId: z.string().optional(),
});

export type Form = z.infer<typeof formSchema>;

/** By question id: an option's id, several of them, or text. Once read, a date is `2027-02-01` and a number `7.5`. */
const answersSchema = z.record(
  z.string(),
  z.union([z.string(), z.array(z.string())]),
);

export type Answers = z.infer<typeof answersSchema>;
export type Answer = Answers[string];

/** It carries its form, so it keeps the wording that was shown whatever is edited later. */
export const filledFormSchema = z.object({
  form: formSchema,
  answers: answersSchema,
});

export type FilledForm = z.infer<typeof filledFormSchema>;

export const typeOf = ({type, options}: Question): QuestionType =>
  type ?? (options ? 'choice' : 'text');

export const hasOptions = (question: Question): boolean =>
  ['choice', 'choices'].includes(typeOf(question));

export const textOf = (answer: Answer | undefined): string =>
  typeof answer === 'string' ? answer : '';

/** The options that an answer names, in the question's order. */
export const chosenIn = ({options = []}: Question, answer?: Answer) =>
  options.filter(({id}) => [answer].flat().includes(id));

export const isRiskAnswer = (question: Question, answer?: Answer): boolean =>
  chosenIn(question, answer).some(({risk}) => risk);

export const isShown = (
  {id, shownAfter}: Question,
  answers: Answers,
): boolean => !shownAfter || id in answers || shownAfter in answers;

const wordingOf = (form: Form) => JSON.stringify(formSchema.parse(form));

export const isSameWording = (one: Form, other: Form): boolean =>
  wordingOf(one) === wordingOf(other);

interface FormSection {
  title?: string;
  questions: Question[];
}

export function sectionsOf(questions: Question[]): FormSection[] {
  const sections: FormSection[] = [];
  for (const question of questions) {
    const last = sections[sections.length - 1];
    if (last && last.title === question.section) {
      last.questions.push(question);
    } else {
      sections.push({title: question.section, questions: [question]});
    }
  }
  return sections;
}

export function withoutPrivate({form, answers}: FilledForm): FilledForm {
  const questions = form.questions.filter(question => !question.private);
  return {
    form: {...form, questions},
    answers: Object.fromEntries(
      Object.entries(answers).filter(([id]) =>
        questions.some(question => question.id === id),
      ),
    ),
  };
}
