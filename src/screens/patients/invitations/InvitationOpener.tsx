import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useUser} from '../../../hooks/useUser';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {invitationLeft} from '../../../store/invitationSlice';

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
  const close = () => dispatch(invitationLeft(link));
  return (
    <Sheet visible title={t('invitations.notPatient.title')} onClose={close}>
      <Text>{t('invitations.notPatient.text')}</Text>
      <Button label={t('common.done')} onPress={close} />
    </Sheet>
  );
}
