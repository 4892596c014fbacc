import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {
  keyOfStep,
  type TimeOffStep,
} from '../../../../domain/plans/timeOffSteps';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {textVariantOf} from '../../../utils/textVariant';

const LOOKS: Partial<
  Record<TimeOffStep['action'], Pick<ListRowProps, 'icon' | 'tone'>>
> = {
  propose: {icon: CalendarClock},
  awaitAnswer: {icon: CalendarClock, tone: 'neutral'},
  cancel: {icon: CalendarX, tone: 'warning'},
  skip: {icon: Repeat, tone: 'neutral'},
};

/** What falls inside time off, and what will become of each. */
export function TimeOffSteps({steps}: {steps: TimeOffStep[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const when = (at: number) => format.dateAndTime(at, 'medium');

  return (
    <RowGroup>
      {steps.map(
        step =>
          step.action !== 'release' && (
            <ListRow
              key={keyOfStep(step)}
              {...(LOOKS[step.action] ?? {icon: Undo2, tone: 'neutral'})}
              title={step.patientName}
              subtitle={[
                capitalize(when(step.startAt)),
                t(`timeOff.steps.${step.action}`, {
                  when: 'to' in step ? when(step.to) : '',
                  ...textVariantOf(step),
                }),
              ].join('\n')}
            />
          ),
      )}
    </RowGroup>
  );
}
