import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {TherapistCountryField} from '../../../components/TherapistCountryField';
import {Toggle} from '../../../components/Toggle';
import type {StepProps} from './steps';

export function LicenseStep({control}: StepProps) {
  const {t} = useTranslation();
  const country = useController({control, name: 'licenseCountry'});
  const license = useController({control, name: 'licenseNumber'});
  const shows = useController({control, name: 'showsLicense'}).field;

  return (
    <>
      <TherapistCountryField
        kind="licenseCountry"
        label={t('profile.license.country')}
        value={country.field.value ?? undefined}
        onChange={country.field.onChange}
        error={country.fieldState.error?.message}
      />
      <TextField
        label={t('profile.license.number')}
        hint={t('profile.license.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={license.field.value}
        onChangeText={license.field.onChange}
        error={license.fieldState.error?.message}
      />
      <Toggle
        label={t('background.number.show')}
        on={shows.value}
        onChange={shows.onChange}>
        <Text variant="label">{t('background.number.show')}</Text>
        <Text variant="small" color="muted">
          {t('background.number.hint')}
        </Text>
      </Toggle>
    </>
  );
}
