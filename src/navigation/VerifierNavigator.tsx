import {QueueScreen} from '../screens/verification/verifier/QueueScreen';
import {ReviewScreen} from '../screens/verification/verifier/ReviewScreen';
import {Stack} from './navigators';
import {everyonesScreens} from './sharedScreens';
import {StackNavigator} from './StackNavigator';

export function VerifierNavigator() {
  return (
    <StackNavigator>
      <Stack.Screen name="Queue" component={QueueScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      {everyonesScreens}
    </StackNavigator>
  );
}
