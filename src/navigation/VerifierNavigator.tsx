import {QueueScreen} from '../screens/review/QueueScreen';
import {ReviewScreen} from '../screens/review/ReviewScreen';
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
