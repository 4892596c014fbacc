import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {asksForIntake} from '../../../../domain/record/intake/submission';
import type {Thread} from '../../../../domain/messages/thread';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Skeleton} from '../../../components/Skeleton';
import {useThreads} from '../../../hooks/useThreads';
import {useIntakeRows} from '../../record/intake/patient/useIntakeRows';
import {useHomeRows} from '../../record/tasks/patient/useHomeRows';

interface AskedProps {
  thread: Thread;
  named: boolean;
}

interface Listed {
  rows: ReactNode[];
  areComing: boolean;
}

function Asked({thread, named, rows, areComing}: AskedProps & Listed) {
  const {t} = useTranslation();

  return rows.length > 0 || areComing ? (
    <Section
      title={t('intake.thisWeek')}
      aside={
        named ? t('intake.with', {name: thread.therapistName}) : undefined
      }>
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
      {areComing && <Skeleton rows={1} />}
    </Section>
  ) : null;
}

const AskedWithIntake: typeof Asked = ({rows, ...asked}) => {
  const intake = useIntakeRows(asked.thread);

  return (
    <Asked {...asked} rows={intake.due ? [...intake.rows, ...rows] : rows} />
  );
};

function AskedBy({now, ...asked}: AskedProps & {now: number}) {
  const tasks = useHomeRows(asked.thread);
  const Rows = asksForIntake(asked.thread, now) ? AskedWithIntake : Asked;

  return <Rows {...asked} {...tasks} />;
}

/** What each of a patient's therapists asks of them: the intake, the consent and this week's tasks. */
export const ThisWeek = memo(function Week({now}: {now: number}) {
  const {threads} = useThreads();

  return threads.map(thread => (
    <AskedBy
      key={thread.id}
      thread={thread}
      named={threads.length > 1}
      now={now}
    />
  ));
});
