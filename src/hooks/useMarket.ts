import {useTranslation} from 'react-i18next';
import {
  WIDEST_MARKET,
  marketRefusalOf,
  type Dealing,
} from '../../domain/core/market';
import {useMarketQuery} from '../store/market';

/** No screen waits for it: until the server answers it is the widest, and the server has the last word. */
export function useMarket() {
  const {t} = useTranslation();
  const market = useMarketQuery({}).data ?? WIDEST_MARKET;

  return {
    ...market,
    /** Why a dealing lies outside the market, in words. */
    problemWith(dealing: Dealing) {
      const refusal = marketRefusalOf(market, dealing);
      return refusal ? t(`refusals.${refusal}`) : undefined;
    },
  };
}
