import type {ProfileForm} from './form';

/** Some fields of the form, which need not be valid. */
export type ProfileDraft = Partial<ProfileForm>;
type Field = keyof ProfileForm;

/** Each of a pair means nothing without the other, so they change as one. */
const PAIRS: Field[][] = [
  ['price', 'currency'],
  ['licenseNumber', 'licenseCountry'],
];

/** The list fixes the order of a training's keys, which Firestore does not keep. */
const textOf = (value: unknown) =>
  JSON.stringify(value, ['title', 'school', 'year']);

export const isSameValue = (a: unknown, b: unknown): boolean =>
  textOf(a) === textOf(b);

/** The fields of `after` that differ from `before`, but for those in `except`. */
export function changesBetween(
  before: ProfileForm,
  after: ProfileForm,
  except: ProfileDraft = {},
): ProfileDraft {
  const differs = (field: Field) => !isSameValue(before[field], after[field]);
  return Object.fromEntries(
    (Object.keys(after) as Field[])
      .filter(
        field =>
          !(field in except) &&
          (PAIRS.find(pair => pair.includes(field)) ?? [field]).some(differs),
      )
      .map(field => [field, after[field]]),
  );
}
