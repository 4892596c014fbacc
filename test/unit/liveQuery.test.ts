import {configureStore} from '@reduxjs/toolkit';
import {api} from '../../src/store/api';
import {live} from '../../src/store/live';

test('a listener that repeats its answer leaves the cache untouched', async () => {
  let tell = (_: {id: string}[]) => {};
  const {rows} = api.injectEndpoints({
    endpoints: build => ({
      rows: build.query(
        live<{id: string}[]>(() => onValue => {
          tell = onValue;
          onValue([{id: 'a'}]);
          return () => {};
        }),
      ),
    }),
  }).endpoints;
  const store = configureStore({
    reducer: {api: api.reducer},
    middleware: defaults => defaults().concat(api.middleware),
  });
  const shown = () => rows.select()(store.getState()).data;
  await store.dispatch(rows.initiate());
  const {queries} = store.getState().api;

  tell([{id: 'a'}]);
  expect(store.getState().api.queries).toBe(queries);

  tell([{id: 'b'}]);
  expect(shown()).toEqual([{id: 'b'}]);

  tell([{id: 'a'}]);
  expect(shown()).toEqual([{id: 'a'}]);
  store.dispatch(api.util.resetApiState());
});
