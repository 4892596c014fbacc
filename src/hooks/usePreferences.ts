import type {Preferences} from '../services/account/account';
import type {PhoneChoices} from '../services/account/phoneChoices';
import {useSavePreferencesMutation} from '../store/account';
import {useSavePhoneChoicesMutation} from '../store/phoneSlice';
import {useAppSelector} from '../store/hooks';
import {showFailure} from '../utils/toast';

/** Saves to the account. The change shows at once, and is undone with a message if it is refused. */
export function useSavePreferences() {
  const [save] = useSavePreferencesMutation();

  return async (preferences: Preferences) => {
    const {error} = await save(preferences);
    // Signing out abandons a save that waits for a connection, which is no refusal.
    if (error && 'refusal' in error) {
      showFailure(error);
    }
  };
}

export function usePhoneChoices() {
  const choices = useAppSelector(state => state.phone.choices);
  const [save] = useSavePhoneChoicesMutation();

  return {
    ...choices,
    choose: (change: Partial<PhoneChoices>) =>
      save({...choices, ...change})
        .unwrap()
        .catch(showFailure),
  };
}
