import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../domain/booking/booking';
import {
  receiptStatusOf,
  type PatientPayment,
} from '../../../domain/payments/payment';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Estimate} from '../../components/Estimate';
import {Fact} from '../../components/Fact';
import {Column, Row} from '../../components/Layout';
import {Loaded} from '../../components/Loaded';
import {ListScreen} from '../../components/ListScreen';
import {SessionOutcome} from '../../components/SessionOutcome';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {MOST_SESSIONS_FETCHED} from '../../services/booking/sessions';
import {useSessionsQuery} from '../../store/booking';
import {usePaymentsQuery} from '../../store/payments';
import type {ScreenProps} from '../../types/routes';
import {useFormat} from '../../hooks/useFormat';
import {usePaging} from '../../hooks/usePaging';
import {STATUS_TONES} from './Receipt';
import {SavedCardRow} from './SavedCardRow';

interface PaymentCardProps {
  payment: PatientPayment;
  /** Its session, if that was missed or cancelled late. */
  missed: Booking | undefined;
  onPress(): void;
}

function PaymentCard({payment, missed, onPress}: PaymentCardProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {therapistName, startAt, receiptNumber, amountMinor, currency} =
    payment;
  const status = receiptStatusOf(payment);

  return (
    <Card onPress={onPress}>
      <Row spread wrap>
        <Column gap={0}>
          <Text variant="heading">{format.money(amountMinor, currency)}</Text>
          <Estimate
            of={{priceMinor: amountMinor, currency}}
            paidAt={payment.paidAt}
          />
        </Column>
        <Tag
          tone={STATUS_TONES[status]}
          label={t(`payments.statuses.${status}`)}
        />
      </Row>
      <Column gap={4}>
        <Text>{therapistName}</Text>
        <Fact
          label={t('payments.sessionOn')}
          value={format.dateAndTime(startAt, 'withYear')}
        />
        <Fact
          label={t('payments.receipt')}
          value={receiptNumber ?? t('payments.numberPending')}
        />
      </Column>
      {missed && <SessionOutcome booking={missed} side="patient" />}
    </Card>
  );
}

export function PaymentsScreen({navigation}: ScreenProps<'Payments'>) {
  const {t} = useTranslation();
  const {count, pageOf} = usePaging();
  const history = usePaymentsQuery(count);
  const {items, more} = pageOf(history);
  const starts = items.map(({startAt}) => startAt);
  // By time and not by count, since free sessions are missed too and have no row here.
  const missed = useSessionsQuery(
    {
      as: 'patient',
      statuses: ['cancelled', 'no_show'],
      order: 'desc',
      from: Math.min(...starts),
      to: Math.max(...starts) + 1,
      count: MOST_SESSIONS_FETCHED,
    },
    {skip: starts.length === 0},
  ).data;

  return (
    <ListScreen
      title={t('payments.title')}
      onRefresh={history.refetch}
      items={items}
      renderRow={payment => (
        <PaymentCard
          payment={payment}
          missed={missed?.find(({id}) => id === payment.bookingId)}
          onPress={() =>
            navigation.navigate('SessionDetail', {bookingId: payment.bookingId})
          }
        />
      )}
      {...more}>
      <SavedCardRow />
      <Loaded
        query={history}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('payments.none')}
            text={t('payments.noneText')}>
            <Button
              label={t('payments.findTherapist')}
              onPress={() => navigation.navigate('Browse')}
            />
          </EmptyState>
        }
      />
    </ListScreen>
  );
}
