import type {Area} from '../core/area';
import {runMigrations} from './runMigrations';

export const migrations: Area = {jobs: [runMigrations]};
