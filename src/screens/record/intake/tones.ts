/** The colour of an intake's or a consent's row, by where it stands. */
export const TONES = {
  unknown: 'neutral',
  toFill: 'info',
  begun: 'info',
  toRead: 'warning',
  outdated: 'warning',
  queued: 'neutral',
  refused: 'danger',
  intake: 'success',
  intakeTaken: 'success',
  consent: 'success',
  withdrawal: 'neutral',
} as const;
