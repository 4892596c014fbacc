import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {isBlank} from '../../../../domain/core/text';
import {caseTextSchema} from '../../../../domain/support/cases/caseMessage';
import {useServices} from '../../../context/ServicesContext';
import {useLateFailure} from '../../../hooks/useLateFailure';
import {useObservable} from '../../../hooks/useObservable';
import {
  helpStorageOf,
  type CaseDraft,
} from '../../../services/support/helpStorage';
import {showFailure} from '../../../utils/toast';

export const QUESTION_DRAFT = 'question';

type DraftName =
  typeof QUESTION_DRAFT | `${'problem' | 'answer' | 'report'}/${string}`;

export function useHelpStorage() {
  const services = useServices();
  return useState(() => helpStorageOf(services))[0];
}

/** Words for the team, which are kept on the phone as they are typed, until the server has them. */
export function useCaseDraft(name: DraftName) {
  const {drafts, setDraft} = useHelpStorage();
  const all = useObservable(drafts);
  const orFailLater = useLateFailure();
  const [tried, setTried] = useState(false);
  const text = all?.[name]?.text ?? '';
  const set = (which: DraftName, draft: CaseDraft | null) => {
    setDraft(which, draft).catch(showFailure);
  };
  const draftAt = (which: DraftName) =>
    drafts.get()?.[which] ?? {messageId: uuid(), text: ''};

  return {
    isLoaded: all !== undefined,
    text,
    hasWords: !isBlank(text),
    reason: all?.[name]?.reason,
    messageId: all?.[name]?.messageId,
    /** Sending was tried, so what is missing is pointed out. */
    tried,

    change: (changes: Partial<CaseDraft>) =>
      set(name, {...draftAt(name), ...changes}),

    discard: () => set(name, null),

    /** Resolves with the server's answer. `deliver` returns nothing while something else is missing. */
    async send<Answer>(
      deliver: (
        message: Pick<CaseDraft, 'messageId' | 'text'>,
      ) => Promise<{data?: Answer}> | undefined,
    ) {
      const {messageId, text: sent} = draftAt(name);
      setTried(true);
      if (!caseTextSchema.safeParse(sent).success) {
        return undefined;
      }
      const answer = (await orFailLater(() => deliver({messageId, text: sent})))
        ?.data;
      if (answer && draftAt(name).text === sent) {
        setTried(false);
        set(name, null);
      }
      return answer;
    },

    /** For words that their own form can no longer take. They join any that wait there. */
    moveToQuestion() {
      const question = draftAt(QUESTION_DRAFT);
      const texts = [question.text, text].filter(one => !isBlank(one));
      setDraft(QUESTION_DRAFT, {...question, text: texts.join('\n\n')}).then(
        () => set(name, null),
        showFailure,
      );
    },
  };
}

export type CaseDraftHandle = ReturnType<typeof useCaseDraft>;
