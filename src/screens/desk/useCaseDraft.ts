import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {editsKept} from '../../store/keptEditsSlice';

/** What an agent has typed into one of a case's forms. It waits for them through other cases and look-ups, until they sign out. */
export function useCaseDraft<Draft extends object>(
  caseId: string,
  name: string,
  blank: Draft,
) {
  const dispatch = useAppDispatch();
  const form = `desk/${caseId}/${name}`;
  const kept = useAppSelector(({keptEdits}) => keptEdits[form]);
  const draft: Draft = kept ? JSON.parse(kept) : blank;

  return {
    draft,
    change: (edits: Partial<Draft>) =>
      dispatch(editsKept({form, edits: JSON.stringify({...draft, ...edits})})),
    discard: () => dispatch(editsKept({form})),
  };
}
