import {setTimeout as pause} from 'node:timers/promises';
import {MINUTE} from '../../domain/core/time';
import type {Command} from '../../functions/src/core/area';
import type {Context} from '../../functions/src/core/context';
import {factsOf} from '../../functions/src/core/log';
import {Fault, type Check} from './check';
import {auth, firestore, serverKey} from './firebase';
import {payoutDelay} from './payouts';
import {currencies, processor, savedCards, webhook} from './processor';
import {exchangeRates} from './rates';
import {relay} from './relay';
import {calendar, mail, model} from './services';

const CHECKS = [
  firestore,
  auth,
  serverKey,
  processor,
  currencies,
  savedCards,
  webhook,
  payoutDelay,
  mail,
  calendar,
  model,
  relay,
  exchangeRates,
];

/** No check sends a user's words, so a service's own message is safe to show. */
function describe(failure: unknown): string {
  const facts = Object.entries(factsOf(failure))
    .filter(([fact, value]) => fact !== 'name' && value !== undefined)
    .map(fact => fact.join(' '));
  const {message} = Object(failure);
  return facts.length > 0 ? `${message} (${facts.join(', ')})` : message;
}

async function examine(context: Context, {name, remedy, run}: Check) {
  const finished = new AbortController();
  const silence = pause(MINUTE, null, {signal: finished.signal}).then(() =>
    Promise.reject(new Error('No answer came in a minute.')),
  );
  try {
    const seen = await Promise.race([run(context), silence]);
    return {works: true, text: `✓ ${name}: ${seen}`};
  } catch (failure) {
    const advice = failure instanceof Fault ? failure.remedy : remedy;
    return {
      works: false,
      text: `✗ ${name}: ${describe(failure)}\n  → ${advice}`,
    };
  } finally {
    finished.abort();
  }
}

/** It stores nothing and moves no money. Its one trace is a mail to the operator. */
export const doctor: Command = {
  name: 'doctor',
  usage: '',
  async run(context) {
    const results = await Promise.all(
      CHECKS.map(check => examine(context, check)),
    );
    const report = results.map(({text}) => text).join('\n');
    if (results.some(({works}) => !works)) {
      throw new Error(report);
    }
    return report;
  },
};
