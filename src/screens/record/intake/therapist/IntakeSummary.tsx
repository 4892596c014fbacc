import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import Signature from 'lucide-react-native/icons/signature';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../../../domain/messages/thread';
import type {Entry} from '../../../../../domain/record/entry';
import {Button} from '../../../../components/Button';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {useFormat} from '../../../../hooks/useFormat';
import {useRecord} from '../../../../hooks/useRecord';
import {TONES} from '../tones';
import {useIntakeDraft} from '../useIntakeDraft';

/** Where a patient's intake and consent stand, and the way to fill the intake in together. */
export function IntakeSummary({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {id: threadId, patientId} = thread;
  const {summary, isWhole} = useRecord(patientId);
  const {draft} = useIntakeDraft(threadId);
  const action = summary.intake ? 'update' : 'begin';

  function rowOf(entry?: Entry<'intake' | 'consent' | 'withdrawal'>) {
    if (!entry) {
      return {
        tone: TONES.unknown,
        subtitle: isWhole ? t('intake.awaited') : undefined,
      };
    }
    const {id: entryId, content} = entry;
    const state =
      content.kind === 'intake' && content.filledBy === 'therapist'
        ? 'intakeTaken'
        : content.kind;
    return {
      tone: TONES[state],
      subtitle: t(`intake.states.${state}`, {
        date: format.date(content.sentAt, 'short'),
      }),
      onPress: () => navigation.navigate('RecordEntry', {patientId, entryId}),
    };
  }

  return (
    <RowGroup>
      <ListRow
        icon={ClipboardList}
        title={t('intake.title')}
        {...rowOf(summary.intake)}
      />
      <ListRow
        icon={Signature}
        title={t('intake.consent.title')}
        {...rowOf(summary.consent)}
      />
      <Button
        variant="text"
        icon={PenLine}
        label={t(`intake.take.${draft ? 'resume' : action}`)}
        onPress={() => navigation.navigate('TakeIntake', {threadId})}
      />
    </RowGroup>
  );
}
