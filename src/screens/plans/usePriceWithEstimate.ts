import type {Price} from '../../../domain/core/money';
import {useEstimate} from '../../hooks/useEstimate';
import {useFormat} from '../../hooks/useFormat';

/** `120.000 COP (≈ 560 MXN)`, for a sentence. */
export function usePriceWithEstimate(price: Price | null) {
  const format = useFormat();
  const estimate = useEstimate(price);
  return price && format.price(price) + (estimate ? ` (${estimate.text})` : '');
}
