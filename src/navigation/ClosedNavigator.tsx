import {CrisisScreen} from '../screens/crisis/CrisisScreen';
import {RecoveryCodeScreen} from '../screens/keys/RecoveryCodeScreen';
import {ClosedAccountScreen} from '../screens/rights/ClosedAccountScreen';
import {Stack, stackOptions} from './navigators';

/** The recovery code stays within reach: without it, signing out would lose what a restoring brings back. */
export function ClosedNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="ClosedAccount" component={ClosedAccountScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="Crisis" component={CrisisScreen} />
    </Stack.Navigator>
  );
}
