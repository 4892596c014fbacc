import BadgeCheck from 'lucide-react-native/icons/badge-check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {HelpRow} from '../../components/HelpRow';
import {IconLine} from '../../components/IconLine';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {PageTitle} from '../../components/PageTitle';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../types/routes';
import {useLanguage} from '../../hooks/useLanguage';
import {InvitationPrompt} from '../../components/InvitationPrompt';
import {CalmSea} from './CalmSea';
import {ChosenHourBanner} from './ChosenHourBanner';
import {OperatorNote} from './OperatorNote';
import {SignInButtons} from './SignInButtons';

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const language = useLanguage();

  return (
    <Screen
      hero={<CalmSea />}
      footer={
        <>
          <InvitationPrompt />
          <SignInButtons />
        </>
      }>
      <Column>
        <PageTitle>{t('account.headline')}</PageTitle>
        <Text color="muted">{t('account.tagline')}</Text>
      </Column>
      <ChosenHourBanner />
      <RowGroup>
        <ListRow
          icon={Search}
          title={t('visitor.browse')}
          subtitle={t('visitor.browseHint')}
          onPress={() => navigation.navigate('Browse')}
        />
        <HelpRow />
      </RowGroup>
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
