import {useTranslation} from 'react-i18next';
import {zoneCity} from '../../domain/formatTime';
import {COUNTRIES} from '../../domain/places';
import {SelectField} from './SelectField';
import {useFormat} from '../utils/useFormat';

const SERVED = Object.values(COUNTRIES).flatMap(({zones}) => zones);

export function TimeZoneField(field: {
  value: string;
  onChange(zone: string): void;
}) {
  const {t} = useTranslation();
  const {language, timeZone} = useFormat();
  const byCity = new Map(
    [...SERVED, timeZone, field.value].map(zone => [
      zoneCity(zone, language),
      zone,
    ]),
  );
  const options = [...byCity]
    .map(([label, value]) => ({label, value}))
    .sort((a, b) => a.label.localeCompare(b.label));

  return <SelectField label={t('hours.zone')} options={options} {...field} />;
}
