import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import type {User} from '../../domain/account/user';
import {useTheme} from '../context/ThemeContext';
import {ChosenHourOpener} from '../screens/booking/checkout/ChosenHourOpener';
import {InvitationOpener} from '../screens/record/patients/invitations/InvitationOpener';
import {api} from '../store/api';
import {useOptionalUser} from '../hooks/useUser';
import {useKeys} from '../hooks/useKeys';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {noteActivity} from '../utils/idleness';
import {CallProvider} from './CallProvider';
import {ClosedAccountNavigator} from './ClosedAccountNavigator';
import {EntryNavigator} from './EntryNavigator';
import {OfflineCopies} from './OfflineCopies';
import {PatientNavigator} from './PatientNavigator';
import {SupportNavigator} from './SupportNavigator';
import {TherapistNavigator} from './TherapistNavigator';
import {useAccountPreferences} from './useAccountPreferences';
import {useAccessRevoked} from './useAccessRevoked';
import {useTroubles} from './useTroubles';
import {VerifierNavigator} from './VerifierNavigator';

/** Someone new starts on their first task, with the tabs beneath it. */
const firstVisitOf = ({role}: User) => ({
  index: 1,
  routes: [
    {name: 'Tabs'},
    {name: role === 'patient' ? 'Questionnaire' : 'ProfileEditor'},
  ],
});

/** Shows the navigator of whoever is signed in. */
export function Gate() {
  const {isDark, colors} = useTheme();
  const dispatch = useAppDispatch();
  const {status, justJoined} = useAppSelector(state => state.account);
  const user = useOptionalUser();
  const hasTherapistInMind = useAppSelector(
    ({invitation, chosenHour}) =>
      !!(invitation.link || chosenHour) && user?.role === 'patient',
  );
  const {canRead} = useKeys();
  const active = user?.deletedAt ? null : user;
  const isRevoked = useAccessRevoked(user);
  useAccountPreferences(user);
  useTroubles();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...colors, notification: colors.crisis},
    }),
    [isDark, colors],
  );

  // After the last account's screens have gone, so that none of them asks again.
  useEffect(() => {
    if (status === 'signedOut') {
      dispatch(api.util.resetApiState());
    }
  }, [dispatch, status]);

  return (
    <NavigationContainer
      key={`${user?.id}/${user?.deletedAt}`}
      initialState={
        justJoined && active && !hasTherapistInMind
          ? firstVisitOf(active)
          : undefined
      }
      theme={theme}
      // A screen reader moves between screens with no touch.
      onStateChange={noteActivity}
      documentTitle={{enabled: false}}>
      {!user && <EntryNavigator />}
      {user && !active && <ClosedAccountNavigator />}
      {user && canRead && <OfflineCopies isRevoked={isRevoked} />}
      <CallProvider>
        {active?.role === 'patient' && <PatientNavigator />}
        {active?.role === 'therapist' && <TherapistNavigator />}
      </CallProvider>
      {active?.role === 'verifier' && <VerifierNavigator />}
      {active?.role === 'support' && <SupportNavigator />}
      {active && <ChosenHourOpener />}
      {active && <InvitationOpener />}
    </NavigationContainer>
  );
}
