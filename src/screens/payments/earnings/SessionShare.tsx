import {useTranslation} from 'react-i18next';
import type {Payment} from '../../../../domain/payments/payment';
import {
  figuresOf,
  shareStatusOf,
} from '../../../../domain/payments/earnings/ledger';
import {Text} from '../../../components/Text';
import {NetBreakdown} from './NetBreakdown';

/** What one session earns its therapist, and where that money is. */
export function SessionShare({payment}: {payment: Payment}) {
  const {t} = useTranslation();
  const status = shareStatusOf(payment);

  return (
    <>
      <NetBreakdown
        figures={figuresOf(payment)}
        currency={payment.currency}
        disputed={status === 'disputed'}
      />
      {status !== 'returned' && (
        <Text variant="small" color="muted">
          {t(`earnings.shareNotes.${status}`)}
        </Text>
      )}
    </>
  );
}
