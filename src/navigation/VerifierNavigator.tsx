import {QueueScreen} from '../screens/verification/verifier/QueueScreen';
import {ReviewScreen} from '../screens/verification/verifier/ReviewScreen';
import {Stack} from './navigators';
import {StaffNavigator} from './StaffNavigator';

export function VerifierNavigator() {
  return (
    <StaffNavigator>
      <Stack.Screen name="Queue" component={QueueScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
    </StaffNavigator>
  );
}
