import {ZodError} from 'zod';
import {Refusal} from '../domain/refusal';
import {i18n} from '../src/i18n';

/** A schema's message is the key of one of the app's texts, or else zod's own sentence. */
const inEnglish = (key: string) => i18n.t(key, {lng: 'en', defaultValue: key});

/** What an operator's command threw, as sentences. */
export function describeProblem(failure: unknown): string {
  if (failure instanceof ZodError) {
    return failure.issues
      .map(({path, message}) =>
        [path.join('.'), inEnglish(message)].filter(Boolean).join(': '),
      )
      .join('\n');
  }
  return failure instanceof Refusal
    ? inEnglish(`refusals.${failure.code}`)
    : (failure as Error).message;
}
