import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {
  useQuestionnaireQuery,
  useSubmitAnswersMutation,
} from '../../../store/directory';
import {showFailure} from '../../../utils/toast';

/** Matches the stored answers anew. */
export function LookAgain() {
  const {t} = useTranslation();
  const answers = useQuestionnaireQuery().data?.answers;
  const [submitAnswers, {isLoading}] = useSubmitAnswersMutation();

  return answers ? (
    <Button
      label={t('matching.lookAgain')}
      busy={isLoading}
      onPress={() => submitAnswers(answers).unwrap().catch(showFailure)}
    />
  ) : null;
}
