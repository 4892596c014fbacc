import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {LOW_AVAILABILITY_DAYS} from '../../../../domain/scheduling/busyTime';
import {listBookableSlots} from '../../../../domain/scheduling/slots';
import {DAY} from '../../../../domain/core/time';
import {Banner} from '../../../components/Banner';
import {
  useAvailabilityQuery,
  useCalendarLinkQuery,
} from '../../../store/scheduling';
import {useOwnProfileQuery} from '../../../store/verification';
import {useMarket} from '../../../hooks/useMarket';
import {useBusyTime} from '../../../hooks/useBusyTime';
import {CalendarClashes} from './CalendarClashes';

/** What keeps patients from booking well: a profile outside the market, no free hour, or a calendar that we can no longer read. */
export const PracticeAlerts = memo(function Alerts({now}: {now: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hours = useAvailabilityQuery().data;
  const link = useCalendarLinkQuery().data;
  const busy = useBusyTime(now).data ?? [];
  const to = now + LOW_AVAILABILITY_DAYS * DAY;
  const isFull =
    hours === null ||
    (hours &&
      listBookableSlots({...hours, now, from: now, to, busy}).length === 0);
  // With a profile that is unfinished, rejected or suspended, hours are not the next step.
  const {status, submitted} = useOwnProfileQuery().data ?? {};
  const needsHours = status === 'approved' || status === 'pending';
  const outsideMarket = useMarket().problemWith(submitted ?? {});
  const onPress = () => navigation.navigate('Availability');

  return (
    <>
      {needsHours && outsideMarket && (
        <Banner
          tone="warning"
          text={`${t('market.notBookable')} ${outsideMarket}`}
          action={{
            label: t('dashboard.review'),
            onPress: () => navigation.navigate('ProfileEditor'),
          }}
        />
      )}
      {needsHours && isFull && (
        <Banner
          tone="warning"
          icon={CalendarX}
          text={t('dashboard.noFreeHours', {days: LOW_AVAILABILITY_DAYS})}
          action={{label: t('availability.openHours'), onPress}}
        />
      )}
      {needsHours && hours?.notTakingNew && !isFull && (
        <Banner
          tone="neutral"
          text={t('availability.newPatients.reminder')}
          action={{label: t('dashboard.review'), onPress}}
        />
      )}
      {link?.failure && link.failure.problem !== 'outage' && (
        <Banner
          tone="warning"
          text={t('dashboard.calendarLost')}
          action={{label: t('dashboard.review'), onPress}}
        />
      )}
      {link && <CalendarClashes now={now} />}
    </>
  );
});
