import type {Area} from '../core/area';
import {announceCases} from './announceCases';
import {closeCaseCommand, listCases, readCase} from './commands';
import {flagReply, reportPatient} from './reports';

export const support: Area = {
  endpoints: [flagReply, reportPatient],
  jobs: [announceCases],
  commands: [listCases, readCase, closeCaseCommand],
};
