import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {LEAD_HOURS} from '../../../domain/plans/layout';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {SlotCalendar} from '../scheduling/slots/SlotCalendar';
import {PlanDates} from './PlanDates';
import type {usePlanDraft} from './usePlanDraft';

interface DraftDatesProps {
  draft: ReturnType<typeof usePlanDraft>;
  now: number;
}

/** The choice of a plan's first hour, and the dates that follow from it. */
export function DraftDates({draft, now}: DraftDatesProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {choice, starts, passedOver, fits} = draft;

  return (
    <>
      {choice && (
        <Field
          label={t('plans.form.first')}
          hint={t('plans.form.firstHint', {hours: LEAD_HOURS})}>
          <SlotCalendar
            {...choice}
            now={now}
            whenFull={
              <Button
                variant="outline"
                label={t('availability.openHours')}
                onPress={() => navigation.navigate('Availability')}
              />
            }
          />
        </Field>
      )}
      {starts.length > 0 && (
        <Field
          label={t('plans.dates')}
          error={
            fits ? undefined : t('plans.form.doesNotFit', {fit: starts.length})
          }>
          <PlanDates starts={starts}>
            {passedOver.length > 0 && (
              <Text variant="small" color="muted">
                {t('plans.form.passedOver', {
                  dates: passedOver
                    .map(date => format.date(date, 'short'))
                    .join(', '),
                })}
              </Text>
            )}
          </PlanDates>
        </Field>
      )}
      {!choice && (
        <Button
          variant="text"
          label={t('plans.form.otherStart')}
          onPress={() => draft.change({carriesOn: false})}
        />
      )}
    </>
  );
}
