import Calendar from 'lucide-react-native/icons/calendar';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {SessionDetailScreen} from '../screens/booking/SessionDetailScreen';
import {CrisisScreen} from '../screens/crisis/CrisisScreen';
import {EarningsScreen} from '../screens/earnings/EarningsScreen';
import {PayoutAccountScreen} from '../screens/earnings/PayoutAccountScreen';
import {RecoveryCodeScreen} from '../screens/keys/RecoveryCodeScreen';
import {MessagesScreen} from '../screens/messages/MessagesScreen';
import {ThreadScreen} from '../screens/messages/ThreadScreen';
import {useMessagesTab} from '../screens/messages/useMessagesTab';
import {NoteEditorScreen} from '../screens/notes/NoteEditorScreen';
import {NoticesScreen} from '../screens/notices/NoticesScreen';
import {AgendaScreen} from '../screens/practice/AgendaScreen';
import {DashboardScreen} from '../screens/practice/DashboardScreen';
import {AvailabilityScreen} from '../screens/practice/hours/AvailabilityScreen';
import {PatientDetailScreen} from '../screens/practice/PatientDetailScreen';
import {PatientsScreen} from '../screens/practice/PatientsScreen';
import {ProfileEditorScreen} from '../screens/profile/ProfileEditorScreen';
import {ProfilePreviewScreen} from '../screens/profile/ProfilePreviewScreen';
import {DeleteAccountScreen} from '../screens/rights/DeleteAccountScreen';
import {ExportDataScreen} from '../screens/rights/ExportDataScreen';
import {RoomScreen} from '../screens/room/RoomScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {WhoSeesWhatScreen} from '../screens/settings/WhoSeesWhatScreen';
import {
  Stack,
  Tabs,
  stackOptions,
  tabOptions,
  useTabBarOptions,
} from './navigators';
import {useNotices} from './useNotices';

function TherapistTabs() {
  const {t} = useTranslation();
  const messagesTab = useMessagesTab();
  useNotices();

  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tabOptions(t('practice.home'), House)}
      />
      <Tabs.Screen
        name="Agenda"
        component={AgendaScreen}
        options={tabOptions(t('practice.agenda.title'), Calendar)}
      />
      <Tabs.Screen
        name="Patients"
        component={PatientsScreen}
        options={tabOptions(t('practice.patients.title'), Users)}
      />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={messagesTab}
      />
    </Tabs.Navigator>
  );
}

export function TherapistNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TherapistTabs} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
      <Stack.Screen name="Notices" component={NoticesScreen} />
      <Stack.Screen name="ExportData" component={ExportDataScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Room" component={RoomScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="WhoSeesWhat" component={WhoSeesWhatScreen} />
      <Stack.Screen name="Crisis" component={CrisisScreen} />
    </Stack.Navigator>
  );
}
