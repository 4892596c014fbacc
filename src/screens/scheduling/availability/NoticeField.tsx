import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/SelectField';

const HOURS = [1, 2, 4, 12];
const DAYS = [1, 2, 3];

interface NoticeFieldProps {
  value: number;
  onChange(hours: number): void;
}

export function NoticeField(choice: NoticeFieldProps) {
  const {t} = useTranslation();

  return (
    <SelectField
      label={t('availability.notice.label')}
      hint={t('availability.notice.hint')}
      options={[
        {value: 0, label: t('availability.notice.none')},
        ...HOURS.map(count => ({
          value: count,
          label: t('availability.notice.hours', {count}),
        })),
        ...DAYS.map(count => ({
          value: 24 * count,
          label: t('availability.notice.days', {count}),
        })),
      ]}
      {...choice}
    />
  );
}
