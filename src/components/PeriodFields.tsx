import {useTranslation} from 'react-i18next';
import type {Period} from '../../domain/core/period';
import {DateField} from './DateField';

interface PeriodFieldsProps {
  period: Period;
  onChange(period: Period): void;
  error?: string;
}

/** A first and a last date. One that is moved past the other takes it along. */
export function PeriodFields({period, onChange, error}: PeriodFieldsProps) {
  const {t} = useTranslation();
  const {from, to} = period;

  return (
    <>
      <DateField
        label={t('documents.period.from')}
        value={from}
        onChange={date => onChange({from: date, to: date > to ? date : to})}
      />
      <DateField
        label={t('documents.period.to')}
        error={error}
        value={to}
        onChange={date => onChange({from: date < from ? date : from, to: date})}
      />
    </>
  );
}
