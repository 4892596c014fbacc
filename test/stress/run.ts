import './quietLogs';

import {parseArgs} from 'node:util';
import {startStack} from '../../dev/stack';
import {runCommand} from '../../dev/stack/lifetime';
import {SetupProblem} from '../../dev/stack/prerequisites';
import {ports} from '../support/environment';
import {judgedIn} from './attendance';
import {WITHOUT_GUARD} from './faults';
import {hasEarned} from './moneyChecks';
import {runStress} from './stress';

const MOST_SHOWN = 20;
const GUARDS = Object.keys(WITHOUT_GUARD);

runCommand(async () => {
  const {seed, operations, without} = parseArgs({
    options: {
      seed: {type: 'string', default: '1'},
      operations: {type: 'string', default: '2000'},
      without: {type: 'string'},
    },
  }).values;
  if (
    ![seed, operations].every(count => /^\d+$/.test(count)) ||
    (without && !GUARDS.includes(without))
  ) {
    throw new SetupProblem(
      `Usage: npm run stress -- [--seed N] [--operations N] [--without ${GUARDS.join('|')}]`,
    );
  }

  await startStack(ports, {preview: 'none'});
  console.log(`Running ${operations} operations from seed ${seed}…`);
  const {outcomes, books, violations} = await runStress({
    seed: Number(seed),
    operations: Number(operations),
    without,
  });

  console.table(outcomes);
  const {bookings, carePlans, intents, refunds, disputes, payouts} = books;
  const countWith = field => bookings.filter(booking => booking[field]).length;
  console.log(
    `Checked ${bookings.length} bookings (${countWith('move')} moved, ${bookings.length - countWith('priceMinor')} free, ${books.payments.filter(one => one.refund && hasEarned(one)).length} given back, ${countWith('plan')} in ${carePlans.length} plans, ${judgedIn(books).length} ended by attendance), ${intents.length} payment intents, ${refunds.length} refunds, ${disputes.length} disputes and ${payouts.length} transfers.`,
  );
  const {cases, decisions} = books;
  const remedied = field => cases.filter(({result}) => result?.[field]).length;
  console.log(
    `Of ${cases.length} cases, ${decisions.length} were decided: ${remedied('refundMinor')} with a refund, ${remedied('coverMinor')} with a covered share and ${remedied('retryRefund')} with a retry.`,
  );
  console.log(
    [
      ...violations.slice(0, MOST_SHOWN),
      `Violations: ${violations.length}`,
    ].join('\n'),
  );
  return violations.length === 0 ? 0 : 1;
});
