import {ChooseRoleScreen} from '../screens/account/ChooseRoleScreen';
import {OpeningScreen} from '../screens/account/OpeningScreen';
import {WelcomeScreen} from '../screens/account/WelcomeScreen';
import {CrisisScreen} from '../screens/safety/crisis/CrisisScreen';
import {useAppSelector} from '../store/hooks';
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
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {status === 'needsRole' && (
        <Stack.Screen name="ChooseRole" component={ChooseRoleScreen} />
      )}
      <Stack.Screen name="Crisis" component={CrisisScreen} />
    </StackNavigator>
  );
}
