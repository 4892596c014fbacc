import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../../domain/messages/thread';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {JournalChart} from '../../../components/JournalChart';
import {Loaded} from '../../../components/Loaded';
import {useShareMutation} from '../../../store/safety';
import {useNow} from '../../../hooks/useNow';
import {MoodChart} from '../../../components/MoodChart';
import {useJournal} from '../../../hooks/useJournal';
import {SharedPart} from './SharedPart';
import {useShared} from './useShared';

/** The summary that is sent is the very one that the sheet shows. */
export function MoodSharing({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const shared = useShared('moodSummaries', thread);
  const {query, days} = useJournal(useNow());
  const [share, sending] = useShareMutation();
  const [previewing, setPreviewing] = useState(false);
  const sent = shared.item?.content;

  async function send() {
    const {error} = await share({list: shared.list, content: {days}});
    setPreviewing(Boolean(error));
  }

  return (
    <SharedPart
      thread={thread}
      shared={shared}
      onGive={() => setPreviewing(true)}>
      {sent && <MoodChart days={sent.days} />}
      <ConfirmSheet
        visible={previewing}
        title={t('sharing.preview.title', {name: thread.therapistName})}
        text={t(`sharing.preview.${shared.item ? 'replaces' : 'text'}`)}
        failure={sending.error}
        confirm={{
          icon: Send,
          label: t('sharing.preview.send'),
          busy: sending.isLoading,
          disabled: !days?.some(({mood}) => mood),
          onPress: send,
        }}
        onClose={() => setPreviewing(false)}>
        <Loaded query={query} skeletonRows={1}>
          {() => <JournalChart days={days} />}
        </Loaded>
      </ConfirmSheet>
    </SharedPart>
  );
}
