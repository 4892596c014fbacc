import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking, Side} from '../../../../domain/booking/booking';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {usePatientPaymentQuery, usePaymentQuery} from '../../../store/payments';
import {GiveBack} from '../../payments/earnings/GiveBack';
import {SessionShare} from '../../payments/earnings/SessionShare';
import {Receipt} from '../../payments/Receipt';

interface SessionMoneyProps {
  booking: Booking;
  side: Side;
  now: number;
}

function Paid({booking}: SessionMoneyProps) {
  return (
    <Loaded query={usePatientPaymentQuery(booking.id)} skeletonRows={1}>
      {payment => (
        <Card>
          <Receipt payment={payment} />
        </Card>
      )}
    </Loaded>
  );
}

function Earned({booking, now}: SessionMoneyProps) {
  return (
    <Loaded query={usePaymentQuery(booking.id)} skeletonRows={1}>
      {payment => (
        <Card>
          <SessionShare payment={payment} />
          <GiveBack payment={payment} name={booking.patientName} now={now} />
        </Card>
      )}
    </Loaded>
  );
}

/** What a session cost its patient, or earns its therapist. */
export const SessionMoney = memo(function Money(props: SessionMoneyProps) {
  const {t} = useTranslation();

  return (
    <Section title={t(`booking.money.${props.side}`)}>
      {props.side === 'patient' ? <Paid {...props} /> : <Earned {...props} />}
    </Section>
  );
});
