import {render} from '@testing-library/react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {ScrollArea} from '../../src/components/ScrollArea';

test('a form follows the caret to above its footer, and makes no second room for the keyboard', () => {
  useKeyboardState.mockImplementation(select => select({height: 300}));
  const {props} = render(<ScrollArea footerHeight={72} />).UNSAFE_getByType(
    KeyboardAwareScrollView,
  );

  expect(props.bottomOffset).toBeGreaterThan(72);
  expect(props.extraKeyboardSpace).toBe(-300);
});
