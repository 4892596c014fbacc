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
  const served = COUNTRY_CODES.map(optionOf).sort((a, b) =>
    a.label.localeCompare(b.label),
  );

  return {served, anywhere: [...served, optionOf<Residence>(ELSEWHERE)]};
}
