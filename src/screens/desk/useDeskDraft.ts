import {useEffect, useState} from 'react';
import type {CaseFile} from '../../../domain/desk/caseFile';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';
import {useUser} from '../../hooks/useUser';
import {deskDraftsOf, type DeskDraft} from '../../services/support/deskDrafts';
import {showFailure} from '../../utils/toast';

function useDeskDrafts() {
  const services = useServices();
  const {id} = useUser();
  return useState(() => deskDraftsOf(services, id))[0];
}

/** What an agent has typed into one of a case's forms. It is kept on the phone as they type. */
export function useDeskDraft<Draft extends DeskDraft>(
  caseId: string,
  name: string,
  blank: Draft,
) {
  const {drafts, setDraft} = useDeskDrafts();
  const form = `${caseId}/${name}`;
  const all = useObservable(drafts);
  const set = (draft: Draft | null) => {
    setDraft(form, draft).catch(showFailure);
  };

  return {
    isLoaded: all !== undefined,
    draft: {...blank, ...all?.[form]},
    change: (edits: Partial<Draft>) =>
      set({...blank, ...drafts.get()?.[form], ...edits}),
    discard: () => set(null),
  };
}

/** A closed case can send nothing. Its drafts go once the agent leaves it, since a form may still be open. */
export function useDropDraftsOnceClosed(file: CaseFile | undefined) {
  const {drafts, setDraft} = useDeskDrafts();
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
