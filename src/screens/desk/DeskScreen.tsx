import {useTranslation} from 'react-i18next';
import {PageTitle} from '../../components/PageTitle';
import {Screen} from '../../components/Screen';

export function DeskScreen() {
  const {t} = useTranslation();

  return (
    <Screen wide>
      <PageTitle>{t('desk.title')}</PageTitle>
    </Screen>
  );
}
