import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {
  useQuestionnaireQuery,
  useSubmitAnswersMutation,
} from '../../../store/directory';
import {showFailure} from '../../../utils/toast';

export function NoMatches() {
  const {t} = useTranslation();
  const answers = useQuestionnaireQuery().data?.answers;
  const [submitAnswers, {isLoading}] = useSubmitAnswersMutation();

  return (
    <EmptyState
      icon={UserRoundSearch}
      title={t('matching.none')}
      text={answers && t('matching.noneText')}>
      {answers && (
        <Button
          label={t('matching.lookAgain')}
          busy={isLoading}
          onPress={() => submitAnswers(answers).unwrap().catch(showFailure)}
        />
      )}
    </EmptyState>
  );
}
