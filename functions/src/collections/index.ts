import type {PublishedKeys} from '../../../domain/sealing/keys';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import type {Consents} from '../../../domain/account/consent';
import type {User} from '../../../domain/account/user';
import type {Booking} from '../../../domain/booking/booking';
import type {Hold} from '../../../domain/booking/checkout';
import type {Role} from '../../../domain/core/role';
import type {Listing} from '../../../domain/directory/listing';
import type {SavedMatches} from '../../../domain/directory/matching/matches';
import type {QuestionnaireResponse} from '../../../domain/directory/matching/questionnaire';
import type {Rates} from '../../../domain/directory/rates';
import type {JobRuns} from '../../../domain/support/health/jobs';
import type {SignUps, Week} from '../../../domain/support/health/weeks';
import type {StoredFile} from '../../../domain/core/files/chunks';
import type {ReadMarker} from '../../../domain/messages/reading';
import type {Thread} from '../../../domain/messages/thread';
import type {NoticePreferences} from '../../../domain/notices/preferences';
import type {Invitation} from '../../../domain/record/patients/invitation';
import type {MonthEarnings} from '../../../domain/payments/earnings/ledger';
import type {Payout} from '../../../domain/payments/earnings/payout';
import type {PatientPayment, Payment} from '../../../domain/payments/payment';
import type {SavedCard} from '../../../domain/payments/savedCard';
import type {CarePlan} from '../../../domain/plans/plan';
import type {CollectionName} from '../../../domain/privacy/inventory';
import type {Scale} from '../../../domain/record/scales/scale';
import type {Availability} from '../../../domain/scheduling/availability';
import type {CalendarLink} from '../../../domain/scheduling/calendar/link';
import type {
  Schedule,
  TakenInterval,
} from '../../../domain/scheduling/schedule';
import type {WaitingEntry} from '../../../domain/scheduling/waitingList';
import type {CaseMessage} from '../../../domain/support/cases/caseMessage';
import type {SupportCase} from '../../../domain/support/cases/supportCase';
import type {
  AuditEntry,
  BookingActivity,
  CallCount,
  CheckIns,
  CredentialFile,
  StoredRoom,
  StoredNotice,
  StoredProfile,
  StoredReport,
} from './documents';

type AnyParent = Firestore | DocumentReference;

/** An untyped handle, for code that works through a list of names. */
export const collectionNamed = (
  parent: AnyParent,
  name: CollectionName,
): CollectionReference => parent.collection(name);

/**
 * Gives a collection its type. The name must be in the privacy inventory, so
 * none is left out of the export or the purge.
 */
const defineCollection =
  <Shape extends object, Parent extends AnyParent = Firestore>(
    name: CollectionName,
  ) =>
  (parent: Parent) =>
    collectionNamed(parent, name) as CollectionReference<Shape, Shape>;

// Account

export const users = defineCollection<User>('users');

export const consents = defineCollection<Consents>('consents');

/** `signInCodes/{digest of an address}`: its last hour's codes. Firestore's TTL policy removes it after `discardAt`. */
export const signInCodes = defineCollection<{
  codes: {digest: string; sentAt: number; triesLeft: number}[];
  discardAt: Timestamp;
}>('signInCodes');

// Files

export const files = defineCollection<StoredFile>('files');

export const fileChunksIn = defineCollection<
  {sealed: string},
  DocumentReference<StoredFile>
>('fileChunks');

// Directory

export const listings = defineCollection<Listing>('therapistListings');

/** `directory/{shard}`: packed rows by therapist id. Firestore bills by the document, whatever its size. */
export const directoryShards =
  defineCollection<Record<string, string>>('directory');

export const questionnaireResponses = defineCollection<QuestionnaireResponse>(
  'questionnaireResponses',
);

export const savedMatches = defineCollection<SavedMatches>('matches');

export const rateTables = defineCollection<Rates>('rates');

// Scales

/** `scales/{scaleId}_{language}` */
export const scales = defineCollection<Scale>('scales');

// Scheduling

export const availabilities = defineCollection<Availability>('availability');

export const schedules = defineCollection<Schedule>('schedules');

/** `holds/{therapistId}_{startAt}` exists for as long as the schedule lists that interval with an expiry. */
export const holds = defineCollection<TakenInterval>('holds');

export const bookingActivity =
  defineCollection<BookingActivity>('bookingActivity');

export const waitingList = defineCollection<WaitingEntry>('waitingList');

export const calendarLinks = defineCollection<CalendarLink>('calendarLinks');

/** After a disconnection only the calendar's id is left, so that connecting again makes no second calendar. */
export const calendarTokens = defineCollection<{
  encrypted?: Buffer;
  formerCalendarId?: string | null;
}>('calendarTokens');

// Booking, plans and call

export const bookings = defineCollection<Booking>('bookings');

export const carePlans = defineCollection<CarePlan>('carePlans');

export const checkIns = defineCollection<CheckIns>('checkIns');

export const rooms = defineCollection<StoredRoom>('rooms');

export const signalsIn = defineCollection<
  object,
  DocumentReference<StoredRoom>
>('signals');

// Payments

export const payments = defineCollection<Payment>('payments');

export const patientPayments =
  defineCollection<PatientPayment>('patientPayments');

export const checkouts = defineCollection<Hold>('checkouts');

export const savedCards = defineCollection<SavedCard>('savedCards');

/** `receiptSeries/{year}` */
export const receiptSeries = defineCollection<{last: number}>('receiptSeries');

export const earnings = defineCollection<MonthEarnings>('earnings');

export const payouts = defineCollection<Payout>('payouts');

/** `payoutBatches/{name}`. A closed batch takes no more transfers. */
export const payoutBatches = defineCollection<{
  transfers: number;
  closed: boolean;
}>('payoutBatches');

/** `payoutDetails/{therapistId}` */
export const payoutDetails = defineCollection<{
  encryptedAccount: string;
  bounced: boolean;
}>('payoutDetails');

// Messages, patients and safety

export const publicKeys = defineCollection<PublishedKeys>('publicKeys');
export const threads = defineCollection<Thread>('threads');

export const messagesIn = defineCollection<
  {senderId: string; sentAt: Timestamp},
  DocumentReference<Thread>
>('messages');

export const tasksIn = defineCollection<
  {sentAt: Timestamp},
  DocumentReference<Thread>
>('tasks');

export const readMarkersIn = defineCollection<
  ReadMarker,
  DocumentReference<Thread>
>('readMarkers');

/** Sealed, so the server sees only that one exists. */
export const moodSummaries = defineCollection<object>('moodSummaries');

/** Firestore's TTL policy removes an invitation after `discardAt`. */
export const invitations = defineCollection<
  Invitation & {discardAt: Timestamp}
>('invitations');

// Notices

export const notifications = defineCollection<StoredNotice>('notifications');

export const noticePreferences =
  defineCollection<Partial<NoticePreferences>>('noticePreferences');

// Verification

export const profiles =
  defineCollection<Partial<StoredProfile>>('therapistProfiles');

export const credentialFiles =
  defineCollection<CredentialFile>('credentialFiles');

export const chunksIn = defineCollection<
  {encrypted: Buffer},
  DocumentReference<CredentialFile>
>('chunks');

export const reports = defineCollection<StoredReport>('reports');

// Support

/** A case is `announced` once the operator has been mailed about it. A purge removes its texts. */
export type StoredCase = SupportCase & {
  encryptedText?: Buffer;
  encryptedNote?: Buffer;
  announced: boolean;
};

export const supportCases = defineCollection<StoredCase>('supportCases');

export const caseMessages = defineCollection<
  CaseMessage & {encryptedText: Buffer}
>('caseMessages');

// Health

export const jobRuns = defineCollection<JobRuns>('jobRuns');

/** `operatorMail/alerts` has the troubles that the operator has been told of, and `operatorMail/summary` the last summary's date. */
export const operatorMail = defineCollection<{
  troubles?: string[];
  date?: string;
}>('operatorMail');

/** `weeklyTotals/{week}`. A count leaves its `countId`, which a change to one of the week's payments takes away. */
export const weeklyTotals = defineCollection<
  Week & {stale: boolean; countId: string | null}
>('weeklyTotals');

/** `purgedSignUps/{week}`: how many of that week's accounts have been purged. */
export const purgedSignUps =
  defineCollection<Partial<SignUps>>('purgedSignUps');

// Privacy

/**
 * `accountChanges/{userId}` marks a closure or restoration that
 * `applyAccountChanges` has yet to finish.
 */
export const accountChanges = defineCollection<{at: number}>('accountChanges');

/** `creditors/{userId}`: how to reach someone who was purged while money was still theirs. */
export const creditors = defineCollection<{
  role: Role;
  encryptedContact: Buffer;
}>('creditors');

/** `purgedAccounts/{userId}` is empty. It tells a phone, which can no longer sign in, to erase its copy. */
export const purgedAccounts = defineCollection<object>('purgedAccounts');

// Core

export const auditLog = defineCollection<AuditEntry>('auditLog');

export const callCounts = defineCollection<CallCount>('callCounts');

/** `jobCursors/{job}`: the id that a scan has reached, or when a job last did all its work. */
export const jobCursors = defineCollection<{
  after?: string;
  /** A document failed in a scan that was then cut short. */
  failed?: boolean;
  succeededAt?: number;
}>('jobCursors');

/** `migrations/{name}` exists once that migration has run to its end. */
export const finishedMigrations = defineCollection<{at: number}>('migrations');

/** `keyProofs/deployed` is an empty text, encrypted by the deployed server. */
export const keyProofs = defineCollection<{encrypted: Buffer}>('keyProofs');
