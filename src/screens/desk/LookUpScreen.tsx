import {useTranslation} from 'react-i18next';
import {PageTitle} from '../../components/PageTitle';
import {Screen} from '../../components/Screen';

export function LookUpScreen() {
  const {t} = useTranslation();

  return (
    <Screen wide>
      <PageTitle>{t('lookUp.title')}</PageTitle>
    </Screen>
  );
}
