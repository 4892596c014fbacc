import {continuingIn} from './continuing';
import {addCalendarEvent, connectCalendar, dateIn, hourOn} from './practice';

/** A therapist who keeps two hours of one date for a patient: 10:00 for a plan, and 12:00 as a session's proposed time. */
export async function keepHours(server) {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const care = continuingIn(server);
  const date = dateIn(4);
  const {id} = await server.session(patient, therapist, hourOn(dateIn(2), 9));
  await care.agree(therapist, patient, hourOn(date, 10));
  await care.proposeTime(therapist, {bookingId: id}, hourOn(date, 12));
  return {therapist, date};
}

/** From the Dashboard: links a calendar that has an event over both hours. */
export async function coverKeptHours(phone, {therapist, date}) {
  await addCalendarEvent(phone, therapist.email, {
    start: {dateTime: new Date(hourOn(date, 10))},
    end: {dateTime: new Date(hourOn(date, 13))},
  });
  await connectCalendar(phone);
}
