import {useTranslation} from 'react-i18next';
import type {Payment} from '../../../domain/booking/payment';
import {figuresOf} from '../../../domain/earnings/ledger';
import {Text} from '../../components/Text';
import {NetBreakdown} from './NetBreakdown';

/** What one session earns its therapist, and where that money is. */
export function SessionShare({payment}: {payment: Payment}) {
  const {t} = useTranslation();
  const {currency, refund, share} = payment;

  return (
    <>
      <NetBreakdown figures={figuresOf(payment)} currency={currency} />
      {!refund && (
        <Text variant="small" color="muted">
          {t(`earnings.shareNotes.${share ?? 'upcoming'}`)}
        </Text>
      )}
    </>
  );
}
