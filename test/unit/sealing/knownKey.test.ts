import {knownKeyOf} from '../../../domain/sealing/knownKey';

const keys = ['first', 'second', 'third'];

test.each([
  ['a change before the two met', {firstKeys: ['mine', 'third']}, 'third'],
  ['a change since', {firstKeys: ['mine', 'second']}, 'second'],
  ['a thread of version 1', {}, 'first'],
  [
    'another phone’s acknowledgement',
    {pinned: 'first', acknowledged: {key: 'third', isProven: true}},
    'third',
  ],
  [
    'a change after that',
    {pinned: 'first', acknowledged: {key: 'second', isProven: true}},
    'first',
  ],
  [
    'an acknowledgement sealed with a lost key',
    {acknowledged: {key: 'third'}},
    'third',
  ],
  [
    'the server’s word against a pinned key',
    {pinned: 'second', firstKeys: ['third'], acknowledged: {key: 'third'}},
    'second',
  ],
])('the known key, given %s', (_, facts, known) => {
  expect(knownKeyOf({keys, pinned: null, ...facts})).toBe(known);
});
