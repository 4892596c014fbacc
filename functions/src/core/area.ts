import type {IncomingHttpHeaders} from 'node:http';
import type {JobSchedule} from '../../../domain/support/health/jobs';
import type {Context} from './context';
import type {Endpoint} from './endpoint';

/** Scheduled work. It may run twice, or stop halfway. */
export interface Job {
  name: string;
  schedule: JobSchedule;
  /** Counts what is waiting for it now, for Health. Null if nothing ever does. */
  backlog: ((context: Context) => Promise<number>) | null;
  run(context: Context): Promise<void>;
}

/** Each deployed Firestore trigger, with the collection that fires it. */
export const TRIGGER_PATHS = {
  onBookingWrite: 'bookings',
  onPaymentWrite: 'payments',
  onPayoutWrite: 'payouts',
  onPlanWrite: 'carePlans',
  onCaseWrite: 'supportCases',
  onAuditEntry: 'auditLog',
  onAvailabilityWrite: 'availability',
  onEmergencyDetailsWrite: 'emergencyDetails',
  onMoodSummaryWrite: 'moodSummaries',
  onThreadActivity: 'threads/{threadId}/{part}',
} as const;

/**
 * Runs after a document is written. Events arrive at least once and in any
 * order, so a trigger gets only the id and reads the current state.
 */
export interface Trigger {
  collection: (typeof TRIGGER_PATHS)[keyof typeof TRIGGER_PATHS];
  /** `params` holds the other wildcards of a subcollection's path. */
  run(
    context: Context,
    id: string,
    params?: Record<string, string>,
  ): Promise<void>;
}

/** A request from an outside service. A refusal answers 400, any other failure 500. */
export interface Webhook {
  name: string;
  run(
    context: Context,
    request: {rawBody: Buffer; headers: IncomingHttpHeaders},
  ): Promise<void>;
}

/** Run by the operator with `npm run operator`. It returns what to print, and throws what went wrong. */
export interface Command {
  name: string;
  /** Its arguments, as the help shows them. */
  usage: string;
  run(context: Context, args: string[]): Promise<string>;
}

/** What one area deploys. */
export interface Area {
  endpoints?: Endpoint[];
  jobs?: Job[];
  triggers?: Trigger[];
  webhooks?: Webhook[];
  commands?: Command[];
}
