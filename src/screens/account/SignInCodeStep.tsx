import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  signInCodeSchema,
} from '../../../domain/account/signInCode';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {PageTitle} from '../../components/PageTitle';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useFormat} from '../../hooks/useFormat';
import {
  useRedeemSignInCodeMutation,
  useSendSignInCodeMutation,
  useSignInWithTokenMutation,
} from '../../store/signIn';
import {describeFailure, showSuccess} from '../../utils/toast';

interface SignInCodeStepProps {
  email: string;
  onChangeAddress(): void;
}

const codeIn = (typed: string) => signInCodeSchema.safeParse(typed).data;

export function SignInCodeStep({email, onChangeAddress}: SignInCodeStepProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {language} = useFormat();
  const [sendCode, sending] = useSendSignInCodeMutation();
  const [redeem, redeeming] = useRedeemSignInCodeMutation();
  const [signIn, signingIn] = useSignInWithTokenMutation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const busy = redeeming.isLoading || signingIn.isLoading;

  async function submit(code: string | undefined) {
    if (busy) {
      return;
    }
    setError(code ? undefined : t('signIn.codeInvalid', {digits: CODE_DIGITS}));
    try {
      if (code) {
        // A code works once, so its token is kept for a sign-in that the network cut short.
        const {token} =
          redeeming.data ?? (await redeem({email, code}).unwrap());
        await signIn(token).unwrap();
      }
    } catch (failure) {
      setError(describeFailure(failure));
    }
  }

  function change(text: string) {
    const code = codeIn(text);
    setTyped(text);
    setError(undefined);
    if (code && code !== codeIn(typed)) {
      submit(code);
    }
  }

  async function resend() {
    if (!(await sendCode({email, language})).error) {
      redeeming.reset();
      change('');
      showSuccess(t('signIn.resent'));
    }
  }

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <Button
          label={t('signIn.enter')}
          busy={busy}
          onPress={() => submit(codeIn(typed))}
        />
      }>
      <Column>
        <PageTitle>{t('signIn.codeTitle')}</PageTitle>
        <Column gap={0}>
          <Text color="muted">{t('signIn.sentTo', {digits: CODE_DIGITS})}</Text>
          <Text variant="strong">{email}</Text>
        </Column>
      </Column>
      <Card>
        <TextField
          autoFocus
          label={t('signIn.code')}
          hint={t('signIn.codeHint', {minutes: CODE_MINUTES})}
          error={error}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={typed}
          onChangeText={change}
          onSubmitEditing={() => submit(codeIn(typed))}
          style={styles.code}
        />
      </Card>
      {sending.error && (
        <Banner tone="danger" text={describeFailure(sending.error)} />
      )}
      <Column gap={4}>
        <Button
          variant="outline"
          label={t('signIn.resend')}
          busy={sending.isLoading}
          onPress={resend}
        />
        <Button
          variant="text"
          label={t('signIn.changeAddress')}
          onPress={onChangeAddress}
        />
        <Button
          variant="text"
          label={t('help.getHelp')}
          onPress={() => navigation.navigate('Help', {topic: 'access'})}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: 22, letterSpacing: 4, textAlign: 'center'},
});
