import {readHealthCall} from '../../../domain/support/health/calls';
import type {Area, Job} from '../core/area';
import {handle} from '../core/endpoint';
import {askTeam, askTeamAsVisitor, reportProblem} from './cases/askForHelp';
import {
  answerCase,
  answerCaseAsVisitor,
  listOwnCases,
  listOwnCasesAsVisitor,
  readOwnCase,
  readOwnCaseAsVisitor,
} from './cases/ownCases';
import {flagReply, reportPatient} from './cases/reports';
import {decideCase} from './desk/decideCase';
import {findOpenCases, listCases} from './desk/listCases';
import {lookUp, lookUpSession} from './desk/lookUp';
import {openBounceCase, openPaymentCases} from './desk/moneyCases';
import {readCase} from './desk/readCase';
import {replyToCase} from './desk/replyToCase';
import {startCase} from './desk/startCase';
import {giveCaseBack, takeCase} from './desk/takeCase';
import {countWeeks, listWeeks, markWeekStale} from './health/countWeeks';
import {alertOperator, mailSummary} from './health/mailOperator';
import {readWithBacklogs} from './health/readStatus';

/** `jobs` gives every area's jobs, this one's included. */
export const support = (jobs: () => Job[]): Area => ({
  endpoints: [
    flagReply,
    reportPatient,
    reportProblem,
    askTeam,
    listOwnCases,
    readOwnCase,
    answerCase,
    askTeamAsVisitor,
    listOwnCasesAsVisitor,
    readOwnCaseAsVisitor,
    answerCaseAsVisitor,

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

    handle(readHealthCall, context => readWithBacklogs(context, jobs())),
    listWeeks,
  ],
  jobs: [countWeeks, alertOperator(jobs), mailSummary(jobs)],
  triggers: [openPaymentCases, openBounceCase, markWeekStale],
});
