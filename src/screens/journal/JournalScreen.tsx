import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {JOURNAL} from '../../../domain/sealing/lists';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useNow} from '../../hooks/useNow';
import {KeyGate} from '../sealing/keys/KeyGate';
import {KeyReminder} from '../sealing/keys/KeyReminder';
import {DraftNotice} from '../sealing/items/DraftNotice';
import {ItemCards} from '../sealing/items/ItemCards';
import {SharingLink} from '../safety/sharing/SharingLink';
import {EntrySummary} from './EntrySummary';
import {MoodChart} from '../../components/MoodChart';
import {useJournal} from '../../hooks/useJournal';

function Journal() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {query, items, showMore, days} = useJournal(now);
  const open = (entryId?: string) =>
    navigation.navigate('EntryEditor', {entryId});

  return (
    <Screen
      footer={<Button icon={Plus} label={t('journal.new')} onPress={open} />}>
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
                <MoodChart days={days} />
                {days.some(({mood}) => mood) && <SharingLink about="mood" />}
              </Section>
              <Section title={t('journal.entries')}>
                <ItemCards items={items} onOpen={open} onShowMore={showMore}>
                  {entry => <EntrySummary entry={entry} now={now} />}
                </ItemCards>
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

export function JournalScreen() {
  return (
    <KeyGate toRead>
      <Journal />
    </KeyGate>
  );
}
