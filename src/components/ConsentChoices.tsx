import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CONSENT_VERSIONS,
  REQUIRED_CONSENTS,
  missingConsents,
  type ConsentPurpose,
} from '../../domain/account/consent';
import {useConsentsQuery, useGrantConsentsMutation} from '../store/account';
import {useFormat} from '../utils/useFormat';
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
    /** Records the ticked ones and answers with all that are given. It throws if the server does not. */
    async submit() {
      const added = missing.filter(purpose => ticked.includes(purpose));
      if (added.length === 0) {
        return query.data;
      }
      const versions = Object.fromEntries(
        added.map(purpose => [purpose, CONSENT_VERSIONS[purpose]]),
      );
      return grantConsents({versions, language}).unwrap();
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
