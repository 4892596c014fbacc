import {useTranslation} from 'react-i18next';
import {hasCrisisLinesOnly, type Residence} from '../../../domain/core/places';
import type {Role} from '../../../domain/core/role';
import {Banner} from '../../components/Banner';
import {useCountryOptions} from '../../hooks/useCountryOptions';
import {useMarket} from '../../hooks/useMarket';

interface CountryLimitsProps {
  role: Role | undefined;
  country: Residence;
}

/** Tells someone what they could not do from their country, before they join. */
export function CountryLimits({role, country}: CountryLimitsProps) {
  const {t} = useTranslation();
  const {therapistCountries, problemWith} = useMarket();
  const paid = useCountryOptions().known.filter(({value}) =>
    therapistCountries.includes(value),
  );

  function explain() {
    if (hasCrisisLinesOnly(country)) {
      return t('market.crisisLinesOnly');
    }
    if (role === 'therapist' && !paid.some(({value}) => value === country)) {
      const countries = paid.map(({label}) => label).join(', ');
      return t('market.noTherapistsHere', {countries});
    }
    return role === 'patient' && problemWith({patientCountry: country});
  }

  const text = explain();
  return text ? <Banner tone="warning" text={text} /> : null;
}
