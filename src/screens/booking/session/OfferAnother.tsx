import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useTranslation} from 'react-i18next';
import {isOpen} from '../../../../domain/messages/thread';
import {ListRow} from '../../../components/ListRow';
import {usePatient} from '../../../hooks/useThreads';

/** The therapist's counterpart of `BookAgain`. */
export function OfferAnother({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const thread = usePatient(patientId).data;

  return thread && isOpen(thread) && !thread.archived ? (
    <ListRow
      icon={CalendarPlus}
      title={t('offer.action')}
      onPress={() => navigation.navigate('OfferSession', {patientId})}
    />
  ) : null;
}
