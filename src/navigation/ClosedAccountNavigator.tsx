import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {useUser} from '../hooks/useUser';
import {RecoveryCodeScreen} from '../screens/sealing/keys/RecoveryCodeScreen';
import {ClosedAccountScreen} from '../screens/privacy/ClosedAccountScreen';
import {OwnCrisisScreen} from '../screens/safety/plan/OwnCrisisScreen';
import {helpScreens} from './helpScreens';
import {Stack} from './navigators';
import {StackNavigator} from './StackNavigator';

/** The recovery code stays within reach: without it, signing out would lose what a restoring brings back. */
export function ClosedAccountNavigator() {
  const {push} = useServices();
  const user = useUser();
  // The tabs kept the tray in step, and they went with the closing.
  useEffect(() => {
    push.silence(user);
  }, [push, user]);

  return (
    <StackNavigator>
      <Stack.Screen name="ClosedAccount" component={ClosedAccountScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      {helpScreens}
      <Stack.Screen name="Crisis" component={OwnCrisisScreen} />
    </StackNavigator>
  );
}
