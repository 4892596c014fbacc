import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileDraft} from '../../../../domain/verification/draft';
import {
  presentForm,
  type TherapistProfile,
} from '../../../../domain/verification/profile';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {PageTitle} from '../../../components/PageTitle';
import {Progress} from '../../../components/Progress';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useSubmitProfileMutation} from '../../../store/verification';
import {useUser} from '../../../hooks/useUser';
import {describeFailure, showSuccess} from '../../../utils/toast';
import {useCurrentFailure} from '../../../hooks/useCurrentFailure';
import {useLateFailure} from '../../../hooks/useLateFailure';
import {useMarket} from '../../../hooks/useMarket';
import {useStepBack} from '../../../hooks/useStepBack';
import {AboutStep} from './AboutStep';
import {DocumentsField} from './DocumentsField';
import {FocusStep} from './FocusStep';
import {LicenseStep} from './LicenseStep';
import {PriceStep} from './PriceStep';
import {RevertChanges} from './RevertChanges';
import {FIELDS, STEPS, firstUnfinishedStep, type Step} from './steps';
import {SummaryStep} from './SummaryStep';
import {TrainingField} from './TrainingField';
import {useProfileForm} from './useProfileForm';
import {useUpload} from './useUpload';
import {useZoneSave} from './useZoneSave';

interface ProfileEditorProps {
  profile: TherapistProfile;
  /** Edits that are on this device and not yet on the server. */
  unsent: ProfileDraft | null;
}

export function ProfileEditor({profile, unsent}: ProfileEditorProps) {
  const {t} = useTranslation();
  const {push} = useServices();
  const user = useUser();
  const {submitted, approved, documents} = profile;
  const stored = useMemo(() => presentForm(profile, user), [profile, user]);
  const {form, save} = useProfileForm(stored, unsent);
  const {control} = form;
  const run = useLateFailure();
  const [submit, submitting] = useSubmitProfileMutation();
  const [step, setStep] = useState(() =>
    submitted ? 'summary' : firstUnfinishedStep(form.getValues(), profile),
  );
  const uploader = useUpload(step === 'license');
  const zone = useZoneSave(step === 'price');
  // A step that was opened from the summary returns to it.
  const [isDetour, setIsDetour] = useState(submitted !== null);
  const [stoppedAt, setStoppedAt] = useState<Step>();
  const index = STEPS.indexOf(step);
  const failure = useCurrentFailure(submitting.error, step);
  const {errors} = form.formState;
  const market = useMarket();
  const outsideMarket: Partial<Record<Step, string>> = {
    price: market.problemWith({currency: form.watch('currency')}),
    license: market.problemWith({licenseCountry: form.watch('licenseCountry')}),
  };
  // On a small phone the field's own error can be out of sight.
  const isStopped =
    FIELDS[step].some(field => errors[field]) ||
    (stoppedAt === step && outsideMarket[step] !== undefined) ||
    (step === 'license' && stoppedAt === step && documents.length === 0);

  const previous = isDetour
    ? step !== 'summary' && 'summary'
    : STEPS[index - 1];
  const leave = useStepBack(previous ? () => setStep(previous) : undefined);

  const check = async (checked: Step) => {
    const lacksDocuments = checked === 'license' && documents.length === 0;
    const passes =
      (await form.trigger(FIELDS[checked])) &&
      !lacksDocuments &&
      !outsideMarket[checked];
    setStoppedAt(passes ? undefined : checked);
    return passes;
  };

  const advance = async () => {
    save();
    if (await check(step)) {
      setStep((!isDetour && STEPS[index + 1]) || 'summary');
    }
  };

  const send = async () => {
    const unfinished = firstUnfinishedStep(form.getValues(), profile);
    if (unfinished !== 'summary') {
      setStep(unfinished);
      await check(unfinished);
      return;
    }
    const {data} = await run(() => submit(form.getValues()));
    if (data) {
      showSuccess(t(data.inReview ? 'profile.sent' : 'profile.saved'));
      push.register();
      leave();
    }
  };

  const footer =
    step === 'summary' ? (
      <>
        {failure && <Banner tone="danger" text={describeFailure(failure)} />}
        <Button
          label={t(approved ? 'profile.saveChanges' : 'profile.submit')}
          busy={submitting.isLoading}
          disabled={uploader.isBusy || zone.isBusy}
          onPress={send}
        />
      </>
    ) : (
      <>
        {isStopped && (
          <Text variant="small" tone="danger" centered>
            {t('profile.checkStep')}
          </Text>
        )}
        <Button
          label={t('common.continue')}
          busy={step === 'price' && zone.isBusy}
          disabled={step === 'license' && uploader.isBusy}
          onPress={advance}
        />
      </>
    );

  return (
    <Screen key={step} title={t('profile.title')} footer={footer}>
      {!isDetour && (
        <Progress
          label={t('profile.step', {step: index + 1, steps: STEPS.length})}
          done={index + 1}
          total={STEPS.length}
        />
      )}
      <Column gap={4}>
        <PageTitle>{t(`profile.${step}.title`)}</PageTitle>
        <Text color="muted">{t(`profile.${step}.text`)}</Text>
      </Column>
      {step === 'about' && <AboutStep control={control} />}
      {step === 'focus' && <FocusStep control={control} />}
      {step === 'price' && <PriceStep control={control} zone={zone} />}
      {step === 'license' && (
        <>
          <LicenseStep control={control} />
          <DocumentsField
            profile={profile}
            uploader={uploader}
            required={stoppedAt === 'license'}
          />
          <TrainingField control={control} />
        </>
      )}
      {step === 'summary' && (
        <>
          <SummaryStep
            control={control}
            profile={profile}
            onOpen={opened => {
              setIsDetour(true);
              setStep(opened);
            }}
          />
          <RevertChanges profile={profile} onReverted={form.reset} />
        </>
      )}
    </Screen>
  );
}
