import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';

/** Stands in place of a task that has ended, or an answer that was discarded. */
export function TaskGone() {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon={ClipboardList}
      tone="neutral"
      title={t('sealing.gone')}
      text={t('tasks.goneText')}
    />
  );
}
