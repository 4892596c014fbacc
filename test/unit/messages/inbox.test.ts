import {markedExcerptOf} from '../../../domain/messages/excerpt';
import {arrangeInbox, isLastMessage} from '../../../domain/messages/inbox';

const thread = (id, at, fields?) => ({
  id,
  createdAt: at,
  lastMessageAt: at,
  ...fields,
});

test('conversations go by their last message, sent or not, and empty threads apart', () => {
  const {conversations, empty} = arrangeInbox(
    [
      thread('closed', 9, {endedAt: 9}),
      thread('new', 8),
      thread('older', 7),
      thread('recent', 6, {lastSenderId: 'a'}),
      thread('answered', 2, {lastSenderId: 'a'}),
      thread('begun', 1),
    ],
    id => ({answered: 10, begun: 3})[id],
  );
  expect(conversations.map(({id, at}) => `${id} ${at}`)).toEqual([
    'answered 10',
    'recent 6',
    'begun 3',
  ]);
  expect(empty.map(({id}) => id)).toEqual(['new', 'older', 'closed']);
});

test.each([
  [{at: 5, authorId: 'her'}, 'her', true],
  [{at: 4, authorId: 'her'}, 'her', false],
  [{at: 4, authorId: 'me'}, 'her', false],
  [{at: 4, authorId: 'her'}, 'me', false],
  [{at: 4, authorId: 'me'}, 'me', true],
])('%j, where %s wrote last at 5, is the last: %s', (kept, sender, isLast) => {
  expect(
    isLastMessage(kept, thread('a', 5.4, {lastSenderId: sender}), 'me'),
  ).toBe(isLast);
});

test.each([
  ['Dormí MAL ayer', 'dormi', '*Dormí* MAL ayer'],
  ['a b c d e f\ncorazón, y más', 'MAS corazon', '… d e f *corazón,* y *más*'],
  ['gracias 🙂', '🙂', 'gracias *🙂*'],
  ['sin (paréntesis', '(paren', 'sin *(paréntesis*'],
])('%j searched for %j reads %j', (text, search, excerpt) => {
  expect(
    markedExcerptOf(text, search)
      .map(({word, isFound}) => (isFound ? `*${word}*` : word))
      .join(' '),
  ).toBe(excerpt);
});
