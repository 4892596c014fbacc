import Coffee from 'lucide-react-native/icons/coffee';
import {useTranslation} from 'react-i18next';
import {canJoin} from '../../../domain/booking/booking';
import {HOUR, addDays, startOfDate} from '../../../domain/time';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {ProfileHeader} from '../../components/ProfileHeader';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SessionRow} from '../../components/SessionRow';
import {useSessionsQuery} from '../../store/sessions';
import {useUser} from '../../store/store';
import {capitalize, useFormat} from '../../utils/useFormat';
import {useNow} from '../../utils/useNow';

export function DashboardScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const {displayName} = useUser();
  const now = useNow();
  const today = format.dateOf(now);
  // An hour to each side, because a session across midnight can be joined from either day.
  const sessions = useSessionsQuery({
    as: 'therapist',
    from: startOfDate(today, format.timeZone) - HOUR,
    to: startOfDate(addDays(today, 1), format.timeZone) + HOUR,
    order: 'asc',
    count: 100,
  });

  return (
    <Screen
      onRefresh={sessions.refetch}
      hero={<ProfileHeader name={displayName} />}>
      <Section title={t('sessions.today')} aside={capitalize(format.zone)}>
        <Loaded query={sessions}>
          {near => {
            const shown = near.filter(
              booking =>
                format.dateOf(booking.startAt) === today ||
                canJoin(booking, now),
            );
            return shown.length > 0 ? (
              shown.map(booking => (
                <SessionRow
                  key={booking.id}
                  booking={booking}
                  now={now}
                  withinDay
                />
              ))
            ) : (
              <EmptyState icon={Coffee} title={t('sessions.noneToday')} />
            );
          }}
        </Loaded>
      </Section>
    </Screen>
  );
}
