import type {Area} from '../core/area';
import {announceCases} from './announceCases';
import {closeCase, listCases, readCase} from './commands';
import {flagReply, reportPatient} from './openCase';

export const support: Area = {
  endpoints: [flagReply, reportPatient],
  jobs: [announceCases],
  commands: [listCases, readCase, closeCase],
};
