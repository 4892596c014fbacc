import type Stripe from 'stripe';
import {ProcessorError, newId} from './processor';
import {isAmong} from './testCards';

type Setup = Pick<
  Stripe.SetupIntent,
  'id' | 'object' | 'client_secret' | 'status'
> & {customer: string; card: string};

interface Method {
  id: string;
  /** Null once it is detached. */
  customer: string | null;
  number: string;
}

export interface CustomerBooks {
  customers: Record<string, {id: string; object: 'customer'; deleted?: true}>;
  setups: Record<string, Setup>;
  methods: Method[];
}

function found<Found>(record: Found | undefined): Found {
  if (!record) {
    throw new ProcessorError(404, 'resource_missing');
  }
  return record;
}

/** Customers, their saved cards, and the setup intents that save one with no charge. */
export function createCustomers(state: CustomerBooks) {
  const find = (id: string) => found(state.customers[id]);
  const requireExisting = (id: string) =>
    found(find(id).deleted ? undefined : find(id));
  const attachedTo = (id: string) =>
    state.methods.filter(({customer}) => customer === id);

  function attach(id: string, number: string) {
    const customer = find(id).deleted ? null : id;
    const method = {id: newId('pm'), customer, number};
    state.methods.unshift(method);
    return method;
  }

  /** A card that was detached can never be used again, and the error has no code. */
  function attached(id: string) {
    const method = found(state.methods.find(one => one.id === id));
    if (!method.customer) {
      throw new ProcessorError(400, undefined);
    }
    return method;
  }

  function setupIn(id: string, ...allowed: Setup['status'][]) {
    const setup = found(state.setups[id]);
    if (!allowed.includes(setup.status)) {
      throw new ProcessorError(400, 'setup_intent_unexpected_state');
    }
    return setup;
  }

  function finish(setup: Setup, declineCode: string | false) {
    setup.status = declineCode ? 'requires_payment_method' : 'succeeded';
    if (declineCode) {
      throw new ProcessorError(402, declineCode, 'card_error');
    }
    attach(setup.customer, setup.card);
    return setup;
  }

  return {
    find,
    requireExisting,
    attach,

    create() {
      const id = newId('cus');
      return (state.customers[id] = {id, object: 'customer'});
    },

    delete(id: string) {
      const customer = requireExisting(id);
      attachedTo(id).forEach(method => (method.customer = null));
      return Object.assign(customer, {deleted: true});
    },

    methodsOf: (customer: string) =>
      attachedTo(requireExisting(customer).id).map(({id, number}) => ({
        id,
        object: 'payment_method',
        type: 'card',
        customer,
        card: {
          brand: 'visa',
          last4: number.slice(-4),
          exp_month: 12,
          exp_year: 2034,
        },
      })),

    numberOf(id: string, customer: string | undefined) {
      const method = attached(id);
      if (method.customer !== customer) {
        throw new ProcessorError(400, undefined);
      }
      return method.number;
    },

    detach(id: string) {
      attached(id).customer = null;
      return {id, object: 'payment_method', customer: null};
    },

    openSetup(customer: string) {
      const id = newId('seti');
      return (state.setups[id] = {
        id,
        object: 'setup_intent',
        client_secret: newId(`${id}_secret`),
        status: 'requires_payment_method',
        customer: requireExisting(customer).id,
        card: '',
      });
    },

    confirmSetup(id: string, card: string) {
      const setup = setupIn(id, 'requires_payment_method', 'requires_action');
      setup.card = card;
      return isAmong(card, 'secure', 'secureInPerson')
        ? Object.assign(setup, {status: 'requires_action'})
        : finish(setup, isAmong(card, 'declined') && 'card_declined');
    },

    challengeSetup: (id: string, approved: boolean) =>
      finish(
        setupIn(id, 'requires_action'),
        !approved && 'setup_intent_authentication_failure',
      ),
  };
}
