import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {JOURNAL} from '../../../domain/sealing/lists';
import {SeaCard} from '../../components/SeaCard';
import {Section} from '../../components/Section';
import {KeyReminder} from '../sealing/keys/KeyReminder';
import {DraftNotice} from '../sealing/items/DraftNotice';
import {MoodPicker} from './MoodPicker';

/** On Home: a tap on a face starts a journal entry. */
export function MoodPrompt() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('home.moment')}>
      <SeaCard
        title={t('journal.howToday')}
        text={t('home.momentText')}
        onPress={() => navigation.navigate('EntryEditor', {})}
      />
      <MoodPicker onPick={mood => navigation.navigate('EntryEditor', {mood})} />
      <DraftNotice
        list={JOURNAL}
        onOpen={(entryId, draftId) =>
          navigation.navigate('EntryEditor', {entryId, draftId})
        }
      />
      <KeyReminder />
    </Section>
  );
}
