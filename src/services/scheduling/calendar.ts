import {doc} from 'firebase/firestore';
import {
  CALENDAR_SCOPES,
  connectCalendarCall,
  type CalendarLink,
} from '../../../domain/scheduling/calendar/link';
import {Refusal} from '../../../domain/refusal';
import {callServer, currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';

export const watchCalendarLink = ({backend}: Services) =>
  watchDocument<CalendarLink>(
    doc(backend.db, 'calendarLinks', currentUserId(backend)),
  );

export async function connectCalendar(
  {backend, authorizeCalendar}: Services,
  email: string,
): Promise<void> {
  const serverAuthCode = await authorizeCalendar({
    scopes: CALENDAR_SCOPES,
    email,
    isGoogleAccount: !!backend.auth.currentUser?.providerData.some(
      ({providerId}) => providerId === 'google.com',
    ),
  }).catch(() => {
    throw new Refusal('calendarNotGranted');
  });
  if (serverAuthCode) {
    await callServer(backend, connectCalendarCall, {serverAuthCode});
  }
}
