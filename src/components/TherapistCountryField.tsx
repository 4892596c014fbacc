import type {Country} from '../../domain/core/places';
import {useCountryOptions} from '../hooks/useCountryOptions';
import {useMarket} from '../hooks/useMarket';
import {SelectField} from './SelectField';

interface TherapistCountryFieldProps {
  kind: 'licenseCountry' | 'bankCountry';
  label: string;
  value: Country | undefined;
  onChange(country: Country): void;
  error?: string;
}

/** Offers the market's countries. One that was saved from elsewhere still shows, with the reason that it cannot be used. */
export function TherapistCountryField({
  kind,
  error,
  ...field
}: TherapistCountryFieldProps) {
  const {therapistCountries, problemWith} = useMarket();
  const options = useCountryOptions().known.filter(
    ({value}) => value === field.value || therapistCountries.includes(value),
  );

  return (
    <SelectField
      {...field}
      options={options}
      error={error ?? problemWith({[kind]: field.value})}
    />
  );
}
