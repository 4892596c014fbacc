import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {WEEKDAYS} from '../../../../domain/scheduling/weeklyHours';
import {Chip} from '../../../components/Chip';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Row} from '../../../components/Layout';
import {useWeekdayName} from './useWeekdayName';

interface CopyDaySheetProps {
  from: number;
  onCopy(weekdays: number[]): void;
  onClose(): void;
}

export function CopyDaySheet({from, onCopy, onClose}: CopyDaySheetProps) {
  const {t} = useTranslation();
  const nameOf = useWeekdayName();
  const [chosen, setChosen] = useState<number[]>([]);
  const toggle = (weekday: number) =>
    setChosen(
      chosen.includes(weekday)
        ? chosen.filter(other => other !== weekday)
        : [...chosen, weekday],
    );

  return (
    <ConfirmSheet
      visible
      title={t('availability.copyFrom', {day: nameOf(from)})}
      text={t('availability.copyText')}
      confirm={{
        label: t('availability.copy'),
        disabled: chosen.length === 0,
        onPress: () => onCopy(chosen),
      }}
      onClose={onClose}>
      <Row wrap>
        {WEEKDAYS.filter(weekday => weekday !== from).map(weekday => (
          <Chip
            key={weekday}
            label={nameOf(weekday)}
            selected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Row>
    </ConfirmSheet>
  );
}
