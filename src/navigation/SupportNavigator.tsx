import Activity from 'lucide-react-native/icons/activity';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {DeskCaseScreen} from '../screens/support/desk/DeskCaseScreen';
import {DeskScreen} from '../screens/support/desk/DeskScreen';
import {DeskSessionScreen} from '../screens/support/desk/DeskSessionScreen';
import {LookUpScreen} from '../screens/support/desk/LookUpScreen';
import {HealthScreen} from '../screens/support/health/HealthScreen';
import {Stack, Tabs, tabOptions, useTabBarOptions} from './navigators';
import {StaffNavigator} from './StaffNavigator';
import {useLockByDefault} from './useLockByDefault';

function SupportTabs() {
  const {t} = useTranslation();
  useLockByDefault();

  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Desk"
        component={DeskScreen}
        options={tabOptions(t('desk.title'), Inbox)}
      />
      <Tabs.Screen
        name="LookUp"
        component={LookUpScreen}
        options={tabOptions(t('lookUp.title'), Search)}
      />
      <Tabs.Screen
        name="Health"
        component={HealthScreen}
        options={tabOptions(t('health.title'), Activity)}
      />
    </Tabs.Navigator>
  );
}

export function SupportNavigator() {
  return (
    <StaffNavigator>
      <Stack.Screen name="Tabs" component={SupportTabs} />
      <Stack.Screen name="DeskCase" component={DeskCaseScreen} />
      <Stack.Screen name="DeskSession" component={DeskSessionScreen} />
    </StaffNavigator>
  );
}
