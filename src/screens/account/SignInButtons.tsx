import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useSignInWithGoogleMutation} from '../../store/signIn';
import {describeFailure} from '../../utils/toast';

export function SignInButtons() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [signIn, {isLoading, error}] = useSignInWithGoogleMutation();

  return (
    <>
      {error && <Banner tone="danger" text={describeFailure(error)} />}
      <Button label={t('account.signIn')} busy={isLoading} onPress={signIn} />
      <Button
        variant="outline"
        label={t('signIn.withEmail')}
        onPress={() => navigation.navigate('EmailSignIn')}
      />
    </>
  );
}
