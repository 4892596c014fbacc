import {useTranslation} from 'react-i18next';
import {api} from '../store/api';
import {useAppDispatch} from '../store/hooks';
import {showFailureOf} from '../utils/toast';
import {useIsShown} from './useIsShown';

/**
 * For a component that shows its own failures. Run an action through the returned function, and a
 * mutation that it starts at once fails in a toast if the component has gone by then.
 */
export function useLateFailure() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isShown = useIsShown();
  const running = () => dispatch(api.util.getRunningMutationsThunk());
  const tell = (failure: unknown) =>
    isShown() || showFailureOf(t('common.unconfirmed'), failure);

  return <Result>(action: () => Result): Result => {
    const earlier = running();
    const result = action();
    for (const started of running().filter(one => !earlier.includes(one))) {
      started.unwrap().catch(tell);
    }
    return result;
  };
}
