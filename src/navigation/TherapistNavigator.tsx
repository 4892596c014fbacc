import Calendar from 'lucide-react-native/icons/calendar';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {EarningsScreen} from '../screens/payments/earnings/EarningsScreen';
import {PayoutAccountScreen} from '../screens/payments/earnings/PayoutAccountScreen';
import {InvitationsScreen} from '../screens/record/patients/invitations/InvitationsScreen';
import {IntakeOfferScreen} from '../screens/record/intake/therapist/IntakeOfferScreen';
import {TakeIntakeScreen} from '../screens/record/intake/therapist/TakeIntakeScreen';
import {MessagesScreen} from '../screens/messages/inbox/MessagesScreen';
import {useMessagesTab, useUnreadBadge} from './useMessagesTab';
import {UnsignedSessionsScreen} from '../screens/record/UnsignedSessionsScreen';
import {PatientDocumentsScreen} from '../screens/record/documents/PatientDocumentsScreen';
import {RecordEntryScreen} from '../screens/record/entries/RecordEntryScreen';
import {NoteEditorScreen} from '../screens/record/notes/NoteEditorScreen';
import {NoteTemplateScreen} from '../screens/record/notes/NoteTemplateScreen';
import {NoteTemplatesScreen} from '../screens/record/notes/NoteTemplatesScreen';
import {CarePlansScreen} from '../screens/plans/CarePlansScreen';
import {ProposePlanScreen} from '../screens/plans/ProposePlanScreen';
import {OfferSessionScreen} from '../screens/plans/OfferSessionScreen';
import {TimeOffScreen} from '../screens/plans/timeOff/TimeOffScreen';
import {AgendaScreen} from '../screens/home/therapist/AgendaScreen';
import {DashboardScreen} from '../screens/home/therapist/DashboardScreen';
import {AvailabilityScreen} from '../screens/scheduling/availability/AvailabilityScreen';
import {PatientDetailScreen} from '../screens/record/patients/PatientDetailScreen';
import {PatientsScreen} from '../screens/record/patients/PatientsScreen';
import {ProfileEditorScreen} from '../screens/verification/therapist/ProfileEditorScreen';
import {ProfilePreviewScreen} from '../screens/verification/therapist/ProfilePreviewScreen';
import {SentProfileScreen} from '../screens/verification/therapist/SentProfileScreen';
import {useSignatureQuery} from '../store/record/record';
import {AssignTaskScreen} from '../screens/record/tasks/therapist/AssignTaskScreen';
import {LibraryItemScreen} from '../screens/record/tasks/therapist/LibraryItemScreen';
import {TaskLibraryScreen} from '../screens/record/tasks/therapist/TaskLibraryScreen';
import {Stack, Tabs, tabOptions, useTabBarOptions} from './navigators';
import {therapyScreens} from './sharedScreens';
import {StackNavigator} from './StackNavigator';
import {useLockByDefault} from './useLockByDefault';
import {useNotices} from './useNotices';

const TabScreens = memo(function WithBar({unread}: {unread: number}) {
  const {t} = useTranslation();
  const messagesTab = useMessagesTab(unread);

  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tabOptions(t('dashboard.home'), House)}
      />
      <Tabs.Screen
        name="Agenda"
        component={AgendaScreen}
        options={tabOptions(t('agenda.title'), Calendar)}
      />
      <Tabs.Screen
        name="Patients"
        component={PatientsScreen}
        options={tabOptions(t('patients.title'), Users)}
      />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={messagesTab}
      />
    </Tabs.Navigator>
  );
});

/** What it listens to changes far more often than the tab bar does. */
function TherapistTabs() {
  const unread = useUnreadBadge();
  useNotices();
  useLockByDefault();
  // From the start, so that the phone has it to sign with offline.
  useSignatureQuery();

  return <TabScreens unread={unread} />;
}

export const TherapistNavigator = memo(function TherapistStack() {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={TherapistTabs} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="SentProfile" component={SentProfileScreen} />
      <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
      <Stack.Screen name="Invitations" component={InvitationsScreen} />
      <Stack.Screen name="CarePlans" component={CarePlansScreen} />
      <Stack.Screen name="ProposePlan" component={ProposePlanScreen} />
      <Stack.Screen name="OfferSession" component={OfferSessionScreen} />
      <Stack.Screen name="TimeOff" component={TimeOffScreen} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen
        name="PatientDocuments"
        component={PatientDocumentsScreen}
      />
      <Stack.Screen name="RecordEntry" component={RecordEntryScreen} />
      <Stack.Screen
        name="UnsignedSessions"
        component={UnsignedSessionsScreen}
      />
      <Stack.Screen name="NoteTemplates" component={NoteTemplatesScreen} />
      <Stack.Screen name="NoteTemplate" component={NoteTemplateScreen} />
      <Stack.Screen name="IntakeOffer" component={IntakeOfferScreen} />
      <Stack.Screen name="TakeIntake" component={TakeIntakeScreen} />
      <Stack.Screen name="AssignTask" component={AssignTaskScreen} />
      <Stack.Screen name="TaskLibrary" component={TaskLibraryScreen} />
      <Stack.Screen name="LibraryItem" component={LibraryItemScreen} />
      {therapyScreens}
    </StackNavigator>
  );
});
