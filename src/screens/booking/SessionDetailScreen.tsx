import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {canJoin, otherParty} from '../../../domain/booking/booking';
import {canCancel} from '../../../domain/booking/cancellation';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Loaded} from '../../components/Loaded';
import {ProfileHeader} from '../../components/ProfileHeader';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {StatusTag} from '../../components/SessionRow';
import {usePaymentQuery} from '../../store/payments';
import {useBookingQuery} from '../../store/sessions';
import {useUser} from '../../store/store';
import type {ScreenProps} from '../../types/routes';
import {useNow} from '../../utils/useNow';
import {SessionShare} from '../earnings/SessionShare';
import {Receipt} from '../payments/Receipt';
import {CancellationTerms} from './CancellationTerms';
import {CancelSheet} from './CancelSheet';
import {SessionEnding} from './SessionEnding';
import {SessionFacts} from './SessionFacts';

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>) {
  const {t} = useTranslation();
  const user = useUser();
  const now = useNow();
  const {bookingId} = route.params;
  const session = useBookingQuery(bookingId);
  const payment = usePaymentQuery(bookingId);
  const [cancelling, setCancelling] = useState(false);
  const side = user.role === 'patient' ? 'patient' : 'therapist';
  const Money = side === 'patient' ? Receipt : SessionShare;

  return (
    <Screen
      title={t('booking.detail')}
      hero={
        session.data && (
          <ProfileHeader name={otherParty(session.data, user.id).name}>
            <Row>
              <StatusTag status={session.data.status} />
            </Row>
          </ProfileHeader>
        )
      }
      footer={
        session.data &&
        canJoin(session.data, now) && (
          <Button
            icon={Video}
            label={t('sessions.join')}
            onPress={() => navigation.navigate('Room', {bookingId})}
          />
        )
      }>
      <Loaded query={session}>
        {booking => (
          <>
            <SessionEnding booking={booking} side={side} />
            <Card>
              <SessionFacts startAt={booking.startAt} />
            </Card>
            <Section title={t(`booking.money.${side}`)}>
              <Loaded query={payment} skeletonRows={1}>
                {paid => (
                  <Card>
                    <Money payment={paid} />
                  </Card>
                )}
              </Loaded>
            </Section>
            <ListRow
              icon={UserRound}
              title={t(`booking.seeOther.${side}`)}
              onPress={() =>
                side === 'patient'
                  ? navigation.navigate('TherapistProfile', {
                      therapistId: booking.therapistId,
                    })
                  : navigation.navigate(
                      'PatientDetail',
                      {patientId: booking.patientId},
                      {pop: true},
                    )
              }
            />
            {canCancel(booking, side, now) && (
              <>
                {side === 'patient' && (
                  <CancellationTerms startAt={booking.startAt} />
                )}
                <Button
                  variant="outline"
                  icon={CalendarX}
                  label={t('booking.cancel.action')}
                  onPress={() => setCancelling(true)}
                />
                {cancelling && (
                  <CancelSheet
                    booking={booking}
                    side={side}
                    onClose={() => setCancelling(false)}
                  />
                )}
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
