import type {App} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import type {CalendarGateway} from '../gateways/calendar';
import {googleCalendar} from '../gateways/googleCalendar';
import {smtpMail, type MailGateway} from '../gateways/mail';
import {chatCompletions, type ModelGateway} from '../gateways/model';
import type {PaymentGateway} from '../gateways/payments';
import {firestorePush, type PushGateway} from '../gateways/push';
import {stripePayments} from '../gateways/stripe';
import type {Settings} from './settings';

/** All that a handler may touch, the clock included. */
export interface Context {
  db: Firestore;
  auth: Auth;
  now: () => number;
  settings: Settings;
  calendar: CalendarGateway;
  push: PushGateway;
  cards: PaymentGateway;
  mail: MailGateway;
  model: ModelGateway;
}

export const createContext = (app: App, settings: Settings): Context => ({
  db: getFirestore(app),
  auth: getAuth(app),
  now: Date.now,
  settings,
  calendar: googleCalendar(settings),
  push: firestorePush(getFirestore(app)),
  cards: stripePayments(settings),
  mail: smtpMail(settings),
  model: chatCompletions(settings),
});
