import Calendar from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';

interface SessionLineProps {
  startAt: number;
  withName: string;
  onPress?(): void;
}

/** The session that a case is about. */
export function SessionLine({startAt, withName, onPress}: SessionLineProps) {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <ListRow
      icon={Calendar}
      title={format.dayAndTime(startAt, useNow())}
      subtitle={t('help.sessionWith', {name: withName})}
      onPress={onPress}
    />
  );
}
