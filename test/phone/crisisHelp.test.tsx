import {NavigationContainer} from '@react-navigation/native';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {act, render} from '@testing-library/react-native';
import {AccessibilityInfo, AppState} from 'react-native';
import Toast from 'react-native-toast-message';
import {Provider} from 'react-redux';
import {i18n} from '../../src/i18n';
import {Stack} from '../../src/navigation/navigators';
import {keepSheetsBehindLock} from '../../src/navigation/systemSheets';
import {CrisisCheck} from '../../src/components/crisis/CrisisCheck';
import {accountSlice} from '../../src/store/account';
import {
  crisisOfferSlice,
  offerDismissed,
} from '../../src/store/crisisOfferSlice';
import {lockChanged, phoneSlice} from '../../src/store/phoneSlice';
import {useKeepHelpInView} from '../../src/hooks/useCrisisHelp';
import {showFailure, showInfo, showSuccess} from '../../src/utils/toast';

let store;
const setAccount = state =>
  store.dispatch(accountSlice.actions.accountChanged(state));
const isOffered = () => store.getState().crisisOffer !== null;

beforeEach(() => {
  jest.useFakeTimers();
  store = configureStore({
    reducer: combineSlices(accountSlice, phoneSlice, crisisOfferSlice),
  });
  setAccount({status: 'ready', user: {id: 'ana'}});
  store.dispatch(lockChanged('open'));
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

const pause = () => act(() => jest.advanceTimersByTimeAsync(1000));
const field = text => (
  <Provider store={store}>
    <CrisisCheck text={text} />
  </Provider>
);

test('the offer comes at a pause, is announced, and comes once for each text', async () => {
  const {rerender} = render(field('me quiero cortar'));
  rerender(field('me quiero cortar el pelo'));
  await pause();
  expect(isOffered()).toBe(false);

  rerender(field('me quiero morir'));
  await pause();
  expect(isOffered()).toBe(true);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringContaining(i18n.t('crisis.offer.open'))],
  ]);

  store.dispatch(offerDismissed());
  rerender(field('me quiero morir ya'));
  await pause();
  rerender(field(''));
  await pause();
  expect(isOffered()).toBe(false);

  rerender(field('quiero suicidarme'));
  rerender(field(''));
  await pause();
  expect(isOffered()).toBe(true);
});

test('an editor that closes before any pause still leaves the offer, until the account leaves', async () => {
  render(field('ya no quiero vivir')).unmount();
  await pause();
  expect(isOffered()).toBe(true);

  setAccount({status: 'signedOut'});
  expect(isOffered()).toBe(false);
});

test('toasts and the system’s sheets wait until crisis help is left', async () => {
  const shown = jest.spyOn(Toast, 'show');
  const opened = jest.fn(async () => true);
  const {push, cardSheet} = keepSheetsBehindLock(
    {
      files: {},
      links: {},
      push: {register: opened},
      cardSheet: {present: opened},
    },
    () => store,
  );
  function Help() {
    useKeepHelpInView();
    return null;
  }
  const help = render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Crisis" component={Help} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  showFailure(new Error());
  showInfo('Un aviso');
  showSuccess('Guardado');
  push.register();
  expect(await cardSheet.present({})).toBe(false);
  await pause();
  expect(shown).not.toHaveBeenCalled();
  expect(opened).not.toHaveBeenCalled();

  help.unmount();
  await pause();
  expect(shown.mock.calls).toMatchObject([[{type: 'danger'}]]);
  expect(opened).toHaveBeenCalledTimes(1);
});
