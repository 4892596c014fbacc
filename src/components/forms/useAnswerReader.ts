import {useTranslation} from 'react-i18next';
import {
  readAnswers,
  type AnswerProblem,
} from '../../../domain/core/forms/answers';
import type {Answers, Question} from '../../../domain/core/forms/form';
import {useFormat} from '../../hooks/useFormat';
import {useHomeCountry} from '../../hooks/useHomeCountry';
import {serverNow} from '../../services/core/clock';

/** Reads answers as they were typed. It gives the `answers` to keep, and by question the `errors` to show. */
export function useAnswerReader() {
  const {t} = useTranslation();
  const {dateOf} = useFormat();
  const home = useHomeCountry();

  function describe(found: AnswerProblem) {
    switch (found.problem) {
      case 'phone':
        return t(`safetyPlan.numberProblems.${found.cause.problem}`, {
          character: '',
          ...found.cause,
        });
      case 'tooLong':
        return t('sealing.over', found);
      case 'range':
        return t('forms.problems.range', found);
      default:
        return t(`forms.problems.${found.problem}`);
    }
  }

  return (questions: Question[], typed: Answers) => {
    const today = dateOf(serverNow());
    const {answers, problems} = readAnswers(questions, typed, {home, today});
    const errors = Object.entries(problems).map(
      ([id, problem]) => [id, describe(problem)] as const,
    );
    return {
      answers,
      errors: Object.fromEntries(errors),
      /** One sentence for them all, to stand by the form's button. */
      problem: errors.length > 0 ? t('forms.check') : undefined,
    };
  };
}
