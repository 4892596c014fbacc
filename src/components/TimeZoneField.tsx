import {useTranslation} from 'react-i18next';
import {SelectField} from './SelectField';
import {useFormat} from '../hooks/useFormat';
import {zoneOptions} from '../utils/zoneOptions';

export function TimeZoneField(field: {
  value: string;
  onChange(zone: string): void;
}) {
  const {t} = useTranslation();
  const {language, timeZone} = useFormat();
  const options = zoneOptions(language, [timeZone, field.value]);

  return (
    <SelectField label={t('availability.zone')} options={options} {...field} />
  );
}
