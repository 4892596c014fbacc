import type {Area} from '../core/area';
import {closeAccount, restoreAccount} from './closeAccount';
import {listCreditors, setCreditorAccount} from './creditors';
import {readExportPage, recordExport} from './exportData';
import {purgeAccounts} from './purge';
import {markPurgedAccounts} from './purgedAccounts';
import {settleAccounts} from './settleAccount';
import {quoteClosing} from './terms';

export const rights: Area = {
  endpoints: [
    readExportPage,
    recordExport,
    quoteClosing,
    closeAccount,
    restoreAccount,
  ],
  jobs: [settleAccounts, purgeAccounts],
  commands: [listCreditors, setCreditorAccount, markPurgedAccounts],
};
