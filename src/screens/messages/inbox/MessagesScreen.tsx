import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  MOST_EMPTY_SHOWN,
  type InboxEntry,
} from '../../../../domain/messages/inbox';
import {ListScreen} from '../../../components/ListScreen';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {useNow} from '../../../hooks/useNow';
import {useSuspended} from '../../../hooks/useSuspended';
import {useUnreadThreads} from '../../../hooks/useThreads';
import type {FoundMessage} from '../../../services/messages/messageSearch';
import {RiskRow} from '../../safety/risk/RiskRow';
import {useRiskMarks} from '../../safety/risk/useRisk';
import {KeyReminder} from '../../sealing/keys/KeyReminder';
import {MessagesSuspended} from '../MessagesSuspended';
import {Divider, type DividerProps} from './Divider';
import {FoundRow} from './FoundRow';
import {FoundSheet} from './FoundSheet';
import {NoThreads} from './NoThreads';
import {SearchField} from './SearchField';
import {ThreadRow} from './ThreadRow';
import {useInbox} from './useInbox';
import {useInboxSearch} from './useInboxSearch';

type Line = InboxEntry | FoundMessage | (DividerProps & {id: string});

function Inbox() {
  const {t} = useTranslation();
  const now = useNow();
  const inbox = useInbox();
  const unread = useUnreadThreads();
  const marks = useRiskMarks();
  const [search, setSearch] = useState('');
  const [showsEmpty, setShowsEmpty] = useState(false);
  const [shownId, setShownId] = useState<string>();
  const results = useInboxSearch(search, inbox);
  const {isSearch, people, messages} = results;
  const shown = messages.found.find(({id}) => id === shownId);

  const group = (
    id: 'people' | 'found' | 'empty',
    lines: Line[],
    fold?: DividerProps['fold'],
  ): Line[] =>
    lines.length > 0
      ? [
          {id, title: t(`inbox.${id}`, {total: lines.length}), fold},
          ...(fold?.isOpen === false ? [] : lines),
        ]
      : [];

  function linesToShow(): Line[] {
    const {conversations, empty} = inbox;
    if (isSearch) {
      return [...group('people', people), ...group('found', messages.found)];
    }
    if (conversations.length === 0) {
      return empty;
    }
    const fold = {
      isOpen: showsEmpty,
      onToggle: () => setShowsEmpty(!showsEmpty),
    };
    return [
      ...conversations.filter(({id}) => !marks.some(mark => mark.id === id)),
      ...group(
        'empty',
        empty,
        empty.length > MOST_EMPTY_SHOWN ? fold : undefined,
      ),
    ];
  }

  function renderRow(line: Line) {
    if ('title' in line) {
      return <Divider title={line.title} fold={line.fold} />;
    }
    return 'message' in line ? (
      <FoundRow
        found={line}
        search={messages.search}
        now={now}
        onPress={() => {
          Keyboard.dismiss();
          setShownId(line.id);
        }}
      />
    ) : (
      <ThreadRow
        entry={line}
        isUnread={unread.some(({id}) => id === line.id)}
        now={now}
      />
    );
  }

  return (
    <ListScreen items={linesToShow()} renderRow={renderRow}>
      <KeyReminder />
      <Section title={t('messages.title')}>
        <Loaded query={inbox.query} empty={<NoThreads />}>
          {() => (
            <>
              <SearchField
                value={search}
                onChangeText={typed => {
                  setShownId(undefined);
                  setSearch(typed);
                }}
                results={results}
                hasAllThreads={inbox.isWhole}
              />
              {/* Marked threads come first, however far down their last message would put them. */}
              {!isSearch &&
                marks.map(mark => (
                  <RiskRow
                    key={mark.id}
                    mark={mark}
                    title={mark.patientName}
                    now={now}
                  />
                ))}
            </>
          )}
        </Loaded>
      </Section>
      {shown && (
        <FoundSheet
          found={shown}
          now={now}
          onClose={() => setShownId(undefined)}
        />
      )}
    </ListScreen>
  );
}

export function MessagesScreen() {
  return useSuspended() ? <MessagesSuspended /> : <Inbox />;
}
