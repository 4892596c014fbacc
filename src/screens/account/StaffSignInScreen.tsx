import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useSignOut} from '../../components/useSignOut';

/** For a session that a mailed code opened before its account became staff. */
export function StaffSignInScreen() {
  const {t} = useTranslation();
  const signOut = useSignOut();

  return (
    <Screen
      footer={<Button label={t('account.signOut')} onPress={signOut.start} />}>
      <Banner text={t('refusals.staffUseGoogle')} />
      {signOut.sheet}
    </Screen>
  );
}
