import {SessionDetailScreen} from '../screens/booking/session/SessionDetailScreen';
import {RecoveryCodeScreen} from '../screens/sealing/keys/RecoveryCodeScreen';
import {ThreadScreen} from '../screens/messages/ThreadScreen';
import {RescheduleScreen} from '../screens/booking/session/RescheduleScreen';
import {NoticesScreen} from '../screens/notices/NoticesScreen';
import {CarePlanScreen} from '../screens/plans/CarePlanScreen';
import {DeleteAccountScreen} from '../screens/privacy/DeleteAccountScreen';
import {ExportDataScreen} from '../screens/privacy/ExportDataScreen';
import {DeviceCheckScreen} from '../screens/call/DeviceCheckScreen';
import {PhotoScreen} from '../screens/sealing/files/PhotoScreen';
import {RoomScreen} from '../screens/call/RoomScreen';
import {OwnCrisisScreen} from '../screens/safety/plan/OwnCrisisScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {WhoSeesWhatScreen} from '../screens/privacy/WhoSeesWhatScreen';
import {ReportProblemScreen} from '../screens/support/cases/ReportProblemScreen';
import {helpScreens} from './helpScreens';
import {Stack} from './navigators';

export const everyonesScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="WhoSeesWhat" component={WhoSeesWhatScreen} />
    <Stack.Screen name="Crisis" component={OwnCrisisScreen} />
  </>
);

/** What a patient and a therapist both have. */
export const therapyScreens = (
  <>
    <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
    <Stack.Screen name="Reschedule" component={RescheduleScreen} />
    <Stack.Screen name="CarePlan" component={CarePlanScreen} />
    <Stack.Screen
      name="Room"
      component={RoomScreen}
      getId={({params}) => params.bookingId}
    />
    <Stack.Screen name="DeviceCheck" component={DeviceCheckScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen
      name="Photo"
      component={PhotoScreen}
      getId={({params}) => params.file.id}
    />
    <Stack.Screen name="Notices" component={NoticesScreen} />
    <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
    <Stack.Screen name="ExportData" component={ExportDataScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
    {helpScreens}
    {everyonesScreens}
  </>
);
