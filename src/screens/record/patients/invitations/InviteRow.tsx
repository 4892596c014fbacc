import {useNavigation} from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';

export const InviteRow = memo(function Invite() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={UserRoundPlus}
      title={t('invitations.invite')}
      subtitle={t('invitations.inviteHint')}
      onPress={() => navigation.navigate('Invitations')}
    />
  );
});
