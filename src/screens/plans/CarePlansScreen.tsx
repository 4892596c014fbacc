import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {ListScreen} from '../../components/ListScreen';
import type {ScreenProps} from '../../types/routes';
import {useNow} from '../../hooks/useNow';
import {PlanCard} from './PlanCard';
import {useOpenPlans} from '../../hooks/useOpenPlans';

export function CarePlansScreen({navigation}: ScreenProps<'CarePlans'>) {
  const {t} = useTranslation();
  const now = useNow();
  const {query, plans} = useOpenPlans(now);

  return (
    <ListScreen
      title={t('plans.list')}
      onRefresh={query.refetch}
      items={plans}
      renderRow={plan => <PlanCard plan={plan} now={now} />}>
      <Loaded
        query={{...query, data: query.data && plans}}
        empty={
          <EmptyState
            icon={Repeat}
            title={t('plans.none')}
            text={t('plans.noneText')}>
            <Button
              variant="outline"
              label={t('plans.toPatients')}
              onPress={() => navigation.popTo('Tabs', {screen: 'Patients'})}
            />
          </EmptyState>
        }
      />
    </ListScreen>
  );
}
