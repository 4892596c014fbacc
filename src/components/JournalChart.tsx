import {useTranslation} from 'react-i18next';
import type {DayMood} from '../../domain/journal/entry';
import {useOnline} from '../hooks/useOnline';
import {MoodChart} from './MoodChart';
import {Skeleton} from './Skeleton';
import {Text} from './Text';

/** A chart of some of the days would mislead, so it waits until the phone has them all. */
export function JournalChart({days}: {days: DayMood[] | undefined}) {
  const {t} = useTranslation();
  const online = useOnline();

  if (days) {
    return <MoodChart days={days} />;
  }
  return online ? (
    <Skeleton rows={1} />
  ) : (
    <Text color="muted">{t('sync.partialChart')}</Text>
  );
}
