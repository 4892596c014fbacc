import {
  PaymentSheet,
  PaymentSheetError,
  confirmPaymentSheetPayment,
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import {Linking} from 'react-native';
import {Refusal} from '../../domain/refusal';
import {darkTheme, lightTheme} from '../context/theme';
import type {CardSheet} from '../services/device/cardSheet';
import type {Settings} from './settings';

const appearance = {
  shapes: {borderRadius: lightTheme.radius.control},
  colors: {
    light: {primary: lightTheme.colors.primary},
    dark: {primary: darkTheme.colors.primary},
  },
};

export function createCardSheet({STRIPE_PUBLISHABLE_KEY}: Settings): CardSheet {
  // On iOS, this closes the web page on which some banks check a payment.
  Linking.addEventListener('url', ({url}) => handleURLCallback(url));

  return {
    async present({clientSecret, payLabel}) {
      await initStripe({publishableKey: STRIPE_PUBLISHABLE_KEY});
      const prepared = await initPaymentSheet({
        paymentIntentClientSecret: clientSecret,
        merchantDisplayName: 'Amaina',
        primaryButtonLabel: payLabel,
        returnURL: 'amaina://stripe-redirect',
        appearance,
        // Link outlives a sign-out, and would offer the last person's card.
        link: {display: PaymentSheet.LinkDisplay.NEVER},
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
  };
}
