import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DAY} from '../../../domain/core/time';
import type {Thread} from '../../../domain/messages/thread';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useSlotsQuery} from '../../store/scheduling';
import {useTheme} from '../../context/ThemeContext';
import {AwayNote} from '../scheduling/slots/AwayNote';

const NEAR = 7 * DAY;
const SHORT_NOTE = 60;

/** The messages need the room, so an absence shows only once it is near, and a long note stays on the profile. */
export function TherapistAway({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const {therapistId, therapistName: name} = thread;
  const away = useSlotsQuery({therapistId}).currentData?.away;
  const soon = useFormat().dateOf(useNow() + NEAR);

  if (!away || away.from > soon) {
    return null;
  }
  return away.note.length > (isLargeText ? 0 : SHORT_NOTE) ? (
    <AwayNote
      away={{...away, note: ''}}
      name={name}
      action={{
        label: t('timeOff.away.read'),
        onPress: () => navigation.navigate('TherapistProfile', {therapistId}),
      }}
    />
  ) : (
    <AwayNote away={away} name={name} />
  );
}
