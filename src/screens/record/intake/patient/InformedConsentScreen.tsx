import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {consentFormOf} from '../../../../../domain/record/intake/offer';
import {isOpen} from '../../../../../domain/messages/thread';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {PageTitle} from '../../../../components/PageTitle';
import {Screen} from '../../../../components/Screen';
import {useIntakeOfferQuery} from '../../../../store/record/intake';
import type {ScreenProps} from '../../../../types/routes';
import {showFailure} from '../../../../utils/toast';
import {FilledFormView} from '../../../../components/forms/FilledFormView';
import {LockedLine} from '../../../sealing/keys/LockedLine';
import {WithIntakeOffer} from '../WithIntakeOffer';
import {GiveConsent} from './GiveConsent';
import {SentStatus} from './SentStatus';
import {WithSubmissions, type SentProps} from './WithSubmissions';

function InformedConsent({thread, sent}: SentProps) {
  const {t} = useTranslation();
  const {therapistId, therapistName: name} = thread;
  const offer = useIntakeOfferQuery(therapistId).currentData;
  const [doing, setDoing] = useState<'reading' | 'withdrawing'>();
  const stop = () => setDoing(undefined);
  const {consent, locked} = sent;
  const title = t('intake.consent.header');
  const given = consent?.content.kind === 'consent' && consent.content;
  const isReplaced =
    given &&
    offer &&
    consentFormOf(offer, given.source.language).text !== given.form.text;
  // One that this phone cannot open can still be withdrawn.
  const mayStand = consent ? !!given : locked > 0;

  if (isOpen(thread) && (doing === 'reading' || (!consent && !mayStand))) {
    return (
      <WithIntakeOffer therapistId={therapistId} title={title}>
        {current => (
          <GiveConsent
            thread={thread}
            sent={sent}
            offer={current}
            onGiven={stop}
          />
        )}
      </WithIntakeOffer>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        isOpen(thread) &&
        (!given || isReplaced || sent.needsConsent) && (
          <Button
            label={t('intake.consent.read')}
            onPress={() => setDoing('reading')}
          />
        )
      }>
      <PageTitle>{t('intake.consent.title')}</PageTitle>
      {consent ? (
        <SentStatus item={consent} name={name} />
      ) : (
        <LockedLine count={locked} />
      )}
      {given && sent.isOutdated(consent) && (
        <Banner tone="warning" text={t('intake.newKey', {name})} />
      )}
      {isReplaced && isOpen(thread) && (
        <Banner text={t('intake.consent.replaced', {name})} />
      )}
      {!given && !isOpen(thread) && (
        <Banner tone="neutral" text={t('intake.closed')} />
      )}
      {given && (
        <Card>
          <FilledFormView filled={given} />
        </Card>
      )}
      {mayStand && (
        <Button
          variant="danger"
          label={t('intake.consent.withdraw')}
          onPress={() => setDoing('withdrawing')}
        />
      )}
      <ConfirmSheet
        visible={doing === 'withdrawing'}
        title={t('intake.consent.withdrawTitle')}
        text={t('intake.consent.withdrawText', {name})}
        confirm={{
          variant: 'danger',
          label: t('intake.consent.withdrawYes'),
          onPress() {
            stop();
            sent.add({kind: 'withdrawal'}).catch(showFailure);
          },
        }}
        onClose={stop}
      />
    </Screen>
  );
}

export function InformedConsentScreen({route}: ScreenProps<'InformedConsent'>) {
  const {t} = useTranslation();

  return (
    <WithSubmissions {...route.params} title={t('intake.consent.title')}>
      {props => <InformedConsent {...props} />}
    </WithSubmissions>
  );
}
