import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {firstChartDay} from '../../../domain/journal';
import {JOURNAL} from '../../../domain/sealing/lists';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useFormat} from '../../utils/useFormat';
import {useNow} from '../../utils/useNow';
import {useSealedList} from '../../utils/useSealedList';
import {KeyGate} from '../keys/KeyGate';
import {KeyReminder} from '../keys/KeyReminder';
import {DraftNotice} from '../sealed/DraftNotice';
import {ItemCards} from '../sealed/ItemCards';
import {EntrySummary} from './EntrySummary';
import {MoodChart} from './MoodChart';

function Journal() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = useFormat().dateOf(now);
  const {query, items, showMore} = useSealedList(JOURNAL);
  const open = (entryId?: string) =>
    navigation.navigate('EntryEditor', {entryId});

  // Thirty days can hold more than a page of entries, and the chart needs them all.
  const chartNeedsMore = items.every(
    ({at}) => at >= Date.parse(firstChartDay(today)),
  );
  useEffect(() => {
    if (chartNeedsMore) {
      showMore?.();
    }
  }, [chartNeedsMore, showMore]);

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
                <MoodChart
                  entries={items.flatMap(({content}) => content ?? [])}
                  today={today}
                />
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
