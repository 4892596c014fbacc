import {Timestamp} from 'firebase-admin/firestore';
import type {Booking} from '../../../domain/booking/booking';
import type {PastHold} from '../../../domain/booking/limits';
import type {Visit} from '../../../domain/call/visits';
import type {ReplyPurpose} from '../../../domain/support/desk/calls';
import type {Search} from '../../../domain/support/desk/lookUp';
import type {Notice} from '../../../domain/notices/notice';
import type {Remedy} from '../../../domain/payments/earnings/remedy';
import type {
  CaseParty,
  PlainOutcome,
} from '../../../domain/support/cases/supportCase';
import type {CredentialDocument} from '../../../domain/verification/documents';
import type {TherapistProfile} from '../../../domain/verification/profile';
import type {
  Report,
  ResolvedReports,
} from '../../../domain/verification/report';
import type {PastDecision} from '../../../domain/verification/review';

/** A decision's reason can hold a person's words, so it is encrypted in the case that its entry names. */
interface CaseDetails {
  caseRead: {caseId: string};
  caseStarted: {caseId: string};
  caseTaken: {caseId: string; fromId: string | null};
  caseGivenBack: {caseId: string};
  caseReplied: {caseId: string; party: CaseParty; purpose: ReplyPurpose};
  caseDecided: {caseId: string} & (
    {outcome: PlainOutcome} | {paymentId: string | null; remedy: Remedy}
  );
}

export type CaseAction = keyof CaseDetails;

/** Each thing that is recorded, with its details. None may hold clinical text. */
interface AuditDetails extends CaseDetails {
  profileDecided: Omit<PastDecision, 'at'>;
  reportsResolved: Omit<ResolvedReports, 'at'>;
  documentRead: {documentId: string; chunk: number};
  verifierGranted: null;
  verifierRemoved: null;
  supportGranted: null;
  supportRemoved: null;
  lookedUp: {by: Search['by'] | 'session'; bookingId: string | null};
  dataExported: {notesUpTo: number};
  accountClosed: null;
  closedOnRequest: null;
  accountRestored: null;
  accountPurged: null;
}

export type AuditAction = keyof AuditDetails;

/** `auditLog/{id}`: who did what to whose account. Entries are only ever added. */
export interface AuditEntry<Done extends AuditAction = AuditAction> {
  action: Done;
  /** A user's id, or `OPERATOR`. */
  actorId: string;
  subjectId: string;
  details: AuditDetails[Done];
  at: number;
}

/** Firestore's TTL policy removes a counter after `expiresAt`. */
export interface CallCount {
  count: number;
  expiresAt: Timestamp;
}

/**
 * `bookingActivity/{patientId}`. Every write that takes some of the patient's
 * time updates it, so two such writes conflict.
 */
export interface BookingActivity {
  revision: number;
  /** The holds taken in the 24 hours up to the latest. */
  holds: PastHold[];
}

/**
 * `checkIns/{bookingId}`, kept apart from the booking so that a check-in fires
 * no trigger. Firestore's TTL policy removes it after `discardAt`.
 */
export interface CheckIns extends Pick<
  Booking,
  'patientId' | 'therapistId' | 'roomName'
> {
  visits: Visit[];
  discardAt: Timestamp;
}

/** The rules read it to tell who may signal, and until when. */
export interface StoredRoom {
  patientId: string;
  therapistId: string;
  closesAt: number;
  /** It has been flooded with signals, and takes no more. */
  full?: true;
}

export type StoredNotice = Notice & {
  /** When its e-mail is next considered, and null once that is settled. */
  mailAt: number | null;
  mailedAt?: number;
  /** When its e-mail was first tried, until it has gone. */
  mailingSince?: number;
};

export interface StoredProfile extends TherapistProfile {
  /** These three are what verifiers look a profile up by. */
  licenseKeys: string[];
  nameKeys: Record<string, true>;
  sortName: string;
  /** True from a new revision until `applyRevision` has finished with it. */
  unsettled: boolean;
  /** Holds `waitingSince` while the account is closed. */
  waitedSince: number;
}

/** `credentialFiles/{ownerId}_{documentId}`, with its encrypted `chunks` beneath. */
export interface CredentialFile {
  ownerId: string;
  document: CredentialDocument;
  chunksReceived: number;
  /** When an unfinished or unused file may be deleted. Null while the profile refers to it. */
  discardAt: number | null;
}

/** `reports/{therapistId}_{patientId}`, while it is open. Only `report` ever reaches a verifier. */
export interface StoredReport {
  patientId: string;
  report: Report;
}
