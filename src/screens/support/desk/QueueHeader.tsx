import {useTranslation} from 'react-i18next';
import type {QueueTotals} from '../../../../domain/support/desk/calls';
import {ProfileHeader} from '../../../components/ProfileHeader';
import {Text} from '../../../components/Text';
import {useSpan} from '../../../hooks/useSpan';
import {useUser} from '../../../hooks/useUser';

const UNKNOWN = '–';

interface QueueHeaderProps {
  totals?: QueueTotals | null;
  now: number;
}

export function QueueHeader({totals, now}: QueueHeaderProps) {
  const {t} = useTranslation();
  const name = useUser().displayName;
  const span = useSpan();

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
          value: totals?.oldestAt ? span(now - totals.oldestAt) : UNKNOWN,
        },
      ]}>
      <Text variant="small" color="muted">
        {t('desk.agent', {name})}
      </Text>
    </ProfileHeader>
  );
}
