import {useNavigation} from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {useListingQuery} from '../../../store/directory';
import {useUser} from '../../../hooks/useUser';

/** The Dashboard's way to invitations, once the profile is published. */
export function InviteRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const listing = useListingQuery(useUser().id).data;

  return listing ? (
    <ListRow
      icon={UserRoundPlus}
      title={t('invitations.invite')}
      subtitle={t('invitations.inviteHint')}
      onPress={() => navigation.navigate('Invitations')}
    />
  ) : null;
}
