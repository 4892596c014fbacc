import {useTranslation} from 'react-i18next';
import {EMOTIONS, type JournalEntry} from '../../../domain/journal/entry';
import {Column, Row} from '../../components/Layout';
import {MOOD_ICONS} from '../../components/moodIcons';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useTheme} from '../../context/ThemeContext';
import {useFormat} from '../../hooks/useFormat';
import {Icon} from '../../components/Icon';

export function EntrySummary({entry, now}: {entry: JournalEntry; now: number}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const face = MOOD_ICONS[entry.mood];
  const text = entry.text.trim();
  const emotions = EMOTIONS.filter(emotion => entry.tags.includes(emotion));

  return (
    <>
      <Row gap={12}>
        <Icon of={face} size={36} strokeWidth={1.75} color={colors.primary} />
        <Column grow gap={0}>
          <Text variant="strong">{format.day(entry.date, now)}</Text>
          <Text variant="small" color="muted">
            {t(`labels.moods.${entry.mood}`)}
          </Text>
        </Column>
      </Row>
      {text ? <Text numberOfLines={3}>{text}</Text> : null}
      {emotions.length > 0 && (
        <Row wrap gap={6}>
          {emotions.map(emotion => (
            <Tag key={emotion} label={t(`journal.emotions.${emotion}`)} />
          ))}
        </Row>
      )}
    </>
  );
}
