import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';
import type {Price} from '../../domain/core/money';
import {ELSEWHERE, currencyOf} from '../../domain/core/places';
import {useEstimate} from '../hooks/useEstimate';
import {useFormat} from '../hooks/useFormat';
import {useHomeCountry} from '../hooks/useHomeCountry';
import {IconLine} from './IconLine';

/** Goes wherever a patient agrees to a charge. It draws nothing for one in their own currency. */
export function ConversionNote({price}: {price: Price}) {
  const {t} = useTranslation();
  const format = useFormat();
  const country = useHomeCountry();
  const estimate = useEstimate(price);
  const {priceMinor, currency} = price;

  if (
    priceMinor === 0 ||
    (country !== ELSEWHERE && currencyOf(country) === currency)
  ) {
    return null;
  }
  const charged = t('prices.chargedIn', {
    currency,
    name: t(`profile.currencies.${currency}`),
  });
  return (
    <IconLine icon={ArrowLeftRight} variant="small" color="muted">
      {estimate
        ? `${charged} ${t('prices.rateOf', {date: format.date(estimate.date, 'short')})}`
        : charged}
    </IconLine>
  );
}
