import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {STORAGE_ALLOWANCE_GB} from '../../../domain/account/storage';
import {TURN_MAX} from '../../../domain/assistant/chat';
import {lengthOf} from '../../../domain/core/text';
import {Banner} from '../../components/Banner';
import {Chat} from '../../components/chat/Chat';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useKeys} from '../../hooks/useKeys';
import {useOnline} from '../../hooks/useOnline';
import {useUser} from '../../hooks/useUser';
import {describeFailure} from '../../utils/toast';
import {CrisisCard} from '../../components/crisis/CrisisCard';
import {CrisisCheck} from '../../components/crisis/CrisisCheck';
import {
  FlagReplySheet,
  type FlaggedReply,
} from '../support/cases/FlagReplySheet';
import {LockedLine} from '../sealing/keys/LockedLine';
import {AssistantBar} from './AssistantBar';
import {ConsentSheet} from './ConsentSheet';
import {Introduction} from './Introduction';
import {KeyBanner} from './KeyBanner';
import {useAssistantChat} from './useAssistantChat';

/** A text that is too long to send is still read for a crisis. */
const renderCheck = (text: string) =>
  lengthOf(text) > TURN_MAX && <CrisisCheck text={text} />;

export function AssistantScreen() {
  const {t} = useTranslation();
  const online = useOnline();
  const {storageFull} = useUser();
  const {status, codeSaved} = useKeys();
  const {history, lastCrisis, waiting, failure, consent, ...chat} =
    useAssistantChat();
  const [flagged, setFlagged] = useState<FlaggedReply>();
  const {lines} = history;
  const answers = lines.filter(({content}) => content.role === 'assistant');
  const introduction = <Introduction onChoose={chat.send} />;

  function whyUnanswered() {
    if (!online) {
      return t('assistant.offline');
    }
    if (failure) {
      return describeFailure(failure);
    }
    return consent.form.missing.length > 0
      ? `${t('assistant.unanswered')} ${t('assistant.consent.text')}`
      : t('assistant.unanswered');
  }

  const flagButton = ({id, content}: (typeof lines)[number]) =>
    content.role === 'assistant' && (
      <IconButton
        icon={Flag}
        color="outline"
        label={t('support.flag.action')}
        onPress={() => {
          Keyboard.dismiss();
          setFlagged({id, text: content.text});
        }}
      />
    );

  function below(line: (typeof lines)[number]) {
    if (line === lastCrisis) {
      return <CrisisCard isNew={line === lines[0]} />;
    }
    if (line === lines[0] && line.content.role === 'user' && !waiting) {
      const retry = {label: t('common.retry'), onPress: chat.retry};
      return (
        <Banner
          tone="warning"
          text={whyUnanswered()}
          action={online ? retry : undefined}
        />
      );
    }
    const first = line === answers[answers.length - 1];
    return (
      first && !lastCrisis && status === 'ready' && !codeSaved && <KeyBanner />
    );
  }

  return (
    <Screen scroll={false}>
      <AssistantBar
        typing={waiting}
        canClear={lines.length > 0}
        onClear={chat.clear}
      />
      {status === 'needsCode' && !lastCrisis && (
        <View style={styles.inset}>
          <KeyBanner />
        </View>
      )}
      {storageFull && !lastCrisis && lines.some(({saved}) => !saved) && (
        <View style={styles.inset}>
          <Banner
            tone="warning"
            text={t('sealing.storageFull', {gigabytes: STORAGE_ALLOWANCE_GB})}
          />
        </View>
      )}
      {history.locked > 0 && (
        <View style={styles.inset}>
          <LockedLine count={history.locked} />
        </View>
      )}
      <Chat
        items={lines}
        messageOf={line => ({
          id: line.id,
          at: line.at,
          text: line.content.text,
          mine: line.content.role === 'user',
          status: line.saved ? undefined : t('assistant.unsaved'),
          note:
            line.content.role === 'assistant'
              ? t('assistant.disclaimer')
              : undefined,
          beside: flagButton(line),
          below: below(line),
        })}
        empty={
          online && status === 'ready' ? (
            <Loaded query={history.query}>{() => introduction}</Loaded>
          ) : (
            introduction
          )
        }
        isTyping={waiting}
        {...history.more}
        draftName="assistant"
        maxLength={TURN_MAX}
        placeholder={t('assistant.placeholder')}
        renderCheck={renderCheck}
        onSend={chat.send}
      />
      <ConsentSheet {...consent} />
      {flagged && (
        <FlagReplySheet reply={flagged} onClose={() => setFlagged(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: 16, paddingVertical: 8},
});
