import {useTranslation} from 'react-i18next';
import {BANDS, ceilingOf} from '../../../../domain/directory/bands';
import {LANGUAGES} from '../../../../domain/core/language';
import {currencyOf} from '../../../../domain/core/places';
import {
  APPROACHES,
  GENDERS,
  SPECIALTIES,
} from '../../../../domain/directory/listing';
import {STARTING_RATES} from '../../../../domain/directory/rates';
import {useFormat} from '../../../hooks/useFormat';
import {useHomeCountry} from '../../../hooks/useHomeCountry';
import {useRatesQuery} from '../../../store/directory';

/** What a patient can ask of a therapist, in the patient's language and currency. */
export function useTherapistOptions() {
  const {t} = useTranslation();
  const format = useFormat();
  const currency = currencyOf(useHomeCountry());
  const rates = useRatesQuery().data ?? STARTING_RATES;

  return {
    specialties: SPECIALTIES.map(value => ({
      value,
      label: t(`labels.specialties.${value}`),
    })),
    languages: LANGUAGES.map(value => ({
      value,
      label: t(`labels.languages.${value}`),
    })),
    genders: GENDERS.map(value => ({
      value,
      label: t(`labels.genders.${value}`),
    })),
    approaches: APPROACHES.map(value => ({
      value,
      label: t(`approaches.${value}.name`),
      description: t(`approaches.${value}.line`),
    })),
    budgets: BANDS.map(value => {
      const ceiling = ceilingOf(value, currency, rates);
      return {
        value,
        label: Number.isFinite(ceiling)
          ? t('directory.upTo', {price: format.money(ceiling, currency)})
          : t('directory.noLimit'),
      };
    }),
  };
}
