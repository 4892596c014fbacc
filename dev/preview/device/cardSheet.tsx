import {Refusal} from '../../../domain/refusal';
import type {CardSheet} from '../../../src/services/device/cardSheet';
import {
  TEST_CARDS,
  answerChallenge,
  presentCard,
  type TestCard,
} from '../../standIns/cards/testCards';
import {systemDialog} from './systemDialog';

const PROCESSOR = '/stand-ins';

const chooseCard = (action: string) =>
  systemDialog<TestCard>('Card sheet', answer => (
    <form action={form => answer(form.get('card') as TestCard)}>
      <h2>Your card</h2>
      <small>This stands in for the processor’s sheet. No money moves.</small>
      <label>
        Test card
        <select name="card">
          {Object.entries(TEST_CARDS).map(([card, {number, label}]) => (
            <option key={card} value={card}>
              •••• {number.slice(-4)} · {label}
            </option>
          ))}
        </select>
      </label>
      <div className="buttons">
        <button>{action}</button>
        <button type="button" onClick={() => answer(null)}>
          Close
        </button>
      </div>
    </form>
  ));

const askBank = () =>
  systemDialog<boolean>('3-D Secure', answer => (
    <form action={() => answer(true)}>
      <h2>3-D Secure</h2>
      <small>This stands in for the bank’s challenge.</small>
      <div className="buttons">
        <button>Approve</button>
        <button type="button" onClick={() => answer(false)}>
          Fail
        </button>
      </div>
    </form>
  ));

const offline = () => Promise.reject(new Refusal('offline'));

async function challenge(clientSecret: string) {
  const approved = await askBank();
  if (approved !== null) {
    await answerChallenge(PROCESSOR, clientSecret, approved).catch(offline);
  }
  return approved !== null;
}

export const cardSheet: CardSheet = {
  async present({purpose, clientSecret, label}) {
    if (purpose === 'approve') {
      return challenge(clientSecret);
    }
    const card = await chooseCard(label);
    if (!card) {
      return false;
    }
    const status = await presentCard(PROCESSOR, clientSecret, card).catch(
      offline,
    );
    return status !== 'requires_action' || challenge(clientSecret);
  },
};
