import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import {useMemo, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Listing} from '../../../domain/directory/listing';
import type {Calendar} from '../../../domain/plans/layout';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useBusyTime} from '../../hooks/useBusyTime';
import {useNow} from '../../hooks/useNow';
import {useUser} from '../../hooks/useUser';
import {useListingQuery} from '../../store/directory';
import {useAvailabilityQuery} from '../../store/scheduling';

export interface OwnCalendar {
  calendar: Calendar;
  listing: Listing;
}

interface WithCalendarProps {
  title: string;
  /** Another query that the form needs. */
  alsoAwaits?: ComponentProps<typeof Loaded>['query'];
  children(own: OwnCalendar): ReactNode;
}

/** Draws a form once the therapist's price and free time are known, and a screen of its own until then. */
export function WithCalendar({title, alsoAwaits, children}: WithCalendarProps) {
  const {t} = useTranslation();
  const now = useNow();
  const listing = useListingQuery(useUser().id);
  const hours = useAvailabilityQuery();
  const busy = useBusyTime(now, {fresh: true});

  const calendar = useMemo(
    () =>
      hours.data && busy.data && {offered: hours.data, busy: busy.data, now},
    [hours.data, busy.data, now],
  );
  const awaited = [listing, hours, busy, alsoAwaits].find(
    query => query && !query.data,
  );

  return calendar && listing.data && !awaited ? (
    children({calendar, listing: listing.data})
  ) : (
    <Screen title={title}>
      <Loaded<unknown>
        query={awaited ?? busy}
        skeletonRows={4}
        empty={
          <EmptyState
            icon={BadgeAlert}
            tone="neutral"
            title={t('plans.form.unlisted')}
          />
        }
      />
    </Screen>
  );
}
