import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {otherParty} from '../../../domain/booking/booking';
import {resentIdOf} from '../../../domain/messages/reading';
import {MESSAGE_MAX} from '../../../domain/sealing/collections';
import {messagesOf} from '../../../domain/sealing/lists';
import {isOpen, type Thread} from '../../../domain/messages/thread';
import {Banner} from '../../components/Banner';
import {Chat} from '../../components/chat/Chat';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {useUser} from '../../hooks/useUser';
import {useKeys} from '../../hooks/useKeys';
import {showFailure} from '../../utils/toast';
import {useSealedList} from '../../hooks/useSealedList';
import {CrisisCheck} from '../../components/crisis/CrisisCheck';
import {AttachFile} from './AttachFile';
import {ClosedThread} from './ClosedThread';
import {KeyReminder, useAskToSaveCode} from '../sealing/keys/KeyReminder';
import {LockedLine} from '../sealing/keys/LockedLine';
import {RiskNote} from '../safety/risk/ThreadRisk';
import {useEmergencySheet} from '../safety/risk/useEmergencySheet';
import {useRiskyMessages} from '../safety/risk/useRisk';
import {RefusedChange} from '../sealing/items/RefusedChange';
import {MessageFile} from './MessageFile';
import {useReadMarkers} from './useReadMarkers';

export const messageDraftOf = (threadId: string) => `threads/${threadId}`;

const renderCheck = (text: string) => <CrisisCheck text={text} />;

interface ConversationProps {
  thread: Thread;
  /** Draws what stands above the messages, around the line that tells of any that are locked. */
  renderTop?(lockedLine: ReactNode): ReactNode;
}

/** A thread's messages and composer, on its own screen or over a call. */
export function Conversation({
  thread,
  renderTop = line => line,
}: ConversationProps) {
  const {t} = useTranslation();
  const user = useUser();
  const canWrite = useKeys().status === 'ready';
  const askToSaveCode = useAskToSaveCode();
  const peer = otherParty(thread, user.id);
  const draftName = messageDraftOf(thread.id);
  const list = messagesOf(thread, user.id);
  const messages = useSealedList(list);
  const {query, items, opened, more, add} = messages;
  const {readUpTo, unopened = []} = useReadMarkers(list, messages);
  const risky = useRiskyMessages(thread, items);
  const emergency = useEmergencySheet(thread);

  type Message = (typeof opened)[number];

  function statusOf({id, at, state}: Message) {
    if (state !== 'sent') {
      return t(`messages.states.${state === 'queued' ? state : 'refused'}`);
    }
    return unopened.includes(id)
      ? t('sync.unopened')
      : t(`messages.states.${at <= readUpTo ? 'read' : state}`);
  }

  function below(message: Message) {
    const {id, content, state} = message;
    if (risky.includes(id)) {
      return <RiskNote onDetails={emergency.button.onPress} />;
    }
    const again = resentIdOf(id);
    const canSendAgain =
      unopened.includes(id) &&
      canWrite &&
      isOpen(thread) &&
      !items.some(item => item.id === again);
    return canSendAgain ? (
      <Banner
        tone="warning"
        text={t('sync.unopenedText', {name: peer.name})}
        action={{
          label: t('sync.sendAgain'),
          onPress: () => add(content, again).catch(showFailure),
        }}
      />
    ) : (
      state === 'refused' && <RefusedChange item={message} />
    );
  }

  const messageOf = (message: Message) => ({
    id: message.id,
    at: message.at,
    mine: message.authorId === user.id,
    text: message.content.text,
    linked: true,
    attachment: message.content.file && (
      <MessageFile
        thread={thread}
        message={message}
        file={message.content.file}
      />
    ),
    status: message.authorId === user.id ? statusOf(message) : undefined,
    below: below(message),
  });

  return (
    <>
      {renderTop(<LockedLine count={items.length - opened.length} />)}
      <Chat
        items={opened}
        messageOf={messageOf}
        empty={
          <Loaded query={query}>
            {() =>
              items.length === 0 && (
                <EmptyState
                  icon={LockKeyhole}
                  title={t(
                    isOpen(thread) ? 'messages.start' : 'messages.noMessages',
                  )}
                  text={t('messages.private', {name: peer.name})}
                />
              )
            }
          </Loaded>
        }
        {...more}
        draftName={draftName}
        maxLength={MESSAGE_MAX}
        onSend={(text, id) => add({text}, id).then(askToSaveCode)}
        leading={
          <AttachFile
            thread={thread}
            onSend={file => add({text: '', file}, file.id).then(askToSaveCode)}
          />
        }
        renderCheck={user.role === 'patient' ? renderCheck : undefined}
        blocked={
          isOpen(thread) ? (
            !canWrite && <KeyReminder />
          ) : (
            <ClosedThread thread={thread} draftName={draftName} />
          )
        }
      />
      {emergency.sheet}
    </>
  );
}
