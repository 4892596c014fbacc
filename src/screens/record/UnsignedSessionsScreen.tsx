import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {ListScreen} from '../../components/ListScreen';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {UNSIGNED_DAYS} from '../../services/record/unsignedSessions';
import type {ScreenProps} from '../../types/routes';
import {useUnsignedSessions} from './useUnsignedSessions';

export function UnsignedSessionsScreen({
  navigation,
}: ScreenProps<'UnsignedSessions'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const sessions = useUnsignedSessions(now);

  return (
    <ListScreen
      title={t('dashboard.unsigned.title')}
      items={sessions}
      renderRow={({id: bookingId, patientId, patientName, startAt}) => (
        <ListRow
          leading={<Avatar name={patientName} size={44} />}
          title={patientName}
          subtitle={format.dayAndTime(startAt, now)}
          onPress={() =>
            navigation.navigate('NoteEditor', {patientId, bookingId})
          }
        />
      )}>
      {sessions.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('dashboard.unsigned.none')}
        />
      )}
      <Text variant="small" color="muted" centered={sessions.length === 0}>
        {t('dashboard.unsigned.span', {days: UNSIGNED_DAYS})}
      </Text>
    </ListScreen>
  );
}
