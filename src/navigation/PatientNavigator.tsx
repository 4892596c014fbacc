import Calendar from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {CrisisScreen} from '../screens/crisis/CrisisScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {
  Stack,
  Tabs,
  stackOptions,
  tabOptions,
  useTabBarOptions,
} from './navigators';

function PatientTabs() {
  const {t} = useTranslation();

  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={tabOptions(t('sessions.tab'), Calendar)}
      />
    </Tabs.Navigator>
  );
}

export function PatientNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={PatientTabs} />
      <Stack.Screen name="Crisis" component={CrisisScreen} />
    </Stack.Navigator>
  );
}
