import {CrisisScreen} from '../screens/crisis/CrisisScreen';
import {QueueScreen} from '../screens/review/QueueScreen';
import {ReviewScreen} from '../screens/review/ReviewScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {WhoSeesWhatScreen} from '../screens/settings/WhoSeesWhatScreen';
import {Stack, stackOptions} from './navigators';

export function VerifierNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Queue" component={QueueScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="WhoSeesWhat" component={WhoSeesWhatScreen} />
      <Stack.Screen name="Crisis" component={CrisisScreen} />
    </Stack.Navigator>
  );
}
