import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CONSENT_VERSIONS,
  REQUIRED_CONSENTS,
  missingConsents,
  type ConsentPurpose,
  type Consents,
} from '../../domain/account/consent';
import {useConsentsQuery, useGrantConsentsMutation} from '../store/account';
import {useFormat} from '../hooks/useFormat';
import {Choice} from './Choice';
import {Column} from './Layout';

/** Tracks which of some consents are still to give, and which of those the patient has ticked. */
export function useConsentForm(purposes: readonly ConsentPurpose[]) {
  const {language} = useFormat();
  const query = useConsentsQuery();
  const [grantConsents] = useGrantConsentsMutation();
  const [ticked, setTicked] = useState<ConsentPurpose[]>([]);
  const missing = missingConsents(query.data, purposes);
  // A tick is spent once its consent is given, so that a withdrawal brings back an empty box.
  if (ticked.some(purpose => !missing.includes(purpose))) {
    setTicked(ticked.filter(purpose => missing.includes(purpose)));
  }

  return {
    query,
    missing,
    ticked,
    /** Every required one is given or ticked. */
    complete: missing.every(
      purpose =>
        ticked.includes(purpose) || !REQUIRED_CONSENTS.includes(purpose),
    ),
    toggle: (purpose: ConsentPurpose) =>
      setTicked(before =>
        before.includes(purpose)
          ? before.filter(other => other !== purpose)
          : [...before, purpose],
      ),
    reset: () => setTicked([]),
    /** Records the ticked ones, and throws if the server does not. `onGiven` need not wait for the query to hear of it. */
    async submit(onGiven?: (consents: Consents | null | undefined) => void) {
      const added = missing.filter(purpose => ticked.includes(purpose));
      const versions = Object.fromEntries(
        added.map(purpose => [purpose, CONSENT_VERSIONS[purpose]]),
      );
      const given =
        added.length > 0
          ? await grantConsents({versions, language}).unwrap()
          : query.data;
      onGiven?.(given);
    },
  };
}

export function ConsentChoices({
  form,
}: {
  form: ReturnType<typeof useConsentForm>;
}) {
  const {t} = useTranslation();

  return (
    <Column>
      {form.missing.map(purpose => (
        <Choice
          key={purpose}
          role="checkbox"
          label={t(`account.consents.${purpose}.title`)}
          description={t(`account.consents.${purpose}.text`)}
          selected={form.ticked.includes(purpose)}
          onPress={() => form.toggle(purpose)}
        />
      ))}
    </Column>
  );
}
