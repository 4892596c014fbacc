import {MOST_WAIT_DAYS, type TroubleKind} from './troubles';

/** Each trouble and what to do about it. The operator's mail and the English screen share these words. */
export const ADVICE: Record<TroubleKind, {title: string; remedy: string}> = {
  failing: {
    title: 'A job keeps failing',
    remedy:
      'Find its name in Cloud Logging. The runbook says what each error means.',
  },
  stopped: {
    title: 'A job has stopped',
    remedy:
      'Check in Cloud Scheduler that it is not paused, and that billing is active.',
  },
  neverRan: {
    title: 'A job has never run',
    remedy: 'Deploy the functions again, and look for it in Cloud Scheduler.',
  },
  mail: {
    title: 'Mail is not going out',
    remedy:
      'Sign-in codes may be failing too. Run “doctor”, and check the sender’s quota.',
  },
  refunds: {
    title: 'A refund has failed',
    remedy:
      'Someone is still owed their money. Retry it from its case. If it has none, run “failed-refunds”.',
  },
  cases: {
    title: `A case has been open for over ${MOST_WAIT_DAYS} days`,
    remedy: 'Answer or decide it. It may be holding a therapist’s pay.',
  },
  applicants: {
    title: `An applicant has waited over ${MOST_WAIT_DAYS} days`,
    remedy: 'Ask a verifier to review the queue.',
  },
  rates: {
    title: 'The exchange rates need updating',
    remedy:
      'Run “set-rates”, so that patients go on seeing prices in their own currency.',
  },
};
