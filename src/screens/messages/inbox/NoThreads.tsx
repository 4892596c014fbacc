import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {InvitationPrompt} from '../../../components/InvitationPrompt';
import {useSide} from '../../../hooks/useUser';

export function NoThreads() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const side = useSide();

  return (
    <EmptyState
      icon={MessageCircle}
      title={t('messages.none')}
      text={t(`messages.noneText.${side}`)}>
      {side === 'patient' ? (
        <>
          <Button
            label={t('messages.find')}
            onPress={() => navigation.navigate('Browse')}
          />
          <InvitationPrompt />
        </>
      ) : (
        <Button
          label={t('invitations.invite')}
          onPress={() => navigation.navigate('Invitations')}
        />
      )}
    </EmptyState>
  );
}
