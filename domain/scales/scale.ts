import {z} from 'zod';
import {LANGUAGES} from '../core/language';
import {formSchema} from '../forms/form';

/** A scale in one language, as the operator loaded it. */
export const scaleSchema = z.object({
  id: z.string(),
  language: z.enum(LANGUAGES),
  form: formSchema,
});

export type Scale = z.infer<typeof scaleSchema>;
