import fc from 'fast-check';
import {turnsFor} from '../../../domain/assistant/chat';

const [WITHDRAWN, STANDING] = [1, 2];
const line = (id, role, marks) => ({
  id,
  content: {role, text: id, crisisFlag: false, ...marks},
});
const sentWith = (history, id = 'question') =>
  turnsFor({id, text: id}, history, STANDING).map(({text}) => text);

test('a request holds the latest turns of the consent that stands, and no others', () => {
  const turn = fc.tuple(
    fc.constantFrom('user', 'assistant'),
    fc.constantFrom(undefined, WITHDRAWN, STANDING),
  );
  fc.assert(
    fc.property(fc.array(turn, {maxLength: 60, size: 'max'}), turns => {
      const history = turns.map(([role, grantedAt], at) =>
        line(`${grantedAt}/${at}`, role, {grantedAt}),
      );
      const allowed = history
        .map(({id}) => id)
        .filter(id => id.startsWith(`${STANDING}/`));
      expect(sentWith(history)).toEqual([...allowed, 'question'].slice(-11));
    }),
    {seed: 1},
  );
});

test('the message that a consent was given for stays in the conversation, and a retried one is sent once', () => {
  const history = [
    line('declined', 'user'),
    line('agreed', 'user'),
    line('answer', 'assistant', {grantedAt: STANDING, replyTo: 'agreed'}),
    {id: 'unreadable', content: null},
    line('retried', 'user', {grantedAt: STANDING}),
  ];
  expect(sentWith(history, 'retried')).toEqual(['agreed', 'answer', 'retried']);
});
