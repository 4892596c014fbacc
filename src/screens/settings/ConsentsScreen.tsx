import {useTranslation} from 'react-i18next';
import {PURPOSES} from '../../../domain/account/consent';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useConsentsQuery} from '../../store/account';
import {SentForms} from '../record/intake/patient/SentForms';
import {ConsentCard} from './ConsentCard';

export function ConsentsScreen() {
  const {t} = useTranslation();
  const query = useConsentsQuery();
  const cards = PURPOSES.map(purpose => (
    <ConsentCard key={purpose} purpose={purpose} consents={query.data} />
  ));

  return (
    <Screen title={t('settings.consents.title')}>
      <Text color="muted">{t('settings.consents.intro')}</Text>
      <Loaded query={query} empty={cards}>
        {() => cards}
      </Loaded>
      <SentForms />
    </Screen>
  );
}
