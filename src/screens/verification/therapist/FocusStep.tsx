import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../../../domain/core/language';
import {SPECIALTIES} from '../../../../domain/directory/listing';
import {MOST_SPECIALTIES} from '../../../../domain/verification/form';
import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Layout';
import type {StepProps} from './steps';

interface ChipsFieldProps extends StepProps {
  name: 'specialties' | 'languages';
  options: {value: string; label: string}[];
  most?: number;
}

function ChipsField({control, name, options, most}: ChipsFieldProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const chosen: string[] = field.value;
  const title = t(`profile.focus.${name}`);

  return (
    <Field
      label={title}
      hint={
        most
          ? t('profile.focus.chosen', {chosen: chosen.length, most})
          : undefined
      }
      error={fieldState.error?.message}>
      <Row wrap role="group" aria-label={title}>
        {options.map(({value, label}) => {
          const selected = chosen.includes(value);
          return (
            <Chip
              key={value}
              label={label}
              selected={selected}
              disabled={!selected && chosen.length === most}
              onPress={() =>
                field.onChange(
                  selected
                    ? chosen.filter(other => other !== value)
                    : [...chosen, value],
                )
              }
            />
          );
        })}
      </Row>
    </Field>
  );
}

export function FocusStep({control}: StepProps) {
  const {t} = useTranslation();

  return (
    <>
      <ChipsField
        control={control}
        name="specialties"
        most={MOST_SPECIALTIES}
        options={SPECIALTIES.map(value => ({
          value,
          label: t(`labels.specialties.${value}`),
        }))}
      />
      <ChipsField
        control={control}
        name="languages"
        options={LANGUAGES.map(value => ({
          value,
          label: t(`labels.languages.${value}`),
        }))}
      />
    </>
  );
}
