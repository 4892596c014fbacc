import type {Area} from '../core/area';
import {quoteClosing} from './accountClosureTerms';
import {settleAccounts} from './applyAccountChange';
import {closeAccount, restoreAccount} from './closeAccount';
import {listCreditors, setCreditorAccount} from './creditors';
import {readExportPage, recordExport} from './exportData';
import {purgeAccounts} from './purge';

export const privacy: Area = {
  endpoints: [
    readExportPage,
    recordExport,
    quoteClosing,
    closeAccount,
    restoreAccount,
  ],
  jobs: [settleAccounts, purgeAccounts],
  commands: [listCreditors, setCreditorAccount],
};
