import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isOpen} from '../../../domain/thread';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {useConversations} from '../messages/useConversations';

/** Home's way back to a therapist with whom the patient has yet to have a session, as after an invitation. */
export function FirstSessionRows() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return useConversations()
    .conversations.filter(thread => isOpen(thread) && !thread.firstSessionAt)
    .map(({therapistId, therapistName}) => (
      <ListRow
        key={therapistId}
        leading={<Avatar name={therapistName} size={44} />}
        title={therapistName}
        subtitle={t('invitations.bookFirst')}
        onPress={() => navigation.navigate('TherapistProfile', {therapistId})}
      />
    ));
}
