import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {Banner} from '../../../components/Banner';
import {IconLine} from '../../../components/IconLine';
import {Column, Row} from '../../../components/Layout';
import {Skeleton} from '../../../components/Skeleton';
import type {Routes} from '../../../types/routes';
import {RefusedChange} from '../../sealing/items/RefusedChange';
import {useAskToSaveCode} from '../../sealing/keys/KeyReminder';
import {EntryView} from '../entries/EntryView';
import {NoteFields, TemplateChip} from './NoteFields';
import {useAutosave} from './useAutosave';
import {useNoteEditor} from './useNoteEditor';
import {useNoteOfSession} from './useNoteOfSession';

function SelfSaving(opening: Routes['NoteEditor']) {
  const {t} = useTranslation();
  const askToSaveCode = useAskToSaveCode();
  const editing = useNoteEditor(opening);
  const {editor, note, isEmpty, tooLarge} = editing;

  useAutosave(async () => {
    if (
      editor.hasDraft &&
      !(editor.loading || editor.outdated || isEmpty || tooLarge)
    ) {
      await editing.autosave();
      askToSaveCode();
    }
  });

  if (editor.loading) {
    return <Skeleton />;
  }
  if (note?.content.signature && !editor.hasDraft) {
    const row = {id: note.id, entry: note, addenda: []};
    return <EntryView patientId={opening.patientId} row={row} />;
  }
  return (
    <Column gap={16}>
      <Row spread wrap>
        <TemplateChip editing={editing} />
        <IconLine icon={Lock} variant="caption" color="muted">
          {t(isEmpty ? 'record.savesItself' : 'record.savedItself')}
        </IconLine>
      </Row>
      {editor.outdated && (
        <Banner tone="warning" text={t('record.keptAsDraft')} />
      )}
      {tooLarge && <Banner tone="danger" text={tooLarge} />}
      {note && <RefusedChange item={note} />}
      <NoteFields editing={editing} />
    </Column>
  );
}

/**
 * A session's note with no screen or button of its own, for a scroll view over the call. Each
 * keystroke is sealed on the phone, and the note is queued once a minute and on closing.
 */
export function SessionNote(session: {patientId: string; bookingId: string}) {
  const begun = useNoteOfSession(session.patientId, session.bookingId, {
    isUnderWay: true,
  });
  const [newId] = useState(() => uuid());

  return begun ? (
    <SelfSaving {...session} {...begun} noteId={begun.noteId ?? newId} />
  ) : (
    <Skeleton />
  );
}
