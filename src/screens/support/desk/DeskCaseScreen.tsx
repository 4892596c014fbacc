import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../types/routes';
import {useCaseView} from './useCaseView';

export function DeskCaseScreen({route}: ScreenProps<'DeskCase'>) {
  const {t} = useTranslation();
  const {content, footer, refresh} = useCaseView(route.params.caseId);

  return (
    <Screen
      wide
      title={t('desk.caseTitle')}
      footer={footer}
      onRefresh={refresh}>
      {content}
    </Screen>
  );
}
