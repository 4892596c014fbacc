import {expect} from '@playwright/test';
import {
  HOUR,
  addDays,
  dayNumber,
  firstInstantFrom,
  localDate,
} from '../../domain/core/time';

const ZONE = 'America/Bogota';

export const dateIn = (days, zone = ZONE) =>
  addDays(localDate(Date.now(), zone), days);
export const hourOn = (date, hour, zone = ZONE) =>
  firstInstantFrom(dayNumber(date), hour * 60, zone);

/** For a test that must end on the day, and in the month, in which it began. */
export const zoneFarFromMidnight = (now = Date.now()) =>
  ['Europe/Madrid', ZONE].find(
    zone => localDate(now, zone) === localDate(now + HOUR, zone),
  );

const OTHER_DAYS = [
  'Martes',
  'Miércoles',
  'Jueves',
  'Viernes',
  'Sábado',
  'Domingo',
];

export const toggle = (phone, name) =>
  phone.page.getByRole('switch', {name, exact: true});

/** Answers the date or time picker that a field opens. */
export async function pick(phone, label, value) {
  await phone.button(new RegExp(`^${label}: `)).click();
  await phone.page.locator('dialog input').fill(value);
  await phone.button('OK').click();
}

export async function copyMondayToAll(phone) {
  await phone.button('Lunes: copiar a otros días').click();
  for (const day of OTHER_DAYS) {
    await phone.checkbox(day).click();
  }
  await phone.button('Copiar').click();
}

/** From the Dashboard of a therapist with no hours: opens 09:00 to 17:00 every day, and comes back. */
export async function publishHours(phone) {
  await phone.button('Horarios').click();
  await toggle(phone, 'Lunes').click();
  await copyMondayToAll(phone);
  await phone.button('Guardar horarios').click();
  await expect(phone.heading('Sesiones de hoy')).toBeVisible();
}

/** From the Dashboard: links the calendar of the account's own address, and comes back. */
export async function connectCalendar(phone) {
  await phone.button('Horarios').click();
  await toggle(phone, 'Google Calendar').click();
  await phone.button('Allow').click();
  await expect(phone.text('Última sincronización')).toBeVisible();
  await phone.button('Atrás').click();
}

const eventsPath = email => `/stand-ins/google/accounts/${email}/events`;

/** What the calendar stand-in holds for an account, in Google's shape. */
export const calendarEvents = async (phone, email) =>
  (await phone.page.request.get(eventsPath(email))).json();

export const addCalendarEvent = (phone, email, data) =>
  phone.page.request.post(eventsPath(email), {data});

export const openAgenda = phone => phone.tab('Agenda').click();
