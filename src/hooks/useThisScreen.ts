import {StackActions, useNavigation} from '@react-navigation/native';
import type {Routes} from '../types/routes';

/**
 * Ways to leave once a slow answer arrives. `goBack` and `replace` act on whichever screen is then
 * in front, which may be Crisis. These act on this screen alone, and do nothing once it has gone.
 */
export function useThisScreen() {
  const navigation = useNavigation();
  const target = navigation.getState()?.key;

  return {
    close: () => navigation.dispatch({...StackActions.pop(), target}),
    replaceWith: <Name extends keyof Routes>(
      name: Name,
      params: Routes[Name],
    ) => navigation.dispatch({...StackActions.replace(name, params), target}),
  };
}
