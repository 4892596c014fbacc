import {Firestore} from 'firebase-admin/firestore';
import {HOUR} from '../../domain/core/time';
import {readMarket} from '../../functions/src/account/market';
import {
  countCall,
  DEFAULT_HOURLY_LIMIT,
} from '../../functions/src/core/rateLimit';
import {worldPerTest} from '../support/world';

const world = worldPerTest();
const LIMITED = {name: 'limited', hourlyLimit: 4};

/** Two function instances, which share only the database. */
let instances;
beforeEach(() => {
  const db = new Firestore({projectId: world.context.db.projectId});
  instances = [world.context, {...world.context, db}];
});
afterEach(() => instances[1].db.terminate());

const callOn = index =>
  countCall(instances[index], LIMITED, 'elena').then(
    () => 'served',
    refusal => refusal.message,
  );

async function inTurn(indexes) {
  const outcomes = [];
  for (const index of indexes) {
    outcomes.push(await callOn(index));
  }
  return outcomes;
}

const FOUR_OF_SIX = [
  ...Array(4).fill('served'),
  ...Array(2).fill('tooManyRequests'),
];

test('calls past the limit are refused, and all share one counter', async () => {
  expect(await inTurn([0, 0, 0, 0, 0, 0])).toEqual(FOUR_OF_SIX);
  expect(await world.list('callCounts')).toMatchObject([{count: 6}]);
});

test('calls that move between instances share one limit', async () => {
  expect(await inTurn([0, 1, 1, 0, 1, 0])).toEqual(FOUR_OF_SIX);
});

test('a burst across instances cannot slip under the limit', async () => {
  await inTurn([0, 1]);

  const outcomes = await Promise.all([0, 1, 0, 1, 0, 1, 0, 1].map(callOn));

  expect(
    outcomes.filter(outcome => outcome === 'tooManyRequests').length,
  ).toBeGreaterThanOrEqual(6);
  expect(await world.list('callCounts')).toMatchObject([{count: 10}]);
});

test('a call that states no limit has the default one, until the next hour', async () => {
  const call = () => world.call(readMarket, {id: 'elena'});
  await call();
  const [counter] = await world.context.db
    .collection('callCounts')
    .listDocuments();
  await counter.update({count: DEFAULT_HOURLY_LIMIT - 1});
  await call();

  await counter.update({count: DEFAULT_HOURLY_LIMIT + 1});
  await expect(call()).rejects.toThrow('tooManyRequests');
  world.clock.now += HOUR;
  await expect(call()).resolves.toBeDefined();
});
