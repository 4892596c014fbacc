import type {Control} from 'react-hook-form';
import {
  profileFormSchema,
  type ProfileForm,
} from '../../../../domain/verification/form';
import type {TherapistProfile} from '../../../../domain/verification/profile';

export const STEPS = ['about', 'focus', 'price', 'license', 'summary'] as const;
export type Step = (typeof STEPS)[number];

export const FIELDS: Record<Step, (keyof ProfileForm)[]> = {
  about: ['photo', 'name', 'bio', 'practisingSince', 'gender'],
  focus: ['specialties', 'languages', 'approaches', 'firstSession'],
  price: ['currency', 'price'],
  license: ['licenseCountry', 'licenseNumber', 'showsLicense', 'training'],
  summary: [],
};

export interface StepProps {
  control: Control<ProfileForm>;
}

/** The first step that lacks something, or else the summary. */
export function firstUnfinishedStep(
  form: ProfileForm,
  {documents}: TherapistProfile,
): Step {
  const issues = profileFormSchema.safeParse(form).error?.issues ?? [];
  const isWrong = (field: string) => issues.some(({path}) => path[0] === field);
  return (
    STEPS.find(step => FIELDS[step].some(isWrong)) ??
    (documents.length > 0 ? 'summary' : 'license')
  );
}
