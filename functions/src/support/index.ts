import type {Area} from '../core/area';
import {askTeam, askTeamAsVisitor, reportProblem} from './askForHelp';
import {
  answerCase,
  answerCaseAsVisitor,
  listOwnCases,
  listOwnCasesAsVisitor,
  readOwnCase,
  readOwnCaseAsVisitor,
} from './ownCases';
import {flagReply, reportPatient} from './reports';

export const support: Area = {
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
  ],
};
