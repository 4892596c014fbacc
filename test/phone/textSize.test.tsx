import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {act, render, screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import {Provider} from 'react-redux';
import {Columns} from '../../src/components/Columns';
import {ThemeProvider} from '../../src/context/ThemeContext';
import {phoneSlice} from '../../src/store/phoneSlice';

const setTextSize = fontScale =>
  act(() => Dimensions.set({window: {...Dimensions.get('window'), fontScale}}));

test('a layout follows the phone’s text size at once, though its parent does not render', () => {
  setTextSize(1);
  render(
    <Provider store={configureStore({reducer: combineSlices(phoneSlice)})}>
      <ThemeProvider>
        <Columns least={100}>
          <View />
        </Columns>
      </ThemeProvider>
    </Provider>,
  );
  const room = () =>
    JSON.stringify(screen.toJSON()).match(/flexBasis":(\d+)/)[1];
  expect(room()).toBe('100');

  setTextSize(1.5);
  expect(room()).toBe('150');
  setTextSize(3);
  expect(room()).toBe('200');
});
