import {useTranslation} from 'react-i18next';
import type {Payment} from '../../../../domain/payments/payment';
import {figuresOf} from '../../../../domain/payments/earnings/ledger';
import {shareStatusOf} from '../../../../domain/payments/earnings/shareStatus';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {NetBreakdown} from './NetBreakdown';
import {useWhenDue} from './useWhenDue';

/** What one session earns its therapist, and where that money is. */
export function SessionShare({payment}: {payment: Payment}) {
  const {t} = useTranslation();
  const now = useNow();
  const whenDue = useWhenDue(now);
  const status = shareStatusOf(payment, now);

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
          {(status === 'case' || status === 'recent') &&
            ` ${whenDue(payment, status)}`}
        </Text>
      )}
    </>
  );
}
