import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {usePlanQuery} from '../../store/plans';
import type {ScreenProps} from '../../types/routes';
import {PlanForm} from './PlanForm';
import {WithCalendar} from './WithCalendar';

export function ProposePlanScreen({route}: ScreenProps<'ProposePlan'>) {
  const {t} = useTranslation();
  const {patientId, continues} = route.params;
  const earlier = usePlanQuery(continues ?? skipToken);

  return (
    <WithCalendar
      title={t('plans.form.title')}
      alsoAwaits={continues ? earlier : undefined}>
      {own => (
        <PlanForm {...own} patientId={patientId} earlier={earlier.data} />
      )}
    </WithCalendar>
  );
}
