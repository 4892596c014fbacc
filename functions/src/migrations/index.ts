import type {Area} from '../core/area';
import {proveKey} from './keyInUse';
import {rotateKey} from './rotateKey';
import {runMigrations} from './runMigrations';

export const migrations: Area = {
  jobs: [runMigrations, proveKey],
  commands: [rotateKey],
};
