import type {Language} from '../../core/language';
import type {Form} from '../../core/forms/form';

/** The most that can be loaded, counting each language. A phone fetches them all. */
export const MOST_SCALES = 60;

/** A scale in one language, as the operator loaded it. */
export interface Scale {
  language: Language;
  form: Form;
}

/** Each scale's wordings, the one in this language first, in the order of their titles. */
export function byScale(scales: Scale[], language: Language): Scale[][] {
  const isOwn = (scale: Scale) => Number(scale.language === language);
  const wordings = new Map<string | undefined, Scale[]>();
  for (const scale of [...scales].sort(
    (a, b) => isOwn(b) - isOwn(a) || a.form.title.localeCompare(b.form.title),
  )) {
    const {scaleId} = scale.form;
    wordings.set(scaleId, [...(wordings.get(scaleId) ?? []), scale]);
  }
  return [...wordings.values()];
}
