import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {ShowMore} from '../../components/ShowMore';
import type {ScreenProps} from '../../types/routes';
import {useNow} from '../../hooks/useNow';
import {usePaging} from '../../hooks/usePaging';
import {PlanCard} from './PlanCard';
import {useOpenPlans} from '../../hooks/useOpenPlans';

export function CarePlansScreen({navigation}: ScreenProps<'CarePlans'>) {
  const {t} = useTranslation();
  const now = useNow();
  const {query, plans} = useOpenPlans(now);
  const {items, more} = usePaging().pageOf({data: plans});

  return (
    <Screen title={t('plans.list')} onRefresh={query.refetch}>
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
        }>
        {() => (
          <>
            {items.map(plan => (
              <PlanCard key={plan.id} plan={plan} now={now} />
            ))}
            <ShowMore onPress={more.onPress} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
