import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {act, render, screen} from '@testing-library/react-native';
import {AppState, Text} from 'react-native';
import {Provider} from 'react-redux';
import {MINUTE} from '../../domain/core/time';
import {keepSheetsBehindLock} from '../../src/navigation/systemSheets';
import {accountSlice} from '../../src/store/account';
import {lockChanged, phoneSlice} from '../../src/store/phoneSlice';
import {noteActivity, watchIdleness} from '../../src/utils/idleness';

const opened = jest.fn(async () => 'answer');
const settle = () => new Promise(resolve => setTimeout(resolve));
let store, services;

const setAccount = state =>
  store.dispatch(accountSlice.actions.accountChanged(state));
const signIn = id => setAccount({status: 'ready', user: {id}});
const lock = () => {
  store.dispatch(lockChanged('locked'));
};
const unlock = () => {
  store.dispatch(lockChanged('open'));
};
function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state));
}

beforeEach(() => {
  store = configureStore({reducer: combineSlices(accountSlice, phoneSlice)});
  services = keepSheetsBehindLock(
    {
      shareFile: opened,
      authorizeCalendar: opened,
      links: {share: opened},
      push: {register: opened},
      files: {
        view: opened,
        pickPhoto: opened,
        pickDocument: opened,
        pickFile: opened,
      },
      cardSheet: {present: opened},
      DatePicker: () => <Text>Picker</Text>,
    },
    () => store,
  );
  setAppState('active');
  signIn('ana');
  unlock();
});

describe.each([
  ['a shared file', () => services.shareFile('file')],
  ['a shared link', () => services.links.share('file')],
  ['a document', () => services.files.view('file')],
  ['the photo picker', () => services.files.pickPhoto('file')],
  ['the document picker', () => services.files.pickDocument()],
  ['the picker of a file to send', () => services.files.pickFile('photos')],
  ['Google’s consent', () => services.authorizeCalendar('file')],
  ['the permission for notices', () => services.push.register()],
])('%s', (_, open) => {
  test('waits for the unlock', async () => {
    lock();
    const answer = open();
    await settle();
    expect(opened).not.toHaveBeenCalled();

    unlock();
    expect(await answer).toBe('answer');
  });

  test('never opens after a sign-out', async () => {
    lock();
    const before = open();
    setAccount({status: 'signedOut'});
    unlock();
    const after = open();
    signIn('ana');

    expect(await before).toBeFalsy();
    expect(await after).toBeFalsy();
    expect(opened).not.toHaveBeenCalled();
  });
});

test('a file that is still being written when the lock falls waits again, and is dropped by a sign-out', async () => {
  const shown = jest.fn();
  opened.mockImplementationOnce(({pour}) => pour().then(shown));
  const answer = services.shareFile({pour: async () => lock()});
  await settle();
  expect(shown).not.toHaveBeenCalled();

  setAccount({status: 'signedOut'});
  await expect(answer).rejects.toMatchObject({code: 'signedOut'});
});

test('a file that is ready in the background waits for the lock that falls on return', async () => {
  setAppState('background');
  const answer = services.shareFile('file');
  noteActivity();
  const stop = watchIdleness(MINUTE, lock);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE);
  setAppState('active');
  await settle();
  expect(opened).not.toHaveBeenCalled();

  stop();
  clock.mockRestore();
  unlock();
  expect(await answer).toBe('answer');
  expect(opened.mock.calls).toEqual([['file']]);
});

test('the card sheet counts as closed while the app is locked', async () => {
  lock();
  expect(await services.cardSheet.present({})).toBe(false);
  unlock();
  expect(await services.cardSheet.present({})).toBe('answer');
  expect(opened).toHaveBeenCalledTimes(1);
});

test('an open date picker goes with the lock, and returns', () => {
  render(
    <Provider store={store}>
      <services.DatePicker />
    </Provider>,
  );
  act(lock);
  expect(screen.queryByText('Picker')).toBeNull();
  act(unlock);
  expect(screen.getByText('Picker')).toBeOnTheScreen();
});
