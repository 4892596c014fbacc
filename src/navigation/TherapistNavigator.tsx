import Calendar from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {CrisisScreen} from '../screens/crisis/CrisisScreen';
import {DashboardScreen} from '../screens/practice/DashboardScreen';
import {
  Stack,
  Tabs,
  stackOptions,
  tabOptions,
  useTabBarOptions,
} from './navigators';

function TherapistTabs() {
  const {t} = useTranslation();

  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tabOptions(t('sessions.tab'), Calendar)}
      />
    </Tabs.Navigator>
  );
}

export function TherapistNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TherapistTabs} />
      <Stack.Screen name="Crisis" component={CrisisScreen} />
    </Stack.Navigator>
  );
}
