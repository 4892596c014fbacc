import type {Answers} from '../../../../domain/core/forms/form';
import {useDraft} from '../../../hooks/useDraft';

interface IntakeDraft {
  answers: Answers;
  step: number;
  withMatching?: boolean;
  withoutSharing?: boolean;
}

/** An intake in progress. `known` answers stand in it until they are changed, even if they load late. */
export function useIntakeDraft(threadId: string, known: Answers = {}) {
  const [draft, setDraft, submit] = useDraft<IntakeDraft>(`intake/${threadId}`);
  const change = (changed: Partial<IntakeDraft>) =>
    setDraft({answers: {}, step: 0, ...draft, ...changed});
  const cleared = Object.fromEntries(Object.keys(known).map(id => [id, '']));

  return {
    draft,
    change,
    submit,
    discard: () => setDraft(null),
    /** For `SteppedForm`. */
    steps: {
      answers: {...known, ...draft?.answers},
      step: draft?.step ?? 0,
      onChange: (answers: Answers) =>
        change({answers: {...cleared, ...answers}}),
      onStep: (step: number) => change({step}),
    },
  };
}
