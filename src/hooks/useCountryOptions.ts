import {useTranslation} from 'react-i18next';
import {
  COUNTRY_CODES,
  ELSEWHERE,
  type Residence,
} from '../../domain/core/places';

export function useCountryOptions() {
  const {t} = useTranslation();
  const optionOf = <Code extends Residence>(value: Code) => ({
    value,
    label: t(`labels.countries.${value as Residence}`),
  });
  const known = COUNTRY_CODES.map(optionOf).sort((a, b) =>
    a.label.localeCompare(b.label),
  );

  return {known, anywhere: [...known, optionOf<Residence>(ELSEWHERE)]};
}
