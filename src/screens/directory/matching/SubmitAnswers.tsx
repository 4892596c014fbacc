import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useOnline} from '../../../hooks/useOnline';
import {describeFailure} from '../../../utils/toast';

interface SubmitAnswersProps {
  label?: string;
  /** What to say offline. */
  needsConnection?: string;
  disabled?: boolean;
  /** Every required consent is given or ticked. */
  consented: boolean;
  onSubmit(): Promise<void>;
}

/** The button that ends a form with consents, under whatever stands in its way. */
export function SubmitAnswers({
  label,
  needsConnection,
  disabled,
  consented,
  onSubmit,
}: SubmitAnswersProps) {
  const {t} = useTranslation();
  const online = useOnline();
  const [attempt, setAttempt] = useState<{busy?: boolean; failure?: unknown}>();

  const submit = () => {
    setAttempt({busy: consented});
    if (consented) {
      onSubmit().then(
        () => setAttempt(undefined),
        (failure: unknown) => setAttempt({failure}),
      );
    }
  };

  return (
    <>
      {!online && (
        <Banner
          tone="neutral"
          text={needsConnection ?? t('matching.needsConnection')}
        />
      )}
      {online && attempt && !consented && (
        <Banner tone="danger" text={t('matching.consents.required')} />
      )}
      {online && attempt?.failure ? (
        <Banner tone="danger" text={describeFailure(attempt.failure)} />
      ) : null}
      <Button
        label={label ?? t('matching.submit')}
        busy={attempt?.busy}
        disabled={disabled || !online}
        onPress={submit}
      />
    </>
  );
}
