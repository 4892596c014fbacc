import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {otherParty} from '../../../domain/booking/booking';
import {isOpen, type Thread} from '../../../domain/messages/thread';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Loaded} from '../../components/Loaded';
import {ListScreen} from '../../components/ListScreen';
import {Section} from '../../components/Section';
import {Tag} from '../../components/Tag';
import {useUser} from '../../hooks/useUser';
import {useSuspended} from '../../hooks/useSuspended';
import {useThreads, useUnreadThreads} from '../../hooks/useThreads';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {InvitationPrompt} from '../../components/InvitationPrompt';
import {KeyReminder} from '../sealing/keys/KeyReminder';
import {RiskRow} from '../safety/risk/RiskRow';
import {useRiskMarks} from '../safety/risk/useRisk';
import {MessagesSuspended} from './MessagesSuspended';

interface ThreadRowProps {
  thread: Thread;
  isUnread: boolean;
  now: number;
}

function ThreadRow({thread, isUnread, now}: ThreadRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id} = useUser();
  const {name} = otherParty(thread, id);
  const when = useFormat().dayAndTime(thread.lastMessageAt, now);
  const latest = thread.lastSenderId
    ? t(
        thread.lastSenderId === id ? 'messages.youWrote' : 'messages.theyWrote',
        {when},
      )
    : t('messages.start');

  return (
    <ListRow
      leading={<Avatar name={name} size={48} />}
      title={name}
      subtitle={isOpen(thread) ? latest : t('messages.closed.title')}
      trailing={isUnread && <Tag label={t('messages.unread')} />}
      onPress={() => navigation.navigate('Thread', {threadId: thread.id})}
    />
  );
}

export function MessagesScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPatient = useUser().role === 'patient';
  const {query, threads} = useThreads();
  const unread = useUnreadThreads();
  const now = useNow();
  const marks = useRiskMarks();
  const unmarked = threads.filter(
    ({id}) => !marks.some(mark => mark.id === id),
  );

  if (useSuspended()) {
    return <MessagesSuspended />;
  }
  return (
    <ListScreen
      items={unmarked}
      renderRow={thread => (
        <ThreadRow
          thread={thread}
          isUnread={unread.includes(thread)}
          now={now}
        />
      )}>
      <KeyReminder />
      <Section title={t('messages.title')}>
        <Loaded
          query={query}
          empty={
            <EmptyState
              icon={MessageCircle}
              title={t('messages.none')}
              text={t(
                `messages.noneText.${isPatient ? 'patient' : 'therapist'}`,
              )}>
              {isPatient ? (
                <>
                  <Button
                    label={t('messages.find')}
                    onPress={() => navigation.navigate('Browse')}
                  />
                  <InvitationPrompt />
                </>
              ) : (
                <Button
                  label={t('invitations.invite')}
                  onPress={() => navigation.navigate('Invitations')}
                />
              )}
            </EmptyState>
          }>
          {() =>
            // Marked threads come first, however far down their last message would put them.
            marks.map(mark => (
              <RiskRow
                key={mark.id}
                mark={mark}
                title={mark.patientName}
                now={now}
              />
            ))
          }
        </Loaded>
      </Section>
    </ListScreen>
  );
}
