import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EMOTIONS, ENTRY_MAX, placeOfEntry} from '../../../domain/journal/entry';
import {JOURNAL} from '../../../domain/sealing/lists';
import {wallClock} from '../../../domain/core/time';
import {Chip} from '../../components/Chip';
import {DateField} from '../../components/DateField';
import {Field} from '../../components/Field';
import {Row} from '../../components/Layout';
import {TextField} from '../../components/TextField';
import type {Routes, ScreenProps} from '../../types/routes';
import {useFormat} from '../../hooks/useFormat';
import {useLengthLimit} from '../../hooks/useLengthLimit';
import {KeyGate} from '../sealing/keys/KeyGate';
import {CrisisCheck} from '../../components/crisis/CrisisCheck';
import {EditorScreen} from '../sealing/items/EditorScreen';
import {useEditor} from '../sealing/items/useEditor';
import {MoodPicker} from './MoodPicker';
import {serverNow} from '../../services/core/clock';

function EntryEditor({entryId, draftId, mood: tapped}: Routes['EntryEditor']) {
  const {t} = useTranslation();
  const format = useFormat();
  const [openedAt] = useState(serverNow);
  const today = format.dateOf(openedAt);
  const editor = useEditor(
    JOURNAL,
    {itemId: entryId, draftId},
    {
      date: today,
      mood: tapped ?? null,
      tags: [] as string[],
      text: '',
    },
  );
  const {date, mood, tags, text} = editor.fields;
  const {counter, error} = useLengthLimit(text, ENTRY_MAX);
  const toggle = (tag: string) =>
    editor.change({
      tags: tags.includes(tag)
        ? tags.filter(other => other !== tag)
        : [...tags, tag],
    });

  return (
    <EditorScreen
      editor={editor}
      words="journal"
      problem={mood ? error : t('journal.moodMissing')}
      at={placeOfEntry(
        date,
        editor.at ?? wallClock(openedAt, format.timeZone),
      )}>
      <Field label={t('journal.how')}>
        <MoodPicker
          value={mood}
          onPick={picked => editor.change({mood: picked})}
        />
      </Field>
      <TextField
        multiline
        label={t('journal.text')}
        hint={counter ?? t('journal.private')}
        error={error}
        value={text}
        onChangeText={typed => editor.change({text: typed})}
      />
      <CrisisCheck text={text} />
      <Field label={t('journal.emotionsLabel')}>
        <Row wrap>
          {EMOTIONS.map(emotion => (
            <Chip
              key={emotion}
              label={t(`journal.emotions.${emotion}`)}
              selected={tags.includes(emotion)}
              onPress={() => toggle(emotion)}
            />
          ))}
        </Row>
      </Field>
      <DateField
        label={t('journal.date')}
        value={date}
        max={today}
        onChange={picked => editor.change({date: picked})}
      />
    </EditorScreen>
  );
}

export function EntryEditorScreen({route}: ScreenProps<'EntryEditor'>) {
  const {t} = useTranslation();

  return (
    <KeyGate toRead title={t('journal.title')}>
      <EntryEditor {...route.params} />
    </KeyGate>
  );
}
