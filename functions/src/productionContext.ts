import {initializeApp} from 'firebase-admin/app';
import {createContext, type Context} from './core/context';
import {readSettings} from './core/settings';

export function productionContext(): Context {
  const settings = readSettings(process.env);
  return createContext(initializeApp(), settings);
}
