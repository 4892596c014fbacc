import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CONSENT_VERSIONS,
  REQUIRED_CONSENTS,
  consentStatusOf,
  type ConsentPurpose,
  type Consents,
} from '../../../domain/account/consent';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {
  useGrantConsentsMutation,
  useWithdrawConsentMutation,
} from '../../store/account';
import {useFormat} from '../../hooks/useFormat';
import {AutoPayEnds} from '../payments/AutoPayEnds';

interface ConsentCardProps {
  purpose: ConsentPurpose;
  consents: Consents | null | undefined;
}

export function ConsentCard({purpose, consents}: ConsentCardProps) {
  const {t} = useTranslation();
  const {date, language} = useFormat();
  const [grant, granting] = useGrantConsentsMutation();
  const [withdraw, withdrawing] = useWithdrawConsentMutation();
  const [asking, setAsking] = useState<'give' | 'withdraw'>();
  const status = consentStatusOf(consents, purpose);
  const given = status?.state === 'given';
  const action = given ? 'withdraw' : 'give';
  const name = t(`settings.consents.${purpose}.name`);
  const versions = {[purpose]: CONSENT_VERSIONS[purpose]};

  function close() {
    setAsking(undefined);
    granting.reset();
    withdrawing.reset();
  }
  const closeIfDone = ({error}: {error?: unknown}) => error || close();

  return (
    <Card role="group" aria-label={name}>
      <Row spread wrap>
        <Text variant="strong" role="heading" aria-level={2}>
          {name}
        </Text>
        <Tag
          tone={given ? 'success' : 'neutral'}
          label={
            status
              ? t(`settings.consents.${status.state}`, {
                  date: date(status.since, 'withYear'),
                })
              : t('settings.consents.notGiven')
          }
        />
      </Row>
      <Text variant="small" color="muted">
        {t(`account.consents.${purpose}.text`)}
      </Text>
      <Button
        variant="outline"
        label={t(`settings.consents.${action}`)}
        aria-label={`${t(`settings.consents.${action}`)}: ${name}`}
        onPress={() => setAsking(action)}
      />
      <ConfirmSheet
        visible={asking === 'withdraw'}
        title={t('settings.consents.withdrawTitle')}
        text={t(`settings.consents.${purpose}.changes`)}
        failure={withdrawing.error}
        confirm={{
          variant: 'danger',
          label: t('settings.consents.withdraw'),
          busy: withdrawing.isLoading,
          onPress: () => withdraw({purpose}).then(closeIfDone),
        }}
        closeLabel={t('settings.consents.keep')}
        onClose={close}>
        {REQUIRED_CONSENTS.includes(purpose) && <AutoPayEnds />}
        <Banner text={t(`settings.consents.${purpose}.stays`)} />
      </ConfirmSheet>
      <ConfirmSheet
        visible={asking === 'give'}
        title={t(`account.consents.${purpose}.title`)}
        text={t(`account.consents.${purpose}.text`)}
        failure={granting.error}
        confirm={{
          label: t('settings.consents.give'),
          busy: granting.isLoading,
          onPress: () => grant({versions, language}).then(closeIfDone),
        }}
        onClose={close}
      />
    </Card>
  );
}
