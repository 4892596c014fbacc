/** Stripe's published test cards, by number and by payment method, and how the bank answers each. */
export const TEST_CARDS = {
  accepted: {
    number: '4242424242424242',
    method: 'pm_card_visa',
    label: 'Accepted',
  },
  secure: {
    number: '4000002760003184',
    method: 'pm_card_authenticationRequired',
    label: 'Asks for 3-D Secure',
  },
  declined: {
    number: '4000000000000002',
    method: 'pm_card_visa_chargeDeclined',
    label: 'Declined',
  },
  slowRefund: {
    number: '4000000000007726',
    method: 'pm_card_pendingRefund',
    label: 'Its refund is slow',
  },
  failedRefund: {
    number: '4000000000005126',
    method: 'pm_card_refundFail',
    label: 'Its refund fails later',
  },
};

export type TestCard = keyof typeof TEST_CARDS;

async function post(url: string, fields: Record<string, string>) {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return ((await response.json()) as {status?: string}).status;
}

const intentUrl = (processor: string, clientSecret: string) =>
  `${processor}/v1/payment_intents/${clientSecret.split('_secret_')[0]}`;

/** What a card sheet sends to the processor. It gives the intent's status; `quiet` sends no webhook. */
export const presentCard = (
  processor: string,
  clientSecret: string,
  card: TestCard,
  {quiet = false} = {},
) =>
  post(`${intentUrl(processor, clientSecret)}/confirm`, {
    client_secret: clientSecret,
    'payment_method_data[card][number]': TEST_CARDS[card].number,
    quiet: String(quiet),
  });

/** The cardholder's answer to their bank's 3-D Secure challenge. */
export const answerChallenge = (
  processor: string,
  clientSecret: string,
  approved: boolean,
) =>
  post(`${intentUrl(processor, clientSecret)}/challenge`, {
    client_secret: clientSecret,
    approved: String(approved),
  });
