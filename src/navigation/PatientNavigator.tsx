import Calendar from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {CheckoutScreen} from '../screens/booking/CheckoutScreen';
import {SessionDetailScreen} from '../screens/booking/SessionDetailScreen';
import {BrowseScreen} from '../screens/browse/BrowseScreen';
import {CrisisScreen} from '../screens/crisis/CrisisScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {RecoveryCodeScreen} from '../screens/keys/RecoveryCodeScreen';
import {MatchesScreen} from '../screens/matching/MatchesScreen';
import {QuestionnaireScreen} from '../screens/matching/QuestionnaireScreen';
import {PaymentsScreen} from '../screens/payments/PaymentsScreen';
import {TherapistProfileScreen} from '../screens/therapist/TherapistProfileScreen';
import {RoomScreen} from '../screens/room/RoomScreen';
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
      <Stack.Screen name="Room" component={RoomScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="Payments" component={PaymentsScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="Crisis" component={CrisisScreen} />
      <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
      <Stack.Screen name="Matches" component={MatchesScreen} />
      <Stack.Screen name="Browse" component={BrowseScreen} />
      <Stack.Screen
        name="TherapistProfile"
        component={TherapistProfileScreen}
      />
    </Stack.Navigator>
  );
}
