import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {
  closeAccount,
  restoreAccount,
} from '../../../functions/src/privacy/closeAccount';
import {readExportPage} from '../../../functions/src/privacy/exportData';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {payingIn} from '../../support/paying';
import {TERMS, savedCardsIn} from '../../support/savedCards';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const SLOT = START + 2 * DAY + 3 * HOUR;
const SAVE = {saveUnder: TERMS};

const world = worldPerTest();
const pay = payingIn(world);
const cards = savedCardsIn(world);
let ana, sara;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
});

test('a card is saved at checkout only if the last try asked for it, and then pays with no sheet', async () => {
  const unticked = await pay.hold(ana, sara, SLOT);
  await pay.start(unticked, SAVE);
  await pay.present(await pay.start(unticked));
  await pay.confirm(unticked);
  expect(cards.atProcessor()).toEqual([]);

  const ticked = await pay.hold(ana, sara, SLOT + HOUR);
  await expect(
    pay.start(ticked, {saveUnder: {...TERMS, version: 0}}),
  ).rejects.toThrow('consentOutdated');
  await pay.present(await pay.start(ticked, SAVE));
  await pay.confirm(ticked);
  const saved = await cards.confirm(ana);
  expect(await cards.of(ana)).toMatchObject({
    card: {brand: 'visa', last4: '4242'},
    consent: {...TERMS, grantedAt: START},
  });

  const oneTap = await pay.hold(ana, sara, SLOT + 2 * HOUR);
  expect(await Promise.all([1, 2].map(() => pay.start(oneTap, saved)))).toEqual(
    [null, null],
  );
  await pay.confirm(oneTap);
  expect(pay.intents().filter(one => one.amount_received)).toHaveLength(3);
});

test('a saved card can meet 3-D Secure or a decline, and pays for nobody else', async () => {
  const secure = await cards.save(ana, 'secure');
  const eva = await world.patient();
  const declined = await cards.save(eva, 'declinedOnceSaved');
  const hers = await pay.hold(eva, sara, SLOT);
  await expect(pay.start(hers, secure)).rejects.toThrow('savedCardChanged');
  await pay.start(hers, declined);
  await expect(pay.confirm(hers)).rejects.toThrow('cardDeclined');

  const hold = await pay.hold(ana, sara, SLOT);
  await pay.start(hold, secure);
  await expect(pay.confirm(hold)).rejects.toThrow('paymentIncomplete');
  await pay.challenge(await pay.start(hold, secure), true);
  await pay.confirm(hold);
  expect((await pay.booking(hold)).status).toBe('confirmed');
});

test('a new card replaces the old one once the bank accepts it, even if the phone never says so', async () => {
  const first = await cards.save(ana);
  expect(await cards.save(ana, 'declined')).toEqual(first);

  await cards.present(ana, 'secure');
  world.clock.now += 5 * MINUTE;
  await pay.sweep();
  expect(cards.atProcessor()).toEqual(['3184']);
  world.clock.now += DAY;
  await pay.sweep();
  expect(await cards.of(ana)).toMatchObject({
    card: {last4: '3184'},
    settleAt: null,
  });
});

test('a card removed in an outage pays nothing from then on, and leaves the processor afterwards', async () => {
  const saved = await cards.save(ana);
  world.standIns.broken.add('cardsDown');
  await cards.remove(ana);
  world.standIns.broken.clear();
  await expect(
    pay.start(await pay.hold(ana, sara, SLOT), saved),
  ).rejects.toThrow('savedCardChanged');

  await pay.sweep();
  await cards.remove(ana);
  expect([cards.atProcessor(), await cards.of(ana)]).toEqual([[], undefined]);
});

test('a card that was deleted at the processor is forgotten when it is tried, and another can be saved', async () => {
  const saved = await cards.save(ana);
  await world.context.cards.deleteCustomer((await cards.of(ana)).customerRef);
  const hold = await pay.hold(ana, sara, SLOT);
  await pay.start(hold, saved);
  await expect(pay.confirm(hold)).rejects.toThrow('cardDeclined');
  expect(await cards.of(ana)).toBeUndefined();

  await cards.save(ana);
  expect(cards.atProcessor()).toEqual(['4242']);
});

test('the export has the card, closing removes it, and neither restoring nor the purge outruns an outage', async () => {
  const close = () => world.call(closeAccount, ana, {forfeited: []});
  const {broken} = world.standIns;
  await cards.save(ana);
  const {documents} = await world.call(readExportPage, ana, {
    source: {section: 'savedCards'},
    after: null,
  });
  expect(documents).toMatchObject([{card: {last4: '4242'}, consent: TERMS}]);
  await close();
  expect(cards.atProcessor()).toEqual([]);

  await world.call(restoreAccount, ana);
  await cards.save(ana);
  broken.add('cardsDown');
  await close();
  await world.call(restoreAccount, ana);
  expect((await cards.of(ana)).card).toBeNull();

  await close();
  world.clock.now += 30 * DAY;
  await expect(purgeAccounts.run(world.context)).rejects.toThrow(
    'paymentsUnavailable',
  );
  broken.clear();
  await purgeAccounts.run(world.context);
  expect([cards.atProcessor(), await cards.of(ana)]).toEqual([[], undefined]);
});
