import {initializeApp, type App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {parseSettings} from '../../domain/core/settings';
import type {Context} from './core/context';
import {settingsSchema, type Settings} from './core/settings';
import {googleCalendar} from './gateways/googleCalendar';
import {smtpMail} from './gateways/mail';
import {chatCompletions} from './gateways/model';
import {firestorePush} from './gateways/push';
import {stripePayments} from './gateways/stripe';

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

export function productionContext(): Context {
  const settings = parseSettings(settingsSchema, process.env);
  return createContext(initializeApp(), settings);
}
