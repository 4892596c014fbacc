import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {useQuestionnaireQuery} from '../../../store/directory';
import {LookAgain} from './LookAgain';

export function NoMatches() {
  const {t} = useTranslation();
  const answers = useQuestionnaireQuery().data?.answers;

  return (
    <EmptyState
      icon={UserRoundSearch}
      title={t('matching.none')}
      text={answers && t('matching.noneText')}>
      {answers && <LookAgain />}
    </EmptyState>
  );
}
