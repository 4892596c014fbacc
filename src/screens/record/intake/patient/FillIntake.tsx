import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {
  textOf,
  type FilledForm,
  type Question,
} from '../../../../../domain/core/forms/form';
import {
  contactAnswers,
  detailsAfter,
} from '../../../../../domain/record/intake/emergency';
import {
  intakeFormOf,
  type IntakeOffer,
} from '../../../../../domain/record/intake/offer';
import {submissionOf} from '../../../../../domain/record/intake/submission';
import {isOpen} from '../../../../../domain/messages/thread';
import {Card} from '../../../../components/Card';
import {Choice} from '../../../../components/Choice';
import {IconLine} from '../../../../components/IconLine';
import {Text} from '../../../../components/Text';
import {useFormat} from '../../../../hooks/useFormat';
import {useHomeCountry} from '../../../../hooks/useHomeCountry';
import {useThisScreen} from '../../../../hooks/useThisScreen';
import {useVault} from '../../../../hooks/useVault';
import {serverNow} from '../../../../services/core/clock';
import {showSuccess} from '../../../../utils/toast';
import {AnswersCrisisCheck} from '../../../../components/forms/AnswersCrisisCheck';
import {FilledFormView} from '../../../../components/forms/FilledFormView';
import {SteppedForm} from '../../../../components/forms/SteppedForm';
import {useAnswerReader} from '../../../../components/forms/useAnswerReader';
import {PlanPeople} from '../../../safety/sharing/PlanPeople';
import {useAskToSaveCode} from '../../../sealing/keys/KeyReminder';
import {DraftBanner} from '../DraftBanner';
import {useIntakeDraft} from '../useIntakeDraft';
import {CopyNotice} from './CopyNotice';
import {useKnownAnswers} from './useKnownAnswers';
import type {SentProps} from './WithSubmissions';

export function FillIntake({
  thread,
  sent,
  offer,
}: SentProps & {offer: IntakeOffer}) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const {queue} = useVault();
  const home = useHomeCountry();
  const read = useAnswerReader();
  const screen = useThisScreen();
  const askToSaveCode = useAskToSaveCode();
  const {known, matching, emergency} = useKnownAnswers({thread, sent});
  const {draft, change, submit, discard, steps} = useIntakeDraft(
    thread.id,
    known,
  );
  const name = thread.therapistName;
  const withMatching = Boolean(matching && draft?.withMatching);
  const form = intakeFormOf(offer, language);
  function toSend({answers}: FilledForm): FilledForm {
    const whole = intakeFormOf(offer, language, withMatching);
    return {
      form: whole,
      answers: read(whole.questions, {...answers, ...matching}).answers,
    };
  }
  // Details that have not loaded, or do not open, are never replaced.
  const detailsFrom = ({answers}: FilledForm) =>
    emergency.query.data &&
    emergency.item?.content !== null &&
    detailsAfter(answers, emergency.item?.content, home);

  async function send(filled: FilledForm) {
    const content = !draft?.withoutSharing && detailsFrom(filled);
    if (content) {
      const {list} = emergency;
      await queue.add({list, itemId: thread.id, at: serverNow(), content});
    }
    await submit(id =>
      sent.add(submissionOf('intake', toSend(filled), offer, language), id),
    );
    showSuccess(t('intake.thanks'));
    askToSaveCode();
    if (sent.needsConsent) {
      screen.replaceWith('InformedConsent', {threadId: thread.id});
    } else {
      screen.close();
    }
  }

  function above([first]: Question[]) {
    if (!isOpen(thread)) {
      return <DraftBanner text={t('intake.closed')} onDiscard={discard} />;
    }
    if (first?.id === 'contactName') {
      return (
        <PlanPeople
          number={textOf(steps.answers.contactPhone)}
          onPick={person =>
            steps.onChange({...steps.answers, ...contactAnswers(person)})
          }
        />
      );
    }
    return (
      steps.step === 0 &&
      (sent.intake && draft ? (
        <DraftBanner text={t('intake.updating')} onDiscard={discard} />
      ) : (
        <Text color="muted">{t('intake.intro', {name})}</Text>
      ))
    );
  }

  const review = (filled: FilledForm) => (
    <>
      <CopyNotice name={name} />
      <IconLine icon={Clock} variant="small" color="muted">
        {t('intake.notWatched')}
      </IconLine>
      {matching && (
        <Choice
          role="checkbox"
          label={t('intake.addMatching')}
          description={t('intake.addMatchingText')}
          selected={withMatching}
          onPress={() => change({withMatching: !withMatching})}
        />
      )}
      {detailsFrom(filled) && (
        <Choice
          role="checkbox"
          label={t('intake.shareDetails')}
          description={t('intake.shareDetailsText')}
          selected={!draft?.withoutSharing}
          onPress={() => change({withoutSharing: !draft?.withoutSharing})}
        />
      )}
      <Card>
        <FilledFormView filled={toSend(filled)} />
      </Card>
    </>
  );

  return (
    <>
      <AnswersCrisisCheck questions={form.questions} answers={steps.answers} />
      <SteppedForm
        {...steps}
        form={form}
        renderAbove={above}
        renderReview={review}
        submitLabel={t('intake.send')}
        problem={isOpen(thread) ? undefined : t('intake.closed')}
        onSubmit={send}
      />
    </>
  );
}
