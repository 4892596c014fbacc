import {HOUR} from '../../../domain/core/time';
import {
  browseAsVisitor,
  readListingAsVisitor,
} from '../../../functions/src/directory/browseTherapists';
import {withdrawListing} from '../../../functions/src/directory/rows';
import {
  listSlots,
  listSlotsAsVisitor,
} from '../../../functions/src/scheduling/slots/listSlots';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const SARA = {therapistId: 'sara'};
const visit = (endpoint, input, network = '203.0.113.7') =>
  world.call(endpoint, null, input, {network});

beforeEach(() => world.therapist({id: 'sara', firstMeeting: true}));

test('a visitor sees what a new patient does, and nothing of an unlisted therapist', async () => {
  const listing = await world.read('therapistListings/sara');
  expect(
    (await visit(browseAsVisitor, {currency: 'MXN', budget: 2})).offers,
  ).toMatchObject([{listing}]);
  expect(await visit(readListingAsVisitor, SARA)).toEqual(listing);
  expect(await visit(listSlotsAsVisitor, SARA)).toEqual(
    await world.call(listSlots, await world.patient(), SARA),
  );

  await withdrawListing(world.context, 'sara');
  expect(await visit(readListingAsVisitor, SARA)).toBeNull();
  await expect(visit(listSlotsAsVisitor, SARA)).rejects.toThrow(
    'therapistUnavailable',
  );
});

test.each([
  [browseAsVisitor, {currency: 'MXN'}],
  [readListingAsVisitor, SARA],
  [listSlotsAsVisitor, SARA],
])(
  'a network past its limit is refused until the next hour, and no other is: %#',
  async (endpoint, input) => {
    await visit(endpoint, input);
    const [counter] = await world.context.db
      .collection('callCounts')
      .listDocuments();
    await counter.update({count: endpoint.call.hourlyLimit});

    await expect(visit(endpoint, input)).rejects.toThrow('tooManyRequests');
    await visit(endpoint, input, '203.0.113.8');
    world.clock.now += HOUR;
    await visit(endpoint, input);
  },
);
