import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {
  CalendarGateway,
  MailGateway,
  ModelGateway,
  PaymentGateway,
  PushGateway,
} from './gateways';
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
