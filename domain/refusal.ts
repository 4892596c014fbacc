import type {CheckoutFailure} from './booking/checkout';
import type {LimitRefusal} from './booking/limits';
import type {CallRefusal} from './call/room';
import type {MarketRefusal} from './core/market';
import type {FileFault} from './core/files/prepare';

type AssistantRefusal = 'assistantUnavailable';

type BookingRefusal =
  | CheckoutFailure
  | LimitRefusal
  | 'hoursAreOpen'
  | 'firstMeetingNotOffered'
  | 'notTakingNewPatients'
  | 'cardNotSaved'
  | 'savedCardChanged'
  | 'paymentChanged'
  | 'paymentIncomplete'
  | 'paymentInProgress'
  | 'paymentRefunded'
  | 'paymentsUnavailable'
  | 'refundChanged'
  | 'sessionChanged'
  | 'tooLateToCancel'
  | 'tooLateToMove'
  | 'tooSoon';

type CalendarRefusal =
  'calendarNotGranted' | 'calendarScopesMissing' | 'calendarUnreachable';

type FileRefusal = FileFault | 'fileGone';

type InvitationRefusal =
  | 'invitationUnknown'
  | 'invitationExpired'
  | 'invitationUsed'
  | 'invitationWithdrawn'
  | 'tooManyInvitations'
  | 'profileNotListed';

type PlanRefusal =
  | 'planAlreadySent'
  | 'planClosed'
  | 'planHourGone'
  | 'planHourPaid'
  | 'planHourTooFar'
  | 'planHoursChanged'
  | 'planNeedsThread'
  | 'planNotActive'
  | 'planPatientArchived'
  | 'planPriceChanged'
  | 'timeOffChanged'
  | 'tooMuchTimeOff'
  | 'tooManyPlanProposals'
  | 'tooManyPlans';

type PrivacyRefusal =
  | 'exportNeeded'
  | 'payoutAccountNeeded'
  | 'closingTermsChanged'
  | 'tooLateToRestore';

type RecordRefusal = 'recordIncomplete';

type SealingRefusal =
  'keyMissing' | 'peerKeyMissing' | 'codeNotYours' | 'deviceStorageFailed';

type DeskRefusal = 'caseTaken' | 'caseChanged';

type SupportRefusal =
  | 'caseClosed'
  | 'caseFull'
  | 'tooManyCases'
  | 'tooManyVisitors'
  | 'tooLateToReport'
  | 'reportedTooOften';

type VerificationRefusal =
  | 'documentType'
  | 'documentTooLarge'
  | 'documentUnreadable'
  | 'tooManyDocuments'
  | 'documentsMissing'
  | 'uploadBroken'
  | 'noDocumentViewer'
  | 'photoUnusable'
  | 'photosDenied'
  | 'alreadyReported'
  | 'revisionChanged';

type CommonRefusal =
  | 'signedOut'
  | 'notAllowed'
  | 'accountClosed'
  | 'suspended'
  | 'invalidInput'
  | 'tooManyRequests'
  | 'notFound'
  | 'therapistUnavailable'
  | 'offline'
  | 'unexpected';

type AccountRefusal =
  | 'signInFailed'
  | 'signInNeedsCode'
  | 'signInCodeWrong'
  | 'signInCodeSpent'
  | 'signInCodeNotSent'
  | 'tooManySignInCodes'
  | 'staffUseGoogle'
  | 'roleAlreadyChosen'
  | 'consentMissing'
  | 'consentOutdated';

/** Every reason to say no. The app has a translation of each, which `tsc` checks. */
export type RefusalCode =
  | CommonRefusal
  | AccountRefusal
  | AssistantRefusal
  | BookingRefusal
  | CalendarRefusal
  | CallRefusal
  | FileRefusal
  | DeskRefusal
  | InvitationRefusal
  | MarketRefusal
  | PlanRefusal
  | PrivacyRefusal
  | RecordRefusal
  | SealingRefusal
  | SupportRefusal
  | VerificationRefusal;

/** An expected no. It carries a code and never any of the user's text. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
  }
}
