import {useTranslation} from 'react-i18next';
import type {Consents} from '../../../domain/account/consent';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {
  ConsentChoices,
  type useConsentForm,
} from '../../components/ConsentChoices';
import {useAttempt} from './useAttempt';

interface ConsentSheetProps {
  form: ReturnType<typeof useConsentForm>;
  visible: boolean;
  onClose(): void;
  onGiven(consents: Consents | null | undefined): void;
}

export function ConsentSheet({form, onGiven, ...sheet}: ConsentSheetProps) {
  const {t} = useTranslation();
  const {failure, ...attempt} = useAttempt(() => form.submit(onGiven));

  return (
    <ConfirmSheet
      {...sheet}
      title={t('assistant.consent.title')}
      text={t('assistant.consent.text')}
      failure={failure}
      closeLabel={t('assistant.consent.later')}
      confirm={{
        ...attempt,
        label: t('assistant.consent.accept'),
        disabled: form.ticked.length < form.missing.length,
      }}>
      <ConsentChoices form={form} />
    </ConfirmSheet>
  );
}
