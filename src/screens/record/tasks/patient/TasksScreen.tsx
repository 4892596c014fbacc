import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../../../domain/messages/thread';
import {Banner} from '../../../../components/Banner';
import {Card} from '../../../../components/Card';
import {EmptyState} from '../../../../components/EmptyState';
import {ListRow} from '../../../../components/ListRow';
import {ListScreen} from '../../../../components/ListScreen';
import {Loaded} from '../../../../components/Loaded';
import {RowGroup} from '../../../../components/RowGroup';
import {Section} from '../../../../components/Section';
import type {ScreenProps} from '../../../../types/routes';
import {WithThread} from '../../../sealing/items/WithThread';
import {LockedLine} from '../../../sealing/keys/LockedLine';
import {AnswerRow} from './AnswerRow';
import {useAnswerDrafts} from './useAnswerDrafts';
import {useWeek} from './useWeek';
import {useWeekRows} from './useWeekRows';

function Tasks({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const week = useWeek(thread);
  const rows = useWeekRows(thread, week);
  const {id: threadId, therapistName: name} = thread;
  const {items, opened, more} = week.sent;
  const refused = opened.filter(({state}) => state === 'refused');
  const sent = opened.filter(({state}) => state !== 'refused');
  const leftOver = useAnswerDrafts(threadId).filter(
    ({taskId}) =>
      !week.query.isLoading &&
      !week.week.some(({task}) => task.taskId === taskId),
  );

  function thisWeek() {
    if (!isOpen(thread)) {
      return <Banner tone="neutral" text={t('tasks.closed')} />;
    }
    return rows.length > 0 ? (
      <Section title={t('intake.thisWeek')} aside={t('intake.with', {name})}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    ) : (
      <Card>
        <EmptyState
          icon={ClipboardList}
          title={t('tasks.none')}
          text={t('tasks.noneText', {name})}
        />
      </Card>
    );
  }

  return (
    <ListScreen
      title={t('tasks.yours')}
      items={sent}
      renderRow={item => <AnswerRow threadId={threadId} item={item} />}
      {...more}>
      {week.hasOutdated && (
        <Banner tone="warning" text={t('tasks.newKey', {name})} />
      )}
      <Loaded query={week.query}>{thisWeek}</Loaded>
      {refused.length + leftOver.length > 0 && (
        <Section title={t('tasks.unsent')}>
          <RowGroup>
            {refused.map(item => (
              <AnswerRow key={item.id} threadId={threadId} item={item} />
            ))}
            {leftOver.map(({taskId, form}) => (
              <ListRow
                key={taskId}
                icon={PenLine}
                tone="neutral"
                title={form.title}
                subtitle={t('tasks.onThisPhone')}
                onPress={() => navigation.navigate('Task', {threadId, taskId})}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <LockedLine count={week.locked + items.length - opened.length} />
      {sent.length > 0 && <Section title={t('tasks.sent')} />}
    </ListScreen>
  );
}

export function TasksScreen({route}: ScreenProps<'Tasks'>) {
  const {t} = useTranslation();

  return (
    <WithThread
      toRead
      threadId={route.params.threadId}
      title={t('tasks.yours')}>
      {thread => <Tasks thread={thread} />}
    </WithThread>
  );
}
