import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../../../domain/messages/thread';
import {formIn, type Task} from '../../../../../domain/record/tasks/task';
import {Banner} from '../../../../components/Banner';
import {Card} from '../../../../components/Card';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {EmptyState} from '../../../../components/EmptyState';
import {Loaded} from '../../../../components/Loaded';
import {Section} from '../../../../components/Section';
import {Text} from '../../../../components/Text';
import {useFormat} from '../../../../hooks/useFormat';
import {useIsOutdated} from '../../../../hooks/useIsOutdated';
import {useSuspended} from '../../../../hooks/useSuspended';
import {firstNameOf} from '../../../../utils/firstName';
import {showFailure, showSuccess} from '../../../../utils/toast';
import {ItemCard} from '../../../sealing/items/ItemCard';
import {LockedLine} from '../../../sealing/keys/LockedLine';
import {TaskCard} from './TaskCard';
import {useFollowUp} from './useFollowUp';

interface AssignedTasksProps {
  thread: Thread;
  onChange(taskId: string): void;
}

/** A patient's tasks since the last session, each with its progress. It works on their page and over the call. */
export function AssignedTasks({thread, onChange}: AssignedTasksProps) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const suspended = useSuspended();
  const {query, items, opened, add, followed, tally, today} =
    useFollowUp(thread);
  const keyChanges = [
    useIsOutdated(thread.patientId),
    useIsOutdated(thread.therapistId),
  ];
  const [ending, setEnding] = useState<Task>();
  const name = firstNameOf(thread.patientName);
  const canAssign = isOpen(thread) && !suspended;

  function end({taskId}: Task) {
    setEnding(undefined);
    return add({kind: 'end', taskId}).then(() =>
      showSuccess(t('assigning.ended')),
    );
  }

  const cards = () =>
    followed.length === 0 ? (
      canAssign && (
        <Card>
          <EmptyState
            icon={ClipboardList}
            title={t('assigning.none')}
            text={t('assigning.noneText', {name})}
          />
        </Card>
      )
    ) : (
      <Section
        title={t('assigning.assigned')}
        aside={tally && t('assigning.tally', tally)}>
        {followed.map(({item, progress}) => (
          <TaskCard
            key={item.content.taskId}
            item={item}
            progress={progress}
            today={today}
            isOutdated={keyChanges.some(isOutdated => isOutdated(item))}
            actions={
              canAssign
                ? {
                    change: () => onChange(item.content.taskId),
                    end: () => setEnding(item.content),
                    sendAgain: () => add(item.content).catch(showFailure),
                  }
                : undefined
            }
          />
        ))}
      </Section>
    );

  return (
    <>
      {!canAssign && (
        <Banner tone="neutral" text={t('assigning.closed', {name})} />
      )}
      {opened
        .filter(({state}) => state === 'refused')
        .map(item => (
          <ItemCard key={item.id} item={item}>
            <Text variant="strong">
              {item.content.kind === 'end'
                ? t('assigning.endRefused')
                : formIn(item.content, language).title}
            </Text>
          </ItemCard>
        ))}
      {!suspended && <Loaded query={query}>{cards}</Loaded>}
      <LockedLine count={items.length - opened.length} />
      <ConfirmSheet
        visible={ending !== undefined && canAssign}
        title={t('assigning.endTitle')}
        text={t('assigning.endText', {
          name,
          title: ending ? formIn(ending, language).title : '',
        })}
        confirm={{
          variant: 'danger',
          label: t('assigning.endYes'),
          onPress: () => ending && end(ending),
        }}
        onClose={() => setEnding(undefined)}
      />
    </>
  );
}
