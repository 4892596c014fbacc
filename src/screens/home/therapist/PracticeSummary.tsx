import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatAmount} from '../../../../domain/core/money';
import {IconLine} from '../../../components/IconLine';
import {ProfileHeader} from '../../../components/ProfileHeader';
import {useMarket} from '../../../hooks/useMarket';
import {useMonthEarnings} from '../../../hooks/useMonthEarnings';
import {useListingQuery} from '../../../store/directory';
import {useThreads} from '../../../hooks/useThreads';
import {useUser} from '../../../hooks/useUser';
import {useFormat} from '../../../hooks/useFormat';

const UNKNOWN = '–';

interface PracticeSummaryProps {
  sessionsToday: number | undefined;
  now: number;
}

export const PracticeSummary = memo(function Practice({
  sessionsToday,
  now,
}: PracticeSummaryProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, displayName} = useUser();
  const listing = useListingQuery(id).data;
  const outsideMarket = Boolean(useMarket().problemWith(listing ?? {}));
  const {threads, isWhole} = useThreads();
  const patients = isWhole
    ? threads.filter(({archived}) => !archived).length
    : undefined;
  const earned = useMonthEarnings();
  const currency = (earned ?? listing)?.currency;
  const earnings = currency && {
    value:
      earned === undefined
        ? UNKNOWN
        : formatAmount(earned?.netMinor ?? 0, currency, format.language),
    label: t('dashboard.stats.earned', {
      currency,
      month: format.date(now, 'month'),
    }),
  };

  return (
    <ProfileHeader
      name={listing?.name ?? displayName}
      photo={listing?.photo}
      stats={[
        {
          value: String(sessionsToday ?? UNKNOWN),
          label: t('dashboard.stats.today'),
        },
        {
          value: String(patients ?? UNKNOWN),
          label: t('dashboard.stats.patients', {count: patients ?? 0}),
        },
        ...(earnings ? [earnings] : []),
      ]}>
      {listing && !outsideMarket && (
        <IconLine icon={BadgeCheck} variant="small" color="primary">
          {t('dashboard.published')}
        </IconLine>
      )}
      {(listing === null || outsideMarket) && (
        <IconLine icon={EyeOff} variant="small" color="muted">
          {t('dashboard.unpublished')}
        </IconLine>
      )}
    </ProfileHeader>
  );
});
