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
      label={t('hours.notice.label')}
      hint={t('hours.notice.hint')}
      options={[
        {value: 0, label: t('hours.notice.none')},
        ...HOURS.map(count => ({
          value: count,
          label: t('hours.notice.hours', {count}),
        })),
        ...DAYS.map(count => ({
          value: 24 * count,
          label: t('hours.notice.days', {count}),
        })),
      ]}
      {...choice}
    />
  );
}
