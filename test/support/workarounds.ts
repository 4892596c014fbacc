import {SECOND} from '../../domain/core/time';

/** The faults of the Firestore emulator that tests work around. `npm run test:emulator` tries to reproduce each. */
export const EMULATOR_FAULTS = {
  deadListeners:
    'It runs the queries of a closed page’s listeners at every commit',
  missedCommit: 'A listener that starts during a commit is never told of it',
  lateDocument:
    'A snapshot overtakes a new document, which the SDK then drops as outdated',
};

/** When listeners are renewed: far later than a step takes, and well within what a test waits for one. */
export const STALLED_AFTER = 12 * SECOND;

const switchedOff = process.env.AMAINA_NO_WORKAROUND?.match(/[^,\s]+/g) ?? [];

if (switchedOff.some(name => !(name in EMULATOR_FAULTS))) {
  throw new Error(
    `AMAINA_NO_WORKAROUND takes any of: ${Object.keys(EMULATOR_FAULTS)}`,
  );
}

export const worksAround = fault => !switchedOff.includes(fault);
