import './stayLocal';

import {initializeApp} from 'firebase-admin/app';
import {SECOND} from '../../domain/core/time';
import {createContext} from '../../functions/src/createContext';
import {once} from '../../functions/src/core/once';
import {createFunctions} from '../../functions/src/createFunctions';
import {portsFrom} from '../addresses';
import {devSettings} from '../settings';
import {readOneDocument} from './readOneDocument';

const context = once(() =>
  createContext(initializeApp(), {
    ...devSettings(portsFrom(Number(process.env.AMAINA_PORT))),
    // One emulator runs every function, and on a busy machine its own delay would pass for a slow model.
    ASSISTANT_MATCH_WAIT_MS: 15 * SECOND,
  }),
);

module.exports = {
  ...createFunctions(context),
  readOneDocument: readOneDocument(() => context().db),
};
