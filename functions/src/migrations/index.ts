import type {Area, Job} from '../core/area';
import {defineCollection} from '../core/collection';
import {closeThreads} from './closeThreads';

/** `migrations/{name}` exists once that migration has run to its end. */
const finished = defineCollection<{at: number}>('migrations');

/** In order. Each is safe to repeat. */
const MIGRATIONS = {closeThreads};

export const runMigrations: Job = {
  name: 'runMigrations',
  schedule: 'every 5 minutes',
  async run(context) {
    for (const [name, migrate] of Object.entries(MIGRATIONS)) {
      const record = finished(context.db).doc(name);
      if (!(await record.get()).exists) {
        await migrate(context);
        await record.set({at: context.now()});
      }
    }
  },
};

export const migrations: Area = {jobs: [runMigrations]};
