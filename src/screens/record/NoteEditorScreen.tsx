import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {NOTE_MAX} from '../../../domain/sealing/collections';
import {notesOn} from '../../../domain/sealing/lists';
import {isBlank} from '../../../domain/core/text';
import {Avatar} from '../../components/Avatar';
import {Column, Row} from '../../components/Layout';
import {SelectField} from '../../components/SelectField';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {usePatient} from '../../hooks/useThreads';
import {useKeys} from '../../hooks/useKeys';
import type {Routes, ScreenProps} from '../../types/routes';
import {useFormat} from '../../hooks/useFormat';
import {useLengthLimit} from '../../hooks/useLengthLimit';
import {useNow} from '../../hooks/useNow';
import {KeyGate} from '../sealing/keys/KeyGate';
import {SaveCode} from '../sealing/keys/SaveCode';
import {EditorScreen} from '../sealing/items/EditorScreen';
import {useEditor} from '../sealing/items/useEditor';
import {usePastSessions} from './usePastSessions';

const NO_SESSION = 'none';

function NoteEditor({
  patientId,
  noteId,
  draftId,
  bookingId: offered,
}: Routes['NoteEditor']) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const thread = usePatient(patientId).data;
  const editor = useEditor(
    notesOn(patientId),
    {itemId: noteId, draftId},
    {
      text: '',
      bookingId: offered ?? null,
    },
  );
  const {text, bookingId} = editor.fields;
  const {counter, error} = useLengthLimit(text, NOTE_MAX);
  const sessions = usePastSessions(patientId).map(({id, startAt}) => ({
    value: id,
    label: format.dayAndTime(startAt, now),
  }));
  if (bookingId && !sessions.some(({value}) => value === bookingId)) {
    sessions.push({value: bookingId, label: t('record.tied')});
  }

  return (
    <EditorScreen
      editor={editor}
      words="record"
      problem={isBlank(text) ? t('record.textMissing') : error}>
      {thread && (
        <Row gap={12}>
          <Avatar name={thread.patientName} size={44} />
          <Column grow>
            <Text variant="heading">{thread.patientName}</Text>
          </Column>
        </Row>
      )}
      {(sessions.length > 0 || !!thread?.lastSessionAt) && (
        <SelectField
          label={t('record.session')}
          options={[
            {value: NO_SESSION, label: t('record.noSession')},
            ...sessions,
          ]}
          value={bookingId ?? NO_SESSION}
          onChange={id =>
            editor.change({bookingId: id === NO_SESSION ? null : id})
          }
        />
      )}
      <TextField
        multiline
        label={t('record.text')}
        hint={counter ?? t('record.private')}
        error={error}
        value={text}
        onChangeText={typed => editor.change({text: typed})}
        style={styles.text}
      />
    </EditorScreen>
  );
}

export function NoteEditorScreen({route}: ScreenProps<'NoteEditor'>) {
  const {t} = useTranslation();
  const {status, codeSaved} = useKeys();

  return (
    <KeyGate toRead title={t('record.edit')}>
      {status === 'ready' && !codeSaved ? (
        <SaveCode>
          <Text variant="title" role="heading" aria-level={2}>
            {t('sealing.beforeNote')}
          </Text>
        </SaveCode>
      ) : (
        <NoteEditor {...route.params} />
      )}
    </KeyGate>
  );
}

const styles = StyleSheet.create({text: {minHeight: 260}});
