import {LANGUAGES, languageSchema} from '../../../../domain/core/language';
import type {Form} from '../../../../domain/core/forms/form';
import {UnfitScale} from '../../../../domain/record/scales/fhir/file';
import {readScale} from '../../../../domain/record/scales/fhir/readQuestionnaire';
import {
  INSTRUMENTS,
  RISK_ITEM,
  isNamedIn,
} from '../../../../domain/record/scales/instruments';
import type {Scale} from '../../../../domain/record/scales/scale';
import {packsInto} from '../../../../domain/core/packing';

/** Packed, a form must leave room in a task's envelope for the therapist's note. */
const PACKED_FORM_BYTES = 3000;
/** As JSON, it must leave room in a record's entry for its answers. */
const FORM_CHARACTERS = 40_000;

const RISK_ARGUMENT = 'risk=';
const ANY_LANGUAGE = LANGUAGES.join(', ');

export const riskItemsOf = ({questions}: Form) =>
  questions
    .filter(({options}) => options?.some(({risk}) => risk))
    .map(({id}) => id);

/** Some files name every option by a UUID, and those alone would fill a task's envelope. */
const renumbered = (form: Form): Form => ({
  ...form,
  questions: form.questions.map(({options, ...question}, at) => ({
    ...question,
    id: `${at + 1}`,
    ...(options && {
      options: options.map((option, place) => ({...option, id: `${place}`})),
    }),
  })),
});

/** The scale in a file's text, for the language and risk items among a command's arguments. */
export function scaleFrom(text: string, args: string[]): Scale {
  const riskItems = args
    .filter(one => one.startsWith(RISK_ARGUMENT))
    .map(one => one.slice(RISK_ARGUMENT.length));
  const [wanted, spare] = args.filter(one => !one.startsWith(RISK_ARGUMENT));
  if (spare ?? (wanted && !languageSchema.safeParse(wanted).success)) {
    throw new UnfitScale(
      `"${spare ?? wanted}" is not understood. After the file comes one language (${ANY_LANGUAGE}), and any risk=<linkId>.`,
    );
  }
  const {form: read, language: found} = readScale(text, {
    language: wanted,
    riskItems,
  });
  const form = renumbered(read);
  const language = languageSchema.safeParse(found).data;
  if (!language) {
    throw new UnfitScale(
      found
        ? `It is in "${found}". If it carries a translation, name that language after the file: ${ANY_LANGUAGE}.`
        : `It does not say its language. Name it after the file: ${ANY_LANGUAGE}.`,
    );
  }
  if (!form.title) {
    throw new UnfitScale('It has no title.');
  }
  const named = INSTRUMENTS.find(one => isNamedIn(form.title, one));
  if (named?.itemCodes.includes(RISK_ITEM) && !riskItemsOf(form)[0]) {
    throw new UnfitScale(
      `It is called ${named.name}, but no item has the LOINC code ${RISK_ITEM}, so a risk answer would go unseen. Use a file with LOINC's codes, or add risk=<that item’s linkId>.`,
    );
  }
  if (
    JSON.stringify(form).length > FORM_CHARACTERS ||
    !packsInto(form, PACKED_FORM_BYTES)
  ) {
    throw new UnfitScale(
      `Its ${form.questions.length} questions are too long to be sent as one task.`,
    );
  }
  return {language, form};
}
