import {z} from 'zod';
import {formSchema, type Form, type Question} from '../core/forms/form';
import {NOTE_MAX} from './entry';

/** Each template's questions. One id means one thing in all of them, so its answer survives a change of template. */
const TEMPLATES = {
  assessment: [
    'reason',
    'history',
    'background',
    'mentalState',
    'signs',
    'impression',
    'plan',
    'remarks',
  ],
  progress: ['brought', 'worked', 'signs', 'plan', 'remarks'],
  risk: [
    'ideation',
    'intent',
    'attempts',
    'others',
    'factors',
    'protective',
    'level',
    'measures',
    'plan',
    'remarks',
  ],
  discharge: ['ending', 'course', 'outcome', 'signs', 'plan', 'remarks'],
  free: ['text', 'remarks'],
} as const;

export type TemplateId = keyof typeof TEMPLATES;

export const TEMPLATE_IDS = Object.keys(TEMPLATES) as TemplateId[];

type QuestionId = (typeof TEMPLATES)[TemplateId][number];

/** They end each of a therapist's own templates. */
const CLOSING_QUESTIONS = ['signs', 'plan', 'remarks'] as const;

/** What `signs` says until it is answered. */
export const UNASSESSED = 'unassessed';

const OPTIONS = {
  signs: [UNASSESSED, 'absent', 'present'],
  level: ['none', 'low', 'moderate', 'high'],
  ideation: ['denied', 'passive', 'active', 'planned'],
  ending: ['goalsMet', 'agreed', 'dropout', 'referral'],
} as const;

export const ownTemplateSchema = formSchema.pick({
  title: true,
  questions: true,
});

export type OwnTemplate = z.infer<typeof ownTemplateSchema>;

export const TITLE_MAX = 60;

const USED_ONCE: string[] = ['assessment', 'risk', 'discharge'];

/** What a new note starts with, given the template of the patient's last one. */
export function templateAfter(last: string | undefined): string {
  if (last === undefined) {
    return 'assessment';
  }
  return USED_ONCE.includes(last) ? 'progress' : last;
}

type OptionId = (typeof OPTIONS)[keyof typeof OPTIONS][number];

/** One language's words for the templates. */
interface TemplateWords {
  titles: Record<TemplateId, string>;
  questions: Record<QuestionId, string>;
  placeholders: Partial<Record<QuestionId, string>>;
  options: Record<OptionId, string>;
}

function questionOf(id: QuestionId, words: TemplateWords): Question {
  const choices: Partial<Record<QuestionId, readonly OptionId[]>> = OPTIONS;
  const options = choices[id]?.map(one => ({
    id: one,
    label: words.options[one],
  }));
  return {
    id,
    text: words.questions[id],
    ...(options
      ? {options}
      : {placeholder: words.placeholders[id], maxLength: NOTE_MAX}),
    ...(id === 'level' && {required: true}),
    ...(id === 'remarks' && {private: true}),
  };
}

export const templateOf = (id: TemplateId, words: TemplateWords): Form => ({
  id,
  title: words.titles[id],
  questions: TEMPLATES[id].map(question => questionOf(question, words)),
});

export const ownTemplateOf = (
  id: string,
  {title, questions}: OwnTemplate,
  words: TemplateWords,
): Form => ({
  id,
  title,
  questions: [
    ...questions,
    ...CLOSING_QUESTIONS.map(one => questionOf(one, words)),
  ],
});
