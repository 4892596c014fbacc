import {finishedMigrations} from '../collections';
import type {Job} from '../core/area';
import {tryAll} from '../core/failures';
import {openMoneyCases} from '../support/desk/moneyCases';
import {renewDirectory} from '../directory/refresh';
import {attributeCancellations} from './attributeCancellations';
import {closeThreads} from './closeThreads';
import {copyPatientPayments} from './copyPatientPayments';
import {joinNameKeys} from './joinNameKeys';
import {markPurgedAccounts} from './markPurgedAccounts';
import {refreshThreads} from './refreshThreads';
import {showReports} from './showReports';

/** Each is safe to repeat, and runs even if one before it has failed. */
const MIGRATIONS = {
  // First, since a patient sees no earlier payment until it has run.
  copyPatientPayments,
  closeThreads,
  markPurgedAccounts,
  attributeCancellations,
  joinNameKeys,
  refreshThreads,
  // Version 1's rows have no price, country or approaches.
  renewRows: renewDirectory.run,
  openMoneyCases,
  showReports,
};

export const runMigrations: Job = {
  name: 'runMigrations',
  schedule: 'every 5 minutes',
  async backlog({db}) {
    const {docs} = await finishedMigrations(db).select().get();
    return Object.keys(MIGRATIONS).filter(name =>
      docs.every(({id}) => id !== name),
    ).length;
  },
  run: context =>
    tryAll(
      ...Object.entries(MIGRATIONS).map(([name, migrate]) => async () => {
        const record = finishedMigrations(context.db).doc(name);
        if (!(await record.get()).exists) {
          await migrate(context);
          await record.set({at: context.now()});
        }
      }),
    ),
};
