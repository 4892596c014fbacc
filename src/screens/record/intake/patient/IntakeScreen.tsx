import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {isOpen} from '../../../../../domain/messages/thread';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {Screen} from '../../../../components/Screen';
import {Skeleton} from '../../../../components/Skeleton';
import type {ScreenProps} from '../../../../types/routes';
import {FilledFormView} from '../../../../components/forms/FilledFormView';
import {WithIntakeOffer} from '../WithIntakeOffer';
import {useIntakeDraft} from '../useIntakeDraft';
import {FillIntake} from './FillIntake';
import {SentStatus} from './SentStatus';
import {WithSubmissions, type SentProps} from './WithSubmissions';

function Intake({thread, sent}: SentProps) {
  const {t} = useTranslation();
  const {draft, change} = useIntakeDraft(thread.id);
  const {intake} = sent;
  const title = t('intake.title');
  const name = thread.therapistName;

  if (draft === undefined) {
    return (
      <Screen title={title}>
        <Skeleton />
      </Screen>
    );
  }
  if (draft || (!intake && isOpen(thread))) {
    return (
      <WithIntakeOffer therapistId={thread.therapistId} title={title}>
        {offer => <FillIntake thread={thread} sent={sent} offer={offer} />}
      </WithIntakeOffer>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        isOpen(thread) && (
          <Button
            variant={sent.needsIntake ? 'primary' : 'outline'}
            icon={PenLine}
            label={t(sent.needsIntake ? 'intake.sendAgain' : 'intake.update')}
            onPress={() => change({step: 0})}
          />
        )
      }>
      {intake && <SentStatus item={intake} name={name} />}
      {sent.isOutdated(intake) && (
        <Banner tone="warning" text={t('intake.newKey', {name})} />
      )}
      {!isOpen(thread) && <Banner tone="neutral" text={t('intake.closed')} />}
      {intake?.content.kind === 'intake' && (
        <Card>
          <FilledFormView filled={intake.content} />
        </Card>
      )}
    </Screen>
  );
}

export function IntakeScreen({route}: ScreenProps<'Intake'>) {
  const {t} = useTranslation();

  return (
    <WithSubmissions {...route.params} title={t('intake.title')}>
      {props => <Intake {...props} />}
    </WithSubmissions>
  );
}
