import {doc, runTransaction} from 'firebase/firestore';
import {
  matchTherapistsCall,
  type MatchList,
} from '../../../domain/directory/matching/matches';
import {
  responseOf,
  type QuestionnaireAnswers,
  type QuestionnaireResponse,
} from '../../../domain/directory/matching/questionnaire';
import {callServer, currentUserId, type Backend} from '../core/backend';
import type {Services} from '../core/services';
import {withOfflineCache} from '../sealing/offlineCache';
import {watchDocument} from '../core/watch';
import {serverNow} from '../core/clock';

/** The name of the sealed draft that holds a half-answered questionnaire. */
export const ANSWERS_DRAFT = 'questionnaire';

const ownResponse = (backend: Backend) =>
  doc(backend.db, 'questionnaireResponses', currentUserId(backend));

export const watchResponse = ({backend}: Services) =>
  watchDocument<QuestionnaireResponse>(ownResponse(backend));

/** The phone keeps this fact, and none of the answers, for a start with no connection. */
export const watchHasAnswered = (services: Services) =>
  withOfflineCache<boolean>(services, 'hasAnswered', (onValue, onFailure) =>
    watchResponse(services)(response => onValue(response !== null), onFailure),
  );

export async function submitAnswers(
  {backend}: Services,
  answers: QuestionnaireAnswers,
): Promise<MatchList> {
  const response = ownResponse(backend);
  // Without a connection a transaction fails, where a plain write would wait for ever.
  await runTransaction(
    backend.db,
    async transaction =>
      transaction.set(response, responseOf(response.id, answers, serverNow())),
    {maxAttempts: 1},
  );
  return callServer(backend, matchTherapistsCall, {});
}
