import type {Area} from '../core/area';
import {quoteAccountClosure} from './accountClosureTerms';
import {applyAccountChanges} from './applyAccountChange';
import {closeAccount, restoreAccount} from './closeAccount';
import {closeOnRequest} from './closeOnRequest';
import {listCreditors, setCreditorAccount} from './creditors';
import {readExportPage, recordExport} from './exportData';
import {purgeAccounts} from './purge';

export const privacy: Area = {
  endpoints: [
    readExportPage,
    recordExport,
    quoteAccountClosure,
    closeAccount,
    restoreAccount,
  ],
  jobs: [applyAccountChanges, purgeAccounts],
  commands: [closeOnRequest, listCreditors, setCreditorAccount],
};
