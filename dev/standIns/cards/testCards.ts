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
  secureInPerson: {
    number: '4000002500003155',
    method: 'pm_card_authenticationRequiredOnSetup',
    label: 'Asks for 3-D Secure, except in automatic charges',
  },
  declinedOnceSaved: {
    number: '4000000000000341',
    method: 'pm_card_chargeCustomerFail',
    label: 'Can be saved, and is then declined',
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

export const isAmong = (number: string, ...cards: TestCard[]) =>
  cards.some(card => TEST_CARDS[card].number === number);

async function post(url: string, fields: Record<string, string>) {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return ((await response.json()) as {status?: string}).status;
}

const intentUrl = (processor: string, clientSecret: string) =>
  `${processor}/v1/${clientSecret.startsWith('seti_') ? 'setup' : 'payment'}_intents/${clientSecret.split('_secret_')[0]}`;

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
