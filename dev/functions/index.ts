import './stayLocal';

import {initializeApp} from 'firebase-admin/app';
import {createContext} from '../../functions/src/core/context';
import {createFunctions} from '../../functions/src/createFunctions';
import {portsFrom} from '../addresses';
import {devSettings} from '../settings';

module.exports = createFunctions(() =>
  createContext(
    initializeApp(),
    devSettings(portsFrom(Number(process.env.AMAINA_PORT))),
  ),
);
