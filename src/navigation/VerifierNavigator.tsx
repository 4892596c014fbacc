import {QueueScreen} from '../screens/review/QueueScreen';
import {ReviewScreen} from '../screens/review/ReviewScreen';
import {Stack, stackOptions} from './navigators';
import {everyonesScreens} from './sharedScreens';

export function VerifierNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Queue" component={QueueScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      {everyonesScreens}
    </Stack.Navigator>
  );
}
