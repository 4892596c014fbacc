import {doc, runTransaction} from 'firebase/firestore';
import {
  matchTherapistsCall,
  type MatchList,
} from '../../domain/matching/matches';
import {
  responseOf,
  type Answers,
  type QuestionnaireResponse,
} from '../../domain/matching/questionnaire';
import {callServer, currentUserId, type Backend} from './backend';
import type {Services} from './services';
import {watchDocument} from './watch';

const ownResponse = (backend: Backend) =>
  doc(backend.db, 'questionnaireResponses', currentUserId(backend));

export const watchResponse = ({backend}: Services) =>
  watchDocument<QuestionnaireResponse>(ownResponse(backend));

export async function submitAnswers(
  {backend}: Services,
  answers: Answers,
): Promise<MatchList> {
  const response = ownResponse(backend);
  // Without a connection a transaction fails, where a plain write would wait for ever.
  await runTransaction(
    backend.db,
    async transaction =>
      transaction.set(response, responseOf(response.id, answers, Date.now())),
    {maxAttempts: 1},
  );
  return callServer(backend, matchTherapistsCall, {});
}
