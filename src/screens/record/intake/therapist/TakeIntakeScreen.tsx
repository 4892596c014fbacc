import {useTranslation} from 'react-i18next';
import type {FilledForm} from '../../../../../domain/core/forms/form';
import {
  STARTING_INTAKE_OFFER,
  intakeFormOf,
} from '../../../../../domain/record/intake/offer';
import type {Thread} from '../../../../../domain/messages/thread';
import {Banner} from '../../../../components/Banner';
import {Card} from '../../../../components/Card';
import {Text} from '../../../../components/Text';
import {useFormat} from '../../../../hooks/useFormat';
import {useRecord} from '../../../../hooks/useRecord';
import {useThisScreen} from '../../../../hooks/useThisScreen';
import {useVault} from '../../../../hooks/useVault';
import {queueTakenIntake} from '../../../../services/record/intake/takeIntake';
import {useIntakeOfferQuery} from '../../../../store/record/intake';
import type {ScreenProps} from '../../../../types/routes';
import {showSuccess} from '../../../../utils/toast';
import {FilledFormView} from '../../../../components/forms/FilledFormView';
import {SteppedForm} from '../../../../components/forms/SteppedForm';
import {WithThread} from '../../../sealing/items/WithThread';
import {useAskToSaveCode} from '../../../sealing/keys/KeyReminder';
import {useIntakeDraft} from '../useIntakeDraft';

function TakeIntake({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const vault = useVault();
  const {close} = useThisScreen();
  const askToSaveCode = useAskToSaveCode();
  const {patientId, patientName: name, therapistId} = thread;
  const offer = useIntakeOfferQuery(therapistId).data ?? STARTING_INTAKE_OFFER;
  const {submit, steps} = useIntakeDraft(thread.id, {
    fullName: name,
    ...useRecord(patientId).summary.intake?.content.answers,
  });
  const form = intakeFormOf(offer, language);
  // Whatever the patient cannot say on the spot can be added later.
  const questions = form.questions.map(one => ({...one, required: false}));

  async function save(filled: FilledForm) {
    await submit(id => queueTakenIntake(vault, thread, filled, id));
    close();
    showSuccess(t('intake.take.saved'));
    askToSaveCode();
  }

  const review = (filled: FilledForm) => (
    <>
      <Banner text={t('intake.take.final')} />
      <Card>
        <FilledFormView filled={filled} />
      </Card>
    </>
  );

  return (
    <SteppedForm
      {...steps}
      form={{...form, questions}}
      renderAbove={() => (
        <Text color="muted">{t('intake.take.intro', {name})}</Text>
      )}
      renderReview={review}
      submitLabel={t('intake.take.save')}
      onSubmit={save}
    />
  );
}

/** A therapist fills the intake in with their patient, straight into the record. */
export function TakeIntakeScreen({route}: ScreenProps<'TakeIntake'>) {
  const {t} = useTranslation();

  return (
    <WithThread {...route.params} title={t('intake.title')}>
      {thread => <TakeIntake thread={thread} />}
    </WithThread>
  );
}
