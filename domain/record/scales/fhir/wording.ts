import {UnfitScale} from './file';
import {extensionsOf, type Concept, type Element} from './resources';

const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
};

/** `es` for `es-MX`. */
export const primaryLanguageOf = (tag?: string) =>
  tag?.toLowerCase().split(/[-_]/)[0];

const withoutMarkup = (xhtml: string) =>
  xhtml
    .replace(/<(br|\/p|\/div|\/li|\/h\d)\b[^<>]*>/gi, '\n')
    .replace(/<[^<>]*>/g, '')
    .replace(/&(#?\w+);/g, (entity, name: string) =>
      /^#(\d{1,5}|x[\da-f]{1,4})$/i.test(name)
        ? String.fromCodePoint(Number(name.replace('#', '0')))
        : (ENTITIES[name] ?? entity),
    );

function renderedIn(element?: Element) {
  const [xhtml] = extensionsOf(element, 'rendering-xhtml');
  const [markdown] = extensionsOf(element, 'rendering-markdown');
  return xhtml?.valueString
    ? withoutMarkup(xhtml.valueString)
    : markdown?.valueMarkdown;
}

const translationsIn = (element?: Element): Concept['designation'] =>
  extensionsOf(element, 'translation').map(translation => {
    const [content] = extensionsOf(translation, 'content');
    return {
      language: extensionsOf(translation, 'lang')[0]?.valueCode,
      value: content?.valueString ?? content?.valueMarkdown,
    };
  });

/** Gives a text of the file in the wanted language, or '' where there is none. */
export type QuestionnaireWording = (
  text: string | undefined,
  element?: Element,
  designations?: Concept['designation'],
) => string;

/** A scale is never asked in two languages at once, so a text that lacks its translation is refused. */
export function wordingIn(
  wanted?: string,
  fileLanguage?: string,
): QuestionnaireWording {
  const own = primaryLanguageOf(fileLanguage);
  return (text, element, designations = []) => {
    const original = (text ?? renderedIn(element) ?? '').trim();
    if (!wanted || (wanted === own && original)) {
      return original;
    }
    const translation = [...translationsIn(element), ...designations]
      .find(({language}) => primaryLanguageOf(language) === wanted)
      ?.value?.trim();
    if (!translation && own && /\p{L}/u.test(original)) {
      throw new UnfitScale(
        `It is in "${own}", and has no translation into "${wanted}" of "${original.slice(0, 60)}".`,
      );
    }
    return translation || original;
  };
}
