import {getApps, initializeApp} from 'firebase-admin/app';
import type {Context} from '../../functions/src/core/context';
import {createContext} from '../../functions/src/createContext';
import {PROJECT_ID, type Ports} from '../addresses';
import {devSettings} from '../settings';

/** The same context that the emulated functions have, for samples, the panel and tests. */
export const devContext = (ports: Ports): Context =>
  createContext(
    getApps().find(({name}) => name === PROJECT_ID) ??
      initializeApp({projectId: PROJECT_ID}, PROJECT_ID),
    devSettings(ports),
  );
