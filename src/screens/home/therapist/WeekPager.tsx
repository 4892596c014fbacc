import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {addDays} from '../../../../domain/core/time';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useServices} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormat} from '../../../hooks/useFormat';
import {Icon} from '../../../components/Icon';

export const DAYS_IN_WEEK = 7;

interface WeekPagerProps {
  firstDate: string;
  onChange(firstDate: string): void;
}

export function WeekPager({firstDate, onChange}: WeekPagerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {DatePicker} = useServices();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const lastDate = addDays(firstDate, DAYS_IN_WEEK - 1);
  const dates = format.dateRange(firstDate, lastDate);

  return (
    <Card style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('agenda.earlier')}
        onPress={() => onChange(addDays(firstDate, -DAYS_IN_WEEK))}
      />
      <Touchable
        aria-label={`${t('agenda.goToDate')}: ${dates}`}
        onPress={() => setPicking(true)}
        style={styles.dates}>
        <Text variant="label" centered style={styles.label}>
          {dates}
        </Text>
        <Icon of={ChevronDown} size={16} color={colors.muted} />
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('agenda.later')}
        onPress={() => onChange(addDays(firstDate, DAYS_IN_WEEK))}
      />
      {picking && (
        <DatePicker
          title={t('agenda.goToDate')}
          value={firstDate}
          onPick={date => {
            setPicking(false);
            onChange(date);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: 4},
  dates: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  label: {flexShrink: 1},
});
