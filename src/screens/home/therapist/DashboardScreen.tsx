import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {roomRefusal} from '../../../../domain/call/room';
import {HOUR, addDays, startOfDate} from '../../../../domain/core/time';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {useHomeSessionsQuery} from '../../../store/booking';
import {slotsApi} from '../../../store/scheduling';
import {useAppDispatch} from '../../../store/hooks';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {IntakeOfferRow} from '../../intake/therapist/IntakeOfferRow';
import {useArrivalRows} from '../../intake/therapist/useArrivals';
import {InviteRow} from '../../patients/invitations/InviteRow';
import {PayoutAlert} from '../../payments/earnings/PayoutAlert';
import {ProfileStatus} from '../../verification/therapist/ProfileStatus';
import {PendingRisks} from '../../safety/risk/PendingRisks';
import {UnreadableChanges} from '../../sealing/items/UnreadableChanges';
import {ActionTiles} from '../../../components/ActionTiles';
import {PracticeSummary} from './PracticeSummary';
import {DaySessions} from './DaySessions';
import {PracticeAlerts} from './PracticeAlerts';
import {MOST_SESSIONS_IN_DAY} from '../../../hooks/useTakenTime';

export function DashboardScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const arrivals = useArrivalRows(now);
  const today = format.dateOf(now);
  // Wider than the day, because a session across midnight can be joined from either day.
  const range = {
    from: startOfDate(today, format.timeZone) - 2 * HOUR,
    to: startOfDate(addDays(today, 1), format.timeZone) + HOUR,
  };
  const near = useHomeSessionsQuery({
    ...range,
    as: 'therapist',
    statuses: ['confirmed', 'completed', 'no_show'],
    order: 'asc',
    count: 2 * MOST_SESSIONS_IN_DAY,
  });
  const sessions = near.data?.filter(
    booking =>
      format.dateOf(booking.startAt) === today || !roomRefusal(booking, now),
  );

  const refresh = () => {
    dispatch(slotsApi.util.invalidateTags(['Slots']));
    return near.refetch();
  };

  return (
    <Screen
      onRefresh={refresh}
      hero={<PracticeSummary sessionsToday={sessions?.length} now={now} />}>
      <PendingRisks now={now} />
      {arrivals.length > 0 && <RowGroup>{arrivals}</RowGroup>}
      <UnreadableChanges />
      <ProfileStatus />
      <PayoutAlert />
      <PracticeAlerts now={now} />
      <ActionTiles
        actions={[
          {
            icon: Clock,
            label: t('availability.title'),
            onPress: () => navigation.navigate('Availability'),
          },
          {
            icon: Repeat,
            label: t('plans.list'),
            onPress: () => navigation.navigate('CarePlans'),
          },
          {
            icon: Wallet,
            label: t('dashboard.earnings'),
            onPress: () => navigation.navigate('Earnings'),
          },
          {
            icon: Eye,
            label: t('dashboard.viewProfile'),
            onPress: () => navigation.navigate('ProfilePreview'),
          },
        ]}
      />
      <Section title={t('dashboard.today')} aside={capitalize(format.zone)}>
        <Loaded query={near} skeletonRows={2}>
          {() =>
            sessions?.length ? (
              <DaySessions sessions={sessions} now={now} />
            ) : (
              <EmptyState icon={Coffee} title={t('dashboard.noneToday')}>
                <Button
                  variant="text"
                  label={t('dashboard.seeComingDays')}
                  onPress={() =>
                    navigation.navigate('Tabs', {screen: 'Agenda'})
                  }
                />
              </EmptyState>
            )
          }
        </Loaded>
      </Section>
      <InviteRow />
      <IntakeOfferRow />
    </Screen>
  );
}
