import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {otherParty} from '../../../domain/booking/booking';
import type {CarePlan} from '../../../domain/plans/plan';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useEndPlanMutation} from '../../store/plans';
import {useSide} from '../../hooks/useUser';

/** Ends an open plan. While it is only proposed, that is turning it down or withdrawing it. */
export function EndPlan({plan}: {plan: CarePlan}) {
  const {t} = useTranslation();
  const side = useSide();
  const [asking, setAsking] = useState(false);
  const [endPlan, {isLoading, error}] = useEndPlanMutation();
  const words = `plans.end.${plan.acceptedAt ? 'active' : side}` as const;
  const {name} = otherParty(plan, plan[`${side}Id`]);

  return (
    <>
      <Button
        variant="text"
        label={t(`${words}.action`)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t(`${words}.question`)}
        text={t(`${words}.text`, {name})}
        failure={error}
        confirm={{
          variant: 'danger',
          label: t(`${words}.confirm`),
          busy: isLoading,
          onPress: () => endPlan({planId: plan.id}),
        }}
        closeLabel={t('plans.keep')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
