import type {ReactNode} from 'react';
import {maySignInWith} from '../../domain/core/role';
import {useUser} from '../hooks/useUser';
import {StaffSignInScreen} from '../screens/account/StaffSignInScreen';
import {useSignInProviderQuery} from '../store/signIn';
import {Stack} from './navigators';
import {everyonesScreens} from './sharedScreens';
import {StackNavigator} from './StackNavigator';

/** Shows a staff role's screens only to a session that Google opened. */
export function StaffNavigator({children}: {children: ReactNode}) {
  const {role} = useUser();
  const provider = useSignInProviderQuery().data;

  return (
    <StackNavigator>
      {provider && !maySignInWith(role, provider) ? (
        <Stack.Screen name="Queue" component={StaffSignInScreen} />
      ) : (
        children
      )}
      {everyonesScreens}
    </StackNavigator>
  );
}
