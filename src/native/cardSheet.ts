import {
  PaymentSheetError,
  confirmPaymentSheetPayment,
  initPaymentSheet,
  initStripe,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import {Refusal} from '../../domain/refusal';
import {darkTheme, lightTheme} from '../context/theme';
import type {CardSheet} from '../services/payments';
import type {Settings} from './settings';

const appearance = {
  shapes: {borderRadius: lightTheme.radius.control},
  colors: {
    light: {primary: lightTheme.colors.primary},
    dark: {primary: darkTheme.colors.primary},
  },
};

export const createCardSheet = ({
  STRIPE_PUBLISHABLE_KEY,
}: Settings): CardSheet => ({
  async present({clientSecret, payLabel}) {
    await initStripe({publishableKey: STRIPE_PUBLISHABLE_KEY});
    const prepared = await initPaymentSheet({
      paymentIntentClientSecret: clientSecret,
      merchantDisplayName: 'Amaina',
      primaryButtonLabel: payLabel,
      appearance,
      // The one-step sheet stays open after a decline, when the hold is already released.
      customFlow: true,
    });
    if (prepared.error) {
      throw new Refusal('paymentsUnavailable');
    }

    const {error, didCancel} = await presentPaymentSheet();
    if (didCancel || error?.code === PaymentSheetError.Canceled) {
      return false;
    }
    if (error) {
      throw new Refusal('paymentsUnavailable');
    }
    const confirmed = await confirmPaymentSheetPayment();
    return confirmed.error?.code !== PaymentSheetError.Canceled;
  },
});
