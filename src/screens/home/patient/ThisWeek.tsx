import {useTranslation} from 'react-i18next';
import {asksForIntake} from '../../../../domain/intake/submission';
import type {Thread} from '../../../../domain/messages/thread';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {useThreads} from '../../../hooks/useThreads';
import {useIntakeRows} from '../../intake/patient/useIntakeRows';

function AskedBy({thread, named}: {thread: Thread; named: boolean}) {
  const {t} = useTranslation();
  const {rows, due} = useIntakeRows(thread);

  return due ? (
    <Section
      title={t('intake.thisWeek')}
      aside={
        named ? t('intake.with', {name: thread.therapistName}) : undefined
      }>
      <RowGroup>{rows}</RowGroup>
    </Section>
  ) : null;
}

/** What each of a patient's present therapists asks of them. */
export function ThisWeek({now}: {now: number}) {
  const {threads} = useThreads();

  return threads
    .filter(thread => asksForIntake(thread, now))
    .map(thread => (
      <AskedBy key={thread.id} thread={thread} named={threads.length > 1} />
    ));
}
