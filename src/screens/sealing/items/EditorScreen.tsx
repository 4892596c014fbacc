import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button, type ButtonProps} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {EmptyState} from '../../../components/EmptyState';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Layout';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {useKeys} from '../../../hooks/useKeys';
import {showFailure, showSuccess} from '../../../utils/toast';
import {useThisScreen} from '../../../hooks/useThisScreen';
import {KeyReminder, useAskToSaveCode} from '../keys/KeyReminder';
import {DiscardSheet} from './DiscardSheet';
import {WaitingDraft} from './DraftNotice';
import type {Editor} from './useEditor';

interface EditorScreenProps<Fields> {
  editor: Editor<Fields>;
  words:
    | 'journal'
    | 'record'
    | 'noteTemplates'
    | 'taskLibrary'
    | 'safetyPlan'
    | 'sharing.emergencyDetails';
  /** What is saved, where that is not the fields as they were typed. */
  content?: unknown;
  saveLabel?: string;
  /** A step beyond saving, which stands beside Save as the main button. */
  next?: ButtonProps;
  /** Why it cannot be saved as it is. Shown by Save once that has been tried. */
  problem?: string;
  /** Its place in the list, where that is not the time of writing. */
  at?: number;
  /** A function is told whether Save has been tried. */
  children: ReactNode | ((tried: boolean) => ReactNode);
}

export function EditorScreen<Fields>({
  editor,
  words,
  content: edited = editor.fields,
  saveLabel,
  next,
  problem,
  at,
  children,
}: EditorScreenProps<Fields>) {
  const {t} = useTranslation();
  const {close} = useThisScreen();
  const canWrite = useKeys().status === 'ready';
  const askToSaveCode = useAskToSaveCode();
  const [asking, setAsking] = useState<'delete' | 'discard'>();
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const stopAsking = () => setAsking(undefined);
  const discard = {
    label: t('sealing.discard'),
    onPress: () => setAsking('discard'),
  };
  const form = typeof children === 'function' ? children(tried) : children;

  async function finish(content: unknown) {
    setBusy(true);
    stopAsking();
    try {
      await (content === null ? editor.remove(at) : editor.save(content, at));
      close();
      if (content) {
        showSuccess(t(`${words}.saved`));
        askToSaveCode();
      }
    } catch (failure) {
      showFailure(failure);
      setBusy(false);
    }
  }

  if (editor.gone && !editor.loading && !busy) {
    return (
      <Screen title={t(`${words}.edit`)}>
        <EmptyState
          icon={FileX}
          tone="neutral"
          title={t('sealing.gone')}
          text={t('sealing.goneText')}>
          <Button variant="outline" label={t('common.close')} onPress={close} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t(editor.exists ? `${words}.edit` : `${words}.new`)}
      footer={
        <>
          {tried && problem ? <Field error={problem} /> : null}
          <Row wrap>
            <Button
              variant={next ? 'outline' : 'primary'}
              label={saveLabel ?? t('common.save')}
              busy={busy}
              disabled={editor.loading || !canWrite}
              onPress={() => (problem ? setTried(true) : finish(edited))}
              style={styles.button}
            />
            {next && (
              <Button
                {...next}
                disabled={editor.loading || !canWrite || busy}
                onPress={() => (problem ? setTried(true) : next.onPress())}
                style={styles.button}
              />
            )}
          </Row>
        </>
      }>
      {!canWrite && <KeyReminder />}
      {editor.offered.map(draft => (
        <WaitingDraft
          key={draft.id}
          draft={draft}
          onPress={() => editor.resume(draft.id)}
        />
      ))}
      {editor.restored && !editor.outdated && (
        <Banner text={t('sealing.draftRestored')} action={discard} />
      )}
      {editor.outdated && !busy && (
        <Banner
          tone="warning"
          text={t('sealing.draftOutdated')}
          action={discard}
        />
      )}
      {editor.loading ? <Skeleton /> : form}
      {editor.exists && canWrite && (
        <Button
          variant="danger"
          icon={Trash}
          label={t(`${words}.delete`)}
          onPress={() => setAsking('delete')}
        />
      )}
      <ConfirmSheet
        visible={asking === 'delete'}
        title={t(`${words}.deleteTitle`)}
        text={t(
          editor.outdated ? 'sealing.deletesNewer' : 'sealing.cannotUndo',
        )}
        confirm={{
          variant: 'danger',
          label: t('common.delete'),
          onPress: () => finish(null),
        }}
        onClose={stopAsking}
      />
      <DiscardSheet
        visible={asking === 'discard'}
        onDiscard={editor.discardDraft}
        onClose={stopAsking}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, flexShrink: 1}});
