import {
  confirmPaymentSheetPayment,
  handleNextAction,
  handleURLCallback,
  initPaymentSheet,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import {Linking} from 'react-native';
import {createCardSheet} from '../../src/native/cardSheet';
import {readSettings} from '../../src/native/settings';

const pay = (purpose = 'pay') =>
  createCardSheet(readSettings()).present({
    clientSecret: 'pi_1_secret',
    purpose,
    label: 'Pagar',
  });
const CANCELED = {error: {code: 'Canceled'}};
const FAILED = {error: {code: 'Failed'}};

test.each([
  ['accepted', {}],
  ['declined', FAILED],
])('a card that is %s leaves the verdict to the server', async (_, outcome) => {
  confirmPaymentSheetPayment.mockResolvedValueOnce(outcome);
  expect(await pay()).toBe(true);
  expect(initPaymentSheet.mock.lastCall).toMatchObject([
    {paymentIntentClientSecret: 'pi_1_secret'},
  ]);
});

test.each([
  ['empty', CANCELED],
  ['with a card typed in', {paymentOption: {label: '4242'}, didCancel: true}],
])('closing the sheet %s charges nothing', async (_, outcome) => {
  presentPaymentSheet.mockResolvedValueOnce(outcome);
  expect(await pay()).toBe(false);
  expect(confirmPaymentSheetPayment).not.toHaveBeenCalled();
});

test('Link is off, so nobody is offered the last person’s card', async () => {
  await pay();
  expect(initPaymentSheet.mock.lastCall[0].link).toEqual({display: 'never'});
});

test("closing the bank's check is not a decline", async () => {
  confirmPaymentSheetPayment.mockResolvedValueOnce(CANCELED);
  expect(await pay()).toBe(false);
});

test.each([
  ['load', initPaymentSheet],
  ['open', presentPaymentSheet],
])(
  'a sheet that cannot %s says that payments are unavailable',
  async (_, step) => {
    step.mockResolvedValueOnce(FAILED);
    await expect(pay()).rejects.toMatchObject({code: 'paymentsUnavailable'});
  },
);

test("a bank's page that returns to the app is handed to Stripe", async () => {
  await pay();
  const [{returnURL}] = initPaymentSheet.mock.lastCall;
  expect(returnURL).toMatch(/^amaina:\/\//);

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  onLink({url: returnURL});
  expect(handleURLCallback).toHaveBeenCalledWith(returnURL);
});

test('saving a card opens the sheet for a setup, and for no payment', async () => {
  expect(await pay('save')).toBe(true);
  const [sheet] = initPaymentSheet.mock.lastCall;
  expect(sheet.setupIntentClientSecret).toBe('pi_1_secret');
  expect(sheet).not.toHaveProperty('paymentIntentClientSecret');
});

test.each([
  ['passes', {}, true],
  ['fails', FAILED, true],
  ['is closed', CANCELED, false],
])(
  'the bank’s check of a saved card %s with no card sheet',
  async (_, outcome, wasAnswered) => {
    handleNextAction.mockResolvedValueOnce(outcome);
    expect(await pay('approve')).toBe(wasAnswered);
    expect(handleNextAction).toHaveBeenCalledWith(
      'pi_1_secret',
      'amaina://stripe-redirect',
    );
    expect(initPaymentSheet).not.toHaveBeenCalled();
  },
);
