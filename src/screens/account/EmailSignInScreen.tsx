import {zodResolver} from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {sendSignInCodeCall} from '../../../domain/account/signInCode';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {PageTitle} from '../../components/PageTitle';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useFormat} from '../../hooks/useFormat';
import {useStepBack} from '../../hooks/useStepBack';
import {useSendSignInCodeMutation} from '../../store/signIn';
import {describeFailure} from '../../utils/toast';
import {SignInCodeStep} from './SignInCodeStep';

export function EmailSignInScreen() {
  const {t} = useTranslation();
  const {language} = useFormat();
  const [sendCode, {isLoading, error, reset}] = useSendSignInCodeMutation();
  const [sentTo, setSentTo] = useState<string>();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(sendSignInCodeCall.input),
    defaultValues: {email: '', language},
  });
  const {field, fieldState} = useController({control, name: 'email'});

  function changeAddress() {
    reset();
    setSentTo(undefined);
  }
  useStepBack(sentTo ? changeAddress : undefined);

  const send = handleSubmit(async request => {
    if (!isLoading && !(await sendCode(request)).error) {
      setSentTo(request.email);
    }
  });

  if (sentTo) {
    return <SignInCodeStep email={sentTo} onChangeAddress={changeAddress} />;
  }
  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <>
          {error && <Banner tone="danger" text={describeFailure(error)} />}
          <Button label={t('signIn.send')} busy={isLoading} onPress={send} />
        </>
      }>
      <Column>
        <PageTitle>{t('signIn.emailTitle')}</PageTitle>
        <Text color="muted">{t('signIn.emailText')}</Text>
      </Column>
      <Card>
        <TextField
          autoFocus
          icon={Mail}
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          error={fieldState.error?.message}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => send()}
        />
      </Card>
      {/* A modest phone may close the app while its owner reads their mail. */}
      <Button
        variant="text"
        label={t('signIn.haveCode')}
        onPress={handleSubmit(({email}) => setSentTo(email))}
      />
    </Screen>
  );
}
