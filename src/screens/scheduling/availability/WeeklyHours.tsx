import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {zoneCity} from '../../../../domain/core/formatTime';
import type {
  Availability,
  AvailabilityRule,
} from '../../../../domain/scheduling/availability';
import {
  WEEKDAYS,
  hoursOn,
  withHoursOn,
} from '../../../../domain/scheduling/weeklyHours';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {WeekdayRow} from './WeekdayRow';

interface WeeklyHoursProps {
  hours: Availability;
  onChange(rules: AvailabilityRule[]): void;
}

export function WeeklyHours({
  hours: {rules, timezone},
  onChange,
}: WeeklyHoursProps) {
  const {t} = useTranslation();
  const city = zoneCity(timezone, useFormat().language);

  return (
    <Section
      title={t('availability.weekly')}
      aside={capitalize(t('common.zone', {city}))}>
      {rules.length === 0 && <Banner text={t('availability.firstStep')} />}
      <Card style={styles.week}>
        {WEEKDAYS.map((weekday, place) => (
          <Fragment key={weekday}>
            {place > 0 && <Divider />}
            <WeekdayRow
              weekday={weekday}
              hours={hoursOn(rules, weekday)}
              onChange={(weekdays, hours) =>
                onChange(withHoursOn(rules, weekdays, hours))
              }
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({week: {gap: 4, paddingVertical: 4}});
