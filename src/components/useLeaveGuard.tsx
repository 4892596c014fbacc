import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useKeptEdits} from '../hooks/useKeptEdits';
import {ConfirmSheet} from './ConfirmSheet';

/** How the edits outlast the screen when it is closed from another one, where nothing is asked. */
type Keeping<Edits> =
  /** Puts them back into the form. */
  | {restore(edits: Edits): void; dropDraft?: never}
  /** They are in a draft, which this removes. */
  | {restore?: never; dropDraft(): void};

/** Asks before Back or a swipe drops unsaved edits. The screen draws `sheet`, and passes as `typed` what a save sends. */
export function useLeaveGuard<Edits>(
  unsaved: boolean,
  typed: Edits,
  {restore, dropDraft}: Keeping<NoInfer<Edits>>,
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<NavigationAction>();
  const released = useRef(false);
  const version = JSON.stringify(typed);
  const latest = useRef(version);
  useEffect(() => {
    latest.current = version;
  }, [version]);

  useKeptEdits(unsaved ? typed : undefined, restore);
  // Beneath another screen, it would ask about something that nobody can see.
  usePreventRemove(useIsFocused() && unsaved, ({data: {action}}) => {
    if (released.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setAttempt(action);
    }
  });

  return {
    /** Goes back with no question, as after a save. */
    leave() {
      // A slow save can end after the person has gone elsewhere, or has edited more.
      if (navigation.isFocused() && latest.current === version) {
        released.current = true;
        navigation.goBack();
      }
    },
    sheet: attempt ? (
      <ConfirmSheet
        visible
        title={t('common.leave.title')}
        text={t('common.leave.text')}
        confirm={{
          variant: 'danger',
          label: t('common.leave.discard'),
          onPress() {
            setAttempt(undefined);
            dropDraft?.();
            navigation.dispatch(attempt);
          },
        }}
        closeLabel={t('common.leave.stay')}
        onClose={() => setAttempt(undefined)}
      />
    ) : null,
  };
}
