import {useTranslation} from 'react-i18next';
import {BANDS, ceilingOf} from '../../../../domain/directory/bands';
import {LANGUAGES} from '../../../../domain/core/language';
import {COUNTRIES, ELSEWHERE} from '../../../../domain/core/places';
import {SPECIALTIES} from '../../../../domain/directory/listing';
import {useUser} from '../../../hooks/useUser';
import {useFormat} from '../../../hooks/useFormat';

/** What a patient can ask of a therapist, in the patient's language and currency. */
export function useTherapistOptions() {
  const {t} = useTranslation();
  const format = useFormat();
  const {country} = useUser();
  const currency = country === ELSEWHERE ? 'USD' : COUNTRIES[country].currency;

  return {
    specialties: SPECIALTIES.map(value => ({
      value,
      label: t(`labels.specialties.${value}`),
    })),
    languages: LANGUAGES.map(value => ({
      value,
      label: t(`labels.languages.${value}`),
    })),
    budgets: BANDS.map(value => {
      const ceiling = ceilingOf(value, currency);
      return {
        value,
        label: Number.isFinite(ceiling)
          ? t('directory.upTo', {price: format.money(ceiling, currency)})
          : t('directory.noLimit'),
      };
    }),
  };
}
