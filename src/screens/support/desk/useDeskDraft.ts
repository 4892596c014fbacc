import {useEffect} from 'react';
import type {CaseFile} from '../../../../domain/support/desk/caseFile';
import {useStaffDraft, useStaffDrafts} from '../../../hooks/useStaffDraft';
import {
  DESK_DRAFTS,
  type StaffDraft,
} from '../../../services/support/staffDrafts';
import {showFailure} from '../../../utils/toast';

/** What an agent has typed into one of a case's forms. */
export const useDeskDraft = <Draft extends StaffDraft>(
  caseId: string,
  name: string,
  blank: Draft,
) => useStaffDraft(DESK_DRAFTS, `${caseId}/${name}`, blank);

/** A closed case can send nothing. Its drafts go once the agent leaves it, since a form may still be open. */
export function useDropDraftsOnceClosed(file: CaseFile | undefined) {
  const {drafts, setDraft} = useStaffDrafts(DESK_DRAFTS);
  const closedId = file?.status === 'closed' && file.id;

  useEffect(
    () => () => {
      Object.keys(drafts.get() ?? {})
        .filter(form => closedId && form.startsWith(`${closedId}/`))
        .forEach(form => setDraft(form, null).catch(showFailure));
    },
    [closedId, drafts, setDraft],
  );
}
