import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/SelectField';
import {TextField} from '../../../components/TextField';
import {useCountryOptions} from '../../../hooks/useCountryOptions';
import type {StepProps} from './steps';

export function LicenseStep({control}: StepProps) {
  const {t} = useTranslation();
  const countries = useCountryOptions();
  const country = useController({control, name: 'licenseCountry'});
  const license = useController({control, name: 'licenseNumber'});

  return (
    <>
      <SelectField
        label={t('profile.license.country')}
        options={countries.served}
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
    </>
  );
}
