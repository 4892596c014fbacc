import {useNavigation} from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import Signature from 'lucide-react-native/icons/signature';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../../components/Button';
import {IconLine} from '../../../components/IconLine';
import {Row} from '../../../components/Layout';
import {PageTitle} from '../../../components/PageTitle';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useKeys} from '../../../hooks/useKeys';
import {useOnline} from '../../../hooks/useOnline';
import {useThisScreen} from '../../../hooks/useThisScreen';
import type {Routes, ScreenProps} from '../../../types/routes';
import {showDanger, showSuccess} from '../../../utils/toast';
import {EditorScreen} from '../../sealing/items/EditorScreen';
import {KeyGate} from '../../sealing/keys/KeyGate';
import {SaveCode} from '../../sealing/keys/SaveCode';
import {Stamps} from '../entries/EntryView';
import {PatientLine} from '../entries/PatientLine';
import {RecordEntry} from '../entries/RecordEntryScreen';
import {SignSheet} from '../entries/SignSheet';
import {useSignature} from '../entries/useSigning';
import {NoteFields, TemplateChip} from './NoteFields';
import {SessionChip, useSessionsToNote} from './SessionChip';
import {useNoteEditor} from './useNoteEditor';
import {useNoteOfSession} from './useNoteOfSession';

function NoteEditor(opening: Routes['NoteEditor']) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {close} = useThisScreen();
  const online = useOnline();
  const signature = useSignature();
  const {patientId} = opening;
  const {sessions, likely} = useSessionsToNote(patientId);
  const editing = useNoteEditor({
    ...opening,
    bookingId: opening.bookingId ?? likely,
  });
  const {editor, note, signingProblem} = editing;
  const [signing, setSigning] = useState<'incomplete' | 'asking'>();

  function askToSign() {
    Keyboard.dismiss();
    setSigning(signingProblem ? 'incomplete' : 'asking');
    if (signingProblem) {
      showDanger(signingProblem);
    }
  }

  async function sign() {
    await editing.sign(signature());
    setSigning(undefined);
    close();
    showSuccess(t(online ? 'record.sign.done' : 'record.sign.queued'));
  }

  // Another phone has signed it.
  if (note?.content.signature && !editor.hasDraft && !editor.loading) {
    return <RecordEntry patientId={patientId} entryId={note.id} />;
  }
  return (
    <EditorScreen
      editor={{...editor, loading: editor.loading || editing.isLooking}}
      words="record"
      problem={editing.problem}
      next={{
        icon: Signature,
        label: t('record.sign.action'),
        onPress: askToSign,
      }}>
      {tried => (
        <>
          <PatientLine patientId={patientId} />
          <Row wrap>
            <TemplateChip editing={editing} />
            <SessionChip
              sessions={sessions}
              value={editing.bookingId}
              onChange={bookingId => editing.change({bookingId})}
            />
          </Row>
          {note && <Stamps entry={note} />}
          <NoteFields
            editing={editing}
            tried={signing === 'incomplete' || (tried && !editing.isEmpty)}
          />
          <IconLine icon={Lock} variant="small" color="muted">
            {t(note ? 'record.editsKept' : 'record.private')}
          </IconLine>
          <Button
            variant="text"
            icon={LayoutTemplate}
            label={t('noteTemplates.title')}
            onPress={() => navigation.navigate('NoteTemplates')}
          />
          {signing === 'asking' && (
            <SignSheet
              title={t('record.sign.title')}
              text={t('record.sign.text')}
              label={t('record.sign.confirm')}
              onSign={sign}
              onClose={() => setSigning(undefined)}>
              <Text variant="small" color="muted">
                {t('record.sign.kind')}
              </Text>
            </SignSheet>
          )}
        </>
      )}
    </EditorScreen>
  );
}

export function NoteEditorScreen({route: {params}}: ScreenProps<'NoteEditor'>) {
  const {t} = useTranslation();
  const {status, codeSaved} = useKeys();
  const begun = useNoteOfSession(params.patientId, params.bookingId);

  if (status === 'ready' && !codeSaved) {
    return (
      <SaveCode>
        <PageTitle>{t('sealing.beforeNote')}</PageTitle>
      </SaveCode>
    );
  }
  return (
    <KeyGate toRead title={t('record.edit')}>
      {begun ? (
        <NoteEditor {...begun} {...params} />
      ) : (
        <Screen title={t('record.edit')}>
          <Skeleton />
        </Screen>
      )}
    </KeyGate>
  );
}
