import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../../../domain/messages/thread';
import {RowGroup} from '../../../../components/RowGroup';
import {Section} from '../../../../components/Section';
import {useThreads} from '../../../../hooks/useThreads';
import {useIntakeRows} from './useIntakeRows';

function FormsFor({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const {rows, hasSent} = useIntakeRows(thread);

  return hasSent || isOpen(thread) ? (
    <Section title={t('intake.with', {name: thread.therapistName})}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  ) : null;
}

/** The lasting way to each therapist's intake and consent, to update the one or withdraw the other. */
export function SentForms() {
  return useThreads().threads.map(thread => (
    <FormsFor key={thread.id} thread={thread} />
  ));
}
