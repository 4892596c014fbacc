import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {readFileSync} from 'node:fs';

/** The emulator compiles its default rules for each new project, one at a time, and the app's take a fifth of a second. */
export const DEFAULT_RULES = 'test/support/closed.rules';

/** Puts a project under the app's rules. Without this, it refuses every client. */
export const loadAppRules = projectId =>
  initializeTestEnvironment({
    projectId,
    firestore: {rules: readFileSync('firestore.rules', 'utf8')},
  });
