import {zodResolver} from '@hookform/resolvers/zod';
import {useCallback, useEffect, useRef} from 'react';
import {useForm} from 'react-hook-form';
import {AppState} from 'react-native';
import {
  profileFormSchema,
  type ProfileForm,
} from '../../../../domain/verification/form';
import {useSaveProfileDraftMutation} from '../../../store/verification';

const TYPING_PAUSE = 700;

/** A form that saves its draft at each pause, on leaving, and when the app goes to the background. */
export function useProfileForm(defaultValues: ProfileForm, isUnsent: boolean) {
  const form = useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues,
  });
  const {subscribe, getValues, getFieldState, trigger} = form;
  const [saveDraft] = useSaveProfileDraftMutation();
  const isUnsaved = useRef(isUnsent);

  const save = useCallback(() => {
    if (isUnsaved.current) {
      isUnsaved.current = false;
      saveDraft(getValues());
    }
  }, [saveDraft, getValues]);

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
