import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {threadIdOf} from '../../../../domain/messages/thread';
import {awaitsServer, type Entry} from '../../../../domain/record/entry';
import {IconLine} from '../../../components/IconLine';
import {Column, Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useUser} from '../../../hooks/useUser';
import {useKeptSessionQuery} from '../../../store/booking';
import {ScoreTags} from '../scales/ScoreTags';
import {useEntryWords} from './useEntryWords';

function SignatureTag({entry}: {entry: Entry}) {
  const {t} = useTranslation();

  if (awaitsServer(entry)) {
    return (
      <Tag tone="neutral" icon={CloudUpload} label={t('record.waiting')} />
    );
  }
  if (entry.content.kind !== 'note') {
    return null;
  }
  return entry.content.signature ? (
    <Tag icon={Lock} label={t('record.signed')} />
  ) : (
    <Tag tone="warning" icon={PenLine} label={t('record.unsigned')} />
  );
}

export function EntryHeading({
  patientId,
  entry,
}: {
  patientId: string;
  entry: Entry;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useEntryWords();
  const note = entry.content.kind === 'note' ? entry.content : undefined;
  const threadId = threadIdOf({patientId, therapistId: useUser().id});
  const startAt = useKeptSessionQuery(
    {id: note?.bookingId ?? '', threadId},
    {skip: !note?.bookingId},
  ).currentData?.startAt;
  const session =
    startAt && t('record.sessionOn', {date: format.date(startAt, 'short')});
  const isNamedBySession = session && note?.form.id === 'progress';

  return (
    <Column gap={2}>
      <Row spread wrap>
        <Text variant="strong" style={styles.title}>
          {isNamedBySession ? session : words.title(entry.content)}
        </Text>
        <SignatureTag entry={entry} />
      </Row>
      {session && !isNamedBySession ? (
        <IconLine icon={Video} variant="small" color="primary">
          {session}
        </IconLine>
      ) : null}
      {'form' in entry.content && <ScoreTags filled={entry.content} />}
    </Column>
  );
}

const styles = StyleSheet.create({title: {flexShrink: 1}});
