import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {otherParty} from '../../../../domain/booking/booking';
import {tidyLine} from '../../../../domain/core/text';
import {isPhoto} from '../../../../domain/core/files/file';
import type {InboxEntry} from '../../../../domain/messages/inbox';
import {isOpen} from '../../../../domain/messages/thread';
import {IconLine} from '../../../components/IconLine';
import {Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useUser} from '../../../hooks/useUser';
import type {KeptMessage} from '../../../services/messages/keptMessages';
import {useTheme} from '../../../context/ThemeContext';
import {InboxRow} from './InboxRow';
import {useLastMessage} from './useLastMessage';
import {useMessageWords} from './useMessageWords';

/** More than a row has room for, and all that a screen reader says of it. */
const PREVIEW = /^.{0,160}/u;
/** Keeps a line's height. */
const BLANK = '\u00a0';

function iconOf({content}: KeptMessage) {
  const file = content?.file;
  if (file) {
    return isPhoto(file) ? Image : FileText;
  }
  return content ? undefined : Lock;
}

interface ThreadRowProps {
  entry: InboxEntry;
  isUnread: boolean;
  now: number;
}

export function ThreadRow({entry, isUnread, now}: ThreadRowProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const wordsOf = useMessageWords();
  const {id: userId} = useUser();
  const {thread, at} = entry;
  const {message, isOpening, hasRefused, hasQueued} = useLastMessage(entry);

  function describe() {
    if (message?.content) {
      const text = PREVIEW.exec(tidyLine(wordsOf(message.content)))?.[0];
      return message.authorId === userId ? `${t('inbox.you')} ${text}` : text;
    }
    if (message) {
      return t('inbox.unreadable');
    }
    if (at === undefined) {
      return t(isOpen(thread) ? 'messages.start' : 'messages.noMessages');
    }
    if (isOpening) {
      return BLANK;
    }
    return t(
      thread.lastSenderId === otherParty(thread, userId).id
        ? 'inbox.theyWrote'
        : 'inbox.youWrote',
    );
  }

  const icon = message && iconOf(message);
  const line = {
    variant: isUnread ? 'label' : 'small',
    color: isUnread ? 'text' : 'muted',
    numberOfLines: isLargeText || !message?.content ? 2 : 1,
    children: describe(),
  } as const;

  return (
    <InboxRow
      name={otherParty(thread, userId).name}
      at={message?.at ?? at}
      now={now}
      onPress={() => navigation.navigate('Thread', {threadId: thread.id})}>
      {icon ? <IconLine icon={icon} {...line} /> : <Text {...line} />}
      {(isUnread || hasRefused || hasQueued || !isOpen(thread)) && (
        <Row wrap gap={4} style={styles.tags}>
          {isUnread && <Tag label={t('messages.unread')} />}
          {hasRefused && (
            <Tag
              tone="danger"
              icon={CircleAlert}
              label={t(
                message?.state === 'refused'
                  ? 'messages.states.refused'
                  : 'inbox.earlierRefused',
              )}
            />
          )}
          {hasQueued && (
            <Tag
              tone="neutral"
              icon={Clock}
              label={t('messages.states.queued')}
            />
          )}
          {!isOpen(thread) && (
            <Tag tone="neutral" label={t('messages.closed.title')} />
          )}
        </Row>
      )}
    </InboxRow>
  );
}

const styles = StyleSheet.create({tags: {marginTop: 4}});
