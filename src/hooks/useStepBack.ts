import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef} from 'react';

/** While there is a step to go back to, every kind of Back goes there, the phone's own included. Returns a function that leaves the screen. */
export function useStepBack(stepBack: (() => void) | undefined): () => void {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(
    useIsFocused() && stepBack !== undefined,
    ({data: {action}}) =>
      !leaving.current && ['GO_BACK', 'POP'].includes(action.type)
        ? stepBack?.()
        : navigation.dispatch(action),
  );

  return () => {
    // A slow save can end after the person has gone elsewhere.
    if (navigation.isFocused()) {
      leaving.current = true;
      navigation.goBack();
    }
  };
}
