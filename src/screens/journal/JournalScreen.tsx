import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {JOURNAL} from '../../../domain/sealing/lists';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {useNow} from '../../hooks/useNow';
import {KeyGate} from '../sealing/keys/KeyGate';
import {KeyReminder} from '../sealing/keys/KeyReminder';
import {DraftNotice} from '../sealing/items/DraftNotice';
import {ItemCard} from '../sealing/items/ItemCard';
import {LockedLine} from '../sealing/keys/LockedLine';
import {JournalChart} from '../../components/JournalChart';
import {SharingLink} from '../safety/sharing/SharingLink';
import {EntrySummary} from './EntrySummary';
import {useJournal} from '../../hooks/useJournal';

function Journal() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {query, items, opened, more, days} = useJournal(now);
  const open = (entryId?: string, draftId?: string) =>
    navigation.navigate('EntryEditor', {entryId, draftId});

  return (
    <ListScreen
      footer={<Button icon={Plus} label={t('journal.new')} onPress={open} />}
      items={opened}
      renderRow={item => (
        <ItemCard item={item} onOpen={open}>
          <EntrySummary entry={item.content} now={now} />
        </ItemCard>
      )}
      {...more}>
      <KeyReminder />
      <DraftNotice list={JOURNAL} onOpen={open} />
      <Loaded query={query}>
        {() =>
          items.length === 0 ? (
            <EmptyState
              icon={BookOpen}
              title={t('journal.none')}
              text={t('journal.noneText')}
            />
          ) : (
            <>
              <Section title={t('journal.chart')}>
                <JournalChart days={days} />
                {days?.some(({mood}) => mood) && <SharingLink about="mood" />}
              </Section>
              <Section title={t('journal.entries')}>
                <LockedLine count={items.length - opened.length} />
              </Section>
            </>
          )
        }
      </Loaded>
    </ListScreen>
  );
}

export function JournalScreen() {
  return (
    <KeyGate toRead>
      <Journal />
    </KeyGate>
  );
}
