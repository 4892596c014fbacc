import {useTranslation} from 'react-i18next';
import {figuresOf} from '../../../../domain/payments/earnings/ledger';
import {shareStatusOf} from '../../../../domain/payments/earnings/shareStatus';
import {
  receiptStatusOf,
  type Payment,
} from '../../../../domain/payments/payment';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {NetBreakdown} from '../../payments/earnings/NetBreakdown';

function Charge({payment, paidAt}: {payment: Payment; paidAt: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {receiptNumber, providerRef, currency, payableAt} = payment;
  const status = receiptStatusOf(payment);
  const share = shareStatusOf(payment, useNow());

  return (
    <>
      <Fact
        label={t('payments.receipt')}
        value={receiptNumber ?? t('payments.numberPending')}
      />
      <Fact
        label={t('payments.paidOn')}
        value={format.dateAndTime(paidAt, 'medium')}
      />
      <Fact
        label={t('earnings.state')}
        value={
          status === 'chargedBack'
            ? t('caseFacts.chargedBack')
            : t(`payments.statuses.${status}`)
        }
      />
      {providerRef && (
        <Fact label={t('caseFacts.processorRef')} value={providerRef} />
      )}
      <NetBreakdown
        figures={figuresOf(payment)}
        currency={currency}
        disputed={share === 'disputed'}
      />
      <Fact
        label={t('caseFacts.share')}
        value={t(`earnings.shares.${share}`)}
      />
      {share === 'recent' && payableAt && (
        <Fact
          label={t('caseFacts.payableAt')}
          value={format.dateAndTime(payableAt, 'medium')}
        />
      )}
    </>
  );
}

/** What the patient paid, what went back, and where the therapist's share is. */
export function PaymentFacts({payment}: {payment: Payment | null}) {
  const {t} = useTranslation();

  return (
    <Section title={t('caseFacts.payment')}>
      <Card>
        {payment?.paidAt ? (
          <Charge payment={payment} paidAt={payment.paidAt} />
        ) : (
          <Text color="muted">{t('caseFacts.notCharged')}</Text>
        )}
      </Card>
    </Section>
  );
}
