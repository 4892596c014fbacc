import {useTranslation} from 'react-i18next';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import type {QueueTotals} from '../../../domain/desk/calls';
import {ProfileHeader} from '../../components/ProfileHeader';
import {Text} from '../../components/Text';
import {useUser} from '../../hooks/useUser';

const UNKNOWN = '–';

function ageOf(ms: number) {
  if (ms >= 2 * DAY) {
    return ['days', Math.floor(ms / DAY)] as const;
  }
  return ms >= HOUR
    ? (['hours', Math.floor(ms / HOUR)] as const)
    : (['minutes', Math.max(1, Math.floor(ms / MINUTE))] as const);
}

interface QueueHeaderProps {
  totals?: QueueTotals | null;
  now: number;
}

export function QueueHeader({totals, now}: QueueHeaderProps) {
  const {t} = useTranslation();
  const name = useUser().displayName;
  const age = totals?.oldestAt ? ageOf(now - totals.oldestAt) : null;

  return (
    <ProfileHeader
      name={name}
      title={t('desk.title')}
      prominent={false}
      stats={[
        {label: t('desk.totals.open'), value: `${totals?.open ?? UNKNOWN}`},
        {label: t('desk.totals.mine'), value: `${totals?.mine ?? UNKNOWN}`},
        {
          label: t('desk.totals.oldest'),
          value: age ? t(`desk.ages.${age[0]}`, {amount: age[1]}) : UNKNOWN,
        },
      ]}>
      <Text variant="small" color="muted">
        {t('desk.agent', {name})}
      </Text>
    </ProfileHeader>
  );
}
