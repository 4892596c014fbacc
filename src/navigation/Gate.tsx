import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTheme} from '../context/ThemeContext';
import {api} from '../store/api';
import {useAppDispatch, useAppSelector, useOptionalUser} from '../store/store';
import {EntryNavigator} from './EntryNavigator';
import {PatientNavigator} from './PatientNavigator';
import {TherapistNavigator} from './TherapistNavigator';
import {useAccountPreferences} from './useAccountPreferences';
import {VerifierNavigator} from './VerifierNavigator';

/** Shows the navigator of whoever is signed in. */
export function Gate() {
  const {isDark, colors} = useTheme();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.account.status);
  const user = useOptionalUser();
  useAccountPreferences(user);

  // After the last account's screens have gone, so that none of them asks again.
  useEffect(() => {
    if (status === 'signedOut') {
      dispatch(api.util.resetApiState());
    }
  }, [dispatch, status]);

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: {...colors, notification: colors.crisis},
      }}
      documentTitle={{enabled: false}}>
      {!user && <EntryNavigator />}
      {user?.role === 'patient' && <PatientNavigator />}
      {user?.role === 'therapist' && <TherapistNavigator />}
      {user?.role === 'verifier' && <VerifierNavigator />}
    </NavigationContainer>
  );
}
