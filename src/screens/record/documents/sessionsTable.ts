import type {Booking} from '../../../../domain/booking/booking';
import type {Block} from '../../../services/core/documents/document';
import type {Wording} from './useWording';

/** Each session's date, hour and kind, and one thing more about it. */
export const sessionsTable = (
  sessions: Booking[],
  last: {title: string; textOf(session: Booking): string},
  {t, format}: Wording,
): Block => ({
  kind: 'table',
  columns: [
    t('documents.columns.date'),
    t('documents.columns.time'),
    t('documents.columns.kind'),
    last.title,
  ].map(title => ({title, share: 0.25})),
  rows: sessions.map(session => [
    format.date(session.startAt, 'withYear'),
    format.sessionTime(session),
    t(session.firstMeeting ? 'documents.firstMeeting' : 'documents.session'),
    last.textOf(session),
  ]),
});
