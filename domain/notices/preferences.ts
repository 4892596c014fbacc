import type {NoticeKind} from './notice';

const DEFAULTS = {
  reminderDay: true,
  reminderSoon: true,
  message: true,
  taskReminder: true,
  lowAvailability: true,
  /** Whether a notice that stays unread is e-mailed. */
  mail: true,
};

/** `noticePreferences/{userId}`, which holds only what the person has changed. */
export type NoticePreferences = typeof DEFAULTS;

export const preferencesFrom = (
  stored: Partial<NoticePreferences> | null | undefined,
): NoticePreferences => ({...DEFAULTS, ...stored});

/** A kind with no switch is always sent: missing it could cost an hour or a payment. */
export const wants = (
  preferences: Partial<Record<NoticeKind, boolean>>,
  kind: NoticeKind,
): boolean => preferences[kind] ?? true;
