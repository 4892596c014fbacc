import {
  CardActionError,
  PaymentSheet,
  PaymentSheetError,
  confirmPaymentSheetPayment,
  handleNextAction,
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

const RETURN_URL = 'amaina://stripe-redirect';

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
    async present({purpose, clientSecret, label}) {
      await initStripe({publishableKey: STRIPE_PUBLISHABLE_KEY});
      if (purpose === 'approve') {
        const {error} = await handleNextAction(clientSecret, RETURN_URL);
        return error?.code !== CardActionError.Canceled;
      }
      const prepared = await initPaymentSheet({
        ...(purpose === 'save'
          ? {setupIntentClientSecret: clientSecret}
          : {paymentIntentClientSecret: clientSecret}),
        merchantDisplayName: 'Amaina',
        primaryButtonLabel: label,
        returnURL: RETURN_URL,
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
