import type {Price} from '../../domain/core/money';
import {useEstimate} from '../hooks/useEstimate';
import {Text} from './Text';

interface EstimateProps {
  of: Price;
  paidAt?: number | null;
}

/** Goes beside any price that a patient sees. It draws nothing where there is no estimate. */
export function Estimate({of: price, paidAt}: EstimateProps) {
  const estimate = useEstimate(price, paidAt);

  return (
    estimate && (
      <Text variant="label" tone="info">
        {estimate.text}
      </Text>
    )
  );
}
