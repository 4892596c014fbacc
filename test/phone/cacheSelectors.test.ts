import {combineSlices} from '@reduxjs/toolkit';
import {api} from '../../src/store/api';
import {selectHomeSession} from '../../src/store/booking';
import {selectSealedItem} from '../../src/store/sealing';

const stateWith = (endpointName, answers) =>
  combineSlices(api)(
    undefined,
    api.util.upsertQueryEntries(
      answers.map(([arg, value]) => ({endpointName, arg, value})),
    ),
  );

test('a session is found in whichever range Home loaded it', () => {
  const state = stateWith('homeSessions', [
    [{from: 1}, [{id: 'yesterday'}]],
    [{from: 2}, [{id: 'today'}]],
  ]);

  expect(selectHomeSession(state, 'today')).toEqual({id: 'today'});
  expect(selectHomeSession(state, 'tomorrow')).toBeUndefined();
});

test('a sealed item is found in whichever page holds it', () => {
  const state = stateWith('sealedList', [
    [{count: 1}, {items: [{id: 'new'}]}],
    [{count: 2}, {items: [{id: 'new'}, {id: 'old'}]}],
  ]);

  expect(selectSealedItem(state, 'old')).toEqual({id: 'old'});
  expect(selectSealedItem(state, undefined)).toBeUndefined();
});
