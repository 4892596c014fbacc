import {writeSealed} from '../../../dev/samples/sealed';
import {messagesOf} from '../../../domain/sealing/lists';
import {openLastMessage} from '../../../src/services/messages/lastMessage';
import {openMessageSearch} from '../../../src/services/messages/messageSearch';
import {threadsOf} from '../../../src/services/messages/threads';
import {setAccessRevoked} from '../../../src/services/verification/suspension';
import {eventually, phonesIn} from '../../support/nodePhone';
import {patientWhoSaid} from '../../support/safety';
import {startSyncing} from '../../support/syncing';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);
let sara, phone, thread, list;

/** Her phone has fetched a thread of one old message and then these, and starts again offline. */
async function syncThreadOf(texts) {
  sara = await world.therapist();
  const ana = await patientWhoSaid(world, sara, {texts});
  list = messagesOf({patientId: ana.id, therapistId: sara.id}, sara.id);
  await writeSealed(world.context.db, sara.id, list, {text: 'Primer día'}, 1);
  phone = await startSyncing(newPhone(), sara);
  await eventually(() => expect(phone.contents()).toContain('/pulled/'));
  await startSyncing(phone, sara, {offline: true});
  await eventually(() => {
    [thread] = threadsOf(phone.vault, 'therapist').state.get().items;
  });
}

async function search(words, finder = openMessageSearch(phone.vault)) {
  await finder.find(words, [thread]);
  const {found, ...coverage} = finder.state.get();
  return {texts: found.map(({message}) => message.content.text), ...coverage};
}

test('the last message and a search open offline, and are gone once she is suspended', async () => {
  await syncThreadOf(['Soñé con mi PAPÁ', 'Hoy mejor']);
  const last = openLastMessage(phone.vault, list);
  last.start();
  await eventually(() =>
    expect(last.state.get().content).toEqual({text: 'Hoy mejor'}),
  );
  await phone.vault.queue.add({
    list,
    at: Date.now(),
    content: {text: '¿Y tu papá?'},
  });
  const finder = openMessageSearch(phone.vault);
  expect(await search('papa', finder)).toMatchObject({
    texts: ['¿Y tu papá?', 'Soñé con mi PAPÁ'],
    isDone: true,
    isPartial: false,
    locked: 0,
  });
  expect((await search('papa sone', finder)).texts).toHaveLength(1);
  // The thread tells of a message that has yet to be fetched.
  thread = {...thread, lastMessageAt: thread.lastMessageAt + 1};
  expect((await search('papa', finder)).isPartial).toBe(true);

  await setAccessRevoked(phone.services, true);
  await eventually(() => {
    expect(last.state.get()).toBeNull();
    expect(finder.state.get().found).toEqual([]);
  });
});

test('a search says when the phone lacks older messages, or cannot open some', async () => {
  await syncThreadOf(Array.from({length: 55}, (_, n) => `Día ${n}.`));
  const {copy} = phone.vault.feedOf(list);
  const [newest] = (await copy.read('all', 1)).items;
  await copy.writer().put([{...newest, sealed: '1.00.AAAA'}]);

  const {texts, ...coverage} = await search('dia');
  expect(texts[0]).toBe('Día 53.');
  expect(texts).not.toContain('Primer día');
  expect(coverage).toMatchObject({isPartial: true, locked: 1});
});
