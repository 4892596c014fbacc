import {ChooseRoleScreen} from '../screens/account/ChooseRoleScreen';
import {EmailSignInScreen} from '../screens/account/EmailSignInScreen';
import {OpeningScreen} from '../screens/account/OpeningScreen';
import {WelcomeScreen} from '../screens/account/WelcomeScreen';
import {SignInToBookScreen} from '../screens/booking/checkout/SignInToBookScreen';
import {BrowseScreen} from '../screens/directory/browse/BrowseScreen';
import {VisitorProfileScreen} from '../screens/directory/therapist/VisitorProfileScreen';
import {CrisisScreen} from '../screens/safety/CrisisScreen';
import {useAppSelector} from '../store/hooks';
import {helpScreens} from './helpScreens';
import {Stack} from './navigators';
import {StackNavigator} from './StackNavigator';

export function EntryNavigator() {
  const status = useAppSelector(state => state.account.status);

  return (
    <StackNavigator>
      {status === 'loading' && (
        <Stack.Screen name="Opening" component={OpeningScreen} />
      )}
      {status === 'signedOut' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
          <Stack.Screen name="Browse" component={BrowseScreen} />
          <Stack.Screen
            name="TherapistProfile"
            component={VisitorProfileScreen}
          />
          <Stack.Screen name="SignInToBook" component={SignInToBookScreen} />
          {helpScreens}
        </>
      )}
      {status === 'needsRole' && (
        <Stack.Screen name="ChooseRole" component={ChooseRoleScreen} />
      )}
      <Stack.Screen name="Crisis" component={CrisisScreen} />
    </StackNavigator>
  );
}
