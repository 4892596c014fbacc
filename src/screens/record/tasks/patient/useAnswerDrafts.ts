import type {Language} from '../../../../../domain/core/language';
import {isEmptyDraft} from '../../../../../domain/sealing/drafts';
import type {TaskAnswer} from '../../../../../domain/record/tasks/task';
import {useObservable} from '../../../../hooks/useObservable';
import {useVault} from '../../../../hooks/useVault';
import {draftsOf} from '../../../../services/sealing/drafts';

/** It holds its form, so that it can still be read and sent once its task has gone. */
export type AnswerDraft = Omit<TaskAnswer, 'doneOn' | 'doneAt'> & {
  language: Language;
};

export const answerDraftNameOf = (threadId: string, taskId: string) =>
  `answers/${threadId}/${taskId}`;

/** What a patient has begun for one therapist and not sent. */
export function useAnswerDrafts(threadId: string): AnswerDraft[] {
  const {byName} = useObservable(draftsOf(useVault()).state);

  return Object.entries(byName).flatMap(([name, draft]) =>
    name.startsWith(answerDraftNameOf(threadId, '')) && !isEmptyDraft(draft)
      ? (draft as AnswerDraft)
      : [],
  );
}
