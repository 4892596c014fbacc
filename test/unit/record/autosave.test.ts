import {act, createElement} from 'react';
import {create} from 'react-test-renderer';
import {MINUTE} from '../../../domain/core/time';
import {useAutosave} from '../../../src/screens/record/notes/useAutosave';

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;
});

function Note({save}) {
  useAutosave(save);
  return null;
}

test.each([
  ['saves again once the last save has ended', Promise.resolve(), 2],
  ['during a save does not queue its draft twice', new Promise(() => {}), 1],
])('closing a note %s', async (_, saving, saves) => {
  const save = jest.fn(() => saving);
  let note;
  act(() => {
    note = create(createElement(Note, {save}));
  });
  await jest.advanceTimersByTimeAsync(MINUTE);
  act(() => note.unmount());
  expect(save).toHaveBeenCalledTimes(saves);
});
