import type {JobState} from '../../../../domain/support/health/jobs';
import type {TroubleKind} from '../../../../domain/support/health/troubles';
import type {Tone} from '../../../context/ThemeContext';

/** Red is for what is broken, and amber for what is only late. */
export const HEALTH_TONES: Record<JobState | TroubleKind, Tone> = {
  working: 'success',
  awaited: 'neutral',
  retrying: 'warning',
  failing: 'danger',
  stopped: 'danger',
  neverRan: 'danger',
  mail: 'danger',
  refunds: 'danger',
  cases: 'warning',
  applicants: 'warning',
  rates: 'warning',
};
