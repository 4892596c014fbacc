import {maySignInWith} from '../../domain/core/role';
import {StaffSignInScreen} from '../screens/account/StaffSignInScreen';
import {QueueScreen} from '../screens/verification/verifier/QueueScreen';
import {ReviewScreen} from '../screens/verification/verifier/ReviewScreen';
import {useSignInProviderQuery} from '../store/signIn';
import {Stack} from './navigators';
import {everyonesScreens} from './sharedScreens';
import {StackNavigator} from './StackNavigator';

export function VerifierNavigator() {
  const provider = useSignInProviderQuery().data;
  const isRefused = provider && !maySignInWith('verifier', provider);

  return (
    <StackNavigator>
      <Stack.Screen
        name="Queue"
        component={isRefused ? StaffSignInScreen : QueueScreen}
      />
      <Stack.Screen name="Review" component={ReviewScreen} />
      {everyonesScreens}
    </StackNavigator>
  );
}
