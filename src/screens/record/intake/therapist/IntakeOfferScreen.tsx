import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../../../../domain/core/language';
import {isBlank, lengthOf} from '../../../../../domain/core/text';
import {readQuestions} from '../../../../../domain/core/forms/ownQuestions';
import {
  CONSENT_MAX,
  QUESTIONS_MAX,
  type IntakeOffer,
} from '../../../../../domain/record/intake/offer';
import {Button} from '../../../../components/Button';
import {Field} from '../../../../components/Field';
import {Screen} from '../../../../components/Screen';
import {Segments} from '../../../../components/Segments';
import {Skeleton} from '../../../../components/Skeleton';
import {Text} from '../../../../components/Text';
import {useDraft} from '../../../../hooks/useDraft';
import {useOnline} from '../../../../hooks/useOnline';
import {useUser} from '../../../../hooks/useUser';
import {usePublishIntakeOfferMutation} from '../../../../store/record/intake';
import {showFailure, showSuccess} from '../../../../utils/toast';
import {QuestionsEditor} from '../../../../components/forms/QuestionsEditor';
import {DraftBanner} from '../DraftBanner';
import {WithIntakeOffer} from '../WithIntakeOffer';
import {ConsentEditor} from './ConsentEditor';

const PARTS = ['questions', 'consent'] as const;

function OfferEditor({offer}: {offer: IntakeOffer}) {
  const {t} = useTranslation();
  const online = useOnline();
  const [draft, setDraft, submit] = useDraft<IntakeOffer>('intakeOffer');
  const [publish, {isLoading}] = usePublishIntakeOfferMutation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('questions');
  const [touched, setTouched] = useState(false);
  const [tried, setTried] = useState(false);
  const typed = draft ?? offer;
  const {consent} = typed;
  const {questions, isValid} = readQuestions(typed.questions);
  const wrongLanguage = LANGUAGES.find(language => {
    const text = consent[language];
    return (
      text !== undefined && (isBlank(text) || lengthOf(text) > CONSENT_MAX)
    );
  });
  const problem = [
    !isValid && t('forms.editor.check'),
    JSON.stringify(questions).length > QUESTIONS_MAX &&
      t('intakeOffer.tooLong'),
    wrongLanguage &&
      t('intakeOffer.checkText', {
        language: t(`labels.languages.${wrongLanguage}`),
        max: CONSENT_MAX,
      }),
    !online && t('intakeOffer.offline'),
  ].find(Boolean);

  function change(changed: Partial<IntakeOffer>) {
    setTouched(true);
    setDraft({...typed, ...changed});
  }

  const save = () =>
    submit(() => publish({consent, questions}).unwrap()).then(() => {
      setTried(false);
      showSuccess(t('intakeOffer.saved'));
    }, showFailure);

  const editor =
    part === 'consent' ? (
      <ConsentEditor
        consent={consent}
        onChange={next => change({consent: next})}
      />
    ) : (
      <>
        <Text color="muted">{t('intakeOffer.alwaysAsked')}</Text>
        <QuestionsEditor
          questions={typed.questions}
          flags={['required']}
          tried={tried}
          onChange={next => change({questions: next})}
        />
      </>
    );

  return (
    <Screen
      title={t('intakeOffer.title')}
      footer={
        draft && (
          <>
            {tried && problem ? <Field error={problem} /> : null}
            <Button
              label={t('common.save')}
              busy={isLoading}
              onPress={() => (problem ? setTried(true) : save())}
            />
          </>
        )
      }>
      <Segments
        label={t('intakeOffer.title')}
        options={PARTS.map(value => ({
          value,
          label: t(`intakeOffer.parts.${value}`),
        }))}
        value={part}
        onChange={setPart}
      />
      {draft && !isLoading && (!touched || draft.version < offer.version) && (
        <DraftBanner
          text={t(
            `intakeOffer.${draft.version < offer.version ? 'outdated' : 'unsaved'}`,
          )}
          onDiscard={() => setDraft(null)}
        />
      )}
      {draft === undefined ? <Skeleton /> : editor}
      <Field hint={t('intakeOffer.notSealed')} />
    </Screen>
  );
}

export function IntakeOfferScreen() {
  const {t} = useTranslation();

  return (
    <WithIntakeOffer therapistId={useUser().id} title={t('intakeOffer.title')}>
      {offer => <OfferEditor offer={offer} />}
    </WithIntakeOffer>
  );
}
