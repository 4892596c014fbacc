import {useTranslation} from 'react-i18next';
import type {Summary} from '../../../../domain/record/summary';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {Inset} from './Inset';

interface LastPlanProps {
  plan: NonNullable<Summary['plan']>;
  numberOfLines?: number;
}

export function LastPlan({plan, numberOfLines}: LastPlanProps) {
  const {t} = useTranslation();
  const date = useFormat().date(plan.note.at, 'short');

  return (
    <Inset title={t('record.lastPlan', {date})}>
      <Text
        variant="small"
        selectable={!numberOfLines}
        numberOfLines={numberOfLines}>
        {plan.text}
      </Text>
    </Inset>
  );
}
