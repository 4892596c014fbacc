import {z} from 'zod';
import {DAY, addDays, dateSchema} from '../core/time';

export const ENTRY_MAX = 5000;
export const CHART_DAYS = 30;

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const EMOTIONS = [
  'calm',
  'joy',
  'gratitude',
  'hope',
  'tiredness',
  'stress',
  'anxiety',
  'sadness',
  'anger',
  'fear',
  'loneliness',
  'guilt',
] as const;

export const journalEntrySchema = z.object({
  date: dateSchema,
  mood: z.literal(MOODS),
  // Not an enum: an entry with a later release's tag must still open.
  tags: z.array(z.string()),
  text: z.string(),
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;

export const firstChartDay = (today: string): string =>
  addDays(today, 1 - CHART_DAYS);

export const meanOf = (values: number[]): number | null =>
  values.length > 0
    ? values.reduce((sum, value) => sum + value) / values.length
    : null;

export interface DayMood {
  date: string;
  mood: number | null;
}

/** Each of the last 30 days with its mean mood, which is null on a day with no entry. */
export const moodByDay = (
  entries: Pick<JournalEntry, 'date' | 'mood'>[],
  today: string,
): DayMood[] =>
  Array.from({length: CHART_DAYS}, (_, day) => {
    const date = addDays(firstChartDay(today), day);
    const moods = entries
      .filter(entry => entry.date === date)
      .map(({mood}) => mood);
    return {date, mood: meanOf(moods)};
  });

/** Entries sort by their date, then by the time of day at which they were first written. */
export const placeOfEntry = (date: string, writtenAt: number): number =>
  Date.parse(date) + (writtenAt % DAY);
