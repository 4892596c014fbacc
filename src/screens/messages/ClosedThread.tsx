import {useNavigation} from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {otherParty} from '../../../domain/booking/booking';
import {isBlocked, type Thread} from '../../../domain/messages/thread';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Column} from '../../components/Layout';
import {TextField} from '../../components/TextField';
import {useReopenThreadMutation} from '../../store/messages';
import {useUser} from '../../hooks/useUser';
import {useTheme} from '../../context/ThemeContext';
import {showFailure} from '../../utils/toast';
import {useDraft} from '../../hooks/useDraft';
import {BlockedBanner} from '../support/cases/BlockedBanner';

/** Takes the composer's place. Whatever was being typed stays in sight, and is back in the composer on reopening. */
export function ClosedThread({
  thread,
  draftName,
}: {
  thread: Thread;
  draftName: string;
}) {
  const {t} = useTranslation();
  const {roomForText} = useTheme();
  const navigation = useNavigation();
  const user = useUser();
  const [draft] = useDraft<string>(draftName);
  const [reopenThread] = useReopenThreadMutation();
  const peer = otherParty(thread, user.id);
  const peerLeft = thread.closedBy?.includes(peer.id);
  const isPatient = user.role === 'patient';
  const left = isPatient ? 'messages.unavailable.thread' : 'privacy.peerClosed';

  const reopen = () =>
    reopenThread({therapistId: thread.therapistId}).unwrap().catch(showFailure);
  const reason =
    isPatient && !peerLeft
      ? {
          text: t('messages.closed.byYou'),
          action: {label: t('messages.closed.reopen'), onPress: reopen},
        }
      : {
          text: t(peerLeft ? left : 'messages.closed.byPatient', {
            name: peer.name,
          }),
        };

  return (
    <Column>
      {draft ? (
        <TextField
          readOnly
          multiline
          label={t('messages.closed.draft')}
          value={draft}
          style={[styles.draft, {maxHeight: roomForText(72)}]}
        />
      ) : null}
      {isBlocked(thread) && !peerLeft ? (
        <BlockedBanner thread={thread} />
      ) : (
        <Banner tone="neutral" icon={MessageCircleOff} {...reason} />
      )}
      {isPatient && (
        <Button
          label={t('messages.closed.findAnother')}
          onPress={() => navigation.navigate('Browse')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({draft: {minHeight: 0}});
