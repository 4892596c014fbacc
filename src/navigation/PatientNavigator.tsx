import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {AssistantScreen} from '../screens/assistant/AssistantScreen';
import {CheckoutScreen} from '../screens/booking/checkout/CheckoutScreen';
import {BrowseScreen} from '../screens/directory/browse/BrowseScreen';
import {FirstSessionScreen} from '../screens/call/FirstSessionScreen';
import {HomeScreen} from '../screens/home/patient/HomeScreen';
import {InvitationScreen} from '../screens/record/patients/invitations/InvitationScreen';
import {EntryEditorScreen} from '../screens/journal/EntryEditorScreen';
import {JournalScreen} from '../screens/journal/JournalScreen';
import {InformedConsentScreen} from '../screens/record/intake/patient/InformedConsentScreen';
import {IntakeScreen} from '../screens/record/intake/patient/IntakeScreen';
import {MessagesScreen} from '../screens/messages/inbox/MessagesScreen';
import {useMessagesTab, useUnreadBadge} from './useMessagesTab';
import {MatchesScreen} from '../screens/directory/matching/MatchesScreen';
import {QuestionnaireScreen} from '../screens/directory/matching/QuestionnaireScreen';
import {PaymentsScreen} from '../screens/payments/PaymentsScreen';
import {SafetyPlanScreen} from '../screens/safety/plan/SafetyPlanScreen';
import {EmergencyDetailsScreen} from '../screens/safety/sharing/EmergencyDetailsScreen';
import {SharingScreen} from '../screens/safety/sharing/SharingScreen';
import {TherapistProfileScreen} from '../screens/directory/therapist/TherapistProfileScreen';
import {ConsentsScreen} from '../screens/settings/ConsentsScreen';
import {TaskScreen} from '../screens/record/tasks/patient/TaskScreen';
import {TaskAnswerScreen} from '../screens/record/tasks/patient/TaskAnswerScreen';
import {TasksScreen} from '../screens/record/tasks/patient/TasksScreen';
import {Stack, Tabs, tabOptions, useTabBarOptions} from './navigators';
import {therapyScreens} from './sharedScreens';
import {StackNavigator} from './StackNavigator';
import {useNotices} from './useNotices';

const TabScreens = memo(function WithBar({unread}: {unread: number}) {
  const {t} = useTranslation();
  const messagesTab = useMessagesTab(unread);

  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={tabOptions(t('sessions.tab'), Calendar)}
      />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={messagesTab}
      />
      <Tabs.Screen
        name="Journal"
        component={JournalScreen}
        options={tabOptions(t('journal.title'), BookOpen)}
      />
      <Tabs.Screen
        name="Assistant"
        component={AssistantScreen}
        options={tabOptions(t('assistant.tab'), Sparkles)}
      />
    </Tabs.Navigator>
  );
});

/** What it listens to changes far more often than the tab bar does. */
function PatientTabs() {
  const unread = useUnreadBadge();
  useNotices();

  return <TabScreens unread={unread} />;
}

export const PatientNavigator = memo(function PatientStack() {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={PatientTabs} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="Payments" component={PaymentsScreen} />
      <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
      <Stack.Screen name="SafetyPlan" component={SafetyPlanScreen} />
      <Stack.Screen name="Sharing" component={SharingScreen} />
      <Stack.Screen
        name="EmergencyDetails"
        component={EmergencyDetailsScreen}
      />
      <Stack.Screen name="Consents" component={ConsentsScreen} />
      <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
      <Stack.Screen name="Matches" component={MatchesScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="Browse" component={BrowseScreen} />
      <Stack.Screen
        name="TherapistProfile"
        component={TherapistProfileScreen}
      />
      <Stack.Screen name="Intake" component={IntakeScreen} />
      <Stack.Screen name="InformedConsent" component={InformedConsentScreen} />
      <Stack.Screen name="FirstSession" component={FirstSessionScreen} />
      <Stack.Screen name="Tasks" component={TasksScreen} />
      <Stack.Screen name="Task" component={TaskScreen} />
      <Stack.Screen name="TaskAnswer" component={TaskAnswerScreen} />
      {therapyScreens}
    </StackNavigator>
  );
});
