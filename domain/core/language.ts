import {z} from 'zod';

export const LANGUAGES = ['es', 'en', 'pt'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const languageOf = (locale: string): Language =>
  languageSchema.catch('es').parse(locale.split('-')[0]);
