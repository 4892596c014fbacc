import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {otherParty} from '../../../domain/booking/booking';
import {
  isPhoto,
  tidyName,
  type SealedFile,
} from '../../../domain/core/files/file';
import type {Thread} from '../../../domain/messages/thread';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {IconLine} from '../../components/IconLine';
import {TextField} from '../../components/TextField';
import {useStyles} from '../../context/ThemeContext';
import {useUser} from '../../hooks/useUser';
import {useVault} from '../../hooks/useVault';
import {FileLabel, frameStyles} from '../sealing/files/FileLabel';
import {FileSheet} from '../sealing/files/FileSheet';

interface AttachFileProps {
  thread: Thread;
  /** Queues the file as a message. Calling it twice with one file sends it once. */
  onSend(file: SealedFile): Promise<unknown>;
}

function SendSheet({
  thread,
  file,
  onSend,
  onClose,
}: AttachFileProps & {file: SealedFile; onClose(): void}) {
  const {t} = useTranslation();
  const {frame} = useStyles(frameStyles);
  const user = useUser();
  const {files} = useVault();
  const [name, setName] = useState(file.name);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const peer = otherParty(thread, user.id);

  function send() {
    setBusy(true);
    return onSend({...file, name: tidyName(name)})
      .then(onClose, setFailure)
      .finally(() => setBusy(false));
  }

  return (
    <ConfirmSheet
      visible
      title={t('files.sendTo', {name: peer.name})}
      confirm={{label: t('messages.send'), busy, onPress: send}}
      failure={failure}
      onClose={() => {
        files.forget(file);
        onClose();
      }}>
      <View style={frame}>
        <FileLabel eager file={{...file, name: isPhoto(file) ? '' : name}} />
      </View>
      <TextField label={t('files.name')} value={name} onChangeText={setName} />
      <IconLine icon={LockKeyhole} variant="small" color="muted">
        {t(user.role === 'patient' ? 'files.mayBeFiled' : 'files.private', {
          name: peer.name,
        })}
      </IconLine>
    </ConfirmSheet>
  );
}

/** The composer's paperclip: pick, look, and only then send. */
export function AttachFile(props: AttachFileProps) {
  const {t} = useTranslation();
  const [step, setStep] = useState<'choosing' | SealedFile>();
  const close = () => setStep(undefined);

  return (
    <>
      <IconButton
        icon={Paperclip}
        label={t('files.attach')}
        onPress={() => {
          Keyboard.dismiss();
          setStep('choosing');
        }}
      />
      {step === 'choosing' ? (
        <FileSheet title={t('files.add')} onSealed={setStep} onClose={close} />
      ) : (
        step && <SendSheet {...props} file={step} onClose={close} />
      )}
    </>
  );
}
