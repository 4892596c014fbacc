import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {MessageSheet} from '../../../../components/MessageSheet';
import {useUser} from '../../../../hooks/useUser';
import {useAppDispatch, useAppSelector} from '../../../../store/hooks';
import {invitationLeft} from '../../../../store/invitationSlice';

/** Takes a patient to the waiting invitation, and tells anyone else that it is not for their account. */
export function InvitationOpener() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPatient = useUser().role === 'patient';
  const link = useAppSelector(state => state.invitation.link);

  useEffect(() => {
    if (link && isPatient) {
      navigation.navigate('Invitation', {link}, {pop: true});
    }
  }, [navigation, link, isPatient]);

  if (!link || isPatient) {
    return null;
  }
  return (
    <MessageSheet
      title={t('invitations.notPatient.title')}
      text={t('invitations.notPatient.text')}
      onClose={() => dispatch(invitationLeft(link))}
    />
  );
}
