import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formIn, hasOwnForm} from '../../../../../domain/record/tasks/task';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {Column, Row} from '../../../../components/Layout';
import {Progress} from '../../../../components/Progress';
import {Tag} from '../../../../components/Tag';
import {Text} from '../../../../components/Text';
import {capitalize, useFormat} from '../../../../hooks/useFormat';
import {FileView} from '../../../sealing/files/FileView';
import {QueuedLine} from '../../../sealing/items/QueuedLine';
import {useTaskWords} from '../useTaskWords';
import type {Followed} from './useFollowUp';

interface TaskCardProps extends Followed {
  today: string;
  /** One of the two has a new key, so the patient is no longer offered it. */
  isOutdated: boolean;
  /** Absent once the thread is closed. */
  actions?: Record<'change' | 'end' | 'sendAgain', () => unknown>;
}

export function TaskCard({
  item,
  progress,
  today,
  isOutdated,
  actions,
}: TaskCardProps) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const words = useTaskWords(today);
  const {schedule, note, file, kind} = item.content;
  const {title, text} = formIn(item.content, language);
  const {done, target, to, isComplete, lastDoneOn, previous} = progress;
  const own = hasOwnForm(kind) ? note : text;
  const line = (...parts: (string | false | undefined)[]) =>
    capitalize(parts.filter(Boolean).join(' · '));

  return (
    <Card role="group" aria-label={title}>
      <Column gap={2}>
        <Row spread wrap>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {isComplete && (
            <Tag tone="success" icon={Check} label={t('assigning.complete')} />
          )}
        </Row>
        <Text variant="small" color="muted">
          {line(
            t(`tasks.kinds.${kind}`),
            words.rhythm(schedule),
            to < schedule.endsOn && words.until(schedule.endsOn),
          )}
        </Text>
      </Column>
      {own ? (
        <Text variant="small" numberOfLines={3}>
          {own}
        </Text>
      ) : null}
      {file && <FileView file={file} />}
      <Progress
        label={line(
          t('tasks.tally', {done, target}),
          isComplete && lastDoneOn ? words.doneOn(lastDoneOn) : words.until(to),
          previous &&
            t('assigning.previous', {
              done: previous.done,
              target: previous.target,
            }),
        )}
        done={done}
        total={target}
      />
      {item.state === 'queued' && <QueuedLine />}
      {isOutdated && actions && (
        <Banner
          tone="warning"
          text={t('assigning.newKey')}
          action={{label: t('assigning.sendAgain'), onPress: actions.sendAgain}}
        />
      )}
      {actions && (
        <Row wrap style={styles.actions}>
          {(['change', 'end'] as const).map(action => (
            <Button
              key={action}
              variant="text"
              label={t(`assigning.${action}`)}
              aria-label={`${t(`assigning.${action}`)}: ${title}`}
              onPress={actions[action]}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flexShrink: 1},
  actions: {justifyContent: 'flex-end', marginVertical: -8, marginRight: -8},
});
