import {z} from 'zod';
import {filledFormSchema, textOf} from '../../core/forms/form';
import {ageOn} from '../../core/forms/typedDate';

/** The server's time of what a patient sent. */
const sentAt = z.number();

/** The record's entries that come from before the first session. */
export const filedSchemas = [
  filledFormSchema.extend({
    kind: z.literal('intake'),
    filledBy: z.enum(['patient', 'therapist']),
    sentAt,
  }),
  /** `form.text` is the text that was accepted, and `answers.name` the typed name. */
  filledFormSchema.extend({kind: z.literal('consent'), sentAt}),
  z.object({kind: z.literal('withdrawal'), sentAt}),
] as const;

export type Filed = z.infer<(typeof filedSchemas)[number]>;

export type FiledIntake = Extract<Filed, {kind: 'intake'}>;

/** The first item of these kinds, in a list that runs from newest to oldest. */
export const latestOf = <
  Listed extends {content: {kind?: string} | null},
  Kind extends string,
>(
  items: Listed[],
  ...kinds: Kind[]
) =>
  items.find(
    (
      item,
    ): item is Listed & {content: Extract<Listed['content'], {kind: Kind}>} =>
      kinds.some(kind => kind === item.content?.kind),
  );

/** What heads a patient's page. Either may have been left unanswered. */
export function ageAndPlace({answers}: FiledIntake, today: string) {
  const birthDate = textOf(answers.birthDate);
  return {
    age: birthDate ? ageOn(today, birthDate) : undefined,
    place: textOf(answers.city) || undefined,
  };
}
