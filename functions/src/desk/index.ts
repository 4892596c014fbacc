import type {Area} from '../core/area';
import {decideCase} from './decideCase';
import {findOpenCases, listCases} from './listCases';
import {lookUp, lookUpSession} from './lookUp';
import {openBounceCase, openPaymentCases} from './moneyCases';
import {readCase} from './readCase';
import {replyToCase} from './replyToCase';
import {startCase} from './startCase';
import {giveCaseBack, takeCase} from './takeCase';

export const desk: Area = {
  endpoints: [
    listCases,
    findOpenCases,
    readCase,
    takeCase,
    giveCaseBack,
    replyToCase,
    decideCase,
    lookUp,
    lookUpSession,
    startCase,
  ],
  triggers: [openPaymentCases, openBounceCase],
};
