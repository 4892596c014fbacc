import {zodResolver} from '@hookform/resolvers/zod';
import {useCallback, useEffect, useRef} from 'react';
import {useForm} from 'react-hook-form';
import {AppState} from 'react-native';
import {
  changesBetween,
  type ProfileDraft,
} from '../../../../domain/verification/draft';
import {
  profileFormSchema,
  type ProfileForm,
} from '../../../../domain/verification/form';
import {useSaveProfileDraftMutation} from '../../../store/verification';

const TYPING_PAUSE = 700;

/**
 * A form that saves its edited fields at each pause, on leaving, and when the app goes to the
 * background. The rest follow `stored`, which another phone may be editing.
 */
export function useProfileForm(
  stored: ProfileForm,
  unsent: ProfileDraft | null,
) {
  const form = useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {...stored, ...unsent},
  });
  const {subscribe, getValues, getFieldState, trigger, reset} = form;
  const [saveDraft] = useSaveProfileDraftMutation();
  const isUnsaved = useRef(unsent !== null);
  const lastSaved = useRef({...stored, ...unsent});
  const unconfirmed = useRef(unsent ?? {});

  /** This phone's edits that the server may lack. */
  const ownEdits = useCallback(
    () => ({
      ...unconfirmed.current,
      ...changesBetween(lastSaved.current, getValues()),
    }),
    [getValues],
  );

  const save = useCallback(async () => {
    const edits = ownEdits();
    if (isUnsaved.current && Object.keys(edits).length > 0) {
      isUnsaved.current = false;
      lastSaved.current = getValues();
      unconfirmed.current = edits;
      if (!(await saveDraft(edits)).error && unconfirmed.current === edits) {
        unconfirmed.current = {};
      }
    }
  }, [saveDraft, getValues, ownEdits]);

  useEffect(() => {
    const theirs = changesBetween(lastSaved.current, stored, ownEdits());
    if (Object.keys(theirs).length > 0) {
      lastSaved.current = {...lastSaved.current, ...theirs};
      reset({...getValues(), ...theirs}, {keepErrors: true});
    }
  }, [stored, ownEdits, getValues, reset]);

  useEffect(() => {
    let pause = setTimeout(save, TYPING_PAUSE);
    const leaving = AppState.addEventListener('change', save);
    const unsubscribe = subscribe({
      formState: {values: true},
      callback() {
        isUnsaved.current = true;
        clearTimeout(pause);
        pause = setTimeout(save, TYPING_PAUSE);
        // An error appears with Continue, and goes as soon as it is put right.
        const wrong = profileFormSchema
          .keyof()
          .options.filter(field => getFieldState(field).invalid);
        if (wrong.length > 0) {
          trigger(wrong);
        }
      },
    });
    return () => {
      unsubscribe();
      leaving.remove();
      clearTimeout(pause);
      save();
    };
  }, [subscribe, getFieldState, trigger, save]);

  return {form, save};
}
