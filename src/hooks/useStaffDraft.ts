import {useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {
  staffDraftsOf,
  type StaffDraft,
  type StaffFolder,
} from '../services/support/staffDrafts';
import {showFailure} from '../utils/toast';
import {useObservable} from './useObservable';
import {useUser} from './useUser';

export function useStaffDrafts(folder: StaffFolder) {
  const services = useServices();
  const {id} = useUser();
  return useState(() => staffDraftsOf(services, id, folder))[0];
}

/** What a member of staff has typed into a form. It is kept on the phone as they type. */
export function useStaffDraft<Draft extends StaffDraft>(
  folder: StaffFolder,
  form: string,
  blank: Draft,
) {
  const {drafts, setDraft} = useStaffDrafts(folder);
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
