import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {i18n} from '../../src/i18n';
import {Receipt} from '../../src/screens/payments/Receipt';

jest.mock('../../src/hooks/useFormat', () => ({
  useFormat: () => ({money: String, date: String}),
}));
jest.mock('../../src/screens/payments/InsurerReceipt', () => ({}));

test('a failed refund names only the part that has not arrived', () => {
  render(
    <Receipt
      payment={{
        amountMinor: 120,
        returnedMinor: 30,
        refund: {status: 'failed', attempt: 2, upToMinor: 50},
      }}
    />,
    {wrapper: NavigationContainer},
  );

  expect(
    screen.getByText(i18n.t('payments.refunds.refundFailed', {amount: '20'})),
  ).toBeTruthy();
});
