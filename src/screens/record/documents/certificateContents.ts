import type {Booking} from '../../../../domain/booking/booking';
import {MINUTE} from '../../../../domain/core/time';
import {serverNow} from '../../../services/core/clock';
import type {Contents} from '../../../services/core/documents/document';
import type {Identity} from '../../../components/forms/useIdentity';
import {sessionsTable} from './sessionsTable';
import type {Wording} from './useWording';

export function certificateContents(
  held: Booking[],
  {name, documentNumber: number}: Identity,
  wording: Wording,
): Contents {
  const {t, format, letterhead} = wording;
  const title = t('documents.certificate.title');
  const person = number
    ? t('documents.certificate.identified', {name, number})
    : name;
  const date = format.date(serverNow(), 'withYear');
  const connected = {
    title: t('documents.certificate.connected'),
    // Version 1 timed no call.
    textOf: ({attendance: {times}}: Booking) =>
      times
        ? t('documents.certificate.minutes', {
            minutes: Math.round(times.connectedMs / MINUTE),
          })
        : '—',
  };

  return {
    ...letterhead,
    title,
    subject: name,
    blocks: [
      {kind: 'title', text: title},
      {
        kind: 'text',
        text: t('documents.certificate.text', {person, count: held.length}),
      },
      sessionsTable(held, connected, wording),
      {kind: 'text', text: t('documents.certificate.issued', {date})},
      {kind: 'signature', lines: [letterhead.issuer, letterhead.credentials]},
    ],
  };
}
