import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../../../domain/core/language';
import {APPROACHES, SPECIALTIES} from '../../../../domain/directory/listing';
import {
  FIRST_SESSION_MAX,
  MOST_APPROACHES,
  MOST_SPECIALTIES,
} from '../../../../domain/verification/form';
import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {ParagraphField} from './ParagraphField';
import type {StepProps} from './steps';

interface ChipsFieldProps extends StepProps {
  name: 'specialties' | 'languages' | 'approaches';
  /** A `line` explains its option once that is chosen. */
  options: {value: string; label: string; line?: string}[];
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
      {options.map(({value, label, line}) =>
        line && chosen.includes(value) ? (
          <Text key={value} variant="small">{`${label}: ${line}`}</Text>
        ) : null,
      )}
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
      <ChipsField
        control={control}
        name="approaches"
        most={MOST_APPROACHES}
        options={APPROACHES.map(value => ({
          value,
          label: t(`approaches.${value}.name`),
          line: t(`approaches.${value}.line`),
        }))}
      />
      <ParagraphField
        control={control}
        name="firstSession"
        most={FIRST_SESSION_MAX}
        label={t('background.firstSession.label')}
        placeholder={t('background.firstSession.prompt')}
      />
    </>
  );
}
