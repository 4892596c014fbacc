import './stayLocal';

import {initializeApp} from 'firebase-admin/app';
import {createContext} from '../../functions/src/core/context';
import {once} from '../../functions/src/core/once';
import {createFunctions} from '../../functions/src/createFunctions';
import {portsFrom} from '../addresses';
import {devSettings} from '../settings';
import {readOneDocument} from './readOneDocument';

const context = once(() =>
  createContext(
    initializeApp(),
    devSettings(portsFrom(Number(process.env.AMAINA_PORT))),
  ),
);

module.exports = {
  ...createFunctions(context),
  readOneDocument: readOneDocument(() => context().db),
};
