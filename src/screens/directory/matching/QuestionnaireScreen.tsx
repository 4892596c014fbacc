import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {REQUIRED_CONSENTS} from '../../../../domain/account/consent';
import {questionnaireAnswersSchema} from '../../../../domain/directory/matching/questionnaire';
import {Button} from '../../../components/Button';
import {Choice} from '../../../components/Choice';
import {
  ConsentChoices,
  useConsentForm,
} from '../../../components/ConsentChoices';
import {Column} from '../../../components/Layout';
import {PageTitle} from '../../../components/PageTitle';
import {Progress} from '../../../components/Progress';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useSubmitAnswersMutation} from '../../../store/directory';
import type {ScreenProps} from '../../../types/routes';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {useStepBack} from '../../../hooks/useStepBack';
import {CrisisCard} from '../../../components/crisis/CrisisCard';
import {SubmitAnswers} from './SubmitAnswers';
import {useMoveOn} from './useMoveOn';
import {useQuestions} from './useQuestions';

export function QuestionnaireScreen({
  navigation,
}: ScreenProps<'Questionnaire'>) {
  const {t} = useTranslation();
  const {questions, answers, started, atRisk, dropDraft} = useQuestions();
  const consents = useConsentForm([...REQUIRED_CONSENTS, 'assistant']);
  const [submitAnswers] = useSubmitAnswersMutation();
  const [step, setStep] = useState(0);

  // The consents that are still missing make a step after the last question.
  const question = questions[step];
  const name = question?.name ?? 'consents';
  const total = questions.length;
  const isLast = step >= total - (consents.missing.length > 0 ? 0 : 1);
  const unanswered = question?.choices.every(choice => !choice.selected);
  const offerHelp = name === 'selfHarm' && atRisk;
  const next = () => setStep(step + 1);
  const moveOn = useMoveOn(step, next);

  const guard = useLeaveGuard(step === 0 && started, answers, {dropDraft});
  useStepBack(step > 0 ? () => setStep(step - 1) : undefined);

  const submit = async () => {
    await consents.submit();
    const search = submitAnswers(questionnaireAnswersSchema.parse(answers));
    await search.unwrap();
    dropDraft();
    // Someone who has opened Crisis meanwhile is not taken away from it.
    if (navigation.isFocused()) {
      navigation.popTo('Matches', {searchId: search.requestId});
    }
  };

  return (
    <Screen
      // A new key scrolls to the top, where a new question or the Crisis card starts.
      key={`${step} ${offerHelp}`}
      title={t('matching.questionnaire')}
      footer={
        isLast ? (
          <SubmitAnswers
            disabled={unanswered}
            consented={consents.complete}
            onSubmit={submit}
          />
        ) : (
          <Button
            label={t('common.continue')}
            disabled={unanswered}
            onPress={next}
          />
        )
      }>
      {offerHelp && (
        <>
          <CrisisCard isNew />
          <Text color="muted">{t('matching.selfHarm.goOn')}</Text>
        </>
      )}
      <Progress
        label={
          question
            ? t('matching.progress', {number: step + 1, total})
            : t('matching.lastStep')
        }
        done={Math.min(step + 1, total)}
        total={total}
      />
      <Column>
        <PageTitle>{t(`matching.${name}.title`)}</PageTitle>
        <Text color="muted">{t(`matching.${name}.hint`)}</Text>
      </Column>
      {question ? (
        <Column role="radiogroup" aria-label={t(`matching.${name}.title`)}>
          {question.choices.map(({onPress, ...choice}) => (
            <Choice
              key={choice.label}
              role="radio"
              {...choice}
              onPress={() => {
                onPress();
                if (!isLast && name !== 'selfHarm') {
                  moveOn();
                }
              }}
            />
          ))}
        </Column>
      ) : (
        <ConsentChoices form={consents} />
      )}

      {(step === 0 || !question) && (
        <Button
          variant="text"
          label={t('matching.skip')}
          onPress={() => navigation.navigate('Browse')}
        />
      )}
      {guard.sheet}
    </Screen>
  );
}
