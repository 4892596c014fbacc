import type {AssistantRefusal} from './assistant/refusals';
import type {BookingRefusal} from './booking/refusals';
import type {CalendarRefusal} from './scheduling/calendar/refusals';
import type {CallRefusal} from './call/refusals';
import type {InvitationRefusal} from './patients/refusals';
import type {PlanRefusal} from './plans/refusals';
import type {RightsRefusal} from './privacy/refusals';
import type {SealingRefusal} from './sealing/refusals';
import type {VerificationRefusal} from './verification/refusals';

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
  'signInFailed' | 'roleAlreadyChosen' | 'consentMissing' | 'consentOutdated';

/** Every reason to say no. The app has a translation of each, which `tsc` checks. */
export type RefusalCode =
  | CommonRefusal
  | AccountRefusal
  | AssistantRefusal
  | BookingRefusal
  | CalendarRefusal
  | CallRefusal
  | InvitationRefusal
  | PlanRefusal
  | RightsRefusal
  | SealingRefusal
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
