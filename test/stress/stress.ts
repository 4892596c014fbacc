import fc from 'fast-check';
import {TEST_CARDS} from '../../dev/standIns/cards/testCards';
import {Refusal} from '../../domain/refusal';
import {DAY, HOUR} from '../../domain/core/time';
import {savePayoutDetails} from '../../functions/src/payments/earnings/payoutDetails';
import {acceptInvitation} from '../../functions/src/record/patients/acceptInvitation';
import {advancePlans} from '../../functions/src/plans/advancePlans';
import {finishTimeOff} from '../../functions/src/plans/settleTimeOff';
import {continuingIn} from '../support/continuing';
import {invite} from '../support/invitations';
import {BANK_ACCOUNT, payingIn} from '../support/paying';
import {createWorld} from '../support/world';
import {endSessions} from './attendance';
import {watchingCaptures} from './captures';
import {CASES} from './cases';
import {readBooks, violationsIn} from './checks';
import {settleEndings} from './endings';
import {WITHOUT_GUARD, runWithFault} from './faults';
import {OPERATIONS, allDay} from './operations';
import {deliverAll, recordEvents} from './triggers';

const AT_ONCE = 8;
const CASE_EVERY = 8;
const PATIENTS = 12;
const PRICES = [
  {priceMinor: 35_000, currency: 'CLP'},
  {priceMinor: 12_000_000, currency: 'COP'},
  {priceMinor: 4599, currency: 'EUR'},
];

const weighted = entries =>
  fc.oneof(
    ...entries.map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );

const anyOf = table =>
  fc.record({
    name: weighted(
      Object.entries(table).map(([name, [weight]]) => [name, weight]),
    ),
    picks: fc.tuple(fc.nat(9999), fc.nat(9999), fc.nat(9999)),
    coin: fc.boolean(),
    card: fc.constantFrom('accepted', 'accepted', ...Object.keys(TEST_CARDS)),
    // A double tap, or a retry that overtakes the request it repeats.
    copies: weighted([
      [1, 3],
      [2, 1],
    ]),
    faultKind: weighted([
      [null, 7],
      ['crash', 2],
      ['lostReply', 1],
    ]),
    faultStep: fc.integer({min: 1, max: 9}),
  });

const draw = (table, seed, numRuns) =>
  fc
    .sample(anyOf(table), {seed, numRuns, unbiased: true})
    .map(operation => ({...operation, act: table[operation.name][1]}));

/** Cases are about what the other operations did, so one follows every few of those. */
function withCases(operations, seed) {
  const cases = draw(CASES, seed, Math.floor(operations.length / CASE_EVERY));
  return operations.flatMap((operation, index) =>
    (index + 1) % CASE_EVERY ? [operation] : [operation, cases.pop()],
  );
}

async function setScene(world) {
  const saveAccount = therapist =>
    world.call(savePayoutDetails, therapist, BANK_ACCOUNT);
  const therapists = await Promise.all(
    PRICES.map(async listing => ({
      ...(await world.therapist({
        listing,
        rules: allDay(false),
        firstMeeting: true,
      })),
      planPrice: {...listing, priceMinor: listing.priceMinor - 1000},
    })),
  );
  const patients = await Promise.all(
    Array.from({length: PATIENTS}, () => world.patient()),
  );
  await Promise.all(therapists.map(saveAccount));
  // A plan needs a thread.
  await Promise.all(
    therapists.flatMap(therapist =>
      patients.map(async patient =>
        world.call(acceptInvitation, patient, {
          code: await invite(world, therapist),
        }),
      ),
    ),
  );
  return {
    therapists,
    patients,
    verifier: await world.account('verifier'),
    agents: [await world.account('support'), await world.account('support')],
    undisturbed: world.context,
    saveAccount,
    visits: new Map(),
    abandonedCaptures: [],
    stoppedCaptures: [],
    autoPaid: [],
    givenBack: [],
    holds: [],
    sessions: [],
    plans: [],
  };
}

/** Time passes, the processor's retries get through, and the jobs run undisturbed. */
async function comeToRest(stage) {
  const {world} = stage;
  const pay = payingIn(world);
  await settleEndings(stage);
  await finishTimeOff.run(world.context);
  world.clock.now += 2 * HOUR;
  await pay.sweep();
  await endSessions(stage);
  world.standIns.cards.finishRefunds();
  world.clock.now += HOUR;
  await pay.sweep();
  await endSessions(stage);
  await advancePlans.run(world.context);
  // Only a webhook tells of what began at the processor, or of a refund that fails after it succeeded. The sweep must manage all the rest alone.
  for (const event of world.standIns.cards.outbox.filter(
    sent => sent.includes('refund.failed') || !sent.includes('paymentId'),
  )) {
    await pay.deliver(event);
  }
  await deliverAll(stage);
}

/**
 * The seed fixes the operations and their faults. How they interleave differs from run
 * to run, except for the first `inTurn`, which run one by one, so that no rival cuts them short.
 */
export async function runStress({seed, operations, inTurn = 0, without}) {
  const world = await createWorld();
  if (without) {
    world.context = WITHOUT_GUARD[without](world.context);
  }
  const events = new Map();
  world.context = recordEvents(world.context, events);
  const scene = {...(await setScene(world)), events, seed};
  const outcomes = {};
  const surprises = [];

  async function perform({name, act, faultKind, faultStep, ...choices}) {
    const fault = faultKind && {kind: faultKind, step: faultStep};
    const watched = watchingCaptures(world, scene);
    const outcome = await runWithFault(watched, fault, context => {
      const faulty = {
        ...world,
        context,
        call: (endpoint, user, input) =>
          endpoint.run(context, user.id, input, {signInProvider: 'google.com'}),
      };
      return act(
        {
          world: faulty,
          pay: payingIn(faulty),
          care: continuingIn(faulty),
          scene,
        },
        choices,
      );
    }).catch(failure => {
      // The emulator can time out all of the transactions that want one document. None of them has written.
      if (/Transaction lock timeout/.test(failure.message)) {
        return 'lockTimeout';
      }
      if (!(failure instanceof Refusal)) {
        surprises.push(`${name} threw ${failure}`);
      }
      return failure.code;
    });
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  }

  const all = draw(OPERATIONS, seed, operations);
  for (const operation of all.slice(0, inTurn)) {
    await perform(operation);
  }
  const queue = withCases(all.slice(inTurn), seed).values();
  await Promise.all(
    Array.from({length: AT_ONCE}, async () => {
      for (const operation of queue) {
        await Promise.all(Array(operation.copies).fill(operation).map(perform));
      }
    }),
  );

  const rest = () =>
    comeToRest({world, scene}).catch(failure =>
      surprises.push(`An undisturbed job threw ${failure}`),
    );
  await rest();
  const atRest = violationsIn(await readBooks(world, scene));
  // Most sessions are still to come, so the books are checked again when they are over.
  world.clock.now += 2 * DAY;
  await rest();
  const books = await readBooks(world, scene);
  await world.close();
  return {
    outcomes,
    books,
    violations: [...new Set([...surprises, ...atRest, ...violationsIn(books)])],
  };
}
