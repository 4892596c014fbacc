import {finishedMigrations} from '../collections';
import type {Job} from '../core/area';
import {closeThreads} from './closeThreads';
import {markPurgedAccounts} from './markPurgedAccounts';

/** In order. Each is safe to repeat. */
const MIGRATIONS = {closeThreads, markPurgedAccounts};

export const runMigrations: Job = {
  name: 'runMigrations',
  schedule: 'every 5 minutes',
  async run(context) {
    for (const [name, migrate] of Object.entries(MIGRATIONS)) {
      const record = finishedMigrations(context.db).doc(name);
      if (!(await record.get()).exists) {
        await migrate(context);
        await record.set({at: context.now()});
      }
    }
  },
};
