import {skipToken} from '@reduxjs/toolkit/query';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {BOOKABLE_DAYS} from '../../../domain/scheduling/slots';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAvailabilityQuery} from '../../store/scheduling';
import {useListingQuery} from '../../store/directory';
import {usePlanQuery} from '../../store/plans';
import {useUser} from '../../hooks/useUser';
import type {ScreenProps} from '../../types/routes';
import {useNow} from '../../hooks/useNow';
import {useTakenTime} from '../../hooks/useTakenTime';
import {PlanForm} from './PlanForm';

export function ProposePlanScreen({route}: ScreenProps<'ProposePlan'>) {
  const {t} = useTranslation();
  const now = useNow();
  const {patientId, continues} = route.params;
  const listing = useListingQuery(useUser().id);
  const hours = useAvailabilityQuery();
  const {busy} = useTakenTime(now, BOOKABLE_DAYS);
  const earlier = usePlanQuery(continues ?? skipToken);
  const calendar = useMemo(
    () =>
      hours.data && busy.data && {offered: hours.data, busy: busy.data, now},
    [hours.data, busy.data, now],
  );
  const awaited = [listing, hours, busy, ...(continues ? [earlier] : [])].find(
    ({data}) => !data,
  );

  return calendar && listing.data && !awaited ? (
    <PlanForm
      patientId={patientId}
      calendar={calendar}
      listing={listing.data}
      earlier={earlier.data}
    />
  ) : (
    <Screen title={t('plans.form.title')}>
      <Loaded<unknown>
        query={awaited ?? busy}
        skeletonRows={4}
        empty={
          <EmptyState
            icon={BadgeAlert}
            tone="neutral"
            title={t('plans.form.unlisted')}
          />
        }>
        {() => null}
      </Loaded>
    </Screen>
  );
}
