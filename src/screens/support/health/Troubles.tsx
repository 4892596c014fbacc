import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import type {Status} from '../../../../domain/support/health/status';
import {
  MOST_WAIT_DAYS,
  troublesOf,
  type HealthTrouble,
} from '../../../../domain/support/health/troubles';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SeaCard} from '../../../components/SeaCard';
import {Section} from '../../../components/Section';
import {HEALTH_TONES} from './tones';

function TroubleRow({trouble}: {trouble: HealthTrouble}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {kind} = trouble;
  const remedy = t(`troubles.${kind}.remedy`);

  return (
    <ListRow
      icon={CircleAlert}
      tone={HEALTH_TONES[kind]}
      title={t(`troubles.${kind}.title`, {days: MOST_WAIT_DAYS})}
      subtitle={
        'jobs' in trouble ? `${trouble.jobs.join(', ')}\n${remedy}` : remedy
      }
      onPress={
        kind === 'cases' || kind === 'refunds'
          ? () => navigation.navigate('Tabs', {screen: 'Desk'})
          : undefined
      }
    />
  );
}

/** Whether anything needs a person, and what they should do. */
export function Troubles({status}: {status: Status}) {
  const {t} = useTranslation();
  const troubles = troublesOf(status);

  return troubles.length === 0 ? (
    <SeaCard title={t('health.calm')} text={t('health.calmText')} />
  ) : (
    <Section title={t('health.needsPerson', {count: troubles.length})}>
      <RowGroup>
        {troubles.map(trouble => (
          <TroubleRow key={trouble.kind} trouble={trouble} />
        ))}
      </RowGroup>
    </Section>
  );
}
