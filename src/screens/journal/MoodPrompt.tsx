import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {JOURNAL} from '../../../domain/sealing/lists';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {KeyReminder} from '../sealing/keys/KeyReminder';
import {DraftNotice} from '../sealing/items/DraftNotice';
import {MoodPicker} from './MoodPicker';

/** On Home: a tap on a face starts a journal entry. */
export const MoodPrompt = memo(function Prompt() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('journal.howToday')}>
      <MoodPicker onPick={mood => navigation.navigate('EntryEditor', {mood})} />
      <Text variant="small" color="muted">
        {t('home.moodHint')}
      </Text>
      <DraftNotice
        list={JOURNAL}
        onOpen={(entryId, draftId) =>
          navigation.navigate('EntryEditor', {entryId, draftId})
        }
      />
      <KeyReminder />
    </Section>
  );
});
