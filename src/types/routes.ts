import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {WantedSlot} from '../../domain/booking/checkout';
import type {SealedFile} from '../../domain/core/files/file';
import type {Mood} from '../../domain/journal/entry';
import type {Listing} from '../../domain/directory/listing';
import type {QuestionReason} from '../../domain/support/cases/supportCase';

export type TabRoutes = {
  Home: undefined;
  Messages: undefined;
  Journal: undefined;
  Assistant: undefined;
  Dashboard: undefined;
  Agenda: undefined;
  Patients: undefined;
  Desk: undefined;
  LookUp: undefined;
  Health: undefined;
};

/** Every screen that opens over the tabs. Each role's navigator registers its own share. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Opening: undefined;
  Welcome: undefined;
  EmailSignIn: undefined;
  SignInToBook: undefined;
  ChooseRole: undefined;
  Crisis: undefined;
  Breathing: undefined;
  Grounding: undefined;
  Notices: undefined;

  Questionnaire: undefined;
  Matches: {searchId: string} | undefined;
  Browse: undefined;
  TherapistProfile: {therapistId: string};
  Invitation: {link: string};
  Invitations: undefined;

  Checkout: WantedSlot;
  SessionDetail: {bookingId: string};
  Reschedule: {bookingId: string};
  CarePlan: {planId: string};
  CarePlans: undefined;
  /** `continues` names the plan whose hour it carries on. */
  ProposePlan: {patientId: string; continues?: string};
  OfferSession: {patientId: string};
  /** `from` is the date that the Agenda was showing. */
  TimeOff: {from: string};
  Payments: undefined;
  Earnings: undefined;
  PayoutAccount: undefined;

  Room: {bookingId: string};
  DeviceCheck: {bookingId: string};
  FirstSession: {bookingId: string};

  ProfileEditor: undefined;
  SentProfile: undefined;
  ProfilePreview: {draft: Listing} | undefined;
  Queue: undefined;
  Review: {therapistId: string};
  DeskCase: {caseId: string};
  DeskSession: {bookingId: string};

  /** `topic` comes first, unfolded. */
  Help: {topic: QuestionReason} | undefined;
  /** `followsId` names the closed case that it carries on. */
  AskTeam: {followsId?: string} | undefined;
  ReportProblem: {bookingId: string};
  Cases: undefined;
  Case: {caseId: string};

  ExportData: undefined;
  DeleteAccount: undefined;
  ClosedAccount: undefined;

  Availability: undefined;
  PatientDetail: {
    patientId: string;
    tab?: 'summary' | 'record' | 'tasks' | 'sessions';
  };
  PatientDocuments: {patientId: string};
  RecordEntry: {patientId: string; entryId: string};
  UnsignedSessions: undefined;
  NoteTemplates: undefined;
  NoteTemplate: {itemId?: string; draftId?: string};

  Intake: {threadId: string};
  InformedConsent: {threadId: string};
  TakeIntake: {threadId: string};
  IntakeOffer: undefined;

  Tasks: {threadId: string};
  Task: {threadId: string; taskId: string};
  TaskAnswer: {threadId: string; answerId: string};
  /** With a `taskId`, it changes that task. */
  AssignTask: {threadId: string; taskId?: string};
  TaskLibrary: undefined;
  LibraryItem: {itemId?: string; draftId?: string};

  Settings: undefined;
  WhoSeesWhat: undefined;
  Consents: undefined;

  RecoveryCode: undefined;
  EntryEditor: {entryId?: string; mood?: Mood; draftId?: string};
  Thread: {threadId: string};
  Photo: {file: SealedFile};
  SafetyPlan: {draftId?: string} | undefined;
  Sharing: {threadId: string};
  EmergencyDetails: {threadId: string; draftId?: string};
  NoteEditor: {
    patientId: string;
    bookingId?: string;
    noteId?: string;
    draftId?: string;
  };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
