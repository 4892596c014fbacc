import BadgeCheck from 'lucide-react-native/icons/badge-check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconLine} from '../../components/IconLine';
import {Column} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {Text} from '../../components/Text';
import {useSignInWithGoogleMutation} from '../../store/signIn';
import type {ScreenProps} from '../../types/routes';
import {describeFailure} from '../../utils/toast';
import {useLanguage} from '../../hooks/useLanguage';
import {InvitationPrompt} from '../../components/InvitationPrompt';
import {CalmSea} from './CalmSea';
import {OperatorNote} from './OperatorNote';

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [signIn, {isLoading, error}] = useSignInWithGoogleMutation();

  return (
    <Screen
      hero={<CalmSea />}
      footer={
        <>
          <InvitationPrompt />
          {error && <Banner tone="danger" text={describeFailure(error)} />}
          <Button
            label={t('account.signIn')}
            busy={isLoading}
            onPress={signIn}
          />
          <Button
            variant="outline"
            label={t('signIn.withEmail')}
            onPress={() => navigation.navigate('EmailSignIn')}
          />
        </>
      }>
      <Column>
        <Text variant="title" role="heading" aria-level={2}>
          {t('account.headline')}
        </Text>
        <Text color="muted">{t('account.tagline')}</Text>
      </Column>
      <Card>
        <IconLine icon={BadgeCheck}>{t('account.promises.verified')}</IconLine>
        <IconLine icon={HeartHandshake}>
          {t('account.promises.matched')}
        </IconLine>
        <IconLine icon={Lock}>{t('account.promises.private')}</IconLine>
      </Card>
      <Segments label={t('account.language')} {...language} />
      <OperatorNote />
    </Screen>
  );
}
