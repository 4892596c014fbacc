import {currencyOf} from '../../domain/core/places';
import type {Price} from '../../domain/core/money';
import {canEstimate, priceIn} from '../../domain/directory/rates';
import {serverNow} from '../services/core/clock';
import {useRatesQuery} from '../store/directory';
import {useFormat} from './useFormat';
import {useHomeCountry} from './useHomeCountry';
import {useOptionalUser} from './useUser';

/**
 * `≈ 560 MXN`: about what a foreign price is to a patient or a visitor, with the date of
 * its rate. Null when there is nothing to convert, or no rate near enough to now or to `paidAt`.
 */
export function useEstimate(
  price: Price | null | undefined,
  paidAt?: number | null,
) {
  const format = useFormat();
  const own = currencyOf(useHomeCountry());
  const pays = (useOptionalUser()?.role ?? 'patient') === 'patient';
  const isForeign = pays && !!price?.priceMinor && price.currency !== own;
  const rates = useRatesQuery(undefined, {skip: !isForeign}).data;
  const now = serverNow();

  return isForeign &&
    rates &&
    [now, paidAt ?? now].every(at => canEstimate(rates, at))
    ? {
        text: `≈\u00a0${format.money(priceIn(own, price, rates), own)}`,
        date: rates.date,
      }
    : null;
}
