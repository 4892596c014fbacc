import Gift from 'lucide-react-native/icons/gift';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {canJoin, isFree, otherParty} from '../../../../domain/booking/booking';
import {canRejoin} from '../../../../domain/call/room';
import {wasShortOrBroken} from '../../../../domain/support/cases/problem';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconLine} from '../../../components/IconLine';
import {Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {ProfileHeader} from '../../../components/ProfileHeader';
import {Screen} from '../../../components/Screen';
import {SessionOutcome} from '../../../components/SessionOutcome';
import {SessionStatusTag} from '../../../components/SessionRow';
import {Text} from '../../../components/Text';
import {useSide, useUser} from '../../../hooks/useUser';
import type {ScreenProps} from '../../../types/routes';
import {useBooking} from '../../../hooks/useBooking';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {ProblemRow, SessionCases} from '../../support/cases/SessionHelp';
import {BookAgain} from '../BookAgain';
import {OfferAnother} from './OfferAnother';
import {ProposalCard} from './ProposalCard';
import {SessionAttendance} from '../../../components/SessionAttendance';
import {SessionChanges} from './SessionChanges';
import {SessionMoney} from './SessionMoney';
import {SessionFacts} from '../SessionFacts';
import {TherapistLink} from '../TherapistLink';

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>) {
  const {t} = useTranslation();
  const user = useUser();
  const now = useNow();
  const {bookingId} = route.params;
  const session = useBooking(bookingId);
  const format = useFormat();
  const side = useSide();
  const again = session.data && canRejoin(session.data, now);
  const planId = session.data?.plan?.id;
  const money = session.data && !isFree(session.data) && (
    <SessionMoney booking={session.data} side={side} now={now} />
  );
  // Where a refund stands matters more than what to book next.
  const moneyFirst = session.data?.status === 'refunded';
  const offersHelp =
    session.data?.attendance.times !== undefined &&
    wasShortOrBroken(session.data, now);

  return (
    <Screen
      title={t('booking.detail')}
      hero={
        session.data && (
          <ProfileHeader name={otherParty(session.data, user.id).name}>
            <Row>
              <SessionStatusTag booking={session.data} now={now} />
            </Row>
          </ProfileHeader>
        )
      }
      footer={
        session.data &&
        (again || canJoin(session.data, now)) && (
          <Button
            variant={again ? 'outline' : 'primary'}
            icon={Video}
            label={t(again ? 'call.ended.rejoin' : 'sessions.join')}
            onPress={() =>
              navigation.navigate('Room', {bookingId}, {pop: true})
            }
          />
        )
      }>
      <Loaded query={session}>
        {booking => (
          <>
            <SessionOutcome booking={booking} side={side} />
            <SessionCases booking={booking} offered={offersHelp} />
            <ProposalCard booking={booking} now={now} />
            <Card>
              <SessionFacts {...booking} />
              {isFree(booking) && (
                <IconLine icon={Gift}>
                  {t(
                    booking.firstMeeting
                      ? 'booking.firstMeeting.offered'
                      : 'booking.free',
                  )}
                </IconLine>
              )}
              {booking.move && (
                <Text variant="small" color="muted">
                  {t('reschedule.was', format.moment(booking.move.from))}
                </Text>
              )}
            </Card>
            {side === 'therapist' && (
              <ListRow
                icon={UserRound}
                title={t('booking.seeOther.therapist')}
                onPress={() =>
                  navigation.navigate(
                    'PatientDetail',
                    {patientId: booking.patientId},
                    {pop: true},
                  )
                }
              />
            )}
            <SessionAttendance booking={booking} />
            {moneyFirst && money}
            <SessionChanges booking={booking} side={side} now={now} />
            {side === 'patient' && (
              <>
                <BookAgain after={booking} now={now} />
                <TherapistLink therapistId={booking.therapistId} />
              </>
            )}
            {side === 'therapist' && (
              <OfferAnother patientId={booking.patientId} />
            )}
            {planId !== undefined && (
              <ListRow
                icon={Repeat}
                title={t('plans.title')}
                onPress={() =>
                  navigation.navigate('CarePlan', {planId}, {pop: true})
                }
              />
            )}
            {!moneyFirst && money}
            {!offersHelp && <ProblemRow booking={booking} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
