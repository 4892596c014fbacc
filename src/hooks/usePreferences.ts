import type {Preferences} from '../services/account/preferences';
import type {PhoneChoices} from '../services/account/phoneChoices';
import {useSavePreferencesMutation} from '../store/account';
import {useSavePhoneChoicesMutation} from '../store/phoneSlice';
import {useAppSelector} from '../store/hooks';
import {showFailure} from '../utils/toast';

/** Saves to the account. The change shows at once, waits on the phone for a connection, and is undone with a message if it is refused. */
export function useSavePreferences() {
  const [save] = useSavePreferencesMutation();

  return (preferences: Preferences) =>
    save(preferences).unwrap().catch(showFailure);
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
