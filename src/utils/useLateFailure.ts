import {useEffect, useRef} from 'react';
import {api} from '../store/api';
import {useAppDispatch} from '../store/store';
import {showFailure} from './toast';

/**
 * For a component that shows its own failures. Run an action through the returned function, and a
 * mutation that it starts fails in a toast if the component has gone by then.
 */
export function useLateFailure() {
  const dispatch = useAppDispatch();
  const gone = useRef(false);
  useEffect(() => {
    gone.current = false;
    return () => {
      gone.current = true;
    };
  }, []);
  const running = () => dispatch(api.util.getRunningMutationsThunk());

  return <Result>(action: () => Result): Result => {
    const earlier = running();
    const result = action();
    for (const started of running().filter(one => !earlier.includes(one))) {
      started.unwrap().catch(failure => gone.current && showFailure(failure));
    }
    return result;
  };
}
